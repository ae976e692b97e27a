import { type UnzipFileInfo, unzipSync, ZipPassThrough } from 'fflate';
import type { FileErrorKind } from './importError';
import { MAX_CSV_BYTE_COUNT, MAX_CSV_MEMBER_COUNT, MAX_INFLATED_BYTE_COUNT } from './importLimits';

type ZipContents = { kind: 'members'; csvMembers: Uint8Array[] } | { kind: FileErrorKind };

/** Deflate adds far less than this to twice the size of its input. */
const MAX_DEFLATE_OVERHEAD_BYTE_COUNT = 1024;
/** Excel, OpenDocument and Numbers files are ZIPs with one of these members. */
const SPREADSHEET_MEMBER_NAMES = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const DIRECTORY_ENTRY_LENGTH = 46;
const DIRECTORY_ENTRY_CHECKSUM_OFFSET = 16;

/** True when `bytes` start with the signature of a ZIP member or of an empty ZIP. */
export function isZip(bytes: Uint8Array): boolean {
  return ['PK\x03\x04', 'PK\x05\x06'].includes(String.fromCharCode(...bytes.subarray(0, 4)));
}

/** Inflates all CSV members of a ZIP or refuses it, since a member that is left out could be an export. */
export function readCsvMembers(zipBytes: Uint8Array): ZipContents {
  try {
    const members = listMembers(zipBytes);
    const errorKind = findDirectoryError(members);
    if (errorKind) return { kind: errorKind };

    const csvMembers = Object.values(unzipSync(zipBytes, { filter: isCsvMember }));
    // fflate verifies no checksum and truncates a member to its declared size, so damage would go unnoticed.
    const checksums = readDirectoryChecksums(zipBytes, members.length);
    const isIntact = csvMembers.every((member) => checksums.has(computeChecksum(member)));
    return isIntact ? { kind: 'members', csvMembers } : { kind: 'unreadableZip' };
  } catch {
    return { kind: 'unreadableZip' };
  }
}

/** Reads the central directory without inflating a member. */
function listMembers(zipBytes: Uint8Array): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  unzipSync(zipBytes, {
    filter(member) {
      members.push(member);
      return false;
    },
  });
  return members;
}

function isCsvMember({ name }: UnzipFileInfo): boolean {
  return name.toLowerCase().endsWith('.csv') && !`/${name}`.includes('/__MACOSX/');
}

function findDirectoryError(members: readonly UnzipFileInfo[]): FileErrorKind | null {
  if (members.some(({ name }) => SPREADSHEET_MEMBER_NAMES.includes(name))) return 'spreadsheetFile';

  const csvMembers = members.filter(isCsvMember);
  const byteCounts = csvMembers.map(({ size, originalSize }) => Math.max(size, originalSize));
  if (byteCounts.some((byteCount) => byteCount > MAX_CSV_BYTE_COUNT)) return 'zipMemberTooLarge';
  const totalByteCount = byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
  if (csvMembers.length > MAX_CSV_MEMBER_COUNT || totalByteCount > MAX_INFLATED_BYTE_COUNT) {
    return 'tooManyZipMembers';
  }

  // fflate returns only the last of the members with one name.
  const hasRepeatedName = new Set(csvMembers.map(({ name }) => name)).size < csvMembers.length;
  // fflate decodes a whole member before it truncates it, so an impossible size is refused first.
  const hasImpossibleSize = csvMembers.some(
    ({ size, originalSize }) => size > 2 * originalSize + MAX_DEFLATE_OVERHEAD_BYTE_COUNT,
  );
  return hasRepeatedName || hasImpossibleSize ? 'unreadableZip' : null;
}

/** Returns the CRC-32 of `bytes`, which fflate exposes only through its ZIP writer. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc;
}

/** Returns the checksums of the `memberCount` entries of the central directory, at the end of `zipBytes`. */
function readDirectoryChecksums(zipBytes: Uint8Array, memberCount: number): Set<number> {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const checksums: number[] = [];
  let offset = zipBytes.length - DIRECTORY_ENTRY_LENGTH;
  for (; offset >= 0 && checksums.length < memberCount; offset -= 1) {
    if (view.getUint32(offset, true) === DIRECTORY_ENTRY_SIGNATURE) {
      checksums.push(view.getInt32(offset + DIRECTORY_ENTRY_CHECKSUM_OFFSET, true));
    }
  }
  return new Set(checksums);
}
