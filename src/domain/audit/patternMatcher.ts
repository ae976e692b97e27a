import type { PasswordChecks } from '../credential/credential';
import { removeAccents } from '../text';
import { getPassphraseWords } from '../wordLists/wordLists';
import { extractStem } from './baseWord';
import { isWordBased, type Vocabulary } from './decoratedWord';
import { splitPassphrase } from './entropy';
import { hasRandomCase, hasSafariForm } from './generatedForm';
import { collectKeyRuns, isKeyboardWalk, type KeyboardGraph } from './keyboardWalk';
import { normalizeSpelling, truncateForAnalysis } from './normalizeText';
import { assessPasswordStrength } from './passwordStrength';
import { collectTrigrams, countUnknownTrigrams } from './trigrams';

const MAX_GUESSABLE_SCORE = 2;
/** These add the spelling of names and keyboard walks, which the passphrase words lack. */
const VOCABULARY_PASSWORD_COUNT = 5000;
const REPETITION_PATTERN = /(.{4}).*\1/;
/** Matches an address with a few digits or symbols appended. Random text rarely has a lowercase domain. */
const EMAIL_PATTERN = /^[\w.+-]{2,}@[A-Za-z\d][a-z\d-]+(?:\.[a-z]{2,})+[^A-Za-z]{0,5}$/;

export type PatternMatcher = (password: string) => Exclude<PasswordChecks['patternResult'], 'pending'>;

/** One repeated word occurs by chance in generated passphrases; half of them repeated does not. */
function isMostlyRepeated(words: readonly string[]): boolean {
  return new Set(words.map((word) => word.toLowerCase())).size <= words.length / 2;
}

function isEmailAddress(password: string): boolean {
  const isUppercase = password === password.toUpperCase();
  return EMAIL_PATTERN.test(isUppercase ? password.toLowerCase() : password);
}

/** True for most generated passwords, which are the ones that zxcvbn is slowest to accept. */
function isClearlyRandom(password: string, knownTrigrams: ReadonlySet<string>): boolean {
  if (REPETITION_PATTERN.test(password.toLowerCase())) return false;
  if (hasSafariForm(password)) return true;
  return (
    hasRandomCase(password) &&
    countUnknownTrigrams(normalizeSpelling(password), knownTrigrams) > password.length / 2
  );
}

/** `computeScore` returns the zxcvbn score, from 0 to 4. `rankedPasswords` has the most common first. */
export function createPatternMatcher(
  computeScore: (password: string) => number,
  rankedPasswords: readonly string[],
  keyboardGraphs: readonly KeyboardGraph[],
): PatternMatcher {
  const knownWords = getPassphraseWords().concat(rankedPasswords.slice(0, VOCABULARY_PASSWORD_COUNT));
  const vocabulary: Vocabulary = { words: new Set(knownWords), trigrams: collectTrigrams(knownWords) };
  const keyRuns = collectKeyRuns(keyboardGraphs);

  return (fullPassword) => {
    // Guessable is never shown with Weak.
    if (assessPasswordStrength(fullPassword).weak) return 'none';

    const words = splitPassphrase(fullPassword);
    if (words.length > 0) return isMostlyRepeated(words) ? 'commonPattern' : 'none';

    const password = truncateForAnalysis(fullPassword);
    const unaccentedPassword = removeAccents(password);
    if (isWordBased(unaccentedPassword, vocabulary)) {
      return extractStem(unaccentedPassword) === unaccentedPassword ? 'commonPattern' : 'decoratedWord';
    }
    if (isEmailAddress(unaccentedPassword) || isKeyboardWalk(password, keyRuns)) return 'commonPattern';
    if (isClearlyRandom(password, vocabulary.trigrams)) return 'none';
    return computeScore(password) <= MAX_GUESSABLE_SCORE ? 'commonPattern' : 'none';
  };
}
