import '../../test/stores/mockDictionary';
import {
  buildLogin,
  getCredential,
  getUndo,
  getVault,
  groupLogins,
  importLogins,
  refreshPassword,
  restartApp,
  setUpApp,
  waitUntilIdle,
} from '../../test/stores/testApp';

const LOGINS = [buildLogin('Bank', 'Summer2024'), buildLogin('Shop', 'Summer2024')];
const HEALTHY_LOGIN = buildLogin('Mail', 'tK7$wq2Rm#xH9vLe');

describe.each([
  ['skipCredential', [{ status: 'skipped' }], [{ action: 'skipped' }]],
  ['keepCredential', [{ status: 'done', isKept: true, password: 'Summer2024' }], []],
  ['deleteCredential', [], [{ action: 'deleted' }]],
] as const)('%s', (actionName, credentials, events) => {
  it('stores its change and its events', async () => {
    const app = await setUpApp([LOGINS[0]]);

    await app.credentialActions[actionName](getCredential(app, 'Bank'));

    expect(getVault(await restartApp(app))).toMatchObject({ credentials, events });
  });

  it('can be undone after a double tap', async () => {
    const app = await setUpApp([LOGINS[0]]);
    const vault = getVault(app);
    await Promise.all([
      app.credentialActions[actionName](vault.credentials[0]),
      app.credentialActions[actionName](vault.credentials[0]),
    ]);

    await getUndo(app)();

    expect(getVault(app)).toEqual(vault);
  });

  it('is undone once by a double tap on Undo', async () => {
    const app = await setUpApp([LOGINS[0]]);
    const vault = getVault(app);
    await app.credentialActions[actionName](vault.credentials[0]);
    const undo = getUndo(app);

    await Promise.all([undo(), undo()]);

    expect(getVault(app)).toEqual(vault);
  });
});

describe('a refreshed entry', () => {
  it.each(['skipCredential', 'keepCredential'] as const)('is unchanged by %s', async (actionName) => {
    const app = await setUpApp(LOGINS);
    await refreshPassword(app, 'Bank');

    await app.credentialActions[actionName](getCredential(app, 'Bank'));

    expect(getCredential(app, 'Bank')).toMatchObject({ status: 'done', isKept: false });
  });

  it('returns to to-do when it is reopened', async () => {
    const app = await setUpApp(LOGINS);
    const password = await refreshPassword(app, 'Bank');

    await app.credentialActions.reopenCredential(getCredential(app, 'Bank'));

    expect(getCredential(app, 'Bank')).toMatchObject({ status: 'todo', password });
  });

  it('leaves its event when it is deleted', async () => {
    const app = await setUpApp(LOGINS);
    await refreshPassword(app, 'Bank');

    await app.credentialActions.deleteCredential(getCredential(app, 'Bank'));

    expect(getVault(app).events).toMatchObject([{ action: 'updated' }, { action: 'deleted' }]);
  });
});

describe('keepHealthyCredentials', () => {
  it('keeps only the entries with no finding', async () => {
    const app = await setUpApp([...LOGINS, HEALTHY_LOGIN]);

    await app.credentialActions.keepHealthyCredentials();

    expect(getVault(app).credentials.filter(({ isKept }) => isKept)).toMatchObject([{ name: 'Mail' }]);
    expect(app.noticeStore.getState().notice?.message).toBe('1 healthy password kept');
  });

  it('does not keep an unchecked entry', async () => {
    const app = await setUpApp();
    app.adapters.networkMonitor.setOnline(false);
    await importLogins(app, [HEALTHY_LOGIN]);

    await app.credentialActions.keepHealthyCredentials();

    expect(getCredential(app, 'Mail').status).toBe('todo');
  });
});

describe('restorePassword', () => {
  it('exchanges the current password with one from the history and checks it', async () => {
    const app = await setUpApp(LOGINS);
    const newPassword = await refreshPassword(app, 'Bank');

    await app.credentialActions.restorePassword(getCredential(app, 'Bank').id, 'Summer2024');
    await waitUntilIdle();

    expect(getCredential(app, 'Bank')).toMatchObject({
      password: 'Summer2024',
      history: [{ password: newPassword }],
      status: 'todo',
      breachState: 'checked',
    });
  });

  it('reopens a kept entry whose password becomes reused', async () => {
    const app = await setUpApp(LOGINS);
    await refreshPassword(app, 'Bank');
    await app.credentialActions.keepCredential(getCredential(app, 'Shop'));

    await app.credentialActions.restorePassword(getCredential(app, 'Bank').id, 'Summer2024');

    expect(getCredential(app, 'Shop')).toMatchObject({ status: 'todo', isKept: false });
  });
});

describe('an account group', () => {
  it('is not reuse', async () => {
    const app = await setUpApp(LOGINS);

    await groupLogins(app, 'Bank', 'Shop');

    expect(app.vaultStore.getState().summary.openFindingCounts.reused).toBe(0);
  });

  it('reopens its done members when they are separated', async () => {
    const app = await setUpApp(LOGINS);
    await groupLogins(app, 'Bank', 'Shop');
    await refreshPassword(app, 'Bank');

    await app.credentialActions.separateCredential(getCredential(app, 'Shop').id);

    expect(app.vaultStore.getState().summary.todoCount).toBe(2);
  });

  it('dissolves when an undo brings back a member with another password', async () => {
    const app = await setUpApp(LOGINS);
    await groupLogins(app, 'Bank', 'Shop');
    await refreshPassword(app, 'Bank');
    await app.credentialActions.deleteCredential(getCredential(app, 'Shop'));
    await app.credentialActions.restorePassword(getCredential(app, 'Bank').id, 'Summer2024');

    await getUndo(app)();

    expect(getVault(app).credentials).toMatchObject([{ accountGroupId: null }, { accountGroupId: null }]);
  });
});
