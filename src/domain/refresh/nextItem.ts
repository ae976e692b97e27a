import type { QueueItem } from '../queue/buildQueue';

/** Returns the riskiest to-do item other than `excludedId`, or undefined when none remains. */
export function findNextItem(queue: readonly QueueItem[], excludedId?: string): QueueItem | undefined {
  return queue.find(({ credential }) => credential.status === 'todo' && credential.id !== excludedId);
}

/** Returns the riskiest item whose new password was copied but not marked as updated. */
export function findInterruptedItem(queue: readonly QueueItem[]): QueueItem | undefined {
  return queue.find(({ credential }) => credential.pendingPassword?.isCopied && !credential.isKept);
}
