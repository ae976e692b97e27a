import { groupByKey } from '../groupByKey';
import { parseSite } from '../site/site';
import type { Credential, LoginFields, SavedLogin } from './credential';

/** Matches the scheme and the authority, as exported. */
const ORIGIN_PATTERN = /^[^/]*\/\/[^/?#]*/;
const LINE_BREAK_PATTERN = /\r\n?|\n/;

/** Returns the fields of `savedLogin` that are shown: the user's edit, or else the exported ones. */
export function getLoginFields(savedLogin: SavedLogin): LoginFields {
  return savedLogin.edit ?? savedLogin;
}

/** Returns the saved login that gives `credential` its name, URL and username. */
export function getPrimaryLogin({ id, savedLogins }: Credential): SavedLogin {
  const primaryLogin = savedLogins[0];
  if (!primaryLogin) throw new Error(`The credential ${id} has no saved login`);
  return primaryLogin;
}

/** Returns the host of `login`, or its name when it has none, with its case-insensitive username. */
export function getHostKey({ host, name, username }: LoginFields): string {
  // No host starts with a space, so a name never collides with one.
  return `${host || ` ${name}`}\0${username.trim().toLowerCase()}`;
}

/** Returns the identity that a browser gives `login`: `www.`, the scheme and the username's case all count. */
export function getSavedLoginKey(login: Omit<SavedLogin, 'note' | 'browserPassword' | 'edit'>): string {
  const origin = login.host === '' ? ` ${login.name}` : (ORIGIN_PATTERN.exec(login.url)?.[0] ?? login.host);
  return `${login.source}\0${origin}\0${login.httpRealm}\0${login.username}`;
}

/** Returns the first of `notes` that is not empty, followed by the lines of the later ones that are new. */
function joinNotes(notes: readonly string[]): string {
  const [firstNote = '', ...laterNotes] = new Set(notes.filter((note) => note !== ''));
  if (laterNotes.length === 0) return firstNote;
  const knownLines = new Set(firstNote.split(LINE_BREAK_PATTERN));
  const newLines = laterNotes.flatMap((note) => {
    const lines = note.split(LINE_BREAK_PATTERN).filter((line) => line !== '' && !knownLines.has(line));
    for (const line of lines) knownLines.add(line);
    return lines;
  });
  return [firstNote, ...newLines].join('\n');
}

/** Returns the notes of all saved logins of `credential`, with no line repeated from an earlier one. */
export function joinAllNotes({ savedLogins }: Credential): string {
  return joinNotes(savedLogins.map(({ note }) => note));
}

/**
 * Returns `savedLogins` with each key once. A repeated one adds its note to the first, and replaces its
 * `browserPassword`.
 */
export function joinSavedLogins(savedLogins: SavedLogin[]): SavedLogin[] {
  if (savedLogins.length === 1) return savedLogins;
  return Array.from(groupByKey(savedLogins, getSavedLoginKey).values(), (logins) => {
    const note = joinNotes(logins.map((login) => login.note));
    return logins.reduce((firstLogin, { browserPassword }) => ({ ...firstLogin, browserPassword, note }));
  });
}

/** A URL may be empty, a website, or left as it was (that of an app, for example). */
export function isAcceptableUrl(editedUrl: string, storedUrl: string): boolean {
  const url = editedUrl.trim();
  return url === '' || url === storedUrl || parseSite(url).kind === 'web';
}

export type LoginEdits = Omit<LoginFields, 'host'>;

/** Stores `edits` beside the exported fields of the saved login with `savedLoginKey`. */
export function editSavedLogin(credential: Credential, savedLoginKey: string, edits: LoginEdits): Credential {
  const url = edits.url.trim();
  const savedLogins = credential.savedLogins.map((login): SavedLogin => {
    if (getSavedLoginKey(login) !== savedLoginKey) return login;
    const name = edits.name.trim() || login.name;
    return { ...login, edit: { name, url, host: parseSite(url).host, username: edits.username.trim() } };
  });
  return { ...credential, savedLogins };
}

/** Records the user's word that their browser has the current password, or that it may not. */
export function setSavedInBrowser(credential: Credential, isSavedInBrowser: boolean): Credential {
  const browserPassword = isSavedInBrowser ? credential.password : null;
  return {
    ...credential,
    savedLogins: credential.savedLogins.map((login) => ({ ...login, browserPassword })),
  };
}
