import { exportCredentials } from '../domain/export/exportCredentials';
import { formatLocalDate } from '../domain/progress/refreshEvent';
import type { Adapters, FileSaveResult } from '../ports';
import type { LockStore } from './lockStore';
import type { VaultStore } from './vaultStore';

export interface ExportActions {
  /** Authenticates, then writes the refreshed logins in a directory that the user picks. */
  saveUpdatedPasswords(): Promise<FileSaveResult>;
}

export function createExportActions(
  { clock, fileSaver }: Pick<Adapters, 'clock' | 'fileSaver'>,
  vaultStore: VaultStore,
  lockStore: LockStore,
): ExportActions {
  const { authenticateUser } = lockStore.getState();

  return {
    async saveUpdatedPasswords() {
      if (!(await authenticateUser('Save your updated passwords'))) return { kind: 'cancelled' };
      const { csvText } = exportCredentials(vaultStore.getState().vault.credentials);
      const fileName = `Updated passwords ${formatLocalDate(new Date(clock.getTime()))}.csv`;
      return fileSaver.saveCsvFile(fileName, csvText);
    },
  };
}
