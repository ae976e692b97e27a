import { BYTES_PER_MEGABYTE, MAX_CSV_BYTE_COUNT, MAX_ROW_COUNT, MAX_ZIP_BYTE_COUNT } from './importLimits';
import { describeSkipReason, type SkippedRow } from './parsedExport';

export type ImportError =
  | { kind: keyof typeof FIXED_DESCRIPTIONS }
  | { kind: 'allRowsSkipped'; rowCount: number; firstSkippedRow: SkippedRow };

interface ErrorDescription {
  title: string;
  message: string;
}

const FIXED_DESCRIPTIONS = {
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
    message:
      'This file does not have the column headings of a password export. Export your passwords as a CSV file from your browser or password manager, and choose that file.',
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
  tooManyRows: {
    title: 'Too many logins',
    message: `A file can hold up to ${MAX_ROW_COUNT.toLocaleString('en')} logins. Split it into smaller files, each with the column headings, and import them one by one.`,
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
} satisfies Record<string, ErrorDescription>;

/** Returns the text of the error card. It never contains a cell value. */
export function describeImportError(error: ImportError): ErrorDescription {
  if (error.kind !== 'allRowsSkipped') return FIXED_DESCRIPTIONS[error.kind];

  const { rowNumber, reason } = error.firstSkippedRow;
  const summary =
    error.rowCount === 1 ? 'Its only row was' : `All ${error.rowCount.toLocaleString('en')} rows were`;
  return {
    title: 'No passwords to import',
    message: `${summary} skipped. Row ${rowNumber}: ${describeSkipReason(reason)}. Export your passwords again, and choose the new file without editing it.`,
  };
}
