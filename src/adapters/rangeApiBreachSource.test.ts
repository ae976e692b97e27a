import { runInThisContext } from 'node:vm';
import { buildRangeBody } from '../../test/fakes/fakeBreachSource';
import { startRangeServer, type RangeServer, type Responder } from '../../test/fakes/rangeServer';
import type { RangeResult } from '../ports';
import { createRangeApiBreachSource, type RangeApiSettings } from './rangeApiBreachSource';

/** The preset replaces the global fetch with a stub of Expo's, so Node's comes from outside the sandbox. */
const nodeFetch: typeof fetch = runInThisContext('fetch');

const PREFIX = '5BAA6';
const PADDED_RANGE = buildRangeBody([`${'A'.repeat(35)}:52`]);
const FETCHED = { kind: 'fetched', body: PADDED_RANGE };
const FAILED = { kind: 'failed', retryAfterMs: 0 };
const SHORT_TIMEOUT = { attemptTimeoutMs: 500 };

const sendRange: Responder = (response) => response.end(PADDED_RANGE);
const withholdHeaders: Responder = () => undefined;
const withholdEndOfBody: Responder = (response) => response.write(PADDED_RANGE);
const resetConnection: Responder = (response) => response.destroy();
const resetConnectionInBody: Responder = (response) => response.write(PADDED_RANGE, () => response.destroy());

function createResponder(status: number, body = '', headers = {}): Responder {
  return (response) => response.writeHead(status, headers).end(body);
}

let server: RangeServer;

function createSource(settings: Partial<RangeApiSettings> = {}) {
  return createRangeApiBreachSource(nodeFetch, {
    baseUrl: server.baseUrl,
    attemptTimeoutMs: 600_000,
    retryDelayMs: 1,
    maxWaitMs: 1,
    ...settings,
  });
}

function fetchRange(settings: Partial<RangeApiSettings> = {}): Promise<RangeResult> {
  return createSource(settings).fetchRange(PREFIX, new AbortController().signal);
}

beforeEach(async () => {
  server = await startRangeServer();
  server.setResponders(sendRange);
});

afterEach(() => server.close());

describe('the request', () => {
  it('contains the prefix and no other data', async () => {
    await fetchRange();

    expect(server.requests).toEqual([
      {
        method: 'GET',
        url: '/range/5BAA6',
        body: '',
        headers: {
          'add-padding': 'true',
          'cache-control': 'no-store',
          'user-agent': 'Password-Refresh-Coach',
          // Node's fetch adds the remaining headers.
          accept: '*/*',
          'accept-encoding': expect.any(String),
          'accept-language': '*',
          connection: 'keep-alive',
          host: new URL(server.baseUrl).host,
          'sec-fetch-mode': 'cors',
        },
      },
    ]);
  });

  it.each(['5BAA61E4C9B93F3F0682250B6CF8331B7EE68FD8', '5baa6', ''])(
    'is refused for the prefix "%s"',
    async (prefix) => {
      await expect(createSource().fetchRange(prefix, new AbortController().signal)).rejects.toThrow(
        'prefix must be',
      );

      expect(server.requests).toEqual([]);
    },
  );

  it('does not follow a redirect', async () => {
    server.setResponders(createResponder(302, '', { Location: `${server.baseUrl}/redirected` }), sendRange);

    await fetchRange();

    expect(server.requests.map((request) => request.url)).toEqual(['/range/5BAA6']);
  });
});

describe('the response', () => {
  it('is returned with its padding', async () => {
    expect(await fetchRange()).toEqual(FETCHED);
  });

  it.each([
    ['status 404', createResponder(404, PADDED_RANGE)],
    ['status 204', createResponder(204)],
    ['an empty body', createResponder(200)],
    ['HTML with status 200', createResponder(200, '<html>Sign in</html>', { 'Content-Type': 'text/html' })],
    ['a body that ends early, at a line end', createResponder(200, PADDED_RANGE.slice(0, 450 * 39))],
    ['a truncated line', createResponder(200, PADDED_RANGE.slice(0, -10))],
  ])('is a failure without a retry for %s', async (_description, responder) => {
    server.setResponders(responder, sendRange);

    expect(await fetchRange()).toEqual(FAILED);
  });
});

describe.each([
  ['status 429', createResponder(429), {}],
  ['status 500', createResponder(500), {}],
  ['status 503', createResponder(503), {}],
  ['a reset connection', resetConnection, {}],
  ['a connection reset in the body', resetConnectionInBody, {}],
  ['slow headers', withholdHeaders, SHORT_TIMEOUT],
  ['a slow body', withholdEndOfBody, SHORT_TIMEOUT],
])('after %s', (_description, responder, settings) => {
  it('succeeds on a retry', async () => {
    server.setResponders(responder, sendRange);

    expect(await fetchRange(settings)).toEqual(FETCHED);
  });

  it('fails when two retries end the same way', async () => {
    server.setResponders(responder, responder, responder, sendRange);

    expect(await fetchRange(settings)).toEqual(FAILED);
  });
});

describe('cancellation', () => {
  it.each([
    ['the headers', withholdHeaders],
    ['the body', withholdEndOfBody],
    ['a retry', createResponder(503)],
  ])('ends the wait for %s', async (_description, responder) => {
    server.setResponders(responder);
    const controller = new AbortController();
    const result = createSource({ retryDelayMs: 600_000 }).fetchRange(PREFIX, controller.signal);
    await server.waitForRequests(1);

    controller.abort();

    expect(await result).toEqual({ kind: 'cancelled' });
  });

  it('prevents a request that has not started', async () => {
    await createSource().fetchRange(PREFIX, AbortSignal.abort());

    expect(server.requests).toEqual([]);
  });
});

describe('a Retry-After header', () => {
  it('prevents a request for another prefix', async () => {
    server.setResponders(createResponder(429, '', { 'Retry-After': '60' }), sendRange);
    const source = createSource();
    await source.fetchRange(PREFIX, new AbortController().signal);

    const result = await source.fetchRange('00000', new AbortController().signal);

    expect(result).toEqual({ kind: 'failed', retryAfterMs: expect.closeTo(60_000, -4) });
    expect(server.requests).toHaveLength(1);
  });
});

describe('an endless body', () => {
  it('is a failure that closes the connection', async () => {
    const closed = new Promise((resolve) => {
      server.setResponders((response) => {
        const writeChunk = () => response.write(`${PADDED_RANGE}\r\n`.repeat(10));
        response.on('drain', writeChunk).on('close', resolve);
        writeChunk();
      });
    });

    expect(await fetchRange()).toEqual(FAILED);
    await closed;
  });
});
