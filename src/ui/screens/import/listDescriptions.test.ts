import type { SkippedRow, SkipReason } from '../../../domain/import/parsedExport';
import { summarizeSkippedRows } from './listDescriptions';

function buildRows(reason: SkipReason, rowNumbers: number[]): SkippedRow[] {
  return rowNumbers.map((rowNumber) => ({ rowNumber, reason, site: '' }));
}

describe('summarizeSkippedRows', () => {
  it.each([
    [[7], 'No password saved (row 7)'],
    [[2, 3, 4, 5], 'No password saved (rows 2, 3, 4, 5)'],
    [[2, 3, 4, 5, 6], 'No password saved (rows 2, 3, 4, 5 and 1 more)'],
  ])('summarizes the rows %j', (rowNumbers, expectedSummary) => {
    expect(summarizeSkippedRows(buildRows('emptyPassword', rowNumbers))).toBe(expectedSummary);
  });

  it('has one line for each reason', () => {
    const rows = [
      ...buildRows('emptyPassword', [2]),
      ...buildRows('extraCells', [3]),
      ...buildRows('emptyPassword', [4]),
    ];

    expect(summarizeSkippedRows(rows)).toBe(
      'No password saved (rows 2, 4)\nMore values than columns (row 3)',
    );
  });
});
