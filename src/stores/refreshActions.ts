import type { Credential, PasswordPolicy, PendingPassword } from '../domain/credential/credential';
import { isDoubleTap } from '../domain/refresh/doubleTap';
import { markAsUpdated } from '../domain/refresh/markAsUpdated';
import { findNextItem } from '../domain/refresh/nextItem';
import {
  applyPasswordPolicy,
  ensurePendingPassword,
  recordCandidate,
  regeneratePendingPassword,
} from '../domain/refresh/pendingPassword';
import type { Vault } from '../domain/vault/vault';
import { findAccount, findCredential } from '../domain/vault/vaultChanges';
import type { Adapters } from '../ports';
import type { StateStores } from './createStores';

/**
 * Each action resolves to false when its save failed or its entry is deleted. `shownPassword` is the value on
 * screen: passing it in means that a regeneration still being saved cannot change what is copied or stored.
 */
export interface RefreshActions {
  preparePassword(credentialId: string): Promise<boolean>;
  regeneratePassword(credentialId: string): Promise<boolean>;
  setOwnPassword(credentialId: string, value: string): Promise<boolean>;
  setPasswordPolicy(credentialId: string, policy: PasswordPolicy | null): Promise<boolean>;
  /** Saves `shownPassword` in the history, then copies it. Copies nothing when the save fails. */
  copyNewPassword(credentialId: string, shownPassword: PendingPassword): Promise<boolean>;
  /** Ignores a double tap, unless a copy came in between. */
  markAsUpdated(credential: Credential, shownPassword: PendingPassword): Promise<boolean>;
  openSite(url: string): Promise<void>;
}

export function createRefreshActions(
  {
    clock,
    cryptoProvider,
    haptics,
    urlOpener,
  }: Pick<Adapters, 'clock' | 'cryptoProvider' | 'haptics' | 'urlOpener'>,
  {
    auditStore,
    clipboardStore,
    noticeStore,
    vaultStore,
  }: Pick<StateStores, 'auditStore' | 'clipboardStore' | 'noticeStore' | 'vaultStore'>,
): RefreshActions {
  const { updateVault, updateVaultWithUndo } = vaultStore.getState();
  const { getRandomUint32 } = cryptoProvider;
  let isMarking = false;
  let lastMarkTime: number | null = null;

  const hasCredential = (credentialId: string): boolean =>
    findCredential(vaultStore.getState().vault, credentialId) !== undefined;

  /** As `updateVault`, but also false when a delete of the credential was saved first. */
  async function updateCredential(
    credentialId: string,
    ...update: Parameters<typeof updateVault>
  ): Promise<boolean> {
    return (await updateVault(...update)) && hasCredential(credentialId);
  }

  /**
   * Adds the pending password of the entry that follows the account of `updatedId`, so that showing it needs no
   * save of its own. When the update reorders the queue, `preparePassword` covers the entry that is shown.
   */
  function prepareNextPassword(vault: Vault, updatedId: string, now: string): Vault {
    const updatedIds = findAccount(vault, updatedId).map(({ id }) => id);
    const nextItem = findNextItem(
      vaultStore.getState().queue.filter(({ credential }) => !updatedIds.includes(credential.id)),
    );
    return nextItem ? ensurePendingPassword(vault, nextItem.credential.id, getRandomUint32, now) : vault;
  }

  return {
    preparePassword: (credentialId) =>
      updateCredential(
        credentialId,
        (vault, { now }) => ensurePendingPassword(vault, credentialId, getRandomUint32, now),
        { isSilent: true },
      ),

    regeneratePassword: (credentialId) =>
      updateCredential(credentialId, (vault) =>
        regeneratePendingPassword(vault, credentialId, getRandomUint32),
      ),

    setOwnPassword: (credentialId, value) =>
      updateCredential(
        credentialId,
        (vault, { now }) =>
          recordCandidate(vault, credentialId, { value, optionsKey: null, isCopied: false }, now),
        { isSilent: true },
      ),

    setPasswordPolicy: (credentialId, policy) =>
      updateCredential(credentialId, (vault) =>
        applyPasswordPolicy(vault, credentialId, policy, getRandomUint32),
      ),

    async copyNewPassword(credentialId, shownPassword) {
      lastMarkTime = null;
      const isSaved = await updateCredential(credentialId, (vault, { now }) =>
        recordCandidate(vault, credentialId, { ...shownPassword, isCopied: true }, now),
      );
      return isSaved && clipboardStore.getState().copyText(shownPassword.value);
    },

    async markAsUpdated({ id, name }, shownPassword) {
      if (isMarking || isDoubleTap(lastMarkTime, clock.getMonotonicTime())) return false;
      isMarking = true;
      const isSaved = await updateVaultWithUndo(
        (vault, context) => {
          const change = markAsUpdated(vault, id, shownPassword, context);
          if (change.vault === vault) return change;
          return { ...change, vault: prepareNextPassword(change.vault, id, context.now) };
        },
        { message: `${name} updated`, resumedCredentialId: id },
        () => void auditStore.getState().checkCredential(id),
      );
      isMarking = false;
      lastMarkTime = isSaved ? clock.getMonotonicTime() : null;
      if (!isSaved || !hasCredential(id)) return false;
      haptics.playSuccess();
      void auditStore.getState().checkPassword(shownPassword.value);
      return true;
    },

    async openSite(url) {
      if (await urlOpener.openUrl(url)) return;
      noticeStore.getState().showWarning('openSiteFailed');
    },
  };
}
