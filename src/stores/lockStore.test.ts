import '../../test/stores/mockDictionary';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import {
  advanceTime,
  buildLogin,
  createApp,
  getVault,
  importLogins,
  launchApp,
  leaveApp,
  PLATFORMS,
  restartApp,
  returnToApp,
  setUpApp,
  type TestApp,
} from '../../test/stores/testApp';

const LOGINS = [buildLogin('Bank', 'Summer2024')];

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
    const app = await setUpApp(LOGINS, platform);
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

    await importLogins(app, LOGINS);

    expect(getVault(app).isLockEnabled).toBe(expectedSetting);
  });

  it.each([
    ['succeeded', 'unlocked'],
    ['cancelled', 'locked'],
    ['failed', 'locked'],
  ] as const)('after a launch prompt that %s, is %s', async (result, expectedStatus) => {
    const app = await setUpApp(LOGINS, platform);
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

  it.each([
    [599_999, 'unlocked'],
    [600_000, 'locked'],
  ])('after %i ms in a system picker, is %s', async (durationMs, expectedStatus) => {
    const app = await setUpProtectedApp();
    await app.lockStore.getState().runWithSystemUi(() => leaveApp(app, durationMs));

    await returnToApp(app);

    expect(getLockStatus(app)).toBe(expectedStatus);
  });

  it('locks 60 seconds after leaving the app dismissed a prompt', async () => {
    const app = await setUpProtectedApp();
    await app.lockStore.getState().runWithSystemUi(() => leaveApp(app, 0));
    await advanceTime(app, 60_000);

    await returnToApp(app);

    expect(getLockStatus(app)).toBe('locked');
  });

  it('stays on when the prompt of the toggle is cancelled', async () => {
    const app = await setUpProtectedApp();

    await app.lockStore.getState().setLockEnabled(false);

    expect(getVault(app).isLockEnabled).toBe(true);
  });

  it('stays off after another import and a restart', async () => {
    const app = await setUpApp(LOGINS, platform);
    await app.lockStore.getState().setLockEnabled(false);
    app.adapters.authenticator.setResult('cancelled');

    await importLogins(app, LOGINS);

    expect(getLockStatus(await restartApp(app))).toBe('unlocked');
  });

  it('opens with a warning when the screen lock was removed', async () => {
    const previousApp = await setUpProtectedApp();
    previousApp.adapters.authenticator.setHasScreenLock(false);

    const app = await restartApp(previousApp);

    expect(getLockStatus(app)).toBe('unlocked');
    expect(app.noticeStore.getState().notice?.message).toBe(
      'App lock is off because this phone has no screen lock.',
    );
  });

  it('protects the screen at launch', async () => {
    const app = await setUpApp([], platform);

    expect(app.adapters.screenPrivacy.isProtected()).toBe(true);
  });
});
