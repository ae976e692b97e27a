import type { Adapters, CryptoProvider } from '../../src/ports';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeAuthenticator, type FakeAuthenticator } from './fakeAuthenticator';
import { createFakeBreachSource, type FakeBreachSource } from './fakeBreachSource';
import { createFakeClipboard, type FakeClipboard } from './fakeClipboard';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import { createFakeFileSaver, type FakeFileSaver } from './fakeFileSaver';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeKeyStore, type FakeKeyStore } from './fakeKeyStore';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './fakeNetworkMonitor';
import type { FakePlatform } from './fakePlatform';
import { createFakeRecoveryFile, type FakeRecoveryFile } from './fakeRecoveryFile';
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './fakeScreenPrivacy';
import { createFakeSplashScreen, type FakeSplashScreen } from './fakeSplashScreen';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeUrlOpener, type FakeUrlOpener } from './fakeUrlOpener';

export interface FakeAdapters extends Adapters {
  appLifecycle: FakeAppLifecycle;
  authenticator: FakeAuthenticator;
  breachSource: FakeBreachSource;
  clipboard: FakeClipboard;
  clock: FakeClock;
  filePicker: FakeFilePicker;
  fileSaver: FakeFileSaver;
  haptics: FakeHaptics;
  keyStore: FakeKeyStore;
  networkMonitor: FakeNetworkMonitor;
  recoveryFile: FakeRecoveryFile;
  screenPrivacy: FakeScreenPrivacy;
  splashScreen: FakeSplashScreen;
  storage: FakeStorage;
  urlOpener: FakeUrlOpener;
  /**
   * Simulates a new process. Drops timers, listeners and held responses, and ends injected storage and
   * keystore failures. Retains stored entries, the key, the clipboard and temporary files.
   */
  restart(): void;
}

/** Uses no Node API, so the preview's scenarios run on it too. */
export function createFakeDevice(platform: FakePlatform, cryptoProvider: CryptoProvider): FakeAdapters {
  const appLifecycle = createFakeAppLifecycle();
  const clock = createFakeClock();
  const adapters: FakeAdapters = {
    appLifecycle,
    authenticator: createFakeAuthenticator(appLifecycle.isInBackground),
    breachSource: createFakeBreachSource(),
    clipboard: createFakeClipboard({ platform, clock, appLifecycle }),
    clock,
    cryptoProvider,
    filePicker: createFakeFilePicker(),
    fileSaver: createFakeFileSaver(),
    haptics: createFakeHaptics(),
    keyStore: createFakeKeyStore(),
    networkMonitor: createFakeNetworkMonitor(),
    recoveryFile: createFakeRecoveryFile(),
    screenPrivacy: createFakeScreenPrivacy(),
    splashScreen: createFakeSplashScreen(),
    storage: createFakeStorage(platform),
    urlOpener: createFakeUrlOpener(),
    restart() {
      adapters.appLifecycle.reset();
      adapters.breachSource.discardHeldResponses();
      adapters.clock.clearTimers();
      adapters.keyStore.restore();
      adapters.recoveryFile.restore();
      adapters.screenPrivacy.reset();
      adapters.splashScreen.reset();
      adapters.storage.restore();
    },
  };
  return adapters;
}
