import { normalizeSpelling, truncateForAnalysis } from './normalizeText';

/** Matches from the first letter to the last. Every character from U+00C0 on counts as a letter. */
const STEM_PATTERN = /[A-Za-z\u00C0-\uFFFF](?:.*[A-Za-z\u00C0-\uFFFF])?/;
const MIN_BASE_WORD_LENGTH = 4;

/** Returns `password` without its leading and trailing digits and symbols; '' when it has no letter. */
export function extractStem(password: string): string {
  return STEM_PATTERN.exec(password)?.[0] ?? '';
}

/**
 * Returns the key that variants of one password share: `fluffy` for `Fluffy2019!` and `#fluffy77`.
 * Returns null when the stem is too short to identify a word. The key is the whole stem, not a word inside
 * it, because short letter sequences collide among thousands of random passwords.
 */
export function extractBaseWord(password: string): string | null {
  const stem = extractStem(truncateForAnalysis(password));
  return stem.length < MIN_BASE_WORD_LENGTH ? null : normalizeSpelling(stem);
}
