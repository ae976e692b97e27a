import { isCommonPassword } from '../wordLists/wordLists';
import { computeEntropyBits, countCharacters, hasSpecialCharacter } from './entropy';
import type { Findings } from './findings';

const MIN_LENGTH = 12;
export const MIN_ENTROPY_BITS = 50;
const ALL_DIGITS_PATTERN = /^[0-9]+$/;

export type PasswordStrength = Pick<Findings, 'weak' | 'short' | 'noSpecial' | 'entropyBits'>;

/** Returns the findings that depend on `password` alone. */
export function assessPasswordStrength(password: string): PasswordStrength {
  const entropyBits = computeEntropyBits(password);
  return {
    weak: entropyBits < MIN_ENTROPY_BITS || ALL_DIGITS_PATTERN.test(password) || isCommonPassword(password),
    short: countCharacters(password) < MIN_LENGTH,
    noSpecial: !hasSpecialCharacter(password),
    entropyBits,
  };
}
