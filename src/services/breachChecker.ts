import pLimit from 'p-limit';
import type { BreachResult } from '../domain/audit/checkResults';
import { findBreachCount } from '../domain/audit/rangeResponse';
import { groupByKey } from '../domain/groupByKey';
import { MAX_CONCURRENT_RANGE_REQUESTS, type Adapters, type RangeResult } from '../ports';

const PREFIX_LENGTH = 5;
const HASH_BATCH_SIZE = 250;
const MAX_CONSECUTIVE_FAILURES = 3;

export type BreachCheckOutcome = 'finished' | 'offline' | 'serviceError' | 'cancelled';

interface BreachCheckOptions {
  signal: AbortSignal;
  onResult(result: BreachResult): void;
}

export interface BreachChecker {
  /**
   * Looks up the distinct `passwords` in the given order, with one request for each hash prefix. When the run
   * ends early, the remaining passwords get no result. `onResult` is never called after the promise settles.
   */
  checkPasswords(passwords: readonly string[], options: BreachCheckOptions): Promise<BreachCheckOutcome>;
  clearCache(): void;
}

type BreachCheckerAdapters = Pick<Adapters, 'breachSource' | 'clock' | 'cryptoProvider' | 'networkMonitor'>;

interface HashedPassword {
  password: string;
  hash: string;
}

/** The state of one `checkPasswords` call. */
interface CheckRun {
  /** Aborted when the run ends for any reason, which also aborts its requests in flight. */
  controller: AbortController;
  countByHash: Map<string, number>;
  onResult(result: BreachResult): void;
  consecutiveFailureCount: number;
  outcome: BreachCheckOutcome;
}

function endRun(run: CheckRun, outcome: BreachCheckOutcome): void {
  run.outcome = outcome;
  run.controller.abort();
}

function reportRange(run: CheckRun, hashedPasswords: readonly HashedPassword[], body: string): void {
  run.consecutiveFailureCount = 0;
  for (const { password, hash } of hashedPasswords) {
    const count = findBreachCount(body, hash.slice(PREFIX_LENGTH));
    run.countByHash.set(hash, count);
    run.onResult({ password, kind: 'checked', count });
  }
}

function reportFailure(run: CheckRun, hashedPasswords: readonly HashedPassword[]): void {
  run.outcome = 'serviceError';
  run.consecutiveFailureCount += 1;
  for (const { password } of hashedPasswords) run.onResult({ password, kind: 'error' });
  if (run.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) run.controller.abort();
}

export function createBreachChecker(adapters: BreachCheckerAdapters): BreachChecker {
  const { breachSource, clock, cryptoProvider, networkMonitor } = adapters;
  // Shared by all runs, since the check of one refreshed password can overlap an audit.
  const limitConcurrency = pLimit(MAX_CONCURRENT_RANGE_REQUESTS);
  // Holds only the hashes that were asked for: whole responses take about 200 KB each.
  let countByHash = new Map<string, number>();

  function hashPassword(password: string): Promise<HashedPassword> {
    return cryptoProvider.computeSha1(password).then((hash) => ({ password, hash }));
  }

  /** Reports the cached passwords and returns the others by prefix, in order of first occurrence. */
  async function groupUncachedByPrefix(
    run: CheckRun,
    passwords: readonly string[],
  ): Promise<Map<string, HashedPassword[]>> {
    const uncachedPasswords: HashedPassword[] = [];
    for (let startIndex = 0; startIndex < passwords.length; startIndex += HASH_BATCH_SIZE) {
      if (startIndex > 0) await clock.yieldToEventLoop();
      const batch = passwords.slice(startIndex, startIndex + HASH_BATCH_SIZE);
      for (const { password, hash } of await Promise.all(batch.map(hashPassword))) {
        if (run.controller.signal.aborted) return new Map();
        const count = run.countByHash.get(hash);
        if (count !== undefined) run.onResult({ password, kind: 'checked', count });
        else uncachedPasswords.push({ password, hash });
      }
    }
    return groupByKey(uncachedPasswords, ({ hash }) => hash.slice(0, PREFIX_LENGTH));
  }

  async function fetchRangeIfOnline(
    prefix: string,
    signal: AbortSignal,
  ): Promise<RangeResult | { kind: 'offline' }> {
    if (!(await networkMonitor.isOnline())) return { kind: 'offline' };
    if (signal.aborted) return { kind: 'cancelled' };
    const result = await breachSource.fetchRange(prefix, signal);
    // A request that failed because the connection dropped is not a failure of the service.
    return result.kind === 'failed' && !(await networkMonitor.isOnline()) ? { kind: 'offline' } : result;
  }

  /** Takes groups from the iterator that all workers of `run` share, until it or the run ends. */
  async function runWorker(run: CheckRun, groups: Iterator<[string, HashedPassword[]]>): Promise<void> {
    const { signal } = run.controller;
    for (let group = groups.next(); !group.done && !signal.aborted; group = groups.next()) {
      const [prefix, hashedPasswords] = group.value;
      const result = await limitConcurrency(fetchRangeIfOnline, prefix, signal);
      if (signal.aborted) return;
      if (result.kind === 'fetched') reportRange(run, hashedPasswords, result.body);
      else if (result.kind === 'failed') reportFailure(run, hashedPasswords);
      else endRun(run, result.kind);
    }
  }

  return {
    async checkPasswords(passwords, { signal, onResult }) {
      if (passwords.length === 0) return 'finished';
      const isOnline = await networkMonitor.isOnline();
      if (signal.aborted) return 'cancelled';
      if (!isOnline) return 'offline';

      const controller = new AbortController();
      const run: CheckRun = {
        controller,
        countByHash,
        onResult,
        consecutiveFailureCount: 0,
        outcome: 'finished',
      };
      const cancelRun = (): void => endRun(run, 'cancelled');
      signal.addEventListener('abort', cancelRun);
      try {
        const groups = (await groupUncachedByPrefix(run, passwords)).entries();
        await Promise.all(
          Array.from({ length: MAX_CONCURRENT_RANGE_REQUESTS }, () => runWorker(run, groups)),
        );
        return run.outcome;
      } finally {
        signal.removeEventListener('abort', cancelRun);
        // Stops the other workers when one of them has thrown.
        controller.abort();
      }
    },

    clearCache() {
      // A run in progress keeps writing to the replaced map, which no later run reads.
      countByHash = new Map();
    },
  };
}
