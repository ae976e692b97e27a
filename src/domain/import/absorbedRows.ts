import { getSiteHost } from '../site/site';
import { LINE_BREAK_PATTERN, listQuotedCells, parseCells } from './csvRecords';
import type { ExportHeader } from './exportHeader';
import { readField } from './readField';

/**
 * Returns a check for the well-formed multi-line records of `bodyText`. It is true when an unclosed quote has
 * paired with a quote of a later row, so that a cell contains the rows in between.
 *
 * A note can hold any text, including CSV. It counts as unclosed only when `bodyText` is malformed and the
 * note's closing quote is in the position of an opening quote.
 */
export function createAbsorbedRowsCheck(
  bodyText: string,
  header: ExportHeader,
): (recordText: string) => boolean {
  const { dialect, fieldIndexes } = header;
  const cellBoundaryAtEndPattern = new RegExp(`[${dialect.separator}\\r\\n] ?$`);
  let hasUnpairedQuote: boolean | undefined;

  function containsLoginRow(cell: string): boolean {
    const continuationLines = cell.split(LINE_BREAK_PATTERN).slice(1);
    return continuationLines.some((line) => resemblesLoginRow(line, header));
  }

  function isClosedNote(cell: string, columnIndex: number): boolean {
    if (!fieldIndexes.note.includes(columnIndex)) return false;
    hasUnpairedQuote ??= countQuotes(bodyText) % 2 === 1;
    return !hasUnpairedQuote || !cellBoundaryAtEndPattern.test(cell);
  }

  return (recordText) => {
    // Most multi-line records return here, without the cost of parsing their cells.
    if (!listQuotedCells(recordText).some(containsLoginRow)) return false;
    const cells = parseCells([recordText], dialect).flat();
    return cells.some((cell, columnIndex) => containsLoginRow(cell) && !isClosedNote(cell, columnIndex));
  };
}

function countQuotes(text: string): number {
  return text.length - text.replaceAll('"', '').length;
}

/** True when `line` has about as many cells as the header, a URL in the URL column, and a password. */
function resemblesLoginRow(line: string, { dialect, columnNames, fieldIndexes }: ExportHeader): boolean {
  const cells = line.split(dialect.isPadded ? `${dialect.separator} ` : dialect.separator);
  if (cells.length < columnNames.length - 2) return false;
  const url = readField(cells, fieldIndexes.url);
  return !url.startsWith(' ') && getSiteHost(url) !== '' && readField(cells, fieldIndexes.password) !== '';
}
