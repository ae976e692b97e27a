import { listRisks } from '../domain/audit/findings';
import { combineCredentials, separateSavedLogin } from '../domain/credential/accounts';
import type { Credential, SetAsideOutcome, SkippedReason } from '../domain/credential/credential';
import { editSavedLogin, type LoginEdits } from '../domain/credential/savedLogins';
import { getCredentialId, type QueueItem } from '../domain/queue/buildQueue';
import {
  closeCredential,
  reopenCredential,
  restorePassword,
  skipCredential,
} from '../domain/refresh/transitions';
import { changeCredentials, deleteCredentials } from '../domain/vault/vault';
import type { ChangeResult, VaultStore } from './vaultStore';

/** Each action is one save and one undo, however many credentials it changes. */
export interface CredentialActions {
  /** Leaves the done ones of `items` as they are. */
  skipCredentials(items: readonly QueueItem[], reason?: SkippedReason): Promise<ChangeResult>;
  /** Accepts the risks that `item` shows, so one that is found meanwhile reopens the credential. */
  keepCredential(item: QueueItem): Promise<ChangeResult>;
  /** Keeps the plan's `strongItems`. */
  keepStrongCredentials(): Promise<ChangeResult>;
  setCredentialsAside(credentialIds: readonly string[], outcome: SetAsideOutcome): Promise<ChangeResult>;
  reopenCredential(credentialId: string): Promise<ChangeResult>;
  deleteCredentials(credentialIds: readonly string[]): Promise<ChangeResult>;
  setImportance(
    credentialIds: readonly string[],
    importanceOverride: Credential['importanceOverride'],
  ): Promise<ChangeResult>;
  /** Has no undo: the same control reverses it. Resolves to false when the save fails. */
  setTwoStepConfirmed(credentialId: string, isConfirmed: boolean): Promise<boolean>;
  restorePassword(credentialId: string, password: string): Promise<ChangeResult>;
  /** With `isOtherAccount`, the edited saved login also moves to a credential of its own. */
  editSavedLogin(
    credentialId: string,
    savedLoginKey: string,
    edits: LoginEdits,
    options?: { isOtherAccount: boolean },
  ): Promise<ChangeResult>;
  /**
   * Makes the credentials with `sameIds` part of the one with `credentialId`, and records that those with
   * `separateIds` are other accounts, so that "Is this one account?" is not asked of any of them again.
   */
  confirmAccount(
    credentialId: string,
    sameIds: readonly string[],
    separateIds?: readonly string[],
  ): Promise<ChangeResult>;
  separateSavedLogin(credentialId: string, savedLoginKey: string): Promise<ChangeResult>;
}

export function createCredentialActions(vaultStore: VaultStore): CredentialActions {
  const { updateVault, updateVaultWithUndo } = vaultStore.getState();

  function updateCredentials(
    ...changeArguments: Parameters<typeof changeCredentials>
  ): Promise<ChangeResult> {
    return updateVaultWithUndo(changeCredentials(...changeArguments));
  }

  return {
    skipCredentials: (items, reason = 'later') =>
      updateCredentials(
        items.filter(({ status }) => status !== 'done').map(getCredentialId),
        (credential) => skipCredential(credential, reason),
        'skipped',
      ),

    keepCredential: (item) =>
      updateCredentials([getCredentialId(item)], (credential, now) =>
        closeCredential(credential, 'kept', listRisks(item.findings), now),
      ),

    keepStrongCredentials: () =>
      updateVaultWithUndo((vault, context) => {
        // Read after the earlier saves, one of which may have found a breach or recorded a copy.
        const credentialIds = vaultStore.getState().plan.strongItems.map(getCredentialId);
        const keepCredentials = changeCredentials(credentialIds, (credential, now) =>
          closeCredential(credential, 'kept', [], now),
        );
        return keepCredentials(vault, context);
      }),

    setCredentialsAside: (credentialIds, outcome) =>
      updateCredentials(credentialIds, (credential, now) => closeCredential(credential, outcome, [], now)),

    reopenCredential: (credentialId) => updateCredentials([credentialId], reopenCredential),

    deleteCredentials: (credentialIds) => updateVaultWithUndo(deleteCredentials(credentialIds)),

    setImportance: (credentialIds, importanceOverride) =>
      updateCredentials(credentialIds, (credential) =>
        credential.importanceOverride === importanceOverride
          ? credential
          : { ...credential, importanceOverride },
      ),

    setTwoStepConfirmed: (credentialId, isConfirmed) =>
      updateVault((vault) => {
        const otherIds = vault.twoStepCredentialIds.filter((id) => id !== credentialId);
        return { ...vault, twoStepCredentialIds: isConfirmed ? [...otherIds, credentialId] : otherIds };
      }),

    restorePassword: (credentialId, password) =>
      updateCredentials([credentialId], (credential, now) => restorePassword(credential, password, now)),

    editSavedLogin: (credentialId, savedLoginKey, edits, options) =>
      updateVaultWithUndo((vault, context) => {
        const editLogin = changeCredentials([credentialId], (credential) =>
          editSavedLogin(credential, savedLoginKey, edits),
        );
        const editedVault = editLogin(vault, context);
        return options?.isOtherAccount
          ? separateSavedLogin(editedVault, credentialId, savedLoginKey, context)
          : editedVault;
      }),

    confirmAccount: (credentialId, sameIds, separateIds = []) =>
      updateVaultWithUndo((vault, context) => {
        const recordAnswer = changeCredentials([credentialId, ...separateIds], (credential) =>
          credential.isAccountConfirmed ? credential : { ...credential, isAccountConfirmed: true },
        );
        return recordAnswer(combineCredentials(vault, credentialId, sameIds, context.now), context);
      }),

    separateSavedLogin: (credentialId, savedLoginKey) =>
      updateVaultWithUndo((vault, context) =>
        separateSavedLogin(vault, credentialId, savedLoginKey, context),
      ),
  };
}
