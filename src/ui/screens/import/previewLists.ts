import type { Credential } from '../../../domain/credential/credential';
import { groupByKey } from '../../../domain/groupByKey';
import type { RowOutcome } from '../../../domain/import/importExport';
import type { ExportRow, ParsedExport, SkippedRow } from '../../../domain/import/parsedExport';
import type { ImportSimulation } from '../../../stores/importStore';
import type { ImportListKind } from '../../navigation/routes';

/** Every row of the file is in exactly one of these lists. */
export const ROW_LIST_KINDS = [
  'added',
  'changed',
  'conflicting',
  'outOfDate',
  'duplicate',
  'combined',
  'skipped',
] as const satisfies ImportListKind[];

type OutcomeListKind = Exclude<(typeof ROW_LIST_KINDS)[number], 'skipped'>;

export type PreviewLists = Record<OutcomeListKind, RowOutcome[]> &
  Record<'skipped', SkippedRow[]> &
  Record<'missing' | 'removed' | 'retained', Credential[]> &
  Record<'noteLogins' | 'altered', ExportRow[]>;

const LIST_KIND_BY_OUTCOME: Record<RowOutcome['kind'], OutcomeListKind> = {
  added: 'added',
  changed: 'changed',
  completed: 'changed',
  conflicting: 'conflicting',
  outOfDate: 'outOfDate',
  unchanged: 'duplicate',
  repeated: 'duplicate',
  combined: 'combined',
};

export function buildPreviewLists(parsedExport: ParsedExport, simulation: ImportSimulation): PreviewLists {
  const outcomesByKind = groupByKey(simulation.outcomes, ({ kind }) => LIST_KIND_BY_OUTCOME[kind]);
  const removedCredentials = new Set(simulation.removedCredentials);
  return {
    added: outcomesByKind.get('added') ?? [],
    changed: outcomesByKind.get('changed') ?? [],
    conflicting: outcomesByKind.get('conflicting') ?? [],
    outOfDate: outcomesByKind.get('outOfDate') ?? [],
    duplicate: outcomesByKind.get('duplicate') ?? [],
    combined: outcomesByKind.get('combined') ?? [],
    skipped: parsedExport.skippedRows,
    missing: simulation.missingCredentials,
    removed: simulation.removedCredentials,
    retained: simulation.storedCredentials.filter((credential) => !removedCredentials.has(credential)),
    noteLogins: parsedExport.notesWithLogins.flatMap(({ rows }) => rows),
    altered: simulation.importedExport.possiblyAlteredRows,
  };
}

/**
 * Returns `chosenRowNumbers` with the password of `outcome` chosen or declined. A credential has one password,
 * so its rows with that password follow `outcome`, and its other rows are declined.
 */
export function chooseRowPassword(
  chosenRowNumbers: ReadonlySet<number>,
  outcomes: readonly RowOutcome[],
  outcome: RowOutcome,
  isChosen: boolean,
): Set<number> {
  const rowNumbers = new Set(chosenRowNumbers);
  for (const { row, credential } of outcomes) {
    if (credential !== outcome.credential) continue;
    if (isChosen && row.password === outcome.row.password) rowNumbers.add(row.rowNumber);
    else rowNumbers.delete(row.rowNumber);
  }
  return rowNumbers;
}
