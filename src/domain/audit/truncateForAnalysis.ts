const MAX_ANALYZED_LENGTH = 64;

/**
 * Returns the prefix of `text` that the Guessable rules read. A field can be megabytes long, the cost of
 * zxcvbn grows faster than the length, and a global replace on such text throws on Hermes.
 */
export function truncateForAnalysis(text: string): string {
  return text.slice(0, MAX_ANALYZED_LENGTH);
}
