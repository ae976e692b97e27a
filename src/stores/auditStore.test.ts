import '../../test/stores/mockDictionary';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import {
  advanceTime,
  buildLogin,
  chooseCsv,
  formatLogins,
  getCredential,
  getVault,
  importLogins,
  leaveApp,
  refreshPassword,
  restartApp,
  setUpApp,
  waitUntilIdle,
  type TestApp,
} from '../../test/stores/testApp';

const WEAK_LOGIN = buildLogin('Shop', 'password1');
const MANY_LOGINS = Array.from({ length: 12 }, (_, index) =>
  buildLogin(`Site${index}`, `tK7$wq2Rm#x${index}H9vLe`),
);

const countChecked = (app: TestApp): number =>
  getVault(app).credentials.filter(({ breachState }) => breachState === 'checked').length;

async function startHeldAudit(logins = MANY_LOGINS): Promise<TestApp> {
  const app = await setUpApp();
  app.adapters.breachSource.setBreachCount('password1', 52);
  app.adapters.breachSource.holdResponses();
  await importLogins(app, logins);
  return app;
}

async function releaseResponses({ adapters }: TestApp, responseCount: number): Promise<void> {
  for (let index = 0; index < responseCount; index += 1) {
    adapters.breachSource.releaseNextResponse();
    await waitUntilIdle();
  }
}

afterEach(() => jest.restoreAllMocks());

describe('the breach check', () => {
  it('records a breach count for every entry with that password', async () => {
    const app = await startHeldAudit([WEAK_LOGIN, buildLogin('Mail', 'password1')]);

    await releaseResponses(app, 1);

    expect(getVault(app).credentials).toMatchObject([{ breachCount: 52 }, { breachCount: 52 }]);
    expect(app.auditStore.getState()).toMatchObject({
      phase: 'finished',
      progress: { checkedCount: 2, totalCount: 2, breachedCount: 2 },
    });
  });

  it('looks up a password with local findings first', async () => {
    const app = await startHeldAudit([...MANY_LOGINS, buildLogin('Zoo', 'password1')]);

    expect(app.adapters.breachSource.getRequestedPrefixes()[0]).toBe('E38AD');
  });

  it('makes no request offline and leaves the entries pending', async () => {
    const app = await setUpApp();
    app.adapters.networkMonitor.setOnline(false);

    await importLogins(app, [WEAK_LOGIN]);

    expect(app.adapters.breachSource.getRequestedPrefixes()).toEqual([]);
    expect(app.auditStore.getState().phase).toBe('offline');
    expect(getCredential(app, 'Shop').breachState).toBe('pending');
  });

  it('retains the known count when a re-check fails', async () => {
    const app = await startHeldAudit([WEAK_LOGIN]);
    app.adapters.breachSource.releaseResponses();
    await waitUntilIdle();
    app.adapters.breachSource.failRequests();

    await app.auditStore.getState().runAudit('all');

    expect(getCredential(app, 'Shop')).toMatchObject({ breachState: 'error', breachCount: 52 });
  });

  it('does not apply a response to a password that replaced the hashed one', async () => {
    const app = await startHeldAudit([WEAK_LOGIN]);
    await refreshPassword(app, 'Shop');

    await releaseResponses(app, 1);

    expect(getCredential(app, 'Shop')).toMatchObject({
      breachState: 'pending',
      breachCount: 0,
      status: 'done',
    });
  });

  it('does not save for each response', async () => {
    const app = await startHeldAudit();
    const writeCount = app.adapters.storage.getWriteCount();

    await releaseResponses(app, 6);

    expect(app.auditStore.getState().progress.checkedCount).toBe(6);
    expect(app.adapters.storage.getWriteCount()).toBe(writeCount);
  });

  it.each<[string, (app: TestApp) => unknown]>([
    ['Cancel', (app) => app.auditStore.getState().cancelAudit()],
    ['a move to the background', (app) => leaveApp(app, 0)],
    ['the batch interval', (app) => advanceTime(app, 10_000)],
  ])('retains the results so far over a restart that follows %s', async (_description, interrupt) => {
    const app = await startHeldAudit();
    await releaseResponses(app, 6);

    interrupt(app);
    await waitUntilIdle();

    expect(countChecked(await restartApp(app))).toBe(6);
  });

  it.each([
    ['unchecked', 1],
    ['all', 2],
  ] as const)(
    'with the scope %s, has made %i requests for one checked password',
    async (scope, requestCount) => {
      const app = await setUpApp([WEAK_LOGIN]);

      await app.auditStore.getState().runAudit(scope);

      expect(app.adapters.breachSource.getRequestedPrefixes()).toHaveLength(requestCount);
    },
  );

  it('answers from the cache for a new entry with a checked password', async () => {
    const app = await setUpApp([WEAK_LOGIN]);

    await importLogins(app, [buildLogin('Mail', 'password1')]);

    expect(countChecked(app)).toBe(2);
    expect(app.adapters.breachSource.getRequestedPrefixes()).toHaveLength(1);
  });

  it('reopens a kept entry that is newly breached', async () => {
    const app = await setUpApp([WEAK_LOGIN]);
    await app.credentialActions.keepCredential(getCredential(app, 'Shop'));
    app.adapters.breachSource.setBreachCount('password1', 52);

    await app.auditStore.getState().runAudit('all');

    expect(getCredential(app, 'Shop')).toMatchObject({ status: 'todo', isKept: false });
  });

  it('does not reopen an entry that was kept with a known breach', async () => {
    const app = await startHeldAudit([WEAK_LOGIN]);
    app.adapters.breachSource.releaseResponses();
    await waitUntilIdle();
    await app.credentialActions.keepCredential(getCredential(app, 'Shop'));

    await app.auditStore.getState().runAudit('all');

    expect(getCredential(app, 'Shop').status).toBe('done');
  });
});

describe('the pattern check', () => {
  const PASSWORD = 'tK7$wq2Rm#x';
  const LOGINS = [buildLogin('Bank', PASSWORD), buildLogin('Shop', PASSWORD)];

  it('runs once for each distinct password, also over a re-run and a restart', async () => {
    const checkSpy = jest.spyOn(ZxcvbnFactory.prototype, 'check');
    const app = await setUpApp(LOGINS);

    await app.auditStore.getState().runAudit('all');
    await restartApp(app);

    expect(checkSpy.mock.calls).toEqual([[PASSWORD]]);
  });

  it('has not run when the import is confirmed and the queue is published', async () => {
    const checkSpy = jest.spyOn(ZxcvbnFactory.prototype, 'check');
    const app = await setUpApp();
    await chooseCsv(app, formatLogins(LOGINS));

    await app.importStore.getState().confirmImport('merge');

    expect(app.vaultStore.getState().queue).toHaveLength(2);
    expect(checkSpy).not.toHaveBeenCalled();
  });

  it('resumes at launch, with no request', async () => {
    const previousApp = await setUpApp();
    await chooseCsv(previousApp, formatLogins(LOGINS));
    await previousApp.importStore.getState().confirmImport('merge');
    previousApp.auditStore.getState().resetAudit();
    await waitUntilIdle();

    const app = await restartApp(previousApp);

    expect(getCredential(app, 'Bank').patternResult).not.toBe('pending');
    expect(app.adapters.breachSource.getRequestedPrefixes()).toEqual([]);
  });
});
