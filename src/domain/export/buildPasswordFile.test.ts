import * as fc from 'fast-check';
import Papa from 'papaparse';
import { buildChangeContext } from '../../../test/fixtures/buildChangeContext';
import { buildCredential } from '../../../test/fixtures/buildCredential';
import type { Credential } from '../credential/credential';
import { mergeCredentials } from '../import/mergeCredentials';
import { readExportFile } from '../import/readExportFile';
import { exportCredentials } from './exportCredentials';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

function buildRefreshed(overrides: Partial<Credential> = {}): Credential {
  return buildCredential({ status: 'done', isSavedInBrowser: false, ...overrides });
}

/** Exports `credentials` and merges the file back into them. */
function reimportCredentials(credentials: Credential[]): Credential[] {
  const result = readExportFile(Buffer.from(exportCredentials(credentials).csvText));
  if (result.kind === 'refused') throw new Error(`The export was refused: ${result.error.kind}`);
  return mergeCredentials(credentials, result.parsedExport, buildChangeContext()).credentials;
}

/** Returns the cells of a parser that honours quotes and of one that splits at every delimiter and line break. */
function listCells(csvText: string, delimiter: string): string[] {
  const parsedCells = Papa.parse<string[]>(csvText, { delimiter }).data.flat();
  const splitCells = csvText.split(new RegExp(`[${delimiter}\\r\\n]`)).map((cell) => cell.replace(/^"+/, ''));
  return delimiter === ',' ? parsedCells : [...parsedCells, ...splitCells];
}

describe('exportCredentials', () => {
  it("writes the unsaved logins under Safari's header", () => {
    const refreshed = buildRefreshed({ password: 'a"b,c', note: 'Joint account' });

    expect(exportCredentials([buildCredential(), refreshed])).toEqual({
      csvText:
        'Title,URL,Username,Password,Notes,OTPAuth\r\n' +
        '"Northbank","https://northbank.example/login","sam.k","a""b,c","Joint account",""',
      exportedCredentials: [refreshed],
      omittedCredentials: [],
    });
  });

  it.each<Partial<Credential>>([
    { name: '=1+1' },
    { url: '=HYPERLINK("https://site.example")' },
    { username: '@SUM(A1:A9)' },
    { username: '+1+1' },
    { password: '-2+3' },
    { password: ' =1+1' },
    { password: '\u00a0＝1+1' },
    { password: 'abc;=1+1' },
    { password: 'abc;"=1+1' },
  ])('omits and lists a login with %j', (overrides) => {
    const credential = buildRefreshed(overrides);

    expect(exportCredentials([credential])).toEqual({
      csvText: 'Title,URL,Username,Password,Notes,OTPAuth\r\n',
      exportedCredentials: [],
      omittedCredentials: [credential],
    });
  });

  it.each(['Codes:\n- 123', 'first\t=1+1', '=1+1'])('writes a login without its note %j', (note) => {
    const { csvText } = exportCredentials([buildRefreshed({ password: 'new', note })]);

    expect(csvText).toContain('"sam.k","new","",""');
  });

  it.each<Partial<Credential>>([
    { username: '+447700900123' },
    { username: '+1 (555) 010-2030' },
    { username: '@sam_k' },
    { username: 'sam+bank@mail.example' },
    { password: 'a=b+c-d@e;f' },
    { note: 'Support:\n+44 20 7946 0000' },
  ])('exports a login with %j', (overrides) => {
    const credential = buildRefreshed(overrides);

    expect(exportCredentials([credential]).exportedCredentials).toEqual([credential]);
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
      const { csvText } = exportCredentials(fieldsList.map(buildRefreshed));

      expect(listCells(csvText, delimiter).filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('importing the exported file', () => {
  it.each<[string, Partial<Credential>]>([
    ['a website login', {}],
    ['an app login', { url: 'android://hash==@com.northbank.app/', host: 'com.northbank.app' }],
    ['an entry without a URL', { name: 'Bike lock', url: '', host: '' }],
    ['an entry without a username', { username: '' }],
    ["a title in Safari's style", { name: 'northbank.example (sam.k)' }],
    ['a multi-line note', { note: 'First, "quoted"\r\nsecond\nthird' }],
    ['a note that the file omits', { note: 'Codes:\n- 123' }],
    ['a padded password', { password: ' 007 ' }],
  ])('marks %s as saved and changes nothing else', (_description, overrides) => {
    const credential = buildRefreshed(overrides);

    expect(reimportCredentials([credential])).toEqual([{ ...credential, isSavedInBrowser: true }]);
  });

  it("marks a title in Safari's style without a URL as saved", () => {
    const credential = buildRefreshed({ name: 'northbank.example (sam.k)', url: '', host: '' });

    expect(reimportCredentials([credential])).toEqual([{ ...credential, isSavedInBrowser: true }]);
  });

  it('gives the exact password of every exported login', () => {
    const passwordArbitrary = fc.oneof(
      fc.string({ minLength: 1 }),
      fc.string({ unit: 'grapheme', minLength: 1 }),
    );
    const property = fc.property(passwordArbitrary, (password) => {
      const credential = buildRefreshed({ password });
      fc.pre(exportCredentials([credential]).omittedCredentials.length === 0);

      expect(reimportCredentials([credential])).toEqual([{ ...credential, isSavedInBrowser: true }]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
