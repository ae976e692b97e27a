import type { QueueItem, QueueStatus } from './buildQueue';

export const QUEUE_FILTERS = ['all', 'todo', 'skipped', 'done'] as const;

export type QueueFilter = 'all' | QueueStatus;

/** Returns, for each filter, those of `items` that it shows, in the same order. */
export function groupByFilter(items: readonly QueueItem[]): Record<QueueFilter, readonly QueueItem[]> {
  const itemsByStatus: Record<QueueStatus, QueueItem[]> = { todo: [], skipped: [], done: [] };
  for (const item of items) itemsByStatus[item.status].push(item);
  return { all: items, ...itemsByStatus };
}
