import { crc32 } from 'node:zlib';
import { zipSync } from 'fflate';
import {
  encodeLines,
  getImportError,
  listPasswords,
  parseExport,
  SAFARI_HEADER,
} from '../../../test/fixtures/exportFiles';
import { MAX_CSV_BYTE_COUNT, MAX_CSV_MEMBER_COUNT, MAX_ZIP_BYTE_COUNT } from './importLimits';

const EXPORT = encodeLines(SAFARI_HEADER, 'Shop,https://shop.example/,sam,secret');
const OTHER_CSV = encodeLines('date,title', '2027-01-01,Shop');
const LONG_EXPORT = new Uint8Array([
  ...EXPORT,
  ...encodeLines('', ...Array.from({ length: 9000 }, (_, index) => `,,,${index}`)),
]);
const CHECKSUM_OFFSET = 16;
const ORIGINAL_SIZE_OFFSET = 24;

/** Returns a ZIP whose directory declares `byteCount` as the inflated size of its first member. */
function buildZipWithDeclaredSize(members: Record<string, Uint8Array>, byteCount: number): Uint8Array {
  const zip = Buffer.from(zipSync(members));
  zip.writeUInt32LE(byteCount, zip.indexOf('PK\x01\x02') + ORIGINAL_SIZE_OFFSET);
  return new Uint8Array(zip);
}

function buildCsvMembers(memberCount, content = OTHER_CSV) {
  return Object.fromEntries(Array.from({ length: memberCount }, (_, index) => [`${index}.csv`, content]));
}

describe('a ZIP', () => {
  it.each([
    ['a Spanish member name', { 'Exportación de Safari/Contraseñas.csv': EXPORT }],
    ['another CSV member', { 'Passwords.csv': OTHER_CSV, 'Wachtwoorden.CSV': EXPORT }],
    ['the export after 100 other CSV members', { ...buildCsvMembers(100), 'Passwords.csv': EXPORT }],
    ['a __MACOSX copy', { '__MACOSX/._Passwords.csv': EXPORT, 'Passwords.csv': EXPORT }],
    [
      'a history past the CSV limit',
      { 'History.json': new Uint8Array(MAX_CSV_BYTE_COUNT + 1), 'P.csv': EXPORT },
    ],
  ])('is read with %s', (_description, members) => {
    expect(listPasswords(parseExport(zipSync(members, { level: 0 })))).toEqual(['secret']);
  });

  it.each([
    ['noExportInZip', { 'Bookmarks.html': EXPORT, 'History.csv': OTHER_CSV }],
    ['noExportInZip', {}],
    ['severalExportsInZip', { 'Home.csv': EXPORT, 'Work.csv': EXPORT }],
    ['spreadsheetFile', { 'xl/workbook.xml': OTHER_CSV }],
    ['zipMemberTooLarge', { 'Passwords.csv': new Uint8Array(MAX_CSV_BYTE_COUNT + 1) }],
    ['zipMemberTooLarge', { 'Home.csv': EXPORT, 'Work.csv': new Uint8Array(MAX_CSV_BYTE_COUNT + 1) }],
    ['tooManyZipMembers', { 'Passwords.csv': EXPORT, ...buildCsvMembers(MAX_CSV_MEMBER_COUNT) }],
    [
      'tooManyZipMembers',
      { 'Passwords.csv': EXPORT, ...buildCsvMembers(4, new Uint8Array(MAX_CSV_BYTE_COUNT)) },
    ],
  ])('is refused as %s (%#)', (kind, members) => {
    expect(getImportError(zipSync(members, { level: 0 }))).toEqual({ kind });
  });

  it('is refused when two CSV members have the same name', () => {
    const zip = Buffer.from(zipSync({ 'A.csv': EXPORT, 'B.csv': EXPORT }));
    zip.write('A', zip.lastIndexOf('B.csv'));

    expect(getImportError(new Uint8Array(zip))).toEqual({ kind: 'unreadableZip' });
  });

  it('is refused by the declared size of its member, without inflating it', () => {
    // Inflating this member would give a valid export.
    const zip = buildZipWithDeclaredSize({ 'Passwords.csv': LONG_EXPORT }, MAX_CSV_BYTE_COUNT + 1);

    expect(getImportError(zip)).toEqual({ kind: 'zipMemberTooLarge' });
  });

  it('is refused when the declared size is impossibly small for the compressed size', () => {
    // Inflating and truncating this member would give a valid export with a matching checksum.
    const zip = Buffer.from(buildZipWithDeclaredSize({ 'Passwords.csv': LONG_EXPORT }, EXPORT.length));
    zip.writeUInt32LE(crc32(EXPORT), zip.indexOf('PK\x01\x02') + CHECKSUM_OFFSET);

    expect(getImportError(new Uint8Array(zip))).toEqual({ kind: 'unreadableZip' });
  });

  it('is refused when its member is longer than declared', () => {
    const zip = buildZipWithDeclaredSize({ 'Passwords.csv': EXPORT }, EXPORT.length - 2);

    expect(getImportError(zip)).toEqual({ kind: 'unreadableZip' });
  });

  it('is refused when a byte of a password is damaged', () => {
    const zip = Buffer.from(zipSync({ 'Passwords.csv': EXPORT }, { level: 0 }));
    zip.write('X', zip.indexOf('secret'));

    expect(getImportError(new Uint8Array(zip))).toEqual({ kind: 'unreadableZip' });
  });

  it('is refused when it is truncated', () => {
    expect(getImportError(zipSync({ 'Passwords.csv': EXPORT }).slice(0, 60))).toEqual({
      kind: 'unreadableZip',
    });
  });

  it('is refused past 50 MB', () => {
    const zip = new Uint8Array(MAX_ZIP_BYTE_COUNT + 1);
    zip.set(zipSync({ 'Passwords.csv': EXPORT }));

    expect(getImportError(zip)).toEqual({ kind: 'zipTooLarge' });
  });
});
