import { extractStem, normalizeSpelling } from './baseWord';
import { countUnknownTrigrams } from './trigrams';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 17;
/** The length of a full date. More digits and symbols than this can be strong by themselves. */
const MAX_DECORATION_LENGTH = 8;
/** Names and compounds have rare spellings, so a word may have one unknown trigram per this many letters. */
const LETTERS_PER_UNKNOWN_TRIGRAM = 5;

/** Matches lowercase, capitalised and uppercase letters, or two lowercase words around a separator. */
const PLAIN_WORD_PATTERN = /^(?:[A-Z]?[a-z]+(?:[-._@#][a-z]+)?|[A-Z]+)$/;
/** Matches a lowercase or capitalised word with substitutions such as `@` for `a`. */
const SUBSTITUTED_WORD_PATTERN = /^[A-Za-z][a-z01345@$]+$/;

/** Returns the first half of `stem` when the second half repeats it, and `stem` otherwise. */
function removeRepetition(stem: string): string {
  const firstHalf = stem.slice(0, stem.length / 2);
  return firstHalf.repeat(2).toLowerCase() === stem.toLowerCase() ? firstHalf : stem;
}

/**
 * True when `password` is a word, a compound or a name, with at most a few digits and symbols around it.
 * A word is recognized by being spelled with `knownTrigrams`, which covers far more than a bundled dictionary.
 */
export function isWordBased(password: string, knownTrigrams: ReadonlySet<string>): boolean {
  const stem = extractStem(password);
  if (password.length - stem.length > MAX_DECORATION_LENGTH) return false;
  const word = removeRepetition(stem);
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) return false;

  if (PLAIN_WORD_PATTERN.test(word)) {
    const letters = word.toLowerCase().replace(/[^a-z]/, '');
    return countUnknownTrigrams(letters, knownTrigrams) <= letters.length / LETTERS_PER_UNKNOWN_TRIGRAM;
  }
  // Random passwords have this form more often, so no unknown trigram is allowed.
  return (
    SUBSTITUTED_WORD_PATTERN.test(word) && countUnknownTrigrams(normalizeSpelling(word), knownTrigrams) === 0
  );
}
