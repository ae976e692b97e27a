import { screen } from '@testing-library/react-native';
import { createAdapters, launchApp, renderApp, restartApp } from '../../../../test/app/renderApp';
import {
  BANK,
  buildNamedCredential,
  HEALTHY_CREDENTIAL,
  INTERRUPTED_CREDENTIAL,
  REFRESHED_CREDENTIAL,
} from '../../../../test/app/sampleCredentials';
import {
  getButton,
  getQueueRow,
  getShownPassword,
  listQueueNames,
  queryButton,
} from '../../../../test/app/screenQueries';
import { advanceClock, openQueueRow, pressButton, selectOption } from '../../../../test/app/userSteps';
import type { Credential } from '../../../domain/credential/credential';

const DAY_MS = 24 * 60 * 60 * 1000;
const AWAITING_EMAIL = buildNamedCredential('Airline', {
  status: { kind: 'skipped', reason: 'awaitingEmail' },
});
const UNCHECKED = buildNamedCredential('Unchecked', { breachState: 'pending' });
const OVERDUE = buildNamedCredential('Archive', {
  password: 'zq4kd',
  breachCheckedAt: '2026-11-01T12:00:00.000Z',
});
const PLAINTEXT_FILES = [{ kind: 'imported' as const, name: 'passwords.csv', uri: null }];

async function launchOfflineApp(credentials: Credential[]) {
  const adapters = await createAdapters({ credentials });
  adapters.networkMonitor.setOnline(false);
  await renderApp(adapters);
}

describe('priority', () => {
  it('shows only the most urgent suggestion', async () => {
    await launchApp([OVERDUE, HEALTHY_CREDENTIAL, REFRESHED_CREDENTIAL], { plaintextFiles: PLAINTEXT_FILES });

    expect(screen.getByTestId('queue-suggestion')).toHaveTextContent(/^Bring 1 password to your browser/);
  });

  it('shows the retry banner instead of a suggestion', async () => {
    await launchOfflineApp([UNCHECKED, REFRESHED_CREDENTIAL]);

    expect(getButton('Retry breach check')).toBeOnTheScreen();
    expect(screen.queryByTestId('queue-suggestion')).toBeNull();
  });

  it('shows an unfinished refresh instead of the retry banner', async () => {
    await launchOfflineApp([UNCHECKED, INTERRUPTED_CREDENTIAL]);

    expect(getButton(/^Continue with Gymnasium/)).toBeOnTheScreen();
    expect(queryButton('Retry breach check')).toBeNull();
  });
});

describe('unfinished refreshes', () => {
  it('continues with the copied password', async () => {
    await launchApp([BANK, INTERRUPTED_CREDENTIAL]);

    await pressButton(/^Continue with Gymnasium/);

    expect(getShownPassword()).toBe(INTERRUPTED_CREDENTIAL.pendingPassword?.value);
  });

  it('omits a refresh with no copied password', async () => {
    await launchApp([BANK]);
    await openQueueRow('Northbank');

    await pressButton('Back to queue');

    expect(queryButton(/^Continue with/)).toBeNull();
  });

  it('has no dismiss button', async () => {
    await launchApp([INTERRUPTED_CREDENTIAL]);

    expect(queryButton(/^(No thanks|Hide until tomorrow)$/)).toBeNull();
  });

  it('opens the list of all of them, with a wait for a reset email first', async () => {
    await launchApp([BANK, INTERRUPTED_CREDENTIAL, AWAITING_EMAIL]);

    await pressButton('See all 2 unfinished');

    expect(listQueueNames()).toEqual(['Airline', 'Gymnasium']);
  });
});

describe('reminders', () => {
  it('shows the next suggestion after a dismissal', async () => {
    await launchApp([REFRESHED_CREDENTIAL], { plaintextFiles: PLAINTEXT_FILES });

    await pressButton('Hide until tomorrow');

    expect(getButton(/^Delete the exported file/)).toBeOnTheScreen();
  });

  it('shows a dismissed reminder again on the next day', async () => {
    const adapters = await launchApp([REFRESHED_CREDENTIAL]);
    await pressButton('Hide until tomorrow');

    await advanceClock(adapters, DAY_MS);

    expect(getButton(/^Bring 1 password to your browser/)).toBeOnTheScreen();
  });
});

describe('an overdue check', () => {
  it('checks every password again', async () => {
    const { breachSource } = await launchApp([OVERDUE]);
    breachSource.holdResponses();

    await pressButton('Check again');

    expect(breachSource.getHeldCount()).toBe(1);
  });

  it('imports a new export', async () => {
    const { filePicker } = await launchApp([OVERDUE]);
    filePicker.setNextFile({
      name: 'new.csv',
      content: 'name,url,username,password\nShop,https://shop.example/,kim,abc',
    });

    await pressButton('Import new file');

    expect(screen.getByText(/new\.csv/)).toBeOnTheScreen();
  });
});

describe('keeping the strong passwords', () => {
  const credentials = [
    BANK,
    HEALTHY_CREDENTIAL,
    buildNamedCredential('Letters', { password: 'JubeN3gBg8uAeb8' }),
  ];

  it('keeps the healthy ones and those with only No special', async () => {
    await launchApp(credentials);

    await pressButton('Keep 2 strong passwords');

    await selectOption(/^Done/);
    expect(listQueueNames()).toEqual(['Letters', 'Tidepool']);
    expect(getQueueRow('Tidepool')).toHaveAccessibleName('Tidepool, Kept, sam.k, Healthy');
  });

  it('returns all of them to To do on one Undo', async () => {
    await launchApp(credentials);
    await pressButton('Keep 2 strong passwords');

    await pressButton('Undo');

    expect(screen.getByRole('radio', { name: /^To do/ })).toHaveTextContent('To do3');
  });

  it('stays dismissed after a restart', async () => {
    const adapters = await launchApp(credentials);
    await pressButton('No thanks');

    await restartApp(adapters);

    expect(listQueueNames()).toHaveLength(3);
    expect(screen.queryByTestId('queue-suggestion')).toBeNull();
  });
});
