import '../../test/stores/mockDictionary';
import type { FakePlatform } from '../../test/fakes/fakePlatform';
import {
  advanceTime,
  getVault,
  getWarningCode,
  leaveApp,
  PLATFORMS,
  restartApp,
  returnToApp,
  setUpApp,
  waitUntilIdle,
  type TestApp,
} from '../../test/stores/testApp';

const SECRET = 'tK7$wq2Rm#xH9vLe';

async function setUpCopy(platform: FakePlatform): Promise<TestApp> {
  const app = await setUpApp([], platform);
  await app.clipboardStore.getState().copyText(SECRET);
  return app;
}

describe.each(PLATFORMS)('the clipboard on %s', (platform) => {
  it.each([
    [59_999, SECRET],
    [60_000, ''],
  ])('holds, %i ms after a copy, %j', async (durationMs, expectedText) => {
    const app = await setUpCopy(platform);

    await advanceTime(app, durationMs);

    expect(app.adapters.clipboard.getText()).toBe(expectedText);
  });

  it('has no stored deadline after the clear', async () => {
    const app = await setUpCopy(platform);

    await advanceTime(app, 60_000);

    expect(getVault(app).clipboardDeadline).toBeNull();
  });

  it('retains text that another app copied', async () => {
    const app = await setUpCopy(platform);
    app.adapters.clipboard.copyFromOtherApp('shopping list');

    await advanceTime(app, 61_000);

    expect(app.adapters.clipboard.getText()).toBe('shopping list');
  });

  it.each([
    [59_999, SECRET],
    [60_000, ''],
  ])('holds, %i ms after a second copy, %j', async (durationMs, expectedText) => {
    const app = await setUpCopy(platform);
    await advanceTime(app, 40_000);
    await app.clipboardStore.getState().copyText(SECRET);

    await advanceTime(app, durationMs);

    expect(app.adapters.clipboard.getText()).toBe(expectedText);
  });

  it('retains a copy that starts while the previous one is being cleared', async () => {
    const app = await setUpCopy(platform);
    app.adapters.clock.advanceTime(60_000);

    await app.clipboardStore.getState().copyText('second');
    await waitUntilIdle();

    expect(app.adapters.clipboard.getText()).toBe('second');
  });

  it('is empty on a return after the deadline', async () => {
    const app = await setUpCopy(platform);
    await leaveApp(app, 61_000);

    await returnToApp(app);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('retains the copy on a return before the deadline', async () => {
    const app = await setUpCopy(platform);
    await leaveApp(app, 30_000);

    await returnToApp(app);

    expect(app.adapters.clipboard.getText()).toBe(SECRET);
  });

  it('is cleared at the original deadline after a restart', async () => {
    const previousApp = await setUpCopy(platform);
    await advanceTime(previousApp, 40_000);
    const app = await restartApp(previousApp);

    await advanceTime(app, 20_000);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('is empty after a launch past the deadline', async () => {
    const app = await setUpCopy(platform);
    await leaveApp(app, 3_600_000);

    await restartApp(app);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('is cleared on time when the clock moved back', async () => {
    const app = await setUpCopy(platform);
    app.adapters.clock.setTime(app.clock.getTime() - 3_600_000);

    await advanceTime(app, 60_000);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('accepts a copy when the deadline cannot be saved', async () => {
    const app = await setUpApp([], platform);
    app.adapters.storage.failWrites();

    await app.clipboardStore.getState().copyText(SECRET);

    expect(app.adapters.clipboard.getText()).toBe(SECRET);
  });

  it('reports a failed copy', async () => {
    const app = await setUpApp([], platform);
    app.adapters.clipboard.failWrites();

    expect(await app.clipboardStore.getState().copyText(SECRET)).toBe(false);
    expect(getWarningCode(app)).toBe('copyFailed');
  });
});

describe('the clipboard on ios only', () => {
  it('expires while the app is in the background', async () => {
    const app = await setUpCopy('ios');

    await leaveApp(app, 60_000);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('is never read, because a read can prompt', async () => {
    const app = await setUpCopy('ios');
    await leaveApp(app, 61_000);

    await returnToApp(app);

    expect(app.adapters.clipboard.getReadCount()).toBe(0);
  });
});

describe('the clipboard on android only', () => {
  it('retains the deadline while it is unreadable in the background', async () => {
    const app = await setUpCopy('android');

    await leaveApp(app, 61_000);

    expect(app.clipboardStore.getState()).toMatchObject({
      clearsInBackground: false,
      deadline: expect.any(Object),
    });
  });

  it('retains text that another app copied while it is unreadable', async () => {
    const app = await setUpCopy('android');
    await leaveApp(app, 0);
    app.adapters.clipboard.copyFromOtherApp('shopping list');

    await advanceTime(app, 60_000);

    expect(app.adapters.clipboard.getText()).toBe('shopping list');
  });

  it('is cleared while the app is still locked', async () => {
    const app = await setUpCopy('android');
    await app.lockStore.getState().setLockEnabled(true);
    await leaveApp(app, 61_000);
    app.adapters.authenticator.setResult('cancelled');

    await restartApp(app);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('is cleared at the next focus after a failed clear', async () => {
    const app = await setUpCopy('android');
    app.adapters.clipboard.failWrites();
    await advanceTime(app, 60_000);
    app.adapters.clipboard.restore();

    await returnToApp(app);

    expect(app.adapters.clipboard.getText()).toBe('');
  });
});
