import { getPassphraseWords, isPassphraseWord } from '../wordLists/wordLists';

const LETTER_POOL_SIZE = 26;
const DIGIT_POOL_SIZE = 10;
const SPECIAL_POOL_SIZE = 33;

const LOWERCASE_PATTERN = /[a-z]/;
const UPPERCASE_PATTERN = /[A-Z]/;
const DIGIT_PATTERN = /[0-9]/;
const SPECIAL_PATTERN = /[^A-Za-z0-9]/;
const SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

/** Matches a first word and captures the separator after it. */
const PASSPHRASE_START_PATTERN = /^[A-Za-z]{3,9}[0-9]?([-. _])/;
/** Matches the digit that the generator can append to one word. */
const ADDED_DIGIT_PATTERN = /[0-9](?=[-. _]|$)/;

/** Returns the length of `password` in code points. */
function countCharacters(password: string): number {
  return SURROGATE_PATTERN.test(password) ? Array.from(password).length : password.length;
}

/**
 * Returns the words when `password` is two or more bundled words, in any case, joined by one kind of
 * separator, with at most one digit appended to one word. Returns no word for any other password.
 */
export function splitPassphrase(password: string): string[] {
  const separator = PASSPHRASE_START_PATTERN.exec(password)?.[1];
  if (separator === undefined) return [];
  const words = password.replace(ADDED_DIGIT_PATTERN, '').split(separator);
  return words.every(isPassphraseWord) ? words : [];
}

interface PasswordMeasures {
  characterCount: number;
  /** True when a character is outside `[A-Za-z0-9]`. */
  hasSpecialCharacter: boolean;
  hasOnlyDigits: boolean;
  entropyBits: number;
}

/** Tests each pattern once, since every password is measured for the first queue and at each launch. */
export function measurePassword(password: string): PasswordMeasures {
  const hasSpecialCharacter = SPECIAL_PATTERN.test(password);
  const poolSize =
    (LOWERCASE_PATTERN.test(password) ? LETTER_POOL_SIZE : 0) +
    (UPPERCASE_PATTERN.test(password) ? LETTER_POOL_SIZE : 0) +
    (DIGIT_PATTERN.test(password) ? DIGIT_POOL_SIZE : 0) +
    (hasSpecialCharacter ? SPECIAL_POOL_SIZE : 0);
  // A surrogate and a passphrase's separator are special characters.
  const characterCount = hasSpecialCharacter ? countCharacters(password) : password.length;
  const wordCount = hasSpecialCharacter ? splitPassphrase(password).length : 0;
  const exactBits =
    wordCount > 0
      ? wordCount * Math.log2(getPassphraseWords().length)
      : characterCount * Math.log2(Math.max(1, poolSize));
  return {
    characterCount,
    hasSpecialCharacter,
    hasOnlyDigits: poolSize === DIGIT_POOL_SIZE,
    entropyBits: Math.floor(exactBits),
  };
}

/** Returns words × log2(list size) for a passphrase and length × log2(pool size) otherwise, rounded down. */
export function computeEntropyBits(password: string): number {
  return measurePassword(password).entropyBits;
}
