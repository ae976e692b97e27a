import { getSiteHost } from '../site/site';
import { createLineFinder, LINE_BREAK_PATTERN, parseCells, splitLine } from './csvRecords';
import { type ExportHeader, readField } from './exportHeader';

const FIRST_LINE_PATTERN = /^[^\r\n]*/;

/**
 * Returns a check for the well-formed multi-line records of `bodyText`. It is true when an unclosed quote has
 * paired with a quote of a later row, so that the record consists of several rows.
 *
 * A note can hold any text, including CSV. It counts as unclosed only when `bodyText` is malformed and the
 * note's closing quote is in the position of an opening quote. `findNotesWithLogins` reports the other notes.
 */
export function createUnclosedQuoteCheck(
  bodyText: string,
  header: ExportHeader,
): (recordText: string) => boolean {
  const { dialect, fieldIndexes } = header;
  const lastLoginColumnIndex = Math.max(...fieldIndexes.url, ...fieldIndexes.password);
  const cellBoundaryAtEndPattern = new RegExp(`[${dialect.separator}\\r\\n] ?$`);
  const listLinesWithCells = createLineFinder([dialect.separator], getMinCellCount(header));
  let hasUnpairedQuote: boolean | undefined;

  function containsLoginRow(text: string): boolean {
    const continuationText = text.replace(FIRST_LINE_PATTERN, '');
    return listLinesWithCells(continuationText).some((line) => resemblesLoginRow(line, header));
  }

  function isClosedNote(cell: string, columnIndex: number): boolean {
    if (!fieldIndexes.note.includes(columnIndex)) return false;
    hasUnpairedQuote ??= countQuotes(bodyText) % 2 === 1;
    return !hasUnpairedQuote || !cellBoundaryAtEndPattern.test(cell);
  }

  /** True when the record has the first cells of one login row and the URL or password of another. */
  function mixesLoginRows(recordText: string, cells: readonly string[]): boolean {
    if (cells.slice(lastLoginColumnIndex).some((cell) => LINE_BREAK_PATTERN.test(cell))) return false;
    const lines = recordText.split(LINE_BREAK_PATTERN);
    return [lines[0], lines[lines.length - 1]].every((line = '') => resemblesLoginRow(line, header));
  }

  return (recordText) => {
    // Most multi-line records return here, without the cost of parsing their cells.
    if (!containsLoginRow(recordText)) return false;
    const cells = parseCells([recordText], dialect).flat();
    return (
      mixesLoginRows(recordText, cells) ||
      cells.some((cell, columnIndex) => containsLoginRow(cell) && !isClosedNote(cell, columnIndex))
    );
  };
}

function countQuotes(text: string): number {
  return text.length - text.replaceAll('"', '').length;
}

function getMinCellCount({ columnNames }: ExportHeader): number {
  return columnNames.length - 2;
}

/** True when `line` has about as many cells as the header, a URL in the URL column, and a password. */
function resemblesLoginRow(line: string, header: ExportHeader): boolean {
  const { dialect, fieldIndexes } = header;
  const cells = splitLine(line, dialect);
  if (cells.length < getMinCellCount(header)) return false;
  const url = readField(cells, fieldIndexes.url);
  return !url.startsWith(' ') && getSiteHost(url) !== '' && readField(cells, fieldIndexes.password) !== '';
}
