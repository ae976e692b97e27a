import pLimit from 'p-limit';
import { recordCheckResults } from '../domain/audit/audit';
import type { BreachResult, PatternResult } from '../domain/audit/checkResults';
import type { Adapters } from '../ports';
import type { VaultStore } from './vaultStore';

const MIN_FLUSH_INTERVAL_MS = 2_000;

/** A flush re-sorts and re-encrypts most of the vault, so the interval grows with the vault. */
const FLUSH_INTERVAL_PER_CREDENTIAL_MS = 2;

/** A flush analyzes each credential with a new pattern result in one task, so a large vault takes several. */
const PATTERN_BATCH_COUNT = 5;
const MIN_PATTERN_BATCH_SIZE = 1_000;

interface CheckResultBuffer {
  addBreachResult(result: BreachResult): void;
  addPatternResult(result: PatternResult): void;
  /** False for an error. */
  hasBreachCount(password: string): boolean;
  hasPatternResult(password: string): boolean;
  /** Resolves to false when the save fails. The results then stay buffered for the next flush. */
  flushResults(): Promise<boolean>;
  discardResults(): void;
}

function deleteSavedResults<Result extends { password: string }>(
  resultByPassword: Map<string, Result>,
  savedResults: readonly Result[],
): void {
  for (const result of savedResults) {
    // A result that replaced the saved one during the save remains.
    if (resultByPassword.get(result.password) === result) resultByPassword.delete(result.password);
  }
}

/** Collects check results and saves them in batches, each together with the value of `isCancelled`. */
export function createCheckResultBuffer(
  { clock }: Pick<Adapters, 'clock'>,
  vaultStore: VaultStore,
  isCancelled: () => boolean,
): CheckResultBuffer {
  // A flush starts after the previous one has ended, so that no result is saved twice.
  const runSerially = pLimit(1);
  const breachResultByPassword = new Map<string, BreachResult>();
  const patternResultByPassword = new Map<string, PatternResult>();
  let cancelTimer: (() => void) | undefined;

  function cancelScheduledFlush(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  async function saveResults(): Promise<boolean> {
    cancelScheduledFlush();
    let breachResults: BreachResult[] = [];
    let patternResults: PatternResult[] = [];
    const isSaved = await vaultStore.getState().updateVault(
      (vault, { now }) => {
        breachResults = [...breachResultByPassword.values()];
        patternResults = [...patternResultByPassword.values()];
        return recordCheckResults(vault, { breachResults, patternResults }, isCancelled(), now);
      },
      { isSilent: true },
    );
    if (!isSaved) return false;
    deleteSavedResults(breachResultByPassword, breachResults);
    deleteSavedResults(patternResultByPassword, patternResults);
    return true;
  }

  const flushResults = (): Promise<boolean> => runSerially(saveResults);

  function scheduleFlush(): void {
    cancelTimer ??= clock.startTimer(
      () => void flushResults(),
      Math.max(MIN_FLUSH_INTERVAL_MS, vaultStore.getState().queue.length * FLUSH_INTERVAL_PER_CREDENTIAL_MS),
    );
  }

  return {
    addBreachResult(result) {
      breachResultByPassword.set(result.password, result);
      scheduleFlush();
    },
    addPatternResult(result) {
      patternResultByPassword.set(result.password, result);
      const batchSize = Math.ceil(vaultStore.getState().queue.length / PATTERN_BATCH_COUNT);
      if (patternResultByPassword.size === Math.max(MIN_PATTERN_BATCH_SIZE, batchSize)) void flushResults();
      else scheduleFlush();
    },
    hasBreachCount: (password) => breachResultByPassword.get(password)?.kind === 'checked',
    hasPatternResult: (password) => patternResultByPassword.has(password),
    flushResults,
    discardResults() {
      cancelScheduledFlush();
      breachResultByPassword.clear();
      patternResultByPassword.clear();
    },
  };
}
