/** A dot or an at sign inside a word. */
const SEPARATOR_PATTERN = /\b[.@]\b/g;

/** Inserts a zero-width space before each separator of a word that is longer than `maxWordLength`. */
export function addLineBreaks(text: string, maxWordLength: number): string {
  return text.replace(/\S+/g, (word) =>
    word.length > maxWordLength ? word.replace(SEPARATOR_PATTERN, '\u200b$&') : word,
  );
}
