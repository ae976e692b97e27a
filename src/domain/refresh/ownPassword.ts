import { findAccountTermReason } from '../audit/accountTerms';
import { extractBaseWord } from '../audit/baseWord';
import type { GuessableReason } from '../audit/findings';
import { normalizeSpelling, truncateForAnalysis } from '../audit/normalizeText';
import { assessPasswordStrength } from '../audit/passwordStrength';
import { collectTrigrams } from '../audit/trigrams';
import type { Credential, PasswordChecks } from '../credential/credential';
import { analyzeCredential } from '../queue/analyzeCredential';
import type { QueueItem } from '../queue/buildQueue';

/** A shorter password shares letter sequences with unrelated ones by chance. */
const MIN_COMPARED_LENGTH = 6;
const MAX_EDIT_LENGTH = 2;
const MIN_SHARED_TRIGRAM_FRACTION = 0.5;

export type OwnPasswordProblem =
  | { kind: 'breached'; breachCount: number }
  /** `otherName` is the display name of the other credential. */
  | { kind: 'reused' | 'similarToOther'; otherName: string }
  | { kind: 'current' | 'previous' | 'similarToOld' | 'weak' | 'short' }
  | { kind: Exclude<GuessableReason, 'sharedBaseWord'> };

/** The results that take time. Until they are known, they are 0 and `pending`. */
export type OwnPasswordChecks = Pick<PasswordChecks, 'breachCount' | 'patternResult'>;

/** True when `left` and `right` differ only in one run of at most `MAX_EDIT_LENGTH` characters. */
function isSmallEdit(left: string, right: string): boolean {
  const shorterLength = Math.min(left.length, right.length);
  const requiredLength = Math.max(left.length, right.length) - MAX_EDIT_LENGTH;
  if (shorterLength < MIN_COMPARED_LENGTH || shorterLength < requiredLength) return false;
  let prefixLength = 0;
  while (prefixLength < shorterLength && left[prefixLength] === right[prefixLength]) prefixLength += 1;
  const suffixLength = requiredLength - prefixLength;
  return suffixLength <= 0 || left.endsWith(right.slice(-suffixLength));
}

/** True when at least half of the shorter password occurs in the longer one, in any case or spelling. */
function hasLargeOverlap(left: string, right: string): boolean {
  if (Math.min(left.length, right.length) < MIN_COMPARED_LENGTH) return false;
  const getTrigrams = (password: string): ReadonlySet<string> =>
    collectTrigrams([normalizeSpelling(truncateForAnalysis(password))]);
  const leftTrigrams = getTrigrams(left);
  const rightTrigrams = getTrigrams(right);
  const sharedCount = [...leftTrigrams].filter((trigram) => rightTrigrams.has(trigram)).length;
  return sharedCount >= MIN_SHARED_TRIGRAM_FRACTION * Math.min(leftTrigrams.size, rightTrigrams.size);
}

/** Returns the passwords that the account has had. A candidate that the site never took is not one. */
function listOldPasswords({ password, history }: Credential): string[] {
  const oldEntries = history.filter(({ kind }) => kind === 'previous' || kind === 'conflicting');
  return [password, ...oldEntries.map((entry) => entry.password)];
}

/** Returns the item of `queue`, other than that of `credential`, whose current or copied password is `password`. */
export function findPasswordHolder(
  password: string,
  credential: Credential,
  queue: readonly QueueItem[],
): QueueItem | undefined {
  return queue.find(
    ({ credential: other }) =>
      other.id !== credential.id &&
      (other.password === password || other.pendingPassword?.value === password),
  );
}

function findSimilarityProblem(
  password: string,
  credential: Credential,
  queue: readonly QueueItem[],
): OwnPasswordProblem | null {
  const holder = findPasswordHolder(password, credential, queue);
  if (holder) return { kind: 'reused', otherName: holder.displayName };

  const oldPasswords = listOldPasswords(credential);
  if (oldPasswords.includes(password)) return { kind: 'previous' };

  const baseWord = extractBaseWord(password);
  const isVariant = (otherPassword: string, otherBaseWord: string | null): boolean =>
    (baseWord !== null && baseWord === otherBaseWord) || isSmallEdit(password, otherPassword);
  if (oldPasswords.some((old) => isVariant(old, extractBaseWord(old)) || hasLargeOverlap(password, old))) {
    return { kind: 'similarToOld' };
  }
  // This runs for every credential on each keystroke, so it omits the costlier overlap rule.
  const similarItem = queue.find(({ credential: other }) =>
    isVariant(other.password, analyzeCredential(other).baseWord),
  );
  return similarItem ? { kind: 'similarToOther', otherName: similarItem.displayName } : null;
}

/**
 * Returns the most serious problem of `password` as the new password of `item`. Returns null only when the audit
 * would find nothing in it but No special.
 */
export function assessOwnPassword(
  password: string,
  { breachCount, patternResult }: OwnPasswordChecks,
  item: QueueItem,
  queue: readonly QueueItem[],
): OwnPasswordProblem | null {
  if (password === item.credential.password) return { kind: 'current' };
  if (breachCount > 0) return { kind: 'breached', breachCount };
  const similarityProblem = findSimilarityProblem(password, item.credential, queue);
  if (similarityProblem) return similarityProblem;

  const { weak, short } = assessPasswordStrength(password);
  if (weak) return { kind: 'weak' };
  const termReason = findAccountTermReason(password, item.login);
  if (termReason === 'containsUsername' || termReason === 'containsSiteName') return { kind: termReason };
  if (patternResult !== 'none' && patternResult !== 'pending') return { kind: patternResult };
  return short ? { kind: 'short' } : null;
}
