import '../../test/stores/mockDictionary';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import {
  buildChromeRow,
  createApp,
  getVault,
  getWarningCode,
  importChromeRows,
  launchApp,
  leaveApp,
  PLATFORMS,
  restartApp,
  returnToApp,
  setUpApp,
  type TestApp,
} from '../../test/stores/testApp';

const ROWS = [buildChromeRow('Bank', 'Summer2024')];

const getLockStatus = ({ lockStore }: TestApp): string => lockStore.getState().lockStatus;

/** Returns the lock status at each update of either store while the vault holds credentials. */
function recordStatusesWithContent(app: TestApp): Set<string> {
  const statuses = new Set<string>();
  const recordStatus = () => getVault(app).credentials.length > 0 && statuses.add(getLockStatus(app));
  app.lockStore.subscribe(recordStatus);
  app.vaultStore.subscribe(recordStatus);
  return statuses;
}

describe.each(PLATFORMS)('the app lock on %s', (platform) => {
  /** Returns an unlocked app with the lock on, in which the user cancels every later prompt. */
  async function setUpProtectedApp(): Promise<TestApp> {
    const app = await setUpApp(ROWS, platform);
    app.adapters.authenticator.setResult('cancelled');
    return app;
  }

  it('does not prompt before the first import', async () => {
    const app = await setUpApp([], platform);

    expect(getLockStatus(app)).toBe('unlocked');
    expect(app.adapters.authenticator.getPromptMessages()).toEqual([]);
  });

  it.each([
    [true, true],
    [false, null],
  ])('with hasScreenLock %s, is %s after the first import', async (hasScreenLock, expectedSetting) => {
    const adapters = createFakeAdapters({ platform });
    adapters.authenticator.setHasScreenLock(hasScreenLock);
    const app = await launchApp(adapters);

    await importChromeRows(app, ROWS);

    expect(getVault(app).isLockEnabled).toBe(expectedSetting);
  });

  it.each([
    ['succeeded', 'unlocked'],
    ['cancelled', 'locked'],
    ['failed', 'locked'],
  ] as const)('after a launch prompt that %s, is %s', async (result, expectedStatus) => {
    const app = await setUpApp(ROWS, platform);
    app.adapters.authenticator.setResult(result);

    expect(getLockStatus(await restartApp(app))).toBe(expectedStatus);
  });

  it('is never unlocked during a launch without authentication', async () => {
    const { adapters } = await setUpProtectedApp();
    adapters.restart();
    const app = createApp(adapters);
    const statuses = recordStatusesWithContent(app);

    await Promise.all([app.appActions.startApp(), returnToApp(app)]);

    expect(statuses).toEqual(new Set(['undetermined', 'locked']));
  });

  it('is never unlocked during a Retry of data that became unreadable', async () => {
    const app = await setUpProtectedApp();
    app.adapters.storage.failReads();
    await app.vaultStore.getState().loadVault();
    app.adapters.storage.restore();
    const statuses = recordStatusesWithContent(app);

    await app.appActions.startApp();

    expect(statuses).toEqual(new Set(['undetermined', 'locked']));
  });

  it.each([
    [59_999, 'unlocked'],
    [60_000, 'locked'],
  ])('after %i ms in the background, is %s', async (durationMs, expectedStatus) => {
    const app = await setUpProtectedApp();
    await leaveApp(app, durationMs);

    await returnToApp(app);

    expect(getLockStatus(app)).toBe(expectedStatus);
  });

  it('locks in the same update that ends the background state', async () => {
    const app = await setUpProtectedApp();
    await leaveApp(app, 60_000);
    const listener = jest.fn();
    app.lockStore.subscribe(listener);

    await returnToApp(app);

    expect(listener.mock.calls[0][0]).toMatchObject({ isInBackground: false, lockStatus: 'locked' });
  });

  it.each([
    ['before the departure', 1_000, -3_600_000],
    ['to just after the departure', 3_600_000, -3_599_000],
  ])('locks when the clock moved back %s', async (_description, durationMs, shiftMs) => {
    const app = await setUpProtectedApp();
    await leaveApp(app, durationMs);
    app.adapters.clock.setTime(app.clock.getTime() + shiftMs);

    await returnToApp(app);

    expect(getLockStatus(app)).toBe('locked');
  });

  it('locks when the monotonic clock paused during sleep', async () => {
    const app = await setUpProtectedApp();
    await leaveApp(app, 1_000);
    app.adapters.clock.setTime(app.clock.getTime() + 60_000);

    await returnToApp(app);

    expect(getLockStatus(app)).toBe('locked');
  });

  it('defers the launch prompt until the return to the app', async () => {
    const { adapters } = await setUpApp(ROWS, platform);
    adapters.restart();
    const app = createApp(adapters);
    await leaveApp(app, 0);
    await app.appActions.startApp();
    expect(adapters.authenticator.getPromptMessages()).toEqual([]);

    await returnToApp(app);

    expect(getLockStatus(app)).toBe('unlocked');
  });

  it('does not prompt again on a brief return after a cancelled prompt', async () => {
    const app = await restartApp(await setUpProtectedApp());
    await leaveApp(app, 1_000);

    await returnToApp(app);

    expect(app.adapters.authenticator.getPromptMessages()).toHaveLength(1);
  });

  it('does not count the time in a prompt that succeeded', async () => {
    const app = await setUpApp(ROWS, platform);
    await Promise.all([app.lockStore.getState().authenticateUser('savePasswordFile'), leaveApp(app, 60_000)]);
    app.adapters.authenticator.setResult('cancelled');

    await returnToApp(app);

    expect(getLockStatus(app)).toBe('unlocked');
  });

  it('withdraws the authentication warning after a later success', async () => {
    const app = await setUpApp(ROWS, platform);
    app.adapters.authenticator.setResult('failed');
    await app.lockStore.getState().setLockEnabled(false);
    expect(getWarningCode(app)).toBe('authenticationFailed');
    app.adapters.authenticator.setResult('succeeded');

    await app.lockStore.getState().setLockEnabled(false);

    expect(getWarningCode(app)).toBeUndefined();
  });

  describe('with a screen lock added after the first import', () => {
    async function setUpAddedScreenLock(): Promise<TestApp> {
      const adapters = createFakeAdapters({ platform });
      adapters.authenticator.setHasScreenLock(false);
      const app = await launchApp(adapters);
      await importChromeRows(app, ROWS);
      await leaveApp(app, 60_000);
      adapters.authenticator.setHasScreenLock(true);
      adapters.authenticator.setResult('cancelled');
      return app;
    }

    it('locks at the next launch', async () => {
      expect(getLockStatus(await restartApp(await setUpAddedScreenLock()))).toBe('locked');
    });

    it('locks on the return, also when the setting cannot be saved', async () => {
      const app = await setUpAddedScreenLock();
      app.adapters.storage.failWrites();

      await returnToApp(app);

      expect(getLockStatus(app)).toBe('locked');
    });

    it('stores the setting', async () => {
      const app = await setUpAddedScreenLock();

      await returnToApp(app);

      expect(getVault(app).isLockEnabled).toBe(true);
    });
  });

  it('stays on when the prompt of the toggle is cancelled', async () => {
    const app = await setUpProtectedApp();

    await app.lockStore.getState().setLockEnabled(false);

    expect(getVault(app).isLockEnabled).toBe(true);
  });

  it('stays off after another import and a restart', async () => {
    const app = await setUpApp(ROWS, platform);
    await app.lockStore.getState().setLockEnabled(false);
    app.adapters.authenticator.setResult('cancelled');

    await importChromeRows(app, ROWS);

    expect(getLockStatus(await restartApp(app))).toBe('unlocked');
  });

  it('opens with a warning when the screen lock was removed', async () => {
    const previousApp = await setUpProtectedApp();
    previousApp.adapters.authenticator.setHasScreenLock(false);

    const app = await restartApp(previousApp);

    expect(getLockStatus(app)).toBe('unlocked');
    expect(getWarningCode(app)).toBe('noScreenLock');
  });

  it('protects the screen at launch', async () => {
    const app = await setUpApp([], platform);

    expect(app.adapters.screenPrivacy.isProtected()).toBe(true);
  });
});
