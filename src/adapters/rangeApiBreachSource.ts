import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { createFetch, type $Fetch } from 'ofetch';
import pRetry, { AbortError } from 'p-retry';
import { isRangeResponse, MAX_RANGE_BYTE_COUNT } from '../domain/audit/rangeResponse';
import type { BreachSource } from '../ports';
import { parseRetryAfter } from './parseRetryAfter';

export interface RangeApiSettings {
  baseUrl: string;
  /** Limits one attempt, from the request to the end of the body. */
  attemptTimeoutMs: number;
  /** The delay before the first retry. It doubles for the second. */
  retryDelayMs: number;
  /** The longest `Retry-After` delay that `fetchRange` waits out. During a longer one it fails at once. */
  maxWaitMs: number;
}

export const PWNED_PASSWORDS_SETTINGS: RangeApiSettings = {
  baseUrl: 'https://api.pwnedpasswords.com',
  attemptTimeoutMs: 10_000,
  retryDelayMs: 500,
  maxWaitMs: 10_000,
};

const RETRY_COUNT = 2;
const PREFIX_PATTERN = /^[0-9A-F]{5}$/;

const REQUEST_HEADERS = {
  'Add-Padding': 'true',
  'Cache-Control': 'no-store',
  'User-Agent': 'Password-Refresh-Coach',
};

interface RangeReply {
  status: number;
  retryAfterHeader: string | null;
  /** Null when it exceeds `MAX_RANGE_BYTE_COUNT`. */
  body: string | null;
}

/** `fetchRange` rejects, without a request, when its argument is not a 5-character hash prefix. */
export function createRangeApiBreachSource(
  fetch: typeof globalThis.fetch,
  settings: RangeApiSettings,
): BreachSource {
  const client = createFetch({ fetch, defaults: { baseURL: settings.baseUrl } });
  /** The epoch time before which `Retry-After` forbids a request, for any prefix. */
  let retryTime = 0;
  const getRetryAfterMs = (): number => Math.max(0, retryTime - Date.now());

  /** Throws an `AbortError`, which ends the retries, for a failure that another attempt would repeat. */
  async function attemptFetch(prefix: string, signal: AbortSignal): Promise<string> {
    while (getRetryAfterMs() > 0) {
      if (getRetryAfterMs() > settings.maxWaitMs) throw new AbortError('Retry-After exceeds maxWaitMs');
      await waitForDelay(getRetryAfterMs(), signal);
      if (signal.aborted) throw new AbortError('signal aborted during the Retry-After delay');
    }
    const { status, retryAfterHeader, body } = await sendRequest(
      client,
      prefix,
      signal,
      settings.attemptTimeoutMs,
    );
    if (status === 429 || status >= 500) {
      retryTime = Math.max(retryTime, Date.now() + parseRetryAfter(retryAfterHeader, Date.now()));
      throw new Error(`The range request returned status ${status}`);
    }
    if (status !== 200 || body === null || !isRangeResponse(body)) {
      throw new AbortError(`The response with status ${status} is not a range`);
    }
    return body;
  }

  return {
    async fetchRange(prefix, signal) {
      if (!PREFIX_PATTERN.test(prefix)) throw new Error('prefix must be 5 uppercase hexadecimal characters');
      const retryOptions = { retries: RETRY_COUNT, minTimeout: settings.retryDelayMs, signal };
      try {
        return { kind: 'fetched', body: await pRetry(() => attemptFetch(prefix, signal), retryOptions) };
      } catch {
        // The native fetch does not report an abort as an AbortError, so the signal decides.
        return signal.aborted ? { kind: 'cancelled' } : { kind: 'failed', retryAfterMs: getRetryAfterMs() };
      }
    },
  };
}

/** ofetch's own `timeout` excludes the body and is disabled by a `signal`, so each attempt has a controller. */
async function sendRequest(
  client: $Fetch,
  prefix: string,
  signal: AbortSignal,
  timeoutMs: number,
): Promise<RangeReply> {
  const controller = new AbortController();
  const clearDeadline = startDeadline(() => controller.abort(), timeoutMs, signal);
  try {
    const { status, headers, _data } = await client.raw(`/range/${prefix}`, {
      headers: REQUEST_HEADERS,
      credentials: 'omit',
      redirect: 'manual',
      responseType: 'stream',
      ignoreResponseError: true,
      retry: false,
      signal: controller.signal,
    });
    const body = _data ? await readBoundedText(_data) : '';
    // Stops the download of an oversized body.
    if (body === null) controller.abort();
    return { status, retryAfterHeader: headers.get('Retry-After'), body };
  } catch (cause) {
    // p-retry does not retry an unfamiliar TypeError, which is how a transport failure can surface.
    throw new Error('The range request did not complete', { cause });
  } finally {
    clearDeadline();
  }
}

/** Resolves to null as soon as `stream` has delivered more than `MAX_RANGE_BYTE_COUNT` bytes. */
async function readBoundedText(stream: ReadableStream<Uint8Array>): Promise<string | null> {
  const reader = stream.getReader();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_RANGE_BYTE_COUNT) return null;
    // A range is ASCII, so no character spans two chunks.
    text += utf8toStringLoose(chunk.value);
  }
  return text;
}

/** Resolves after `delayMs`, or earlier when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    startDeadline(resolve, delayMs, signal);
  });
}

/** Calls `callback` once, after `delayMs` or when `signal` aborts. Returns the function that prevents the call. */
function startDeadline(callback: () => void, delayMs: number, signal: AbortSignal): () => void {
  const timer = setTimeout(expireDeadline, delayMs);
  signal.addEventListener('abort', expireDeadline);

  function clearDeadline(): void {
    clearTimeout(timer);
    signal.removeEventListener('abort', expireDeadline);
  }

  function expireDeadline(): void {
    clearDeadline();
    callback();
  }

  return clearDeadline;
}
