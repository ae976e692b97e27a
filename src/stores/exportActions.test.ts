import '../../test/stores/mockDictionary';
import { encodeText, parseExport } from '../../test/fixtures/exportFiles';
import {
  buildLogin,
  getCredential,
  importCsv,
  refreshPassword,
  setUpApp,
  type TestApp,
} from '../../test/stores/testApp';

async function setUpRefreshedApp(): Promise<TestApp> {
  const app = await setUpApp([buildLogin('Bank', 'Summer2024'), buildLogin('Shop', 'password1')]);
  await refreshPassword(app, 'Bank');
  return app;
}

describe('saveUpdatedPasswords', () => {
  it('writes only the refreshed logins', async () => {
    const app = await setUpRefreshedApp();

    await app.exportActions.saveUpdatedPasswords();

    const [{ fileName, text }] = app.adapters.fileSaver.getSavedFiles();
    expect(fileName).toBe('Updated passwords 2027-01-10.csv');
    expect(parseExport(encodeText(text)).rows).toMatchObject([
      { password: getCredential(app, 'Bank').password },
    ]);
  });

  it.each(['cancelled', 'failed'] as const)(
    'writes nothing when the authentication is %s',
    async (result) => {
      const app = await setUpRefreshedApp();
      app.adapters.authenticator.setResult(result);

      expect(await app.exportActions.saveUpdatedPasswords()).toBe('cancelled');
      expect(app.adapters.fileSaver.getSavedFiles()).toEqual([]);
    },
  );

  it('authenticates also with the app lock off', async () => {
    const app = await setUpRefreshedApp();
    await app.lockStore.getState().setLockEnabled(false);

    await app.exportActions.saveUpdatedPasswords();

    expect(app.adapters.authenticator.getPromptMessages()).toContain('Save your updated passwords');
  });

  it('does not mark an entry as saved in the browser', async () => {
    const app = await setUpRefreshedApp();

    await app.exportActions.saveUpdatedPasswords();

    expect(getCredential(app, 'Bank').isSavedInBrowser).toBe(false);
  });

  it('writes a file whose import marks the entry as saved in the browser', async () => {
    const app = await setUpRefreshedApp();
    await app.exportActions.saveUpdatedPasswords();

    await importCsv(app, app.adapters.fileSaver.getSavedFiles()[0].text);

    expect(getCredential(app, 'Bank')).toMatchObject({ status: 'done', isSavedInBrowser: true });
  });
});
