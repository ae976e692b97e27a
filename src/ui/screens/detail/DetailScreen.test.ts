import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import { APP_LOGIN, BANK, REFRESHED_LOGIN, SHOP } from '../../../../test/app/sampleLogins';
import {
  listAnnouncements,
  listQueueNames,
  listShownPasswords,
  queryButton,
} from '../../../../test/app/screenQueries';
import {
  leaveAndReturn,
  openDetail,
  openQueueRow,
  pressButton,
  pressLastButton,
  toggleSwitch,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import type { Credential } from '../../../domain/credential/credential';

const MASK = '••••••••';

/** A done row opens Detail directly. */
async function launchDetail(
  overrides: Partial<Credential> = {},
  otherLogins: Credential[] = [],
): Promise<FakeAdapters> {
  const adapters = await launchApp([{ ...REFRESHED_LOGIN, ...overrides }, ...otherLogins]);
  await openQueueRow('Railway');
  return adapters;
}

describe('password', () => {
  it.each(['abc', 'x'.repeat(40)])('masks %s with eight dots', async (password) => {
    await launchDetail({ password });

    expect(screen.getByLabelText('Hidden password')).toHaveTextContent(MASK);
    expect(listShownPasswords()).toEqual([]);
  });

  it('is revealed and spelled for a screen reader', async () => {
    await launchDetail({ password: 'aB3!' });

    await pressButton('Show password');

    expect(screen.getByLabelText('a, capital B, 3, exclamation mark')).toHaveTextContent('aB3!');
  });

  it.each<[string, (adapters: FakeAdapters) => Promise<void>]>([
    ['Hide password', () => pressButton('Hide password')],
    ['another screen', () => pressButton('Edit').then(() => pressButton('Back'))],
    ['another app', (adapters) => leaveAndReturn(adapters, 1_000)],
  ])('is masked again after %s', async (_description, leaveScreen) => {
    const adapters = await launchDetail();
    await pressButton('Show password');

    await leaveScreen(adapters);

    expect(screen.getByText(MASK)).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it.each([
    ['Username', REFRESHED_LOGIN.username],
    ['Password', REFRESHED_LOGIN.password],
    ['Note', 'Seat 14'],
  ])('copies the %s and announces it', async (subject, expectedText) => {
    const { clipboard } = await launchDetail({ note: 'Seat 14' });

    await pressButton(`Copy ${subject.toLowerCase()}`);

    expect(clipboard.getText()).toBe(expectedText);
    expect(listAnnouncements()).toEqual([`${subject} copied`]);
  });

  it('adds https:// to an address with no scheme', async () => {
    const { urlOpener } = await launchDetail({ url: 'railway.example:8080/login' });

    await pressButton('Open site');

    expect(urlOpener.getOpenedUrls()).toEqual(['https://railway.example:8080/login']);
  });

  it.each(['', 'ftp://railway.example', APP_LOGIN.url])('does not offer to open "%s"', async (url) => {
    await launchDetail({ url });

    expect(queryButton('Open site')).toBeNull();
  });
});

describe('findings', () => {
  it.each<[string, Partial<Credential>, RegExp]>([
    [
      'a breach',
      { breachCount: 52 },
      /appears 52 times in known leaks.*doesn’t mean this account was broken into/,
    ],
    ['a guessable password', { patternResult: 'decoratedWord' }, /common word or name with a year/],
    ['an unfinished check', { breachState: 'error' }, /^Not checked yet$/],
    ['a healthy password', {}, /^Healthy$/],
    ['the last check', { breachCheckedAt: new Date(2027, 0, 10, 9).toISOString() }, /checked today at/],
  ])('describes %s', async (_description, overrides, expectedText) => {
    await launchDetail(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('shared password', () => {
  it('stops counting as reuse once grouped', async () => {
    await launchDetail({ password: SHOP.password }, [SHOP]);

    await toggleSwitch(/shopwell\.example/);

    expect(screen.getByRole('switch', { name: /shopwell\.example/ })).toBeChecked();
    expect(screen.queryByText('Reused ×1')).toBeNull();
  });

  it('counts as reuse again once separated', async () => {
    await launchDetail({ password: SHOP.password, accountGroupId: 'group' }, [
      { ...SHOP, accountGroupId: 'group' },
    ]);

    await toggleSwitch(/shopwell\.example/);

    expect(screen.getByText('Reused ×1')).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('reopens a done login', async () => {
    await launchDetail();

    await pressButton('Move back to To do');

    expect(screen.getByText(/^To do · /)).toBeOnTheScreen();
  });

  it('keeps a login with its findings', async () => {
    await launchApp([BANK]);
    await openDetail('Northbank');

    await pressButton(/^Keep this password/);

    expect(screen.getByText(/^Kept · /)).toBeOnTheScreen();
    expect(screen.getByText('Breached ×52')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('warns about a password that exists only in this app', async () => {
    await launchDetail();

    await pressButton('Delete from this app');

    expect(screen.getByText('1 new password exists only in this app')).toBeOnTheScreen();
  });

  it('returns to the queue past the Refresh screen of the login', async () => {
    await launchApp([BANK, SHOP]);
    await openDetail('Northbank');

    await pressButton('Delete from this app');
    await pressButton('Delete');

    expect(listQueueNames()).toEqual(['Shopwell']);
  });
});

describe('history', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchDetail();
    await pressButton(/^Password history/);
  });

  it('masks every password', () => {
    expect(screen.getAllByText(MASK)).toHaveLength(2);
  });

  it('copies a replaced password', async () => {
    await pressLastButton('Copy password');

    expect(adapters.clipboard.getText()).toBe('Winter2023');
  });

  it('restores a password and retains the one that it replaces', async () => {
    await pressButton('Restore');
    await pressButton('Restore password');

    expect((await reopenVault(adapters)).credentials).toMatchObject([
      { password: 'Winter2023', status: 'todo', history: [{ password: REFRESHED_LOGIN.password }] },
    ]);
  });
});
