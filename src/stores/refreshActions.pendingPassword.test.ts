import '../../test/stores/mockDictionary';
import {
  buildLogin,
  copyNewPassword,
  getCredential,
  getVault,
  groupLogins,
  restartApp,
  setUpApp,
  showNewPassword,
  type TestApp,
} from '../../test/stores/testApp';
import { findInterruptedItem } from '../domain/refresh/nextItem';

const LOGINS = [buildLogin('Bank', 'Summer2024'), buildLogin('Shop', 'Summer2024')];

describe('the pending password', () => {
  it('is the same after a skip and a restart', async () => {
    const app = await setUpApp(LOGINS);
    const shownPassword = await showNewPassword(app, 'Bank');

    await app.credentialActions.skipCredential(getCredential(app, 'Bank'));

    expect(await showNewPassword(await restartApp(app), 'Bank')).toEqual(shownPassword);
  });

  it('does not show when it cannot be saved', async () => {
    const app = await setUpApp(LOGINS);
    app.adapters.storage.failWrites();

    expect(await app.refreshActions.preparePassword(getCredential(app, 'Bank').id)).toBe(false);
    expect(getCredential(app, 'Bank').pendingPassword).toBeNull();
  });

  it.each([
    ['an uncopied', showNewPassword, 32],
    ['a copied', copyNewPassword, 20],
  ])(
    'follows changed settings only if never copied: %s one',
    async (_description, prepare, expectedLength) => {
      const app = await setUpApp(LOGINS);
      await prepare(app, 'Bank');

      await app.generatorStore.getState().updateSettings({ length: 32 });

      expect((await showNewPassword(app, 'Bank')).value).toHaveLength(expectedLength);
    },
  );

  it("is the user's own password after a change of the settings", async () => {
    const app = await setUpApp(LOGINS);
    await app.refreshActions.setOwnPassword(getCredential(app, 'Bank').id, ' my own ');

    await app.generatorStore.getState().updateSettings({ length: 32 });

    expect((await showNewPassword(app, 'Bank')).value).toBe(' my own ');
  });

  it("follows the site's policy and leaves the generator settings unchanged", async () => {
    const app = await setUpApp(LOGINS);

    await app.refreshActions.setPasswordPolicy(getCredential(app, 'Bank').id, { maxLength: 12, symbols: '' });

    expect((await showNewPassword(app, 'Bank')).value).toMatch(/^[A-Za-z0-9]{12}$/);
    expect(getVault(app).generatorSettings.length).toBe(20);
  });

  it('is the copied one for an entry that joins the account afterwards', async () => {
    const app = await setUpApp(LOGINS);
    const copiedPassword = await copyNewPassword(app, 'Bank');

    await groupLogins(app, 'Bank', 'Shop');

    expect(await showNewPassword(app, 'Shop')).toEqual(copiedPassword);
  });
});

describe('copyNewPassword', () => {
  it('makes the queue offer to continue after a restart', async () => {
    const app = await setUpApp(LOGINS);
    await copyNewPassword(app, 'Shop');

    const { queue } = (await restartApp(app)).vaultStore.getState();

    expect(findInterruptedItem(queue)?.credential.name).toBe('Shop');
  });

  it('retains the value in the history after a regeneration', async () => {
    const app = await setUpApp(LOGINS);
    const { value } = await copyNewPassword(app, 'Bank');

    await app.refreshActions.regeneratePassword(getCredential(app, 'Bank').id);

    expect(getCredential(app, 'Bank').history).toMatchObject([{ password: value, kind: 'candidate' }]);
  });

  it.each<[string, (app: TestApp) => unknown]>([
    ['the save fails', (app) => app.adapters.storage.failWrites()],
    [
      'the entry is being deleted',
      (app) => app.credentialActions.deleteCredential(getCredential(app, 'Bank')),
    ],
  ])('copies nothing when %s', async (_description, interfere) => {
    const app = await setUpApp(LOGINS);
    const shownPassword = await showNewPassword(app, 'Bank');
    interfere(app);

    await app.refreshActions.copyNewPassword(getCredential(app, 'Bank').id, shownPassword);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('starts no refresh when it overlaps the mark of the same value', async () => {
    const app = await setUpApp(LOGINS);
    const shownPassword = await copyNewPassword(app, 'Bank');
    const credential = getCredential(app, 'Bank');

    await Promise.all([
      app.refreshActions.markAsUpdated(credential, shownPassword),
      app.refreshActions.copyNewPassword(credential.id, shownPassword),
    ]);

    expect(getCredential(app, 'Bank')).toMatchObject({ status: 'done', pendingPassword: null });
  });
});

describe('setOwnPassword', () => {
  it('fails when the entry is being deleted', async () => {
    const app = await setUpApp(LOGINS);
    const credential = getCredential(app, 'Bank');
    void app.credentialActions.deleteCredential(credential);

    expect(await app.refreshActions.setOwnPassword(credential.id, 'my own')).toBe(false);
  });
});

describe('openSite', () => {
  it('warns when no app opens the URL', async () => {
    const app = await setUpApp();
    app.adapters.urlOpener.setHasBrowser(false);

    await app.refreshActions.openSite('https://bank.example/');

    expect(app.noticeStore.getState().notice?.message).toMatch(/^Couldn’t open the site/);
  });
});
