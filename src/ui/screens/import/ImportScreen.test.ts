import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { Platform } from 'react-native';
import { launchApp, launchEmptyApp } from '../../../../test/app/renderApp';
import { BANK, REFRESHED_LOGIN, SHOP } from '../../../../test/app/sampleLogins';
import {
  getButton,
  getHeading,
  getQueueRow,
  listAnnouncements,
  listQueueNames,
} from '../../../../test/app/screenQueries';
import {
  chooseChromeExport,
  chooseFile,
  confirmImport,
  pressButton,
  selectOption,
} from '../../../../test/app/userSteps';
import { CHROME_HEADER, encodeLines, encodeText, SAFARI_HEADER } from '../../../../test/fixtures/exportFiles';

const NEW_ROW = 'Alder,https://alder.example/,sam.k,sunshine,';
const ROW_WITHOUT_PASSWORD = 'Birch,https://birch.example/,sam.k,,';
const DUPLICATE_ROW = 'Northbank,https://northbank.example/,SAM.K,password1,';
const STALE_ROW = 'Railway,https://railway.example/,sam.k,Winter2023,';

describe('export steps on Welcome', () => {
  beforeEach(launchEmptyApp);

  it.each([
    ['Safari', 'On your phone', /Settings › Apps › Safari/],
    ['Safari', 'On a computer', /Export All Passwords to File/],
    ['Chrome', 'On your phone', Platform.select({ ios: /^Export data$/, default: /^Export passwords$/ })],
    ['Chrome', 'On a computer', /Download file/],
  ])('shows the steps for %s, %s', async (browser, device, expectedStep) => {
    await selectOption(browser);
    await selectOption(device);

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('starts with the browser of the platform', () => {
    const name = Platform.select({ ios: 'Safari', default: 'Chrome' });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });
});

describe('choosing a file', () => {
  it('offers to choose again after the picker is cancelled', async () => {
    await launchEmptyApp();

    await pressButton('Import CSV');

    expect(getButton('Choose a file')).toBeEnabled();
  });

  it.each([
    ['This file is empty', { name: 'a.csv', content: '' }],
    ['No passwords in this file', { name: 'a.csv', content: CHROME_HEADER }],
    ['This file is too large', { name: 'a.csv', content: CHROME_HEADER, byteCount: 5 * 1024 * 1024 + 1 }],
    ['The file could not be opened', { name: 'a.csv', content: CHROME_HEADER, isUnreadable: true }],
    ['No passwords in this ZIP', { name: 'a.zip', content: zipSync({ 'History.json': encodeText('[]') }) }],
  ])('shows and announces the error card "%s"', async (expectedTitle, file) => {
    await chooseFile(await launchEmptyApp(), file);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([expect.stringContaining(expectedTitle)]);
  });

  it('previews another file after an error', async () => {
    const adapters = await launchEmptyApp();
    await chooseFile(adapters, { name: 'empty.csv', content: '' });
    adapters.filePicker.setNextFile({ name: 'second.csv', content: encodeLines(CHROME_HEADER, NEW_ROW) });

    await pressButton('Choose another file');

    expect(screen.getByText('1 row found in second.csv')).toBeOnTheScreen();
  });

  it('imports the passwords of a Safari ZIP', async () => {
    const member = encodeLines(SAFARI_HEADER, 'Alder,https://alder.example/,sam.k,sunshine,,');
    await chooseFile(await launchEmptyApp(), {
      name: 'Safari.zip',
      content: zipSync({ 'Contraseñas.csv': member }),
    });

    await confirmImport();

    expect(listQueueNames()).toEqual(['Alder']);
  });
});

describe('first preview', () => {
  it('suggests deleting the exported file', async () => {
    await chooseChromeExport(await launchEmptyApp(), [NEW_ROW]);

    expect(screen.getByText(/Delete the exported file afterwards/)).toBeOnTheScreen();
  });

  it('does not offer Replace all', async () => {
    await chooseChromeExport(await launchEmptyApp(), [NEW_ROW]);

    expect(screen.queryByRole('radio', { name: /^Replace all/ })).toBeNull();
  });

  it('returns to Welcome on Cancel, with nothing stored', async () => {
    const adapters = await launchEmptyApp();
    await chooseChromeExport(adapters, [NEW_ROW]);

    await pressButton('Cancel');

    expect(getButton('Import CSV')).toBeOnTheScreen();
    expect(adapters.storage.getEntries()).toEqual({});
  });

  it('keeps the preview and says so when the save fails', async () => {
    const adapters = await launchEmptyApp();
    await chooseChromeExport(adapters, [NEW_ROW]);
    adapters.storage.failWrites();

    await pressButton('Import and check');

    expect(screen.getByText('Couldn’t save these logins')).toBeOnTheScreen();
    expect(getButton('Import and check')).toBeEnabled();
  });
});

describe('preview with existing logins', () => {
  beforeEach(async () => {
    const adapters = await launchApp([BANK, SHOP, REFRESHED_LOGIN]);
    await chooseChromeExport(adapters, [NEW_ROW, ROW_WITHOUT_PASSWORD, DUPLICATE_ROW, STALE_ROW]);
  });

  it('accounts for every row', () => {
    expect(screen.getByText('4 rows found in passwords.csv')).toBeOnTheScreen();
    expect(screen.getByText('new login to import').parent).toHaveTextContent(/\D1new login to import/);
    expect(getButton(/^1 skipped/)).toHaveTextContent(/No password saved \(row 3\)/);
    expect(getButton(/^1 duplicate/)).toBeOnTheScreen();
    expect(getButton(/^1 out of date in your browser/)).toBeOnTheScreen();
  });

  it.each([
    ['skipped', /^Row 3/, /No password saved/],
    ['duplicate', /^Row 4/, /Already here, no change/],
    ['out of date', /^Row 5/, /Keeps its newer password/],
  ])('lists the %s row with its number and reason', async (group, expectedRow, expectedReason) => {
    await pressButton(new RegExp(`^1 ${group}`));

    expect(screen.getByText(expectedRow)).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('merges by default', async () => {
    await confirmImport();

    expect(listQueueNames().sort()).toEqual(['Alder', 'Northbank', 'Railway', 'Shopwell']);
  });

  describe('Replace all', () => {
    beforeEach(async () => {
      await selectOption(/^Replace all/);
      await pressButton('Import and check');
    });

    async function confirmReplacement(): Promise<void> {
      await pressButton('Replace and check');
      await pressButton('Start fixing now');
    }

    it('says how many passwords exist only in this app', () => {
      expect(screen.getByText('1 new password exists only in this app')).toBeOnTheScreen();
    });

    it('retains only the refreshed login by default', async () => {
      await confirmReplacement();

      expect(listQueueNames().sort()).toEqual(['Alder', 'Northbank', 'Railway']);
      expect(getQueueRow('Railway')).toHaveTextContent(/Done/);
    });

    it('replaces the refreshed login on request', async () => {
      await selectOption(/^Remove them too/);

      await confirmReplacement();

      expect(getQueueRow('Railway')).toHaveTextContent(/To do/);
    });
  });
});
