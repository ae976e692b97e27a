import type { Credential } from '../domain/credential/credential';
import { groupByKey } from '../domain/groupByKey';
import type { Clock } from '../ports';

/** The counts are logins, not distinct passwords. */
export interface AuditProgress {
  checkedCount: number;
  totalCount: number;
  /** Includes the results that are not saved yet. */
  breachedCount: number;
  /** Extrapolated from the rate so far; null before the first result. */
  remainingMs: number | null;
}

export const NO_PROGRESS: AuditProgress = {
  checkedCount: 0,
  totalCount: 0,
  breachedCount: 0,
  remainingMs: null,
};

interface ProgressTracker {
  /** The distinct passwords in scope, in the order of the credentials. */
  passwords: string[];
  getProgress(): AuditProgress;
  recordResult(password: string, breachCount: number): void;
}

/** Tracks one audit of `credentials`. Those outside its scope count as checked from the start. */
export function createProgressTracker(
  credentials: readonly Credential[],
  isInScope: (credential: Credential) => boolean,
  clock: Clock,
): ProgressTracker {
  const credentialsByPassword = groupByKey(credentials.filter(isInScope), ({ password }) => password);
  const settledCredentials = credentials.filter((credential) => !isInScope(credential));
  const startTime = clock.getMonotonicTime();
  let checkedCount = settledCredentials.length;
  let breachedCount = settledCredentials.filter(({ checks }) => checks.breachCount > 0).length;
  let resultCount = 0;

  function estimateRemainingMs(): number | null {
    if (resultCount === 0) return null;
    const averageMs = (clock.getMonotonicTime() - startTime) / resultCount;
    return averageMs * (credentialsByPassword.size - resultCount);
  }

  return {
    passwords: [...credentialsByPassword.keys()],
    getProgress: () => ({
      checkedCount,
      totalCount: credentials.length,
      breachedCount,
      remainingMs: estimateRemainingMs(),
    }),
    recordResult(password, breachCount) {
      const loginCount = credentialsByPassword.get(password)?.length ?? 0;
      resultCount += 1;
      checkedCount += loginCount;
      if (breachCount > 0) breachedCount += loginCount;
    },
  };
}
