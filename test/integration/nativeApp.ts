import './nativeModules/mockNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceAdapters } from '../../src/adapters/createDeviceAdapters';
import { createDeviceRecoveryFile } from '../../src/adapters/deviceRecoveryFile';
import type { Adapters } from '../../src/ports';
import { createStores, type Stores } from '../../src/stores/createStores';
import { AUTHENTICATION_PROMPTS } from '../../src/ui/authenticationPrompts';
import { createFakeBreachSource } from '../fakes/fakeBreachSource';
import { assertFiniteNumber } from '../fakes/fakeClock';
import { buildChromeRow, formatChromeExport, waitUntilIdle } from '../stores/testApp';
import { nativeAppState } from './nativeModules/appState';
import { nativeClipboard } from './nativeModules/clipboard';
import { nativeDocumentPicker } from './nativeModules/documentPicker';
import { nativeAuthentication } from './nativeModules/localAuthentication';
import { nativeSecureStore } from './nativeModules/secureStore';

export const EXPORT_FILE_NAME = 'Passwords.csv';
export const EXPORTED_PASSWORD = 'Summer2024';
export const EXPORT_TEXT = formatChromeExport([buildChromeRow('Bank', EXPORTED_PASSWORD)]);

/** Long enough for the zero-delay timers with which the stores yield, and far below any timeout. */
const SETTLE_DURATION_MS = 20;

// Sockets need the real `nextTick` and `setImmediate`, so a loopback server still works.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

beforeEach(async () => {
  await AsyncStorage.clear();
  await createDeviceRecoveryFile().deleteFile();
  nativeAuthentication.setHasScreenLock(true);
  nativeClipboard.copyFromOtherApp('');
  nativeDocumentPicker.resetDevice();
  nativeSecureStore.clearItems();
});

/** Moves the clocks forward and runs the timers, as time in the foreground does. */
export async function advanceTime(durationMs: number): Promise<void> {
  assertFiniteNumber('durationMs', durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

export const waitUntilSettled = (): Promise<void> => advanceTime(SETTLE_DURATION_MS);

/**
 * Ends the previous process, and creates the real stores on the real adapters without starting the app. The
 * breach source is a fake unless `overrides` has one, so that no test reaches the real service.
 */
export function createNativeApp(overrides: Partial<Adapters> = {}, initialState?: 'background'): Stores {
  jest.clearAllTimers();
  nativeAppState.startProcess(initialState);
  nativeAuthentication.startProcess();
  nativeDocumentPicker.startProcess();
  const deviceAdapters = { ...createDeviceAdapters(), breachSource: createFakeBreachSource(), ...overrides };
  const stores = createStores(deviceAdapters, AUTHENTICATION_PROMPTS);
  stores.appActions.subscribeToLifecycle();
  return stores;
}

/** Does not wait for `startApp`, which waits for an answer to its prompt. */
export async function startApp({ appActions }: Stores): Promise<void> {
  void appActions.startApp();
  await waitUntilSettled();
}

export async function launchNativeApp(overrides?: Partial<Adapters>): Promise<Stores> {
  const app = createNativeApp(overrides);
  await startApp(app);
  return app;
}

export async function importExportText({ importStore }: Stores, text = EXPORT_TEXT): Promise<void> {
  void importStore.getState().chooseFile();
  nativeDocumentPicker.pickFile(EXPORT_FILE_NAME, text);
  await waitUntilSettled();
  void importStore.getState().confirmImport();
  await waitUntilSettled();
}

/** Returns an unlocked app with one credential and the app lock on. */
export async function setUpNativeApp(): Promise<Stores> {
  const app = await launchNativeApp();
  await importExportText(app);
  return app;
}

export async function leaveApp(durationMs: number): Promise<void> {
  nativeAppState.leaveApp();
  await advanceTime(durationMs);
}

export async function returnToApp(): Promise<void> {
  nativeAppState.resumeApp();
  await waitUntilSettled();
  nativeAppState.gainWindowFocus();
  await waitUntilSettled();
}

export async function answerPrompt(answer: 'accept' | 'cancel'): Promise<void> {
  nativeAuthentication.answerPrompt(answer);
  await waitUntilSettled();
}
