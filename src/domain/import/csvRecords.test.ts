import { encodeLines, listPasswords, parseChromeRows, parseExport } from '../../../test/fixtures/exportFiles';

describe('broken quoting', () => {
  const LATER_ROWS = [
    ['no other quote', 'C,c.example,sam,third,'],
    ['a later quoted cell', '"C, Inc.",c.example,sam,third,'],
    ['a later cell that starts with a separator', '",C",c.example,sam,third,'],
    ['a later stray quote', 'C,c.example,sam,third,5" disk'],
  ];
  const BROKEN_ROWS = ['"A,a.example,sam,first,', 'A,a.example,sam,"first,', 'A,a.example,sam,first,"memo'];

  describe.each(BROKEN_ROWS)('in %j', (brokenRow) => {
    it.each(LATER_ROWS)('costs only that row, with %s', (_description, lastRow) => {
      expect(parseChromeRows(brokenRow, 'B,b.example,sam,second,', lastRow)).toMatchObject({
        rows: [{ password: 'second' }, { password: 'third' }],
        skippedRows: [{ rowNumber: 2, reason: 'brokenQuoting' }],
      });
    });
  });

  it.each(['"A,a.example,sam,first,', 'A,a.example,sam,"first,'])(
    'in %j costs only that row when a later row ends with a stray quote',
    (brokenRow) => {
      expect(parseChromeRows(brokenRow, 'B,b.example,sam,second,5"')).toMatchObject({
        rows: [{ password: 'second' }],
        skippedRows: [{ rowNumber: 2, reason: 'brokenQuoting' }],
      });
    },
  );

  it.each([
    ['a name', 'name,url,username,password', '"A,a.example,sam,first', 'B",b.example,sam,second'],
    [
      'a note before the password column',
      'name,notes,login_uri,login_username,login_password',
      'A,"memo,a.example,sam,first',
      'B,5",b.example,sam,second',
    ],
  ])('in %s does not give its row the password of the next row', (_description, ...lines) => {
    expect(parseExport(encodeLines(...lines))).toMatchObject({
      rows: [{ name: expect.stringMatching(/^B/), password: 'second' }],
      skippedRows: [{ rowNumber: 2, reason: 'brokenQuoting' }],
    });
  });

  it('in a note costs only that row when a later note starts with a line break', () => {
    const parsedExport = parseChromeRows('A,a.example,sam,first,"memo', 'B,b.example,sam,second,"\nmemo"');

    expect(parsedExport).toMatchObject({
      rows: [{ password: 'second', note: '\nmemo' }],
      skippedRows: [{ rowNumber: 2, reason: 'brokenQuoting' }],
    });
  });

  it.each([
    ['text after a closing quote', 'B,b.example,sam,"sec"ond,'],
    ['a file that ends inside a quoted cell', 'B,b.example,sam,"sec'],
  ])('reports %s', (_description, row) => {
    const { skippedRows } = parseChromeRows('A,a.example,sam,first,', row);

    expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: 'brokenQuoting' }]);
  });
});

describe.each([
  'one\r\n\r\ntwo',
  'Codes:\n11,22,33,44,55',
  'Payments\nJan,12.50,paid,card',
  'DNS\n8.8.8.8,8.8.4.4,1.1.1.1,1.0.0.1',
  'Before:\nBank,https://old.example,sam,old\nend',
])('the multi-line note %j', (note) => {
  const row = `A,a.example,sam,first,"${note}"`;

  it('is read exactly', () => {
    expect(parseChromeRows(row)).toMatchObject({ rows: [{ note }], skippedRows: [] });
  });

  it('is read exactly when another row has broken quoting', () => {
    expect(parseChromeRows(row, 'B,b.example,sam,"second,').rows).toMatchObject([{ note }]);
  });
});

it('does not mistake the cells after a multi-line note for a row', () => {
  const bytes = encodeLines('note,password,username,url,name', '"one\ntwo",secret,sam,a.example,A');

  expect(parseExport(bytes).rows).toMatchObject([{ note: 'one\ntwo', password: 'secret' }]);
});

it.each([
  ['LF', '\n\n\n'],
  ['CRLF', '\r\n\r\n\r\n'],
  ['CR', '\r\r\r'],
  ['empty quoted cells', '""\n"",""\r\n""\n'],
  ['spaces and separators', ',,\n \r\n, ,\n'],
])('counts blank lines with %s in the row numbers', (_description, blankLines) => {
  expect(parseChromeRows(`${blankLines}A,a.example,sam,first,`).rows).toMatchObject([{ rowNumber: 5 }]);
});

it('keeps the empty first cell of a row that follows blank lines', () => {
  expect(listPasswords(parseChromeRows('', ',,', ',a.example,sam,first,'))).toEqual(['first']);
});

it('keeps the empty quoted first cell of a row that follows blank lines', () => {
  expect(parseChromeRows('""', '""', '"",a.example,sam,first,').rows).toMatchObject([
    { rowNumber: 4, host: 'a.example' },
  ]);
});

describe('a space after the separator', () => {
  it.each([
    ['belongs to the separator when the header is padded', 'name, url, username, password', 'secret'],
    ['belongs to the value when the header is not padded', 'name,url,username,password', ' secret'],
    ['belongs to the value when the header is partly padded', 'name, url,username, password', ' secret'],
  ])('%s', (_description, header, password) => {
    expect(listPasswords(parseExport(encodeLines(header, 'A, a.example, sam, secret')))).toEqual([password]);
  });

  it.each([
    ['A, a.example, sam,  secret, ', ' secret'],
    ['A, a.example, sam, secret,', 'secret'],
    ['A,,, "se, cret", ', 'se, cret'],
  ])('is removed at most once from %j', (row, password) => {
    const bytes = encodeLines('name, url, username, password, note', row);

    expect(listPasswords(parseExport(bytes))).toEqual([password]);
  });
});
