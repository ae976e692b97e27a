import {
  CHROME_HEADER,
  encodeLines,
  encodeText,
  listPasswords,
  parseChromeRows,
  parseExport,
  SAFARI_HEADER,
} from '../../../test/fixtures/exportFiles';

const VALID_ROW = 'Valid,https://valid.example/,sam,valid,';

describe('field values', () => {
  it.each([
    '0042',
    ' padded ',
    ' ',
    '1e5',
    'TRUE',
    'back\\slash\\',
    'in"side',
    '=1+1',
    'e\u0301',
    'password',
  ])('reads the password %j exactly', (password) => {
    expect(listPasswords(parseChromeRows(`Shop,shop.example,sam,${password},`))).toEqual([password]);
  });

  it.each([
    ['a port', 'Shop,https://WWW.shop.example:8443/,sam,x', { host: 'shop.example:8443' }],
    [
      'an IDN host',
      'Shop,https://Bücher.example/,sam,x',
      { url: 'https://Bücher.example/', host: 'xn--bcher-kva.example' },
    ],
    ['an empty username', 'Shop,shop.example,,x', { username: '' }],
    [
      'an ftp: URL',
      'Files,ftp://files.example/,sam,x',
      { url: 'ftp://files.example/', host: 'files.example' },
    ],
    ['a javascript: URL', 'Script,javascript:alert(1),sam,x', { url: 'javascript:alert(1)', host: '' }],
    ['an unnamed app', ',android://aGFzaA==@example.shop.app/,sam,x', { name: 'example.shop.app' }],

    ['only a username', ',,sam,x', { name: 'sam' }],
    ['only a password', ',,,x', { name: 'Unnamed login' }],
  ])('reads a row with %s', (_description, row, expected) => {
    expect(parseChromeRows(row).rows).toMatchObject([expected]);
  });

  it('skips the only row with a surplus cell, whose password may contain the separator', () => {
    expect(
      parseChromeRows('Shop,shop.example,sam,pass,word,', 'Mail,mail.example,sam,x,').skippedRows,
    ).toEqual([{ rowNumber: 2, reason: 'extraCells' }]);
  });

  it.each([
    ['shop.example (sam)', 'shop.example'],
    ['www.shop.example (sam)', 'www.shop.example'],
    ['shop.example (work)', 'shop.example (work)'],
    ['Shop (sam)', 'Shop (sam)'],
    ['Pizza, Pasta & Co.', 'Pizza, Pasta & Co.'],
  ])('shows the Safari title %j as %j', (title, name) => {
    const { rows } = parseExport(encodeLines(SAFARI_HEADER, `"${title}",https://shop.example/,sam,x,,`));

    expect(rows).toMatchObject([{ name }]);
  });
});

describe('skipped rows', () => {
  it.each([
    ['emptyPassword', 'Shop,shop.example,sam,,'],
    ['emptyPassword', 'Shop,shop.example'],
    ['neverSaved', 'Shop,shop.example,Passwords not saved, ,'],
    ['neverSaved', 'Shop,shop.example,Passwords\u00a0not\u00a0saved,,'],
    ['extraCells', 'Shop, Inc.,shop.example,sam,secret,memo'],
    ['extraCells', 'Shop,shop.example,sam,sec,ret,'],
    ['spreadsheetValue', 'Shop,shop.example,sam,1.23457E+15,'],
    ['spreadsheetValue', 'Shop,shop.example,sam,#NAME?,'],
    ['spreadsheetValue', 'Shop,shop.example,sam,1.00E+05,'],
    ['spreadsheetValue', 'Shop,shop.example,sam,#ERROR!,'],
    ['spreadsheetValue', 'Shop,shop.example,sam,Err:509,'],
    ['firefoxAccount', ',chrome://FirefoxAccounts,id,keys,'],
    ['repeatedHeader', CHROME_HEADER],
  ])('reports %s for %j', (reason, row) => {
    expect(parseChromeRows(VALID_ROW, row).skippedRows).toEqual([{ rowNumber: 3, reason }]);
  });

  it('skips a value below an unnamed last column', () => {
    const bytes = encodeLines(
      `${CHROME_HEADER},`,
      `${VALID_ROW},`,
      'Shop, Inc.,shop.example,sam,secret,memo',
    );

    expect(parseExport(bytes).skippedRows).toEqual([{ rowNumber: 3, reason: 'extraCells' }]);
  });

  it('skips only the non-ASCII rows of a Windows-1252 file', () => {
    const bytes = encodeText(`${CHROME_HEADER}\nShop,shop.example,sam,caf\xe9,\n${VALID_ROW}`, 'latin1');

    expect(parseExport(bytes)).toMatchObject({
      rows: [{ password: 'valid' }],
      skippedRows: [{ rowNumber: 2, reason: 'undecodableBytes' }],
    });
  });

  it('numbers rows as a spreadsheet does', () => {
    const bytes = encodeLines('My passwords', CHROME_HEADER, `${VALID_ROW}"two\nlines"`, '', 'Shop,,sam,,');

    expect(parseExport(bytes).skippedRows).toEqual([{ rowNumber: 5, reason: 'emptyPassword' }]);
  });
});

describe('repeated rows', () => {
  it('merges rows with the same host, username and password', () => {
    const parsedExport = parseChromeRows(
      'A,https://www.shop.example/,Sam,x',
      'B,http://shop.example/b,sam,x',
    );

    expect(parsedExport).toMatchObject({
      rowCount: 2,
      rows: [{ name: 'A' }],
      repeatedRows: [{ rowNumber: 3, name: 'B' }],
    });
  });

  it('retains each distinct note once', () => {
    const rows = ['', 'first', 'second', 'first'].map((note) => `Shop,shop.example,sam,x,${note}`);

    expect(parseChromeRows(...rows).rows).toMatchObject([{ note: 'first\nsecond' }]);
  });

  it.each([
    ['different passwords', 'Shop,shop.example,sam,x', 'Shop,shop.example,sam,X'],
    ['no host and different names', 'Door,,,1234', 'Safe,,,1234'],
    ['the same concatenation of username and password', 'Shop,shop.example,ab,c', 'Shop,shop.example,a,bc'],
  ])('retains both rows with %s', (_description, firstRow, secondRow) => {
    expect(parseChromeRows(firstRow, secondRow).rows).toHaveLength(2);
  });
});
