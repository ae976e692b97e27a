import type { QueueItem } from '../queue/buildQueue';

/** Returns the riskiest to-do item other than `excludedId`, or undefined when none remains. */
export function findNextItem(queue: readonly QueueItem[], excludedId?: string): QueueItem | undefined {
  return queue.find(({ credential }) => credential.status === 'todo' && credential.id !== excludedId);
}

/** Returns the riskiest item whose new password was copied but not marked as updated. */
export function findInterruptedItem(queue: readonly QueueItem[]): QueueItem | undefined {
  return queue.find(({ credential }) => credential.pendingPassword?.isCopied && !credential.isKept);
}

/** True for an entry that is not done and that has a finding. */
export function needsRefresh(item: QueueItem): boolean {
  return item.credential.status !== 'done' && item.riskScore > 0;
}

/** Returns the riskiest to-do item that needs a refresh or, when only skipped ones remain, the riskiest of those. */
export function findFirstRiskyItem(queue: readonly QueueItem[]): QueueItem | undefined {
  return (
    queue.find((item) => item.credential.status === 'todo' && needsRefresh(item)) ?? queue.find(needsRefresh)
  );
}
