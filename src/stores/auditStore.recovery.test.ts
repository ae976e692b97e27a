import '../../test/stores/mockDictionary';
import {
  buildLogin,
  getCredential,
  getUndo,
  importLogins,
  refreshPassword,
  setUpApp,
  waitUntilIdle,
  type TestApp,
} from '../../test/stores/testApp';
import * as patternCheckerModules from '../services/patternCheckerModules';

const SHOP_LOGIN = buildLogin('Shop', 'password1');
const LOGINS = Array.from({ length: 12 }, (_, index) =>
  buildLogin(`Site${index}`, `tK7$wq2Rm#x${index}H9vLe`),
);
const EXCEPTION_NOTICE = { kind: 'warning', message: expect.stringContaining('Couldn’t finish checking') };

const getPhase = ({ auditStore }: TestApp): string => auditStore.getState().phase;

async function startHeldAudit(): Promise<TestApp> {
  const app = await setUpApp();
  app.adapters.breachSource.setBreachCount(SHOP_LOGIN.password, 52);
  app.adapters.breachSource.holdResponses();
  await importLogins(app, [SHOP_LOGIN]);
  return app;
}

async function releaseResponses({ adapters }: TestApp): Promise<void> {
  adapters.breachSource.releaseResponses();
  await waitUntilIdle();
}

/** Returns the number of requests that the retry made. */
async function retryAudit({ adapters, auditStore }: TestApp): Promise<number> {
  const previousCount = adapters.breachSource.getRequestedPrefixes().length;
  await auditStore.getState().runAudit('unchecked');
  return adapters.breachSource.getRequestedPrefixes().length - previousCount;
}

afterEach(() => jest.restoreAllMocks());

describe('the retry of a re-run', () => {
  it('requests only the passwords that a cancelled re-run did not reach', async () => {
    const app = await setUpApp(LOGINS);
    app.adapters.breachSource.holdResponses();
    void app.auditStore.getState().runAudit('all');
    await waitUntilIdle();
    app.adapters.breachSource.releaseNextResponse();
    await waitUntilIdle();
    app.auditStore.getState().cancelAudit();
    await releaseResponses(app);

    expect(await retryAudit(app)).toBe(LOGINS.length - 1);
  });

  it('requests every password after the service failed', async () => {
    const app = await setUpApp(LOGINS);
    app.adapters.breachSource.failRequests();
    await app.auditStore.getState().runAudit('all');
    app.adapters.breachSource.restore();

    expect(await retryAudit(app)).toBe(LOGINS.length);
  });

  it('requests every password after a re-run without a connection', async () => {
    const app = await setUpApp(LOGINS);
    app.adapters.networkMonitor.setOnline(false);
    await app.auditStore.getState().runAudit('all');
    app.adapters.networkMonitor.setOnline(true);

    expect(await retryAudit(app)).toBe(LOGINS.length);
  });
});

describe('a failed save of results', () => {
  async function finishAuditWithFailedSave(): Promise<TestApp> {
    const app = await startHeldAudit();
    app.adapters.storage.failWrites();
    await releaseResponses(app);
    app.adapters.storage.restore();
    return app;
  }

  it('ends the audit as idle', async () => {
    expect(getPhase(await finishAuditWithFailedSave())).toBe('idle');
  });

  it('retains the results for the next flush', async () => {
    const app = await finishAuditWithFailedSave();

    await app.auditStore.getState().flushResults();

    expect(getCredential(app, 'Shop').breachCount).toBe(52);
  });

  it('retains no result after all data is deleted', async () => {
    const app = await finishAuditWithFailedSave();
    await app.appActions.deleteAllData();
    app.adapters.networkMonitor.setOnline(false);

    await importLogins(app, [SHOP_LOGIN]);

    expect(getCredential(app, 'Shop').breachState).toBe('pending');
  });
});

describe('an exception in a check', () => {
  function failHashing({ adapters }: TestApp): void {
    jest.spyOn(adapters.cryptoProvider, 'computeSha1').mockRejectedValue(new Error('computeSha1 failed'));
  }

  function failNextDictionaryLoad(): void {
    jest.spyOn(patternCheckerModules, 'requireZxcvbnLanguage').mockImplementationOnce(() => {
      throw new Error('requireZxcvbnLanguage failed');
    });
  }

  it.each([
    ['hashing', failHashing],
    ['loading the dictionaries', failNextDictionaryLoad],
  ])('ends the audit as idle, with a notice, when %s fails', async (_description, injectFailure) => {
    const app = await setUpApp();
    injectFailure(app);

    await importLogins(app, [SHOP_LOGIN]);

    expect(getPhase(app)).toBe('idle');
    expect(app.noticeStore.getState().notice).toMatchObject(EXCEPTION_NOTICE);
  });

  it('ends the check of a single password', async () => {
    const app = await setUpApp([SHOP_LOGIN]);
    failHashing(app);

    await app.auditStore.getState().checkPassword('Summer2024');

    expect(app.auditStore.getState().singleCheckCount).toBe(0);
  });

  it('loads the dictionaries again on a retry', async () => {
    const app = await setUpApp();
    failNextDictionaryLoad();
    await importLogins(app, [SHOP_LOGIN]);

    await retryAudit(app);

    expect(getCredential(app, 'Shop').patternResult).toBe('none');
  });
});

describe('an undo', () => {
  const CHANGES: [string, (app: TestApp) => Promise<unknown>][] = [
    ['Mark as Updated', (app) => refreshPassword(app, 'Shop')],
    ['Delete', (app) => app.credentialActions.deleteCredential(getCredential(app, 'Shop'))],
  ];

  it.each(CHANGES)('of %s during an audit checks the restored password', async (_description, change) => {
    const app = await startHeldAudit();
    await change(app);
    await releaseResponses(app);

    await getUndo(app)();
    await waitUntilIdle();

    expect(getCredential(app, 'Shop')).toMatchObject({ breachState: 'checked', breachCount: 52 });
  });
});

describe('the follow-up of Mark as Updated', () => {
  async function startHeldCheck(): Promise<TestApp> {
    const app = await setUpApp([SHOP_LOGIN, buildLogin('Mail', 'tK7$wq2Rm#xH9vLe')]);
    app.adapters.breachSource.holdResponses();
    await refreshPassword(app, 'Shop');
    return app;
  }

  it('needs no save to show the next entry', async () => {
    const app = await startHeldCheck();
    const writeCount = app.adapters.storage.getWriteCount();

    await app.refreshActions.preparePassword(getCredential(app, 'Mail').id);

    expect(app.adapters.storage.getWriteCount()).toBe(writeCount);
  });

  it('saves the pattern result together with the breach result', async () => {
    const app = await startHeldCheck();
    const heldCredential = getCredential(app, 'Shop');

    await releaseResponses(app);

    expect(heldCredential.patternResult).toBe('pending');
    expect(getCredential(app, 'Shop')).toMatchObject({ patternResult: 'none', breachState: 'checked' });
  });
});
