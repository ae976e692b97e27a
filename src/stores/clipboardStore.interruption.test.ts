import '../../test/stores/mockDictionary';
import {
  advanceTime,
  buildChromeRow,
  copyNewPassword,
  restartApp,
  returnToApp,
  setUpApp,
  waitUntilIdle,
  type TestApp,
} from '../../test/stores/testApp';

const STORED_PASSWORD = 'Summer2024';

const setUpAndroidApp = () => setUpApp([buildChromeRow('Bank', STORED_PASSWORD)], 'android');

/** Starts a copy whose process ends in `writeText`, before or after the text reaches the clipboard. */
async function killDuringCopy(app: TestApp, text: string, { isWritten }): Promise<TestApp> {
  const { clipboard } = app.adapters;
  jest.spyOn(clipboard, 'writeText').mockImplementationOnce(() => {
    if (isWritten) clipboard.copyFromOtherApp(text);
    return new Promise(() => undefined);
  });
  void app.clipboardStore.getState().copyText(text);
  await waitUntilIdle();
  return restartApp(app);
}

async function copyWithFullDisk(app: TestApp): Promise<void> {
  app.adapters.storage.failWrites();
  await app.clipboardStore.getState().copyText(STORED_PASSWORD);
  app.adapters.storage.restore();
}

describe('a copy on android', () => {
  it('is cleared after a kill directly after the write', async () => {
    const app = await killDuringCopy(await setUpAndroidApp(), 'tK7$wq2Rm#xH9vLe', { isWritten: true });

    await advanceTime(app, 60_000);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('is cleared after a kill directly before the write of the next copy', async () => {
    const previousApp = await setUpAndroidApp();
    await previousApp.clipboardStore.getState().copyText(STORED_PASSWORD);
    const app = await killDuringCopy(previousApp, 'sam.k', { isWritten: false });

    await advanceTime(app, 60_000);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('is cleared on time when its deadline could not be saved', async () => {
    const app = await setUpAndroidApp();
    await copyWithFullDisk(app);

    await advanceTime(app, 60_000);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('is cleared after a restart when the next focus could save its deadline', async () => {
    const previousApp = await setUpAndroidApp();
    await copyWithFullDisk(previousApp);
    await returnToApp(previousApp);
    const app = await restartApp(previousApp);

    await advanceTime(app, 60_000);

    expect(app.adapters.clipboard.getText()).toBe('');
  });
});

describe('a full disk', () => {
  it('does not prevent another copy of a stored pending password', async () => {
    const app = await setUpAndroidApp();
    const { value } = await copyNewPassword(app, 'Bank');
    app.adapters.clipboard.copyFromOtherApp('shopping list');
    app.adapters.storage.failWrites();

    await copyNewPassword(app, 'Bank');

    expect(app.adapters.clipboard.getText()).toBe(value);
  });
});

describe('deleteAllData on android', () => {
  it('clears a password whose deadline was never saved', async () => {
    const previousApp = await setUpAndroidApp();
    await copyWithFullDisk(previousApp);
    const app = await restartApp(previousApp);

    await app.appActions.deleteAllData();

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('clears a password whose deadline is in unreadable data', async () => {
    const previousApp = await setUpAndroidApp();
    await previousApp.clipboardStore.getState().copyText(STORED_PASSWORD);
    await previousApp.adapters.keyStore.deleteKey();
    const app = await restartApp(previousApp);

    await app.appActions.deleteAllData();

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('retains text that another app copied', async () => {
    const app = await setUpAndroidApp();
    await app.clipboardStore.getState().copyText(STORED_PASSWORD);
    app.adapters.clipboard.copyFromOtherApp('shopping list');

    await app.appActions.deleteAllData();

    expect(app.adapters.clipboard.getText()).toBe('shopping list');
  });
});
