import '../../test/stores/mockDictionary';
import {
  buildChromeRow,
  copyNewPassword,
  getCredential,
  getItem,
  getVault,
  getWarningCode,
  refreshPassword,
  restartApp,
  setUpApp,
  showNewPassword,
  undoChange,
  type TestApp,
} from '../../test/stores/testApp';
import { isOnlyOnPhone, isRefreshUnfinished } from '../domain/credential/passwords';

let app: TestApp;
let bankId: string;

beforeEach(async () => {
  app = await setUpApp([buildChromeRow('Bank', 'Summer2024'), buildChromeRow('Shop', 'Summer2024')]);
  bankId = getCredential(app, 'Bank').id;
});

describe('preparePassword', () => {
  it('retains the pending password after a skip and a restart', async () => {
    const shownPassword = await showNewPassword(app, 'Bank');

    await app.credentialActions.skipCredentials([getItem(app, 'Bank')]);

    expect(await showNewPassword(await restartApp(app), 'Bank')).toEqual(shownPassword);
  });

  it('publishes no password when the save fails', async () => {
    app.adapters.storage.failWrites();

    expect(await app.refreshActions.preparePassword(bankId)).toBe(false);
    expect(getCredential(app, 'Bank').pendingPassword).toBeNull();
  });

  it.each([
    ['an uncopied', 32, showNewPassword],
    ['a copied', 20, copyNewPassword],
  ])('gives %s password the length %i after the settings change to 32', async (_name, length, prepare) => {
    await prepare(app, 'Bank');

    await app.generatorStore.getState().updateSettings({ length: 32 });

    expect((await showNewPassword(app, 'Bank')).value).toHaveLength(length);
  });

  it('retains an entered password after the settings change', async () => {
    await app.refreshActions.setOwnPassword(bankId, ' my own ');

    await app.generatorStore.getState().updateSettings({ length: 32 });

    expect((await showNewPassword(app, 'Bank')).value).toBe(' my own ');
  });
});

describe('setPasswordPolicy', () => {
  it('generates by the policy and leaves the generator settings unchanged', async () => {
    await app.refreshActions.setPasswordPolicy(bankId, { kind: 'siteRules', maxLength: 12, symbols: '' });

    expect((await showNewPassword(app, 'Bank')).value).toMatch(/^[A-Za-z0-9]{12}$/);
    expect(getVault(app).generatorSettings.length).toBe(20);
  });

  it('returns to the copied password and its policy on undo', async () => {
    const pendingPassword = await copyNewPassword(app, 'Bank');

    await undoChange(await app.refreshActions.setPasswordPolicy(bankId, { kind: 'easyToType' }));

    expect(getCredential(app, 'Bank')).toMatchObject({ pendingPassword, passwordPolicy: null });
  });
});

describe('setOwnPassword', () => {
  it('fails when the credential is being deleted', async () => {
    void app.credentialActions.deleteCredentials([bankId]);

    expect(await app.refreshActions.setOwnPassword(bankId, 'my own')).toBe(false);
  });
});

describe('copyNewPassword', () => {
  it('leaves the refresh unfinished after a restart', async () => {
    await copyNewPassword(app, 'Bank');

    expect(isRefreshUnfinished(getCredential(await restartApp(app), 'Bank'))).toBe(true);
  });

  it('retains the value in the history after a regeneration', async () => {
    const { value } = await copyNewPassword(app, 'Bank');

    await app.refreshActions.regeneratePassword(bankId);

    expect(getCredential(app, 'Bank').history).toMatchObject([{ password: value, kind: 'candidate' }]);
  });

  it.each<[string, () => unknown]>([
    ['the first copy cannot be recorded', () => app.adapters.storage.failWrites()],
    ['the credential is being deleted', () => app.credentialActions.deleteCredentials([bankId])],
  ])('copies nothing when %s', async (_description, interfere) => {
    const shownPassword = await showNewPassword(app, 'Bank');
    interfere();

    await app.refreshActions.copyNewPassword(bankId, shownPassword);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('repeats a copy while saves fail', async () => {
    const copiedPassword = await copyNewPassword(app, 'Bank');
    app.adapters.clipboard.copyFromOtherApp('other text');
    app.adapters.storage.failWrites();

    await app.refreshActions.copyNewPassword(bankId, copiedPassword);

    expect(app.adapters.clipboard.getText()).toBe(copiedPassword.value);
  });

  it('starts no refresh when it overlaps the mark of the same value', async () => {
    const shownPassword = await copyNewPassword(app, 'Bank');

    await Promise.all([
      app.refreshActions.markAsUpdated(bankId, shownPassword.value),
      app.refreshActions.copyNewPassword(bankId, shownPassword),
    ]);

    expect(getCredential(app, 'Bank')).toMatchObject({ status: { kind: 'done' }, pendingPassword: null });
  });
});

describe('markAsUpdated', () => {
  it('stores the shown value while a regeneration is being saved', async () => {
    const { value } = await showNewPassword(app, 'Bank');

    await Promise.all([
      app.refreshActions.regeneratePassword(bankId),
      app.refreshActions.markAsUpdated(bankId, value),
    ]);

    expect(getCredential(app, 'Bank').password).toBe(value);
  });

  it.each([
    [true, 'checked'],
    [false, 'pending'],
  ])('with isOnline %s, is done with the breach state %s', async (isOnline, breachState) => {
    app.adapters.networkMonitor.setOnline(isOnline);

    await refreshPassword(app, 'Bank');

    expect(getCredential(app, 'Bank')).toMatchObject({ status: { kind: 'done' }, checks: { breachState } });
  });

  it('ends the reuse of the other credential', async () => {
    await refreshPassword(app, 'Bank');

    expect(getItem(app, 'Shop').findings.reusedCount).toBe(0);
  });

  it('logs one event with the local date when it is called twice', async () => {
    const password = await refreshPassword(app, 'Bank');

    await app.refreshActions.markAsUpdated(bankId, password);

    expect(getVault(app).events).toMatchObject([{ action: 'updated', localDate: '2027-01-10' }]);
  });

  it.each([true, false])('records isSavedInBrowser %s', async (isSavedInBrowser) => {
    await app.refreshActions.markAsUpdated(bankId, 'wexqoz-4dibfu-Rynhak', { isSavedInBrowser });

    expect(isOnlyOnPhone(getCredential(app, 'Bank'))).toBe(!isSavedInBrowser);
  });

  it('changes nothing and warns when the save fails', async () => {
    const { value } = await copyNewPassword(app, 'Bank');
    const vault = getVault(app);
    app.adapters.storage.failWrites();

    await app.refreshActions.markAsUpdated(bankId, value);

    expect(getVault(app)).toBe(vault);
    expect(getWarningCode(app)).toBe('saveFailed');
  });

  it('returns to the copied password, without the event, on undo', async () => {
    const { value } = await copyNewPassword(app, 'Bank');
    const credential = getCredential(app, 'Bank');

    await undoChange(await app.refreshActions.markAsUpdated(bankId, value));

    expect(getCredential(app, 'Bank')).toEqual(credential);
    expect(getVault(app).events).toEqual([]);
  });
});

describe('openSite', () => {
  it('warns when no app opens the URL', async () => {
    app.adapters.urlOpener.setHasBrowser(false);

    await app.refreshActions.openSite('https://bank.example/');

    expect(getWarningCode(app)).toBe('openSiteFailed');
  });
});
