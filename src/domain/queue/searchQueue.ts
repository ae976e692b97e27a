import { foldText } from '../removeAccents';
import { getSiteHost } from '../site/site';
import type { QueueItem } from './buildQueue';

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
