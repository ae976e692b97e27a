import type { Risk } from '../credential/credential';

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
  /** The number of other credentials with the identical password. */
  reusedCount: number;
  entropyBits: number;
}

/** Returns the findings that reopen a done credential unless the user has accepted them. */
export function listRisks({
  breachCount,
  reusedCount,
}: Pick<Findings, 'breachCount' | 'reusedCount'>): Risk[] {
  const risks: Risk[] = breachCount > 0 ? ['breached'] : [];
  return reusedCount > 0 ? [...risks, 'reused'] : risks;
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
