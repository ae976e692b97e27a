import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createAdapters, launchApp, launchEmptyApp, remountApp, renderApp } from '../test/app/renderApp';
import { BANK } from '../test/app/sampleCredentials';
import { getButton, getHeading, getQueueRow, listQueueNames } from '../test/app/screenQueries';
import {
  advanceClock,
  enterText,
  leaveAndReturn,
  leaveApp,
  openQueueRow,
  pressButton,
} from '../test/app/userSteps';
import type { FakeAdapters } from '../test/fakes/createFakeAdapters';
import { listRowKeys, reopenVault } from '../test/fixtures/storedDataSetup';
import { CLIPBOARD_TIMEOUT_MS } from './domain/clipboard';
import { MANIFEST_KEY } from './services/storage/storedFormat';

const LOCK_TIMEOUT_MS = 60_000;

describe('launch', () => {
  it('hides the splash screen', async () => {
    const { splashScreen } = await launchEmptyApp();

    expect(splashScreen.isVisible()).toBe(false);
  });

  it('protects the screen from capture', async () => {
    const { screenPrivacy } = await launchEmptyApp();

    expect(screenPrivacy.isProtected()).toBe(true);
  });
});

describe('a remount in the same process', () => {
  it('does not let the earlier clipboard timer overwrite a later save', async () => {
    const adapters = await launchApp([BANK]);
    await openQueueRow('Northbank');
    await pressButton('Copy & Open site');
    await remountApp(adapters);
    await openQueueRow('Northbank');
    await pressButton('Mark as Updated');

    await advanceClock(adapters, CLIPBOARD_TIMEOUT_MS);

    expect((await reopenVault(adapters)).credentials).toMatchObject([{ status: { kind: 'done' } }]);
  });
});

describe('app lock', () => {
  async function launchLockedApp(result: 'cancelled' | 'failed'): Promise<FakeAdapters> {
    const adapters = await createAdapters({ credentials: [BANK], isLockEnabled: true });
    adapters.authenticator.setResult(result);
    await renderApp(adapters);
    return adapters;
  }

  async function lockApp(adapters: FakeAdapters): Promise<void> {
    adapters.authenticator.setResult('cancelled');
    await leaveAndReturn(adapters, LOCK_TIMEOUT_MS);
  }

  async function unlockApp({ authenticator }: FakeAdapters): Promise<void> {
    authenticator.setResult('succeeded');
    await pressButton('Unlock');
  }

  async function lockAppWithOpenSheet(): Promise<FakeAdapters> {
    const adapters = await launchApp([BANK], { isLockEnabled: true });
    await openQueueRow('Northbank');
    await pressButton('Other options');
    await pressButton(/^Use my own/);
    await enterText('New password', 'typed before the lock');
    await lockApp(adapters);
    return adapters;
  }

  it('takes the back button on Android only', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    await launchLockedApp('cancelled');

    const modals = screen.container.queryAll(({ type }) => type === 'Modal');
    await Promise.all(modals.map((modal) => fireEvent(modal, 'requestClose')));

    expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it.each([
    ['cancelled', 'Locked'],
    ['failed', 'Still locked'],
  ] as const)('hides the queue when authentication is %s', async (result, expectedTitle) => {
    await launchLockedApp(result);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Northbank', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('shows the queue after Unlock', async () => {
    await unlockApp(await launchLockedApp('cancelled'));

    expect(getQueueRow('Northbank')).toBeVisible();
  });

  it('opens and says that the lock is off when the screen lock was removed', async () => {
    const adapters = await createAdapters({ credentials: [BANK], isLockEnabled: true });
    adapters.authenticator.setHasScreenLock(false);

    await renderApp(adapters);

    expect(getQueueRow('Northbank')).toBeVisible();
    expect(screen.getByText('App lock is off because this phone has no screen lock.')).toBeOnTheScreen();
  });

  it('closes the modal of an open sheet, which is drawn above the lock screen', async () => {
    await lockAppWithOpenSheet();

    expect(screen.queryByLabelText('New password', { includeHiddenElements: true })).toBeNull();
  });

  it('returns to the sheet with its typed text after Unlock', async () => {
    await unlockApp(await lockAppWithOpenSheet());

    expect(screen.getByLabelText('New password')).toHaveDisplayValue('typed before the lock');
  });

  it('covers the content in the background, also with the lock off', async () => {
    await leaveApp(await launchApp([BANK]));

    expect(getHeading('Password Refresh Coach')).toBeOnTheScreen();
    expect(screen.getByText('Northbank', { includeHiddenElements: true })).not.toBeVisible();
  });
});

describe('unreadable data', () => {
  type CauseFault = (adapters: FakeAdapters) => unknown;

  function changeStoredByte(adapters: FakeAdapters): Promise<void> {
    const [key = ''] = listRowKeys(adapters);
    const value = adapters.storage.getEntries()[key] ?? '';
    return adapters.storage.setItem(key, (value.startsWith('A') ? 'B' : 'A') + value.slice(1));
  }

  const deleteKey: CauseFault = ({ keyStore }) => keyStore.deleteKey();
  const storeNewerFormat: CauseFault = ({ storage }) => storage.setItem(MANIFEST_KEY, '{"version":3}');

  async function createFaultyAdapters(causeFault: CauseFault): Promise<FakeAdapters> {
    const adapters = await createAdapters({ credentials: [BANK] });
    await causeFault(adapters);
    return adapters;
  }

  function readDeviceState({ storage, keyStore }: FakeAdapters): object {
    return { writeCount: storage.getWriteCount(), key: keyStore.getStoredKey() };
  }

  describe.each<[string, CauseFault, RegExp]>([
    ['a changed byte', changeStoredByte, /Part of it is damaged/],
    ['a lost key', deleteKey, /The key that unlocks it isn’t available/],
    ['a newer format', storeNewerFormat, /A newer version of this app saved it/],
  ])('with %s', (_description, causeFault, expectedCause) => {
    it('names the cause', async () => {
      await renderApp(await createFaultyAdapters(causeFault));

      expect(getHeading('Your saved data won’t open')).toBeOnTheScreen();
      expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    });

    it('writes nothing at launch, on Retry or on leaving the app', async () => {
      const adapters = await createFaultyAdapters(causeFault);
      const expectedState = readDeviceState(adapters);

      await renderApp(adapters);
      await pressButton('Retry');
      await leaveAndReturn(adapters, LOCK_TIMEOUT_MS);

      expect(readDeviceState(adapters)).toEqual(expectedState);
    });

    it('starts empty after a confirmed Erase', async () => {
      const adapters = await createFaultyAdapters(causeFault);
      await renderApp(adapters);

      await pressButton('Erase and start again');
      await enterText('Type DELETE to confirm', 'DELETE');
      await pressButton('Erase');

      expect(getButton('Import CSV')).toBeOnTheScreen();
      expect(adapters.storage.getEntries()).toEqual({});
    });
  });

  it('disables Erase until the confirmation is typed', async () => {
    await renderApp(await createFaultyAdapters(deleteKey));

    await pressButton('Erase and start again');

    expect(getButton('Erase')).toBeDisabled();
  });

  it('says that Retry failed', async () => {
    await renderApp(await createFaultyAdapters(deleteKey));

    await pressButton('Retry');

    expect(screen.getByRole('alert')).toHaveTextContent('That didn’t work either.');
  });

  it('opens the queue on Retry once the keystore answers', async () => {
    const adapters = await createFaultyAdapters(({ keyStore }) => keyStore.failReads());
    await renderApp(adapters);
    adapters.keyStore.restore();

    await pressButton('Retry');

    expect(listQueueNames()).toEqual(['Northbank']);
  });
});

describe('error boundary', () => {
  async function launchWithStartupError(): Promise<void> {
    const adapters = await createAdapters({ credentials: [BANK] });
    jest.spyOn(adapters.authenticator, 'hasScreenLock').mockRejectedValueOnce(new Error('Injected failure'));
    // React logs every error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp(adapters);
    errorLog.mockRestore();
  }

  it('shows the error screen without the text of the error', async () => {
    await launchWithStartupError();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/Injected failure/)).toBeNull();
  });

  it('opens the queue on Try again', async () => {
    await launchWithStartupError();

    await pressButton('Try again');

    expect(listQueueNames()).toEqual(['Northbank']);
  });
});
