import type { ColorName } from '../theme/colors';

const CHUNK_LENGTH = 4;
const PASSPHRASE_PATTERN = /^[A-Za-z]{3,9}\d?(?:[-. _][A-Za-z]{3,9}\d?){2,}$/;

/** Screen readers skip most punctuation unless it is named. */
const SYMBOL_NAMES: Record<string, string> = {
  ' ': 'space',
  '!': 'exclamation mark',
  '"': 'double quote',
  "'": 'apostrophe',
  '(': 'left parenthesis',
  ')': 'right parenthesis',
  '*': 'asterisk',
  ',': 'comma',
  '-': 'hyphen',
  '.': 'period',
  '/': 'slash',
  ':': 'colon',
  ';': 'semicolon',
  '<': 'less than',
  '>': 'greater than',
  '?': 'question mark',
  '[': 'left bracket',
  '\\': 'backslash',
  ']': 'right bracket',
  '^': 'caret',
  _: 'underscore',
  '`': 'backtick',
  '{': 'left brace',
  '|': 'vertical bar',
  '}': 'right brace',
  '~': 'tilde',
  '@': 'at sign',
  '#': 'hash',
  $: 'dollar',
};

/** Returns `password` one character at a time, with its case, for a screen reader. */
export function spellPassword(password: string): string {
  return Array.from(password, (character) =>
    /[A-Z]/.test(character) ? `capital ${character}` : (SYMBOL_NAMES[character] ?? character),
  ).join(', ');
}

/** Returns the units that may wrap: the words of a passphrase, otherwise runs of equal length. */
export function splitIntoChunks(password: string): string[] {
  if (PASSPHRASE_PATTERN.test(password)) return password.match(/[^-. _]+[-. _]?/g) ?? [];
  const characters = Array.from(password);
  const chunks: string[] = [];
  for (let index = 0; index < characters.length; index += CHUNK_LENGTH) {
    chunks.push(characters.slice(index, index + CHUNK_LENGTH).join(''));
  }
  return chunks;
}

export function getCharacterColor(character: string): ColorName {
  if (/\d/.test(character)) return 'passwordDigit';
  return /[A-Za-z]/.test(character) ? 'text' : 'passwordSymbol';
}
