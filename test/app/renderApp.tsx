import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { App } from '../../src/App';
import type { Credential } from '../../src/domain/credential/credential';
import { EMPTY_VAULT, type Vault } from '../../src/domain/vault/vault';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { openRepository } from '../fixtures/storedDataSetup';

/** Longer than the timers that the navigator and the lists start after a change. */
const UI_TIMER_DURATION_MS = 100;

// The app's own timers run on the fake clock. These are the timers of its libraries.
jest.useFakeTimers();

beforeEach(() => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

/** Runs `action`, then every promise, render and library timer that it starts. The fakes do no I/O. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await act(async () => jest.advanceTimersByTime(UI_TIMER_DURATION_MS));
}

/** Returns fakes for the platform of the Jest preset. With `vault`, they hold it as stored data. */
export async function createAdapters(vault?: Partial<Vault>): Promise<FakeAdapters> {
  const adapters = createFakeAdapters({ platform: Platform.OS === 'ios' ? 'ios' : 'android' });
  if (vault) await (await openRepository(adapters)).saveVault({ ...EMPTY_VAULT, ...vault });
  return adapters;
}

export async function renderApp(adapters: FakeAdapters): Promise<void> {
  await render(<App adapters={adapters} />);
  await runAndSettle(() => undefined);
}

export async function launchEmptyApp(): Promise<FakeAdapters> {
  const adapters = await createAdapters();
  await renderApp(adapters);
  return adapters;
}

export async function launchApp(credentials: Credential[], vault?: Partial<Vault>): Promise<FakeAdapters> {
  const adapters = await createAdapters({ credentials, ...vault });
  await renderApp(adapters);
  return adapters;
}

export async function restartApp(adapters: FakeAdapters): Promise<void> {
  await screen.unmount();
  adapters.restart();
  // A new process has a new adapters object, and therefore new stores.
  await renderApp({ ...adapters });
}

/** Mounts the app again in the same process, as Android does when it recreates the activity. */
export async function remountApp(adapters: FakeAdapters): Promise<void> {
  await screen.unmount();
  await renderApp(adapters);
}
