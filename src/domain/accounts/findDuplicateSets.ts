/** Returns each set of two or more `items` that have the same key. An item with a null key is in no set. */
export function findDuplicateSets<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Item[][] {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const itemsWithKey = itemsByKey.get(key);
    if (itemsWithKey === undefined) itemsByKey.set(key, [item]);
    else itemsWithKey.push(item);
  }
  // On Hermes, `forEach` is several times faster than the iterator of a Map.
  const duplicateSets: Item[][] = [];
  itemsByKey.forEach((itemsWithKey) => {
    if (itemsWithKey.length > 1) duplicateSets.push(itemsWithKey);
  });
  return duplicateSets;
}
