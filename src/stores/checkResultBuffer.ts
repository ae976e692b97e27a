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

interface CheckResultBuffer {
  addBreachResult(result: BreachResult): void;
  addPatternResult(result: PatternResult): void;
  flushResults(): Promise<void>;
  discardResults(): void;
}

/** Collects check results and saves them in batches, not once for each response. */
export function createCheckResultBuffer(
  { clock }: Pick<Adapters, 'clock'>,
  vaultStore: VaultStore,
): CheckResultBuffer {
  let breachResults: BreachResult[] = [];
  let patternResults: PatternResult[] = [];
  let cancelTimer: (() => void) | undefined;

  function discardResults(): void {
    cancelTimer?.();
    cancelTimer = undefined;
    breachResults = [];
    patternResults = [];
  }

  async function flushResults(): Promise<void> {
    const batch = { breachResults, patternResults };
    discardResults();
    await vaultStore.getState().updateVault((vault, { now }) => {
      if (batch.breachResults.length + batch.patternResults.length === 0) return vault;
      const credentials = applyBreachResults(vault.credentials, batch.breachResults, now);
      return { ...vault, credentials: applyPatternResults(credentials, batch.patternResults) };
    });
  }

  function scheduleFlush(): void {
    cancelTimer ??= clock.startTimer(
      () => void flushResults(),
      Math.max(MIN_FLUSH_INTERVAL_MS, vaultStore.getState().queue.length * FLUSH_INTERVAL_PER_CREDENTIAL_MS),
    );
  }

  return {
    addBreachResult(result) {
      breachResults.push(result);
      scheduleFlush();
    },
    addPatternResult(result) {
      patternResults.push(result);
      scheduleFlush();
    },
    flushResults,
    discardResults,
  };
}
