import { screen } from '@testing-library/react-native';
import { createAdapters, launchApp, renderApp } from '../../../../test/app/renderApp';
import { BANK, SHOP } from '../../../../test/app/sampleCredentials';
import {
  getButton,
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
  toggleSwitch,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import {
  buildRefreshedCredential,
  type CredentialOverrides,
} from '../../../../test/fixtures/buildCredential';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import type { Credential } from '../../../domain/credential/credential';

const MASK = '••••••••';
const PASSWORD = 'Qd4nVu8sX!e2Lm7pWz9c';

function buildRailway(overrides: CredentialOverrides): Credential {
  return buildRefreshedCredential('Winter2023', {
    name: 'Railway',
    url: 'https://railway.example/',
    password: PASSWORD,
    ...overrides,
  });
}

/** A done row opens Detail directly. */
async function launchDetail(overrides: CredentialOverrides = {}): Promise<FakeAdapters> {
  const adapters = await launchApp([buildRailway(overrides)]);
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
    ['Username', 'sam.k'],
    ['Password', PASSWORD],
    ['Note', 'Seat 14'],
  ])('copies the %s and announces it', async (subject, expectedText) => {
    const { clipboard } = await launchDetail({ note: 'Seat 14' });

    await pressButton(`Copy ${subject.toLowerCase()}`);

    expect(clipboard.getText()).toBe(expectedText);
    expect(listAnnouncements()).toEqual([`${subject} copied`]);
  });

  it('shows the host that a URL with userinfo opens', async () => {
    await launchDetail({ url: 'https://railway.example@www.other.example/login' });

    expect(screen.getByText('www.other.example')).toBeOnTheScreen();
  });

  it('adds https:// to an address with no scheme', async () => {
    const { urlOpener } = await launchDetail({ url: 'railway.example:8080/login' });

    await pressButton('Open site');

    expect(urlOpener.getOpenedUrls()).toEqual(['https://railway.example:8080/login']);
  });

  it.each(['', 'ftp://railway.example', 'android://c2ln@com.railway.app/'])(
    'does not offer to open "%s"',
    async (url) => {
      await launchDetail({ url });

      expect(queryButton('Open site')).toBeNull();
    },
  );
});

describe('findings', () => {
  it.each<[string, CredentialOverrides, RegExp]>([
    [
      'a breach',
      { breachCount: 52, status: { kind: 'done', outcome: 'kept', acceptedRisks: ['breached'] } },
      /appears 52 times in known leaks.*doesn’t mean this account was broken into/,
    ],
    ['a guessable password', { patternResult: 'decoratedWord' }, /common word or name with a year/],
    ['the entropy', {}, /^About 131 bits of strength$/],
    ['a healthy password', {}, /^Healthy$/],
    ['the last check', { breachCheckedAt: new Date(2027, 0, 10, 9).toISOString() }, /checked today at/],
  ])('describes %s', async (_description, overrides, expectedText) => {
    await launchDetail(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('describes an unfinished check', async () => {
    const adapters = await createAdapters({ credentials: [buildRailway({ breachState: 'pending' })] });
    adapters.networkMonitor.setOnline(false);
    await renderApp(adapters);

    await openQueueRow('Railway');

    expect(screen.getByText('The breach check hasn’t finished for this password.')).toBeOnTheScreen();
  });
});

describe('note', () => {
  const buildNote = (lineCount: number): string =>
    Array.from({ length: lineCount }, (_, index) => `Code ${index + 1}`).join('\n');

  it('shows eleven lines whole', async () => {
    await launchDetail({ note: buildNote(11) });

    expect(screen.getByText(buildNote(11)).props.numberOfLines).toBeUndefined();
  });

  it('shows an excerpt of 200 lines', async () => {
    await launchDetail({ note: buildNote(200) });

    expect(screen.getByText(/Code 15…$/)).toBeOnTheScreen();
  });

  it('expands to all of 200 lines', async () => {
    await launchDetail({ note: buildNote(200) });

    await pressButton('Show the whole note');

    expect(screen.getByText(buildNote(200))).toBeOnTheScreen();
  });

  it('starts hidden when it holds export rows', async () => {
    await launchDetail({ note: 'Seat 14\nAlder,https://alder.example/,sam.k,sunshine,' });

    expect(screen.queryByText(/sunshine/)).toBeNull();
    expect(getButton('Show the whole note')).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('reopens a done credential', async () => {
    await launchDetail();

    await pressButton('Move back to To do');

    expect(screen.getByText('To do · railway.example')).toBeOnTheScreen();
  });

  it('keeps a credential with its findings', async () => {
    await launchApp([BANK]);
    await openDetail('Northbank');

    await pressButton(/^Keep this password/);

    expect(screen.getByText(/^Kept · /)).toBeOnTheScreen();
    expect(screen.getByText('Breached ×52')).toBeOnTheScreen();
  });

  it('skips a credential', async () => {
    await launchApp([BANK]);
    await openDetail('Northbank');

    await pressButton('Skip for now');

    expect(screen.getByText(/^Skipped · /)).toBeOnTheScreen();
  });

  it('gives the reason why a credential reopened', async () => {
    await launchApp([buildRailway({ breachCount: 3 })]);

    await openDetail('Railway');

    expect(
      screen.getByText('You refreshed this password, but it was found in known leaks.'),
    ).toBeOnTheScreen();
  });

  it('gives the reason why a credential is set aside', async () => {
    await launchDetail({ status: { kind: 'done', outcome: 'siteGone', acceptedRisks: [] } });

    expect(screen.getByText('The site or account is gone')).toBeOnTheScreen();
  });

  it.each([
    [null, 'key'],
    ['key', 'notKey'],
  ] as const)('toggles importanceOverride from %s to %s', async (importanceOverride, expectedOverride) => {
    const adapters = await launchDetail({ importanceOverride });

    await toggleSwitch(/^Key account/);

    expect((await reopenVault(adapters)).credentials).toMatchObject([
      { importanceOverride: expectedOverride },
    ]);
  });
});

describe('deleting', () => {
  it('warns about a password that exists only in this app', async () => {
    await launchDetail();

    await pressButton('Delete from this app');

    expect(screen.getByText('1 new password exists only in this app')).toBeOnTheScreen();
  });

  describe('after the confirmation', () => {
    beforeEach(async () => {
      await launchApp([BANK, SHOP]);
      await openDetail('Northbank');
      await pressButton('Delete from this app');
      await pressButton('Delete');
    });

    it('returns to the queue past the Refresh screen of the credential', () => {
      expect(listQueueNames()).toEqual(['Shopwell']);
    });

    it('restores the credential on Undo', async () => {
      await pressButton('Undo');

      expect(listQueueNames()).toEqual(['Northbank', 'Shopwell']);
    });
  });
});
