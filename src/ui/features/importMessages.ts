// No React Native import: `npm run audit-file` prints these messages from Node.
import type { ExportFormat } from '../../domain/credential/credential';
import type { FileErrorKind, ImportError } from '../../domain/import/importError';
import {
  BYTES_PER_MEGABYTE,
  MAX_CSV_BYTE_COUNT,
  MAX_CSV_MEMBER_COUNT,
  MAX_INFLATED_BYTE_COUNT,
  MAX_ROW_COUNT,
  MAX_ZIP_BYTE_COUNT,
} from '../../domain/import/importLimits';
import type { SkipReason } from '../../domain/import/parsedExport';

interface ErrorDescription {
  title: string;
  message: string;
}

const FORMAT_LABELS: Record<ExportFormat, string> = {
  chrome: 'Chrome',
  safari: 'Safari',
  firefox: 'Firefox',
  bitwarden: 'Bitwarden',
  onePassword: '1Password',
  lastPass: 'LastPass',
  protonPass: 'Proton Pass',
  keePassXc: 'KeePassXC',
  dashlane: 'Dashlane',
  generic: 'CSV',
};

const SUPPORTED_SOURCES =
  'Chrome, Safari, Firefox, Edge, 1Password, Bitwarden, Dashlane, KeePassXC, LastPass or Proton Pass';

const SKIP_REASON_DESCRIPTIONS: Record<SkipReason, string> = {
  emptyPassword: 'No password saved',
  neverSaved: 'Set to never save a password',
  deleted: 'Deleted in your password manager',
  archived: 'Archived in your password manager',
  fieldReference: 'Refers to another login’s password',
  firefoxAccount: 'Firefox’s own sync data, not a login',
  brokenQuoting: 'A quotation mark is missing or misplaced',
  undecodableBytes: 'Unreadable characters (not saved as UTF-8)',
  extraCells: 'More values than columns',
  spreadsheetValue: 'Password changed by a spreadsheet app',
  repeatedHeader: 'Repeats the column headings',
};

const ERROR_DESCRIPTIONS: Record<FileErrorKind, ErrorDescription> = {
  unreadableFile: {
    title: 'The file could not be opened',
    message: 'If it is in a cloud drive, download it to this phone first. Then choose it again.',
  },
  emptyFile: {
    title: 'This file is empty',
    message: 'Export your passwords again, and choose the new file once it has finished saving.',
  },
  unrecognisedFormat: {
    title: 'Unrecognised file format',
    message: `This file does not have the column headings of a password export: a website, a username and a password. Choose a CSV file exported from ${SUPPORTED_SOURCES}.`,
  },
  missingHeader: {
    title: 'This file has no column headings',
    message: `Without them there is no telling which value is the password. Exports from ${SUPPORTED_SOURCES} have them. You can also add a first line that names the columns, including url, username and password.`,
  },
  duplicatePasswordColumn: {
    title: 'This file has two password columns',
    message: 'There is no telling which one is right. Remove one, or export your passwords again.',
  },
  spreadsheetFile: {
    title: 'This is a spreadsheet, not a CSV file',
    message:
      'Choose the original export instead. Spreadsheet apps can change passwords, for example by dropping zeros at the start.',
  },
  noLogins: {
    title: 'No passwords in this file',
    message:
      'It has column headings but no logins. Check that you are in the browser profile that holds your passwords, then export again.',
  },
  csvTooLarge: {
    title: 'This file is too large',
    message: `A password file can be up to ${MAX_CSV_BYTE_COUNT / BYTES_PER_MEGABYTE} MB. Check that you chose the password export, or split it into smaller files.`,
  },
  zipTooLarge: {
    title: 'This ZIP is too large',
    message: `A ZIP can be up to ${MAX_ZIP_BYTE_COUNT / BYTES_PER_MEGABYTE} MB. Export again with only Passwords selected.`,
  },
  zipMemberTooLarge: {
    title: 'A file in this ZIP is too large',
    message: `A CSV file can be up to ${MAX_CSV_BYTE_COUNT / BYTES_PER_MEGABYTE} MB. Unzip it and choose the password file inside, split into smaller files if needed.`,
  },
  tooManyRows: {
    title: 'Too many logins',
    message: `A file can hold up to ${MAX_ROW_COUNT.toLocaleString('en')} logins. Split it into smaller files, each with the column headings, and import them one by one.`,
  },
  tooManyZipMembers: {
    title: 'This ZIP holds too many files',
    message: `A ZIP can hold up to ${MAX_CSV_MEMBER_COUNT.toLocaleString('en')} CSV files, and ${MAX_INFLATED_BYTE_COUNT / BYTES_PER_MEGABYTE} MB of them in all. Unzip it and choose the password file inside.`,
  },
  unreadableZip: {
    title: 'This ZIP could not be opened',
    message:
      'It is damaged or has a password. Export again, or unzip it yourself and choose the CSV file inside.',
  },
  noExportInZip: {
    title: 'No passwords in this ZIP',
    message: 'Export again with Passwords selected, and choose the new ZIP.',
  },
  severalExportsInZip: {
    title: 'This ZIP holds several password files',
    message: 'Unzip it and import the CSV files one by one.',
  },
};

/** Returns a label that fits both "… export" and "imported from …". */
export function getFormatLabel(format: ExportFormat): string {
  return FORMAT_LABELS[format];
}

export function describeSkipReason(reason: SkipReason): string {
  return SKIP_REASON_DESCRIPTIONS[reason];
}

/** Returns the text of the error card. It never contains a cell value. */
export function describeImportError(error: ImportError): ErrorDescription {
  if (error.kind !== 'allRowsSkipped') return ERROR_DESCRIPTIONS[error.kind];

  const { rowNumber, reason } = error.firstSkippedRow;
  const summary =
    error.rowCount === 1 ? 'Its only row was' : `All ${error.rowCount.toLocaleString('en')} rows were`;
  return {
    title: 'No passwords to import',
    message: `${summary} skipped. Row ${rowNumber}: ${describeSkipReason(reason)}. Export your passwords again, and choose the new file without editing it.`,
  };
}
