import type { PasswordPolicy } from '../credential/credential';
import { getPassphraseWords } from '../wordLists/wordLists';
import { ALPHANUMERIC_ALPHABETS } from './characterClasses';
import { type PassphraseOptions, type PasswordOptions, resolveOptions } from './generatorOptions';
import type { GeneratorSettings } from './generatorSettings';
import { pickRandomElement, pickRandomIndex, type RandomSource } from './random';

/** Returns a password or a passphrase, according to `settings.mode`. */
export function generatePassword(settings: GeneratorSettings, getRandomUint32: RandomSource): string {
  return generateForSite(settings, null, getRandomUint32);
}

/** Returns a value for a site. A `policy` overrides every setting except `avoidSimilar`. */
export function generateForSite(
  settings: GeneratorSettings,
  policy: PasswordPolicy | null,
  getRandomUint32: RandomSource,
): string {
  const options = resolveOptions(settings, policy);
  return options.mode === 'password'
    ? generateCharacters(options, getRandomUint32)
    : generatePassphrase(options, getRandomUint32);
}

/** Returns a key that changes exactly when an option that affects the output of `generateForSite` changes. */
export function getOptionsKey(settings: GeneratorSettings, policy: PasswordPolicy | null): string {
  return JSON.stringify(resolveOptions(settings, policy));
}

function generateCharacters({ length, alphabets }: PasswordOptions, getRandomUint32: RandomSource): string {
  if (length < alphabets.length) {
    throw new RangeError(`length ${length} is less than the character class count ${alphabets.length}`);
  }
  const pool = alphabets.join('');
  // Some sites reject a leading symbol, and a spreadsheet can read one as a formula.
  const leadingPool = pool.replace(/[^A-Za-z0-9]/g, '') || pool;

  // Rejection sampling keeps all valid passwords equally likely; inserting one character of each class does not.
  let characters: string[];
  do {
    characters = Array.from({ length }, (_, index) =>
      pickRandomElement(index === 0 ? leadingPool : pool, getRandomUint32),
    );
  } while (!coversAlphabets(characters, alphabets));
  return characters.join('');
}

function coversAlphabets(characters: string[], alphabets: string[]): boolean {
  return alphabets.every((alphabet) => characters.some((character) => alphabet.includes(character)));
}

function generatePassphrase(options: PassphraseOptions, getRandomUint32: RandomSource): string {
  const wordList = getPassphraseWords();
  const words = Array.from({ length: options.wordCount }, () => {
    const word = pickRandomElement(wordList, getRandomUint32);
    return options.capitalize ? word.charAt(0).toUpperCase() + word.slice(1) : word;
  });
  if (options.addDigit) {
    const wordIndex = pickRandomIndex(words.length, getRandomUint32);
    words[wordIndex] += pickRandomElement(ALPHANUMERIC_ALPHABETS.digits, getRandomUint32);
  }
  return words.join(options.separator);
}
