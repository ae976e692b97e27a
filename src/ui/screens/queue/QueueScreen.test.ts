import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import {
  BANK,
  buildNamedCredential,
  REFRESHED_CREDENTIAL,
  SHOP,
} from '../../../../test/app/sampleCredentials';
import {
  getButton,
  getHeading,
  getQueueRow,
  isPrivateField,
  listAnnouncements,
  listQueueNames,
  queryButton,
} from '../../../../test/app/screenQueries';
import {
  copyAndMarkAsUpdated,
  enterText,
  importChromeExport,
  openQueueRow,
  pressButton,
  runRowAction,
  selectOption,
} from '../../../../test/app/userSteps';
import { buildSavedLogin, KEPT_STATUS, SKIPPED_STATUS } from '../../../../test/fixtures/buildCredential';
import * as siteIconModule from '../../features/SiteIcon';

const SEARCH_LABEL = 'Search sites and usernames';
const SKIPPED_CREDENTIAL = buildNamedCredential('Airline', {
  password: 'k2j9d8s7f6g5h4',
  status: SKIPPED_STATUS,
});

describe('rows', () => {
  it('reads the name, status, username and badges to a screen reader', async () => {
    await launchApp([buildNamedCredential('Northbank', { password: 'password1', breachCount: 52_300_000 })]);

    expect(getQueueRow('Northbank')).toHaveAccessibleName(
      'Northbank, To do, sam.k, Breached ×52M, Weak, Short, No special',
    );
  });

  it.each([
    ['to-do', 'Northbank', 'Copy & Open site'],
    ['skipped', 'Airline', 'Copy & Open site'],
    ['done', 'Railway', 'Show password'],
  ])('opens the screen of a %s credential', async (_status, name, expectedButton) => {
    await launchApp([BANK, SKIPPED_CREDENTIAL, REFRESHED_CREDENTIAL]);

    await openQueueRow(name);

    expect(getButton(expectedButton)).toBeOnTheScreen();
  });

  it.each([
    ['to-do', 'Northbank', ['Skip', 'Delete']],
    ['done', 'Railway', ['Delete']],
  ])('offers the actions of a %s credential without a swipe', async (_status, name, expectedLabels) => {
    await launchApp([BANK, REFRESHED_CREDENTIAL]);

    expect(getQueueRow(name).props.accessibilityActions).toMatchObject(
      expectedLabels.map((label) => ({ label })),
    );
  });

  it('counts the addresses of an account', async () => {
    const savedLogins = ['a', 'b'].map((label) =>
      buildSavedLogin({ url: `https://${label}.northbank.example/` }),
    );
    await launchApp([{ ...BANK, savedLogins }]);

    expect(getQueueRow('Northbank')).toHaveTextContent(/2 addresses$/);
  });

  it('says why a credential is reopened', async () => {
    await launchApp([{ ...BANK, status: KEPT_STATUS }]);

    expect(getQueueRow('Northbank')).toHaveTextContent(/To do.*Back because it was found in a leak/);
  });

  it('shortens a long host at its start', async () => {
    const host = `${'portal.'.repeat(12)}trailhead.example`;
    await launchApp([buildNamedCredential(host, { url: `https://${host}/` })]);

    expect(screen.getByText(/^…(portal\.)*trailhead\.example$/)).toBeOnTheScreen();
  });

  it('skips a credential', async () => {
    await launchApp([BANK]);

    await runRowAction('Northbank', 'skip');

    expect(getQueueRow('Northbank')).toHaveTextContent(/Skipped/);
  });

  it('has no Skip or Delete button before a swipe', async () => {
    await launchApp([BANK]);

    expect(queryButton(/^(Skip|Delete)$/)).toBeNull();
  });

  it('deletes a credential and announces it', async () => {
    await launchApp([BANK, SHOP]);

    await runRowAction('Northbank', 'delete');

    expect(listQueueNames()).toEqual(['Shopwell']);
    expect(listAnnouncements()).toEqual(['Northbank deleted']);
  });

  it.each(['skip', 'delete'] as const)('restores the only credential on Undo of %s', async (actionName) => {
    await launchApp([BANK]);
    await runRowAction('Northbank', actionName);

    await pressButton('Undo');

    expect(getQueueRow('Northbank')).toHaveTextContent(/To do/);
  });

  it('undoes two consecutive deletions', async () => {
    await launchApp([BANK, SHOP, SKIPPED_CREDENTIAL]);
    await runRowAction('Northbank', 'delete');
    await runRowAction('Shopwell', 'delete');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(listQueueNames()).toEqual(['Northbank', 'Shopwell', 'Airline']);
  });

  it('asks before deleting a password that exists only in this app', async () => {
    await launchApp([REFRESHED_CREDENTIAL]);

    await runRowAction('Railway', 'delete');

    expect(screen.getByText('1 new password exists only in this app')).toBeOnTheScreen();
    expect(listQueueNames()).toEqual(['Railway']);
  });

  it('keeps the row and says so when the save fails', async () => {
    const { storage } = await launchApp([BANK]);
    storage.failWrites();

    await runRowAction('Northbank', 'delete');

    expect(screen.getByText(/^Couldn’t save, so nothing changed/)).toBeOnTheScreen();
    expect(listQueueNames()).toEqual(['Northbank']);
  });
});

describe('filters and search', () => {
  beforeEach(() => launchApp([REFRESHED_CREDENTIAL, SKIPPED_CREDENTIAL, SHOP, BANK]));

  it('opens on All, by risk, with done credentials last', () => {
    expect(listQueueNames()).toEqual(['Northbank', 'Shopwell', 'Airline', 'Railway']);
  });

  it.each([
    ['To do', ['Northbank', 'Shopwell']],
    ['Skipped', ['Airline']],
    ['Done', ['Railway']],
  ])('filters by %s', async (filter, expectedNames) => {
    await selectOption(new RegExp(`^${filter}`));

    expect(listQueueNames()).toEqual(expectedNames);
  });

  it.each([
    ['site name', 'NORTH', ['Northbank']],
    ['username', 'kim.', ['Shopwell']],
    ['several words', 'north bank sam', ['Northbank']],
    ['URL', 'https://northbank.example/login', ['Northbank']],
  ])('searches by %s', async (_field, query, expectedNames) => {
    await enterText(SEARCH_LABEL, query);

    expect(listQueueNames()).toEqual(expectedNames);
  });

  it('counts the matches in each filter', async () => {
    await enterText(SEARCH_LABEL, 'northbank');

    expect(screen.getByLabelText('Filter')).toHaveTextContent('All1To do1Skipped0Done0');
  });

  it('links an empty filter to the filter that has the matches', async () => {
    await enterText(SEARCH_LABEL, 'northbank');
    await selectOption(/^Skipped/);

    await pressButton('Show 1 match');

    expect(screen.getByRole('radio', { name: /^To do/ })).toBeChecked();
    expect(listQueueNames()).toEqual(['Northbank']);
  });

  it('does not match a password', async () => {
    await enterText(SEARCH_LABEL, SHOP.password);

    expect(getHeading('No matches')).toBeOnTheScreen();
  });

  it.each(['Clear search', 'Show all logins'])('lists every credential after %s', async (buttonName) => {
    await enterText(SEARCH_LABEL, 'no such site');

    await pressButton(buttonName);

    expect(listQueueNames()).toHaveLength(4);
  });

  it('disables autocorrection in the search field', () => {
    expect(isPrivateField(SEARCH_LABEL)).toBe(true);
  });
});

describe('after a merge', () => {
  it('has no query and no filter', async () => {
    const adapters = await launchApp([BANK]);
    await enterText(SEARCH_LABEL, 'northbank');
    await selectOption(/^Skipped/);

    await importChromeExport(adapters, ['Shopwell,https://shopwell.example/,kim,zq4kd']);

    expect(listQueueNames()).toEqual(['Northbank', 'Shopwell']);
  });
});

describe('the credential after a refresh', () => {
  const credentials = [
    buildNamedCredential('Forum', { breachCount: 3, status: SKIPPED_STATUS }),
    SHOP,
    SKIPPED_CREDENTIAL,
  ];

  it.each([
    ['All', 'Shopwell'],
    ['Skipped', 'Airline'],
  ])('from the %s filter is %s', async (filter, expectedName) => {
    await launchApp(credentials);
    await selectOption(new RegExp(`^${filter}`));
    await openQueueRow('Forum');

    await copyAndMarkAsUpdated();

    expect(getHeading(expectedName)).toBeOnTheScreen();
  });
});

describe('empty filters', () => {
  it.each([
    ['To do', REFRESHED_CREDENTIAL, 'Nothing to do'],
    ['Skipped', BANK, 'Nothing skipped'],
    ['Done', BANK, 'Nothing done yet'],
  ])('explains an empty %s filter', async (filter, credential, expectedTitle) => {
    await launchApp([credential]);

    await selectOption(new RegExp(`^${filter}`));

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });
});

describe('with 2,000 credentials', () => {
  const credentials = Array.from({ length: 2_000 }, (_, index) =>
    buildNamedCredential(`Site${1000 + index}`),
  );

  afterEach(() => jest.restoreAllMocks());

  it('mounts only the rows near the screen', async () => {
    await launchApp(credentials);

    expect(listQueueNames()[0]).toBe('Site1000');
    expect(listQueueNames().length).toBeLessThan(40);
  });

  it('re-renders only the row that changed', async () => {
    // Each render of a row renders its icon once. The plan is empty, so the stage card has no icons.
    const siteIcon = jest.spyOn(siteIconModule, 'SiteIcon');
    await launchApp(credentials);
    siteIcon.mockClear();

    await runRowAction('Site1003', 'skip');

    expect(siteIcon.mock.calls.map(([{ item }]) => item.displayName)).toEqual(['Site1003']);
  });
});
