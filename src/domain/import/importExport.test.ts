import {
  buildCredential,
  buildHistoryEntry,
  buildRefreshedCredential,
  buildSavedLogin,
  KEPT_STATUS,
} from '../../../test/fixtures/buildCredential';
import { importRows } from '../../../test/fixtures/importRows';
import { isOnlyOnPhone, isOutOfDateInBrowser, listPasswords } from '../credential/passwords';

const WWW_URL = 'https://www.northbank.example/';
const BARE_URL = 'https://northbank.example/';
const buildPending = (value, isCopied) => ({ kind: 'generated', value, isCopied, optionsKey: '' });
const buildRefreshed = (overrides = {}) => buildRefreshedCredential('old', { password: 'new', ...overrides });
const listUrls = ({ savedLogins }) => savedLogins.map(({ url }) => url);

describe('rows that match nothing', () => {
  it('become unchecked to-do credentials whose password the browser has', () => {
    expect(importRows([], [{ password: 'first' }]).credentials).toMatchObject([
      {
        password: 'first',
        passwordOrigin: 'imported',
        status: { kind: 'todo' },
        checks: { breachState: 'pending' },
        savedLogins: [{ source: 'chrome', browserPassword: 'first' }],
      },
    ]);
  });

  it.each([
    ['www.', { url: WWW_URL }, 2],
    ['the scheme', { url: 'http://northbank.example/' }, 2],
    ['the case of the username', { username: 'Sam.K' }, 2],
    ['the path', { url: 'https://northbank.example/other' }, 1],
  ])('are one credential when they differ by %s', (_description, row, savedLoginCount) => {
    const { credentials, kinds } = importRows([], [{}, row]);

    expect([credentials.map(({ savedLogins }) => savedLogins.length), kinds]).toEqual([
      [savedLoginCount],
      ['added', 'repeated'],
    ]);
  });

  it.each([
    ['the password', [{}, { password: 'other' }]],
    ['the username', [{}, { username: 'kim' }]],
    ['an uncatalogued subdomain', [{}, { url: 'https://m.northbank.example/' }]],
    ['the name, with no host', [{ url: '' }, { url: '', name: 'Safe' }]],
  ])('are two credentials when they differ by %s', (_description, rows) => {
    expect(importRows([], rows).kinds).toEqual(['added', 'added']);
  });

  it('retain the notes of a repeated row', () => {
    expect(importRows([], [{ note: 'PIN 1' }, { note: 'PIN 2' }]).credentials[0].savedLogins[0].note).toBe(
      'PIN 1\nPIN 2',
    );
  });

  it('are combined at a shared sign-in, with the website first', () => {
    const urls = ['android://aGFzaA==@com.google.android.gm/', 'https://accounts.google.com/'];
    const { credentials, kinds } = importRows(
      [],
      urls.map((url) => ({ url })),
    );

    expect([credentials.map(listUrls), kinds]).toEqual([[[urls[1], urls[0]]], ['combined', 'added']]);
  });

  it('take the check results of a stored credential with their password', () => {
    const stored = buildCredential({ password: 'exported', username: 'kim', breachCount: 52 });

    expect(importRows([stored], [{}]).credentials[1].checks.breachCount).toBe(52);
  });
});

describe('a row with the current password', () => {
  it('retains the credential object', () => {
    const stored = buildCredential({ password: 'exported' });

    expect(importRows([stored], [{}]).credentials[0]).toBe(stored);
  });

  it('records that the browser has a refreshed password', () => {
    expect(isOutOfDateInBrowser(importRows([buildRefreshed()], [{ password: 'new' }]).credentials[0])).toBe(
      false,
    );
  });

  it('outranks a row of the same saved login with the old password', () => {
    const { credentials } = importRows([buildRefreshed()], [{ password: 'new' }, { password: 'old' }]);

    expect(credentials.map(isOutOfDateInBrowser)).toEqual([false]);
  });

  it('adds a saved login for another source', () => {
    const { credentials } = importRows([buildCredential({ password: 'exported' })], [{}], {
      format: 'safari',
    });

    expect(credentials).toMatchObject([{ savedLogins: [{ source: 'chrome' }, { source: 'safari' }] }]);
  });

  it('does not complete the refresh of another credential with that candidate', () => {
    const stored = [
      buildCredential({ password: 'exported' }),
      buildCredential({ pendingPassword: buildPending('exported', true) }),
    ];

    expect(importRows(stored, [{}]).credentials).toEqual(stored);
  });

  it('leaves separated credentials of one host separate', () => {
    const stored = [WWW_URL, BARE_URL].map((url) => buildCredential({ url, password: 'exported' }));

    expect(importRows(stored, [{ url: WWW_URL }, { url: BARE_URL }]).credentials).toEqual(stored);
  });

  it.each([
    ['exported', {}],
    ['edited', { url: 'https://moved.example/', username: 'kim' }],
  ])('matches an edited saved login by its %s fields', (_description, row) => {
    const edit = { name: 'Moved', url: 'https://moved.example/', host: 'moved.example', username: 'kim' };

    expect(importRows([buildCredential({ password: 'exported', edit })], [row]).kinds).toEqual(['unchanged']);
  });
});

describe('a row with the new password of a refresh', () => {
  it.each([
    ['shown', { pendingPassword: buildPending('new', false) }],
    ['copied', { pendingPassword: buildPending('new', true) }],
    ['an earlier candidate', { history: [buildHistoryEntry('new', 'candidate')] }],
  ])('completes the refresh when that password is %s', (_description, overrides) => {
    expect(importRows([buildCredential(overrides)], [{ password: 'new' }])).toMatchObject({
      kinds: ['completed'],
      credentials: [{ password: 'new', status: { outcome: 'refreshed' }, pendingPassword: null }],
      vault: { events: [{ action: 'updated' }] },
    });
  });

  it('does not complete it when the user entered an old password', () => {
    const stored = buildCredential({
      pendingPassword: { kind: 'entered', value: 'old', isCopied: false },
      history: [buildHistoryEntry('old')],
    });

    expect(importRows([stored], [{ password: 'old' }]).kinds).toEqual(['outOfDate']);
  });
});

describe('a row with a password from the history', () => {
  it.each(['previous', 'discarded', 'conflicting'])('of the kind %s leaves the current password', (kind) => {
    const stored = buildCredential({ password: 'current', history: [buildHistoryEntry('exported', kind)] });

    expect(importRows([stored], [{}])).toMatchObject({
      kinds: ['outOfDate'],
      credentials: [{ password: 'current' }],
    });
  });

  it('puts a password that the browser had back among those only on this phone', () => {
    const { credentials } = importRows([buildRefreshed({ browserPassword: 'new' })], [{ password: 'old' }]);

    expect(credentials.map(isOnlyOnPhone)).toEqual([true]);
  });
});

describe('a row with an unknown password', () => {
  it('replaces an imported password, and the credential is to do', () => {
    expect(importRows([buildCredential({ password: 'old', status: KEPT_STATUS })], [{}])).toMatchObject({
      kinds: ['changed'],
      credentials: [{ password: 'exported', status: { kind: 'todo' }, history: [{ password: 'old' }] }],
    });
  });

  it('leaves a set-aside credential set aside', () => {
    const status = { ...KEPT_STATUS, outcome: 'siteGone' };

    expect(importRows([buildCredential({ status })], [{}]).credentials[0].status).toEqual(status);
  });

  it('leaves a copied password pending', () => {
    const pendingPassword = buildPending('new', true);

    expect(importRows([buildCredential({ pendingPassword })], [{}]).credentials).toMatchObject([
      { pendingPassword },
    ]);
  });

  it.each([
    ['merge', 'old'],
    ['replace', 'old'],
    ['merge', 'new'],
  ])(
    'goes into the history of a refreshed credential, for %s, when the browser last had %s',
    (mode, browserPassword) => {
      const { kinds, credentials } = importRows([buildRefreshed({ browserPassword })], [{}], { mode });

      expect([kinds, credentials.map(listPasswords)]).toEqual([
        ['conflicting'],
        [['new', 'exported', 'old']],
      ]);
    },
  );

  it.each([
    ['another source', { format: 'safari' }],
    ["the app's own file", { isOwnFile: true }],
  ])('from %s does not replace a refreshed password that a browser has', (_description, options) => {
    expect(importRows([buildRefreshed({ browserPassword: 'new' })], [{}], options)).toMatchObject({
      kinds: ['conflicting'],
      credentials: [{ password: 'new', status: { kind: 'done' } }],
    });
  });

  it('does not replace a refreshed password that a saved login outside the file has', () => {
    const savedLogins = [WWW_URL, BARE_URL].map((url) => buildSavedLogin({ url, browserPassword: 'new' }));

    expect(importRows([buildRefreshed({ savedLogins })], [{ url: WWW_URL }]).kinds).toEqual(['conflicting']);
  });

  it('replaces a refreshed password when the user chooses it', () => {
    const { credentials } = importRows([buildRefreshed()], [{}], { chosenRowNumbers: new Set([2]) });

    expect(credentials.map(listPasswords)).toEqual([['exported', 'new', 'old']]);
  });

  it('is separated when another saved login in the file still has the current one', () => {
    const savedLogins = [WWW_URL, BARE_URL].map((url) => buildSavedLogin({ url, browserPassword: 'old' }));
    const rows = [{ url: WWW_URL, password: 'old' }, { url: BARE_URL }];

    expect(importRows([buildCredential({ password: 'old', savedLogins })], rows).credentials).toMatchObject([
      { password: 'old', savedLogins: [{ url: WWW_URL }] },
      { password: 'exported', savedLogins: [{ url: BARE_URL }] },
    ]);
  });

  it.each([
    [
      'another row matches the credential',
      [{ password: 'old' }],
      [{ password: 'old' }, {}],
      ['unchanged', 'added'],
    ],
    ['two credentials could match it', [{}, {}], [{}], ['added']],
    ['two rows could match the credential', [{}], [{}, { password: 'other' }], ['added', 'added']],
    ['it has no host', [{ url: '' }], [{ url: '' }], ['added']],
    [
      'it is at another host of a shared sign-in',
      [{ url: 'https://accounts.google.com/' }],
      [{ url: 'https://myaccount.google.com/' }],
      ['added'],
    ],
  ])('is added when %s', (_description, overrides, rows, expected) => {
    expect(importRows(overrides.map(buildCredential), rows).kinds).toEqual(expected);
  });
});

describe('a file that the app saved', () => {
  it('is no evidence of what the browser holds', () => {
    const stored = buildRefreshed();

    expect(importRows([stored], [{ password: 'new' }], { isOwnFile: true }).credentials).toEqual([stored]);
  });

  it.each([
    ['an empty vault', []],
    ['the old export', [buildCredential({ password: 'old' })]],
  ])('restores a password as only on this phone over %s', (_description, stored) => {
    const { credentials } = importRows(stored, [{ password: 'new' }], { isOwnFile: true });

    expect(credentials.map((credential) => [credential.password, isOnlyOnPhone(credential)])).toEqual([
      ['new', true],
    ]);
  });
});

describe('a credential that the file lacks', () => {
  it.each([
    ['an export of its source', {}, 1],
    ['an export of another source', { format: 'safari' }, 0],
    ['a file that the app saved', { isOwnFile: true }, 0],
  ])('is counted as missing from %s', (_description, options, expectedCount) => {
    expect(importRows([buildCredential({ username: 'kim' })], [{}], options).missingCredentials).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    [false, 'todo'],
    [true, 'done'],
  ])('has, when setsMissingAside is %s, the status %s', (setsMissingAside, expected) => {
    const { credentials } = importRows([buildCredential({ username: 'kim' })], [{}], { setsMissingAside });

    expect(credentials[0].status.kind).toBe(expected);
  });
});

describe('the mode replace', () => {
  it('removes the imported credentials and counts every row as added', () => {
    const stored = [
      buildCredential({ password: 'exported', status: KEPT_STATUS }),
      buildCredential({ username: 'kim' }),
    ];

    expect(importRows(stored, [{}], { mode: 'replace' })).toMatchObject({
      kinds: ['added'],
      credentials: [{ password: 'exported', status: { kind: 'todo' } }],
      removedCredentials: stored,
    });
  });

  it.each([
    ['refreshed', buildRefreshed()],
    ['refreshed and in the browser', buildRefreshed({ browserPassword: 'new' })],
    ['shown', buildCredential({ pendingPassword: buildPending('new', false) })],
    ['in the history', buildCredential({ history: [buildHistoryEntry('new', 'discarded')] })],
  ])('retains a credential whose local password is %s', (_description, stored) => {
    const result = importRows([stored], [{ username: 'kim' }], { mode: 'replace' });

    expect([result.credentials[0], result.irreplaceableCredentials]).toEqual([stored, [stored]]);
  });

  it('removes a credential with a local password when the user chooses so', () => {
    const { credentials } = importRows([buildRefreshed()], [{ password: 'old' }], {
      mode: 'replace',
      removesIrreplaceable: true,
    });

    expect(credentials.map(listPasswords)).toEqual([['old']]);
  });

  it('does not give a retained credential the row of a removed one with the same host and username', () => {
    const stored = [buildRefreshed(), buildCredential({ password: 'exported', breachCount: 52 })];

    expect(importRows(stored, [{}], { mode: 'replace' }).credentials).toMatchObject([
      stored[0],
      { password: 'exported', checks: stored[1].checks },
    ]);
  });
});
