import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { BreachSource, RangeResult } from '../../src/ports';

const PREFIX_LENGTH = 5;

/** The service never returns an empty range: every response has other hashes and padding. */
const UNRELATED_LINE = `${'0'.repeat(35)}:3`;
const PADDING_LINE = `${'F'.repeat(35)}:0`;

export interface FakeBreachSource extends BreachSource {
  setBreachCount(password: string, count: number): void;
  /** Returns the prefix of every request, in order, including repeats. */
  getRequestedPrefixes(): string[];
  /** Resolves requests to `failed` until `restore`. */
  failRequests(): void;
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
  let isFailing = false;

  function buildResult(prefix: string): RangeResult {
    if (isFailing) return { kind: 'failed', retryAfterMs: 0 };
    const lines = Array.from(countsByPrefix.get(prefix) ?? [], ([suffix, count]) => `${suffix}:${count}`);
    return { kind: 'fetched', body: [UNRELATED_LINE, ...lines, PADDING_LINE].join('\r\n') };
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
      const hash = bytesToHex(sha1(utf8ToBytes(password))).toUpperCase();
      const prefix = hash.slice(0, PREFIX_LENGTH);
      countsByPrefix.set(prefix, new Map(countsByPrefix.get(prefix)).set(hash.slice(PREFIX_LENGTH), count));
    },
    getRequestedPrefixes: () => [...requestedPrefixes],
    failRequests() {
      isFailing = true;
    },
    restore() {
      isFailing = false;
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
