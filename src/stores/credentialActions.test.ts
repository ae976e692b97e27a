import '../../test/stores/mockDictionary';
import {
  buildChromeRow,
  chooseCsv,
  copyNewPassword,
  formatChromeExport,
  getCredential,
  getItem,
  getVault,
  importChromeRows,
  refreshPassword,
  restartApp,
  setUpApp,
  showNewPassword,
  undoChange,
  waitUntilIdle,
} from '../../test/stores/testApp';
import { applyBreachResults } from '../domain/audit/checkResults';
import { isRefreshUnfinished, listPasswords } from '../domain/credential/passwords';
import { getSavedLoginKey } from '../domain/credential/savedLogins';

const STRONG_PASSWORD = 'tK7$wq2Rm#xH9vLe';
const BANK = buildChromeRow('Bank', 'Summer2024');
const MOBILE_BANK = buildChromeRow('Mobile', 'Summer2024');
const SHOP = buildChromeRow('Shop', STRONG_PASSWORD);

const getId = (app, name) => getCredential(app, name).id;
const combineBanks = (app) =>
  app.credentialActions.confirmAccount(getId(app, 'Bank'), [getId(app, 'Mobile')]);

function getStoredState(app) {
  const { credentials, events } = getVault(app);
  return { credentials: [...credentials].sort((left, right) => (left.id < right.id ? -1 : 1)), events };
}

function recordBreach(app, password) {
  return app.vaultStore.getState().updateVault((vault) => ({
    ...vault,
    credentials: applyBreachResults(
      vault.credentials,
      [{ password, kind: 'checked', count: 52 }],
      '2028-01-01T00:00:00.000Z',
    ),
  }));
}

describe.each([
  ['skip', (app, item) => app.credentialActions.skipCredentials([item])],
  ['keep', (app, item) => app.credentialActions.keepCredential(item)],
  ['keep strong', (app) => app.credentialActions.keepStrongCredentials()],
  [
    'set aside',
    (app, { credential }) => app.credentialActions.setCredentialsAside([credential.id], 'siteGone'),
  ],
  ['mark as key', (app, { credential }) => app.credentialActions.setImportance([credential.id], 'key')],
  ['delete', (app, { credential }) => app.credentialActions.deleteCredentials([credential.id])],
  [
    'combine',
    (app, { credential }, otherId) => app.credentialActions.confirmAccount(credential.id, [otherId]),
  ],
])('the action %s', (_name, runAction) => {
  async function setUpAction() {
    const app = await setUpApp([BANK, MOBILE_BANK, SHOP]);
    const actionArguments = [app, getItem(app, 'Bank'), getId(app, 'Mobile')];
    return { app, stateBefore: getStoredState(app), performAction: () => runAction(...actionArguments) };
  }

  it('survives a restart', async () => {
    const { app, performAction } = await setUpAction();
    await performAction();

    expect(getStoredState(await restartApp(app))).toEqual(getStoredState(app));
  });

  it('changes nothing when it is repeated', async () => {
    const { performAction } = await setUpAction();

    expect(await Promise.all([performAction(), performAction()])).toMatchObject([
      { kind: 'saved' },
      { kind: 'unchanged' },
    ]);
  });

  it('is reverted by its undo, with its events', async () => {
    const { app, stateBefore, performAction } = await setUpAction();

    await undoChange(await performAction());

    expect(getStoredState(app)).toEqual(stateBefore);
  });

  it('changes nothing when the save fails', async () => {
    const { app, stateBefore, performAction } = await setUpAction();
    app.adapters.storage.failWrites();

    expect([await performAction(), getStoredState(app)]).toEqual([{ kind: 'failed' }, stateBefore]);
  });
});

describe('keeping', () => {
  it('accepts the risks that are known', async () => {
    const app = await setUpApp([BANK, MOBILE_BANK]);

    await app.credentialActions.keepCredential(getItem(app, 'Bank'));

    expect(getItem(app, 'Bank').status).toBe('done');
  });

  it('does not accept a breach that is found after the tap', async () => {
    const app = await setUpApp([SHOP]);
    const item = getItem(app, 'Shop');

    await Promise.all([recordBreach(app, STRONG_PASSWORD), app.credentialActions.keepCredential(item)]);

    expect(getItem(app, 'Shop').reopeningRisks).toEqual(['breached']);
  });

  it('leaves a strong credential with a copied password in mid-refresh', async () => {
    const app = await setUpApp([SHOP]);
    await copyNewPassword(app, 'Shop');

    await app.credentialActions.keepStrongCredentials();

    expect(isRefreshUnfinished(getCredential(app, 'Shop'))).toBe(true);
  });
});

it('does not skip a refreshed credential', async () => {
  const app = await setUpApp([BANK]);
  await refreshPassword(app, 'Bank');

  expect(await app.credentialActions.skipCredentials([getItem(app, 'Bank')])).toEqual({ kind: 'unchanged' });
});

it('moves an edited saved login to its own credential when it is another account', async () => {
  const app = await setUpApp([BANK, MOBILE_BANK]);
  await combineBanks(app);
  const { id, savedLogins } = getCredential(app, 'Bank');

  await app.credentialActions.editSavedLogin(
    id,
    getSavedLoginKey(savedLogins[1]),
    { name: 'Club', url: ' club.example ', username: 'kim' },
    { isOtherAccount: true },
  );

  expect(getItem(app, 'Club').credential.savedLogins).toMatchObject([
    { url: MOBILE_BANK.url, edit: { url: 'club.example', host: 'club.example' } },
  ]);
});

describe('an undo', () => {
  it('does not hide a breach that was found since a reopening', async () => {
    const app = await setUpApp([BANK]);
    const password = await refreshPassword(app, 'Bank');
    const reopening = await app.credentialActions.reopenCredential(getId(app, 'Bank'));
    await recordBreach(app, password);

    await undoChange(reopening);

    expect(getItem(app, 'Bank')).toMatchObject({ status: 'todo', reopeningRisks: ['breached'] });
  });

  it('does not hide a breach that was found since a deletion', async () => {
    const app = await setUpApp([BANK, MOBILE_BANK]);
    const deletion = await app.credentialActions.deleteCredentials([getId(app, 'Bank')]);
    await recordBreach(app, BANK.password);

    await undoChange(deletion);

    expect(getItem(app, 'Bank').findings.breachCount).toBe(52);
  });

  it('of a deletion leaves one credential when a merge has added its row again', async () => {
    const app = await setUpApp([BANK]);
    const password = await refreshPassword(app, 'Bank');
    const deletion = await app.credentialActions.deleteCredentials([getId(app, 'Bank')]);
    await chooseCsv(app, formatChromeExport([BANK]));
    await app.importStore.getState().confirmImport();

    await undoChange(deletion);

    expect(getVault(app).credentials.map(listPasswords)).toEqual([[password, BANK.password]]);
  });

  it('of Mark as Updated leaves the marked password pending and copied', async () => {
    const app = await setUpApp([BANK]);
    const { value } = await showNewPassword(app, 'Bank');

    await undoChange(await app.refreshActions.markAsUpdated(getId(app, 'Bank'), value));

    expect(getCredential(app, 'Bank')).toMatchObject({
      password: BANK.password,
      pendingPassword: { value, isCopied: true },
      history: [],
    });
  });

  it('of Mark as Updated retains a password that was entered for it', async () => {
    const app = await setUpApp([BANK]);

    await undoChange(await app.refreshActions.markAsUpdated(getId(app, 'Bank'), 'entered'));

    expect(getCredential(app, 'Bank').history).toMatchObject([{ password: 'entered', kind: 'candidate' }]);
  });

  it('of a combination gives each credential its own pending password back', async () => {
    const app = await setUpApp([BANK, MOBILE_BANK]);
    await showNewPassword(app, 'Bank');
    await copyNewPassword(app, 'Mobile');
    const stateBefore = getStoredState(app);

    await undoChange(await combineBanks(app));

    expect(getStoredState(app)).toEqual(stateBefore);
  });

  it('of a combination retains a copied password that Regenerate has displaced since', async () => {
    const app = await setUpApp([BANK, SHOP]);
    const { value } = await copyNewPassword(app, 'Bank');
    const combination = await app.credentialActions.confirmAccount(getId(app, 'Bank'), [getId(app, 'Shop')]);
    await app.refreshActions.regeneratePassword(getId(app, 'Bank'));

    await undoChange(combination);

    expect(getCredential(app, 'Bank').history).toMatchObject([{ password: value, kind: 'candidate' }]);
  });

  it('of a restore leaves no pending password that equals the current one', async () => {
    const app = await setUpApp([BANK]);
    const password = await refreshPassword(app, 'Bank');
    const restore = await app.credentialActions.restorePassword(getId(app, 'Bank'), BANK.password);
    await app.refreshActions.setOwnPassword(getId(app, 'Bank'), password);

    await undoChange(restore);

    expect(getCredential(app, 'Bank')).toMatchObject({ password, pendingPassword: null });
  });

  it('of a separation retains the password that the separated credential has copied', async () => {
    const app = await setUpApp([BANK, MOBILE_BANK]);
    await combineBanks(app);
    const { id, savedLogins } = getCredential(app, 'Bank');
    const separation = await app.credentialActions.separateSavedLogin(id, getSavedLoginKey(savedLogins[1]));
    const pendingPassword = await copyNewPassword(app, 'Mobile');

    await undoChange(separation);

    expect(getVault(app).credentials).toMatchObject([{ pendingPassword, savedLogins }]);
  });

  it('of Replace all brings back the removed credentials', async () => {
    const app = await setUpApp([BANK, MOBILE_BANK]);
    await refreshPassword(app, 'Bank');
    const stateBefore = getStoredState(app);

    await undoChange(
      await importChromeRows(app, [BANK, SHOP], { mode: 'replace', removesIrreplaceable: true }),
    );

    expect(getStoredState(app)).toEqual(stateBefore);
  });

  it('changes nothing once the credential has another password', async () => {
    const app = await setUpApp([BANK]);
    const skip = await app.credentialActions.skipCredentials([getItem(app, 'Bank')]);
    await refreshPassword(app, 'Bank');
    await waitUntilIdle();

    await undoChange(skip);

    expect(getItem(app, 'Bank').status).toBe('done');
  });
});
