import '../../test/stores/mockDictionary';
import { encodeText, parseExport, SAFARI_HEADER } from '../../test/fixtures/exportFiles';
import {
  advanceTime,
  buildChromeRow,
  formatChromeExport,
  getCredential,
  getVault,
  importCsv,
  importChromeRows,
  refreshPassword,
  restartApp,
  setUpApp,
  undoChange,
  type TestApp,
} from '../../test/stores/testApp';
import { isOutOfDateInBrowser } from '../domain/credential/passwords';
import { listOutOfDateSources } from '../domain/export/checklist';

const ROWS = [buildChromeRow('Bank', 'Summer2024'), buildChromeRow('Shop', 'password1')];
const EXPORT_URI = 'content://downloads/document/1';

async function setUpRefreshedApp(): Promise<TestApp> {
  const app = await setUpApp(ROWS);
  await refreshPassword(app, 'Bank');
  return app;
}

const isOnChecklist = (app: TestApp, name: string) => isOutOfDateInBrowser(getCredential(app, name));
const confirmBrowserImport = (app: TestApp) =>
  app.exportActions.confirmBrowserImport(getVault(app).browserFile);

describe('savePasswordFile', () => {
  it('writes only the refreshed credentials', async () => {
    const app = await setUpRefreshedApp();

    await app.exportActions.savePasswordFile('chrome');

    const [{ text }] = app.adapters.fileSaver.getSavedFiles();
    expect(parseExport(encodeText(text)).rows).toMatchObject([
      { password: getCredential(app, 'Bank').password },
    ]);
  });

  it('adds a reminder with the dated name of the file', async () => {
    const app = await setUpRefreshedApp();

    await app.exportActions.savePasswordFile('apple');

    expect(getVault(app).plaintextFiles[0]).toMatchObject({
      kind: 'saved',
      name: 'Updated passwords 2027-01-10.csv',
    });
  });

  it.each(['cancelled', 'failed'] as const)('stores nothing when the save is %s', async (result) => {
    const app = await setUpRefreshedApp();
    app.adapters.fileSaver.setResult(result);

    await app.exportActions.savePasswordFile('chrome');

    expect(getVault(app)).toMatchObject({ browserFile: null, plaintextFiles: [{ kind: 'imported' }] });
  });

  it.each(['cancelled', 'failed'] as const)(
    'writes nothing when the authentication is %s',
    async (result) => {
      const app = await setUpRefreshedApp();
      app.adapters.authenticator.setResult(result);

      await app.exportActions.savePasswordFile('chrome');

      expect(app.adapters.fileSaver.getSavedFiles()).toEqual([]);
    },
  );

  it('authenticates also with the app lock off', async () => {
    const app = await setUpRefreshedApp();
    await app.lockStore.getState().setLockEnabled(false);

    await app.exportActions.savePasswordFile('chrome');

    expect(app.adapters.authenticator.getPromptMessages()).toContain('Save your updated passwords');
  });

  it('leaves the credential on the checklist', async () => {
    const app = await setUpRefreshedApp();

    await app.exportActions.savePasswordFile('chrome');

    expect(isOnChecklist(app, 'Bank')).toBe(true);
  });
});

describe('setSavedInBrowser', () => {
  it('is reversed by a later export with the old password', async () => {
    const app = await setUpRefreshedApp();
    await app.exportActions.setSavedInBrowser(getCredential(app, 'Bank').id, true);

    await importChromeRows(app, ROWS);

    expect(isOnChecklist(app, 'Bank')).toBe(true);
  });
});

describe('confirmBrowserImport', () => {
  it('confirms the rows of a file that was saved before a restart', async () => {
    const app = await setUpRefreshedApp();
    await app.exportActions.savePasswordFile('chrome');
    const restartedApp = await restartApp(app);

    await confirmBrowserImport(restartedApp);

    expect(isOnChecklist(restartedApp, 'Bank')).toBe(false);
  });

  it.each(['Bank', 'Shop'])('does not confirm %s when it was refreshed after the save', async (name) => {
    const app = await setUpRefreshedApp();
    await app.exportActions.savePasswordFile('chrome');
    await advanceTime(app, 1_000);
    await refreshPassword(app, name);

    await confirmBrowserImport(app);

    expect(isOnChecklist(app, name)).toBe(true);
  });

  it('leaves the other browser out of date', async () => {
    const app = await setUpRefreshedApp();
    await importCsv(app, `${SAFARI_HEADER}\nBank,https://bank.example/,sam.k,Summer2024,,`);
    await app.exportActions.savePasswordFile('chrome');

    await confirmBrowserImport(app);

    expect(listOutOfDateSources(getCredential(app, 'Bank'))).toEqual(['safari']);
  });

  it('can be undone', async () => {
    const app = await setUpRefreshedApp();
    await app.exportActions.savePasswordFile('chrome');

    await undoChange(await confirmBrowserImport(app));

    expect(isOnChecklist(app, 'Bank')).toBe(true);
  });
});

describe('the reminder for an imported file', () => {
  async function importUserFile(): Promise<TestApp> {
    const app = await setUpApp();
    app.adapters.filePicker.setNextFile({
      name: 'Export.csv',
      uri: EXPORT_URI,
      content: formatChromeExport(ROWS),
    });
    await app.importStore.getState().chooseFile();
    await app.importStore.getState().confirmImport();
    return app;
  }

  it('survives a restart', async () => {
    const app = await restartApp(await importUserFile());

    expect(getVault(app).plaintextFiles).toEqual([{ kind: 'imported', name: 'Export.csv', uri: EXPORT_URI }]);
  });

  it('is not repeated by a second import of the file', async () => {
    const app = await setUpApp(ROWS);

    await importChromeRows(app, ROWS);

    expect(getVault(app).plaintextFiles).toHaveLength(1);
  });

  it('ends when the file is deleted', async () => {
    const app = await importUserFile();

    await app.exportActions.deleteFile(getVault(app).plaintextFiles[0]);

    expect(getVault(app).plaintextFiles).toEqual([]);
  });

  it('stays when the deletion fails', async () => {
    const app = await importUserFile();
    app.adapters.filePicker.failDeletion();

    await app.exportActions.deleteFile(getVault(app).plaintextFiles[0]);

    expect(getVault(app).plaintextFiles).toHaveLength(1);
  });

  it('returns when its dismissal is undone', async () => {
    const app = await importUserFile();

    await undoChange(await app.exportActions.dismissFileReminder(getVault(app).plaintextFiles[0]));

    expect(getVault(app).plaintextFiles).toHaveLength(1);
  });
});
