import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import { BANK, buildLogin, REFRESHED_LOGIN, SHOP } from '../../../../test/app/sampleLogins';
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
  enterText,
  openQueueRow,
  pressButton,
  runRowAction,
  selectOption,
} from '../../../../test/app/userSteps';
import * as monogramModule from '../../features/Monogram';

const SEARCH_LABEL = 'Search sites and usernames';
const SKIPPED_LOGIN = buildLogin('Airline', { password: 'k2j9d8s7f6g5h4', status: 'skipped' });

describe('rows', () => {
  it('reads the name, status, username and badges to a screen reader', async () => {
    await launchApp([{ ...BANK, breachCount: 52_300_000 }]);

    expect(getQueueRow('Northbank')).toHaveAccessibleName(
      'Northbank, To do, sam.k, Breached ×52M, Weak, Short, No special',
    );
  });

  it.each([
    ['to-do', BANK, 'Copy & Open site'],
    ['skipped', SKIPPED_LOGIN, 'Copy & Open site'],
    ['done', REFRESHED_LOGIN, 'Show password'],
  ])('opens the screen of a %s login', async (_status, login, expectedButton) => {
    await launchApp([login]);

    await openQueueRow(login.name);

    expect(getButton(expectedButton)).toBeOnTheScreen();
  });

  it.each([
    ['to-do', BANK, ['Skip', 'Delete']],
    ['done', REFRESHED_LOGIN, ['Delete']],
  ])('offers the actions of a %s login without a swipe', async (_status, login, expectedLabels) => {
    await launchApp([login]);

    expect(getQueueRow(login.name).props.accessibilityActions).toMatchObject(
      expectedLabels.map((label) => ({ label })),
    );
  });

  it('skips a login', async () => {
    await launchApp([BANK]);

    await runRowAction('Northbank', 'skip');

    expect(getQueueRow('Northbank')).toHaveTextContent(/Skipped/);
  });

  it('has no Skip or Delete button before a swipe', async () => {
    await launchApp([BANK]);

    expect(queryButton(/^(Skip|Delete)$/)).toBeNull();
  });

  it('deletes a login and announces it', async () => {
    await launchApp([BANK, SHOP]);

    await runRowAction('Northbank', 'delete');

    expect(listQueueNames()).toEqual(['Shopwell']);
    expect(listAnnouncements()).toEqual(['Northbank deleted']);
  });

  it.each(['skip', 'delete'] as const)('restores the only login on Undo of %s', async (actionName) => {
    await launchApp([BANK]);
    await runRowAction('Northbank', actionName);

    await pressButton('Undo');

    expect(getQueueRow('Northbank')).toHaveTextContent(/To do/);
  });

  it('asks before deleting a password that exists only in this app', async () => {
    await launchApp([REFRESHED_LOGIN]);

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
  beforeEach(() => launchApp([REFRESHED_LOGIN, SKIPPED_LOGIN, SHOP, BANK]));

  it('opens on All, by risk, with done logins last', () => {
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
  ])('searches by %s', async (_field, query, expectedNames) => {
    await enterText(SEARCH_LABEL, query);

    expect(listQueueNames()).toEqual(expectedNames);
  });

  it('does not match a password', async () => {
    await enterText(SEARCH_LABEL, SHOP.password);

    expect(getHeading('No matches')).toBeOnTheScreen();
  });

  it.each(['Clear search', 'Show all logins'])('lists every login after %s', async (buttonName) => {
    await enterText(SEARCH_LABEL, 'no such site');

    await pressButton(buttonName);

    expect(listQueueNames()).toHaveLength(4);
  });

  it('disables autocorrection in the search field', () => {
    expect(isPrivateField(SEARCH_LABEL)).toBe(true);
  });
});

describe('empty filters', () => {
  it.each([
    ['To do', REFRESHED_LOGIN, 'Nothing to do'],
    ['Skipped', BANK, 'Nothing skipped'],
    ['Done', BANK, 'Nothing done yet'],
  ])('explains an empty %s filter', async (filter, login, expectedTitle) => {
    await launchApp([login]);

    await selectOption(new RegExp(`^${filter}`));

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });
});

describe('with 2,000 logins', () => {
  const logins = Array.from({ length: 2_000 }, (_, index) => buildLogin(`Site${1000 + index}`));

  afterEach(() => jest.restoreAllMocks());

  it('mounts only the rows near the screen', async () => {
    await launchApp(logins);

    expect(listQueueNames()[0]).toBe('Site1000');
    expect(listQueueNames().length).toBeLessThan(40);
  });

  it('re-renders only the row that changed', async () => {
    // Each render of a row renders its monogram once.
    const monogram = jest.spyOn(monogramModule, 'Monogram');
    await launchApp(logins);
    monogram.mockClear();

    await runRowAction('Site1003', 'skip');

    expect(monogram.mock.calls.map(([{ credential }]) => credential.name)).toEqual(['Site1003']);
  });
});
