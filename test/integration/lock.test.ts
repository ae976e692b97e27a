import type { Stores } from '../../src/stores/createStores';
import {
  answerPrompt,
  createNativeApp,
  launchNativeApp,
  leaveApp,
  returnToApp,
  setUpNativeApp,
  startApp,
  waitUntilSettled,
} from './nativeApp';
import { nativeAppState } from './nativeModules/appState';
import { nativeAuthentication } from './nativeModules/localAuthentication';

const getLockStatus = ({ lockStore }: Stores) => lockStore.getState().lockStatus;

describe('the launch prompt', () => {
  it.each([
    ['accept', 'unlocked'],
    ['cancel', 'locked'],
  ] as const)('after the answer %s, leaves the app %s', async (answer, expectedStatus) => {
    await setUpNativeApp();
    const app = await launchNativeApp();

    await answerPrompt(answer);

    expect(getLockStatus(app)).toBe(expectedStatus);
  });

  it('shows on the return when the user left before JavaScript started', async () => {
    await setUpNativeApp();
    await startApp(createNativeApp({}, 'background'));

    await returnToApp();

    expect(nativeAuthentication.isPromptVisible()).toBe(true);
  });

  it('shows on the return when the user left while the data was loading', async () => {
    await setUpNativeApp();
    const launch = startApp(createNativeApp());
    nativeAppState.leaveApp();
    await launch;

    await returnToApp();

    expect(nativeAuthentication.isPromptVisible()).toBe(true);
  });

  it('does not block Unlock when it started before JavaScript learned that the user left', async () => {
    await setUpNativeApp();
    const app = createNativeApp();
    nativeAppState.leaveScreen();
    await startApp(app);
    await leaveApp(5_000);
    await returnToApp();

    void app.lockStore.getState().unlockApp();
    await waitUntilSettled();
    await answerPrompt('accept');

    expect(getLockStatus(app)).toBe('unlocked');
  });

  it('is skipped after the screen lock was removed', async () => {
    await setUpNativeApp();
    nativeAuthentication.setHasScreenLock(false);

    expect(getLockStatus(await launchNativeApp())).toBe('unlocked');
  });

  it('shows after a screen lock was added to a phone with imported data', async () => {
    nativeAuthentication.setHasScreenLock(false);
    await setUpNativeApp();
    nativeAuthentication.setHasScreenLock(true);

    await launchNativeApp();

    expect(nativeAuthentication.isPromptVisible()).toBe(true);
  });
});
