/** Orders by UTF-16 code unit. `localeCompare` is too slow on Hermes. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
