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
  /** Firefox's realm of an HTTP authentication login; otherwise ''. */
  httpRealm: string;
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
  /** True for a file that this app saved, which is no evidence of what a browser holds. */
  isOwnFile: boolean;
  /** The sum of the lengths of `rows` and `skippedRows`. */
  rowCount: number;
  rows: ExportRow[];
  skippedRows: SkippedRow[];
}

export type ReadResult =
  { kind: 'parsed'; parsedExport: ParsedExport } | { kind: 'refused'; error: ImportError };

export function describeSkipReason(reason: SkipReason): string {
  return SKIP_REASON_DESCRIPTIONS[reason];
}
