import { createRangeApiBreachSource, PWNED_PASSWORDS_SETTINGS } from './rangeApiBreachSource';

type Responder = (signal: AbortSignal) => Promise<Response>;

const withholdResponse: Responder = (signal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Canceled'))));

function createResponder(status: number, headers = {}): Responder {
  return async () => new Response('', { status, headers });
}

/** Starts a lookup with the production settings and an in-memory fetch. Times are on Jest's fake clock. */
function startLookup(respond: Responder) {
  const attempts: { url: unknown; options: RequestInit; time: number }[] = [];
  const controller = new AbortController();
  const source = createRangeApiBreachSource((url, options) => {
    attempts.push({ url, options, time: Date.now() });
    return respond(options.signal);
  }, PWNED_PASSWORDS_SETTINGS);
  return { attempts, controller, result: source.fetchRange('5BAA6', controller.signal) };
}

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('the production settings', () => {
  it('address the Pwned Passwords range API', async () => {
    const { attempts, result } = startLookup(createResponder(404));

    await result;

    expect(attempts[0].url).toBe('https://api.pwnedpasswords.com/range/5BAA6');
  });

  it('omit cookies', async () => {
    const { attempts, result } = startLookup(createResponder(404));

    await result;

    expect(attempts[0].options.credentials).toBe('omit');
  });

  it.each([
    ['double the backoff', createResponder(503), [0, 500, 1_500]],
    ['give each attempt 10 seconds', withholdResponse, [0, 10_500, 21_500]],
    ['honour Retry-After', createResponder(429, { 'Retry-After': '3' }), [0, 3_000, 6_000]],
    ['do not wait out a Retry-After over 10 seconds', createResponder(429, { 'Retry-After': '12' }), [0]],
    ['back off despite a Retry-After of 0', createResponder(429, { 'Retry-After': '0' }), [0, 500, 1_500]],
  ])('%s', async (_description, responder, expectedTimes) => {
    const { attempts } = startLookup(responder);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(attempts.map((attempt) => attempt.time)).toEqual(expectedTimes);
  });
});

describe('the Retry-After delay', () => {
  const rateLimitedResponder = createResponder(429, { 'Retry-After': '3' });

  it('ends on cancellation', async () => {
    const { controller, result } = startLookup(rateLimitedResponder);
    await jest.advanceTimersByTimeAsync(1_000);

    controller.abort();

    expect(await result).toEqual({ kind: 'cancelled' });
  });

  it('does not follow the last attempt', async () => {
    const { result } = startLookup(rateLimitedResponder);

    await jest.advanceTimersByTimeAsync(6_000);

    expect(await result).toEqual({ kind: 'failed', retryAfterMs: 3_000 });
  });
});
