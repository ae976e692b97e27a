import * as fc from 'fast-check';
import Papa from 'papaparse';
import { buildChangeContext } from '../../../test/fixtures/buildChangeContext';
import {
  buildCredential,
  buildRefreshedCredential,
  buildSavedLogin,
  NOW,
  type CredentialOverrides,
} from '../../../test/fixtures/buildCredential';
import { encodeText, parseExport } from '../../../test/fixtures/exportFiles';
import { joinCredentials } from '../credential/accounts';
import type { Credential, SavedLogin } from '../credential/credential';
import { setSavedInBrowser } from '../credential/savedLogins';
import { DEFAULT_IMPORT_CHOICES, importExport } from '../import/importExport';
import { closeCredential, completeRefresh, restorePassword } from '../refresh/transitions';
import { EMPTY_VAULT } from '../vault/vault';
import { buildPasswordFile } from './buildPasswordFile';
import { EXPORT_TARGETS, type ExportTarget } from './exportTargets';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const SAVED_AT = 1_799_582_400_000;

const buildRefreshed = (overrides: CredentialOverrides = {}) => buildRefreshedCredential('old', overrides);

function buildWithLogins(...logins: Partial<SavedLogin>[]): Credential {
  const savedLogins = logins.map((login) => buildSavedLogin({ browserPassword: 'old', ...login }));
  return buildRefreshed({ password: 'new', savedLogins });
}

function buildText(credentials: Credential[], target: ExportTarget = 'chrome'): string {
  return buildPasswordFile(credentials, target, SAVED_AT).csvText;
}

function listRows(credentials: Credential[], target: ExportTarget = 'chrome') {
  return Papa.parse(buildText(credentials, target), { header: true, skipEmptyLines: true }).data;
}

function listOmissions(credentials: Credential[], target: ExportTarget = 'chrome') {
  const { omissions } = buildPasswordFile(credentials, target, SAVED_AT);
  return credentials.flatMap(({ id }) => omissions.get(id) ?? []);
}

function importOwnFile(csvText: string, credentials: Credential[]): Credential[] {
  const parsedExport = parseExport(encodeText(csvText));
  return importExport(
    { ...EMPTY_VAULT, credentials },
    parsedExport,
    DEFAULT_IMPORT_CHOICES,
    buildChangeContext(),
  ).vault.credentials;
}

/** Returns the cells of a parser that honours quotes and of one that splits at every delimiter and line break. */
function listCells(csvText: string, delimiter: string): string[] {
  const parsedCells = Papa.parse<string[]>(csvText, { delimiter }).data.flat();
  const splitCells = csvText.split(new RegExp(`[${delimiter}\\r\\n]`)).map((cell) => cell.replace(/^"+/, ''));
  return delimiter === ',' ? parsedCells : [...parsedCells, ...splitCells];
}

describe('columns', () => {
  it.each<[ExportTarget, string, string]>([
    [
      'chrome',
      'name,url,username,password,note',
      '"Northbank","https://northbank.example/login","sam.k","a""b,c","Joint"',
    ],
    [
      'apple',
      'Title,URL,Username,Password,Notes,OTPAuth',
      '"Northbank","https://northbank.example/login","sam.k","a""b,c","Joint",""',
    ],
    [
      'firefox',
      'url,username,password,httpRealm,formActionOrigin,timePasswordChanged',
      `"https://northbank.example/login","sam.k","a""b,c","","","${SAVED_AT}"`,
    ],
  ])('are those of %s, followed by the marker', (target, header, line) => {
    const credential = buildRefreshed({ password: 'a"b,c', note: 'Joint' });

    expect(buildText([credential], target)).toBe(
      `${header},savedByPasswordRefreshCoach\r\n${line},"true"\r\n`,
    );
  });
});

describe('rows', () => {
  it('exclude a credential that its browser has', () => {
    expect(listRows([buildCredential(), setSavedInBrowser(buildRefreshed(), true)])).toEqual([]);
  });

  it('have the exported URL and username of an edited saved login', () => {
    const edit = { name: 'Bank', url: 'https://other.example', host: 'other.example', username: 'sam' };

    expect(listRows([buildRefreshed({ edit })])).toMatchObject([
      { url: 'https://northbank.example/login', username: 'sam.k' },
    ]);
  });

  it.each(['', 'androidapp://com.northbank.app'])('have the edit when the exported URL is %j', (url) => {
    const edit = { name: 'Bank', url: 'other.example', host: 'other.example', username: 'sam' };

    expect(listRows([buildRefreshed({ url, edit })])).toMatchObject([
      { url: 'https://other.example', username: 'sam' },
    ]);
  });

  it("exclude another browser's address of a credential that the target has", () => {
    const credential = buildWithLogins(
      { source: 'safari', url: 'https://www.a.example/' },
      { url: 'https://a.example/' },
    );

    expect(listRows([credential])).toMatchObject([{ url: 'https://a.example/' }]);
  });

  it('are one for two saved logins that the target takes for one, and retain the note', () => {
    const credential = buildWithLogins(
      { source: 'firefox', url: 'https://a.example' },
      { source: 'safari', url: 'https://A.example:443/login', note: 'Joint' },
    );

    expect(listRows([credential])).toMatchObject([{ note: 'Joint' }]);
  });

  it("include an app login with Chrome's certificate hash", () => {
    const url = 'android://aGFzaA==@com.northbank.app/';

    expect(listRows([buildRefreshed({ url })])).toMatchObject([{ url }]);
  });

  it.each(['', 'androidapp://com.northbank.app', 'bare.example'])(
    'of a copy have the exact URL %j',
    (url) => {
      expect(listRows([buildRefreshed({ url })], 'other')).toMatchObject([{ url }]);
    },
  );

  it.each<CredentialOverrides>([
    { username: '+447700900123' },
    { username: '+1 (555) 010-2030' },
    { username: '@sam_k' },
    { username: 'sam+bank@mail.example' },
    { password: 'a=b+c-d@e;f' },
    { note: 'Support:\n+44 20 7946 0000' },
    { note: 'я'.repeat(500) },
  ])('have the exact value in case %#', (overrides) => {
    expect(listRows([buildRefreshed(overrides)])).toMatchObject([overrides]);
  });
});

describe('an omitted row', () => {
  const CASES: [string, ExportTarget, string, Credential][] = [
    ...[
      { name: '=1+1' },
      { username: '@SUM(A1:A9)' },
      { username: '+1+1' },
      { password: '-2+3' },
      { password: ' =1+1' },
      { password: '\u00a0＝1+1' },
      { password: 'abc;=1+1' },
      { password: 'abc;"=1+1' },
    ].map((overrides) => [JSON.stringify(overrides), 'chrome', 'formula', buildRefreshed(overrides)]),
    ['a formula as its URL', 'other', 'formula', buildRefreshed({ url: '=HYPERLINK("https://a.example")' })],
    ['no URL', 'chrome', 'unusableUrl', buildRefreshed({ url: '' })],
    ['an app URL without a hash', 'chrome', 'unusableUrl', buildRefreshed({ url: 'androidapp://com.a.app' })],
    ['an app URL', 'firefox', 'unusableUrl', buildRefreshed({ url: 'android://aGFzaA==@com.a.app/' })],
    ['a password of 1,002 bytes', 'chrome', 'tooLong', buildRefreshed({ password: 'я'.repeat(501) })],
    [
      'a restored password',
      'chrome',
      'restored',
      restorePassword(setSavedInBrowser(buildRefreshed(), true), 'old', NOW),
    ],
    [
      'only Safari out of date',
      'chrome',
      'alreadyInTarget',
      buildWithLogins({ browserPassword: 'new' }, { source: 'safari' }),
    ],
  ];

  it.each(CASES)('with %s is not in the file for %s', (_description, target, _omission, credential) => {
    expect(listRows([credential], target)).toEqual([]);
  });

  it.each(CASES)('with %s has, for %s, the reason %s', (_description, target, omission, credential) => {
    expect(listOmissions([credential], target)).toEqual([omission]);
  });

  it('does not take the other rows of its credential with it', () => {
    const credential = buildWithLogins({ url: 'androidapp://com.a.app' }, { url: 'https://a.example/' });

    expect(listRows([credential])).toMatchObject([{ url: 'https://a.example/' }]);
  });

  it('is not reported for a restored password that the browser still has', () => {
    expect(listOmissions([restorePassword(buildRefreshed(), 'old', NOW)])).toEqual([]);
  });
});

describe('two credentials for one browser login', () => {
  const refreshed = buildRefreshed({ url: 'https://a.example/login' });
  const unrefreshed = buildCredential({ url: 'https://a.example/admin' });

  it.each(EXPORT_TARGETS)('are both omitted from the file for %s', (target) => {
    const other = buildRefreshed({ url: 'https://a.example/admin' });

    expect(listOmissions([refreshed, other], target)).toEqual(['conflict', 'conflict']);
  });

  it('do not give a row that would overwrite the unrefreshed one', () => {
    expect(listRows([refreshed, unrefreshed])).toEqual([]);
  });

  it('give a row once the other is set aside', () => {
    expect(listRows([refreshed, closeCredential(unrefreshed, 'siteGone', [], NOW)])).toHaveLength(1);
  });

  it('give a row in a copy when only one is refreshed', () => {
    expect(listRows([refreshed, unrefreshed], 'other')).toHaveLength(1);
  });
});

describe('an account that is combined from two imported passwords', () => {
  const [target, other] = ['https://a.example/', 'https://www.a.example/'].map((url) =>
    buildCredential({ url }),
  );
  const combined = joinCredentials(target, [other], NOW);

  it('gives no row, since either password may be the valid one', () => {
    expect([listRows([combined]), listOmissions([combined])]).toEqual([[], ['conflict']]);
  });

  it('gives both rows after its refresh', () => {
    expect(listRows([completeRefresh(combined, 'new', NOW)])).toHaveLength(2);
  });
});

it('omits the second realm of an origin and username, which Firefox would ignore', () => {
  const credentials = ['Admin', ''].map((httpRealm) => buildRefreshed({ source: 'firefox', httpRealm }));

  expect(listOmissions(credentials, 'firefox')).toEqual(['secondRealm']);
});

describe("Chrome's limits for a file", () => {
  const buildMany = (length: number, note = '') =>
    Array.from({ length }, (_, index) => buildRefreshed({ url: `https://s${index}.example/`, note }));

  it('omit the row after the 3,000th', () => {
    expect(listOmissions(buildMany(3_001))).toEqual(['fileFull']);
  });

  it('omit the rows beyond 1 MB', () => {
    const byteCount = Buffer.byteLength(buildText(buildMany(1_000, 'я'.repeat(500))));

    expect(Math.ceil(byteCount / 10_000)).toBe(100);
  });
});

describe.each<[string, string]>([
  ['noteHasFormula', 'Answers:\n- pet: Biscuit'],
  ['noteHasFormula', 'first\t=1+1'],
  ['noteHasLogins', 'my note\nB,https://b.example/,u,passwordB,'],
  ['noteTooLong', 'я'.repeat(501)],
])('a note with the omission %s (case %#)', (omission, note) => {
  const credential = buildRefreshed({ password: 'new', note });

  it('is left out of a row that is written', () => {
    expect(listRows([credential])).toMatchObject([{ password: 'new', note: '' }]);
  });

  it('is reported', () => {
    expect(listOmissions([credential])).toEqual([omission]);
  });
});

it('reports a note that Firefox has no column for', () => {
  expect(listOmissions([buildRefreshed({ note: 'Joint' })], 'firefox')).toEqual(['noteUnsupported']);
});

it.each([',', ';', '\t'])('writes no formula cell when a spreadsheet splits on %j', (delimiter) => {
  // With no digit and no ASCII letter, no value is a phone number or a handle.
  const valueArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@;,"\t\r\n ééééé((((('), maxLength: 4 });
  const fieldsArbitrary = fc.record({
    name: valueArbitrary,
    url: valueArbitrary,
    username: valueArbitrary,
    password: valueArbitrary,
    note: valueArbitrary,
  });
  const property = fc.property(fc.array(fieldsArbitrary, { minLength: 5 }), (fieldsList) => {
    const csvText = buildText(fieldsList.map(buildRefreshed), 'other');

    expect(listCells(csvText, delimiter).filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

describe('importing the saved file', () => {
  it.each<[string, CredentialOverrides]>([
    ['a website login', {}],
    ['an app login', { url: 'android://hash==@com.northbank.app/' }],
    ['a login without a URL', { name: 'Bike lock', url: '' }],
    ['a login without a username', { username: '' }],
    ["a title in Safari's style", { name: 'northbank.example (sam.k)' }],
    ["a title in Safari's style without a URL", { name: 'northbank.example (sam.k)', url: '' }],
    ['a multi-line note', { note: 'First, "quoted"\r\nsecond\nthird' }],
    ['a note that the file omits', { note: 'Codes:\n- 123' }],
    ['a padded password', { password: ' 007 ' }],
  ])('leaves %s unchanged', (_description, overrides) => {
    const credentials = [buildRefreshed(overrides)];

    expect(importOwnFile(buildText(credentials, 'apple'), credentials)).toEqual(credentials);
  });

  it.each(EXPORT_TARGETS)('for %s restores the exact password into an empty vault', (target) => {
    const passwordArbitrary = fc.oneof(
      fc.string({ minLength: 1 }),
      fc.string({ unit: 'grapheme', minLength: 1 }),
    );
    const property = fc.property(passwordArbitrary, (password) => {
      const credentials = [buildRefreshed({ password })];
      fc.pre(listOmissions(credentials, target).length === 0);

      expect(importOwnFile(buildText(credentials, target), [])).toMatchObject([
        { password, passwordOrigin: 'local' },
      ]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
