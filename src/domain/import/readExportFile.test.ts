import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import {
  CHROME_HEADER,
  encodeLines,
  encodeText,
  formatCsv,
  getImportError,
  parseExport,
  quoteCell,
} from '../../../test/fixtures/exportFiles';
import { describeImportError } from '../../ui/features/importMessages';
import { findFileSizeError, MAX_CSV_BYTE_COUNT, MAX_ROW_COUNT, MAX_ZIP_BYTE_COUNT } from './importLimits';

function readSample(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(`${__dirname}/../../../dev/public/samples/${fileName}`));
}

function readLogins(bytes: Uint8Array) {
  return parseExport(bytes).rows.map((row) => ({ ...row, rowNumber: 0 }));
}

function encodeRepeatedRows(rowCount: number): Uint8Array {
  return encodeText(`${CHROME_HEADER}\n${',,,x\n'.repeat(rowCount)}`);
}

describe.each(['chrome-passwords.csv', 'safari-passwords.csv'])('the sample %s', (fileName) => {
  const sample = readSample(fileName);
  const text = Buffer.from(sample).toString();
  const table = Papa.parse<string[]>(text.trimEnd()).data;
  const lineEndings = ['\n', '\r\n', '\r'];

  it.each([
    ['semicolons', formatCsv(table, { separator: ';' })],
    ['tabs', formatCsv(table, { separator: '\t' })],
    ['a space after each separator', formatCsv(table, { padding: ' ' })],
    ['every cell quoted', formatCsv(table, { formatCell: quoteCell })],
    ['every cell quoted and padded', formatCsv(table, { formatCell: quoteCell, padding: ' ' })],
    ['CRLF', formatCsv(table, { lineEnding: '\r\n' })],
    ['CR', formatCsv(table, { lineEnding: '\r' })],
    [
      'mixed line endings',
      table.map((row, index) => formatCsv([row], { lineEnding: lineEndings[index % 3] })).join(''),
    ],
    ['no final line ending', text.trimEnd()],
    ['a UTF-8 BOM', `\ufeff${text}`],
    [
      'an uppercase, padded header',
      formatCsv([table[0].map((name) => `${name.toUpperCase()} `), ...table.slice(1)]),
    ],
    ['reversed columns', formatCsv(table.map((row) => [...row].reverse()))],
    ['an extra column', formatCsv(table.map((row) => ['extra', ...row]))],
    ['a separator after each data row', formatCsv([table[0], ...table.slice(1).map((row) => [...row, ''])])],
    ['blank rows', formatCsv(table, { lineEnding: '\n\n,,,\n"",""\n' })],
    ['a title row', `Sam's "passwords, 2026\n\n${text}`],
    ['a sep= row', `sep=;\r\n${formatCsv(table, { separator: ';' })}`],
  ])('gives the same logins with %s', (_description, variant) => {
    expect(readLogins(encodeText(variant))).toEqual(readLogins(sample));
  });

  it.each([
    ['UTF-16LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ])('gives the same logins in %s', (_encoding, variant) => {
    expect(readLogins(new Uint8Array(variant))).toEqual(readLogins(sample));
  });

  it('imports every row except the two without a password', () => {
    expect(parseExport(sample).rows).toHaveLength(table.length - 3);
  });
});

it('reads the sample ZIP as its CSV member', () => {
  expect(parseExport(readSample('safari-export.zip'))).toEqual(
    parseExport(readSample('safari-passwords.csv')),
  );
});

describe('a refused file', () => {
  it.each([
    ['This file is empty', encodeLines()],
    ['This file is empty', encodeLines('\ufeff', ' ')],
    ['Unrecognised file format', encodeLines('a,b', '1,2')],
    ['Unrecognised file format', encodeLines('site name,secret word', 'a.example,x')],
    ['This file has no column headings', encodeLines('A,a.example,sam,secret')],
    ['This file has no column headings', encodeLines('', '"";"A";"sam";"secret";"https://a.example"')],
    ['No passwords in this file', encodeLines(CHROME_HEADER, '')],
    ['No passwords to import', encodeLines(CHROME_HEADER, 'A,a.example,sam,,')],
    ['This file has two password columns', encodeLines(`${CHROME_HEADER},Password`, 'A,,sam,x,,y')],
  ])('has the title %j (%#)', (title, bytes) => {
    expect(describeImportError(getImportError(bytes)).title).toBe(title);
  });

  it('names the first skipped row and its reason', () => {
    const error = getImportError(encodeLines(CHROME_HEADER, 'A,,sam,,', 'B,,sam,"x'));

    expect(describeImportError(error).message).toContain(
      'All 2 rows were skipped. Row 2: No password saved.',
    );
  });
});

describe('limits', () => {
  it.each([
    ['5 MB', new Uint8Array(MAX_CSV_BYTE_COUNT + 1)],
    ['50,000 logins', encodeRepeatedRows(MAX_ROW_COUNT + 1)],
  ])('refuses a file past %s and names the limit', (limit, bytes) => {
    expect(describeImportError(getImportError(bytes)).message).toContain(limit);
  });

  it('refuses a header that ends past 16,384 characters', () => {
    const header = `${CHROME_HEADER},${'x'.repeat(16_384)},a.example,sam,secret`;

    expect(getImportError(encodeLines(header, 'B,b.example,sam,x,'))).toEqual({ kind: 'unrecognisedFormat' });
  });

  it('accepts exactly 50,000 rows', () => {
    expect(parseExport(encodeRepeatedRows(MAX_ROW_COUNT)).rowCount).toBe(50_000);
  });

  it.each([
    ['passwords.csv', MAX_CSV_BYTE_COUNT, null],
    ['passwords.csv', MAX_CSV_BYTE_COUNT + 1, { kind: 'csvTooLarge' }],
    ['Export.ZIP', MAX_ZIP_BYTE_COUNT, null],
    ['Export.zip', MAX_ZIP_BYTE_COUNT + 1, { kind: 'zipTooLarge' }],
  ])('checks %s with %i bytes before it is read', (fileName, byteCount, expected) => {
    expect(findFileSizeError(fileName, byteCount)).toEqual(expected);
  });
});
