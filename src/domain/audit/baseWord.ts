/** Matches from the first letter to the last. Every character from U+00C0 on counts as a letter. */
const STEM_PATTERN = /[A-Za-z\u00C0-\uFFFF](?:.*[A-Za-z\u00C0-\uFFFF])?/;
const SUBSTITUTE_PATTERN = /[013457@$!]/g;
const LETTER_BY_SUBSTITUTE: Readonly<Record<string, string>> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '7': 't',
  '@': 'a',
  $: 's',
  '!': 'i',
};
const MIN_BASE_WORD_LENGTH = 4;
const MAX_ANALYZED_LENGTH = 64;

/**
 * Returns the prefix of `text` that the Guessable rules read. A field can be megabytes long, the cost of
 * zxcvbn grows faster than the length, and a global replace on such text throws on Hermes.
 */
export function truncateForAnalysis(text: string): string {
  return text.slice(0, MAX_ANALYZED_LENGTH);
}

/** Returns `password` without its leading and trailing digits and symbols; '' when it has no letter. */
export function extractStem(password: string): string {
  return STEM_PATTERN.exec(password)?.[0] ?? '';
}

/** Returns `text` in lowercase, with substitutions such as `@` for `a` reversed. */
export function normalizeSpelling(text: string): string {
  return text
    .toLowerCase()
    .replace(SUBSTITUTE_PATTERN, (substitute) => LETTER_BY_SUBSTITUTE[substitute] ?? substitute);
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
