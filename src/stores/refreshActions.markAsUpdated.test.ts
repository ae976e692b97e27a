import '../../test/stores/mockDictionary';
import {
  advanceTime,
  buildLogin,
  copyNewPassword,
  getCredential,
  getUndo,
  getVault,
  groupLogins,
  refreshPassword,
  setUpApp,
  showNewPassword,
  type TestApp,
} from '../../test/stores/testApp';
import { listPasswords } from '../domain/credential/passwordHistory';

const LOGINS = [buildLogin('Bank', 'Summer2024'), buildLogin('Shop', 'Summer2024')];

async function markOwnPassword(app: TestApp, name: string, password: string): Promise<void> {
  await app.refreshActions.setOwnPassword(getCredential(app, name).id, password);
  await refreshPassword(app, name);
}

describe('markAsUpdated', () => {
  it('stores the shown value while a regeneration is being saved', async () => {
    const app = await setUpApp(LOGINS);
    const shownPassword = await showNewPassword(app, 'Bank');
    const credential = getCredential(app, 'Bank');

    await Promise.all([
      app.refreshActions.regeneratePassword(credential.id),
      app.refreshActions.markAsUpdated(credential, shownPassword),
    ]);

    expect(getCredential(app, 'Bank').password).toBe(shownPassword.value);
  });

  it.each([
    [true, 'checked'],
    [false, 'pending'],
  ])('with isOnline %s, is done with the breach state %s', async (isOnline, breachState) => {
    const app = await setUpApp(LOGINS);
    app.adapters.networkMonitor.setOnline(isOnline);

    await refreshPassword(app, 'Bank');

    expect(getCredential(app, 'Bank')).toMatchObject({ status: 'done', breachState, patternResult: 'none' });
  });

  it('ends the reuse of the other entry', async () => {
    const app = await setUpApp(LOGINS);

    await refreshPassword(app, 'Bank');

    expect(app.vaultStore.getState().summary.openFindingCounts.reused).toBe(0);
  });

  it('updates a whole account group and logs one event with the local date', async () => {
    const app = await setUpApp(LOGINS);
    await groupLogins(app, 'Bank', 'Shop');

    const password = await refreshPassword(app, 'Bank');

    expect(getCredential(app, 'Shop')).toMatchObject({ password, status: 'done' });
    expect(getVault(app).events).toMatchObject([{ action: 'updated', localDate: '2027-01-10' }]);
  });

  it.each([
    [799, 'todo'],
    [800, 'done'],
  ])('leaves the next entry, %i ms later, as %s', async (delayMs, expectedStatus) => {
    const app = await setUpApp(LOGINS);
    await refreshPassword(app, 'Bank');
    const shownPassword = await showNewPassword(app, 'Shop');
    await advanceTime(app, delayMs);

    await app.refreshActions.markAsUpdated(getCredential(app, 'Shop'), shownPassword);

    expect(getCredential(app, 'Shop').status).toBe(expectedStatus);
  });

  it('changes nothing and warns when the save fails', async () => {
    const app = await setUpApp(LOGINS);
    const shownPassword = await copyNewPassword(app, 'Bank');
    const vault = getVault(app);
    app.adapters.storage.failWrites();

    await app.refreshActions.markAsUpdated(getCredential(app, 'Bank'), shownPassword);

    expect(getVault(app)).toBe(vault);
    expect(app.noticeStore.getState().notice?.message).toMatch(/^Couldn’t save, so nothing changed/);
  });

  it.each([
    ['breached', 'password1'],
    ['reused', 'tK7$wq2Rm#xH9vLe'],
  ])('returns the entry to to-do when the new password is %s', async (_description, password) => {
    const app = await setUpApp([...LOGINS, buildLogin('Mail', 'tK7$wq2Rm#xH9vLe')]);
    app.adapters.breachSource.setBreachCount('password1', 52);

    await markOwnPassword(app, 'Bank', password);

    expect(getCredential(app, 'Bank')).toMatchObject({ password, status: 'todo' });
  });
});

describe('the undo of markAsUpdated', () => {
  it('returns to the state before the mark, without its event', async () => {
    const app = await setUpApp(LOGINS);
    await showNewPassword(app, 'Shop');
    await copyNewPassword(app, 'Bank');
    const { credentials } = getVault(app);
    await refreshPassword(app, 'Bank');

    await getUndo(app)();

    expect(getVault(app)).toMatchObject({ credentials, events: [] });
  });

  it('does not reopen a kept entry with the old password', async () => {
    const app = await setUpApp(LOGINS);
    await app.credentialActions.keepCredential(getCredential(app, 'Shop'));
    await refreshPassword(app, 'Bank');

    await getUndo(app)();

    expect(getCredential(app, 'Shop').status).toBe('done');
  });

  it('retains a later edit', async () => {
    const app = await setUpApp(LOGINS);
    await refreshPassword(app, 'Bank');
    await app.credentialActions.editCredential(getCredential(app, 'Bank').id, { url: '', username: 'alex' });

    await getUndo(app)();

    expect(getCredential(app, 'Bank')).toMatchObject({ password: 'Summer2024', username: 'alex' });
  });

  it('retains a later separation', async () => {
    const app = await setUpApp(LOGINS);
    await groupLogins(app, 'Bank', 'Shop');
    await refreshPassword(app, 'Bank');
    await app.credentialActions.separateCredential(getCredential(app, 'Shop').id);

    await getUndo(app)();

    expect(getCredential(app, 'Shop')).toMatchObject({ password: 'Summer2024', accountGroupId: null });
  });

  it('retains a password that was copied later', async () => {
    const app = await setUpApp(LOGINS);
    await refreshPassword(app, 'Bank');
    const { value } = await copyNewPassword(app, 'Bank');

    await getUndo(app)();

    expect(listPasswords(getCredential(app, 'Bank'))).toContain(value);
  });

  it('is offered again when its save fails', async () => {
    const app = await setUpApp(LOGINS);
    await refreshPassword(app, 'Bank');
    app.adapters.storage.failWrites();
    await getUndo(app)();
    app.adapters.storage.restore();

    await getUndo(app)();

    expect(getCredential(app, 'Bank').password).toBe('Summer2024');
  });
});
