import { createFakeBreachSource } from '../../test/fakes/fakeBreachSource';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { createFakeNetworkMonitor } from '../../test/fakes/fakeNetworkMonitor';
import { createNodeCryptoProvider } from '../../test/fakes/nodeCryptoProvider';
import type { BreachResult } from '../domain/audit/checkResults';
import { createBreachChecker } from './breachChecker';

const SAME_PREFIX_PASSWORDS = ['password-79', 'password-333'];

function createPasswords(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `password-${index}`);
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function setUpChecker() {
  const adapters = {
    breachSource: createFakeBreachSource(),
    clock: createFakeClock(),
    cryptoProvider: createNodeCryptoProvider(),
    networkMonitor: createFakeNetworkMonitor(),
  };
  const checker = createBreachChecker(adapters);
  const controller = new AbortController();
  const results: BreachResult[] = [];
  const checkPasswords = (passwords: string[]) =>
    checker.checkPasswords(passwords, {
      signal: controller.signal,
      onResult: (result) => results.push(result),
      onPause: () => undefined,
    });

  /** Starts a run and waits until its first requests are in flight. */
  async function startHeldRun(passwords: string[]) {
    adapters.breachSource.holdResponses();
    const outcome = checkPasswords(passwords);
    await flushPromises();
    return { outcome };
  }

  /** Completes the oldest held requests, one for each element of `responses`. */
  async function releaseInOrder(responses: ('fetched' | 'failed')[]) {
    for (const response of responses) {
      if (response === 'failed') adapters.breachSource.failRequests();
      else adapters.breachSource.restore();
      adapters.breachSource.releaseNextResponse();
      await flushPromises();
    }
  }

  return { ...adapters, checker, controller, results, checkPasswords, startHeldRun, releaseInOrder };
}

describe('a successful check', () => {
  it('reports the count of each password', async () => {
    const { breachSource, results, checkPasswords } = setUpChecker();
    breachSource.setBreachCount('password1', 52);

    expect(await checkPasswords(['password1', 'unlisted'])).toBe('finished');
    expect(results).toEqual([
      { password: 'password1', kind: 'checked', count: 52 },
      { password: 'unlisted', kind: 'checked', count: 0 },
    ]);
  });

  it('sends only the 5-character prefixes, in the given order', async () => {
    const { breachSource, checkPasswords } = setUpChecker();

    await checkPasswords(['password1', 'password']);

    expect(breachSource.getRequestedPrefixes()).toEqual(['E38AD', '5BAA6']);
  });

  it('answers passwords that share a prefix from one request', async () => {
    const { breachSource, results, checkPasswords } = setUpChecker();
    breachSource.setBreachCount(SAME_PREFIX_PASSWORDS[1], 7);

    await checkPasswords(SAME_PREFIX_PASSWORDS);

    expect(breachSource.getRequestedPrefixes()).toHaveLength(1);
    expect(results).toMatchObject([{ count: 0 }, { count: 7 }]);
  });

  it('reports every password of a list longer than one hash batch', async () => {
    const { results, checkPasswords } = setUpChecker();

    await checkPasswords(createPasswords(600));

    expect(results.map(({ password }) => password).sort()).toEqual(createPasswords(600).sort());
  });

  it('has 4 requests in flight, also when two runs overlap', async () => {
    const { breachSource, startHeldRun } = setUpChecker();

    await startHeldRun(createPasswords(10));
    await startHeldRun(['refreshed']);

    expect(breachSource.getHeldCount()).toBe(4);
  });
});

describe('the cache', () => {
  it('answers a repeated password without a request', async () => {
    const { breachSource, results, checkPasswords } = setUpChecker();
    breachSource.setBreachCount('password1', 52);
    await checkPasswords(['password1']);

    await checkPasswords(['password1']);

    expect(breachSource.getRequestedPrefixes()).toHaveLength(1);
    expect(results[1]).toEqual({ password: 'password1', kind: 'checked', count: 52 });
  });

  it('misses another suffix of a fetched prefix', async () => {
    const { breachSource, checkPasswords } = setUpChecker();
    await checkPasswords([SAME_PREFIX_PASSWORDS[0]]);

    await checkPasswords([SAME_PREFIX_PASSWORDS[1]]);

    expect(breachSource.getRequestedPrefixes()).toHaveLength(2);
  });

  it('is emptied by clearCache', async () => {
    const { breachSource, checker, checkPasswords } = setUpChecker();
    await checkPasswords(['password1']);

    checker.clearCache();
    await checkPasswords(['password1']);

    expect(breachSource.getRequestedPrefixes()).toHaveLength(2);
  });

  it('is not filled by the response of an aborted run', async () => {
    const { breachSource, checker, controller, startHeldRun } = setUpChecker();
    const { outcome } = await startHeldRun(['password1']);
    breachSource.releaseResponses();
    controller.abort();
    await outcome;

    await checker.lookUpCount('password1', new AbortController().signal);

    expect(breachSource.getRequestedPrefixes()).toHaveLength(2);
  });
});

describe('an interrupted check', () => {
  it('makes no request offline', async () => {
    const { breachSource, networkMonitor, checkPasswords } = setUpChecker();
    networkMonitor.setOnline(false);

    expect(await checkPasswords(['password1'])).toBe('offline');
    expect(breachSource.getRequestedPrefixes()).toEqual([]);
  });

  it.each([
    ['fetched', 4],
    ['failed', 0],
  ])('reports no error when the device goes offline before a %s response', async (response, resultCount) => {
    const { networkMonitor, results, startHeldRun, releaseInOrder } = setUpChecker();
    const { outcome } = await startHeldRun(createPasswords(10));

    networkMonitor.setOnline(false);
    await releaseInOrder(Array(4).fill(response));

    expect(await outcome).toBe('offline');
    expect(results.map(({ kind }) => kind)).toEqual(Array(resultCount).fill('checked'));
  });

  it('ends when other prefixes fail after the pause', async () => {
    const { breachSource, clock, checkPasswords } = setUpChecker();
    breachSource.failRequests();
    const outcome = checkPasswords(createPasswords(50));
    await flushPromises();

    clock.advanceTime(5_000);

    expect(await outcome).toBe('serviceError');
    // Each pass sends 4 requests, and at most 2 more before its third failure.
    expect(breachSource.getRequestedPrefixes().length).toBeLessThanOrEqual(12);
  });

  it('pauses for retryAfterMs', async () => {
    const { breachSource, clock, checkPasswords } = setUpChecker();
    breachSource.failRequests({ retryAfterMs: 60_000 });
    void checkPasswords(['password1']);
    await flushPromises();

    clock.advanceTime(59_999);
    await flushPromises();

    expect(breachSource.getRequestedPrefixes()).toHaveLength(1);
  });

  it('repeats failures that are not consecutive without a pause', async () => {
    const { results, startHeldRun, releaseInOrder } = setUpChecker();
    const { outcome } = await startHeldRun(createPasswords(6));

    await releaseInOrder(['failed', 'failed', 'fetched', 'failed', 'failed', ...Array(5).fill('fetched')]);

    expect(await outcome).toBe('finished');
    expect(results.filter(({ kind }) => kind === 'checked')).toHaveLength(6);
  });

  it('can be cancelled during the pause', async () => {
    const { breachSource, controller, checkPasswords } = setUpChecker();
    breachSource.failRequests();
    const outcome = checkPasswords(createPasswords(50));
    await flushPromises();

    controller.abort();

    expect(await outcome).toBe('cancelled');
  });

  it('aborts the requests in flight when cancelled', async () => {
    const { breachSource, controller, startHeldRun } = setUpChecker();
    const { outcome } = await startHeldRun(createPasswords(10));

    controller.abort();

    expect(await outcome).toBe('cancelled');
    expect(breachSource.getHeldCount()).toBe(0);
  });

  it('can be cancelled while hashing', async () => {
    const { breachSource, clock, controller, checkPasswords } = setUpChecker();
    clock.yieldToEventLoop = async () => controller.abort();

    expect(await checkPasswords(createPasswords(1000))).toBe('cancelled');
    expect(breachSource.getRequestedPrefixes()).toEqual([]);
  });
});
