/** Returns `items` by key, with the keys in order of first occurrence. Omits an item whose key is null. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const itemsWithKey = itemsByKey.get(key);
    if (itemsWithKey === undefined) itemsByKey.set(key, [item]);
    else itemsWithKey.push(item);
  }
  return itemsByKey;
}

/** Returns the number of `items` with each key. Omits an item whose key is null. */
export function countByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Map<string, number> {
  const countsByKey = new Map<string, number>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return countsByKey;
}
