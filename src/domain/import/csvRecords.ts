import Papa from 'papaparse';

export interface CsvDialect {
  separator: string;
  /** True when one space after a separator belongs to the separator. */
  isPadded: boolean;
}

/** The text of one row, without its line ending. */
export interface CsvRecord {
  rowNumber: number;
  text: string;
  isWellFormed: boolean;
}

interface SplitOptions {
  dialect: CsvDialect;
  columnCount: number;
  firstRowNumber: number;
  maxRecordCount: number;
  /** True when the multi-line `recordText` is several rows that an unclosed quote has joined. */
  hasUnclosedQuote: (recordText: string) => boolean;
}

export const SEPARATORS = [',', ';', '\t', '|'];
export const LINE_BREAK_PATTERN = /\r\n?|\n/;

/** These two bound the backtracking stack of the regular expression engine. */
export const MAX_CELL_COUNT = 1000;
const MAX_ESCAPED_QUOTE_COUNT = 50_000;
const QUOTED_CELL_SOURCE = `"[^"]*(?:""[^"]*){0,${MAX_ESCAPED_QUOTE_COUNT}}"`;
/** Also matches a lone quote, which is what an empty quoted cell becomes inside another quoted cell. */
const SIMPLE_QUOTED_CELL_PATTERN = /^"(?:([^"]*)")?$/;

/**
 * Splits `text` into its non-blank records; returns null as soon as there are more than `maxRecordCount`.
 *
 * Papa Parse cannot find these boundaries: it accepts one kind of line ending per file, and after a broken
 * quote it reads the following rows into the same cell. Here a malformed record ends with its first line.
 */
export function splitRecords(text: string, options: SplitOptions): CsvRecord[] | null {
  const { dialect, columnCount, firstRowNumber, maxRecordCount, hasUnclosedQuote } = options;
  const patterns = createPatterns(dialect, columnCount);
  const records: CsvRecord[] = [];

  function readRecord(offset: number, rowNumber: number): CsvRecord {
    const line = matchAtOffset(patterns.line, text, offset) ?? '';
    if (!line.includes('"') || patterns.singleLineRecord.test(line)) {
      return { rowNumber, text: line, isWellFormed: true };
    }
    const multiLineText = matchAtOffset(patterns.multiLineRecord, text, offset);
    if (multiLineText === undefined || hasUnclosedQuote(multiLineText)) {
      return { rowNumber, text: line, isWellFormed: false };
    }
    return { rowNumber, text: multiLineText, isWellFormed: true };
  }

  for (let offset = 0, rowNumber = firstRowNumber; offset < text.length; rowNumber += 1) {
    const record = readRecord(offset, rowNumber);
    offset += record.text.length;
    offset += text.startsWith('\r\n', offset) ? 2 : 1;
    if (patterns.blankRecord.test(record.text)) {
      // One match skips the blank lines that follow: a file can hold millions of them.
      const blankLines = matchAtOffset(patterns.blankLines, text, offset) ?? '';
      offset += blankLines.length;
      rowNumber += countLineBreaks(blankLines);
    } else {
      records.push(record);
      if (records.length > maxRecordCount) return null;
    }
  }
  return records;
}

/** Returns the cells of each of `recordTexts`, which must be well formed. */
export function parseCells(recordTexts: readonly string[], dialect: CsvDialect): string[][] {
  const { separator, isPadded } = dialect;
  const paddedCellPattern = new RegExp(`(${getCellSource(separator, '')})[${separator}] ?`, 'gy');
  const unpaddedTexts = isPadded
    ? recordTexts.map((text) => text.replace(paddedCellPattern, `$1${separator}`))
    : recordTexts;
  // The leading line break keeps Papa Parse from removing a U+FEFF that starts the first cell.
  const { data } = Papa.parse<string[]>(`\n${unpaddedTexts.join('\n')}\n`, {
    delimiter: separator,
    newline: '\n',
  });
  return data.slice(1, recordTexts.length + 1);
}

/** Splits `line`, which may be malformed, at every separator, and unquotes the cells that contain no quote. */
export function splitLine(line: string, { separator, isPadded }: CsvDialect): string[] {
  const cells = (isPadded ? line.replaceAll(`${separator} `, separator) : line).split(separator);
  return line.includes('"') ? cells.map((cell) => cell.replace(SIMPLE_QUOTED_CELL_PATTERN, '$1')) : cells;
}

/**
 * Returns a function that lists the lines of a text with at least `cellCount` cells between any of `separators`.
 * One match passes over the other lines, of which a note can hold millions.
 */
export function createLineFinder(
  separators: readonly string[],
  cellCount: number,
): (text: string) => string[] {
  const characters = separators.join('');
  const pattern = new RegExp(
    `^(?:[^${characters}\\r\\n]*[${characters}]){${Math.max(0, cellCount - 1)}}[^\\r\\n]*`,
    'gm',
  );
  return (text) => text.match(pattern) ?? [];
}

function createPatterns(
  { separator, isPadded }: CsvDialect,
  columnCount: number,
): Record<'line' | 'singleLineRecord' | 'multiLineRecord' | 'blankRecord' | 'blankLines', RegExp> {
  // The lookahead makes the padding unambiguous; ` ?` would backtrack exponentially.
  const delimiter = isPadded ? `[${separator}](?: |(?! ))` : `[${separator}]`;
  const lenientCell = getCellSource(separator, '');
  // A multi-line record allows no quote in an unquoted cell and no surplus value: both indicate that
  // an unclosed quote has paired with a quote of a later row.
  const strictCell = getCellSource(separator, '"');
  const blankCells = `[\\s${separator}]*(?:""(?!")[\\s${separator}]*){0,${MAX_CELL_COUNT}}`;
  return {
    line: /[^\r\n]*/y,
    singleLineRecord: new RegExp(`^${lenientCell}(?:${delimiter}${lenientCell}){0,${MAX_CELL_COUNT}}$`),
    multiLineRecord: new RegExp(
      `${strictCell}(?:${delimiter}${strictCell}){0,${columnCount - 1}}[${separator}]*(?=[\\r\\n]|$)`,
      'y',
    ),
    blankRecord: new RegExp(`^${blankCells}$`),
    blankLines: new RegExp(`${blankCells}[\\r\\n]`, 'y'),
  };
}

function countLineBreaks(text: string): number {
  let lineBreakCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '\n' || (character === '\r' && text[index + 1] !== '\n')) lineBreakCount += 1;
  }
  return lineBreakCount;
}

/** Returns the pattern source of a quoted, an unquoted or an empty cell. */
function getCellSource(separator: string, excludedFromUnquoted: string): string {
  const unquotedCell = `[^"${separator}\\r\\n][^${excludedFromUnquoted}${separator}\\r\\n]*`;
  return `(?:${QUOTED_CELL_SOURCE} *|${unquotedCell}|)`;
}

function matchAtOffset(stickyPattern: RegExp, text: string, offset: number): string | undefined {
  stickyPattern.lastIndex = offset;
  return stickyPattern.exec(text)?.[0];
}
