import { type UnzipFileInfo, unzipSync, ZipPassThrough } from 'fflate';
import { BYTES_PER_MEGABYTE, MAX_CSV_BYTE_COUNT } from './importLimits';

type ZipContents =
  | { kind: 'members'; csvMembers: Uint8Array[]; hasOversizedMember: boolean }
  | { kind: 'spreadsheetFile' | 'unreadableZip' };

/** Bound the work for a ZIP with many CSV members. */
const MAX_INFLATED_BYTE_COUNT = 4 * MAX_CSV_BYTE_COUNT;
const MAX_CSV_MEMBER_COUNT = 100;
/** Deflate adds far less than this to twice the size of its input. */
const MAX_DEFLATE_OVERHEAD_BYTE_COUNT = 1024;
/** Excel, OpenDocument and Numbers files are ZIPs with one of these members. */
const SPREADSHEET_MEMBER_NAMES = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

/** Covers the directory of a ZIP with several thousand members. */
const DIRECTORY_SEARCH_LENGTH = BYTES_PER_MEGABYTE;
const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const DIRECTORY_ENTRY_LENGTH = 46;
const DIRECTORY_ENTRY_CHECKSUM_OFFSET = 16;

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
      // fflate decodes the whole member before it truncates it, so an impossible size is refused first.
      if (size > 2 * originalSize + MAX_DEFLATE_OVERHEAD_BYTE_COUNT) {
        throw new RangeError(`originalSize ${originalSize} is too small for the compressed size ${size}`);
      }
      inflatedByteCount += byteCount;
      memberCount += 1;
    } else {
      hasOversizedMember = true;
    }
    return isWithinLimits;
  }

  try {
    const csvMembers = Object.values(unzipSync(zipBytes, { filter: shouldInflate }));
    if (isSpreadsheet) return { kind: 'spreadsheetFile' };
    const isIntact = csvMembers.every((member) => hasDirectoryEntry(zipBytes, computeChecksum(member)));
    return isIntact ? { kind: 'members', csvMembers, hasOversizedMember } : { kind: 'unreadableZip' };
  } catch {
    return { kind: 'unreadableZip' };
  }
}

/** Returns the CRC-32 of `bytes`, which fflate exposes only through its ZIP writer. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc;
}

/**
 * True when the central directory, at the end of `zipBytes`, lists a member with `checksum`. fflate verifies
 * no checksum and truncates a member to its declared size, so damage would alter passwords unnoticed.
 */
function hasDirectoryEntry(zipBytes: Uint8Array, checksum: number): boolean {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const firstOffset = Math.max(0, zipBytes.length - DIRECTORY_SEARCH_LENGTH);
  for (let offset = zipBytes.length - DIRECTORY_ENTRY_LENGTH; offset >= firstOffset; offset -= 1) {
    const isEntry = view.getUint32(offset, true) === DIRECTORY_ENTRY_SIGNATURE;
    if (isEntry && view.getInt32(offset + DIRECTORY_ENTRY_CHECKSUM_OFFSET, true) === checksum) return true;
  }
  return false;
}
