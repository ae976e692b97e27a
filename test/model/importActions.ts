import type { ImportMode } from '../../src/domain/vault/applyImport';
import { buildLogin, chooseCsv, formatLogins, getVault, type Login, type TestApp } from '../stores/testApp';
import { listRetrievablePasswords, type PasswordModel } from './passwordModel';

export const BREACHED_PASSWORD = 'password1';

/** Has reuse, one account at two addresses, two passwords for one login and a login with no host. */
const ORIGINAL_LOGINS: Login[] = [
  buildLogin('Bank', 'Summer2024'),
  buildLogin('App.Bank', 'Summer2024'),
  buildLogin('Shop', 'Summer2024'),
  buildLogin('Mail', BREACHED_PASSWORD),
  buildLogin('Mail', 'tK7$wq2Rm#xH9vLe'),
  { ...buildLogin('Router', BREACHED_PASSWORD), url: '' },
];

/** Each function returns the text of a file. `variant` is a non-negative integer. */
export const FILE_BUILDERS = {
  original: async () => formatLogins(ORIGINAL_LOGINS),

  /** The user changed some passwords without the app. Each bit of `variant` selects one login. */
  changed: async (_app, variant) =>
    formatLogins(
      ORIGINAL_LOGINS.map((login, index) =>
        (variant >> index) % 2 === 1 ? { ...login, password: `changed-${variant % 3}` } : login,
      ),
    ),

  /** The browser saved the passwords of the unfinished refreshes. */
  pending: async (app) =>
    formatLogins(
      getVault(app).credentials.map((entry) => ({
        ...entry,
        password: entry.pendingPassword?.value ?? entry.password,
      })),
    ),

  /** Each login has one of the passwords that its entry ever had. */
  historical: async (app, variant) =>
    formatLogins(
      getVault(app).credentials.map((entry) => {
        const passwords = listRetrievablePasswords(entry);
        return { ...entry, password: passwords[variant % passwords.length] };
      }),
    ),

  async exported(app) {
    await app.exportActions.savePasswordFile('chrome');
    return app.adapters.fileSaver.getSavedFiles().at(-1)?.text ?? '';
  },
} satisfies Record<string, (app: TestApp, variant: number) => Promise<string>>;

export async function importFile(
  app: TestApp,
  model: PasswordModel,
  text: string,
  mode: ImportMode,
): Promise<void> {
  await chooseCsv(app, text);
  const { step, confirmImport, discardImport } = app.importStore.getState();
  if (step.kind !== 'preview') return;

  if (mode === 'replaceAll') model.allowRemoval(() => true);
  if (mode === 'replaceSaved') model.allowRemoval((credential) => !model.existsOnlyInApp(credential));
  if (await confirmImport(mode)) {
    const importedPasswords = step.parsedExport.rows.map(({ password }) => password);
    const storedPasswords = getVault(app).credentials.flatMap(listRetrievablePasswords);
    model.recordImportedPasswords(importedPasswords);
    if (importedPasswords.some((password) => !storedPasswords.includes(password))) {
      model.reportViolation('An imported password is not stored');
    }
  }
  discardImport();
}
