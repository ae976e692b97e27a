import { type CsvRecord, MAX_CELL_COUNT, parseCells, splitLine, splitRecords } from './csvRecords';
import { normalizeColumnName, OWN_FILE_COLUMN } from './exportFormats';
import { type ExportHeader, readField } from './exportHeader';
import { findPossiblyAlteredRows, readExportRow } from './exportRow';
import { type ReadResult, refuseFile } from './importError';
import { MAX_ROW_COUNT } from './importLimits';
import { findNotesWithLogins } from './noteLogins';
import type { ExportRow, ParsedExport, SkippedRow, SkipReason } from './parsedExport';
import { getIrregularRowSite, getCompleteRowSite } from './skippedRowSite';
import { createUnclosedQuoteCheck } from './unclosedQuote';

/** Reads the rows of `text` below `header`. */
export function parseExportText(text: string, header: ExportHeader): ReadResult {
  const { description, dialect, columnNames, fieldIndexes } = header;
  if (fieldIndexes.password.length > 1) return refuseFile({ kind: 'duplicatePasswordColumn' });

  const bodyText = text.slice(header.bodyOffset);
  const records = splitRecords(bodyText, {
    dialect,
    columnCount: description.hasVariableCellCount ? MAX_CELL_COUNT : columnNames.length,
    firstRowNumber: header.rowNumber + 1,
    maxRecordCount: MAX_ROW_COUNT,
    hasUnclosedQuote: createUnclosedQuoteCheck(bodyText, header),
  });
  if (!records) return refuseFile({ kind: 'tooManyRows' });

  const rowCount = records.length;
  const { rows, skippedRows, notesWithLogins } = readRecords(records, header);
  if (rows.length === 0) {
    const [firstSkippedRow] = skippedRows;
    return refuseFile(
      firstSkippedRow ? { kind: 'allRowsSkipped', rowCount, firstSkippedRow } : { kind: 'noLogins' },
    );
  }
  const noteRowCount = notesWithLogins.reduce((sum, note) => sum + note.rows.length, 0);
  if (rowCount + noteRowCount > MAX_ROW_COUNT) return refuseFile({ kind: 'tooManyRows' });

  return {
    kind: 'parsed',
    parsedExport: {
      format: description.format,
      isOwnFile: columnNames.includes(normalizeColumnName(OWN_FILE_COLUMN)),
      rowCount,
      rows,
      skippedRows,
      notesWithLogins,
      possiblyAlteredRows: findPossiblyAlteredRows(description.format, rows),
    },
  };
}

function readRecords(
  records: readonly CsvRecord[],
  header: ExportHeader,
): Pick<ParsedExport, 'rows' | 'skippedRows' | 'notesWithLogins'> {
  const cellsByRecord = parseCells(
    records.map((record) => (record.isWellFormed ? record.text : '')),
    header.dialect,
  );
  const hasExtraCells = createExtraCellsCheck(cellsByRecord, header);
  // After a broken quote, any line may be the continuation of a note.
  const firstMalformedRowNumber = records.find((record) => !record.isWellFormed)?.rowNumber ?? Infinity;

  function readRecord(record: CsvRecord, cells: readonly string[]): ExportRow | SkipReason {
    if (!record.isWellFormed) return 'brokenQuoting';
    if (hasExtraCells(cells)) return 'extraCells';
    if (isRepeatedHeader(cells, header)) return 'repeatedHeader';
    return readExportRow(cells, record.rowNumber, header);
  }

  function getSite(record: CsvRecord, cells: readonly string[], reason: SkipReason): string {
    if (reason === 'repeatedHeader') return '';
    if (reason === 'brokenQuoting')
      return getIrregularRowSite(splitLine(record.text, header.dialect), header);
    const isComplete =
      reason !== 'extraCells' &&
      cells.length >= header.columnNames.length &&
      record.rowNumber < firstMalformedRowNumber;
    return isComplete ? getCompleteRowSite(cells, header) : getIrregularRowSite(cells, header);
  }

  const rows: ExportRow[] = [];
  const skippedRows: SkippedRow[] = [];
  records.forEach((record, index) => {
    const cells = cellsByRecord[index] ?? [];
    const result = readRecord(record, cells);
    if (typeof result !== 'string') rows.push(result);
    else
      skippedRows.push({ rowNumber: record.rowNumber, reason: result, site: getSite(record, cells, result) });
  });
  return { rows, skippedRows, notesWithLogins: findNotesWithLogins(rows, header, hasExtraCells) };
}

function isRepeatedHeader(cells: readonly string[], { description, fieldIndexes }: ExportHeader): boolean {
  const isColumnName = (field: 'url' | 'password'): boolean =>
    description.fieldColumns[field].includes(normalizeColumnName(readField(cells, fieldIndexes[field])));
  return isColumnName('password') && isColumnName('url');
}

/**
 * An unquoted separator shifts the following cells, so the password cell may hold the wrong text. Even an
 * empty surplus cell indicates that, unless most rows end with one. A single row cannot show which it is.
 */
function createExtraCellsCheck(
  cellsByRecord: readonly string[][],
  { description, columnNames }: ExportHeader,
): (cells: readonly string[]) => boolean {
  if (description.hasVariableCellCount) return () => false;
  const namedColumnCount = columnNames.map((name) => name !== '').lastIndexOf(true) + 1;
  const longRowCount = cellsByRecord.filter((cells) => cells.length > columnNames.length).length;
  const hasTrailingSeparators = longRowCount > Math.max(1, cellsByRecord.length / 2);

  return (cells) => {
    if (cells.length <= namedColumnCount) return false;
    if (cells.length > columnNames.length && !hasTrailingSeparators) return true;
    return cells.slice(namedColumnCount).some((cell) => cell.trim() !== '');
  };
}
