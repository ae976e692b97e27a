import '../../test/stores/mockDictionary';
import * as fc from 'fast-check';
import {
  advanceTime,
  buildChromeRow,
  chooseCsv,
  copyNewPassword,
  formatChromeExport,
  getCredential,
  getVault,
  importChromeRows,
  PLATFORMS,
  refreshPassword,
  restartApp,
  setUpApp,
  showNewPassword,
  undoChange,
  waitForMicrotasks,
  type TestApp,
} from '../../test/stores/testApp';
import { EMPTY_VAULT } from '../domain/vault/vault';

const BANK = { ...buildChromeRow('Northbank', 'Summer2024'), note: 'Recovery code 4471-9920' };
const ROWS = [BANK, buildChromeRow('Shop', 'password1')];
const NO_DATA = {
  key: null,
  storedEntries: {},
  temporaryFiles: [],
  clipboardText: '',
  vault: EMPTY_VAULT,
  recoveryFileText: null,
  notices: [],
};

function getRemainingData(app: TestApp) {
  const { clipboard, filePicker, keyStore, recoveryFile, storage } = app.adapters;
  return {
    key: keyStore.getStoredKey(),
    storedEntries: storage.getEntries(),
    temporaryFiles: filePicker.getTemporaryFileNames(),
    clipboardText: clipboard.getText(),
    vault: getVault(app),
    recoveryFileText: recoveryFile.getText(),
    notices: app.noticeStore.getState().notices,
  };
}

const deleteShop = (app: TestApp) => app.credentialActions.deleteCredentials([getCredential(app, 'Shop').id]);

/** Each function prepares an operation and returns the function that starts it. */
const OPERATIONS: Record<string, (app: TestApp) => Promise<() => Promise<unknown>>> = {
  'an audit': async (app) => () => app.auditStore.getState().rerunAudit(),
  'a file read': async (app) => () => chooseCsv(app, formatChromeExport(ROWS)),
  'a generator copy': async (app) => () => app.generatorStore.getState().copyPassword(),
  'a settings change': async (app) => () => app.generatorStore.getState().updateSettings({ length: 24 }),
  'a delete': async (app) => () => deleteShop(app),
  async 'an import with its pattern check'(app) {
    await chooseCsv(app, formatChromeExport([buildChromeRow('Mail', 'Password123!')]));
    return () => app.importStore.getState().confirmImport();
  },
  async 'a copy'(app) {
    const shownPassword = await showNewPassword(app, 'Shop');
    return () => app.refreshActions.copyNewPassword(getCredential(app, 'Shop').id, shownPassword);
  },
  async 'a mark'(app) {
    const shownPassword = await copyNewPassword(app, 'Shop');
    return () => app.refreshActions.markAsUpdated(getCredential(app, 'Shop').id, shownPassword.value);
  },
  async 'an undo'(app) {
    const result = await deleteShop(app);
    return () => undoChange(result);
  },
};

describe.each(PLATFORMS)('the stored bytes on %s', (platform) => {
  it('contain no password, name, username, URL or note after use', async () => {
    const app = await setUpApp(ROWS, platform);
    const newPassword = await refreshPassword(app, 'Northbank');
    const generatedPassword = app.generatorStore.getState().password;
    await app.generatorStore.getState().copyPassword();
    const secrets = [...Object.values(BANK), newPassword, generatedPassword];

    const entries = {
      ...app.adapters.storage.getEntries(),
      file: JSON.parse(app.adapters.recoveryFile.getText()).data,
    };
    const decodedRows = Object.values(entries).map((row) => Buffer.from(row, 'base64').toString('latin1'));
    const storedText = JSON.stringify(entries) + decodedRows.join();

    expect(decodedRows.length).toBeGreaterThan(1);
    expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
  });
});

describe.each(PLATFORMS)('deleteAllData on %s', (platform) => {
  it('leaves nothing, also after a restart', async () => {
    const app = await setUpApp(ROWS, platform);
    await refreshPassword(app, 'Shop');

    expect(await app.appActions.deleteAllData()).toBe(true);
    expect(getRemainingData(await restartApp(app))).toEqual(NO_DATA);
  });

  it.each(Object.keys(OPERATIONS))('leaves nothing at any point of %s', async (operationName) => {
    const property = fc.asyncProperty(fc.nat(200), async (microtaskCount) => {
      const app = await setUpApp(ROWS, platform);
      const startOperation = await OPERATIONS[operationName](app);
      const operation = startOperation();
      await waitForMicrotasks(microtaskCount);

      await app.appActions.deleteAllData();
      await operation;
      await advanceTime(app, 2_000);

      expect(getRemainingData(app)).toEqual(NO_DATA);
    });

    await fc.assert(property, { seed: 1, numRuns: 30, examples: [[0], [1], [5], [10], [20]] });
  });

  it('ignores the responses of an audit that arrive later', async () => {
    const app = await setUpApp([], platform);
    app.adapters.breachSource.holdResponses();
    await importChromeRows(app, ROWS);

    await app.appActions.deleteAllData();
    app.adapters.breachSource.releaseResponses();
    await advanceTime(app, 60_000);

    expect(getRemainingData(app)).toEqual(NO_DATA);
    expect(app.auditStore.getState().phase).toBe('idle');
  });

  it('leaves no cached response', async () => {
    const app = await setUpApp([BANK], platform);

    await app.appActions.deleteAllData();
    await importChromeRows(app, [BANK]);

    expect(app.adapters.breachSource.getRequestedPrefixes()).toHaveLength(2);
  });

  it('drops a previewed file', async () => {
    const app = await setUpApp(ROWS, platform);
    await chooseCsv(app, formatChromeExport(ROWS));

    await app.appActions.deleteAllData();

    expect(app.importStore.getState().step).toEqual({ kind: 'idle' });
  });

  it('invalidates an earlier undo', async () => {
    const app = await setUpApp(ROWS, platform);
    const undo = await OPERATIONS['an undo'](app);
    await app.appActions.deleteAllData();

    await undo();

    expect(getRemainingData(app)).toEqual(NO_DATA);
  });

  it.each<[string, (app: TestApp) => void]>([
    ['the key', ({ adapters }) => adapters.keyStore.failWrites()],
    ['the stored rows', ({ adapters }) => adapters.storage.failWrites()],
    ['the recovery file', ({ adapters }) => adapters.recoveryFile.failWrites()],
    ['the copied password', ({ adapters }) => adapters.clipboard.failWrites()],
    ['a temporary file', ({ adapters }) => adapters.filePicker.failDeletion()],
  ])('fails when it cannot delete %s', async (_description, injectFailure) => {
    const app = await setUpApp(ROWS, platform);
    await copyNewPassword(app, 'Shop');
    injectFailure(app);

    expect(await app.appActions.deleteAllData()).toBe(false);
  });

  it('opens the app after erasing unreadable data', async () => {
    const previousApp = await setUpApp(ROWS, platform);
    await previousApp.adapters.keyStore.deleteKey();
    const app = await restartApp(previousApp);

    await app.appActions.deleteAllData();

    expect(app.vaultStore.getState().loadState).toBe('loaded');
    expect(app.lockStore.getState().lockStatus).toBe('unlocked');
  });

  it('publishes unfinishedErase and no data when the rows cannot be removed', async () => {
    const app = await setUpApp(ROWS, platform);
    app.adapters.storage.failWrites();

    await app.appActions.deleteAllData();

    expect(app.vaultStore.getState()).toMatchObject({ loadState: 'unfinishedErase', vault: EMPTY_VAULT });
  });

  it('is finished by the next launch after it failed', async () => {
    const app = await setUpApp(ROWS, platform);
    await refreshPassword(app, 'Shop');
    app.adapters.storage.failWrites();
    await app.appActions.deleteAllData();

    expect(getRemainingData(await restartApp(app))).toEqual(NO_DATA);
  });
});
