export type GuessableReason =
  'commonPattern' | 'decoratedWord' | 'containsUsername' | 'containsSiteName' | 'sharedBaseWord';

export interface Findings {
  /** How often the password appears in known breaches. */
  breachCount: number;
  weak: boolean;
  short: boolean;
  noSpecial: boolean;
  /** Never true together with `weak`, or before the pattern check has finished. */
  guessable: boolean;
  /** Null exactly when `guessable` is false. */
  guessableReason: GuessableReason | null;
  /** The number of other credentials, outside the account group, with the identical password. */
  reusedCount: number;
  entropyBits: number;
}

export function isBreachedOrReused({ breachCount, reusedCount }: Findings): boolean {
  return breachCount > 0 || reusedCount > 0;
}

/** In display order, most severe first. */
export const FINDING_KINDS = ['breached', 'reused', 'weak', 'guessable', 'short', 'noSpecial'] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];

/** Returns the kinds present in `findings`, in the order of `FINDING_KINDS`. */
export function listFindingKinds(findings: Findings): FindingKind[] {
  const kinds: FindingKind[] = [];
  if (findings.breachCount > 0) kinds.push('breached');
  if (findings.reusedCount > 0) kinds.push('reused');
  if (findings.weak) kinds.push('weak');
  if (findings.guessable) kinds.push('guessable');
  if (findings.short) kinds.push('short');
  if (findings.noSpecial) kinds.push('noSpecial');
  return kinds;
}
