import type { Credential, ExportFormat, LoginFields, SavedLogin } from '../credential/credential';
import { listPasswords } from '../credential/passwords';
import { getHostKey, getSavedLoginKey } from '../credential/savedLogins';
import { groupByKey } from '../groupByKey';
import { getSharedSignInId } from '../site/catalogue';
import type { ExportRow } from './parsedExport';

type RowMatches = Map<ExportRow, Credential>;

/** One degree of likeness between a row and a saved login. */
interface MatchLevel {
  getRowKey(row: ExportRow): string;
  listLoginKeys(savedLogin: SavedLogin): string[];
  /** True when a row with an unknown password can match too. */
  acceptsUnknownPassword: boolean;
}

/** As `getHostKey`, but equal for the hosts that the catalogue lists as one sign-in. */
export function getSignInKey(login: LoginFields): string {
  const signInId = getSharedSignInId(login);
  return getHostKey(signInId === null ? login : { ...login, host: `@${signInId}` });
}

/** The browser exports an edited saved login as it was, until the user corrects it there too. */
function createFieldsLevel(
  getKey: (login: LoginFields) => string,
  acceptsUnknownPassword: boolean,
): MatchLevel {
  return {
    getRowKey: getKey,
    listLoginKeys: (login) => (login.edit ? [getKey(login), getKey(login.edit)] : [getKey(login)]),
    acceptsUnknownPassword,
  };
}

/** Returns the levels from the closest to the loosest. */
function listMatchLevels(source: ExportFormat): MatchLevel[] {
  return [
    {
      getRowKey: (row) => getSavedLoginKey({ ...row, source }),
      listLoginKeys: (login) => [getSavedLoginKey(login)],
      acceptsUnknownPassword: true,
    },
    createFieldsLevel(getHostKey, true),
    // Another address of a shared sign-in often holds a password that is years out of date.
    createFieldsLevel(getSignInKey, false),
  ];
}

/** Adds to `matches` each of `rows` whose password one of `credentials` has or had. All have one key. */
function matchKnownPasswords(rows: ExportRow[], credentials: Credential[], matches: RowMatches): void {
  const credentialByPassword = new Map<string, Credential>();
  // Each loop overrides the one before it.
  for (const row of rows) {
    const credential = matches.get(row);
    if (credential) credentialByPassword.set(row.password, credential);
  }
  for (const credential of credentials) {
    for (const password of listPasswords(credential)) credentialByPassword.set(password, credential);
  }
  for (const credential of credentials) credentialByPassword.set(credential.password, credential);

  for (const row of rows) {
    const credential = matches.get(row) ?? credentialByPassword.get(row.password);
    if (credential) matches.set(row, credential);
  }
}

/** With several unmatched passwords or credentials the pairing is unknown, so nothing is added to `matches`. */
function matchUnknownPassword(rows: ExportRow[], credentials: Credential[], matches: RowMatches): void {
  // Without a host, an equal name is too little evidence that the password changed.
  const unmatchedRows = rows.filter((row) => !matches.has(row) && row.host !== '');
  if (new Set(unmatchedRows.map(({ password }) => password)).size !== 1) return;
  const matchedCredentials = new Set(rows.map((row) => matches.get(row)));
  const [credential, ...otherCredentials] = credentials.filter((other) => !matchedCredentials.has(other));
  if (!credential || otherCredentials.length > 0) return;
  for (const row of unmatchedRows) matches.set(row, credential);
}

/** Returns the credential of each of `rows` that has one. The result does not depend on the row order. */
export function matchRows(
  credentials: readonly Credential[],
  rows: readonly ExportRow[],
  source: ExportFormat,
): RowMatches {
  const matches: RowMatches = new Map();
  if (credentials.length === 0) return matches;

  for (const { getRowKey, listLoginKeys, acceptsUnknownPassword } of listMatchLevels(source)) {
    if (matches.size === rows.length) break;
    const keyedCredentials = credentials.flatMap((credential) =>
      Array.from(new Set(credential.savedLogins.flatMap(listLoginKeys)), (key) => ({ key, credential })),
    );
    const keyedCredentialsByKey = groupByKey(keyedCredentials, ({ key }) => key);
    groupByKey(rows, getRowKey).forEach((rowsWithKey, key) => {
      const credentialsWithKey = (keyedCredentialsByKey.get(key) ?? []).map(({ credential }) => credential);
      matchKnownPasswords(rowsWithKey, credentialsWithKey, matches);
      if (acceptsUnknownPassword) matchUnknownPassword(rowsWithKey, credentialsWithKey, matches);
    });
  }
  return matches;
}
