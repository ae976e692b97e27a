import { type CsvDialect, LINE_BREAK_PATTERN, parseCells } from './csvRecords';
import { type ExportField, findFormat, type FormatDescription } from './exportFormats';

export interface ExportHeader {
  description: FormatDescription;
  dialect: CsvDialect;
  /** Trimmed and lowercase. */
  columnNames: string[];
  /** The indexes of the columns of each field, in order of preference. */
  fieldIndexes: Record<ExportField, number[]>;
  rowNumber: number;
  /** The offset in the text of the row after the header. */
  bodyOffset: number;
}

const SEPARATORS = [',', ';', '\t', '|'];
/** The number of characters at the start of a file in which the header is searched. */
const HEADER_SEARCH_LENGTH = 16_384;

/** Returns the first line of `text` that is the header of a known format. Lines above it are titles. */
export function findHeader(text: string): ExportHeader | null {
  let lineOffset = 0;
  for (const [lineIndex, line] of text.slice(0, HEADER_SEARCH_LENGTH).split(LINE_BREAK_PATTERN).entries()) {
    const lineEnd = lineOffset + line.length;
    lineOffset = lineEnd + (text.startsWith('\r\n', lineEnd) ? 2 : 1);

    for (const separator of SEPARATORS.filter((candidate) => line.includes(candidate))) {
      const header = parseHeaderLine(line, separator);
      if (header) return { ...header, rowNumber: lineIndex + 1, bodyOffset: lineOffset };
    }
  }
  return null;
}

function parseHeaderLine(
  line: string,
  separator: string,
): Omit<ExportHeader, 'rowNumber' | 'bodyOffset'> | null {
  const textsAfterSeparators = line.split(separator).slice(1);
  const isPadded = textsAfterSeparators.every((text) => text === '' || text.startsWith(' '));
  const dialect = { separator, isPadded };
  const columnNames = parseCells([line], dialect)
    .flat()
    .map((cell) => cell.trim().toLowerCase());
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
  };
  return { description, dialect, columnNames, fieldIndexes };
}
