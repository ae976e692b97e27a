import type { Credential, HistoryEntry, PendingPassword } from './credential';

/** Returns the current password of `credential`, then those of its history. */
export function listPasswords({ password, history }: Credential): string[] {
  return [password, ...history.map((entry) => entry.password)];
}

/** True when `pendingPassword` was copied or entered, so the site may have it. */
export function isCandidate(pendingPassword: PendingPassword | null): boolean {
  return pendingPassword !== null && (pendingPassword.isCopied || pendingPassword.optionsKey === null);
}

/** Returns `credential` with `password` recorded as a value that the site may have. */
export function addCandidate(credential: Credential, password: string, now: string): Credential {
  if (listPasswords(credential).includes(password)) return credential;
  return { ...credential, history: [{ password, kind: 'candidate', at: now }, ...credential.history] };
}

/**
 * Returns `credential` with `password` as its current password and the replaced one in its history.
 * The results of the checks belong to the replaced password, so they are reset.
 */
export function replacePassword(credential: Credential, password: string, now: string): Credential {
  if (password === credential.password) return credential;
  return {
    ...credential,
    password,
    updatedAt: now,
    isKept: false,
    breachState: 'pending',
    breachCount: 0,
    breachCheckedAt: null,
    patternResult: 'pending',
    pendingPassword: credential.pendingPassword?.value === password ? null : credential.pendingPassword,
    history: [
      { password: credential.password, kind: 'previous', at: now },
      ...credential.history.filter((entry) => entry.password !== password),
    ],
    isSavedInBrowser: false,
  };
}

/**
 * Like `replacePassword`, for a `password` from a file. The file can be older than a refresh, so a replaced
 * password that no browser has becomes a candidate: the site may still have it.
 */
export function replaceWithImportedPassword(
  credential: Credential,
  password: string,
  now: string,
): Credential {
  const replaced = replacePassword(credential, password, now);
  if (credential.isSavedInBrowser) return replaced;
  return {
    ...replaced,
    history: replaced.history.map((entry): HistoryEntry =>
      entry.password === credential.password ? { ...entry, kind: 'candidate' } : entry,
    ),
  };
}

/** Returns `credential` as done with `password`. Its other candidates stay in the history as discarded. */
export function completeRefresh(credential: Credential, password: string, now: string): Credential {
  const refreshed = replacePassword(credential, password, now);
  return {
    ...refreshed,
    status: 'done',
    isKept: false,
    pendingPassword: null,
    history: refreshed.history.map((entry): HistoryEntry =>
      entry.kind === 'candidate' ? { ...entry, kind: 'discarded' } : entry,
    ),
  };
}

/** True when a refreshed or copied password of `credential` exists only in this app. */
export function hasUnsavedPassword(credential: Credential): boolean {
  return (
    !credential.isSavedInBrowser ||
    isCandidate(credential.pendingPassword) ||
    credential.history.some((entry) => entry.kind === 'candidate')
  );
}
