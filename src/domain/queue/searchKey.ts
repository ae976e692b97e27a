import type { Credential } from '../credential/credential';

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;
/** A global replace throws on Hermes when megabytes of text match. */
const MAX_NORMALIZED_LENGTH = 4096;

/** Returns `text` in lowercase and without accents. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText.slice(0, MAX_NORMALIZED_LENGTH).normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}

/**
 * Returns the folded name, username and host. The separator sorts before every other character, so
 * comparing two keys compares the fields in that order. `localeCompare` is too slow on Hermes.
 */
export function createSearchKey({ name, username, host }: Credential): string {
  return foldText(`${name}\0${username}\0${host}`);
}
