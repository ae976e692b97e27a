import { type CsvDialect, LINE_BREAK_PATTERN, parseCells, SEPARATORS, splitLine } from './csvRecords';
import { type ExportField, findFormat, type FormatDescription, normalizeColumnName } from './exportFormats';

export interface ExportHeader {
  description: FormatDescription;
  dialect: CsvDialect;
  /** As `normalizeColumnName` returns them. */
  columnNames: string[];
  /** The indexes of the columns of each field, in order of preference. */
  fieldIndexes: Record<ExportField, number[]>;
  rowNumber: number;
  /** The offset in the text of the row after the header. */
  bodyOffset: number;
}

/** The header must end within this number of characters from the start of a file. */
const HEADER_SEARCH_LENGTH = 16_384;
/** Matches every name of a password column, so that other lines are not parsed. */
const PASSWORD_COLUMN_PATTERN = /pass|pwd/i;
/** Matches a URL with a scheme, after optional padding, or an unpadded host name with a top-level domain. */
const URL_CELL_PATTERN = /^(?: ?[A-Za-z]+:\/\/\S+|[\w.-]+\.[A-Za-z]{2,24}(?:[:/]\S*)?)$/;
const MIN_COLUMN_COUNT = 3;

/** Returns the first line of `text` that is the header of a known format. Lines above it are titles. */
export function findHeader(text: string): ExportHeader | null {
  let lineOffset = 0;
  for (const [lineIndex, line] of listLeadingLines(text).entries()) {
    const lineEnd = lineOffset + line.length;
    lineOffset = lineEnd + (text.startsWith('\r\n', lineEnd) ? 2 : 1);
    if (!PASSWORD_COLUMN_PATTERN.test(line)) continue;

    for (const separator of SEPARATORS.filter((candidate) => line.includes(candidate))) {
      const header = parseHeaderLine(line, separator);
      if (header) return { ...header, rowNumber: lineIndex + 1, bodyOffset: lineOffset };
    }
  }
  return null;
}

/** True when the first non-blank line of `text` has a URL among its cells, which no header has. */
export function startsWithDataRow(text: string): boolean {
  const firstLine = listLeadingLines(text).find((line) => line.trim() !== '') ?? '';
  return SEPARATORS.some((separator) => {
    const cells = splitLine(firstLine, { separator, isPadded: false });
    return cells.length >= MIN_COLUMN_COUNT && cells.some(resemblesUrl);
  });
}

/** Stricter than `getSiteHost`, which also accepts text such as `12.50`. */
export function resemblesUrl(cell: string): boolean {
  return URL_CELL_PATTERN.test(cell);
}

/** Returns the first non-empty cell at `indexes`, or ''. */
export function readField(cells: readonly string[], indexes: readonly number[]): string {
  for (const index of indexes) {
    const cell = cells[index];
    if (cell) return cell;
  }
  return '';
}

/** Returns the lines that end within `HEADER_SEARCH_LENGTH`. */
function listLeadingLines(text: string): string[] {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(LINE_BREAK_PATTERN);
  return text.length > HEADER_SEARCH_LENGTH ? lines.slice(0, -1) : lines;
}

function parseHeaderLine(
  line: string,
  separator: string,
): Omit<ExportHeader, 'rowNumber' | 'bodyOffset'> | null {
  const textsAfterSeparators = line.split(separator).slice(1);
  const isPadded = textsAfterSeparators.every((text) => text === '' || text.startsWith(' '));
  const dialect = { separator, isPadded };
  const columnNames = parseCells([line], dialect).flat().map(normalizeColumnName);
  const description = findFormat(columnNames);
  if (!description) return null;

  const findIndexes = (field: ExportField): number[] =>
    description.fieldColumns[field].flatMap((column) =>
      columnNames.flatMap((columnName, index) => (columnName === column ? [index] : [])),
    );
  const fieldIndexes = {
    name: findIndexes('name'),
    url: findIndexes('url'),
    username: findIndexes('username'),
    password: findIndexes('password'),
    note: findIndexes('note'),
    httpRealm: findIndexes('httpRealm'),
    group: findIndexes('group'),
    archived: findIndexes('archived'),
  };
  return { description, dialect, columnNames, fieldIndexes };
}
