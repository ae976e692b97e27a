import { extractStem } from './baseWord';
import { normalizeSpelling } from './normalizeText';
import { containsKnownWord, isCompound, isNonLatinWord, isPlainWord, isSubstitutedWord } from './wordForms';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 17;
/** More digits and symbols than this can be strong by themselves. */
const MAX_DECORATION_LENGTH = 8;

const YEAR = '(?:19|20)\\d\\d';
const YEAR_PATTERN = new RegExp(YEAR);
const DAY_OR_MONTH = '[0-3]?\\d';
const DATE_SEPARATOR = '[-./_ ]';
const DATE_PATTERN = new RegExp(
  [
    `(?:${DAY_OR_MONTH}${DATE_SEPARATOR}?){2}${YEAR}`,
    `${YEAR}(?:${DATE_SEPARATOR}?${DAY_OR_MONTH}){2}`,
    `(?:${DAY_OR_MONTH}${DATE_SEPARATOR}){2}\\d\\d`,
    YEAR,
  ].join('|'),
  'g',
);
/** A date has about as many possible values as three random digits and symbols. */
const DATE_PLACEHOLDER = '###';

export interface Vocabulary {
  words: ReadonlySet<string>;
  /** Every sequence of three characters in `words`. */
  trigrams: ReadonlySet<string>;
}

/** A year or a date in `decoration` counts as `DATE_PLACEHOLDER`. */
function isDecorationShort(decoration: string): boolean {
  return (
    decoration.length <= MAX_DECORATION_LENGTH ||
    decoration.replace(DATE_PATTERN, DATE_PLACEHOLDER).length <= MAX_DECORATION_LENGTH
  );
}

/** Returns the first half of `stem` when the second half repeats it, and `stem` otherwise. */
function removeRepetition(stem: string): string {
  const firstHalf = stem.slice(0, stem.length / 2);
  return firstHalf.repeat(2).toLowerCase() === stem.toLowerCase() ? firstHalf : stem;
}

/**
 * True when `password`, which has no accents, is a word, a compound or a name, with at most a few digits and
 * symbols around it.
 */
export function isWordBased(password: string, { words, trigrams }: Vocabulary): boolean {
  const stem = extractStem(password);
  const word = removeRepetition(stem);
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) return false;
  const decoration = password.replace(stem, '');
  if (!isDecorationShort(decoration)) return false;

  if (isPlainWord(word, trigrams)) return true;
  // Random passwords start with a digit far more often than chosen ones, so a prefix requires a listed word.
  if (isSubstitutedWord(word, trigrams))
    return password.startsWith(stem) || words.has(normalizeSpelling(word));
  // The remaining forms are weaker evidence of a word, so without digits or symbols they are left to zxcvbn.
  if (decoration === '') return false;
  // Random letters can be spelled like a compound, but rarely also contain a word or come with a year.
  if (isCompound(word, trigrams)) return containsKnownWord(word, words) || YEAR_PATTERN.test(decoration);
  return isNonLatinWord(word);
}
