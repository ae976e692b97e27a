import type { ExportFormat } from '../credential/credential';
import { getSiteHost, parseSite } from '../site/site';
import { type ExportHeader, readField } from './exportHeader';
import { containsFieldReference, isInRecycleBin } from './keePass';
import type { ExportRow, SkipReason } from './parsedExport';

/** Starts the line of a note that retains the other URLs of a row with several. */
export const EXTRA_URLS_PREFIX = 'Other websites: ';

/** Safari's username for a site on which the user declined to save; `\s` includes the no-break space. */
const NEVER_SAVED_PATTERN = /^Passwords\snot\ssaved$/;
/** Matches 1Password's `true` and Bitwarden's date, but not `false` in any language of a spreadsheet. */
const ARCHIVED_PATTERN = /true|[1-9]/i;
/** What a spreadsheet writes for text that it read as a long or scientific number, or ran as a formula. */
const SPREADSHEET_VALUE_PATTERN =
  /^(?:\d[.,]\d{1,5}E[+-]\d{2,3}|#NAME\?|#(?:VALUE|REF|DIV\/0|ERROR)!|Err:\d{3})$/;
/** A comma that precedes a scheme, a host name or an IPv4 address; any other comma is part of a URL. */
const URL_LIST_SEPARATOR_PATTERN = /,\s*(?=[\w+-]+:\/\/|[\w.-]+\.[A-Za-z]{2}|(?:\d{1,3}\.){3}\d)/;
const HTML_ENTITY_PATTERN = /&(?:amp|lt|gt|quot|apos|#\d{2,5}|#x[\da-f]{2,4});/i;
/** Firefox exports its sync keys as the password of a row with this URL. */
const FIREFOX_ACCOUNT_URL = 'chrome://FirefoxAccounts';
/** The decoder writes this for each invalid byte sequence. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns the row in `cells`, or the reason why it is not imported. */
export function readExportRow(
  cells: readonly string[],
  rowNumber: number,
  header: ExportHeader,
): ExportRow | SkipReason {
  const { fieldIndexes } = header;
  if (isInRecycleBin(readField(cells, fieldIndexes.group))) return 'deleted';
  if (ARCHIVED_PATTERN.test(readField(cells, fieldIndexes.archived))) return 'archived';

  const { url, note } = readLocation(cells, header);
  const username = readField(cells, fieldIndexes.username);
  const password = readField(cells, fieldIndexes.password);
  const skipReason = findSkipReason({ url, username, password });
  if (skipReason) return skipReason;

  const host = getSiteHost(url);
  const name = readTitle(cells, host, header) || host || username.trim() || 'Unnamed login';
  const httpRealm = readField(cells, fieldIndexes.httpRealm);
  return { rowNumber, name, url, host, username, password, note, httpRealm };
}

/** Returns the URL and the note. Of several URLs, the first website is the URL and the others join the note. */
export function readLocation(
  cells: readonly string[],
  { description, fieldIndexes }: ExportHeader,
): Pick<ExportRow, 'url' | 'note'> {
  const urlCell = readField(cells, fieldIndexes.url).trim();
  const note = readField(cells, fieldIndexes.note);
  if (!description.hasUrlList) return { url: urlCell, note };

  const urls = urlCell.split(URL_LIST_SEPARATOR_PATTERN).map((url) => url.trim());
  if (urls.length === 1) return { url: urlCell, note };
  const websiteIndex = urls.findIndex((url) => parseSite(url).kind === 'web');
  const [mainUrl = ''] = urls.splice(Math.max(0, websiteIndex), 1);
  const extraUrlsLine = EXTRA_URLS_PREFIX + urls.join(', ');
  return { url: mainUrl, note: note ? `${note}\n${extraUrlsLine}` : extraUrlsLine };
}

/** Returns `example.com` for Safari's default title `example.com (username)`, and any other title intact. */
export function readTitle(
  cells: readonly string[],
  host: string,
  { description, fieldIndexes }: ExportHeader,
): string {
  const title = readField(cells, fieldIndexes.name).trim();
  // Without a host the title identifies the saved login, so it must stay as it was exported.
  if (!description.hasUsernameInTitle || host === '') return title;

  const suffix = ` (${readField(cells, fieldIndexes.username)})`;
  if (!title.endsWith(suffix)) return title;
  const prefix = title.slice(0, -suffix.length);
  return prefix === host || getSiteHost(prefix) !== '' ? prefix : title;
}

/** LastPass sometimes exports `&` as `&amp;`, which a password can also really contain. */
export function findPossiblyAlteredRows(format: ExportFormat, rows: readonly ExportRow[]): ExportRow[] {
  return format === 'lastPass' ? rows.filter(({ password }) => HTML_ENTITY_PATTERN.test(password)) : [];
}

function findSkipReason({
  url,
  username,
  password,
}: Pick<ExportRow, 'url' | 'username' | 'password'>): SkipReason | null {
  if (NEVER_SAVED_PATTERN.test(username)) return 'neverSaved';
  if (password === '') return 'emptyPassword';
  if (url === FIREFOX_ACCOUNT_URL) return 'firefoxAccount';
  if ((url + username + password).includes(REPLACEMENT_CHARACTER)) return 'undecodableBytes';
  if (SPREADSHEET_VALUE_PATTERN.test(password)) return 'spreadsheetValue';
  if (containsFieldReference(password)) return 'fieldReference';
  return null;
}
