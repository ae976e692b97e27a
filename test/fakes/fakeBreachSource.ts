import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { BreachSource, RangeResult } from '../../src/ports';

const PREFIX_LENGTH = 5;

const UNRELATED_LINE_COUNT = 512;

/** Sorted and spread over the whole range, as the service's are. Built once, so that a response is cheap. */
const UNRELATED_LINES = Array.from({ length: UNRELATED_LINE_COUNT }, (_, index) => {
  const suffixStart = ((index * 0x1000) / UNRELATED_LINE_COUNT).toString(16).toUpperCase().padStart(3, '0');
  return `${suffixStart.padEnd(35, '0')}:3`;
}).join('\r\n');
const PADDING_LINE = `${'F'.repeat(35)}:0`;

export function computeHash(password: string): string {
  return bytesToHex(sha1(utf8ToBytes(password))).toUpperCase();
}

export const computePrefix = (password: string): string => computeHash(password).slice(0, PREFIX_LENGTH);

/** Returns a whole range that has the `SUFFIX:COUNT` `lines` near its end. */
export function buildRangeBody(lines: readonly string[] = []): string {
  return [UNRELATED_LINES, ...lines, PADDING_LINE].join('\r\n');
}

export interface FakeBreachSource extends BreachSource {
  setBreachCount(password: string, count: number): void;
  /** Returns the prefix of every request, in order, including repeats. */
  getRequestedPrefixes(): string[];
  /** Resolves requests to `failed` until `restore`: all of them, or only those for `passwords`. */
  failRequests(options?: { passwords?: readonly string[]; retryAfterMs?: number }): void;
  restore(): void;
  /** Leaves each later request pending until it is released or its signal aborts. */
  holdResponses(): void;
  getHeldCount(): number;
  /** Completes the oldest held request and continues to hold the others. */
  releaseNextResponse(): void;
  /** Completes every held request and stops holding. */
  releaseResponses(): void;
  /** Stops holding and leaves the held requests pending forever, as the end of the process does. */
  discardHeldResponses(): void;
}

export function createFakeBreachSource(): FakeBreachSource {
  const countsByPrefix = new Map<string, Map<string, number>>();
  const requestedPrefixes: string[] = [];
  const heldResponses = new Set<() => void>();
  let isHolding = false;
  let failure: { prefixes?: string[]; retryAfterMs: number } | null = null;

  function buildResult(prefix: string): RangeResult {
    if (failure && (failure.prefixes?.includes(prefix) ?? true)) {
      return { kind: 'failed', retryAfterMs: failure.retryAfterMs };
    }
    const lines = Array.from(countsByPrefix.get(prefix) ?? [], ([suffix, count]) => `${suffix}:${count}`);
    return { kind: 'fetched', body: buildRangeBody(lines) };
  }

  function waitForRelease(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      function release(): void {
        signal.removeEventListener('abort', release);
        if (heldResponses.delete(release)) resolve();
      }
      heldResponses.add(release);
      signal.addEventListener('abort', release);
    });
  }

  return {
    async fetchRange(prefix, signal) {
      if (signal.aborted) return { kind: 'cancelled' };
      requestedPrefixes.push(prefix);
      if (isHolding) await waitForRelease(signal);
      return signal.aborted ? { kind: 'cancelled' } : buildResult(prefix);
    },
    setBreachCount(password, count) {
      const hash = computeHash(password);
      const prefix = hash.slice(0, PREFIX_LENGTH);
      countsByPrefix.set(prefix, new Map(countsByPrefix.get(prefix)).set(hash.slice(PREFIX_LENGTH), count));
    },
    getRequestedPrefixes: () => [...requestedPrefixes],
    failRequests({ passwords, retryAfterMs = 0 } = {}) {
      failure = { prefixes: passwords?.map(computePrefix), retryAfterMs };
    },
    restore() {
      failure = null;
    },
    holdResponses() {
      isHolding = true;
    },
    getHeldCount: () => heldResponses.size,
    releaseNextResponse() {
      const [release] = Array.from(heldResponses);
      if (!release) throw new Error('releaseNextResponse was called with no held response');
      release();
    },
    releaseResponses() {
      isHolding = false;
      Array.from(heldResponses).forEach((release) => release());
    },
    discardHeldResponses() {
      isHolding = false;
      heldResponses.clear();
    },
  };
}
