import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, runAndSettle } from '../../../../test/app/renderApp';
import { APP_LOGIN, BANK, INTERRUPTED_LOGIN } from '../../../../test/app/sampleLogins';
import {
  getHeading,
  getShownPassword,
  isPrivateField,
  listAnnouncements,
  queryButton,
} from '../../../../test/app/screenQueries';
import {
  advanceClock,
  copyAndMarkAsUpdated,
  enterText,
  openQueueRow,
  pressButton,
  pressLastButton,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import type { Credential } from '../../../domain/credential/credential';

describe('a login with a website', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchApp([BANK]);
    await openQueueRow('Northbank');
  });

  it.each([
    ['Copy & Open site', 'https://northbank.example/login'],
    ['Try the site’s change-password page', 'https://northbank.example/.well-known/change-password'],
  ])('copies the shown password on "%s" and opens %s', async (buttonName, expectedUrl) => {
    await pressButton(buttonName);

    expect(adapters.clipboard.getText()).toBe(getShownPassword());
    expect(adapters.urlOpener.getOpenedUrls()).toEqual([expectedUrl]);
  });

  it('copies and opens nothing when the save fails', async () => {
    adapters.storage.failWrites();

    await pressButton('Copy & Open site');

    expect(adapters.clipboard.getText()).toBe('');
    expect(adapters.urlOpener.getOpenedUrls()).toEqual([]);
  });

  it('says so when no browser opens', async () => {
    adapters.urlOpener.setHasBrowser(false);

    await pressButton('Copy & Open site');

    expect(screen.getByText(/^Couldn’t open the site/)).toBeOnTheScreen();
  });

  it.each([
    ['Copy username', BANK.username],
    ['Copy current password', BANK.password],
  ])('offers %s', async (buttonName, expectedText) => {
    await pressButton(buttonName);

    expect(adapters.clipboard.getText()).toBe(expectedText);
  });

  describe('after the copy', () => {
    beforeEach(() => pressButton('Copy & Open site'));

    it('announces the copy', () => {
      expect(listAnnouncements()).toEqual([expect.stringMatching(/copied/i)]);
    });

    it.each([
      [0, 'Clears in 60 s'],
      [15_000, 'Clears in 45 s'],
      [60_000, 'Clipboard cleared'],
    ])('after %i ms shows "%s"', async (durationMs, expectedText) => {
      await advanceClock(adapters, durationMs);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('notes only on Android that the clipboard clears on return', () => {
      const expectedCount = Platform.select({ android: 1, default: 0 });

      expect(screen.queryAllByText(/the clipboard clears when you come back/)).toHaveLength(expectedCount);
    });

    it('copies the same password again', async () => {
      const expectedPassword = adapters.clipboard.getText();
      await pressButton('Copy current password');

      await pressButton('Copy again');

      expect(adapters.clipboard.getText()).toBe(expectedPassword);
    });
  });

  describe('Use my own', () => {
    const ownPassword = ' chosen “elsewhere” 42 ';

    beforeEach(() => pressButton('Use my own'));

    it('stores the exact text', async () => {
      await enterText('New password', ownPassword);
      await pressButton('Use this password');

      await copyAndMarkAsUpdated();

      expect((await reopenVault(adapters)).credentials).toMatchObject([{ password: ownPassword }]);
    });

    it('refuses the current password', async () => {
      await enterText('New password', BANK.password);

      await pressButton('Use this password');

      expect(screen.getByText('That’s the current password. Enter the new one.')).toBeOnTheScreen();
    });

    it('retains the typed text when the sheet is dismissed', async () => {
      await enterText('New password', ownPassword);

      await runAndSettle(() => fireEvent(screen.getByLabelText('Use my own'), 'requestClose'));

      expect(screen.getByLabelText('New password').props.value).toBe(ownPassword);
    });

    it('disables autocorrection', () => {
      expect(isPrivateField('New password')).toBe(true);
    });
  });
});

describe('The site rejected it', () => {
  async function rejectPassword(passwordPolicy: Credential['passwordPolicy']): Promise<FakeAdapters> {
    const adapters = await launchApp([{ ...INTERRUPTED_LOGIN, passwordPolicy }]);
    await openQueueRow('Gymnasium');
    await pressButton('The site rejected it');
    return adapters;
  }

  it.each([
    ['12 characters with "!"', null, /^(?=.*!)[A-Za-z\d!]{12}$/],
    ['12 letters and digits', { maxLength: 12, symbols: '!' }, /^[A-Za-z\d]{12}$/],
  ])('offers %s after the policy %j', async (_description, policy, expectedPattern) => {
    await rejectPassword(policy);

    expect(getShownPassword()).toMatch(expectedPattern);
  });

  it('follows the rules that the user enters after the last candidate', async () => {
    await rejectPassword({ maxLength: 12, symbols: '' });

    await pressButton('Decrease maximum length');
    await enterText('Allowed symbols', '% &');
    await pressButton('Make a password that fits');

    expect(getShownPassword()).toMatch(/^(?=.*[%&])[A-Za-z\d%&]{11}$/);
  });

  it('returns to the generator settings on request', async () => {
    await rejectPassword(null);

    await pressButton('Site rules');
    await pressButton('Go back to my generator settings');

    expect(getShownPassword()).toHaveLength(20);
  });

  it('keeps the rejected password retrievable', async () => {
    const { clipboard } = await rejectPassword(null);

    await pressButton('See the passwords you tried before');
    await pressLastButton('Copy password');

    expect(clipboard.getText()).toBe(INTERRUPTED_LOGIN.pendingPassword?.value);
  });
});

describe('a login without a website', () => {
  it.each([
    ['', 'No website saved'],
    ['javascript:alert(1)', 'No website saved'],
    [APP_LOGIN.url, 'Change it in the Streamly app'],
  ])('with the URL "%s" says "%s"', async (url, expectedTitle) => {
    await launchApp([{ ...APP_LOGIN, url }]);

    await openQueueRow('Streamly');

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(queryButton(/Open site|change-password page/)).toBeNull();
  });

  it('copies the password of an app login and opens nothing', async () => {
    const { clipboard, urlOpener } = await launchApp([APP_LOGIN]);
    await openQueueRow('Streamly');

    await pressButton('Copy new password');

    expect(clipboard.getText()).toBe(getShownPassword());
    expect(urlOpener.getOpenedUrls()).toEqual([]);
  });

  it('offers to add a website', async () => {
    await launchApp([{ ...BANK, url: '', host: '' }]);
    await openQueueRow('Northbank');

    await pressButton('Add a website');
    await enterText('Website', 'northbank.example');
    await pressButton('Save');

    expect(getHeading('Change it on northbank.example')).toBeOnTheScreen();
  });
});
