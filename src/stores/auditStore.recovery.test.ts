import '../../test/stores/mockDictionary';
import {
  BREACHED_ROW,
  countChecked,
  countRequests,
  getPhase,
  HEALTHY_ROWS,
  releaseAllResponses,
  releaseResponses,
  runAuditAction,
  startHeldAudit,
} from '../../test/stores/auditSteps';
import {
  advanceTime,
  getCredential,
  importChromeRows,
  leaveApp,
  restartApp,
  returnToApp,
  setUpApp,
  type TestApp,
} from '../../test/stores/testApp';
import * as patternCheckerModules from '../services/patternCheckerModules';

const PAUSE_MS = 5_000;
const HOUR_MS = 3_600_000;

const listFirstPasswords = (count: number): string[] =>
  HEALTHY_ROWS.slice(0, count).map(({ password }) => password);

afterEach(() => jest.restoreAllMocks());

describe('an import while offline', () => {
  async function importOffline(): Promise<TestApp> {
    const app = await setUpApp();
    app.adapters.networkMonitor.setOnline(false);
    await importChromeRows(app, [BREACHED_ROW]);
    return app;
  }

  it('runs only the pattern check', async () => {
    const app = await importOffline();

    expect(getPhase(app)).toBe('offline');
    expect(countRequests(app)).toBe(0);
    expect(getCredential(app, 'Shop').checks).toMatchObject({
      breachState: 'pending',
      patternResult: 'none',
    });
  });

  it.each<[string, (app: TestApp) => Promise<unknown>]>([
    ['on a return to the app', (app) => leaveApp(app, 0).then(() => returnToApp(app))],
    ['while the app stays open', (app) => advanceTime(app, 3_000)],
    ['on Retry', (app) => runAuditAction(app, 'retryAudit')],
  ])('is checked after reconnecting, %s', async (_description, resume) => {
    const app = await importOffline();
    await advanceTime(app, 3_000);
    app.adapters.networkMonitor.setOnline(true);

    await resume(app);

    expect(countChecked(app)).toBe(1);
    expect(getPhase(app)).toBe('idle');
  });

  it('is checked at the next launch with a connection', async () => {
    const app = await importOffline();
    app.adapters.networkMonitor.setOnline(true);

    expect(countChecked(await restartApp(app))).toBe(1);
  });
});

describe('a failing service', () => {
  async function importWithFailures(options?: {
    passwords?: string[];
    retryAfterMs?: number;
  }): Promise<TestApp> {
    const app = await setUpApp();
    app.adapters.breachSource.failRequests(options);
    await importChromeRows(app, HEALTHY_ROWS);
    return app;
  }

  it('pauses the audit', async () => {
    expect(getPhase(await importWithFailures())).toBe('paused');
  });

  it('leaves nothing unchecked after a short outage', async () => {
    const app = await importWithFailures();
    app.adapters.breachSource.restore();

    await advanceTime(app, PAUSE_MS);

    expect(countChecked(app)).toBe(HEALTHY_ROWS.length);
  });

  it('leaves only the first four prefixes unchecked when those always fail', async () => {
    const app = await importWithFailures({ passwords: listFirstPasswords(4) });

    await advanceTime(app, PAUSE_MS);

    expect(countChecked(app)).toBe(HEALTHY_ROWS.length - 4);
    expect(getPhase(app)).toBe('serviceError');
  });

  it('does not stop a Retry at the prefixes that failed before', async () => {
    const app = await importWithFailures({ passwords: listFirstPasswords(12) });
    await advanceTime(app, PAUSE_MS);

    await runAuditAction(app, 'retryAudit');
    await advanceTime(app, PAUSE_MS);
    await app.auditStore.getState().flushResults();

    expect(countChecked(app)).toBe(HEALTHY_ROWS.length - 12);
  });

  it('receives no further request once the audit has ended', async () => {
    const app = await importWithFailures();
    await advanceTime(app, PAUSE_MS);
    const requestCount = countRequests(app);

    await advanceTime(app, HOUR_MS);

    expect(countRequests(app)).toBe(requestCount);
  });

  it('does not reset a known count', async () => {
    const app = await startHeldAudit([BREACHED_ROW]);
    await releaseAllResponses(app);
    app.adapters.breachSource.failRequests();

    await runAuditAction(app, 'rerunAudit');

    expect(getCredential(app, 'Shop').checks).toMatchObject({ breachState: 'error', breachCount: 52 });
  });
});

describe('failing storage', () => {
  async function finishWithFailedSave(): Promise<TestApp> {
    const app = await startHeldAudit([BREACHED_ROW]);
    app.adapters.storage.failWrites();
    await releaseAllResponses(app);
    return app;
  }

  it('ends the audit as failed', async () => {
    expect(getPhase(await finishWithFailedSave())).toBe('failed');
  });

  it('receives no further save once the audit has ended', async () => {
    const app = await finishWithFailedSave();
    const updateSpy = jest.spyOn(app.vaultStore.getState(), 'updateVault');

    await advanceTime(app, HOUR_MS);

    expect(updateSpy).not.toHaveBeenCalled();
  });

  it('retains the unsaved results for a Retry', async () => {
    const app = await finishWithFailedSave();
    app.adapters.storage.restore();
    app.adapters.networkMonitor.setOnline(false);

    await runAuditAction(app, 'retryAudit');

    expect(getCredential(app, 'Shop').checks.breachCount).toBe(52);
  });

  it('does not prevent Cancel', async () => {
    const app = await startHeldAudit();
    await releaseResponses(app, 6);
    app.adapters.storage.failWrites();

    await runAuditAction(app, 'cancelAudit');

    expect(getPhase(app)).toBe('cancelled');
    expect(app.adapters.breachSource.getHeldCount()).toBe(0);
  });
});

describe('Delete all data', () => {
  it('aborts the requests in flight', async () => {
    const app = await startHeldAudit();

    await app.appActions.deleteAllData();

    expect(app.adapters.breachSource.getHeldCount()).toBe(0);
  });

  it('discards the unsaved results and the cache', async () => {
    const app = await startHeldAudit([BREACHED_ROW, ...HEALTHY_ROWS]);
    await releaseResponses(app, 1);
    await app.appActions.deleteAllData();
    app.adapters.networkMonitor.setOnline(false);

    await importChromeRows(app, [BREACHED_ROW]);

    expect(getCredential(app, 'Shop').checks.breachState).toBe('pending');
  });
});

describe('an exception in a check', () => {
  function failNextHash({ adapters }: TestApp): void {
    jest.spyOn(adapters.cryptoProvider, 'computeSha1').mockRejectedValueOnce(new Error('computeSha1 failed'));
  }

  function failNextDictionaryLoad(): void {
    jest.spyOn(patternCheckerModules, 'requireZxcvbnLanguage').mockImplementationOnce(() => {
      throw new Error('requireZxcvbnLanguage failed');
    });
  }

  describe.each([
    ['hashing', failNextHash],
    ['loading the dictionaries', failNextDictionaryLoad],
  ])('while %s', (_description, injectFailure) => {
    async function importWithException(): Promise<TestApp> {
      const app = await setUpApp();
      injectFailure(app);
      await importChromeRows(app, [BREACHED_ROW]);
      return app;
    }

    it('ends the audit as failed', async () => {
      expect(getPhase(await importWithException())).toBe('failed');
    });

    it('does not affect a Retry', async () => {
      const app = await importWithException();

      await runAuditAction(app, 'retryAudit');

      expect(countChecked(app)).toBe(1);
    });
  });
});
