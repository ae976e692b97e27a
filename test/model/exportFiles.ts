import { formatCsv, SAFARI_HEADER } from '../fixtures/exportFiles';
import { buildLogin, formatLogins, getVault, type Login, type TestApp } from '../stores/testApp';
import { listStoredPasswords } from './passwordModel';

export const BREACHED_PASSWORD = 'password1';

/** The logins whose URL contains this are one account. */
export const BANK_DOMAIN = 'bank.example';

/** Has reuse, one account at three addresses, two passwords for one login and a login with no host. */
const ORIGINAL_LOGINS: Login[] = [
  buildLogin('Bank', 'Summer2024'),
  buildLogin('Www.Bank', 'Summer2024'),
  buildLogin('App.Bank', 'Summer2024'),
  buildLogin('Shop', 'Summer2024'),
  buildLogin('Mail', BREACHED_PASSWORD),
  buildLogin('Mail', 'tK7$wq2Rm#xH9vLe'),
  { ...buildLogin('Router', BREACHED_PASSWORD), url: '' },
];

export interface ExportFile {
  text: string;
  /** The rows that a browser holds, and its format. Absent for a file that the app saved. */
  browser?: { source: 'chrome' | 'safari'; logins: Login[] };
  /** True when the file can give the addresses of one account different passwords. */
  isInconsistent?: boolean;
}

function exportFromChrome(logins: Login[]): ExportFile {
  return { text: formatLogins(logins), browser: { source: 'chrome', logins } };
}

function exportFromSafari(logins: Login[]): ExportFile {
  const rows = logins.map(({ name, url, username, password }) => [name, url, username, password, '', '']);
  return { text: formatCsv([SAFARI_HEADER.split(','), ...rows]), browser: { source: 'safari', logins } };
}

/** Each bit of `variant` selects one of the original logins. */
function changeLogins(variant: number, password: string): Login[] {
  return ORIGINAL_LOGINS.map((login, index) =>
    (variant >> index) % 2 === 1 ? { ...login, password } : login,
  );
}

function listStoredLogins(app: TestApp, selectPassword: (credential) => string): Login[] {
  return getVault(app).credentials.flatMap((credential) =>
    credential.savedLogins
      .filter(({ source }) => source === 'chrome')
      .map((login) => ({ ...login, password: selectPassword(credential) })),
  );
}

/** `variant` is a non-negative integer. */
export const FILE_BUILDERS = {
  original: async () => exportFromChrome(ORIGINAL_LOGINS),

  secondBrowser: async (_app, variant) => ({
    ...exportFromSafari(changeLogins(variant, 'safari-only')),
    isInconsistent: true,
  }),

  /** Older or newer than the original: the app cannot tell. */
  changed: async (_app, variant) => ({
    ...exportFromChrome(changeLogins(variant, `changed-${variant % 3}`)),
    isInconsistent: true,
  }),

  partial: async (_app, variant) =>
    exportFromChrome(ORIGINAL_LOGINS.filter((_login, index) => (variant >> index) % 2 === 1)),

  /** The browser saved every new password, also those of unfinished refreshes. */
  upToDate: async (app) =>
    exportFromChrome(
      listStoredLogins(app, ({ pendingPassword, password }) => pendingPassword?.value ?? password),
    ),

  /** Each login has one of the passwords that its credential ever had. */
  historical: async (app, variant) => ({
    ...exportFromChrome(
      listStoredLogins(app, (credential) => {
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
