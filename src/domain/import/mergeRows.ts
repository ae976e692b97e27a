import { splitOffCredential } from '../credential/accounts';
import type { Credential, PasswordOrigin, SavedLogin } from '../credential/credential';
import { isOnlyOnPhone, isUnresolved, listPasswords } from '../credential/passwords';
import { getSavedLoginKey, joinSavedLogins } from '../credential/savedLogins';
import { groupByKey } from '../groupByKey';
import { addToHistory, adoptImportedPassword, completeRefresh } from '../refresh/transitions';
import type { ChangeContext } from '../vault/vault';
import type { ExportRow, ParsedExport } from './parsedExport';

/**
 * `unchanged`: the row has the current password.
 * `completed`: it has the new password of an unfinished refresh.
 * `outOfDate`: it has a password from the history.
 * `conflicting`: its password is unknown, and the current one was made here and is not in the file.
 * `changed`: its password is unknown otherwise.
 */
export type MergeOutcome = 'unchanged' | 'completed' | 'outOfDate' | 'conflicting' | 'changed';

export interface MergeContext extends ChangeContext {
  file: Pick<ParsedExport, 'format' | 'isOwnFile'>;
  /** The `conflicting` and `outOfDate` rows whose password the user chose over the current one. */
  chosenRowNumbers: ReadonlySet<number>;
}

interface MergeResult {
  credential: Credential;
  separatedCredentials: Credential[];
  getOutcome(row: ExportRow): MergeOutcome;
}

export function createSavedLogin(row: ExportRow, file: MergeContext['file']): SavedLogin {
  const { name, url, host, username, note, httpRealm } = row;
  const browserPassword = file.isOwnFile ? null : row.password;
  return { source: file.format, name, url, host, username, note, httpRealm, browserPassword, edit: null };
}

/** The app saves only passwords that a browser lacks, so one from its own file counts as made here. */
export function getPasswordOrigin({ isOwnFile }: MergeContext['file']): PasswordOrigin {
  return isOwnFile ? 'local' : 'imported';
}

/** Returns the passwords whose presence in an export proves that a refresh is complete, newest first. */
function listNewPasswords({ pendingPassword, history }: Credential): string[] {
  const unresolvedPasswords = history.filter(isUnresolved).map(({ password }) => password);
  if (!pendingPassword) return unresolvedPasswords;
  // The user can enter an old password as the new one, and an old export has that too.
  const isOld = history.some((entry) => entry.password === pendingPassword.value && !isUnresolved(entry));
  return isOld ? unresolvedPasswords : [pendingPassword.value, ...unresolvedPasswords];
}

/** Records what the browser holds. Of two rows for one saved login, one with the current password counts. */
function recordRows(credential: Credential, rows: ExportRow[], file: MergeContext['file']): Credential {
  if (file.isOwnFile) return credential;
  const rowLogins = [
    ...rows.filter(({ password }) => password !== credential.password),
    ...rows.filter(({ password }) => password === credential.password),
  ].map((row) => createSavedLogin(row, file));
  const savedLogins = joinSavedLogins([...credential.savedLogins, ...rowLogins]);
  const isUnchanged = savedLogins.every(({ note, browserPassword }, index) => {
    const storedLogin = credential.savedLogins[index];
    return storedLogin?.note === note && storedLogin.browserPassword === browserPassword;
  });
  return isUnchanged ? credential : { ...credential, savedLogins };
}

function recordConflicts(credential: Credential, passwords: string[], context: MergeContext): Credential {
  const origin = getPasswordOrigin(context.file);
  return addToHistory(
    credential,
    passwords.map((password) => ({
      password,
      kind: 'conflicting',
      origin,
      breachCount: 0,
      recordedAt: context.now,
    })),
  );
}

/** Gives the saved logins of `changedRows` one new credential for each of their passwords. */
function separateRows(
  credential: Credential,
  changedRows: ExportRow[],
  context: MergeContext,
): Omit<MergeResult, 'getOutcome'> {
  const loginByKey = new Map(credential.savedLogins.map((login) => [getSavedLoginKey(login), login]));
  const separatedCredentials = Array.from(
    groupByKey(changedRows, ({ password }) => password),
    ([password, rows]) => {
      const savedLogins = rows.map((row) => {
        const rowLogin = createSavedLogin(row, context.file);
        const key = getSavedLoginKey(rowLogin);
        const storedLogin = loginByKey.get(key);
        // A saved login that another row gave a different password stays, and this row gets its own.
        if (storedLogin?.browserPassword !== password) return rowLogin;
        loginByKey.delete(key);
        return storedLogin;
      });
      return splitOffCredential(credential, joinSavedLogins(savedLogins), password, context);
    },
  );
  return { credential: { ...credential, savedLogins: [...loginByKey.values()] }, separatedCredentials };
}

/** Merges `rows`, all of which match `storedCredential`. Returns that same object when nothing changes. */
export function mergeRows(
  storedCredential: Credential,
  rows: ExportRow[],
  context: MergeContext,
): MergeResult {
  const { file, now, chosenRowNumbers } = context;
  const rowPasswords = new Set(rows.map(({ password }) => password));
  const knownPasswords = new Set(listPasswords(storedCredential));
  const unknownRows = rows.filter(({ password }) => !knownPasswords.has(password));

  const newPassword = listNewPasswords(storedCredential).find((password) => rowPasswords.has(password));
  const completed =
    newPassword === undefined ? storedCredential : completeRefresh(storedCredential, newPassword, now);
  const recorded = recordRows(completed, rows, file);
  const hasCurrentPassword = rowPasswords.has(recorded.password);
  // An export has no dates, so an unknown password can be older than the one that was made here.
  const hasConflict = hasCurrentPassword ? isOnlyOnPhone(recorded) : recorded.passwordOrigin === 'local';

  function getOutcome({ password }: ExportRow): MergeOutcome {
    if (password === newPassword) return 'completed';
    if (password === completed.password) return 'unchanged';
    if (knownPasswords.has(password)) return 'outOfDate';
    return hasConflict ? 'conflicting' : 'changed';
  }

  const chosenRow = rows.find(({ rowNumber }) => chosenRowNumbers.has(rowNumber));
  const canAdoptUnknown = !hasConflict && !hasCurrentPassword;
  const adoptedRow = chosenRow ?? (canAdoptUnknown ? unknownRows[0] : undefined);
  const credential =
    adoptedRow && adoptedRow.password !== recorded.password
      ? adoptImportedPassword(recorded, adoptedRow.password, getPasswordOrigin(file), now)
      : recorded;

  const remainingRows = unknownRows.filter(({ password }) => password !== credential.password);
  if (remainingRows.length === 0) return { credential, separatedCredentials: [], getOutcome };
  if (!hasConflict) return { ...separateRows(credential, remainingRows, context), getOutcome };
  const conflictingPasswords = remainingRows.map(({ password }) => password);
  return {
    credential: recordConflicts(credential, conflictingPasswords, context),
    separatedCredentials: [],
    getOutcome,
  };
}
