import commonPasswordList from './commonPasswords.json';
import passphraseWordList from './passphraseWords.json';

// `npm run word-lists` generates the data files; NOTICE.md credits their sources. Each list is one
// space-separated string that is split on first use, so importing this module costs nothing at launch.

let passphraseWords: readonly string[] | undefined;
let passphraseWordSet: ReadonlySet<string> | undefined;
let commonPasswordSet: ReadonlySet<string> | undefined;

/** Returns the 7,776 lowercase passphrase words. */
export function getPassphraseWords(): readonly string[] {
  passphraseWords ??= passphraseWordList.words.split(' ');
  return passphraseWords;
}

/** True when `word` is a passphrase word, without regard to case. */
export function isPassphraseWord(word: string): boolean {
  passphraseWordSet ??= new Set(getPassphraseWords());
  return passphraseWordSet.has(word.toLowerCase());
}

/** True when `password` is one of the 1,000 most common passwords, without regard to case. */
export function isCommonPassword(password: string): boolean {
  commonPasswordSet ??= new Set(commonPasswordList.words.split(' '));
  return commonPasswordSet.has(password.toLowerCase());
}
