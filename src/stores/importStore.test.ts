import '../../test/stores/mockDictionary';
import {
  buildChromeRow,
  chooseCsv,
  formatChromeExport,
  getCredential,
  getVault,
  getWarningCode,
  importChromeRows,
  refreshPassword,
  restartApp,
  setUpApp,
  type TestApp,
} from '../../test/stores/testApp';
import { MAX_CSV_BYTE_COUNT, MAX_ZIP_BYTE_COUNT } from '../domain/import/importLimits';
import type { ImportPreview } from './importStore';

const BANK = buildChromeRow('Bank', 'Summer2024');
const SHOP = buildChromeRow('Shop', 'password1');
const VALID_FILE = { name: 'Passwords.csv', content: formatChromeExport([SHOP]) };

const listNames = ({ vaultStore }: TestApp): string[] =>
  vaultStore
    .getState()
    .queue.map(({ displayName }) => displayName)
    .sort();

const getPreview = ({ importStore }: TestApp): ImportPreview => importStore.getState().step as ImportPreview;

const listOutcomeKinds = (app: TestApp): string[] =>
  getPreview(app).simulation.outcomes.map(({ kind }) => kind);

async function offerUndoOfSkip(app: TestApp): Promise<void> {
  const result = await app.credentialActions.skipCredentials(app.vaultStore.getState().queue);
  if (result.kind !== 'saved') throw new Error(`Expected a saved change, received ${result.kind}`);
  app.noticeStore.getState().showNotice({ kind: 'undoable', message: 'Skipped', undo: result.undo });
}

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

    expect(getWarningCode(app)).toBe('temporaryFileRemains');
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

  it('simulates the import and stores nothing', async () => {
    const app = await setUpApp([BANK]);

    await chooseCsv(app, formatChromeExport([BANK, SHOP]));

    expect(listOutcomeKinds(app)).toEqual(['unchanged', 'added']);
    expect(listNames(app)).toEqual(['Bank']);
  });

  it('withdraws an earlier undo, which would outdate the preview', async () => {
    const app = await setUpApp([BANK]);
    await offerUndoOfSkip(app);

    await chooseCsv(app, VALID_FILE.content);

    expect(app.noticeStore.getState().notices).toEqual([]);
  });

  it("recognizes the app's own file of release 1 by its name", async () => {
    const app = await setUpApp();
    app.adapters.filePicker.setNextFile({ ...VALID_FILE, name: 'Updated passwords 2027-01-09.csv' });

    await app.importStore.getState().chooseFile();

    expect(getPreview(app).parsedExport.isOwnFile).toBe(true);
  });
});

describe('changeChoices', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await setUpApp([BANK]);
    await chooseCsv(app, formatChromeExport([BANK]));
  });

  it('simulates the import again for another mode', () => {
    app.importStore.getState().changeChoices({ mode: 'replace' });

    expect(listOutcomeKinds(app)).toEqual(['added']);
  });

  it.each([{ chosenRowNumbers: new Set([2]) }, { setsMissingAside: true }])(
    'retains the simulation for %j',
    (changes) => {
      const { simulation } = getPreview(app);

      app.importStore.getState().changeChoices(changes);

      expect(getPreview(app).simulation).toBe(simulation);
    },
  );

  it('has no effect while the import is being saved', async () => {
    const save = app.importStore.getState().confirmImport();

    app.importStore.getState().changeChoices({ mode: 'replace' });
    await save;

    expect(getPreview(app).choices.mode).toBe('merge');
  });
});

describe('confirmImport', () => {
  it.each([
    [{ mode: 'merge' }, ['Bank', 'Mail', 'Shop']],
    [{ mode: 'replace' }, ['Bank', 'Shop']],
    [{ mode: 'replace', removesIrreplaceable: true }, ['Shop']],
  ] as const)('with %j and a refreshed Bank, leaves %j', async (choices, expectedNames) => {
    const app = await setUpApp([BANK, buildChromeRow('Mail', 'a')]);
    await refreshPassword(app, 'Bank');

    await importChromeRows(app, [SHOP], choices);

    expect(listNames(app)).toEqual(expectedNames);
  });

  it('retains the preview when the save fails', async () => {
    const app = await setUpApp();
    app.adapters.storage.failWrites();

    await importChromeRows(app, [SHOP]);

    expect(app.importStore.getState()).toMatchObject({ saveState: 'failed', step: { kind: 'preview' } });
  });

  it('leaves the simulation as it was before the save', async () => {
    const app = await setUpApp();

    await importChromeRows(app, [SHOP]);

    expect(listOutcomeKinds(app)).toEqual(['added']);
  });

  it('applies chosenRowNumbers, which the simulation omits', async () => {
    const app = await setUpApp([BANK]);
    await refreshPassword(app, 'Bank');

    await importChromeRows(app, [BANK], { chosenRowNumbers: new Set([2]) });

    expect(getCredential(app, 'Bank').password).toBe(BANK.password);
  });

  it("records the app's own file as a saved one, which the user may keep", async () => {
    const app = await setUpApp();
    app.adapters.filePicker.setNextFile({ ...VALID_FILE, name: 'Updated passwords 2027-01-09.csv' });
    await app.importStore.getState().chooseFile();

    await app.importStore.getState().confirmImport();

    expect(getVault(app).plaintextFiles).toMatchObject([{ kind: 'saved' }]);
  });

  it('imports once when it is called twice', async () => {
    const app = await setUpApp();
    await chooseCsv(app, VALID_FILE.content);
    const { confirmImport } = app.importStore.getState();

    const results = await Promise.all([confirmImport(), confirmImport()]);

    expect(results.map(({ kind }) => kind)).toEqual(['saved', 'failed']);
  });

  it('stores nothing when the preview is discarded before the save starts', async () => {
    const app = await setUpApp();
    await chooseCsv(app, VALID_FILE.content);
    const save = app.importStore.getState().confirmImport();

    app.importStore.getState().discardImport();
    await save;

    expect(getVault(app).credentials).toEqual([]);
  });
});
