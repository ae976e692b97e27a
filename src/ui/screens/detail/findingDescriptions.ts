import type { FindingKind, Findings, GuessableReason } from '../../../domain/audit/findings';
import { MIN_ENTROPY_BITS } from '../../../domain/audit/passwordStrength';
import { formatCount } from '../../formatCount';

const GUESSABLE_DESCRIPTIONS: Record<GuessableReason, string> = {
  commonPattern: 'It follows a common pattern that guessing tools try early.',
  decoratedWord: 'It’s a common word or name with a year, digits or symbols added.',
  containsUsername: 'It contains your username.',
  containsSiteName: 'It contains the site’s name.',
  sharedBaseWord: 'It’s built on the same word as another of your passwords, so one gives away the other.',
};

export function describeFinding(
  kind: FindingKind,
  { breachCount, reusedCount, entropyBits, guessableReason }: Findings,
): string {
  switch (kind) {
    case 'breached':
      return `This password appears ${formatCount(breachCount, 'time')} in known leaks, so attackers will try it. That doesn’t mean this account was broken into.`;
    case 'reused':
      return `${formatCount(reusedCount, 'other login has', 'other logins have')} the same password. One leak would open them all.`;
    case 'weak':
      return entropyBits < MIN_ENTROPY_BITS
        ? 'It’s too short or too simple to hold out against guessing.'
        : 'It’s all digits, or one of the most common passwords.';
    case 'guessable':
      return GUESSABLE_DESCRIPTIONS[guessableReason ?? 'commonPattern'];
    case 'short':
      return 'Fewer than 12 characters.';
    case 'noSpecial':
      return 'Only letters and digits, with no symbol.';
  }
}

/** The formula is blind to leaks and patterns, so a high count must not reassure beside those findings. */
export function describeEntropy({ breachCount, entropyBits, guessable, weak }: Findings): {
  title: string;
  subtitle: string;
} {
  const isOverstated = breachCount > 0 || guessable || (weak && entropyBits >= MIN_ENTROPY_BITS);
  return {
    title: `${isOverstated ? 'At most' : 'About'} ${formatCount(entropyBits, 'bit')} of strength`,
    subtitle: isOverstated
      ? 'Bits measure only length and variety. This password is much easier to guess than that.'
      : 'The more bits, the harder it is to guess. 70 or more is strong.',
  };
}
