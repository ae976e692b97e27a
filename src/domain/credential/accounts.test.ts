import { buildChangeContext } from '../../../test/fixtures/buildChangeContext';
import {
  buildCredential,
  buildHistoryEntry,
  buildRefreshedCredential,
  buildSavedLogin,
  NOW,
} from '../../../test/fixtures/buildCredential';
import { EMPTY_VAULT } from '../vault/vault';
import { combineCredentials, joinCredentials, separateSavedLogin } from './accounts';
import { listPasswords } from './passwords';
import { getSavedLoginKey } from './savedLogins';

const WWW = { url: 'https://www.shop.example/', password: 'old' };
const MOBILE = { url: 'https://m.shop.example/', password: 'old' };
const buildPending = (value, isCopied) => ({ kind: 'generated', value, isCopied, optionsKey: '' });

describe('joinCredentials', () => {
  it('joins the saved logins and the histories under the id of the target', () => {
    const target = buildCredential({ ...WWW, history: [buildHistoryEntry('older')] });
    const other = buildCredential({ ...MOBILE, history: [buildHistoryEntry('oldest')] });

    expect(joinCredentials(target, [other], NOW)).toMatchObject({
      id: target.id,
      savedLogins: [{ url: WWW.url }, { url: MOBILE.url }],
      history: [{ password: 'oldest' }, { password: 'older' }],
    });
  });

  it('offers a copied pending password and moves a shown one to the history', () => {
    const target = buildCredential({ ...WWW, pendingPassword: buildPending('shown', false) });
    const other = buildCredential({ ...MOBILE, pendingPassword: buildPending('copied', true) });

    expect(joinCredentials(target, [other], NOW)).toMatchObject({
      pendingPassword: { value: 'copied' },
      history: [{ password: 'shown', kind: 'shown' }],
    });
  });

  it('adopts the password and the status of a refreshed credential', () => {
    const target = buildCredential({ ...WWW, pendingPassword: buildPending('shown', false) });
    const other = buildRefreshedCredential('old', { ...MOBILE, password: 'new' });

    expect(joinCredentials(target, [other], NOW)).toMatchObject({
      password: 'new',
      status: { kind: 'done' },
      pendingPassword: null,
    });
  });

  it('adopts the imported password that replaced that of the target', () => {
    const other = buildCredential({ ...MOBILE, password: 'new', history: [buildHistoryEntry('old')] });

    expect(listPasswords(joinCredentials(buildCredential(WWW), [other], NOW))).toEqual(['new', 'old']);
  });

  it('records an imported password that was never replaced as conflicting', () => {
    const other = buildCredential({ ...MOBILE, password: 'other' });

    expect(joinCredentials(buildCredential(WWW), [other], NOW).history).toMatchObject([
      { password: 'other', kind: 'conflicting' },
    ]);
  });

  it('takes the later of two refreshed passwords and retains the other', () => {
    const target = buildRefreshedCredential('old', { ...WWW, password: 'earlier' });
    const other = buildRefreshedCredential('old', {
      ...MOBILE,
      password: 'later',
      updatedAt: '2027-02-01T00:00:00.000Z',
    });

    expect(listPasswords(joinCredentials(target, [other], NOW))).toEqual(['later', 'earlier', 'old']);
  });
});

describe('combineCredentials', () => {
  it('retains the two-step confirmation of an absorbed credential', () => {
    const credentials = [
      buildCredential({ ...WWW, id: 'target' }),
      buildCredential({ ...MOBILE, id: 'other' }),
    ];
    const vault = { ...EMPTY_VAULT, credentials, twoStepCredentialIds: ['other'] };

    expect(combineCredentials(vault, 'target', ['other'], NOW).twoStepCredentialIds).toContain('target');
  });

  it('changes nothing when the other credential is deleted', () => {
    const vault = { ...EMPTY_VAULT, credentials: [buildCredential({ id: 'target' })] };

    expect(combineCredentials(vault, 'target', ['deleted', 'target'], NOW)).toBe(vault);
  });
});

describe('separateSavedLogin', () => {
  const savedLogins = [WWW, MOBILE].map(({ url }) => buildSavedLogin({ url, browserPassword: 'old' }));

  function separateLastLogin(credential) {
    const savedLoginKey = getSavedLoginKey(credential.savedLogins.at(-1));
    const vault = { ...EMPTY_VAULT, credentials: [credential] };
    return separateSavedLogin(vault, credential.id, savedLoginKey, buildChangeContext()).credentials;
  }

  it('gives the separated credential the password that its browser has', () => {
    expect(
      separateLastLogin(buildRefreshedCredential('old', { password: 'new', savedLogins })),
    ).toMatchObject([
      { password: 'new', savedLogins: [{ url: WWW.url }], status: { kind: 'done' } },
      {
        password: 'old',
        savedLogins: [{ url: MOBILE.url }],
        status: { kind: 'todo' },
        passwordOrigin: 'imported',
      },
    ]);
  });

  it('leaves the pending password with the original credential only', () => {
    const pendingPassword = buildPending('copied', true);

    expect(
      separateLastLogin(buildCredential({ password: 'old', savedLogins, pendingPassword })),
    ).toMatchObject([{ pendingPassword }, { pendingPassword: null }]);
  });

  it('changes nothing for the only saved login', () => {
    const credential = buildCredential();

    expect(separateLastLogin(credential)).toEqual([credential]);
  });
});
