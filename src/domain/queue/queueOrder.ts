import { compareText } from '../compareText';
import type { QueueItem } from './buildQueue';

/** A total order. The generated id comes last, so that the same file always gives the same queue. */
function compareQueueItems(left: QueueItem, right: QueueItem): number {
  const isLeftDone = left.credential.status === 'done';
  if (isLeftDone !== (right.credential.status === 'done')) return isLeftDone ? 1 : -1;
  if (left.riskScore !== right.riskScore) return right.riskScore - left.riskScore;
  if (left.searchKey !== right.searchKey) return left.searchKey < right.searchKey ? -1 : 1;
  return (
    compareText(left.credential.url, right.credential.url) ||
    compareText(left.credential.password, right.credential.password) ||
    compareText(left.credential.id, right.credential.id)
  );
}

/**
 * Returns `sortedItems` and `newItems` together in queue order. Only `newItems` are sorted, because the sort
 * of Hermes is no faster on nearly sorted input.
 */
export function mergeInQueueOrder(
  sortedItems: readonly QueueItem[],
  newItems: readonly QueueItem[],
): QueueItem[] {
  const queue: QueueItem[] = [];
  let sortedIndex = 0;
  for (const newItem of newItems.slice().sort(compareQueueItems)) {
    let sortedItem = sortedItems[sortedIndex];
    while (sortedItem !== undefined && compareQueueItems(sortedItem, newItem) < 0) {
      queue.push(sortedItem);
      sortedIndex += 1;
      sortedItem = sortedItems[sortedIndex];
    }
    queue.push(newItem);
  }
  return queue.concat(sortedItems.slice(sortedIndex));
}
