import { screen } from '@testing-library/react-native';
import { launchEmptyApp } from '../app/renderApp';
import { getButton, getHeading, getQueueRow, listQueueNames, queryButton } from '../app/screenQueries';
import {
  chooseChromeExport,
  chooseFile,
  confirmImport,
  copyAndMarkAsUpdated,
  importChromeExport,
  openQueueRow,
  pressButton,
} from '../app/userSteps';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { SAFARI_HEADER } from '../fixtures/exportFiles';
import { reopenVault } from '../fixtures/storedDataSetup';
import { buildChromeRows, SAMPLE_PASSWORDS } from './samplePasswords';

// Acceptance tests use the full dictionaries.
jest.unmock('@zxcvbn-ts/language-common');

describe.each(SAMPLE_PASSWORDS)('with $strength sample passwords', ({ passwords }) => {
  const [firstPassword, secondPassword] = passwords;

  describe('1. Chrome import', () => {
    const rows = buildChromeRows([...passwords.slice(0, 3), '']);

    it('previews the format, 3 logins to import and 1 skipped row', async () => {
      await chooseChromeExport(await launchEmptyApp(), rows);

      expect(screen.getByText('Chrome export')).toBeOnTheScreen();
      expect(screen.getByText('logins to import').parent).toHaveTextContent(/\D3logins to import/);
      expect(getButton(/^1 skipped/)).toBeOnTheScreen();
    });

    it('has 3 queue items after confirming', async () => {
      await importChromeExport(await launchEmptyApp(), rows);

      expect(listQueueNames().sort()).toEqual(['Alder', 'Birch', 'Cedar']);
    });
  });

  describe('2. Safari import', () => {
    it('keeps titles with quoted commas intact', async () => {
      const content = [
        SAFARI_HEADER,
        `"Smith, Jones & Co",https://smith.example/,sam.k,${firstPassword},,`,
        `"Bank, savings, joint",https://bank.example/,sam.k,${secondPassword},,`,
      ].join('\n');
      await chooseFile(await launchEmptyApp(), { name: 'Passwords.csv', content });

      await confirmImport();

      expect(screen.getByText('Smith, Jones & Co')).toBeOnTheScreen();
      expect(screen.getByText('Bank, savings, joint')).toBeOnTheScreen();
    });
  });

  describe('4. Breached password', () => {
    it('shows Breached ×52 on the first item', async () => {
      const adapters = await launchEmptyApp();
      adapters.breachSource.setBreachCount('password1', 52);

      await importChromeExport(adapters, buildChromeRows([firstPassword, secondPassword, 'password1']));

      expect(getQueueRow('Cedar')).toHaveTextContent(/Breached ×52/);
      expect(listQueueNames()[0]).toBe('Cedar');
    });
  });

  describe('5. Reuse', () => {
    const rows = buildChromeRows(['Summer2024', 'Summer2024', firstPassword]);

    it('shows Reused ×1 on both credentials', async () => {
      await importChromeExport(await launchEmptyApp(), rows);

      expect(getQueueRow('Alder')).toHaveTextContent(/Reused ×1/);
      expect(getQueueRow('Birch')).toHaveTextContent(/Reused ×1/);
    });

    it('removes Reused from the other credential once one is updated', async () => {
      await importChromeExport(await launchEmptyApp(), rows);

      await openQueueRow('Alder');
      await copyAndMarkAsUpdated();
      await pressButton('Back to queue');

      expect(getQueueRow('Birch')).not.toHaveTextContent(/Reused/);
    });
  });

  describe('6. Offline audit', () => {
    async function importOffline(): Promise<FakeAdapters> {
      const adapters = await launchEmptyApp();
      adapters.networkMonitor.setOnline(false);
      adapters.breachSource.setBreachCount('password1', 52);
      await importChromeExport(adapters, buildChromeRows(['password1', 'password1', firstPassword]));
      return adapters;
    }

    it('shows the weak, short and reuse flags', async () => {
      await importOffline();

      expect(getQueueRow('Alder')).toHaveTextContent(/Reused ×1.*Weak.*Short/);
    });

    it('leaves every breach check pending, with no request', async () => {
      const adapters = await importOffline();

      const { credentials } = await reopenVault(adapters);
      expect(credentials.map(({ checks }) => checks.breachState)).toEqual(['pending', 'pending', 'pending']);
      expect(adapters.breachSource.getRequestedPrefixes()).toEqual([]);
    });

    it('fills in the breach counts when the banner retries online', async () => {
      const { networkMonitor } = await importOffline();
      networkMonitor.setOnline(true);

      await pressButton('Retry breach check');

      expect(getQueueRow('Alder')).toHaveTextContent(/Breached ×52/);
      expect(queryButton('Retry breach check')).toBeNull();
    });
  });
});

describe('3. Unknown file', () => {
  const file = { name: 'other.csv', content: 'a,b\n1,2\n' };

  it('shows "Unrecognised file format"', async () => {
    await chooseFile(await launchEmptyApp(), file);

    expect(getHeading('Unrecognised file format')).toBeOnTheScreen();
  });

  it('saves nothing', async () => {
    const adapters = await launchEmptyApp();

    await chooseFile(adapters, file);

    expect(adapters.storage.getEntries()).toEqual({});
  });
});
