import { getSiteHost } from '../site/site';
import { type ExportHeader, readField } from './exportHeader';
import type { ExportRow, SkipReason } from './parsedExport';

/** Safari's username for a site on which the user declined to save; `\s` includes the no-break space. */
const NEVER_SAVED_PATTERN = /^Passwords\snot\ssaved$/;
/** What a spreadsheet writes for a number of 12 or more digits, or for text that it ran as a formula. */
const SPREADSHEET_VALUE_PATTERN = /^(?:\d[.,]\d{1,5}E\+(?:1[1-9]|[2-9]\d)|#NAME\?|#VALUE!|#REF!|#DIV\/0!)$/;
/** A comma that precedes a scheme or a host; any other comma is part of a URL. */
const URL_LIST_SEPARATOR_PATTERN = /,\s*(?=[\w+-]+(?:\.|:\/\/))/;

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
