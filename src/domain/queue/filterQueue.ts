import type { QueueItem } from './buildQueue';
import { foldText } from './searchKey';

export type QueueFilter = 'all' | 'todo' | 'skipped' | 'done';

/** Returns the items in `filter` whose name, host or username contains `query`, ignoring case and accents. */
export function filterQueue(queue: readonly QueueItem[], filter: QueueFilter, query: string): QueueItem[] {
  const foldedQuery = foldText(query.trim());
  const items = filter === 'all' ? queue : queue.filter((item) => item.credential.status === filter);
  return foldedQuery === '' ? items.slice() : items.filter((item) => item.searchKey.includes(foldedQuery));
}
