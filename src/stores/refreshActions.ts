import type { Credential, PasswordPolicy, PendingPassword } from '../domain/credential/credential';
import { setSavedInBrowser } from '../domain/credential/savedLogins';
import type { GeneratorSettings } from '../domain/generator/generatorSettings';
import { generatePendingPassword, needsPendingPassword } from '../domain/refresh/newPassword';
import {
  completeRefresh,
  regeneratePendingPassword,
  setPendingPassword,
} from '../domain/refresh/transitions';
import { changeCredentials, findCredential } from '../domain/vault/vault';
import type { Adapters } from '../ports';
import type { ClipboardStore } from './clipboardStore';
import type { NoticeStore } from './noticeStore';
import type { ChangeResult, VaultStore } from './vaultStore';

/**
 * An action that resolves to a boolean gives false when its save failed or its credential is deleted. The
 * caller passes the password that is on screen, so a regeneration that is still being saved cannot change what
 * is copied or stored.
 */
export interface RefreshActions {
  /** Gives the credential a pending password, unless it has a valid one. */
  preparePassword(credentialId: string): Promise<boolean>;
  regeneratePassword(credentialId: string): Promise<boolean>;
  setOwnPassword(credentialId: string, value: string): Promise<boolean>;
  /** Stores `policy`, and offers a new password that follows it. */
  setPasswordPolicy(credentialId: string, policy: PasswordPolicy | null): Promise<ChangeResult>;
  /** Records the copy, then makes it. Copies nothing when that save fails; a repeated copy needs no save. */
  copyNewPassword(credentialId: string, shownPassword: PendingPassword): Promise<boolean>;
  /** Records that the site has `password`, which may be the pending one, an earlier candidate or any other. */
  markAsUpdated(
    credentialId: string,
    password: string,
    options?: { isSavedInBrowser: boolean },
  ): Promise<ChangeResult>;
  openSite(url: string): Promise<void>;
}

export function createRefreshActions(
  { cryptoProvider, haptics, urlOpener }: Pick<Adapters, 'cryptoProvider' | 'haptics' | 'urlOpener'>,
  {
    clipboardStore,
    noticeStore,
    vaultStore,
  }: { clipboardStore: ClipboardStore; noticeStore: NoticeStore; vaultStore: VaultStore },
): RefreshActions {
  const { updateVault, updateVaultWithUndo } = vaultStore.getState();
  const getSettings = (): GeneratorSettings => vaultStore.getState().vault.generatorSettings;

  function generatePassword({ passwordPolicy }: Credential): PendingPassword {
    return generatePendingPassword(getSettings(), passwordPolicy, cryptoProvider.getRandomUint32);
  }

  async function updateCredential(
    credentialId: string,
    transition: (credential: Credential, now: string) => Credential,
    options?: { isSilent: boolean },
  ): Promise<boolean> {
    const isSaved = await updateVault(changeCredentials([credentialId], transition), options);
    return isSaved && findCredential(vaultStore.getState().vault, credentialId) !== undefined;
  }

  return {
    preparePassword: (credentialId) =>
      updateCredential(
        credentialId,
        (credential, now) =>
          needsPendingPassword(credential, getSettings())
            ? setPendingPassword(credential, generatePassword(credential), now)
            : credential,
        { isSilent: true },
      ),

    regeneratePassword: (credentialId) =>
      updateCredential(credentialId, (credential, now) =>
        regeneratePendingPassword(credential, generatePassword(credential), now),
      ),

    setOwnPassword: (credentialId, value) =>
      updateCredential(
        credentialId,
        (credential, now) => setPendingPassword(credential, { kind: 'entered', value, isCopied: false }, now),
        { isSilent: true },
      ),

    setPasswordPolicy: (credentialId, passwordPolicy) =>
      updateVaultWithUndo(
        changeCredentials([credentialId], (storedCredential, now) => {
          const credential = { ...storedCredential, passwordPolicy };
          return setPendingPassword(credential, generatePassword(credential), now);
        }),
      ),

    async copyNewPassword(credentialId, shownPassword) {
      const isSaved = await updateCredential(credentialId, (credential, now) =>
        setPendingPassword(credential, { ...shownPassword, isCopied: true }, now),
      );
      return isSaved && clipboardStore.getState().copyText(shownPassword.value);
    },

    async markAsUpdated(credentialId, password, options) {
      function markCredential(credential: Credential, now: string): Credential {
        const refreshed = completeRefresh(credential, password, now);
        return refreshed !== credential && options?.isSavedInBrowser
          ? setSavedInBrowser(refreshed, true)
          : refreshed;
      }
      const result = await updateVaultWithUndo(changeCredentials([credentialId], markCredential, 'updated'));
      if (result.kind === 'saved') haptics.playSuccess();
      return result;
    },

    async openSite(url) {
      if (!(await urlOpener.openUrl(url))) noticeStore.getState().showWarning('openSiteFailed');
    },
  };
}
