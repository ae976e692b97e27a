import { parseChromeRows } from '../../../../test/fixtures/exportFiles';
import { getGroupTitle, groupImportRows, summarizeSkippedRows, type DescribedRow } from './importRowGroups';

function buildRows(description: string, rowNumbers: number[]): DescribedRow[] {
  return rowNumbers.map((rowNumber) => ({ rowNumber, description }));
}

describe('groupImportRows', () => {
  it('lists repeated and matched rows together as duplicates, by row number', () => {
    const repeatedRow = 'Alder,https://alder.example/,sam.k,sunshine,';
    const parsedExport = parseChromeRows(
      repeatedRow,
      repeatedRow,
      'Birch,https://birch.example/,kim,dragon,',
    );
    const match = {
      kind: 'updated',
      rowNumber: 4,
      name: 'Birch',
      username: 'kim',
      credentialId: 'id',
    } as const;

    const { duplicate } = groupImportRows({
      kind: 'preview',
      fileName: 'a.csv',
      parsedExport,
      matches: [match],
    });

    expect(duplicate).toEqual([
      { rowNumber: 3, name: 'Alder', description: 'Repeats an earlier row of this file' },
      { rowNumber: 4, name: 'Birch', description: 'kim\nTakes the password from this file' },
    ]);
  });
});

describe('getGroupTitle', () => {
  it.each([
    ['duplicate', 2, '2 duplicates'],
    ['skipped', 1_200, '1,200 skipped'],
    ['stale', 3, '3 out of date in your browser'],
  ] as const)('titles the %s group with %i rows', (group, rowCount, expectedTitle) => {
    expect(getGroupTitle(group, rowCount)).toBe(expectedTitle);
  });
});

describe('summarizeSkippedRows', () => {
  it.each([
    [[7], 'Empty (row 7)'],
    [[2, 3, 4, 5], 'Empty (rows 2, 3, 4, 5)'],
    [[2, 3, 4, 5, 6], 'Empty (rows 2, 3, 4, 5 and 1 more)'],
  ])('summarizes the rows %j', (rowNumbers, expectedSummary) => {
    expect(summarizeSkippedRows(buildRows('Empty', rowNumbers))).toBe(expectedSummary);
  });

  it('has one line for each reason', () => {
    const rows = [...buildRows('Empty', [2]), ...buildRows('Broken', [3]), ...buildRows('Empty', [4])];

    expect(summarizeSkippedRows(rows)).toBe('Empty (rows 2, 4)\nBroken (row 3)');
  });
});
