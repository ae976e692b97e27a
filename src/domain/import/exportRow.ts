import { getSiteHost } from '../site/site';
import type { ExportHeader } from './exportHeader';
import type { ExportRow, SkipReason } from './parsedExport';
import { readField } from './readField';

/** Safari's username for a site on which the user declined to save; `\s` includes the no-break space. */
const NEVER_SAVED_PATTERN = /^Passwords\snot\ssaved$/;
/** What a spreadsheet writes for text that it read as a long or scientific number, or ran as a formula. */
const SPREADSHEET_VALUE_PATTERN =
  /^(?:\d[.,]\d{1,5}E[+-]\d{2,3}|#NAME\?|#(?:VALUE|REF|DIV\/0|ERROR)!|Err:\d{3})$/;
/** A comma that precedes a scheme, a host name or an IPv4 address; any other comma is part of a URL. */
const URL_LIST_SEPARATOR_PATTERN = /,\s*(?=[\w+-]+:\/\/|[\w.-]+\.[A-Za-z]{2}|(?:\d{1,3}\.){3}\d)/;
/** Firefox exports its sync keys as the password of a row with this URL. */
const FIREFOX_ACCOUNT_URL = 'chrome://FirefoxAccounts';

/** Returns the login in `cells`, or the reason why they hold none. */
export function readExportRow(
  cells: readonly string[],
  rowNumber: number,
  { description, fieldIndexes }: ExportHeader,
): ExportRow | SkipReason {
  const username = readField(cells, fieldIndexes.username);
  const password = readField(cells, fieldIndexes.password);
  if (NEVER_SAVED_PATTERN.test(username)) return 'neverSaved';
  if (password === '') return 'emptyPassword';
  if (SPREADSHEET_VALUE_PATTERN.test(password)) return 'spreadsheetValue';

  const url = readField(cells, fieldIndexes.url).trim();
  if (url === FIREFOX_ACCOUNT_URL) return 'firefoxAccount';
  const isHeader =
    description.fieldColumns.password.includes(password.toLowerCase()) &&
    description.fieldColumns.url.includes(url.toLowerCase());
  if (isHeader) return 'repeatedHeader';

  const note = readField(cells, fieldIndexes.note);
  const location = description.hasUrlList ? moveExtraUrlsToNote(url, note) : { url, note };
  const host = getSiteHost(location.url);
  const title = readField(cells, fieldIndexes.name).trim();
  const name = description.hasUsernameInTitle ? removeUsernameSuffix(title, username, host) : title;
  return {
    rowNumber,
    name: name || host || username.trim() || 'Unnamed login',
    url: location.url,
    host,
    username,
    password,
    note: location.note,
    httpRealm: readField(cells, fieldIndexes.httpRealm),
  };
}

function moveExtraUrlsToNote(urlList: string, note: string): Pick<ExportRow, 'url' | 'note'> {
  const [url = '', ...extraUrls] = urlList.split(URL_LIST_SEPARATOR_PATTERN);
  if (extraUrls.length === 0) return { url, note };
  const extraUrlsLine = `Other websites: ${extraUrls.join(', ')}`;
  return { url: url.trim(), note: note ? `${note}\n${extraUrlsLine}` : extraUrlsLine };
}

/** Returns `example.com` for the default title `example.com (username)`, and any other title intact. */
function removeUsernameSuffix(title: string, username: string, host: string): string {
  const suffix = ` (${username})`;
  // Without a host the title identifies the login, so it must stay as it was exported.
  if (host === '' || !title.endsWith(suffix)) return title;
  const prefix = title.slice(0, -suffix.length);
  return prefix === host || getSiteHost(prefix) !== '' ? prefix : title;
}
