import { groupCredentials, separateCredential } from '../domain/accounts/accountGroups';
import type { Credential } from '../domain/credential/credential';
import {
  deleteCredential,
  editCredential,
  restorePassword,
  type CredentialEdits,
} from '../domain/credential/credentialChanges';
import type { QueueItem } from '../domain/queue/buildQueue';
import { isHealthy } from '../domain/queue/queueItemState';
import { lacksOnlySymbol, listKeepableCredentials } from '../domain/refresh/keepableItems';
import { keepCredentials, reopenAccount, skipAccount } from '../domain/refresh/statusChanges';
import { findAccount } from '../domain/vault/vaultChanges';
import { formatCount } from '../ui/formatCount';
import type { AuditStore } from './auditStore';
import type { VaultStore } from './vaultStore';

/** Each action resolves to false when its save failed. */
export interface CredentialActions {
  skipCredential(credential: Credential): Promise<boolean>;
  keepCredential(credential: Credential): Promise<boolean>;
  keepHealthyCredentials(): Promise<boolean>;
  keepCredentialsLackingSymbol(): Promise<boolean>;
  reopenCredential(credential: Credential): Promise<boolean>;
  deleteCredential(credential: Credential): Promise<boolean>;
  editCredential(credentialId: string, edits: CredentialEdits): Promise<boolean>;
  restorePassword(credentialId: string, password: string): Promise<boolean>;
  /** Makes each element of `groups` one account. */
  groupCredentials(groups: readonly (readonly Credential[])[]): Promise<boolean>;
  separateCredential(credentialId: string): Promise<boolean>;
}

export function createCredentialActions(vaultStore: VaultStore, auditStore: AuditStore): CredentialActions {
  const { updateVault, updateVaultWithUndo } = vaultStore.getState();

  function keepMatchingCredentials(isKeepable: (item: QueueItem) => boolean, noun: string): Promise<boolean> {
    const listTargets = (): Credential[] => listKeepableCredentials(vaultStore.getState().queue, isKeepable);
    // The targets are listed again after the earlier saves, one of which may have found a breach.
    return updateVaultWithUndo((vault) => keepCredentials(vault, listTargets()), {
      message: `${formatCount(listTargets().length, noun)} kept`,
    });
  }

  return {
    skipCredential: ({ id, name }) =>
      updateVaultWithUndo((vault, context) => skipAccount(vault, id, context), {
        message: `${name} skipped`,
      }),

    keepCredential: ({ id, name }) =>
      updateVaultWithUndo((vault) => keepCredentials(vault, findAccount(vault, id)), {
        message: `${name} kept as it is`,
      }),

    keepHealthyCredentials: () => keepMatchingCredentials(isHealthy, 'healthy password'),

    keepCredentialsLackingSymbol: () => keepMatchingCredentials(lacksOnlySymbol, 'strong password'),

    reopenCredential: ({ id, name }) =>
      updateVaultWithUndo((vault) => reopenAccount(vault, id), { message: `${name} moved to To do` }),

    deleteCredential: ({ id, name }) =>
      updateVaultWithUndo(
        (vault, context) => deleteCredential(vault, id, context),
        { message: `${name} deleted` },
        () => void auditStore.getState().checkCredential(id),
      ),

    editCredential: (credentialId, edits) =>
      updateVault((vault, { now }) => editCredential(vault, credentialId, edits, now)),

    async restorePassword(credentialId, password) {
      const isSaved = await updateVault((vault, { now }) =>
        restorePassword(vault, credentialId, password, now),
      );
      if (isSaved) void auditStore.getState().checkPassword(password);
      return isSaved;
    },

    groupCredentials: (groups) =>
      updateVault((vault, context) => {
        let { credentials } = vault;
        for (const group of groups) {
          const credentialIds = group.map(({ id }) => id);
          credentials = groupCredentials(credentials, credentialIds, context);
        }
        return { ...vault, credentials };
      }),

    separateCredential: (credentialId) =>
      updateVault((vault) => ({
        ...vault,
        credentials: separateCredential(vault.credentials, credentialId),
      })),
  };
}
