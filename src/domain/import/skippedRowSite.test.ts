import * as fc from 'fast-check';
import { CHROME_HEADER, encodeLines, parseChromeRows, parseExport } from '../../../test/fixtures/exportFiles';

const VALID_ROW = 'Valid,https://valid.example/,sam,valid,';
const KEEPASSXC_HEADER = 'Group,Title,Username,Password,URL,Notes';
const BITWARDEN_HEADER = 'name,notes,login_uri,login_username,login_password';

const listSites = ({ skippedRows }) => skippedRows.map(({ site }) => site);

describe('the site of a skipped row', () => {
  it.each([
    ['an empty password', 'Shop,https://www.shop.example/,sam,,', 'shop.example'],
    ['no URL', 'Door code,,,,memo', 'Door code'],
    ['no note cell', 'Shop,https://shop.example/,sam,', 'shop.example'],
    ['an unclosed quote in the password', 'Shop,https://shop.example/,sam,"secret,', 'shop.example'],
    ['an unclosed quote in the name', '"Shop,https://shop.example/,sam,secret,', 'shop.example'],
    ['a quoted URL and broken quoting', 'Shop,"https://shop.example/",sam,"sec"ret,', 'shop.example'],
    ['a separator in the name', 'Shop, Inc.,https://shop.example/,sam,secret,memo', 'shop.example'],
    ['the password in the URL column', 'Shop,my.secret', ''],
    ['the column names', CHROME_HEADER, ''],
  ])('is found in a row with %s', (_description, row, expected) => {
    expect(listSites(parseChromeRows(VALID_ROW, row))).toEqual([expected]);
  });

  it('is never a line of a note with an unclosed quote', () => {
    const noteLines = ['PIN 1234', 'see,https://secret.example/', 'recovery,my.secret,code,,x'];

    const parsedExport = parseChromeRows(VALID_ROW, 'Shop,https://shop.example/,sam,x,"memo', ...noteLines);

    expect(listSites(parsedExport)).toEqual(['shop.example', '', '', '']);
  });

  it('is the title when the URL column follows the password column', () => {
    const bytes = encodeLines(KEEPASSXC_HEADER, 'Root,A,sam,x,,', 'Root,Shop,sam,,my.secret,');

    expect(listSites(parseExport(bytes))).toEqual(['Shop']);
  });

  it('is empty for a LastPass secure note', () => {
    const header = 'url,username,password,extra,name,grouping';

    expect(listSites(parseExport(encodeLines(header, ',sam,x,,A,', 'http://sn,,,memo,B,')))).toEqual(['']);
  });

  it.each([
    [CHROME_HEADER, VALID_ROW, 'Shop,https://shop.example/,sam,PASSWORD,NOTE'],
    [KEEPASSXC_HEADER, 'Root,A,sam,x,,', 'Root,Shop,sam,PASSWORD,https://shop.example/,NOTE'],
    [BITWARDEN_HEADER, 'A,,,sam,x', 'Shop,NOTE,https://shop.example/,sam,PASSWORD'],
  ])('holds no text of an unescaped password or note below %j', (header, validRow, template) => {
    const unit = fc.constantFrom(',', '"', 'secret', 'secret.example', 'https://secret.example/');
    const property = fc.property(fc.string({ unit }), fc.string({ unit }), (password, note) => {
      const row = template.replace('PASSWORD', password).replace('NOTE', note);

      expect(listSites(parseExport(encodeLines(header, validRow, row))).join()).not.toContain('secret');
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
