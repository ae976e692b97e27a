import type { Credential, HistoryEntry, PendingPassword } from './credential';

/** Returns the current password of `credential`, then the pending one, then those of its history. */
export function listPasswords({ password, pendingPassword, history }: Credential): string[] {
  const historyPasswords = history.map((entry) => entry.password);
  return [password, ...(pendingPassword ? [pendingPassword.value] : []), ...historyPasswords];
}

/** Returns those of `listPasswords(credential)` that were generated or entered in this app. */
export function listLocalPasswords(credential: Credential): string[] {
  const { password, passwordOrigin, pendingPassword, history } = credential;
  return [
    ...(passwordOrigin === 'local' ? [password] : []),
    ...(pendingPassword ? [pendingPassword.value] : []),
    ...history.filter(({ origin }) => origin === 'local').map((entry) => entry.password),
  ];
}

/** True when `pendingPassword` was copied or entered, so the site probably has it. */
export function isCandidate(pendingPassword: PendingPassword | null): boolean {
  return pendingPassword !== null && (pendingPassword.isCopied || pendingPassword.kind === 'entered');
}

/** True for a password of a refresh that is not complete. */
export function isUnresolved({ kind }: HistoryEntry): boolean {
  return kind === 'candidate' || kind === 'shown';
}

/** Returns the passwords that were copied or entered for a refresh that is not complete, newest first. */
export function listCandidates({ pendingPassword, history }: Credential): string[] {
  const candidates = history.filter(({ kind }) => kind === 'candidate').map((entry) => entry.password);
  if (!pendingPassword || !isCandidate(pendingPassword)) return candidates;
  return [pendingPassword.value, ...candidates.filter((password) => password !== pendingPassword.value)];
}

/** True from the first copy of a new password until the user has said how the refresh ended. */
export function isRefreshUnfinished(credential: Credential): boolean {
  const { pendingPassword, status } = credential;
  if (status.kind === 'skipped' && status.reason === 'awaitingEmail') return true;
  if (pendingPassword === null) return false;
  return isCandidate(pendingPassword) || (status.kind !== 'done' && listCandidates(credential).length > 0);
}

/** True when the current password was made or entered here, and no saved login has it. */
export function isOnlyOnPhone({ password, passwordOrigin, savedLogins }: Credential): boolean {
  return (
    passwordOrigin === 'local' && savedLogins.every(({ browserPassword }) => browserPassword !== password)
  );
}

/** True when a saved login is not known to have the current password. Includes `isOnlyOnPhone`. */
export function isOutOfDateInBrowser({ password, savedLogins }: Credential): boolean {
  return savedLogins.some(({ browserPassword }) => browserPassword !== password);
}

/** True when an imported password that no browser has any longer replaced one that was made here. */
export function isRestoredPassword({ password, passwordOrigin, history, savedLogins }: Credential): boolean {
  return (
    passwordOrigin === 'imported' &&
    history.find(({ kind }) => kind === 'previous')?.origin === 'local' &&
    savedLogins.every(({ browserPassword }) => browserPassword !== password)
  );
}

/** True when a refreshed, copied or entered password of `credential` exists only in this app. */
export function hasUnsavedPassword(credential: Credential): boolean {
  return isOnlyOnPhone(credential) || listCandidates(credential).length > 0;
}

/** True when `credential` has any password that an import cannot be relied on to bring back. */
export function hasLocalPassword({ passwordOrigin, pendingPassword, history }: Credential): boolean {
  return (
    passwordOrigin === 'local' || pendingPassword !== null || history.some(({ origin }) => origin === 'local')
  );
}
