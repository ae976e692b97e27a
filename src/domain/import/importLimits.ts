import type { ImportError } from './importError';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_CSV_BYTE_COUNT = 5 * BYTES_PER_MEGABYTE;
/** Safari's ZIP can also hold the browsing history. */
export const MAX_ZIP_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;
/** These two bound the work for a ZIP with many CSV members. */
export const MAX_CSV_MEMBER_COUNT = 1000;
export const MAX_INFLATED_BYTE_COUNT = 4 * MAX_CSV_BYTE_COUNT;
/** Counts every non-blank row below the header. */
export const MAX_ROW_COUNT = 50_000;

/** Checks the size limit that the extension of `fileName` implies, so that an oversized file is never read. */
export function findFileSizeError(fileName: string, byteCount: number): ImportError | null {
  return findSizeError(fileName.toLowerCase().endsWith('.zip') ? 'zip' : 'csv', byteCount);
}

export function findSizeError(fileType: 'csv' | 'zip', byteCount: number): ImportError | null {
  if (fileType === 'zip') return byteCount > MAX_ZIP_BYTE_COUNT ? { kind: 'zipTooLarge' } : null;
  return byteCount > MAX_CSV_BYTE_COUNT ? { kind: 'csvTooLarge' } : null;
}
