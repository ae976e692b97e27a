import { setSavedInBrowser } from '../domain/credential/savedLogins';
import { applyBrowserFile, describeBrowserFile, type BrowserFile } from '../domain/export/browserFile';
import { buildPasswordFile } from '../domain/export/buildPasswordFile';
import { isUpdatedByFile, type ExportTarget } from '../domain/export/exportTargets';
import { addPlaintextFile, removePlaintextFile, type PlaintextFile } from '../domain/export/plaintextFiles';
import { formatLocalDate } from '../domain/progress/refreshEvent';
import { changeCredentials } from '../domain/vault/vault';
import type { Adapters, FileSaveResult } from '../ports';
import type { LockStore } from './lockStore';
import type { ChangeResult, VaultStore } from './vaultStore';

export interface ExportActions {
  /** Authenticates, then writes the file for `target` in a directory that the user picks. */
  savePasswordFile(target: ExportTarget): Promise<FileSaveResult>;
  /** Records the user's word that their browsers have the current password, or that they may not. */
  setSavedInBrowser(credentialId: string, isSavedInBrowser: boolean): Promise<ChangeResult>;
  /** Records the user's word that the browser has imported `browserFile`. */
  confirmBrowserImport(browserFile: BrowserFile): Promise<ChangeResult>;
  /** True when the app still has access to `file`. Its provider may refuse the deletion even so. */
  canDeleteFile(file: PlaintextFile): Promise<boolean>;
  /** Deletes the user's own `file` and ends its reminder. Resolves to false when the file may remain. */
  deleteFile(file: PlaintextFile): Promise<boolean>;
  /** Ends the reminder for `file`. The undo brings it back. */
  dismissFileReminder(file: PlaintextFile): Promise<ChangeResult>;
}

export function createExportActions(
  { clock, filePicker, fileSaver }: Pick<Adapters, 'clock' | 'filePicker' | 'fileSaver'>,
  vaultStore: VaultStore,
  lockStore: LockStore,
): ExportActions {
  const { updateVault, updateVaultWithUndo } = vaultStore.getState();

  function updateReminders(change: typeof addPlaintextFile, file: PlaintextFile): Promise<boolean> {
    return updateVault((vault) => ({ ...vault, plaintextFiles: change(vault.plaintextFiles, file) }));
  }

  return {
    async savePasswordFile(target) {
      const isAuthenticated = await lockStore.getState().authenticateUser('savePasswordFile');
      if (!isAuthenticated) return { kind: 'cancelled' };
      const { credentials } = vaultStore.getState().vault;
      const savedAt = clock.getTime();
      const file = buildPasswordFile(credentials, target, savedAt);
      const fileName = `Updated passwords ${formatLocalDate(new Date(savedAt))}.csv`;
      const result = await fileSaver.saveCsvFile(fileName, file.csvText);
      if (result.kind !== 'saved') return result;

      const { name, uri } = result;
      await updateVault((vault) => ({
        ...vault,
        plaintextFiles: addPlaintextFile(vault.plaintextFiles, { kind: 'saved', name, uri }),
        browserFile: isUpdatedByFile(target)
          ? describeBrowserFile(target, file, credentials)
          : vault.browserFile,
      }));
      return result;
    },

    setSavedInBrowser: (credentialId, isSavedInBrowser) =>
      updateVaultWithUndo(
        changeCredentials([credentialId], (credential) => setSavedInBrowser(credential, isSavedInBrowser)),
      ),

    confirmBrowserImport: (browserFile) =>
      updateVaultWithUndo(
        changeCredentials(Object.keys(browserFile.contents), (credential) =>
          applyBrowserFile(credential, browserFile),
        ),
      ),

    canDeleteFile: async ({ uri }) => uri !== null && filePicker.canAccessFile(uri),

    async deleteFile(file) {
      if (file.uri === null || !(await filePicker.deleteFile(file.uri))) return false;
      await updateReminders(removePlaintextFile, file);
      return true;
    },

    async dismissFileReminder(file) {
      if (!(await updateReminders(removePlaintextFile, file))) return { kind: 'failed' };
      return { kind: 'saved', undo: () => updateReminders(addPlaintextFile, file) };
    },
  };
}
