import type { ExportFormat } from '../credential/credential';

export type ExportField =
  'name' | 'url' | 'username' | 'password' | 'note' | 'httpRealm' | 'group' | 'archived';

/** Column names are in the form that `normalizeColumnName` returns. */
export interface FormatDescription {
  format: ExportFormat;
  /** A header has this format when it contains all of these, and a URL, a username and a password column. */
  identifyingColumns: string[];
  /** The columns of each field. The first non-empty cell is the value; unlisted columns are discarded. */
  fieldColumns: Record<ExportField, string[]>;
  /** True when the URL cell can hold several comma-separated URLs. */
  hasUrlList?: boolean;
  /** True when the default title is `host (username)`. */
  hasUsernameInTitle?: boolean;
  /** True when the last column continues over any number of cells. */
  hasVariableCellCount?: boolean;
}

/** Marks a file that this app saved. Browsers ignore a column that they do not know. */
export const OWN_FILE_COLUMN = 'savedByPasswordRefreshCoach';

const LOGIN_FIELDS = ['url', 'username', 'password'] as const;

const COMMON_FIELD_COLUMNS: Record<ExportField, string[]> = {
  name: ['name', 'title'],
  url: ['url'],
  username: ['username'],
  password: ['password'],
  note: ['note', 'notes'],
  httpRealm: ['httprealm'],
  group: [],
  archived: ['archived', 'archiveddate'],
};

const GENERIC_FIELD_COLUMNS: Record<ExportField, string[]> = {
  ...COMMON_FIELD_COLUMNS,
  name: ['name', 'title', 'sitename', 'account'],
  url: [
    'url',
    'uri',
    'loginurl',
    'loginuri',
    'websiteurl',
    'websiteaddress',
    'webaddress',
    'website',
    'site',
    'hostname',
  ],
  username: ['username', 'login', 'loginname', 'loginusername', 'user', 'userid', 'email', 'emailaddress'],
  password: ['password', 'loginpassword', 'pwd', 'passwd', 'pass'],
  note: ['note', 'notes', 'comment', 'comments', 'extra'],
};

/** The first match applies, so a format precedes those whose columns it also has. */
const FORMAT_DESCRIPTIONS: FormatDescription[] = [
  {
    format: 'onePassword',
    identifyingColumns: ['title', 'favorite', 'archived'],
    fieldColumns: COMMON_FIELD_COLUMNS,
  },
  {
    format: 'lastPass',
    identifyingColumns: ['name', 'extra', 'grouping'],
    fieldColumns: { ...COMMON_FIELD_COLUMNS, note: ['extra'] },
  },
  {
    format: 'protonPass',
    identifyingColumns: ['name', 'type', 'createtime'],
    fieldColumns: { ...COMMON_FIELD_COLUMNS, username: ['username', 'email'] },
    hasUrlList: true,
  },
  {
    format: 'keePassXc',
    identifyingColumns: ['title', 'group', 'notes'],
    fieldColumns: { ...COMMON_FIELD_COLUMNS, group: ['group'] },
  },
  {
    format: 'dashlane',
    identifyingColumns: ['title', 'username2', 'username3'],
    fieldColumns: { ...COMMON_FIELD_COLUMNS, username: ['username', 'username2', 'username3'] },
  },
  {
    format: 'firefox',
    identifyingColumns: ['httprealm', 'formactionorigin'],
    fieldColumns: COMMON_FIELD_COLUMNS,
  },
  {
    format: 'bitwarden',
    identifyingColumns: ['name'],
    fieldColumns: {
      ...COMMON_FIELD_COLUMNS,
      url: ['loginuri'],
      username: ['loginusername'],
      password: ['loginpassword'],
    },
    hasUrlList: true,
  },
  { format: 'chrome', identifyingColumns: ['name'], fieldColumns: COMMON_FIELD_COLUMNS },
  {
    format: 'safari',
    identifyingColumns: ['title'],
    fieldColumns: COMMON_FIELD_COLUMNS,
    hasUsernameInTitle: true,
  },
  // RoboForm writes one cell for each saved form field.
  {
    format: 'generic',
    identifyingColumns: ['rffieldsv2'],
    fieldColumns: GENERIC_FIELD_COLUMNS,
    hasVariableCellCount: true,
  },
  { format: 'generic', identifyingColumns: [], fieldColumns: GENERIC_FIELD_COLUMNS },
];

/** Returns `username` for `Username`, `User Name` and `user_name`. */
export function normalizeColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[\s_-]+/g, '');
}

/** Returns the most specific format that a header with the normalized `columnNames` has. */
export function findFormat(columnNames: readonly string[]): FormatDescription | undefined {
  const hasColumn = (column: string): boolean => columnNames.includes(column);
  return FORMAT_DESCRIPTIONS.find(
    ({ identifyingColumns, fieldColumns }) =>
      identifyingColumns.every(hasColumn) &&
      LOGIN_FIELDS.every((field) => fieldColumns[field].some(hasColumn)),
  );
}
