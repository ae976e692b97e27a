import type { Credential, PasswordPolicy, PendingPassword } from '../credential/credential';
import { addCandidate, isCandidate } from '../credential/passwordHistory';
import { generateForSite, getOptionsKey } from '../generator/generatePassword';
import type { Vault } from '../vault/vault';
import { changeCredentials, findAccount, findCredential } from '../vault/vaultChanges';

/** Replaces the pending password of the account. A copied one is already in the history. */
export function regeneratePendingPassword(
  vault: Vault,
  credentialId: string,
  getRandomUint32: () => number,
): Vault {
  const credential = findCredential(vault, credentialId);
  if (!credential) return vault;
  const pendingPassword: PendingPassword = {
    value: generateForSite(vault.generatorSettings, credential.passwordPolicy, getRandomUint32),
    optionsKey: getOptionsKey(vault.generatorSettings, credential.passwordPolicy),
    isCopied: false,
  };
  return changeCredentials(vault, findAccount(vault, credentialId), (member) => ({
    ...member,
    pendingPassword,
  }));
}

/** True when `credential` has no pending password, or an uncopied one from other generator options. */
export function needsPendingPassword(
  { pendingPassword, passwordPolicy }: Credential,
  settings: Vault['generatorSettings'],
): boolean {
  if (!pendingPassword) return true;
  if (isCandidate(pendingPassword)) return false;
  return pendingPassword.optionsKey !== getOptionsKey(settings, passwordPolicy);
}

/** Gives the credential a valid pending password: one that its group already copied, or else a new one. */
export function ensurePendingPassword(
  vault: Vault,
  credentialId: string,
  getRandomUint32: () => number,
  now: string,
): Vault {
  const credential = findCredential(vault, credentialId);
  if (!credential || !needsPendingPassword(credential, vault.generatorSettings)) return vault;
  const groupCandidate = findAccount(vault, credentialId)
    .map(({ pendingPassword }) => pendingPassword)
    .find(isCandidate);
  return groupCandidate
    ? recordCandidate(vault, credentialId, groupCandidate, now)
    : regeneratePendingPassword(vault, credentialId, getRandomUint32);
}

/** Sets `pendingPassword` on the account and adds it to each history, because the site may now have it. */
export function recordCandidate(
  vault: Vault,
  credentialId: string,
  pendingPassword: PendingPassword,
  now: string,
): Vault {
  // A copy that is saved just after Mark as Updated must not start another refresh.
  const members = findAccount(vault, credentialId).filter(
    ({ password }) => password !== pendingPassword.value,
  );
  return changeCredentials(vault, members, (member) =>
    addCandidate({ ...member, pendingPassword }, pendingPassword.value, now),
  );
}

/** Stores `passwordPolicy` on the account and generates a pending password that follows it. */
export function applyPasswordPolicy(
  vault: Vault,
  credentialId: string,
  passwordPolicy: PasswordPolicy | null,
  getRandomUint32: () => number,
): Vault {
  const changedVault = changeCredentials(vault, findAccount(vault, credentialId), (member) => ({
    ...member,
    passwordPolicy,
  }));
  return regeneratePendingPassword(changedVault, credentialId, getRandomUint32);
}
