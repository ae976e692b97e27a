// Format version 1 did not record which passwords were made in the app. This infers it.
import { computeEntropyBits } from '../../../domain/audit/entropy';
import type { Version1Credential } from './version1Format';

function listPreviousEntries({ history }: Version1Credential): Version1Credential['history'] {
  return history.filter(({ kind }) => kind === 'previous');
}

/** True when the last change of password before `endTime`, or the last of all for null, was a refresh. */
function isLastChangeRefresh(
  { history, updatedAt }: Version1Credential,
  refreshTimes: readonly string[],
  endTime: string | null,
): boolean {
  // An import that replaced a refreshed password stored it as a candidate.
  const replacedEntries = history.filter(({ kind, at }) => kind === 'previous' || at === updatedAt);
  const lastChangeTime = [...refreshTimes, ...replacedEntries.map(({ at }) => at)]
    .filter((time) => endTime === null || time < endTime)
    .sort()
    .pop();
  return lastChangeTime !== undefined && refreshTimes.includes(lastChangeTime);
}

/** A restore clears `isSavedInBrowser`, and removes the history entry that a refresh may have added. */
function wasRestored(
  { history, isSavedInBrowser }: Version1Credential,
  refreshTimes: readonly string[],
): boolean {
  return !isSavedInBrowser || refreshTimes.some((time) => !history.some(({ at }) => at === time));
}

/**
 * Restoring the old password and restoring the new one again leave the same events and times, so the values
 * decide: the new one is not breached, and is the stronger one or has the length that the site's policy sets.
 */
function isRestoredPasswordLocal(
  { password, breachCount, passwordPolicy }: Version1Credential,
  weakestPassword: string,
): boolean {
  const isStronger = computeEntropyBits(password) > computeEntropyBits(weakestPassword);
  return breachCount === 0 && (isStronger || password.length === passwordPolicy?.maxLength);
}

/**
 * Returns those of the current and previous passwords of `credential` that were made in the app.
 * `refreshTimes` are the times of its `updated` events.
 */
export function inferLocalPasswords(
  credential: Version1Credential,
  refreshTimes: readonly string[],
): string[] {
  const { password, status, isKept } = credential;
  const previousEntries = listPreviousEntries(credential);
  const previousLocalPasswords = previousEntries
    .filter(({ at }) => isLastChangeRefresh(credential, refreshTimes, at))
    .map((entry) => entry.password);
  const isRefreshed = (status === 'done' && !isKept) || isLastChangeRefresh(credential, refreshTimes, null);
  if (isRefreshed) return [password, ...previousLocalPasswords];

  const [weakestPassword] = previousEntries
    .map((entry) => entry.password)
    .sort((left, right) => computeEntropyBits(left) - computeEntropyBits(right));
  if (weakestPassword === undefined || !wasRestored(credential, refreshTimes)) return previousLocalPasswords;
  return isRestoredPasswordLocal(credential, weakestPassword)
    ? [password, ...previousLocalPasswords.filter((previousPassword) => previousPassword !== weakestPassword)]
    : previousLocalPasswords;
}
