import { fireEvent, screen } from '@testing-library/react-native';
import type { Credential } from '../../src/domain/credential/credential';
import { getPrimaryLogin } from '../../src/domain/credential/savedLogins';
import { findCredential, type Vault } from '../../src/domain/vault/vault';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { reopenVault } from '../fixtures/storedDataSetup';
import { launchApp, runAndSettle } from './renderApp';
import { openQueueRow, pressButton } from './userSteps';

/** Launches the app and opens Refresh for the first of `credentials`. */
export async function launchRefresh(
  credentials: Credential[],
  vault?: Partial<Vault>,
): Promise<FakeAdapters> {
  const adapters = await launchApp(credentials, vault);
  await openQueueRow(getPrimaryLogin(credentials[0]!).name);
  return adapters;
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

export function toggleCheckbox(name: string | RegExp): Promise<void> {
  return runAndSettle(() => fireEvent.press(screen.getByRole('checkbox', { name })));
}

/** Returns the version of `credential` that a restart would load. */
export async function readStoredCredential(
  adapters: FakeAdapters,
  credential: Credential,
): Promise<Credential | undefined> {
  return findCredential(await reopenVault(adapters), credential.id);
}
