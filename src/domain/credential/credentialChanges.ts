import type { ChangeContext } from '../changeContext';
import { getLoginKey } from '../import/loginKey';
import { parseSite } from '../site/site';
import type { Vault } from '../vault/vault';
import {
  changeCredentials,
  createEvent,
  findAccount,
  leaveUnchanged,
  logEvent,
  type UndoableChange,
} from '../vault/vaultChanges';
import type { Credential } from './credential';
import { replacePassword } from './passwordHistory';

export type CredentialEdits = Pick<Credential, 'url' | 'username'>;

/** A URL may be empty, a website, or left as it was imported (an app login, for example). */
export function isAcceptableUrl(editedUrl: string, storedUrl: string): boolean {
  const url = editedUrl.trim();
  return url === '' || url === storedUrl || parseSite(url).kind === 'web';
}

export function editCredential(
  vault: Vault,
  credentialId: string,
  edits: CredentialEdits,
  now: string,
): Vault {
  const url = edits.url.trim();
  return changeCredentials(vault, [{ id: credentialId }], (credential) => ({
    ...credential,
    url,
    host: parseSite(url).host,
    username: edits.username.trim(),
    importedLoginKey: credential.importedLoginKey ?? getLoginKey(credential),
    updatedAt: now,
  }));
}

/** Removes one credential and its history. Its events stay. */
export function deleteCredential(vault: Vault, credentialId: string, context: ChangeContext): UndoableChange {
  const deletedCredentials = vault.credentials.filter(({ id }) => id === credentialId);
  if (deletedCredentials.length === 0) return leaveUnchanged(vault);
  const change: UndoableChange = {
    vault: { ...vault, credentials: vault.credentials.filter(({ id }) => id !== credentialId) },
    undo: (laterVault) => ({
      ...laterVault,
      credentials: [...laterVault.credentials, ...deletedCredentials],
    }),
  };
  return logEvent(change, createEvent(credentialId, 'deleted', context));
}

/** Makes `password` from the history current again for the account, which returns to to-do. */
export function restorePassword(vault: Vault, credentialId: string, password: string, now: string): Vault {
  return changeCredentials(vault, findAccount(vault, credentialId), (member) => ({
    ...replacePassword(member, password, now),
    status: 'todo',
    isKept: false,
  }));
}
