import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, runAndSettle } from '../../../../test/app/renderApp';
import { buildNamedCredential } from '../../../../test/app/sampleCredentials';
import { getButton, getHeading, listQueueNames } from '../../../../test/app/screenQueries';
import { enterText, openDetail, pressButton, selectOption } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { buildRefreshedCredential, SKIPPED_STATUS } from '../../../../test/fixtures/buildCredential';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import type { Credential } from '../../../domain/credential/credential';

const PASSWORD = 'Summer2024';
const SHOP = buildNamedCredential('Shop', { password: PASSWORD });
const MOBILE_SHOP = buildNamedCredential('Mobile', { url: 'https://m.shop.example/', password: PASSWORD });
const FORUM = buildNamedCredential('Forum', { password: PASSWORD });

async function launchShopDetail(otherCredentials: Credential[]): Promise<FakeAdapters> {
  const adapters = await launchApp([SHOP, ...otherCredentials]);
  await openDetail('Shop');
  return adapters;
}

/** Returns the hosts of each stored credential. */
async function listStoredAccounts(adapters: FakeAdapters): Promise<string[]> {
  const { credentials } = await reopenVault(adapters);
  return credentials.map(({ savedLogins }) => savedLogins.map(({ host }) => host).join(' ')).sort();
}

const getCheckbox = (name: RegExp) => screen.getByRole('checkbox', { name });

describe('a row', () => {
  it('opens its credential and combines nothing', async () => {
    const adapters = await launchShopDetail([FORUM]);

    await pressButton(/forum\.example/);

    expect(getHeading('Forum')).toBeOnTheScreen();
    expect(await listStoredAccounts(adapters)).toEqual(['forum.example', 'shop.example']);
  });

  it('leads to the refresh of its own credential', async () => {
    await launchShopDetail([FORUM]);
    await pressButton(/forum\.example/);

    await pressButton('Refresh this password');

    expect(getHeading('Forum')).toBeOnTheScreen();
    expect(getButton('Copy & Open site')).toBeOnTheScreen();
  });
});

it('does not continue the list of an earlier refresh from the Detail of another credential', async () => {
  await launchApp([
    { ...SHOP, status: SKIPPED_STATUS },
    FORUM,
    buildNamedCredential('News', { password: 'zq4kd' }),
  ]);
  await selectOption(/^Skipped/);
  await openDetail('Shop');
  await pressButton(/forum\.example/);
  await pressButton('Refresh this password');

  await pressButton('Skip for now');

  expect(getHeading('News')).toBeOnTheScreen();
});

describe('combining', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchShopDetail([FORUM, MOBILE_SHOP]);
    await pressButton(/^Combine as one account/);
  });

  it('lists the plausible match first, and selects only that one', () => {
    const [firstRow, secondRow] = screen.getAllByRole('checkbox');

    expect(firstRow).toHaveTextContent(/^m\.shop\.example/);
    expect(firstRow).toBeChecked();
    expect(secondRow).not.toBeChecked();
  });

  it('stores the selected credentials as one', async () => {
    await pressButton('Combine');

    expect(await listStoredAccounts(adapters)).toEqual(['forum.example', 'shop.example m.shop.example']);
  });

  it('combines a credential of another site on request', async () => {
    await runAndSettle(() => fireEvent.press(getCheckbox(/^forum\.example/)));

    await pressButton('Combine');

    expect(screen.getByText(/^3 saved logins/)).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    await pressButton('Combine');

    await pressButton('Undo');

    expect(await listStoredAccounts(adapters)).toEqual(['forum.example', 'm.shop.example', 'shop.example']);
  });
});

it('names the credential whose password the account gets', async () => {
  await launchShopDetail([buildRefreshedCredential(PASSWORD, { url: 'https://m.shop.example/' })]);

  await pressButton(/^Combine as one account/);

  expect(screen.getByText(/gets the password that you set here for m\.shop\.example/)).toBeOnTheScreen();
});

it('closes the screens of a credential that was absorbed', async () => {
  await launchShopDetail([MOBILE_SHOP]);
  await pressButton(/m\.shop\.example/);
  await pressButton(/^Combine as one account/);
  await pressButton('Combine');

  await pressButton('Back');

  expect(listQueueNames()).toEqual(['Mobile']);
});

describe('with many credentials that share the password', () => {
  beforeEach(() =>
    launchShopDetail(
      Array.from({ length: 30 }, (_, index) => buildNamedCredential(`Site${index}`, { password: PASSWORD })),
    ),
  );

  it('opens the whole list', async () => {
    await pressButton('See all with this password');

    expect(screen.getAllByTestId('queue-row').length).toBeGreaterThan(4);
  });

  it('finds an unlisted credential to combine', async () => {
    await pressButton(/^Combine as one account/);

    await enterText('Find a login', 'site29');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/^site29\.example/);
  });
});
