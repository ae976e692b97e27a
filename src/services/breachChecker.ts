import pLimit from 'p-limit';
import type { BreachResult } from '../domain/audit/checkResults';
import { findBreachCount } from '../domain/audit/rangeResponse';
import { groupByKey } from '../domain/groupByKey';
import { MAX_CONCURRENT_RANGE_REQUESTS, type Adapters, type RangeResult } from '../ports';

const PREFIX_LENGTH = 5;
const HASH_BATCH_SIZE = 250;
const MAX_CONSECUTIVE_FAILURES = 3;
const MIN_PAUSE_MS = 5_000;

/** `finished` means that every password has a result, which can be an error. */
export type BreachCheckOutcome = 'finished' | 'offline' | 'serviceError' | 'cancelled';

interface BreachCheckOptions {
  signal: AbortSignal;
  /** A password that failed is reported again when a later attempt succeeds. Never called after an abort. */
  onResult(result: BreachResult): void;
  onPause(): void;
}

export interface BreachChecker {
  /** Looks up the distinct `passwords` in the given order, with one request for each hash prefix. */
  checkPasswords(passwords: readonly string[], options: BreachCheckOptions): Promise<BreachCheckOutcome>;
  /** Resolves to null when the device is offline, the request fails or `signal` aborts. */
  lookUpCount(password: string, signal: AbortSignal): Promise<number | null>;
  clearCache(): void;
}

interface HashedPassword {
  password: string;
  hash: string;
}

type PrefixGroup = [prefix: string, hashedPasswords: HashedPassword[]];

/** One pass over the prefixes, which ends early when the device goes offline or the service keeps failing. */
interface Pass {
  isOffline: boolean;
  hasSuccess: boolean;
  failedGroups: PrefixGroup[];
  unreachedGroups: PrefixGroup[];
  retryAfterMs: number;
}

type ResultOptions = Pick<BreachCheckOptions, 'signal' | 'onResult'>;

export function createBreachChecker({
  breachSource,
  clock,
  cryptoProvider,
  networkMonitor,
}: Pick<Adapters, 'breachSource' | 'clock' | 'cryptoProvider' | 'networkMonitor'>): BreachChecker {
  // A pass submits a request only when one of its own has ended, so `lookUpCount` waits for one at most.
  const limitConcurrency = pLimit(MAX_CONCURRENT_RANGE_REQUESTS);
  // Holds only the hashes that were asked for: whole responses take about 200 KB each.
  const countByHash = new Map<string, number>();

  function hashPassword(password: string): Promise<HashedPassword> {
    return cryptoProvider.computeSha1(password).then((hash) => ({ password, hash }));
  }

  /** Reports the cached passwords and returns the others by prefix, in order of first occurrence. */
  async function groupUncachedByPrefix(
    passwords: readonly string[],
    { signal, onResult }: ResultOptions,
  ): Promise<PrefixGroup[]> {
    const uncachedPasswords: HashedPassword[] = [];
    for (let startIndex = 0; startIndex < passwords.length; startIndex += HASH_BATCH_SIZE) {
      if (startIndex > 0) await clock.yieldToEventLoop();
      const batch = passwords.slice(startIndex, startIndex + HASH_BATCH_SIZE);
      for (const { password, hash } of await Promise.all(batch.map(hashPassword))) {
        if (signal.aborted) return [];
        const count = countByHash.get(hash);
        if (count !== undefined) onResult({ password, kind: 'checked', count });
        else uncachedPasswords.push({ password, hash });
      }
    }
    return [...groupByKey(uncachedPasswords, ({ hash }) => hash.slice(0, PREFIX_LENGTH))];
  }

  async function fetchRangeIfOnline(
    prefix: string,
    signal: AbortSignal,
  ): Promise<RangeResult | { kind: 'offline' }> {
    if (!(await networkMonitor.isOnline())) return { kind: 'offline' };
    const result = await breachSource.fetchRange(prefix, signal);
    // A request that failed because the connection dropped is not a failure of the service.
    return result.kind === 'failed' && !(await networkMonitor.isOnline()) ? { kind: 'offline' } : result;
  }

  async function runPass(groups: readonly PrefixGroup[], { signal, onResult }: ResultOptions): Promise<Pass> {
    const pass = { isOffline: false, hasSuccess: false, retryAfterMs: 0 };
    const failedGroups: PrefixGroup[] = [];
    const iterator = groups.values();
    let consecutiveFailureCount = 0;
    let isStopped = false;

    async function checkGroup(group: PrefixGroup): Promise<void> {
      const [prefix, hashedPasswords] = group;
      const result = await limitConcurrency(fetchRangeIfOnline, prefix, signal);
      if (signal.aborted) return;
      if (result.kind === 'offline') {
        pass.isOffline = true;
      } else if (result.kind === 'failed') {
        consecutiveFailureCount += 1;
        pass.retryAfterMs = Math.max(pass.retryAfterMs, result.retryAfterMs);
        failedGroups.push(group);
        for (const { password } of hashedPasswords) onResult({ password, kind: 'error' });
      } else if (result.kind === 'fetched') {
        consecutiveFailureCount = 0;
        pass.hasSuccess = true;
        for (const { password, hash } of hashedPasswords) {
          const count = findBreachCount(result.body, hash.slice(PREFIX_LENGTH));
          countByHash.set(hash, count);
          onResult({ password, kind: 'checked', count });
        }
      }
      isStopped ||= pass.isOffline || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES;
    }

    async function runWorker(): Promise<void> {
      while (!isStopped && !signal.aborted) {
        const next = iterator.next();
        if (next.done) return;
        await checkGroup(next.value);
      }
    }

    await Promise.all(Array.from({ length: MAX_CONCURRENT_RANGE_REQUESTS }, runWorker));
    return { ...pass, failedGroups, unreachedGroups: [...iterator] };
  }

  /** Resolves after `delayMs`, or earlier when `signal` aborts. */
  function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(endDelay, delayMs);
      signal.addEventListener('abort', endDelay);

      function endDelay(): void {
        cancelTimer();
        signal.removeEventListener('abort', endDelay);
        resolve();
      }
    });
  }

  return {
    async checkPasswords(passwords, options) {
      let groups = await groupUncachedByPrefix(passwords, options);
      // A pass is repeated only after a success or for the first pause, so the loop ends.
      for (let isFirstPass = true; ; isFirstPass = false) {
        const pass = await runPass(groups, options);
        if (options.signal.aborted) return 'cancelled';
        if (pass.isOffline) return 'offline';

        const hasUnreached = pass.unreachedGroups.length > 0;
        const needsPause = hasUnreached || pass.retryAfterMs > 0;
        const shouldRepeat = pass.hasSuccess || (isFirstPass && needsPause);
        if (!shouldRepeat) return hasUnreached ? 'serviceError' : 'finished';
        if (needsPause) {
          options.onPause();
          await waitForDelay(Math.max(MIN_PAUSE_MS, pass.retryAfterMs), options.signal);
        }
        groups = pass.unreachedGroups.concat(pass.failedGroups);
      }
    },

    async lookUpCount(password, signal) {
      let count: number | null = null;
      function onResult(result: BreachResult): void {
        if (result.kind === 'checked') count = result.count;
      }
      await runPass(await groupUncachedByPrefix([password], { signal, onResult }), { signal, onResult });
      return count;
    },

    clearCache: () => countByHash.clear(),
  };
}
