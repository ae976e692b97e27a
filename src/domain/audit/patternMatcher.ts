import type { Credential } from '../credential/credential';
import { getPassphraseWords } from '../wordLists/wordLists';
import { extractStem } from './baseWord';
import { collectTrigrams, isWordBased } from './decoratedWord';
import { assessPasswordStrength } from './passwordStrength';

/** The cost of zxcvbn grows faster than the length, so only this prefix of a password is scored. */
const MAX_SCORED_LENGTH = 40;
const MAX_GUESSABLE_SCORE = 2;
/** These add the spelling of names, which the passphrase words lack. */
const TRIGRAM_PASSWORD_COUNT = 5000;

export type PatternMatcher = (password: string) => Exclude<Credential['patternResult'], 'pending'>;

/** `computeScore` returns the zxcvbn score, from 0 to 4. `rankedPasswords` has the most common first. */
export function createPatternMatcher(
  computeScore: (password: string) => number,
  rankedPasswords: readonly string[],
): PatternMatcher {
  const knownTrigrams = collectTrigrams(
    getPassphraseWords().concat(rankedPasswords.slice(0, TRIGRAM_PASSWORD_COUNT)),
  );

  return (password) => {
    // Guessable is never shown with Weak.
    if (assessPasswordStrength(password).weak) return 'none';
    if (isWordBased(password, knownTrigrams)) {
      return extractStem(password) === password ? 'commonPattern' : 'decoratedWord';
    }
    const score = computeScore(password.slice(0, MAX_SCORED_LENGTH));
    return score <= MAX_GUESSABLE_SCORE ? 'commonPattern' : 'none';
  };
}
