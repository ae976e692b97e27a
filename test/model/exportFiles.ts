import { formatCsv, SAFARI_HEADER } from '../fixtures/exportFiles';
import {
  buildChromeRow,
  formatChromeExport,
  getVault,
  type ChromeRow,
  type TestApp,
} from '../stores/testApp';
import { listStoredPasswords } from './passwordModel';

export const BREACHED_PASSWORD = 'password1';

/** The rows whose URL contains this are one account. */
export const BANK_DOMAIN = 'bank.example';

/** Has reuse, one account at three addresses, two passwords for one saved login and a row with no host. */
const ORIGINAL_ROWS: ChromeRow[] = [
  buildChromeRow('Bank', 'Summer2024'),
  buildChromeRow('Www.Bank', 'Summer2024'),
  buildChromeRow('App.Bank', 'Summer2024'),
  buildChromeRow('Shop', 'Summer2024'),
  buildChromeRow('Mail', BREACHED_PASSWORD),
  buildChromeRow('Mail', 'tK7$wq2Rm#xH9vLe'),
  { ...buildChromeRow('Router', BREACHED_PASSWORD), url: '' },
];

export interface ExportFile {
  text: string;
  /** The rows that a browser holds, and its format. Absent for a file that the app saved. */
  browser?: { source: 'chrome' | 'safari'; rows: ChromeRow[] };
  /** True when the file can give the addresses of one account different passwords. */
  isInconsistent?: boolean;
}

function exportFromChrome(rows: ChromeRow[]): ExportFile {
  return { text: formatChromeExport(rows), browser: { source: 'chrome', rows } };
}

function exportFromSafari(rows: ChromeRow[]): ExportFile {
  const cellsByRow = rows.map(({ name, url, username, password }) => [name, url, username, password, '', '']);
  return { text: formatCsv([SAFARI_HEADER.split(','), ...cellsByRow]), browser: { source: 'safari', rows } };
}

/** Each bit of `variant` selects one of the original rows. */
function changeRows(variant: number, password: string): ChromeRow[] {
  return ORIGINAL_ROWS.map((row, index) => ((variant >> index) % 2 === 1 ? { ...row, password } : row));
}

function listStoredRows(app: TestApp, selectPassword: (credential) => string): ChromeRow[] {
  return getVault(app).credentials.flatMap((credential) =>
    credential.savedLogins
      .filter(({ source }) => source === 'chrome')
      .map((row) => ({ ...row, password: selectPassword(credential) })),
  );
}

/** `variant` is a non-negative integer. */
export const FILE_BUILDERS = {
  original: async () => exportFromChrome(ORIGINAL_ROWS),

  secondBrowser: async (_app, variant) => ({
    ...exportFromSafari(changeRows(variant, 'safari-only')),
    isInconsistent: true,
  }),

  /** Older or newer than the original: the app cannot tell. */
  changed: async (_app, variant) => ({
    ...exportFromChrome(changeRows(variant, `changed-${variant % 3}`)),
    isInconsistent: true,
  }),

  partial: async (_app, variant) =>
    exportFromChrome(ORIGINAL_ROWS.filter((_row, index) => (variant >> index) % 2 === 1)),

  /** The browser saved every new password, also those of unfinished refreshes. */
  upToDate: async (app) =>
    exportFromChrome(
      listStoredRows(app, ({ pendingPassword, password }) => pendingPassword?.value ?? password),
    ),

  /** Each row has one of the passwords that its credential ever had. */
  historical: async (app, variant) => ({
    ...exportFromChrome(
      listStoredRows(app, (credential) => {
        const passwords = listStoredPasswords(credential);
        return passwords[variant % passwords.length];
      }),
    ),
    isInconsistent: true,
  }),

  /** Any file that the app has saved, which can be older than the latest refresh. */
  async ownFile(app, variant) {
    await app.exportActions.savePasswordFile(variant % 2 === 0 ? 'chrome' : 'firefox');
    const savedFiles = app.adapters.fileSaver.getSavedFiles();
    return { text: savedFiles[variant % savedFiles.length]?.text ?? '', isInconsistent: true };
  },
} satisfies Record<string, (app: TestApp, variant: number) => Promise<ExportFile>>;
