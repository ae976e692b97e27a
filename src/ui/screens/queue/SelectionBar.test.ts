import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { launchApp, runAndSettle } from '../../../../test/app/renderApp';
import {
  BANK,
  buildNamedCredential,
  REFRESHED_CREDENTIAL,
  SHOP,
} from '../../../../test/app/sampleCredentials';
import { getButton, getHeading, getQueueRow, listQueueNames } from '../../../../test/app/screenQueries';
import { enterText, pressButton, pressLastButton } from '../../../../test/app/userSteps';

const SEARCH_LABEL = 'Search sites and usernames';
const FORUMS = Array.from({ length: 50 }, (_, index) =>
  buildNamedCredential(`Forum${index}`, { password: 'zq4kd' }),
);

function toggleRow(name: string) {
  return runAndSettle(() =>
    fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(`^${name}, `) })),
  );
}

async function selectAllRows() {
  await pressButton('Select logins');
  await pressButton('Select all');
}

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

afterEach(() => jest.restoreAllMocks());

describe('all results of a search', () => {
  beforeEach(async () => {
    await launchApp([BANK, ...FORUMS]);
    await enterText(SEARCH_LABEL, 'forum');
  });

  const SET_ASIDE_BUTTONS = ['Select logins', 'Select all', 'Set aside', /^The site or account is gone/];

  it('sets 50 credentials aside in four taps', async () => {
    await pressButtons(SET_ASIDE_BUTTONS);

    expect(screen.getByText('50 logins set aside')).toBeOnTheScreen();
    expect(screen.getByLabelText('Filter')).toHaveTextContent('All50To do0Skipped0Done50');
  });

  it.each([
    ['Set aside', SET_ASIDE_BUTTONS],
    ['Skip', ['Select logins', 'Select all', 'Skip']],
  ])('reverts %s with one Undo', async (_action, buttonNames) => {
    await pressButtons(buttonNames);

    await pressButton('Undo');

    expect(screen.getByLabelText('Filter')).toHaveTextContent('All50To do50Skipped0Done0');
  });
});

describe('actions', () => {
  it('skips only the selected rows', async () => {
    await launchApp([BANK, SHOP]);
    await selectAllRows();
    await toggleRow('Northbank');

    await pressButton('Skip');

    expect(getQueueRow('Northbank')).toHaveTextContent(/To do/);
    expect(getQueueRow('Shopwell')).toHaveTextContent(/Skipped/);
  });

  it('retains a wait for a reset email on Skip', async () => {
    await launchApp([BANK, { ...SHOP, status: { kind: 'skipped', reason: 'awaitingEmail' } }]);
    await selectAllRows();

    await pressButton('Skip');

    expect(getQueueRow('Shopwell')).toHaveTextContent(/Waiting for a reset email/);
  });

  it('moves the rows marked as key to the first stage', async () => {
    await launchApp([SHOP, ...FORUMS.slice(0, 1)]);
    await selectAllRows();

    await pressButton('Mark as key');

    expect(getButton(/^Key accounts.*0 of 2 done/)).toBeOnTheScreen();
  });

  it('marks a selection of key accounts as not key', async () => {
    await launchApp([{ ...SHOP, importanceOverride: 'key' }]);
    await selectAllRows();

    await pressButton('Mark as not key');

    expect(getButton(/^Everything else/)).toBeOnTheScreen();
  });

  it('warns before it deletes a password that exists only in this app', async () => {
    await launchApp([BANK, REFRESHED_CREDENTIAL]);
    await selectAllRows();

    await pressButton('Delete');

    expect(screen.getByText('1 new password exists only in this app')).toBeOnTheScreen();
  });

  it('restores every deleted row with one Undo', async () => {
    await launchApp([BANK, SHOP]);
    await selectAllRows();
    await pressButton('Delete');
    await pressLastButton('Delete');

    await pressButton('Undo');

    expect(listQueueNames()).toEqual(['Northbank', 'Shopwell']);
  });

  it('disables the actions for an empty selection', async () => {
    await launchApp([BANK]);

    await pressButton('Select logins');

    expect(getButton('Set aside')).toBeDisabled();
  });

  it('retains the selection when the save fails', async () => {
    const { storage } = await launchApp([BANK, SHOP]);
    await selectAllRows();
    storage.failWrites();

    await pressButton('Skip');

    expect(getHeading('2 selected')).toBeOnTheScreen();
  });
});

describe('a selected row that the search hides', () => {
  beforeEach(async () => {
    await launchApp([BANK, SHOP]);
    await selectAllRows();
    await enterText(SEARCH_LABEL, 'shop');
  });

  it('is counted above the actions', () => {
    expect(screen.getByText('Includes 1 login not shown here')).toBeOnTheScreen();
  });

  it('is deselected by "Leave out"', async () => {
    await pressButton('Leave out');

    expect(getHeading('1 selected')).toBeOnTheScreen();
  });
});

describe('exiting select mode', () => {
  it('hides the tab bar until Cancel', async () => {
    await launchApp([BANK]);
    await pressButton('Select logins');
    expect(screen.queryByText('Generator')).toBeNull();

    await pressButton('Cancel');

    expect(screen.getByText('Generator')).toBeOnTheScreen();
  });

  it('exits on the back button of Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await launchApp([BANK]);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Select logins');

    await runAndSettle(addListener.mock.lastCall![1]);

    expect(getHeading('Queue')).toBeOnTheScreen();
  });
});
