import { createAbsorbedRowsCheck } from './absorbedRows';
import { type CsvRecord, parseCells, splitRecords } from './csvRecords';
import { OWN_FILE_COLUMN } from './exportFormats';
import type { ExportHeader } from './exportHeader';
import { readExportRow } from './exportRow';
import type { ReadResult } from './importError';
import { MAX_ROW_COUNT } from './importLimits';
import type { ExportRow, SkippedRow, SkipReason } from './parsedExport';

/** The decoder writes this for each invalid byte sequence. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** Reads the rows of `text` below `header`. */
export function parseExportText(text: string, header: ExportHeader): ReadResult {
  if (header.fieldIndexes.password.length > 1) {
    return { kind: 'refused', error: { kind: 'duplicatePasswordColumn' } };
  }
  const bodyText = text.slice(header.bodyOffset);
  const records = splitRecords(bodyText, {
    dialect: header.dialect,
    columnCount: header.columnNames.length,
    firstRowNumber: header.rowNumber + 1,
    maxRecordCount: MAX_ROW_COUNT,
    hasAbsorbedRows: createAbsorbedRowsCheck(bodyText, header),
  });
  if (!records) return { kind: 'refused', error: { kind: 'tooManyRows' } };

  const rowCount = records.length;
  const { rows, skippedRows } = readRecords(records, header);
  if (rows.length === 0) {
    const [firstSkippedRow] = skippedRows;
    return {
      kind: 'refused',
      error: firstSkippedRow ? { kind: 'allRowsSkipped', rowCount, firstSkippedRow } : { kind: 'noLogins' },
    };
  }
  return {
    kind: 'parsed',
    parsedExport: {
      format: header.description.format,
      isOwnFile: header.columnNames.includes(OWN_FILE_COLUMN.toLowerCase()),
      rowCount,
      rows,
      skippedRows,
      notesWithLogins: [],
      possiblyAlteredRows: [],
    },
  };
}

function readRecords(
  records: readonly CsvRecord[],
  header: ExportHeader,
): { rows: ExportRow[]; skippedRows: SkippedRow[] } {
  const cellsByRecord = parseCells(
    records.map((record) => (record.isWellFormed ? record.text : '')),
    header.dialect,
  );
  const hasExtraCells = createExtraCellsCheck(cellsByRecord, header);

  function readRecord(record: CsvRecord, cells: readonly string[]): ExportRow | SkipReason {
    if (!record.isWellFormed) return 'brokenQuoting';
    if (record.text.includes(REPLACEMENT_CHARACTER)) return 'undecodableBytes';
    if (hasExtraCells(cells)) return 'extraCells';
    return readExportRow(cells, record.rowNumber, header);
  }

  const rows: ExportRow[] = [];
  const skippedRows: SkippedRow[] = [];
  records.forEach((record, index) => {
    const result = readRecord(record, cellsByRecord[index] ?? []);
    if (typeof result === 'string')
      skippedRows.push({ rowNumber: record.rowNumber, reason: result, site: '' });
    else rows.push(result);
  });
  return { rows, skippedRows };
}

/**
 * An unquoted separator shifts the following cells, so the password cell may hold the wrong text. Even an
 * empty surplus cell indicates that, unless most rows end with one. A single row cannot show which it is.
 */
function createExtraCellsCheck(
  cellsByRecord: readonly string[][],
  { columnNames }: ExportHeader,
): (cells: readonly string[]) => boolean {
  const namedColumnCount = columnNames.map((name) => name !== '').lastIndexOf(true) + 1;
  const longRowCount = cellsByRecord.filter((cells) => cells.length > columnNames.length).length;
  const hasTrailingSeparators = longRowCount > Math.max(1, cellsByRecord.length / 2);

  return (cells) => {
    if (cells.length <= namedColumnCount) return false;
    if (cells.length > columnNames.length && !hasTrailingSeparators) return true;
    return cells.slice(namedColumnCount).some((cell) => cell.trim() !== '');
  };
}
