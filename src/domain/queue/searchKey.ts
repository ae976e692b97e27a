import type { Credential } from '../credential/credential';
import { removeAccents } from '../removeAccents';

/** Returns `text` in lowercase and without accents. */
export function foldText(text: string): string {
  return removeAccents(text.toLowerCase());
}

/**
 * Returns the folded name, username and host. The separator sorts before every other character, so
 * comparing two keys compares the fields in that order. `localeCompare` is too slow on Hermes.
 */
export function createSearchKey({ name, username, host }: Credential): string {
  return foldText(`${name}\0${username}\0${host}`);
}
