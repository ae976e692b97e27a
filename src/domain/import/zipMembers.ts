import { type UnzipFileInfo, unzipSync } from 'fflate';
import { MAX_CSV_BYTE_COUNT } from './importLimits';

type ZipContents =
  | { kind: 'members'; csvMembers: Uint8Array[]; hasOversizedMember: boolean }
  | { kind: 'spreadsheetFile' | 'unreadableZip' };

/** Bound the work for a ZIP with many CSV members. */
const MAX_INFLATED_BYTE_COUNT = 4 * MAX_CSV_BYTE_COUNT;
const MAX_CSV_MEMBER_COUNT = 100;
/** Excel, OpenDocument and Numbers files are ZIPs with one of these members. */
const SPREADSHEET_MEMBER_NAMES = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

/** True when `bytes` start with the signature of a ZIP member or of an empty ZIP. */
export function isZip(bytes: Uint8Array): boolean {
  return ['PK\x03\x04', 'PK\x05\x06'].includes(String.fromCharCode(...bytes.subarray(0, 4)));
}

/** Inflates the CSV members of a ZIP whose declared sizes are within the limits, and no other member. */
export function readCsvMembers(zipBytes: Uint8Array): ZipContents {
  let isSpreadsheet = false;
  let hasOversizedMember = false;
  let inflatedByteCount = 0;
  let memberCount = 0;

  function shouldInflate({ name, size, originalSize }: UnzipFileInfo): boolean {
    isSpreadsheet ||= SPREADSHEET_MEMBER_NAMES.includes(name);
    if (!/\.csv$/i.test(name) || /(?:^|\/)__MACOSX\//.test(name)) return false;

    const byteCount = Math.max(size, originalSize);
    const isWithinLimits =
      byteCount <= MAX_CSV_BYTE_COUNT &&
      inflatedByteCount + byteCount <= MAX_INFLATED_BYTE_COUNT &&
      memberCount < MAX_CSV_MEMBER_COUNT;
    if (isWithinLimits) {
      inflatedByteCount += byteCount;
      memberCount += 1;
    } else {
      hasOversizedMember = true;
    }
    return isWithinLimits;
  }

  try {
    const csvMembers = Object.values(unzipSync(zipBytes, { filter: shouldInflate }));
    return isSpreadsheet ? { kind: 'spreadsheetFile' } : { kind: 'members', csvMembers, hasOversizedMember };
  } catch {
    return { kind: 'unreadableZip' };
  }
}
