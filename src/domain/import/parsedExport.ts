import type { ExportFormat } from '../credential/credential';
import type { ImportError } from './importError';

export interface ExportRow {
  /** As a spreadsheet counts: from 1, with the header and blank rows, and a multi-line row once. */
  rowNumber: number;
  name: string;
  url: string;
  host: string;
  username: string;
  password: string;
  note: string;
}

const SKIP_REASON_DESCRIPTIONS = {
  emptyPassword: 'No password saved',
  neverSaved: 'Set to never save a password',
  firefoxAccount: 'Firefox’s own sync data, not a login',
  brokenQuoting: 'A quotation mark is missing or misplaced',
  undecodableBytes: 'Unreadable characters (not saved as UTF-8)',
  extraCells: 'More values than columns',
  spreadsheetValue: 'Password changed by a spreadsheet app',
  repeatedHeader: 'Repeats the column headings',
};

export type SkipReason = keyof typeof SKIP_REASON_DESCRIPTIONS;

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
}

export interface ParsedExport {
  format: ExportFormat;
  /** The sum of the lengths of `rows`, `skippedRows` and `repeatedRows`. */
  rowCount: number;
  /** No two have the same login key and password. */
  rows: ExportRow[];
  skippedRows: SkippedRow[];
  /** Rows that were merged into an earlier row with the same login key and password. */
  repeatedRows: { rowNumber: number; name: string }[];
}

export type ReadResult =
  { kind: 'parsed'; parsedExport: ParsedExport } | { kind: 'refused'; error: ImportError };

export function describeSkipReason(reason: SkipReason): string {
  return SKIP_REASON_DESCRIPTIONS[reason];
}
