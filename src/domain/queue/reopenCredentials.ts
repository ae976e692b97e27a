import { isBreachedOrReused } from '../audit/findings';
import type { Credential } from '../credential/credential';
import type { QueueItem } from './buildQueue';

function isDoneAndAtRisk({ credential, findings }: QueueItem): boolean {
  return credential.status === 'done' && isBreachedOrReused(findings);
}

/** `item` is breached or reused. The findings of a replaced password do not make that risk a known one. */
function isRiskNew(previousItem: QueueItem, item: QueueItem): boolean {
  return (
    previousItem.credential.password !== item.credential.password ||
    (previousItem.findings.breachCount === 0 && item.findings.breachCount > 0) ||
    (previousItem.findings.reusedCount === 0 && item.findings.reusedCount > 0)
  );
}

/**
 * Returns `credentials` with each done entry that became breached or reused between `previousQueue` and
 * `queue` set back to todo. Returns the same array when there is none.
 */
export function reopenNewlyAtRisk(
  credentials: Credential[],
  previousQueue: readonly QueueItem[],
  queue: readonly QueueItem[],
): Credential[] {
  const atRiskItemById = new Map(queue.filter(isDoneAndAtRisk).map((item) => [item.credential.id, item]));
  if (atRiskItemById.size === 0) return credentials;

  const reopenedIds = new Set<string>();
  for (const previousItem of previousQueue) {
    const item = atRiskItemById.get(previousItem.credential.id);
    if (item !== undefined && isRiskNew(previousItem, item)) reopenedIds.add(item.credential.id);
  }
  if (reopenedIds.size === 0) return credentials;

  return credentials.map((credential) =>
    reopenedIds.has(credential.id) ? { ...credential, status: 'todo', isKept: false } : credential,
  );
}
