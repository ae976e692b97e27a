import {
  CHROME_HEADER,
  encodeLines,
  listPasswords,
  parseChromeRows,
  parseExport,
  SAFARI_HEADER,
} from '../../../test/fixtures/exportFiles';
import { MAX_ROW_COUNT } from './importLimits';
import { containsLoginRows, importLoginsFromNotes } from './noteLogins';
import { readExportFile } from './readExportFile';

const UNCLOSED_NOTE_ROWS = [
  'A,https://a.example/,sam,first,"my note',
  'B,https://b.example/,sam,second,',
  'C,https://c.example/,sam,third,TV is 55"',
  'D,https://d.example/,sam,fourth,',
];

function parseNote(note) {
  return parseChromeRows(`A,https://a.example/,sam,first,"${note}"`);
}

describe('an unclosed note that a later quote closes', () => {
  const parsedExport = parseChromeRows(...UNCLOSED_NOTE_ROWS);

  it('is reported with its logins', () => {
    expect(parsedExport.notesWithLogins).toMatchObject([
      { rowNumber: 2, name: 'A', rows: [{ host: 'b.example' }, { host: 'c.example' }] },
    ]);
  });

  it('is retained whole until its logins are imported', () => {
    expect(parsedExport.rows).toMatchObject([{ note: expect.stringContaining('second') }, { name: 'D' }]);
  });

  it('gives its logins as appended rows with unique numbers when they are imported', () => {
    expect(importLoginsFromNotes(parsedExport)).toMatchObject({
      rowCount: 4,
      rows: [
        { rowNumber: 2, password: 'first', note: 'my note' },
        { rowNumber: 3, password: 'fourth' },
        { rowNumber: 4, password: 'second', note: '' },
        { rowNumber: 5, password: 'third', note: 'TV is 55' },
      ],
      notesWithLogins: [],
    });
  });

  it('counts towards the row limit', () => {
    const noteRows = 'B,b.example,sam,x,\n'.repeat(MAX_ROW_COUNT);

    expect(readExportFile(encodeLines(CHROME_HEADER, `A,a.example,sam,x,"\n${noteRows}memo"`))).toEqual({
      kind: 'refused',
      error: { kind: 'tooManyRows' },
    });
  });
});

describe.each([
  ['a column after the note', SAFARI_HEADER, 'A,a.example,sam,first,"memo,', 'B,b.example,sam,second,5",'],
  [
    'semicolons',
    'name;url;username;password;note',
    'A;a.example;sam;first;"memo',
    'B;b.example;sam;second;5"',
  ],
  ['tabs', 'name\turl\tusername\tpassword\tnote', 'A\t\tsam\tfirst\t"memo', '\tb.example\t\tsecond\t5"'],
  [
    'padding',
    'name, url, username, password, note',
    'A, , sam, first, "',
    'B, https://b.example, sam, second,\n5"',
  ],
  ['a row without a URL', CHROME_HEADER, 'A,a.example,sam,first,"memo', 'Door,,,second,5"'],
  ['an empty quoted cell', CHROME_HEADER, 'A,a.example,sam,first,"memo', 'B,b.example,"",second,5"'],
])('an unclosed note in a file with %s', (_description, ...lines) => {
  const parsedExport = parseExport(encodeLines(...lines));

  it('gives both logins on import', () => {
    expect(listPasswords(importLoginsFromNotes(parsedExport))).toEqual(['first', 'second']);
  });

  it('is recognized without the header', () => {
    expect(containsLoginRows(parsedExport.rows[0].note)).toBe(true);
  });
});

describe.each(['B,https://b.example/,sam,sec,ret,', 'B,https://b.example/,sam,""sec,ret""'])(
  'the ambiguous line %j',
  (line) => {
    const parsedExport = parseNote(`memo\n${line}`);

    it('is not offered as a login', () => {
      expect(parsedExport.notesWithLogins).toEqual([]);
    });

    it('is recognized as a row', () => {
      expect(containsLoginRows(parsedExport.rows[0].note)).toBe(true);
    });
  },
);

describe.each([
  '',
  'Codes:\n11,22,33,44,55',
  'Payments\nJan,12.50,paid,card',
  'DNS\n8.8.8.8,8.8.4.4,1.1.1.1,1.0.0.1',
  'memo\nWorks on a.example, b.example, c.example, and the app',
  'memo\nOther websites: https://a.example, https://b.example, https://c.example, https://d.example',
])('the ordinary note %j', (note) => {
  it('is not reported', () => {
    expect(parseNote(note).notesWithLogins).toEqual([]);
  });

  it('is not recognized as rows', () => {
    expect(containsLoginRows(note)).toBe(false);
  });
});
