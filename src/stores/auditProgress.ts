import type { Credential } from '../domain/credential/credential';
import { countByKey } from '../domain/groupByKey';
import type { Clock } from '../ports';

/** The counts are credentials, not distinct passwords. */
export interface AuditProgress {
  /** Includes the results that are not saved yet. */
  checkedCount: number;
  totalCount: number;
  /** Extrapolated from the rate so far; null before the first result. */
  remainingMs: number | null;
}

export const NO_PROGRESS: AuditProgress = { checkedCount: 0, totalCount: 0, remainingMs: null };

interface ProgressTracker {
  getProgress(): AuditProgress;
  recordResult(password: string): void;
}

/** Tracks one run over `credentials`. Those for which `needsLookup` is false count as checked from the start. */
export function createProgressTracker(
  credentials: readonly Credential[],
  needsLookup: (credential: Credential) => boolean,
  clock: Clock,
): ProgressTracker {
  const remainingCredentials = credentials.filter(needsLookup);
  const remainingCountByPassword = countByKey(remainingCredentials, ({ password }) => password);
  const startTime = clock.getMonotonicTime();
  let checkedCount = credentials.length - remainingCredentials.length;
  let resultCount = 0;

  function estimateRemainingMs(): number | null {
    if (resultCount === 0) return null;
    return ((clock.getMonotonicTime() - startTime) / resultCount) * remainingCountByPassword.size;
  }

  return {
    getProgress: () => ({ checkedCount, totalCount: credentials.length, remainingMs: estimateRemainingMs() }),
    recordResult(password) {
      resultCount += 1;
      checkedCount += remainingCountByPassword.get(password) ?? 0;
      remainingCountByPassword.delete(password);
    },
  };
}
