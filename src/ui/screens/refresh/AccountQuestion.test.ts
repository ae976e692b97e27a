import { screen } from '@testing-library/react-native';
import {
  launchRefresh,
  pressButtons,
  readStoredCredential,
  toggleCheckbox,
} from '../../../../test/app/refreshSteps';
import { buildNamedCredential, SHOP } from '../../../../test/app/sampleCredentials';
import { getHeading, getShownPassword, listShownPasswords } from '../../../../test/app/screenQueries';
import { copyAndMarkAsUpdated, openQueueRow, pressButton } from '../../../../test/app/userSteps';
import { buildRefreshedCredential } from '../../../../test/fixtures/buildCredential';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';

const QUESTION = 'Is this one account?';
const OLD_PASSWORD = 'Tabby1958!';

function buildShopCredential(label: string, password = OLD_PASSWORD) {
  return buildNamedCredential(`Shop ${label}`, { url: `https://${label}.riverside.example/`, password });
}

const WWW = buildShopCredential('www');
const SIGN_IN = buildShopCredential('login');
const MOBILE = buildShopCredential('m');

it('comes before any password is generated', async () => {
  const adapters = await launchRefresh([WWW, SIGN_IN]);

  expect(getHeading(QUESTION)).toBeOnTheScreen();
  expect(listShownPasswords()).toEqual([]);
  expect(await readStoredCredential(adapters, WWW)).toMatchObject({ pendingPassword: null });
});

it('shows all six addresses', async () => {
  const app = buildNamedCredential('Riverside', {
    url: 'android://c2ln@example.riverside.android/',
    password: OLD_PASSWORD,
  });

  await launchRefresh([WWW, SIGN_IN, MOBILE, buildShopCredential('help'), buildShopCredential('pay'), app]);

  expect(screen.getByText(/^This login is for riverside\.example\./)).toBeOnTheScreen();
  expect(
    screen.getAllByRole('checkbox', { name: /^(login|m|help|pay)\.riverside\.example$|^Riverside app$/ }),
  ).toHaveLength(5);
});

it.each([
  ['www.', [WWW, SIGN_IN, MOBILE]],
  ['login.', [SIGN_IN, MOBILE, WWW]],
  ['m.', [MOBILE, WWW, SIGN_IN]],
])('gives the three addresses one password when starting on %s', async (_label, credentials) => {
  const adapters = await launchRefresh(credentials);
  await pressButton('Change these 3 together');
  const password = getShownPassword();

  await copyAndMarkAsUpdated();

  expect((await reopenVault(adapters)).credentials).toMatchObject([{ password, savedLogins: [{}, {}, {}] }]);
});

it('leaves an unselected address as its own account', async () => {
  const adapters = await launchRefresh([WWW, SIGN_IN, MOBILE]);

  await toggleCheckbox('m.riverside.example');
  await pressButton('Change these 2 together');

  expect(screen.getByText('sam.k · saved for 2 addresses')).toBeOnTheScreen();
  expect(await readStoredCredential(adapters, MOBILE)).toMatchObject({ password: OLD_PASSWORD });
});

it('is not asked of the other address after They’re all separate', async () => {
  await launchRefresh([WWW, SIGN_IN]);

  await pressButtons('They’re all separate', 'Back to queue');
  await openQueueRow('Shop login');

  expect(listShownPasswords()).toHaveLength(1);
});

it('is asked again after Undo', async () => {
  await launchRefresh([WWW, SIGN_IN]);

  await pressButtons('Change these 2 together', 'Undo');

  expect(getHeading(QUESTION)).toBeOnTheScreen();
});

it('says so when the combined credential is strong', async () => {
  await launchRefresh([
    buildShopCredential('www', 'Qd4nVu8sX!e2Lm7p'),
    buildShopCredential('m', 'Qd4nVu8sX!e2Lm7p'),
  ]);

  await pressButton('Change these 2 together');

  expect(screen.getByText('This password is already strong')).toBeOnTheScreen();
});

it('does not claim the same password for a shared sign-in that has another', async () => {
  await launchRefresh([
    buildNamedCredential('Apple', { url: 'https://idmsa.apple.com/', password: OLD_PASSWORD }),
    buildNamedCredential('iCloud', { url: 'https://www.icloud.com/', password: 'zq4kd' }),
  ]);

  expect(screen.getByText(/The same username is saved/)).toBeOnTheScreen();
  expect(screen.getByText('Saved with another password')).toBeOnTheScreen();
});

describe('with a match that is already refreshed', () => {
  const REFRESHED = buildRefreshedCredential(OLD_PASSWORD, {
    name: 'Shop m',
    url: 'https://m.riverside.example/',
  });

  it('adopts its password and moves on', async () => {
    const adapters = await launchRefresh([WWW, REFRESHED, SHOP]);

    await pressButton('Use that new password');

    expect(getHeading('Shopwell')).toBeOnTheScreen();
    expect(await readStoredCredential(adapters, WWW)).toMatchObject({
      password: REFRESHED.password,
      pendingPassword: null,
      status: { kind: 'done' },
    });
  });

  it('returns to the question on Undo', async () => {
    await launchRefresh([WWW, REFRESHED, SHOP]);

    await pressButtons('Use that new password', 'Undo');

    expect(getHeading(QUESTION)).toBeOnTheScreen();
  });
});
