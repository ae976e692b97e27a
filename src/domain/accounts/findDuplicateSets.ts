import { groupByKey } from '../groupByKey';

/** Returns each set of two or more `items` that have the same key. An item with a null key is in no set. */
export function findDuplicateSets<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Item[][] {
  // On Hermes, `forEach` is several times faster than the iterator of a Map.
  const duplicateSets: Item[][] = [];
  groupByKey(items, getKey).forEach((itemsWithKey) => {
    if (itemsWithKey.length > 1) duplicateSets.push(itemsWithKey);
  });
  return duplicateSets;
}
