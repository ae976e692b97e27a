import { isChecked, type Credential } from '../credential/credential';
import type { Plan } from '../plan/buildPlan';
import type { QueueItem } from '../queue/buildQueue';

/** True when the password was set in this app and has never had a breach result. */
export function isJustRefreshed({ checks, history, passwordOrigin }: Credential): boolean {
  return passwordOrigin === 'local' && history.length > 0 && checks.breachCheckedAt === null;
}

/**
 * Returns the credentials that lack a result, in the order of checking. `urgent` has the just-refreshed ones,
 * then the key accounts. `remaining` is by risk score, except that those that failed before come last, so that
 * a retry does not stop where the last attempt did.
 */
export function orderUncheckedCredentials(
  queue: readonly QueueItem[],
  { stageById }: Plan,
): { urgent: Credential[]; remaining: Credential[] } {
  const refreshed: Credential[] = [];
  const keyAccounts: Credential[] = [];
  const others: Credential[] = [];
  const failed: Credential[] = [];

  function selectGroup(credential: Credential): Credential[] {
    if (credential.checks.breachState === 'error') return failed;
    if (isJustRefreshed(credential)) return refreshed;
    return stageById.get(credential.id) === 'key' ? keyAccounts : others;
  }

  for (const { credential } of queue) if (!isChecked(credential)) selectGroup(credential).push(credential);
  return { urgent: refreshed.concat(keyAccounts), remaining: others.concat(failed) };
}

/** True when `credentials` has an unchecked password that `previousCredentials` did not have unchecked. */
export function hasNewUncheckedPassword(
  credentials: readonly Credential[],
  previousCredentials: readonly Credential[],
): boolean {
  const previousPasswordById = new Map<string, string>();
  for (const credential of previousCredentials) {
    if (!isChecked(credential)) previousPasswordById.set(credential.id, credential.password);
  }
  return credentials.some(
    (credential) => !isChecked(credential) && previousPasswordById.get(credential.id) !== credential.password,
  );
}
