import { screen } from '@testing-library/react-native';
import { createAdapters, launchApp, renderApp } from '../../../../test/app/renderApp';
import { INTERRUPTED_CREDENTIAL, REFRESHED_CREDENTIAL } from '../../../../test/app/sampleCredentials';
import { queryButton } from '../../../../test/app/screenQueries';
import { openDetail, openQueueRow, pressButton, pressLastButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { buildHistoryEntry } from '../../../../test/fixtures/buildCredential';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import type { HistoryEntry } from '../../../domain/credential/credential';

const BREACHED_ENTRY: HistoryEntry = { ...buildHistoryEntry('Winter2023'), breachCount: 52 };

/** The device is offline, so a breach count can come only from the history. */
async function launchHistory(history: HistoryEntry[] = [BREACHED_ENTRY]): Promise<FakeAdapters> {
  const adapters = await createAdapters({ credentials: [{ ...REFRESHED_CREDENTIAL, history }] });
  adapters.networkMonitor.setOnline(false);
  await renderApp(adapters);
  await openQueueRow('Railway');
  await pressButton(/^Password history/);
  return adapters;
}

describe('list', () => {
  it('masks every password', async () => {
    await launchHistory();

    expect(screen.getAllByText('••••••••')).toHaveLength(2);
  });

  it('copies a replaced password', async () => {
    const { clipboard } = await launchHistory();

    await pressLastButton('Copy password');

    expect(clipboard.getText()).toBe('Winter2023');
  });

  it('copies the pending password', async () => {
    const { clipboard } = await launchApp([INTERRUPTED_CREDENTIAL]);
    await openDetail('Gymnasium');
    await pressButton(/^Password history/);

    await pressLastButton('Copy password');

    expect(clipboard.getText()).toBe(INTERRUPTED_CREDENTIAL.pendingPassword?.value);
  });

  it.each([
    ['previous', 'Earlier password'],
    ['candidate', 'Tried, and the site may have it'],
    ['shown', 'Shown, but never copied'],
    ['discarded', 'Offered in a refresh, but not chosen'],
    ['conflicting', 'From an import, but not chosen'],
  ] as const)('labels a %s entry', async (kind, expectedLabel) => {
    await launchHistory([buildHistoryEntry('Winter2023', kind)]);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the known breach count of an old password', async () => {
    await launchHistory();

    expect(screen.getByText('Breached ×52')).toBeOnTheScreen();
  });

  it('mounts only part of 500 history entries', async () => {
    await launchHistory(Array.from({ length: 500 }, (_, index) => buildHistoryEntry(`Winter${index}`)));

    expect(screen.getAllByText('Earlier password').length).toBeLessThan(50);
  });
});

describe('Restore', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchHistory();
    await pressButton('Restore');
  });

  it('warns of a known breach in the confirmation', () => {
    expect(screen.getByText(/^It appears 52 times in known leaks/)).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    await pressButton('Cancel');

    expect((await reopenVault(adapters)).credentials).toMatchObject([
      { password: REFRESHED_CREDENTIAL.password },
    ]);
  });

  it('retains the password that it replaces', async () => {
    await pressButton('Restore password');

    expect((await reopenVault(adapters)).credentials).toMatchObject([
      {
        password: 'Winter2023',
        status: { kind: 'todo' },
        history: [{ password: REFRESHED_CREDENTIAL.password }],
      },
    ]);
  });

  it('is reverted by Undo', async () => {
    await pressButton('Restore password');

    await pressButton('Undo');

    expect((await reopenVault(adapters)).credentials).toMatchObject([
      { password: REFRESHED_CREDENTIAL.password, status: { kind: 'done' } },
    ]);
  });

  it('shows the known breach in Detail while offline', async () => {
    await pressButton('Restore password');

    await pressButton('Back');

    expect(screen.getByText(/^This password appears 52 times/)).toBeOnTheScreen();
  });

  it('does not offer the old password to the browser that has it', async () => {
    await pressButton('Restore password');

    await pressButton('Back');

    expect(queryButton(/^Bring it to your browser/)).toBeNull();
  });
});
