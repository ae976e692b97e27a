/** Returns `count` with thousands separators. `toLocaleString` is slow on Hermes, and rows call this. */
export function formatNumber(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns, for example, "1 login" or "1,204 logins". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns, for example, "9,204", or from 10,000 on "96K" and "52M". Rounds down. */
export function formatCompactNumber(count: number): string {
  if (count >= 1_000_000) return `${Math.floor(count / 1_000_000)}M`;
  return count >= 10_000 ? `${Math.floor(count / 1_000)}K` : formatNumber(count);
}

/** Returns the labels of the first `maxCount` of `items` and counts the rest: "Chase, PayPal and 4 more". */
export function formatTruncatedList<Item>(
  items: readonly Item[],
  maxCount: number,
  getLabel: (item: Item) => string,
): string {
  const labels = items.slice(0, maxCount).map(getLabel).join(', ');
  return items.length > maxCount ? `${labels} and ${formatNumber(items.length - maxCount)} more` : labels;
}
