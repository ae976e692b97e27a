import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import {
  CHROME_HEADER,
  encodeLines,
  encodeText,
  formatCsv,
  parseExport,
  quoteCell,
  SAFARI_HEADER,
} from '../../../test/fixtures/exportFiles';
import { readExportFile } from './readExportFile';

const PARAMETERS = { seed: 1, numRuns: 300 };

const syntaxCharacter = fc.constantFrom('"', ',', ';', '\t', '\r', '\n', ' ', '\\', '0', '\ufeff');
/** U+FFFD is excluded because it marks undecodable bytes. */
const anyCharacter = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 1 })
  .filter((text) => text !== '\ufffd');
const buildCellTextArbitrary = (minLength: number) =>
  fc.string({ unit: fc.oneof(syntaxCharacter, anyCharacter), minLength });
const rowLikeLine = fc
  .tuple(
    fc.constantFrom(
      ['Jan', '12.50', 'paid', 'card'],
      ['8.8.8.8', '8.8.4.4', '1.1.1.1', '1.0.0.1'],
      ['Bank', 'https://bank.example/', 'sam', 'old', ''],
    ),
    fc.constantFrom(',', '; ', '\t'),
  )
  .map(([cells, separator]) => cells.join(separator));
const noteText = fc
  .array(fc.oneof(buildCellTextArbitrary(0), rowLikeLine), { maxLength: 4 })
  .map((lines) => lines.join('\n'));
const logins = fc.array(
  fc.record({ username: buildCellTextArbitrary(0), password: buildCellTextArbitrary(1), note: noteText }),
  {
    minLength: 1,
  },
);

describe('readExportFile', () => {
  it.each([
    ['Chrome', CHROME_HEADER, [], {}],
    ['Chrome on Windows', CHROME_HEADER, [], { lineEnding: '\r\n' }],
    ['Safari', SAFARI_HEADER, [''], {}],
    ['an editor that quotes every cell', CHROME_HEADER, [], { formatCell: quoteCell }],
    ['an editor that pads semicolons', CHROME_HEADER, [], { separator: ';', padding: ' ' }],
    ['an editor that writes tabs and CR', CHROME_HEADER, [], { separator: '\t', lineEnding: '\r' }],
  ])('reads back the exact values that %s writes', (_writer, header, trailingCells, csvOptions) => {
    const property = fc.property(logins, (expectedLogins) => {
      const rows = expectedLogins.map(({ username, password, note }, index) => [
        `Site ${index}`,
        `https://site${index}.example/`,
        username,
        password,
        note,
        ...trailingCells,
      ]);

      const parsedExport = parseExport(encodeText(formatCsv([header.split(','), ...rows], csvOptions)));

      expect(parsedExport.rows).toMatchObject(expectedLogins.map((login) => ({ ...login })));
    });

    fc.assert(property, PARAMETERS);
  });

  it.each([
    ['nothing', encodeLines()],
    ['a header', encodeLines(CHROME_HEADER, '')],
    ['a UTF-16 BOM', Uint8Array.of(0xff, 0xfe)],
    ['a ZIP signature', encodeLines('PK\x03\x04')],
  ])('returns a result for arbitrary bytes after %s', (_description, prefix) => {
    const property = fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
      expect(readExportFile(Uint8Array.of(...prefix, ...bytes)).kind).toMatch(/^(parsed|refused)$/);
    });

    fc.assert(property, PARAMETERS);
  });

  it('never reads another password from a ZIP with a damaged byte', () => {
    const zip = zipSync({ 'Passwords.csv': encodeLines(CHROME_HEADER, 'Shop,shop.example,sam,secret') });
    const allowedResults = [readExportFile(zip), { kind: 'refused', error: expect.anything() }];
    const property = fc.property(fc.nat(zip.length - 1), fc.nat(255), (offset, byte) => {
      const damagedZip = zip.slice().fill(byte, offset, offset + 1);

      expect(allowedResults).toContainEqual(readExportFile(damagedZip));
    });

    fc.assert(property, PARAMETERS);
  });

  it('reads the row that follows arbitrary CSV syntax', () => {
    const property = fc.property(fc.string({ unit: syntaxCharacter, maxLength: 40, size: 'max' }), (text) => {
      // With a note column, the row could be a line of a well-formed note.
      const header = 'name,url,username,password';

      const { rows } = parseExport(encodeLines(header, text, 'Shop,https://shop.example/,sam,secret', text));

      expect(rows).toContainEqual(expect.objectContaining({ host: 'shop.example', password: 'secret' }));
    });

    fc.assert(property, PARAMETERS);
  });
});
