import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchRefresh, pressButtons } from '../../../../test/app/refreshSteps';
import { restartApp } from '../../../../test/app/renderApp';
import { APP_CREDENTIAL, BANK, buildNamedCredential } from '../../../../test/app/sampleCredentials';
import {
  getHeading,
  getShownPassword,
  listAnnouncements,
  queryButton,
} from '../../../../test/app/screenQueries';
import { advanceClock, enterText, openQueueRow, pressButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';

describe('Copy & Open site', () => {
  it.each([
    ['https://shop.example/login', 'shop.example', 'https://shop.example/login'],
    ['https://shop.example/checkout/pay', 'shop.example', 'https://shop.example/'],
    [
      'https://accounts.google.com/',
      'myaccount.google.com',
      'https://myaccount.google.com/signinoptions/password',
    ],
    [
      'https://secure.customer-self-service.eu-west.shop.example/',
      '…eu-west.shop.example',
      'https://secure.customer-self-service.eu-west.shop.example/',
    ],
  ])('for %s shows %s, copies and opens %s', async (url, expectedHost, expectedUrl) => {
    const { clipboard, urlOpener } = await launchRefresh([
      buildNamedCredential('Shop', { url, password: 'zq4kd' }),
    ]);
    expect(screen.getByText(expectedHost)).toBeOnTheScreen();

    await pressButton('Copy & Open site');

    expect(clipboard.getText()).toBe(getShownPassword());
    expect(urlOpener.getOpenedUrls()).toEqual([expectedUrl]);
  });
});

describe('a credential with a website', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchRefresh([BANK]);
  });

  it('says to sign in with the old password', () => {
    expect(screen.getByText('Sign in with your old password.')).toBeOnTheScreen();
  });

  it('copies and opens nothing when the save fails', async () => {
    adapters.storage.failWrites();

    await pressButton('Copy & Open site');

    expect(adapters.clipboard.getText()).toBe('');
    expect(adapters.urlOpener.getOpenedUrls()).toEqual([]);
  });

  it('opens nothing and does not say Copied when the clipboard write fails', async () => {
    adapters.clipboard.failWrites();

    await pressButton('Copy & Open site');

    expect(screen.getByText('Not copied')).toBeOnTheScreen();
    expect(screen.queryByText('Copied')).toBeNull();
    expect(adapters.urlOpener.getOpenedUrls()).toEqual([]);
  });

  it('says so when no browser opens', async () => {
    adapters.urlOpener.setHasBrowser(false);

    await pressButton('Copy & Open site');

    expect(screen.getByText(/^Couldn’t open the site/)).toBeOnTheScreen();
  });

  describe('Need help signing in?', () => {
    beforeEach(() => pressButton('Need help signing in?'));

    it.each([
      [/^Copy username/, 'sam.k'],
      [/^Copy current password/, BANK.password],
    ])('%s copies %s', async (buttonName, expectedText) => {
      await pressButton(buttonName);

      expect(adapters.clipboard.getText()).toBe(expectedText);
      expect(screen.getByText('Copied')).toBeOnTheScreen();
    });

    it.each([
      [/^Open the saved address/, 'https://northbank.example/login'],
      [/^Try its change-password page/, 'https://northbank.example/.well-known/change-password'],
    ])('%s opens %s and leaves the clipboard unchanged', async (buttonName, expectedUrl) => {
      adapters.clipboard.copyFromOtherApp('other text');

      await pressButton(buttonName);

      expect(adapters.urlOpener.getOpenedUrls()).toEqual([expectedUrl]);
      expect(adapters.clipboard.getText()).toBe('other text');
    });

    it('explains Forgot password', () => {
      expect(screen.getByText(/^Choose “Forgot password”/)).toBeOnTheScreen();
    });
  });

  describe('after the copy', () => {
    beforeEach(() => pressButton('Copy & Open site'));

    it('announces the copy', () => {
      expect(listAnnouncements()).toEqual(['New password copied']);
    });

    it.each([
      [15_000, 'Clears in 45 s'],
      [60_000, Platform.select({ android: 'Clipboard cleared', default: 'Copy expired' })],
    ])('after %i ms shows "%s"', async (durationMs, expectedText) => {
      await advanceClock(adapters, durationMs);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('continues the countdown after a restart', async () => {
      await advanceClock(adapters, 20_000);

      await restartApp(adapters);
      await openQueueRow('Northbank');

      expect(screen.getByText('Clears in 40 s')).toBeOnTheScreen();
    });

    it('notes only on Android that the clipboard clears on return', () => {
      const expectedCount = Platform.select({ android: 1, default: 0 });

      expect(screen.queryAllByText(/the clipboard clears when you come back/)).toHaveLength(expectedCount);
    });

    it('says that other text replaced the password', async () => {
      await pressButtons('Need help signing in?', /^Copy current password/, 'Close');

      expect(screen.getByText('Other text was copied')).toBeOnTheScreen();
    });

    it('copies the same password again, also with a full disk', async () => {
      adapters.clipboard.copyFromOtherApp('other text');
      adapters.storage.failWrites();

      await pressButton('Copy again');

      expect(adapters.clipboard.getText()).toBe(getShownPassword());
    });

    it('leaves the clipboard unchanged on Open site', async () => {
      adapters.clipboard.copyFromOtherApp('other text');

      await pressButton('Open site');

      expect(adapters.clipboard.getText()).toBe('other text');
      expect(adapters.urlOpener.getOpenedUrls()).toHaveLength(2);
    });
  });
});

describe('a credential without a website', () => {
  it.each([
    ['', 'No website saved'],
    ['javascript:alert(1)', 'No website saved'],
    [APP_CREDENTIAL.savedLogins[0]!.url, 'Change it in the Streamly app'],
  ])('with the URL "%s" says "%s"', async (url, expectedTitle) => {
    await launchRefresh([buildNamedCredential('Streamly', { url })]);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(queryButton(/Open site/)).toBeNull();
  });

  it('copies the password of an app and opens nothing', async () => {
    const { clipboard, urlOpener } = await launchRefresh([APP_CREDENTIAL]);

    await pressButton('Copy new password');

    expect(clipboard.getText()).toBe(getShownPassword());
    expect(urlOpener.getOpenedUrls()).toEqual([]);
  });

  it('offers to add a website', async () => {
    await launchRefresh([buildNamedCredential('Northbank', { url: '' })]);

    await pressButton('Add a website');
    await enterText('Website', 'northbank.example');
    await pressButton('Save');

    expect(screen.getByText('northbank.example')).toBeOnTheScreen();
  });
});

it('replaces the sign-in instruction while a reset email is awaited', async () => {
  const adapters = await launchRefresh([BANK]);
  await pressButtons('I can’t change it', /^Waiting for a reset email/);

  await restartApp(adapters);
  await openQueueRow('Northbank');

  expect(screen.getByText('Open the link in the reset email.')).toBeOnTheScreen();
});

it('shows the reset email reminder when the password is already copied', async () => {
  const adapters = await launchRefresh([BANK]);
  await pressButtons('Copy & Open site', 'I can’t change it', /^Waiting for a reset email/);

  await restartApp(adapters);
  await openQueueRow('Northbank');

  expect(screen.getByText(/^You were waiting for a reset email/)).toBeOnTheScreen();
});
