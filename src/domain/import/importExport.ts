import { shareCheckResults } from '../audit/checkResults';
import { createCredential, isSetAside, type Credential } from '../credential/credential';
import { hasLocalPassword, listLocalPasswords } from '../credential/passwords';
import { getHostKey, joinSavedLogins } from '../credential/savedLogins';
import { groupByKey } from '../groupByKey';
import { closeCredential } from '../refresh/transitions';
import { logEvents, type ChangeContext, type Vault } from '../vault/vault';
import { getSignInKey, matchRows } from './matchRows';
import {
  createSavedLogin,
  getPasswordOrigin,
  mergeRows,
  type MergeContext,
  type MergeOutcome,
} from './mergeRows';
import type { ExportRow, ParsedExport } from './parsedExport';

export interface ImportChoices {
  /** `replace` removes the stored credentials, except those with a password that was made here. */
  mode: 'merge' | 'replace';
  /** The `conflicting` and `outOfDate` rows whose password replaces the current one. */
  chosenRowNumbers: ReadonlySet<number>;
  /** For `replace`: also removes the `irreplaceableCredentials`. */
  removesIrreplaceable: boolean;
  /** For `merge`: sets the `missingCredentials` aside. */
  setsMissingAside: boolean;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  mode: 'merge',
  chosenRowNumbers: new Set(),
  removesIrreplaceable: false,
  setsMissingAside: false,
};

export interface RowOutcome {
  row: ExportRow;
  /**
   * `added`: the first row of a new credential. `repeated`: a later one, with the same host.
   * `combined`: a later one, at another host of a shared sign-in.
   */
  kind: MergeOutcome | 'added' | 'repeated' | 'combined';
  /** As it is after the import. */
  credential: Credential;
}

export interface ImportResult {
  vault: Vault;
  /** One for each row, in row order. */
  outcomes: RowOutcome[];
  /** For `merge`: the credentials from this source that the file lacks and that are not set aside. */
  missingCredentials: Credential[];
  /** For `replace`: the credentials with a password that was made here and that the file lacks. */
  irreplaceableCredentials: Credential[];
  /** For `replace`: the credentials that are removed, whether or not the file has a row for them. */
  removedCredentials: Credential[];
}

/** Chrome exports its app logins first, but a website gives the better name and can be opened. */
function sortWebsitesFirst(rows: ExportRow[]): ExportRow[] {
  if (rows.length === 1) return rows;
  const isApp = ({ url }: ExportRow): boolean => url.startsWith('android');
  return [...rows.filter((row) => !isApp(row)), ...rows.filter(isApp)];
}

/** Returns one credential for each account of `rows`, and adds the outcome of each row to `outcomes`. */
function createCredentials(
  rows: readonly ExportRow[],
  context: MergeContext,
  outcomes: RowOutcome[],
): Credential[] {
  const passwordOrigin = getPasswordOrigin(context.file);
  const credentials: Credential[] = [];
  groupByKey(rows, (row) => `${getSignInKey(row)}\0${row.password}`).forEach((unsortedRows) => {
    const accountRows = sortWebsitesFirst(unsortedRows);
    const [firstRow, ...laterRows] = accountRows;
    if (!firstRow) return;
    const savedLogins = joinSavedLogins(accountRows.map((row) => createSavedLogin(row, context.file)));
    const credential = createCredential(
      { password: firstRow.password, passwordOrigin, savedLogins },
      context.createId(),
      context.now,
    );
    credentials.push(credential);
    outcomes.push({ row: firstRow, kind: 'added', credential });
    for (const row of laterRows) {
      outcomes.push({
        row,
        kind: getHostKey(row) === getHostKey(firstRow) ? 'repeated' : 'combined',
        credential,
      });
    }
  });
  return credentials;
}

function isMissing(credential: Credential, { format, isOwnFile }: ParsedExport): boolean {
  return (
    !isOwnFile && !isSetAside(credential) && credential.savedLogins.every(({ source }) => source === format)
  );
}

/**
 * Returns `vault` with the rows of `parsedExport`, and what happened to each, which is also the preview.
 * A credential that does not change retains its object identity, and importing a file again changes nothing.
 */
export function importExport(
  vault: Vault,
  parsedExport: ParsedExport,
  choices: ImportChoices,
  changeContext: ChangeContext,
): ImportResult {
  const context: MergeContext = {
    ...changeContext,
    file: parsedExport,
    chosenRowNumbers: choices.chosenRowNumbers,
  };
  const isMerge = choices.mode === 'merge';
  // Also for `replace`, rows are matched against all credentials: a retained one must not take another's row.
  const matches = matchRows(vault.credentials, parsedExport.rows, parsedExport.format);
  const rowsById = groupByKey([...matches.keys()], (row) => matches.get(row)?.id ?? null);

  function isIrreplaceable(credential: Credential): boolean {
    const rowPasswords = new Set(rowsById.get(credential.id)?.map(({ password }) => password));
    return listLocalPasswords(credential).some((password) => !rowPasswords.has(password));
  }
  function isRetained(credential: Credential): boolean {
    if (isMerge) return true;
    return hasLocalPassword(credential) && !(choices.removesIrreplaceable && isIrreplaceable(credential));
  }

  const outcomes: RowOutcome[] = [];
  const missingCredentials: Credential[] = [];
  const mergedCredentials = vault.credentials.filter(isRetained).flatMap((storedCredential) => {
    const rows = rowsById.get(storedCredential.id);
    if (!rows) {
      if (!isMerge || !isMissing(storedCredential, parsedExport)) return storedCredential;
      missingCredentials.push(storedCredential);
      return choices.setsMissingAside
        ? closeCredential(storedCredential, 'siteGone', [], context.now)
        : storedCredential;
    }
    const { credential, separatedCredentials, getOutcome } = mergeRows(storedCredential, rows, context);
    for (const row of rows) outcomes.push({ row, kind: getOutcome(row), credential });
    return [credential, ...separatedCredentials];
  });

  const completedCredentials = new Set(
    outcomes.filter(({ kind }) => kind === 'completed').map(({ credential }) => credential),
  );
  const mergedRows = new Set(outcomes.map(({ row }) => row));
  const newRows = parsedExport.rows.filter((row) => !mergedRows.has(row));
  const credentials = shareCheckResults(
    mergedCredentials.concat(createCredentials(newRows, context, outcomes)),
    vault.credentials,
  );
  return {
    vault: logEvents({ ...vault, credentials }, [...completedCredentials], 'updated', context),
    outcomes: outcomes.sort((left, right) => left.row.rowNumber - right.row.rowNumber),
    missingCredentials,
    irreplaceableCredentials: isMerge ? [] : vault.credentials.filter(isIrreplaceable),
    removedCredentials: vault.credentials.filter((credential) => !isRetained(credential)),
  };
}
