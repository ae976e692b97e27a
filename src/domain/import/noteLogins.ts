import { createLineFinder, LINE_BREAK_PATTERN, SEPARATORS, splitLine } from './csvRecords';
import { type ExportHeader, readField, resemblesUrl } from './exportHeader';
import { EXTRA_URLS_PREFIX, findPossiblyAlteredRows, readExportRow } from './exportRow';
import type { ExportRow, NoteWithLogins, ParsedExport } from './parsedExport';

/** A file with notes has at least a URL, a username, a password and a note column. */
const MIN_CELL_COUNT = 4;
/** A password, and a URL or a name. */
const MIN_VALUE_COUNT = 2;

const listLinesWithCells = createLineFinder(SEPARATORS, MIN_CELL_COUNT);

/**
 * True when a line of `note` looks like a row of any export, and so may hold another account's password.
 * It needs no header, and is true for every note in `ParsedExport.notesWithLogins`.
 */
export function containsLoginRows(note: string): boolean {
  return listLinesWithCells(note).some(resemblesExportRow);
}

/**
 * Returns `parsedExport` with the logins of `notesWithLogins` removed from their notes and appended as rows.
 * They are numbered after the last row, so that every `rowNumber` stays unique and unchanged.
 */
export function importLoginsFromNotes(parsedExport: ParsedExport): ParsedExport {
  const { notesWithLogins, skippedRows } = parsedExport;
  const remainingNotes = new Map(notesWithLogins.map((note) => [note.rowNumber, note.remainingNote]));
  const fileRows = parsedExport.rows.map((row) => ({
    ...row,
    note: remainingNotes.get(row.rowNumber) ?? row.note,
  }));
  const lastRowNumber = [...fileRows, ...skippedRows].reduce(
    (maximum, row) => Math.max(maximum, row.rowNumber),
    0,
  );
  const noteRows = notesWithLogins
    .flatMap((note) => note.rows)
    .map((row, index) => ({ ...row, rowNumber: lastRowNumber + index + 1 }));
  const rows = [...fileRows, ...noteRows];
  return {
    ...parsedExport,
    rowCount: rows.length + skippedRows.length,
    rows,
    notesWithLogins: [],
    possiblyAlteredRows: findPossiblyAlteredRows(parsedExport.format, rows),
  };
}

/**
 * An unclosed quote in a note that pairs with a quote at the end of a later note gives valid CSV, with the
 * rows in between as lines of the first note. Only the user can tell that from a note with pasted rows.
 */
export function findNotesWithLogins(
  rows: readonly ExportRow[],
  header: ExportHeader,
  hasExtraCells: (cells: readonly string[]) => boolean,
): NoteWithLogins[] {
  function readLine(line: string, rowNumber: number): ExportRow | null {
    if (!resemblesExportRow(line)) return null;
    const cells = splitLine(line, header.dialect);
    // A remaining quote is CSV syntax that `splitLine` does not read, so the values could be inexact.
    if (hasExtraCells(cells) || cells.some((cell) => cell.includes('"'))) return null;
    const url = readField(cells, header.fieldIndexes.url);
    if (url !== '' && !resemblesUrl(url)) return null;
    const row = readExportRow(cells, rowNumber, header);
    return typeof row === 'string' ? null : row;
  }

  return rows
    .filter(({ note }) => note.includes(header.dialect.separator) && LINE_BREAK_PATTERN.test(note))
    .filter(({ note }) => containsLoginRows(note))
    .map(({ rowNumber, name, note }) => {
      const lines = note.split(LINE_BREAK_PATTERN);
      const rowsByLine = lines.map((line) => readLine(line, rowNumber));
      return {
        rowNumber,
        name,
        rows: rowsByLine.filter((row) => row !== null),
        remainingNote: lines.filter((_line, index) => rowsByLine[index] === null).join('\n'),
      };
    })
    .filter((note) => note.rows.length > 0);
}

/** True when `line` has several cells, with a URL or, as in a row without one, an empty cell between others. */
function resemblesExportRow(line: string): boolean {
  if (line.startsWith(EXTRA_URLS_PREFIX)) return false;
  return SEPARATORS.some((separator) => {
    if (!line.includes(separator)) return false;
    const cells = splitLine(line, { separator, isPadded: false });
    const values = cells.map((cell) => cell.trim());
    if (cells.length < MIN_CELL_COUNT || values.filter(Boolean).length < MIN_VALUE_COUNT) return false;
    return cells.some(resemblesUrl) || values.slice(1, -1).includes('');
  });
}
