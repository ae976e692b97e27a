import type { ParsedExport, SkippedRow } from './parsedExport';

export type FileErrorKind =
  | 'unreadableFile'
  | 'emptyFile'
  | 'unrecognisedFormat'
  /** The first row has a URL, so it is data and not a header. */
  | 'missingHeader'
  | 'duplicatePasswordColumn'
  | 'spreadsheetFile'
  /** A header and no row. */
  | 'noLogins'
  | 'csvTooLarge'
  | 'tooManyRows'
  | 'zipTooLarge'
  | 'zipMemberTooLarge'
  | 'tooManyZipMembers'
  | 'unreadableZip'
  | 'noExportInZip'
  | 'severalExportsInZip';

/** Why a whole file is refused. It never contains a password or a note. */
export type ImportError =
  { kind: FileErrorKind } | { kind: 'allRowsSkipped'; rowCount: number; firstSkippedRow: SkippedRow };

export type ReadResult =
  { kind: 'parsed'; parsedExport: ParsedExport } | { kind: 'refused'; error: ImportError };

export function refuseFile(error: ImportError): ReadResult {
  return { kind: 'refused', error };
}
