import pLimit from 'p-limit';
import {
  applyBreachResults,
  applyPatternResults,
  type BreachResult,
  type PatternResult,
} from '../domain/audit/checkResults';
import type { Adapters } from '../ports';
import type { VaultStore } from './vaultStore';

const MIN_FLUSH_INTERVAL_MS = 1_000;

/** A flush re-sorts and re-encrypts most of the vault, so the interval grows with the vault. */
const FLUSH_INTERVAL_PER_CREDENTIAL_MS = 2;

interface BufferedResults {
  breachResults: BreachResult[];
  patternResults: PatternResult[];
}

interface CheckResultBuffer {
  addBreachResult(result: BreachResult): void;
  addPatternResult(result: PatternResult): void;
  /** Resolves to false when the save fails. The results then stay buffered for the next flush. */
  flushResults(): Promise<boolean>;
  discardResults(): void;
}

/** Collects check results and saves them in batches, not once for each response. */
export function createCheckResultBuffer(
  { clock }: Pick<Adapters, 'clock'>,
  vaultStore: VaultStore,
): CheckResultBuffer {
  // A flush starts after the previous one has ended, so that it includes the results that one failed to save.
  const runSerially = pLimit(1);
  let buffer: BufferedResults = { breachResults: [], patternResults: [] };
  let cancelTimer: (() => void) | undefined;

  function cancelScheduledFlush(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  async function saveBufferedResults(): Promise<boolean> {
    cancelScheduledFlush();
    const { breachResults, patternResults } = buffer;
    const breachBatch = breachResults.slice();
    const patternBatch = patternResults.slice();
    if (breachBatch.length + patternBatch.length === 0) return true;

    const isSaved = await vaultStore.getState().updateVault((vault, { now }) => {
      const credentials = applyBreachResults(vault.credentials, breachBatch, now);
      return { ...vault, credentials: applyPatternResults(credentials, patternBatch) };
    });
    if (!isSaved) return false;
    // Results that arrived during the save remain. After `discardResults`, these arrays are no longer in use.
    breachResults.splice(0, breachBatch.length);
    patternResults.splice(0, patternBatch.length);
    return true;
  }

  const flushResults = (): Promise<boolean> => runSerially(saveBufferedResults);

  function scheduleFlush(): void {
    cancelTimer ??= clock.startTimer(
      () => void flushResults(),
      Math.max(MIN_FLUSH_INTERVAL_MS, vaultStore.getState().queue.length * FLUSH_INTERVAL_PER_CREDENTIAL_MS),
    );
  }

  return {
    addBreachResult(result) {
      buffer.breachResults.push(result);
      scheduleFlush();
    },
    addPatternResult(result) {
      buffer.patternResults.push(result);
      scheduleFlush();
    },
    flushResults,
    discardResults() {
      cancelScheduledFlush();
      buffer = { breachResults: [], patternResults: [] };
    },
  };
}
