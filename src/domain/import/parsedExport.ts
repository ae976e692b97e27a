import type { ExportFormat } from '../credential/credential';

export interface ExportRow {
  /** As a spreadsheet counts: from 1, with the header and blank rows, and a multi-line row once. */
  rowNumber: number;
  /** Never empty: without a title it is the host or the username. */
  name: string;
  /** As exported, apart from surrounding spaces. Of a list of URLs, the first website. */
  url: string;
  /** The result of `getSiteHost(url)`. */
  host: string;
  /** Exactly as exported. */
  username: string;
  /** Exactly as exported, and never empty. */
  password: string;
  note: string;
  /** Firefox's realm of an HTTP authentication login; otherwise ''. */
  httpRealm: string;
}

/** docs/importing.md gives the cause of each. */
export type SkipReason =
  | 'emptyPassword'
  | 'neverSaved'
  | 'deleted'
  | 'archived'
  | 'fieldReference'
  | 'firefoxAccount'
  | 'brokenQuoting'
  | 'undecodableBytes'
  | 'extraCells'
  | 'spreadsheetValue'
  | 'repeatedHeader';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The row's host or title, or '' when unknown. It is safe to show: never text of a password or a note. */
  site: string;
}

/** A note with lines that look like rows of the same file, as an unclosed quote leaves them. */
export interface NoteWithLogins {
  /** The `rowNumber` of the row that has the note. */
  rowNumber: number;
  /** The `name` of that row. */
  name: string;
  /** The logins in the note; at least one. Until they are imported, all have the note's `rowNumber`. */
  rows: ExportRow[];
  /** The note without the lines of `rows`. */
  remainingNote: string;
}

export interface ParsedExport {
  format: ExportFormat;
  /** True for a file that this app saved, which is no evidence of what a browser holds. */
  isOwnFile: boolean;
  /** The sum of the lengths of `rows` and `skippedRows`. */
  rowCount: number;
  /** Every importable row in file order, repeated ones included. */
  rows: ExportRow[];
  skippedRows: SkippedRow[];
  /** `rows` has these notes whole, and lacks their logins until `importLoginsFromNotes` is applied. */
  notesWithLogins: NoteWithLogins[];
  /**
   * The members of `rows` whose password contains an HTML entity such as `&amp;`, in a LastPass export.
   * LastPass may have written it in place of `&`; the password is imported as it is in the file.
   */
  possiblyAlteredRows: ExportRow[];
}
