import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Credential, SavedLogin } from '../credential/credential';
import { isRestoredPassword } from '../credential/passwords';
import { containsLoginRows } from '../import/noteLogins';
import { getChangePasswordUrl } from '../site/site';
import type { FileRow, TargetDescription } from './exportTargets';
import { containsFormula } from './spreadsheetFormula';

/**
 * `alreadyInTarget`: only another browser is out of date.
 * `conflict`: the target would take the row for a saved login of another credential, or has a password that may be
 * the valid one.
 * `fileFull`: the row is beyond the target's limit for one file.
 * `secondRealm`: an earlier row has its origin and username, and Firefox reads only the first such row.
 */
export type RowOmission =
  | 'alreadyInTarget'
  | 'conflict'
  | 'fileFull'
  | 'formula'
  | 'restored'
  | 'secondRealm'
  | 'tooLong'
  | 'unusableUrl';

export type NoteOmission = 'noteHasFormula' | 'noteHasLogins' | 'noteTooLong' | 'noteUnsupported';

type LoginIdentity = Omit<FileRow, 'password' | 'note'>;

export interface PlannedRow {
  savedLogin: SavedLogin;
  row: FileRow;
  noteOmission: NoteOmission | null;
}

export function countBytes(text: string): number {
  return utf8fromStringLoose(text).length;
}

/** A browser ignores the path of a URL, but not `www.`, the scheme or the case of the username. */
export function getAddressKey({ name, url, username }: LoginIdentity): string {
  // The well-known URL stands for the normalized origin.
  return `${getChangePasswordUrl(url) ?? (url || ` ${name}`)}\0${username}`;
}

/** Equal for the rows that the target takes for one saved login. */
export function getBrowserLoginKey(login: LoginIdentity, { columns }: TargetDescription): string {
  return `${getAddressKey(login)}\0${columns.includes('httpRealm') ? login.httpRealm : ''}`;
}

function findNoteOmission(note: string, maxByteCount: number): NoteOmission | null {
  if (note === '') return null;
  if (maxByteCount === 0) return 'noteUnsupported';
  if (containsLoginRows(note)) return 'noteHasLogins';
  if (containsFormula(note)) return 'noteHasFormula';
  return countBytes(note) > maxByteCount ? 'noteTooLong' : null;
}

/** The browser has the exported fields, so the user's edit applies only when the exported URL is unusable. */
function findAddress(
  savedLogin: SavedLogin,
  { formatUrl, updatedSource }: TargetDescription,
): Pick<FileRow, 'url' | 'username'> | null {
  for (const fields of [savedLogin, savedLogin.edit]) {
    const url = fields && formatUrl(fields.url);
    if (url) return { url, username: fields.username };
  }
  return updatedSource === null ? { url: savedLogin.url, username: savedLogin.username } : null;
}

/**
 * Values are exact: escaping a formula would change what the browser imports, so such a row is omitted.
 * An omitted note is written as empty, which does not erase the note of a saved login that Chrome replaces.
 */
function buildFileRow(
  savedLogin: SavedLogin,
  password: string,
  description: TargetDescription,
): PlannedRow | RowOmission {
  const address = findAddress(savedLogin, description);
  if (!address) return 'unusableUrl';
  const { maxByteCounts } = description;
  const { name, note, httpRealm } = savedLogin;
  const noteOmission = findNoteOmission(note, maxByteCounts.note);
  const row = { ...address, name, password, note: noteOmission ? '' : note, httpRealm };
  if (description.listCells(row, 0).some(containsFormula)) return 'formula';
  const fields = ['url', 'username', 'password'] as const;
  if (fields.some((field) => countBytes(row[field]) > maxByteCounts[field])) return 'tooLong';
  return { savedLogin, row, noteOmission };
}

/** True when the password is imported, and `savedLogins` have another that it is not known to have replaced. */
function hasUndecidedPassword({ passwordOrigin, history }: Credential, savedLogins: SavedLogin[]): boolean {
  return (
    passwordOrigin === 'imported' &&
    history.some(
      ({ kind, password }) =>
        kind === 'conflicting' && savedLogins.some(({ browserPassword }) => browserPassword === password),
    )
  );
}

/**
 * Returns a row or an omission for each saved login that the target has, since another browser's address
 * would add a login to it. For a credential that the target lacks, all saved logins count.
 */
export function buildFileRows(
  credential: Credential,
  description: TargetDescription,
): (PlannedRow | RowOmission)[] {
  if (isRestoredPassword(credential)) return ['restored'];
  const { password, savedLogins } = credential;
  const targetLogins = savedLogins.filter(({ source }) => source === description.updatedSource);
  const logins = targetLogins.length > 0 ? targetLogins : savedLogins;
  if (logins.every(({ browserPassword }) => browserPassword === password)) return ['alreadyInTarget'];
  if (hasUndecidedPassword(credential, logins)) return ['conflict'];
  return logins.map((savedLogin) => buildFileRow(savedLogin, password, description));
}
