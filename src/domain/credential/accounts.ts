import { absorbPasswords, adoptImportedPassword } from '../refresh/transitions';
import { compareText } from '../text';
import type { ChangeContext, Vault } from '../vault/vault';
import { createCredential, type Credential, type SavedLogin } from './credential';
import { getSavedLoginKey, joinSavedLogins } from './savedLogins';

function hasReplacedPassword({ history }: Credential, password: string): boolean {
  return history.some((entry) => entry.kind === 'previous' && entry.password === password);
}

/**
 * Returns the member whose password the account has: the latest one made here, or else one that replaced the
 * password of `target`, or else `target`.
 */
export function selectPasswordSource(target: Credential, others: readonly Credential[]): Credential {
  const localMembers = [target, ...others].filter(({ passwordOrigin }) => passwordOrigin === 'local');
  const [latestLocalMember] = localMembers.sort((left, right) =>
    compareText(right.updatedAt, left.updatedAt),
  );
  return latestLocalMember ?? others.find((other) => hasReplacedPassword(other, target.password)) ?? target;
}

/** Returns one credential, with the id of `target`, that has the saved logins and the passwords of all. */
export function joinCredentials(target: Credential, others: readonly Credential[], now: string): Credential {
  const members = [target, ...others];
  const source = selectPasswordSource(target, others);
  const otherMembers = members.filter((member) => member !== source);
  return {
    ...absorbPasswords(source, otherMembers, now),
    id: target.id,
    savedLogins: joinSavedLogins(members.flatMap(({ savedLogins }) => savedLogins)),
    passwordPolicy: members.find(({ passwordPolicy }) => passwordPolicy)?.passwordPolicy ?? null,
    importanceOverride: members.find((member) => member.importanceOverride)?.importanceOverride ?? null,
  };
}

/** Makes the credentials with `otherIds` part of the one with `targetId`. */
export function combineCredentials(
  vault: Vault,
  targetId: string,
  otherIds: readonly string[],
  now: string,
): Vault {
  const otherIdSet = new Set(otherIds.filter((id) => id !== targetId));
  const target = vault.credentials.find(({ id }) => id === targetId);
  const others = vault.credentials.filter(({ id }) => otherIdSet.has(id));
  if (!target || others.length === 0) return vault;
  const combined = { ...joinCredentials(target, others, now), isAccountConfirmed: true };
  const credentials = vault.credentials
    .filter(({ id }) => !otherIdSet.has(id))
    .map((credential) => (credential === target ? combined : credential));
  // The absorbed ids stay, so that an undo finds them confirmed.
  const inheritedIds = vault.twoStepCredentialIds.some((id) => otherIdSet.has(id)) ? [targetId] : [];
  return { ...vault, credentials, twoStepCredentialIds: vault.twoStepCredentialIds.concat(inheritedIds) };
}

/**
 * Returns a new to-do credential for `savedLogins`, which leave `credential`. It has `password`, and the
 * imported passwords of `credential` as its history, so that an older export is recognized.
 */
export function splitOffCredential(
  credential: Credential,
  savedLogins: SavedLogin[],
  password: string,
  { now, createId }: ChangeContext,
): Credential {
  const copy: Credential = {
    ...createCredential({ ...credential, savedLogins }, createId(), now),
    checks: credential.checks,
    history: credential.history.filter(({ kind }) => kind === 'previous' || kind === 'conflicting'),
    importedAt: credential.importedAt,
  };
  return adoptImportedPassword(copy, password, 'imported', now);
}

/**
 * Moves the saved login with `savedLoginKey` to a credential of its own. As another account, it was not part
 * of any refresh, so it gets the password that its browser has.
 */
export function separateSavedLogin(
  vault: Vault,
  credentialId: string,
  savedLoginKey: string,
  context: ChangeContext,
): Vault {
  const credential = vault.credentials.find(({ id }) => id === credentialId);
  const savedLogin = credential?.savedLogins.find((login) => getSavedLoginKey(login) === savedLoginKey);
  if (!credential || !savedLogin || credential.savedLogins.length === 1) return vault;

  const password = savedLogin.browserPassword ?? credential.password;
  const separated = splitOffCredential(credential, [savedLogin], password, context);
  const savedLogins = credential.savedLogins.filter((login) => login !== savedLogin);
  const credentials = vault.credentials.flatMap((other) =>
    other === credential
      ? [
          { ...credential, savedLogins, isAccountConfirmed: true },
          { ...separated, isAccountConfirmed: true },
        ]
      : other,
  );
  return { ...vault, credentials };
}
