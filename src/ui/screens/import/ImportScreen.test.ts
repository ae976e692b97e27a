import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { Platform } from 'react-native';
import { launchEmptyApp } from '../../../../test/app/renderApp';
import { getButton, getHeading, listAnnouncements, listQueueNames } from '../../../../test/app/screenQueries';
import {
  chooseChromeExport,
  chooseFile,
  confirmImport,
  pressButton,
  selectOption,
} from '../../../../test/app/userSteps';
import { CHROME_HEADER, encodeLines, encodeText, SAFARI_HEADER } from '../../../../test/fixtures/exportFiles';

const NEW_ROW = 'Alder,https://alder.example/,sam.k,sunshine,';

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
