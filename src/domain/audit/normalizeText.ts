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

/** Returns `text` in lowercase, with substitutions such as `@` for `a` reversed. */
export function normalizeSpelling(text: string): string {
  return text
    .toLowerCase()
    .replace(SUBSTITUTE_PATTERN, (substitute) => LETTER_BY_SUBSTITUTE[substitute] ?? substitute);
}

const MAX_ANALYZED_LENGTH = 64;

/**
 * Returns the prefix of `text` that the Guessable rules read. A field can be megabytes long, the cost of
 * zxcvbn grows faster than the length, and a global replace on such text throws on Hermes.
 */
export function truncateForAnalysis(text: string): string {
  return text.slice(0, MAX_ANALYZED_LENGTH);
}
