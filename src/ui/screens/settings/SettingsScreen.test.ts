import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createAdapters, launchApp, launchEmptyApp, renderApp } from '../../../../test/app/renderApp';
import {
  BANK,
  INTERRUPTED_CREDENTIAL,
  REFRESHED_CREDENTIAL,
  SHOP,
} from '../../../../test/app/sampleCredentials';
import { getButton, getQueueRow } from '../../../../test/app/screenQueries';
import {
  enterText,
  importChromeExport,
  pressButton,
  selectTab,
  toggleSwitch,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import type { Credential } from '../../../domain/credential/credential';

async function launchSettings(logins: Credential[]): Promise<FakeAdapters> {
  const adapters = await launchApp(logins, { isLockEnabled: true });
  await selectTab('Settings');
  return adapters;
}

describe('Re-run breach check', () => {
  it('is disabled before an import', async () => {
    await launchSettings([]);

    expect(getButton(/^Re-run breach check/)).toBeDisabled();
  });

  it('shows its progress', async () => {
    const { breachSource } = await launchSettings([BANK, SHOP]);
    breachSource.holdResponses();

    await pressButton(/^Re-run breach check/);

    expect(getButton(/^Checking for breaches/)).toHaveTextContent(/0 of 2 checked/);
  });

  it('reopens a done credential that is newly breached', async () => {
    const { breachSource } = await launchSettings([REFRESHED_CREDENTIAL]);
    breachSource.setBreachCount(REFRESHED_CREDENTIAL.password, 4);

    await pressButton(/^Re-run breach check/);
    await selectTab('Queue');

    expect(getQueueRow('Railway')).toHaveAccessibleName(/^Railway, To do, sam.k, Breached ×4/);
  });

  it('says that the device is offline', async () => {
    const { networkMonitor } = await launchSettings([BANK]);
    networkMonitor.setOnline(false);

    await pressButton(/^Re-run breach check/);

    expect(getButton(/^Finish breach check/)).toHaveTextContent(/You’re offline/);
  });
});

describe('App lock', () => {
  it('is on after the first import', async () => {
    await importChromeExport(await launchEmptyApp(), ['Alder,https://alder.example/,sam.k,sunshine,']);

    await selectTab('Settings');

    expect(screen.getByRole('switch', { name: /^App lock/ })).toBeChecked();
  });

  it.each([
    ['succeeded', false],
    ['cancelled', true],
  ] as const)('after a %s authentication has checked=%s', async (result, checked) => {
    const { authenticator } = await launchSettings([BANK]);
    authenticator.setResult(result);

    await toggleSwitch(/^App lock/);

    expect(screen.getByRole('switch', { name: /^App lock/, checked })).toBeOnTheScreen();
  });

  it('has no switch on a device without a screen lock', async () => {
    const adapters = await createAdapters();
    adapters.authenticator.setHasScreenLock(false);
    await renderApp(adapters);

    await selectTab('Settings');

    expect(screen.getByText('App lock is off')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('information', () => {
  beforeEach(() => launchSettings([]));

  it('states the clipboard timeout and the limit of the platform', () => {
    const expectedLimit = Platform.select({
      ios: /^Even while you’re in another app/,
      default: /clears when you come back/,
    });

    expect(screen.getByText('Clipboard clears after 60 s')).toBeOnTheScreen();
    expect(screen.getByText(expectedLimit)).toBeOnTheScreen();
  });

  it('opens the privacy explanation with its credits', async () => {
    await pressButton('Privacy policy and credits');

    expect(screen.getByText('One kind of request')).toBeOnTheScreen();
    expect(screen.getByText('Pwned Passwords')).toBeOnTheScreen();
  });
});

it('says that Delete all data leaves the exported file', async () => {
  await launchApp([BANK], { plaintextFiles: [{ kind: 'imported', name: 'Passwords.csv', uri: null }] });
  await selectTab('Settings');

  await pressButton('Delete all data');

  expect(screen.getByText(/^This doesn’t delete Passwords\.csv,/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchSettings([BANK, REFRESHED_CREDENTIAL, INTERRUPTED_CREDENTIAL]);
    await pressButton('Delete all data');
  });

  it('counts the refreshed and copied passwords that exist only in this app', () => {
    expect(screen.getByText('2 new passwords exist only in this app')).toBeOnTheScreen();
  });

  it('stays disabled until the whole word is typed', async () => {
    await enterText('Type DELETE to confirm', 'DELET');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  it('keeps the data on Cancel', async () => {
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Cancel');

    expect((await reopenVault(adapters)).credentials).toHaveLength(3);
  });

  it('says so when the deletion fails', async () => {
    adapters.keyStore.failWrites();
    adapters.storage.failWrites();
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete everything');

    expect(screen.getByText('Deleting didn’t finish')).toBeOnTheScreen();
  });
});
