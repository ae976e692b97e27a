import type { Credential } from '../credential/credential';
import { getPassphraseWords } from '../wordLists/wordLists';
import { extractStem, normalizeSpelling, truncateForAnalysis } from './baseWord';
import { isWordBased } from './decoratedWord';
import { splitPassphrase } from './entropy';
import { assessPasswordStrength } from './passwordStrength';
import { collectTrigrams, countUnknownTrigrams } from './trigrams';

const MAX_GUESSABLE_SCORE = 2;
/** These add the spelling of names and keyboard walks, which the passphrase words lack. */
const TRIGRAM_PASSWORD_COUNT = 5000;
const MIN_RANDOM_LENGTH = 12;
const REPETITION_PATTERN = /(.{4}).*\1/;
/** Matches case changes that a capitalised word or two does not have. */
const MIXED_CASE_PATTERN = /[a-z][A-Z](?:[A-Z]|.*[a-z][A-Z])|[A-Z][A-Z][a-z]/;
/** Matches Safari's generated passwords: three groups of two consonant-vowel-consonant syllables, with a digit. */
const SAFARI_STYLE_PATTERN = /^(?=.*\d)(?:\d?[a-z][aeiouy][a-z]{2}[aeiouy][a-z\d]?(?:-|$)){3}$/i;

export type PatternMatcher = (password: string) => Exclude<Credential['patternResult'], 'pending'>;

/** One repeated word occurs by chance in generated passphrases; half of them repeated does not. */
function isMostlyRepeated(words: readonly string[]): boolean {
  return new Set(words.map((word) => word.toLowerCase())).size <= words.length / 2;
}

/** True for most generated passwords, which are the ones that zxcvbn is slowest to accept. */
function isClearlyRandom(password: string, knownTrigrams: ReadonlySet<string>): boolean {
  if (password.length < MIN_RANDOM_LENGTH || REPETITION_PATTERN.test(password.toLowerCase())) return false;
  if (SAFARI_STYLE_PATTERN.test(password)) return true;
  return (
    MIXED_CASE_PATTERN.test(password) &&
    countUnknownTrigrams(normalizeSpelling(password), knownTrigrams) > password.length / 2
  );
}

/** `computeScore` returns the zxcvbn score, from 0 to 4. `rankedPasswords` has the most common first. */
export function createPatternMatcher(
  computeScore: (password: string) => number,
  rankedPasswords: readonly string[],
): PatternMatcher {
  const knownTrigrams = collectTrigrams(
    getPassphraseWords().concat(rankedPasswords.slice(0, TRIGRAM_PASSWORD_COUNT)),
  );

  return (fullPassword) => {
    // Guessable is never shown with Weak.
    if (assessPasswordStrength(fullPassword).weak) return 'none';

    const words = splitPassphrase(fullPassword);
    if (words.length > 0) return isMostlyRepeated(words) ? 'commonPattern' : 'none';

    const password = truncateForAnalysis(fullPassword);
    if (isWordBased(password, knownTrigrams)) {
      return extractStem(password) === password ? 'commonPattern' : 'decoratedWord';
    }
    if (isClearlyRandom(password, knownTrigrams)) return 'none';
    return computeScore(password) <= MAX_GUESSABLE_SCORE ? 'commonPattern' : 'none';
  };
}
