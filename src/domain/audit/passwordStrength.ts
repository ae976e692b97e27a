import { isCommonPassword } from '../wordLists/wordLists';
import { measurePassword } from './entropy';
import type { Findings } from './findings';

const MIN_LENGTH = 12;
export const MIN_ENTROPY_BITS = 50;

export type PasswordStrength = Pick<Findings, 'weak' | 'short' | 'noSpecial' | 'entropyBits'>;

/** Returns the findings that depend on `password` alone. */
export function assessPasswordStrength(password: string): PasswordStrength {
  const { characterCount, entropyBits, hasOnlyDigits, hasSpecialCharacter } = measurePassword(password);
  return {
    weak: entropyBits < MIN_ENTROPY_BITS || hasOnlyDigits || isCommonPassword(password),
    short: characterCount < MIN_LENGTH,
    noSpecial: !hasSpecialCharacter,
    entropyBits,
  };
}
