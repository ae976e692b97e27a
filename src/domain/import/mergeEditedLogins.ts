import type { Credential } from '../credential/credential';
import { listPasswords } from '../credential/passwordHistory';
import { getLoginKey } from './loginKey';
import type { ExportRow } from './parsedExport';

/**
 * Returns `rows`, with the host and username of a stored credential on each row that the credential was
 * imported from before the user edited it. Otherwise such a row would be added as a second entry.
 *
 * The original login key is not stored, so the row is recognized by its name and a password of the credential.
 */
export function redirectEditedRows(
  credentials: readonly Credential[],
  rows: readonly ExportRow[],
): readonly ExportRow[] {
  const changedCredentials = credentials.filter(({ importedAt, updatedAt }) => updatedAt !== importedAt);
  if (changedCredentials.length === 0) return rows;
  const exportedKeys = new Set(rows.map(getLoginKey));
  const missingCredentials = changedCredentials.filter((entry) => !exportedKeys.has(getLoginKey(entry)));
  if (missingCredentials.length === 0) return rows;

  const unknownRowsByPassword = groupUnknownRowsByPassword(credentials, rows);
  const credentialsByRow = new Map<ExportRow, Credential>();
  for (const credential of missingCredentials) {
    for (const password of listPasswords(credential)) {
      const [row, otherRow] = (unknownRowsByPassword.get(password) ?? []).filter((unknownRow) =>
        isSameLogin(credential, unknownRow),
      );
      if (row && !otherRow) credentialsByRow.set(row, credential);
    }
  }
  return rows.map((row) => {
    const credential = credentialsByRow.get(row);
    return credential ? { ...row, host: credential.host, username: credential.username } : row;
  });
}

/** Omits each row whose password a credential with the same login key has or had. */
function groupUnknownRowsByPassword(
  credentials: readonly Credential[],
  rows: readonly ExportRow[],
): Map<string, ExportRow[]> {
  const storedLogins = new Set(
    credentials.flatMap((entry) => listPasswords(entry).map((password) => getLoginKey(entry) + password)),
  );
  const rowsByPassword = new Map<string, ExportRow[]>();
  for (const row of rows) {
    if (storedLogins.has(getLoginKey(row) + row.password)) continue;
    const group = rowsByPassword.get(row.password);
    if (group) group.push(row);
    else rowsByPassword.set(row.password, [row]);
  }
  return rowsByPassword;
}

/**
 * True for an edited URL, and for a username added where there was none. A row with another username can be a
 * second account that reuses the password, so it is never the same login.
 */
function isSameLogin(credential: Credential, row: ExportRow): boolean {
  if (row.name !== credential.name) return false;
  if (row.username === '' && row.host === credential.host) return true;
  return getLoginKey({ ...row, host: credential.host }) === getLoginKey(credential);
}
