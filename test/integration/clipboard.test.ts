import './nativeModules/mockNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  advanceTime,
  EXPORTED_PASSWORD,
  launchNativeApp,
  leaveApp,
  returnToApp,
  setUpNativeApp,
} from './nativeApp';
import { nativeClipboard } from './nativeModules/clipboard';

async function setUpCopy() {
  const app = await setUpNativeApp();
  await app.clipboardStore.getState().copyText(EXPORTED_PASSWORD);
  return app;
}

describe('a copied password', () => {
  it.each([
    [59_000, EXPORTED_PASSWORD],
    [60_000, ''],
  ])('leaves, after %i ms, the clipboard text %j', async (durationMs, expectedText) => {
    await setUpCopy();

    await advanceTime(durationMs);

    expect(nativeClipboard.getText()).toBe(expectedText);
  });

  it('outlasts its deadline in the background only on Android, whose clipboard is unreadable', async () => {
    await setUpCopy();

    await leaveApp(61_000);

    expect(nativeClipboard.getText()).toBe(Platform.select({ ios: '', android: EXPORTED_PASSWORD }));
  });

  it('is gone once the window regains focus after the deadline', async () => {
    await setUpCopy();
    await leaveApp(61_000);

    await returnToApp();

    expect(nativeClipboard.getText()).toBe('');
  });

  it('does not take other text with it while the clipboard is unreadable', async () => {
    await setUpCopy();
    await leaveApp(10_000);
    nativeClipboard.copyFromOtherApp('shopping list');

    await advanceTime(60_000);
    await returnToApp();

    expect(nativeClipboard.getText()).toBe('shopping list');
  });

  it('is gone at its deadline after a restart, while the launch prompt is unanswered', async () => {
    await setUpCopy();
    await advanceTime(40_000);
    await launchNativeApp();

    await advanceTime(20_000);

    expect(nativeClipboard.getText()).toBe('');
  });

  it('is gone after deleteAllData', async () => {
    const app = await setUpCopy();

    expect(await app.appActions.deleteAllData()).toBe(true);
    expect(nativeClipboard.getText()).toBe('');
  });

  it('reaches the clipboard when the disk is full', async () => {
    const app = await setUpNativeApp();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await app.clipboardStore.getState().copyText(EXPORTED_PASSWORD);

    expect(app.vaultStore.getState().vault.clipboardDeadline).toBeNull();
    expect(nativeClipboard.getText()).toBe(EXPORTED_PASSWORD);
  });
});
