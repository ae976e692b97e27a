import { createFetch, type $Fetch, type FetchResponse } from 'ofetch';
import pLimit from 'p-limit';
import pRetry, { AbortError } from 'p-retry';
import { isRangeResponse } from '../domain/audit/rangeResponse';
import { MAX_CONCURRENT_RANGE_REQUESTS, type BreachSource } from '../ports';
import { parseRetryAfter } from './parseRetryAfter';

export interface RangeApiSettings {
  baseUrl: string;
  /** Limits one attempt, from the request to the end of the body. */
  attemptTimeoutMs: number;
  /** The delay before the first retry. It doubles for the second. */
  retryDelayMs: number;
  /** The upper bound of the delay that a `Retry-After` header can impose. */
  maxRetryAfterMs: number;
}

export const PWNED_PASSWORDS_SETTINGS: RangeApiSettings = {
  baseUrl: 'https://api.pwnedpasswords.com',
  attemptTimeoutMs: 10_000,
  retryDelayMs: 500,
  maxRetryAfterMs: 10_000,
};

const RETRY_COUNT = 2;
const PREFIX_PATTERN = /^[0-9A-F]{5}$/;

const REQUEST_HEADERS = {
  'Add-Padding': 'true',
  'Cache-Control': 'no-store',
  'User-Agent': 'Password-Refresh-Coach',
};

/** A status that a later attempt may not repeat: 429 or 5xx. */
class TransientStatusError extends Error {
  readonly retryAfterMs: number;

  constructor({ status, headers }: Response) {
    super(`The range request returned status ${status}`);
    this.retryAfterMs = parseRetryAfter(headers.get('Retry-After'), Date.now());
  }
}

/** `fetchRange` rejects, without a request, when its argument is not a 5-character hash prefix. */
export function createRangeApiBreachSource(
  fetch: typeof globalThis.fetch,
  settings: RangeApiSettings,
): BreachSource {
  const client = createFetch({ fetch, defaults: { baseURL: settings.baseUrl } });
  const limitConcurrency = pLimit(MAX_CONCURRENT_RANGE_REQUESTS);

  function fetchWithRetries(prefix: string, signal: AbortSignal): Promise<string> {
    return pRetry(
      async () => readRange(await sendRequest(client, prefix, signal, settings.attemptTimeoutMs)),
      {
        retries: RETRY_COUNT,
        minTimeout: settings.retryDelayMs,
        signal,
        async onFailedAttempt({ error, retriesLeft, retryDelay }) {
          if (retriesLeft === 0 || !(error instanceof TransientStatusError)) return;
          // p-retry waits `retryDelay` after this hook, so only the remainder is added here.
          const remainderMs = Math.min(error.retryAfterMs, settings.maxRetryAfterMs) - retryDelay;
          if (remainderMs > 0) await waitForDelay(remainderMs, signal);
        },
      },
    );
  }

  return {
    async fetchRange(prefix, signal) {
      if (!PREFIX_PATTERN.test(prefix)) throw new Error('prefix must be 5 uppercase hexadecimal characters');
      try {
        return { kind: 'fetched', body: await limitConcurrency(fetchWithRetries, prefix, signal) };
      } catch {
        // The native fetch does not report an abort as an AbortError, so the signal decides.
        return { kind: signal.aborted ? 'cancelled' : 'failed' };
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
): Promise<FetchResponse<string>> {
  const controller = new AbortController();
  const clearDeadline = startDeadline(() => controller.abort(), timeoutMs, signal);
  try {
    return await client.raw(`/range/${prefix}`, {
      headers: REQUEST_HEADERS,
      credentials: 'omit',
      redirect: 'manual',
      responseType: 'text',
      ignoreResponseError: true,
      retry: false,
      signal: controller.signal,
    });
  } catch (cause) {
    // p-retry does not retry an unfamiliar TypeError, which is how a transport failure can surface.
    throw new Error('The range request did not complete', { cause });
  } finally {
    clearDeadline();
  }
}

/** Returns the body of a valid response. Throws an `AbortError`, which ends the retries, for a final failure. */
function readRange(response: FetchResponse<string>): string {
  const { status, _data: body = '' } = response;
  if (status === 429 || status >= 500) throw new TransientStatusError(response);
  if (status !== 200 || !isRangeResponse(body)) {
    throw new AbortError(`The response with status ${status} is not a range`);
  }
  return body;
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
