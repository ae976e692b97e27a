import type { ExportFormat } from '../credential/credential';
import { MAX_CSV_BYTE_COUNT, MAX_ROW_COUNT } from '../import/importLimits';
import { parseSite } from '../site/site';

export const EXPORT_TARGETS = ['apple', 'chrome', 'firefox', 'other'] as const;

/** The password manager that the user brings passwords back to. */
export type ExportTarget = (typeof EXPORT_TARGETS)[number];

export interface FileRow {
  name: string;
  url: string;
  username: string;
  password: string;
  note: string;
  httpRealm: string;
}

export interface TargetDescription {
  /** The format of the target's own exports, when its import can update an existing login. */
  updatedSource: ExportFormat | null;
  columns: string[];
  /** `savedAt` is in epoch milliseconds. */
  listCells(row: FileRow, savedAt: number): string[];
  /** Returns `url` as the target needs it, or null when the target refuses it. */
  formatUrl(url: string): string | null;
  /** In UTF-8 bytes. The target refuses a row with a longer value. `note` is 0 when it has no notes. */
  maxByteCounts: { url: number; username: number; password: number; note: number };
  /** The target refuses the whole file beyond either limit. */
  maxRowCount: number;
  maxFileByteCount: number;
}

const WEB_SCHEME_PATTERN = /^https?:\/\//i;
/** Chrome identifies an app by its certificate hash, which Bitwarden's `androidapp://` lacks. */
const CHROME_APP_URL_PATTERN = /^android:\/\/[^@/]+@/;

/** A browser refuses a URL without a scheme. */
function formatWebUrl(url: string): string | null {
  const site = parseSite(url);
  if (site.kind !== 'web') return null;
  return WEB_SCHEME_PATTERN.test(url) ? url : site.openUrl;
}

/** A copy to keep. Its limits are those of this app's own import. */
const COPY_DESCRIPTION: TargetDescription = {
  updatedSource: null,
  columns: ['name', 'url', 'username', 'password', 'note'],
  listCells: ({ name, url, username, password, note }) => [name, url, username, password, note],
  formatUrl: (url) => (parseSite(url).kind === 'other' ? null : url),
  maxByteCounts: { url: Infinity, username: Infinity, password: Infinity, note: Infinity },
  maxRowCount: MAX_ROW_COUNT,
  maxFileByteCount: MAX_CSV_BYTE_COUNT,
};

export const TARGET_DESCRIPTIONS: Record<ExportTarget, TargetDescription> = {
  apple: {
    ...COPY_DESCRIPTION,
    columns: ['Title', 'URL', 'Username', 'Password', 'Notes', 'OTPAuth'],
    listCells: ({ name, url, username, password, note }) => [name, url, username, password, note, ''],
  },
  chrome: {
    ...COPY_DESCRIPTION,
    updatedSource: 'chrome',
    formatUrl: (url) => (CHROME_APP_URL_PATTERN.test(url) ? url : formatWebUrl(url)),
    maxByteCounts: { url: 2_048, username: 1_000, password: 1_000, note: 1_000 },
    maxRowCount: 3_000,
    maxFileByteCount: 1_000_000,
  },
  firefox: {
    ...COPY_DESCRIPTION,
    updatedSource: 'firefox',
    columns: ['url', 'username', 'password', 'httpRealm', 'formActionOrigin', 'timePasswordChanged'],
    // An empty `formActionOrigin` matches any. Firefox updates a login only from a row with a later time.
    listCells: ({ url, username, password, httpRealm }, savedAt) => [
      url,
      username,
      password,
      httpRealm,
      '',
      String(savedAt),
    ],
    formatUrl: formatWebUrl,
    maxByteCounts: { ...COPY_DESCRIPTION.maxByteCounts, note: 0 },
  },
  other: COPY_DESCRIPTION,
};

/** True when `target` updates its existing logins from a file. For any other, a file is a copy to keep. */
export function isUpdatedByFile(target: ExportTarget): boolean {
  return TARGET_DESCRIPTIONS[target].updatedSource !== null;
}

export function getTargetOfSource(source: ExportFormat): ExportTarget {
  if (source === 'safari') return 'apple';
  return source === 'chrome' || source === 'firefox' ? source : 'other';
}
