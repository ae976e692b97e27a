import { getSiteHost } from '../site/site';
import { foldText } from '../text';
import type { QueueItem, QueueStatus } from './buildQueue';

const URL_WORD_PATTERN = /\/|^www\./;

/** A pasted URL stands for its host. */
function getSearchTerm(word: string): string {
  return foldText((URL_WORD_PATTERN.test(word) && getSiteHost(word)) || word);
}

/** Returns the items that contain every word of `query` in a name, host or username, ignoring case and accents. */
export function searchQueue(queue: readonly QueueItem[], query: string): readonly QueueItem[] {
  const words = query
    .toLowerCase()
    .split(/\s+/)
    .filter((word) => word !== '');
  let matches = queue;
  for (const term of words.map(getSearchTerm)) {
    matches = matches.filter(({ searchKey }) => searchKey.includes(term));
  }
  return matches;
}

export const QUEUE_FILTERS = ['all', 'todo', 'skipped', 'done'] as const;

export type QueueFilter = 'all' | QueueStatus;

/** Returns, for each filter, those of `items` that it shows, in the same order. */
export function groupByFilter(items: readonly QueueItem[]): Record<QueueFilter, readonly QueueItem[]> {
  const itemsByStatus: Record<QueueStatus, QueueItem[]> = { todo: [], skipped: [], done: [] };
  for (const item of items) itemsByStatus[item.status].push(item);
  return { all: items, ...itemsByStatus };
}
