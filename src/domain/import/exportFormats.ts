import type { ExportFormat } from '../credential/credential';

/** Column names are lowercase. */
export interface FormatDescription {
  format: ExportFormat;
  /** A header has this format when it contains all of these. */
  requiredColumns: string[];
  /** The columns of each field. The first non-empty cell is the value; unlisted columns are discarded. */
  fieldColumns: Record<ExportField, string[]>;
  /** True when the URL cell can hold several comma-separated URLs. */
  hasUrlList?: boolean;
  /** True when the default title is `host (username)`. */
  hasUsernameInTitle?: boolean;
}

export type ExportField = 'name' | 'url' | 'username' | 'password' | 'note' | 'httpRealm';

/** Marks a file that this app saved. Browsers ignore a column that they do not know. */
export const OWN_FILE_COLUMN = 'savedByPasswordRefreshCoach';

const COMMON_FIELD_COLUMNS: Record<ExportField, string[]> = {
  name: ['name', 'title'],
  url: ['url'],
  username: ['username'],
  password: ['password'],
  note: ['note', 'notes'],
  httpRealm: ['httprealm'],
};

const EXPORT_FORMATS: { [Format in ExportFormat]: FormatDescription & { format: Format } } = {
  chrome: {
    format: 'chrome',
    requiredColumns: ['name', 'url', 'username', 'password'],
    fieldColumns: COMMON_FIELD_COLUMNS,
  },
  safari: {
    format: 'safari',
    requiredColumns: ['title', 'url', 'username', 'password'],
    fieldColumns: COMMON_FIELD_COLUMNS,
    hasUsernameInTitle: true,
  },
  firefox: {
    format: 'firefox',
    requiredColumns: ['url', 'username', 'password', 'httprealm', 'formactionorigin'],
    fieldColumns: COMMON_FIELD_COLUMNS,
  },
  bitwarden: {
    format: 'bitwarden',
    requiredColumns: ['name', 'login_uri', 'login_username', 'login_password'],
    fieldColumns: {
      ...COMMON_FIELD_COLUMNS,
      url: ['login_uri'],
      username: ['login_username'],
      password: ['login_password'],
    },
    hasUrlList: true,
  },
  onePassword: {
    format: 'onePassword',
    requiredColumns: ['title', 'url', 'username', 'password', 'favorite', 'archived'],
    fieldColumns: COMMON_FIELD_COLUMNS,
  },
  lastPass: {
    format: 'lastPass',
    requiredColumns: ['name', 'url', 'username', 'password', 'extra', 'grouping'],
    fieldColumns: { ...COMMON_FIELD_COLUMNS, note: ['extra'] },
  },
  protonPass: {
    format: 'protonPass',
    requiredColumns: ['name', 'url', 'username', 'password', 'type', 'createtime'],
    fieldColumns: { ...COMMON_FIELD_COLUMNS, username: ['username', 'email'] },
    hasUrlList: true,
  },
  keePassXc: {
    format: 'keePassXc',
    requiredColumns: ['title', 'url', 'username', 'password', 'group', 'notes'],
    fieldColumns: COMMON_FIELD_COLUMNS,
  },
  dashlane: {
    format: 'dashlane',
    requiredColumns: ['title', 'url', 'username', 'password', 'username2', 'username3'],
    fieldColumns: { ...COMMON_FIELD_COLUMNS, username: ['username', 'username2', 'username3'] },
  },
  generic: {
    format: 'generic',
    requiredColumns: ['url', 'username', 'password'],
    fieldColumns: COMMON_FIELD_COLUMNS,
  },
};

const FORMATS_BY_SPECIFICITY: FormatDescription[] = Object.values(EXPORT_FORMATS).sort(
  (first, second) => second.requiredColumns.length - first.requiredColumns.length,
);

/** Returns the most specific format whose required columns are all in the lowercase `columnNames`. */
export function findFormat(columnNames: readonly string[]): FormatDescription | undefined {
  return FORMATS_BY_SPECIFICITY.find(({ requiredColumns }) =>
    requiredColumns.every((column) => columnNames.includes(column)),
  );
}
