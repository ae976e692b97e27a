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
    ).toMatchObject([{ rowNumber: 2, reason: 'extraCells' }]);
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
    ['fieldReference', 'Shop,shop.example,sam,{REF:P@I:5B1C0A9E77D24F0E8A3C61D2E4F5A6B7},'],
    ['fieldReference', 'Shop,shop.example,sam,{ref:p@t:Bank}-2,'],
    ['repeatedHeader', CHROME_HEADER],
  ])('reports %s for %j', (reason, row) => {
    expect(parseChromeRows(VALID_ROW, row).skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });

  it('skips a value below an unnamed last column', () => {
    const bytes = encodeLines(
      `${CHROME_HEADER},`,
      `${VALID_ROW},`,
      'Shop, Inc.,shop.example,sam,secret,memo',
    );

    expect(parseExport(bytes).skippedRows).toMatchObject([{ rowNumber: 3, reason: 'extraCells' }]);
  });

  it.each([
    ['URL', 'Shop,caf\xe9.example,sam,x,'],
    ['username', 'Shop,shop.example,ren\xe9,x,'],
    ['password', 'Shop,shop.example,sam,caf\xe9,'],
  ])('skips a row with a Windows-1252 byte in its %s', (_field, row) => {
    expect(parseExport(encodeText(`${CHROME_HEADER}\n${row}\n${VALID_ROW}`, 'latin1'))).toMatchObject({
      rows: [{ password: 'valid' }],
      skippedRows: [{ rowNumber: 2, reason: 'undecodableBytes' }],
    });
  });

  it.each([
    ['name', 'Caf\xe9,shop.example,sam,x,,'],
    ['note', 'Shop,shop.example,sam,x,caf\xe9,'],
    ['unknown column', 'Shop,shop.example,sam,x,,caf\xe9'],
  ])('imports a row with a Windows-1252 byte in its %s', (_field, row) => {
    expect(listPasswords(parseExport(encodeText(`${CHROME_HEADER},tag\n${row}`, 'latin1')))).toEqual(['x']);
  });

  it('numbers rows as a spreadsheet does', () => {
    const bytes = encodeLines('My passwords', CHROME_HEADER, `${VALID_ROW}"two\nlines"`, '', 'Shop,,sam,,');

    expect(parseExport(bytes).skippedRows).toMatchObject([{ rowNumber: 5, reason: 'emptyPassword' }]);
  });
});

describe('a KeePassXC group', () => {
  const parseGroup = (group) =>
    parseExport(
      encodeLines('Group,Title,Username,Password,URL,Notes', 'Root,A,sam,x,,', `${group},B,sam,y,,`),
    );

  it.each(['Root/Recycle Bin', 'Root/Recycle Bin/Work', 'Passwörter/Papierkorb', 'Корень/Корзина'])(
    '%j holds deleted logins',
    (group) => {
      expect(parseGroup(group).skippedRows).toEqual([{ rowNumber: 3, reason: 'deleted', site: 'B' }]);
    },
  );

  it.each(['', 'Recycle Bin', 'Root/Recycle Bin Rentals', 'Root/Shops/Корзина'])(
    '%j holds live logins',
    (group) => {
      expect(parseGroup(group).skippedRows).toEqual([]);
    },
  );
});

describe('an archive column', () => {
  const parseArchiveCell = (column, cell) =>
    parseExport(encodeLines(`title,url,username,password,${column}`, 'A,,sam,x,', `B,,sam,y,${cell}`));

  it.each([
    ['Archived', 'true'],
    ['Archived', 'TRUE'],
    ['archivedDate', '2026-03-01T09:00:00.000Z'],
  ])('%s with %j skips the row', (column, cell) => {
    expect(parseArchiveCell(column, cell).skippedRows).toMatchObject([{ rowNumber: 3, reason: 'archived' }]);
  });

  it.each(['', 'false', 'FALSCH', '0'])('with %j retains the row', (cell) => {
    expect(parseArchiveCell('Archived', cell).skippedRows).toEqual([]);
  });
});

describe('HTML entities in a password', () => {
  const parseLastPassPassword = (password) =>
    parseExport(encodeLines('url,username,password,extra,name,grouping', `a.example,sam,${password},,A,`));

  it.each(['Salt&amp;Pepper1', 'k9&lt;Tq2x', 'it&#39;s'])('report %j of LastPass, unchanged', (password) => {
    expect(parseLastPassPassword(password).possiblyAlteredRows).toMatchObject([{ password }]);
  });

  it('do not include a plain ampersand', () => {
    expect(parseLastPassPassword('Salt&Pepper;').possiblyAlteredRows).toEqual([]);
  });

  it('are not reported for another format', () => {
    expect(parseChromeRows('A,a.example,sam,Salt&amp;Pepper1,').possiblyAlteredRows).toEqual([]);
  });
});
