import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import { getButton } from '../../../../test/app/screenQueries';
import { enterText, openQueueRow, pressButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { buildRefreshedCredential, buildSavedLogin } from '../../../../test/fixtures/buildCredential';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import { getLoginFields } from '../../../domain/credential/savedLogins';

const OLD_PASSWORD = 'Winter2023';
const NEW_PASSWORD = 'Qd4nVu8sX!e2Lm7pWz9c';

const CREDENTIAL = buildRefreshedCredential(OLD_PASSWORD, {
  password: NEW_PASSWORD,
  savedLogins: [
    buildSavedLogin({ browserPassword: NEW_PASSWORD }),
    buildSavedLogin({
      source: 'safari',
      url: 'https://www.northbank.example/',
      browserPassword: OLD_PASSWORD,
    }),
  ],
});

let adapters: FakeAdapters;

/** Returns the password and the usernames of each stored credential. */
async function listStoredAccounts(): Promise<string[][]> {
  const { credentials } = await reopenVault(adapters);
  return credentials
    .map(({ password, savedLogins }) => [
      password,
      ...savedLogins.map((login) => getLoginFields(login).username),
    ])
    .sort();
}

beforeEach(async () => {
  adapters = await launchApp([CREDENTIAL]);
  await openQueueRow('Northbank');
});

it('shows whether the source of each saved login is out of date', () => {
  expect(getButton(/^northbank\.example/)).toHaveTextContent(/Saved in Chrome/);
  expect(getButton(/^www\.northbank\.example/)).toHaveTextContent(/Out of date in Safari/);
});

describe('one of several saved logins', () => {
  beforeEach(() => pressButton(/^www\.northbank\.example/));

  it("is separated with its browser's password", async () => {
    await pressButton(/^Separate this login/);

    expect(await listStoredAccounts()).toEqual([
      [NEW_PASSWORD, 'sam.k'],
      [OLD_PASSWORD, 'sam.k'],
    ]);
  });

  it('rejoins the credential on Undo', async () => {
    await pressButton(/^Separate this login/);

    await pressButton('Undo');

    expect(await listStoredAccounts()).toEqual([[NEW_PASSWORD, 'sam.k', 'sam.k']]);
  });

  it.each([
    ['Yes, the same account', [[NEW_PASSWORD, 'sam.k', 'kim']]],
    [
      'No, separate it',
      [
        [NEW_PASSWORD, 'sam.k'],
        [OLD_PASSWORD, 'kim'],
      ],
    ],
  ])('stores a new username after the answer "%s"', async (answer, expectedAccounts) => {
    await enterText('Username', 'kim');
    await pressButton('Save');

    await pressButton(answer);

    expect(await listStoredAccounts()).toEqual(expectedAccounts);
  });

  it('asks whether another site is the same account', async () => {
    await enterText('Website', 'southbank.example');

    await pressButton('Save');

    expect(screen.getByText('Is it still the same account?')).toBeOnTheScreen();
  });

  it.each([
    ['Name', 'Joint account'],
    ['Website', 'https://www.northbank.example/signin'],
  ])('saves the %s "%s" without a question', async (label, text) => {
    await enterText(label, text);

    await pressButton('Save');

    expect(screen.getByText('Changes saved')).toBeOnTheScreen();
  });
});
