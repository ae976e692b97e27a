import '../../test/stores/mockDictionary';
import {
  advanceTime,
  buildLogin,
  chooseCsv,
  copyNewPassword,
  formatLogins,
  getCredential,
  getUndo,
  getVault,
  groupLogins,
  importLogins,
  refreshPassword,
  restartApp,
  setUpApp,
  type TestApp,
} from '../../test/stores/testApp';
import { MAX_CSV_BYTE_COUNT, MAX_ZIP_BYTE_COUNT } from '../domain/import/importLimits';

const BANK = buildLogin('Bank', 'Summer2024');
const BANK_APP = buildLogin('App.Bank', 'Summer2024');
const SHOP = buildLogin('Shop', 'password1');
const VALID_FILE = { name: 'Passwords.csv', content: formatLogins([SHOP]) };

const listNames = (app: TestApp): string[] =>
  getVault(app)
    .credentials.map(({ name }) => name)
    .sort();

describe("the picker's copy", () => {
  it.each([
    ['a preview', VALID_FILE],
    ['an unrecognised file', { name: 'a.csv', content: 'a,b\n1,2' }],
    ['an unreadable file', { ...VALID_FILE, isUnreadable: true }],
    ['an oversized file', { ...VALID_FILE, byteCount: MAX_CSV_BYTE_COUNT + 1 }],
  ])('is deleted after %s', async (_description, file) => {
    const { adapters, importStore } = await setUpApp();
    adapters.filePicker.setNextFile(file);

    await importStore.getState().chooseFile();

    expect(adapters.filePicker.getTemporaryFileNames()).toEqual([]);
  });

  it.each<[string, (app: TestApp) => Promise<unknown>]>([
    ['a cancelled pick', (app) => app.importStore.getState().chooseFile()],
    ['a restart', restartApp],
  ])('from an earlier pick is deleted after %s', async (_description, runOperation) => {
    const app = await setUpApp();
    app.adapters.filePicker.setNextFile(VALID_FILE);
    await app.adapters.filePicker.pickFile();

    await runOperation(app);

    expect(app.adapters.filePicker.getTemporaryFileNames()).toEqual([]);
  });

  it('is deleted, with no preview, when the import is discarded during the read', async () => {
    const app = await setUpApp();
    const read = chooseCsv(app, VALID_FILE.content);

    app.importStore.getState().discardImport();
    await read;

    expect(app.importStore.getState().step).toEqual({ kind: 'idle' });
    expect(app.adapters.filePicker.getTemporaryFileNames()).toEqual([]);
  });

  it('causes a warning when it cannot be deleted', async () => {
    const app = await setUpApp();
    app.adapters.filePicker.failDeletion();

    await chooseCsv(app, VALID_FILE.content);

    expect(app.noticeStore.getState().notice?.message).toMatch(/temporary copy/);
  });
});

describe('chooseFile', () => {
  it.each([
    ['Passwords.csv', MAX_CSV_BYTE_COUNT + 1, 'csvTooLarge'],
    ['Export.zip', MAX_ZIP_BYTE_COUNT + 1, 'zipTooLarge'],
  ])('refuses %s of %i bytes without a read or a write', async (name, byteCount, kind) => {
    const { adapters, importStore } = await setUpApp([BANK]);
    const storedEntries = adapters.storage.getEntries();
    const readCount = adapters.filePicker.getReadCount();
    adapters.filePicker.setNextFile({ ...VALID_FILE, name, byteCount });

    await importStore.getState().chooseFile();

    expect(importStore.getState().step).toEqual({ kind: 'refused', error: { kind } });
    expect(adapters.filePicker.getReadCount()).toBe(readCount);
    expect(adapters.storage.getEntries()).toEqual(storedEntries);
  });

  it('previews the matches and stores nothing', async () => {
    const app = await setUpApp([BANK]);

    await chooseCsv(app, formatLogins([BANK, SHOP]));

    expect(app.importStore.getState().step).toMatchObject({ matches: [{ kind: 'unchanged', name: 'Bank' }] });
    expect(listNames(app)).toEqual(['Bank']);
  });
});

describe('confirmImport', () => {
  it.each([
    ['merge', ['App.Bank', 'Bank', 'Mail', 'News', 'Shop']],
    ['replaceSaved', ['App.Bank', 'Bank', 'Shop']],
    ['replaceAll', ['Shop']],
  ] as const)('with %s, one refreshed and one copied entry, leaves %j', async (mode, expectedNames) => {
    const app = await setUpApp([BANK, BANK_APP, buildLogin('Mail', 'a'), buildLogin('News', 'b')]);
    await refreshPassword(app, 'Bank');
    await copyNewPassword(app, 'App.Bank');

    await importLogins(app, [SHOP], mode);

    expect(listNames(app)).toEqual(expectedNames);
  });

  it('retains the preview when the save fails', async () => {
    const app = await setUpApp();
    app.adapters.storage.failWrites();

    await importLogins(app, [SHOP]);

    expect(app.importStore.getState()).toMatchObject({ saveState: 'failed', step: { kind: 'preview' } });
  });

  it('retains a refreshed password when the old file is merged', async () => {
    const app = await setUpApp([BANK]);
    const password = await refreshPassword(app, 'Bank');

    await importLogins(app, [BANK]);

    expect(getVault(app).credentials).toMatchObject([{ password, status: 'done', isSavedInBrowser: false }]);
  });

  it('adds no entry when the old file is merged after an edit of the URL', async () => {
    const app = await setUpApp([BANK]);
    await advanceTime(app, 1_000);
    await app.credentialActions.editCredential(getCredential(app, 'Bank').id, {
      ...BANK,
      url: 'new.example',
    });

    await importLogins(app, [BANK]);

    expect(getVault(app).credentials).toMatchObject([{ host: 'new.example' }]);
  });

  it("logs one event when it completes an account group's refresh", async () => {
    const app = await setUpApp([BANK, BANK_APP]);
    await groupLogins(app, 'Bank', 'App.Bank');
    const { value: password } = await copyNewPassword(app, 'Bank');

    await importLogins(app, [
      { ...BANK, password },
      { ...BANK_APP, password },
    ]);

    expect(getVault(app)).toMatchObject({
      credentials: [
        { password, status: 'done' },
        { password, status: 'done' },
      ],
      events: [{ action: 'updated' }],
    });
  });

  it('invalidates an earlier undo', async () => {
    const app = await setUpApp([BANK]);
    await app.credentialActions.deleteCredential(getCredential(app, 'Bank'));
    const undo = getUndo(app);
    await importLogins(app, [BANK]);

    await undo();

    expect(listNames(app)).toEqual(['Bank']);
  });
});
