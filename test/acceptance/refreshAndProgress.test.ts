import { screen } from '@testing-library/react-native';
import { launchEmptyApp, restartApp } from '../app/renderApp';
import { getButton, getHeading, getQueueRow, getShownPassword, listQueueNames } from '../app/screenQueries';
import {
  advanceClock,
  copyAndMarkAsUpdated,
  deleteAllData,
  importChromeExport,
  leaveAndReturn,
  openQueueRow,
  pressButton,
  selectTab,
} from '../app/userSteps';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { buildChromeRows, SAMPLE_PASSWORDS } from './samplePasswords';

// Acceptance tests use the full dictionaries.
jest.unmock('@zxcvbn-ts/language-common');

const DAY_MS = 24 * 60 * 60 * 1000;

describe.each(SAMPLE_PASSWORDS)('with $strength sample passwords', ({ passwords }) => {
  async function importSampleRows(rowCount: number): Promise<FakeAdapters> {
    const adapters = await launchEmptyApp();
    await importChromeExport(adapters, buildChromeRows(passwords.slice(0, rowCount)));
    return adapters;
  }

  describe('7. Refresh flow', () => {
    async function refreshFirstOfTwoItems(): Promise<{ firstName: string; secondName: string }> {
      const adapters = await importSampleRows(2);
      const [firstName = '', secondName = ''] = listQueueNames();
      await openQueueRow(firstName);
      await pressButton('Copy & Open site');
      await leaveAndReturn(adapters, 30_000);
      await pressButton('Mark as Updated');
      return { firstName, secondName };
    }

    it('opens the Refresh screen of item 2', async () => {
      const { secondName } = await refreshFirstOfTwoItems();

      expect(getHeading(secondName)).toBeOnTheScreen();
      expect(getButton('Copy & Open site')).toBeOnTheScreen();
    });

    it('marks item 1 as done', async () => {
      const { firstName } = await refreshFirstOfTwoItems();

      await pressButton('Back to queue');

      expect(getQueueRow(firstName)).toHaveTextContent(/Done/);
    });
  });

  describe('11. Progress', () => {
    async function refreshOneOfFourItems(): Promise<FakeAdapters> {
      const adapters = await importSampleRows(4);
      await openQueueRow('Alder');
      await copyAndMarkAsUpdated();
      return adapters;
    }

    it('shows 25% when 1 of 4 items is done', async () => {
      await refreshOneOfFourItems();
      await pressButton('Back to queue');

      await selectTab('Progress');

      expect(screen.getByRole('progressbar', { name: '1 of 4 done' })).toHaveTextContent(/^25%/);
    });

    it('shows a streak of 2 after an update yesterday and one today', async () => {
      await leaveAndReturn(await refreshOneOfFourItems(), DAY_MS);
      await copyAndMarkAsUpdated();
      await pressButton('Back to queue');

      await selectTab('Progress');

      expect(screen.getByText('2-day streak')).toBeOnTheScreen();
    });
  });

  describe('12. Delete all data', () => {
    it('shows the Welcome state', async () => {
      await importSampleRows(2);

      await deleteAllData();

      expect(getHeading('Fix your riskiest passwords first')).toBeOnTheScreen();
    });

    it('shows no data after a relaunch', async () => {
      const adapters = await importSampleRows(2);
      await deleteAllData();

      await restartApp(adapters);

      expect(getHeading('Fix your riskiest passwords first')).toBeOnTheScreen();
    });
  });
});

describe('8. Clipboard clear', () => {
  async function copyGeneratedPassword(): Promise<FakeAdapters> {
    const adapters = await launchEmptyApp();
    await selectTab('Generator');
    await pressButton('Copy');
    return adapters;
  }

  it('still holds the password after 59 s', async () => {
    const adapters = await copyGeneratedPassword();

    await advanceClock(adapters, 59_000);

    expect(adapters.clipboard.getText()).toBe(getShownPassword());
  });

  it('is empty after 61 s', async () => {
    const adapters = await copyGeneratedPassword();

    await advanceClock(adapters, 61_000);

    expect(adapters.clipboard.getText()).toBe('');
  });

  it('keeps other text that was copied before 60 s', async () => {
    const adapters = await copyGeneratedPassword();
    await advanceClock(adapters, 30_000);
    adapters.clipboard.copyFromOtherApp('Shopping list');

    await advanceClock(adapters, 31_000);

    expect(adapters.clipboard.getText()).toBe('Shopping list');
  });
});
