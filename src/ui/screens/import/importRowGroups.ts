import type { MergeOutcome } from '../../../domain/import/mergeCredentials';
import type { ImportPreview } from '../../../stores/importStore';
import { getUsernameLabel } from '../../features/credentialLabels';
import { describeSkipReason } from '../../features/importMessages';
import { formatCount, formatNumber } from '../../formatCount';
import type { ImportRowGroup } from '../../navigation/routes';

export interface DescribedRow {
  rowNumber: number;
  /** Undefined for a row that could not be read. */
  name?: string;
  description: string;
}

const MAX_LISTED_ROW_NUMBERS = 4;

const OUTCOME_DESCRIPTIONS: Record<MergeOutcome['kind'], string> = {
  added: 'New',
  unchanged: 'Already here, no change',
  updated: 'Takes the password from this file',
  completed: 'Has your new password, so it’s done',
  stale: 'Keeps its newer password',
};

function describeMatch({ rowNumber, name, username, kind }: MergeOutcome): DescribedRow {
  return {
    rowNumber,
    name,
    description: `${getUsernameLabel({ username })}\n${OUTCOME_DESCRIPTIONS[kind]}`,
  };
}

/** Returns every row of the file that does not become a new entry, in the group that says why. */
export function groupImportRows({
  parsedExport,
  matches,
}: ImportPreview): Record<ImportRowGroup, DescribedRow[]> {
  const repeatedRows = parsedExport.repeatedRows.map((row) => ({
    ...row,
    description: 'Repeats an earlier row of this file',
  }));
  const matchedRows = matches.filter(({ kind }) => kind !== 'stale').map(describeMatch);
  return {
    skipped: parsedExport.skippedRows.map(({ rowNumber, reason }) => ({
      rowNumber,
      description: describeSkipReason(reason),
    })),
    duplicate: [...matchedRows, ...repeatedRows].sort((left, right) => left.rowNumber - right.rowNumber),
    stale: matches.filter(({ kind }) => kind === 'stale').map(describeMatch),
  };
}

export function getGroupTitle(group: ImportRowGroup, rowCount: number): string {
  if (group === 'duplicate') return formatCount(rowCount, 'duplicate');
  return `${formatNumber(rowCount)} ${group === 'skipped' ? 'skipped' : 'out of date in your browser'}`;
}

/** Returns, for example, "No password saved (rows 12, 87, 140)", with one line for each reason. */
export function summarizeSkippedRows(rows: readonly DescribedRow[]): string {
  const descriptions = new Set(rows.map(({ description }) => description));
  return Array.from(descriptions, (description) => {
    const rowNumbers = rows
      .filter((row) => row.description === description)
      .map(({ rowNumber }) => rowNumber);
    const unlistedCount = rowNumbers.length - MAX_LISTED_ROW_NUMBERS;
    const listedNumbers = rowNumbers.slice(0, MAX_LISTED_ROW_NUMBERS).join(', ');
    const remainder = unlistedCount > 0 ? ` and ${formatNumber(unlistedCount)} more` : '';
    return `${description} (${rowNumbers.length === 1 ? 'row' : 'rows'} ${listedNumbers}${remainder})`;
  }).join('\n');
}
