import { getLoginKey } from './loginKey';
import type { ExportRow, ParsedExport } from './parsedExport';

/** Merges rows with the same login key and password into the first one, which receives all their notes. */
export function deduplicateRows(allRows: readonly ExportRow[]): Pick<ParsedExport, 'rows' | 'repeatedRows'> {
  const firstRowsByKey = new Map<string, ExportRow>();
  const firstRows: ExportRow[] = [];
  const notesByFirstRow = new Map<ExportRow, Set<string>>();
  const repeatedRows: ParsedExport['repeatedRows'] = [];

  for (const row of allRows) {
    const key = getLoginKey(row) + row.password;
    const firstRow = firstRowsByKey.get(key);
    if (firstRow) {
      repeatedRows.push({ rowNumber: row.rowNumber, name: row.name });
      const notes = notesByFirstRow.get(firstRow) ?? new Set([firstRow.note]);
      notesByFirstRow.set(firstRow, notes.add(row.note));
    } else {
      firstRowsByKey.set(key, row);
      firstRows.push(row);
    }
  }

  const rows = firstRows.map((row) => {
    const notes = notesByFirstRow.get(row);
    return notes ? { ...row, note: [...notes].filter((note) => note !== '').join('\n') } : row;
  });
  return { rows, repeatedRows };
}
