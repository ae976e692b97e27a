import type { ChangeContext } from '../changeContext';
import type { Credential, ExportFormat } from '../credential/credential';
import { findDivergedGroupIds } from '../credential/divergedGroups';
import { replaceWithImportedPassword } from '../credential/passwordHistory';
import { completeExportedRefreshes } from './completeExportedRefreshes';
import { LINE_BREAK_PATTERN } from './csvRecords';
import { findLoginMatches, type LoginMatch } from './loginMatches';
import type { ExportRow, ParsedExport } from './parsedExport';

export interface MergeOutcome {
  kind: 'added' | 'unchanged' | 'completed' | 'stale' | 'updated';
  rowNumber: number;
  credentialId: string;
  name: string;
  username: string;
}

interface MergeState {
  now: string;
  completedById: ReadonlyMap<string, Credential>;
  mergedById: Map<string, Credential>;
  outcomesByRow: Map<ExportRow, MergeOutcome>;
  /** The credentials whose current or history password is in a row of theirs. */
  matchedIds: Set<string>;
  updatedIds: Set<string>;
}

/**
 * Returns `credentials` merged with the rows of `parsedExport`, and one outcome for each row, in row order.
 * A credential that does not change retains its object identity; added ones come last.
 * The merge is idempotent, independent of the row order, and never drops a current or history password.
 */
export function mergeCredentials(
  credentials: readonly Credential[],
  parsedExport: ParsedExport,
  context: ChangeContext,
): { credentials: Credential[]; outcomes: MergeOutcome[] } {
  const { rows } = parsedExport;
  const matches = findLoginMatches(credentials, rows);
  // Refreshes complete first, because they also change the group members that have other login keys.
  const completedById = completeExportedRefreshes(credentials, matches, context.now);
  const state: MergeState = {
    now: context.now,
    completedById,
    mergedById: new Map(completedById),
    outcomesByRow: new Map(),
    matchedIds: new Set(),
    updatedIds: new Set(),
  };
  for (const match of matches) mergeKnownPasswords(match, state);
  mergeUnknownPasswords(matches, state);

  const mergedCredentials = separateDivergedMembers(
    credentials.map((credential) => state.mergedById.get(credential.id) ?? credential),
    state.updatedIds,
  );
  const outcomes: MergeOutcome[] = [];
  for (const row of rows) {
    const outcome = state.outcomesByRow.get(row);
    if (outcome) {
      outcomes.push(outcome);
    } else {
      const credential = createCredential(row, parsedExport.format, context);
      mergedCredentials.push(credential);
      outcomes.push(createOutcome('added', row, credential));
    }
  }
  return { credentials: mergedCredentials, outcomes };
}

/** Records in `state` the outcome of each row of `match` whose password a stored credential has or had. */
function mergeKnownPasswords({ credentials, rowsByPassword }: LoginMatch, state: MergeState): void {
  const { completedById, mergedById, outcomesByRow, matchedIds } = state;

  for (const storedCredential of credentials) {
    const credential = mergedById.get(storedCredential.id) ?? storedCredential;
    const currentRow = rowsByPassword.get(credential.password);
    if (currentRow) {
      const kind = completedById.has(credential.id) ? 'completed' : 'unchanged';
      mergedById.set(credential.id, markSavedInBrowser(credential, currentRow));
      outcomesByRow.set(currentRow, createOutcome(kind, currentRow, credential));
    }

    const staleRows = credential.history.flatMap((entry) => rowsByPassword.get(entry.password) ?? []);
    for (const row of staleRows) {
      if (!outcomesByRow.has(row)) outcomesByRow.set(row, createOutcome('stale', row, credential));
    }
    if (currentRow || staleRows.length > 0) matchedIds.add(credential.id);
  }
}

/**
 * Updates each credential that is the only unmatched one of a login and has exactly one unmatched row.
 * With several unmatched rows or credentials the pairing is unknown, so the rows are added instead.
 */
function mergeUnknownPasswords(matches: readonly LoginMatch[], state: MergeState): void {
  const { mergedById, outcomesByRow, matchedIds, updatedIds } = state;
  const unmatchedRowsByCredential = new Map<Credential, ExportRow[]>();
  for (const { credentials, rowsByPassword } of matches) {
    const credential = getOnlyElement(credentials.filter(({ id }) => !matchedIds.has(id)));
    if (!credential) continue;
    const rows = [...rowsByPassword.values()].filter((row) => !outcomesByRow.has(row));
    unmatchedRowsByCredential.set(credential, rows.concat(unmatchedRowsByCredential.get(credential) ?? []));
  }

  for (const [storedCredential, rows] of unmatchedRowsByCredential) {
    const row = getOnlyElement(rows);
    if (!row?.host) continue;
    const credential = mergedById.get(storedCredential.id) ?? storedCredential;
    mergedById.set(credential.id, updateCredential(credential, row, state.now));
    updatedIds.add(credential.id);
    outcomesByRow.set(row, createOutcome('updated', row, credential));
  }
}

/** An updated credential leaves its account group, unless the whole group received the same password. */
function separateDivergedMembers(credentials: Credential[], updatedIds: ReadonlySet<string>): Credential[] {
  if (updatedIds.size === 0) return credentials;
  const divergedGroupIds = findDivergedGroupIds(credentials);
  return credentials.map((credential) => {
    const { id, accountGroupId } = credential;
    const isDiverged = updatedIds.has(id) && accountGroupId !== null && divergedGroupIds.has(accountGroupId);
    return isDiverged ? { ...credential, accountGroupId: null } : credential;
  });
}

function getOnlyElement<Item>(elements: readonly Item[]): Item | undefined {
  return elements.length === 1 ? elements[0] : undefined;
}

function markSavedInBrowser(credential: Credential, row: ExportRow): Credential {
  const note = mergeNotes(credential.note, row.note);
  if (credential.isSavedInBrowser && note === credential.note) return credential;
  return { ...credential, note, isSavedInBrowser: true };
}

function updateCredential(credential: Credential, row: ExportRow, now: string): Credential {
  const updatedCredential = markSavedInBrowser(
    replaceWithImportedPassword(credential, row.password, now),
    row,
  );
  return { ...updatedCredential, status: 'todo' };
}

/** Returns `storedNote` followed by the lines of `exportedNote` that it lacks. */
function mergeNotes(storedNote: string, exportedNote: string): string {
  if (storedNote === '' || storedNote === exportedNote) return exportedNote;
  const storedLines = new Set(storedNote.split(LINE_BREAK_PATTERN));
  const newLines = exportedNote
    .split(LINE_BREAK_PATTERN)
    .filter((line) => line !== '' && !storedLines.has(line));
  return [storedNote, ...newLines].join('\n');
}

function createCredential(row: ExportRow, source: ExportFormat, context: ChangeContext): Credential {
  return {
    id: context.createId(),
    name: row.name,
    url: row.url,
    host: row.host,
    username: row.username,
    password: row.password,
    note: row.note,
    source,
    importedLoginKey: null,
    importedAt: context.now,
    updatedAt: context.now,
    status: 'todo',
    isKept: false,
    breachState: 'pending',
    breachCount: 0,
    breachCheckedAt: null,
    patternResult: 'pending',
    pendingPassword: null,
    history: [],
    isSavedInBrowser: true,
    accountGroupId: null,
    passwordPolicy: null,
  };
}

function createOutcome(kind: MergeOutcome['kind'], row: ExportRow, credential: Credential): MergeOutcome {
  const { id: credentialId, name, username } = credential;
  return { kind, rowNumber: row.rowNumber, credentialId, name, username };
}
