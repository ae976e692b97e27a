const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;
/** A global replace throws on Hermes when megabytes of text match. */
const MAX_NORMALIZED_LENGTH = 4096;

/** Returns `text` without accents. Text that is not ASCII is also truncated to 4,096 characters. */
export function removeAccents(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text.slice(0, MAX_NORMALIZED_LENGTH).normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}

/** Returns `text` in lowercase and without accents. */
export function foldText(text: string): string {
  return removeAccents(text.toLowerCase());
}

/** Orders by UTF-16 code unit. `localeCompare` is too slow on Hermes. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
