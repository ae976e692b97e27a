import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, restartApp, runAndSettle } from '../../../../test/app/renderApp';
import { getHeading, queryButton } from '../../../../test/app/screenQueries';
import { pressButton, selectOption, selectTab } from '../../../../test/app/userSteps';
import {
  buildCredential,
  buildRefreshedCredential,
  buildSavedLogin,
} from '../../../../test/fixtures/buildCredential';
import type { Credential } from '../../../domain/credential/credential';

const BANK = buildRefreshedCredential('old-bank', { name: 'Bank', url: 'https://bank.example/' });
const SHOP = buildRefreshedCredential('old-shop', { name: 'Shop', url: 'https://shop.example/' });
const MAIL = buildCredential({
  password: 'new-mail',
  savedLogins: [
    buildSavedLogin({ name: 'Mail', source: 'chrome', browserPassword: 'new-mail' }),
    buildSavedLogin({ name: 'Mail', source: 'safari', browserPassword: 'old-mail' }),
  ],
});

async function openChecklist(): Promise<void> {
  await selectTab('Settings');
  await pressButton(/^Save updated passwords/);
}

async function launchChecklist(credentials: Credential[]) {
  const adapters = await launchApp(credentials, { isLockEnabled: true });
  await openChecklist();
  return adapters;
}

const getCheckbox = (name: string) => screen.getByRole('checkbox', { name: new RegExp(`^${name}, `) });

function pressCheckbox(name: string, event?: object): Promise<void> {
  return runAndSettle(() => fireEvent.press(getCheckbox(name), event));
}

async function saveFileForChrome(): Promise<void> {
  await pressButton('Save a file for Chrome');
  await pressButton('Choose a folder and save');
}

describe('the checklist', () => {
  it('is empty before a refresh', async () => {
    await launchChecklist([buildCredential()]);

    expect(getHeading('Nothing to bring back yet')).toBeOnTheScreen();
  });

  it.each([
    ['2 may be only on this phone', [BANK, SHOP]],
    ['2 out of date in a browser', [BANK, MAIL]],
  ])('has the headline "%s"', async (headline, credentials) => {
    await launchChecklist(credentials);

    expect(getHeading(headline)).toBeOnTheScreen();
  });

  it('names the browser that is out of date', async () => {
    await launchChecklist([MAIL]);

    expect(screen.getByText('Out of date in Safari')).toBeOnTheScreen();
  });

  it("starts on the import's source", async () => {
    await launchChecklist([BANK]);

    expect(screen.getByRole('radio', { name: 'Chrome' })).toBeChecked();
  });

  it("copies a row's password", async () => {
    const { clipboard } = await launchChecklist([BANK, SHOP]);

    await pressButton(/^Copy password for Shop/);

    expect(clipboard.getText()).toBe(SHOP.password);
  });

  it('retains a confirmation across a restart', async () => {
    const adapters = await launchChecklist([BANK, SHOP]);
    await pressCheckbox('Bank');

    await restartApp(adapters);
    await openChecklist();

    expect(getCheckbox('Bank')).toBeChecked();
  });

  it('reverses a confirmation', async () => {
    await launchChecklist([BANK]);
    await pressCheckbox('Bank');

    await pressCheckbox('Bank');

    expect(getHeading('1 may be only on this phone')).toBeOnTheScreen();
  });

  it('ignores a second tap on the row that moves under the finger', async () => {
    await launchChecklist([BANK, SHOP]);

    await pressCheckbox('Bank', { nativeEvent: { pageX: 40, pageY: 400, timestamp: 1_000 } });
    await pressCheckbox('Shop', { nativeEvent: { pageX: 40, pageY: 400, timestamp: 1_300 } });

    expect(getCheckbox('Shop')).not.toBeChecked();
  });

  it('gives the reason for a row that the file omits', async () => {
    await launchChecklist([{ ...BANK, password: '=1+2' }]);

    expect(screen.getByText('Not in the file: a spreadsheet could run it as a formula')).toBeOnTheScreen();
  });

  it('says that a note with a list is left out', async () => {
    await launchChecklist([buildRefreshedCredential('old', { note: 'Answers:\n- pet: Biscuit' })]);

    expect(screen.getByText(/^Note left out/)).toBeOnTheScreen();
  });
});

describe('saving a file', () => {
  it('warns that it is not encrypted', async () => {
    await launchChecklist([BANK]);

    await pressButton('Save a file for Chrome');

    expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
  });

  it('says where the picker starts on Android only', async () => {
    await launchChecklist([BANK]);

    await pressButton('Save a file for Chrome');

    expect(screen.queryByText(/opens in Documents/) !== null).toBe(Platform.OS === 'android');
  });

  it('names a password that a copy lacks', async () => {
    await launchChecklist([{ ...BANK, password: '=1+2' }, SHOP]);
    await selectOption('Apple Passwords');

    await pressButton('Save a copy to keep');

    expect(screen.getByText(/^Not in the file/).parent).toHaveTextContent(/formulaBank$/);
  });

  it('is not offered when it would be empty', async () => {
    await launchChecklist([{ ...BANK, password: '=1+2' }]);

    await pressButton('Save a file for Chrome');

    expect(queryButton('Choose a folder and save')).toBeNull();
  });

  it('shows a failure', async () => {
    const { fileSaver } = await launchChecklist([BANK]);
    fileSaver.setResult('failed');

    await saveFileForChrome();

    expect(screen.getByText('Couldn’t save the file')).toBeOnTheScreen();
  });
});

describe('after the import in the browser', () => {
  beforeEach(async () => {
    await launchChecklist([BANK, SHOP]);
    await saveFileForChrome();
    await pressButton('I imported the file');
    await pressButton('Yes, Chrome has them');
  });

  it('confirms the rows of the file together', () => {
    expect(getHeading('Your browser is up to date')).toBeOnTheScreen();
  });

  it('offers Undo', async () => {
    await pressButton('Undo');

    expect(getHeading('2 may be only on this phone')).toBeOnTheScreen();
  });

  it('leads to the deletion of the file', async () => {
    await pressButton(/^Delete the file you saved/);

    expect(screen.getByText('Updated passwords 2027-01-10.csv')).toBeOnTheScreen();
  });
});
