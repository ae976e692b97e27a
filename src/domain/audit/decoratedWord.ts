import { extractStem, normalizeSpelling } from './baseWord';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 15;
/** The length of a full date. More digits and symbols than this can be strong by themselves. */
const MAX_DECORATION_LENGTH = 8;
/** A word may have one unknown trigram for each this many letters. */
const LETTERS_PER_UNKNOWN_TRIGRAM = 10;

const LOWERCASE_WORD_PATTERN = /^[a-z]+$/;
/** Matches lowercase, capitalised and uppercase text. */
const WORD_CASE_PATTERN = /^.(?:[^A-Z]*|[^a-z]*)$/;

function listTrigrams(word: string): string[] {
  const trigrams: string[] = [];
  for (let index = 0; index + 3 <= word.length; index += 1) trigrams.push(word.slice(index, index + 3));
  return trigrams;
}

/** Returns every sequence of three letters in `words`. */
export function collectTrigrams(words: readonly string[]): ReadonlySet<string> {
  const trigrams = new Set<string>();
  for (const word of words) {
    for (const trigram of listTrigrams(word)) trigrams.add(trigram);
  }
  return trigrams;
}

/**
 * True when `password` is one word or name with at most a few digits and symbols around it. A word is
 * recognized by being spelled with `knownTrigrams`, which covers far more words than a bundled dictionary.
 */
export function isWordBased(password: string, knownTrigrams: ReadonlySet<string>): boolean {
  const stem = extractStem(password);
  if (stem.length < MIN_WORD_LENGTH || stem.length > MAX_WORD_LENGTH) return false;
  if (password.length - stem.length > MAX_DECORATION_LENGTH || !WORD_CASE_PATTERN.test(stem)) return false;

  const word = normalizeSpelling(stem);
  if (!LOWERCASE_WORD_PATTERN.test(word)) return false;
  const unknownCount = listTrigrams(word).filter((trigram) => !knownTrigrams.has(trigram)).length;
  return unknownCount <= word.length / LETTERS_PER_UNKNOWN_TRIGRAM;
}
