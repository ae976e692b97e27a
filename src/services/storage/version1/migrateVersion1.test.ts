// The stores of the release with format version 1 wrote the fixture. A credential's name says what was done to it.
import { installFixture, reopenVault } from '../../../../test/fixtures/storedDataSetup';
import fixture from '../../../../test/fixtures/storedDataVersion1Large.json';
import type { Credential } from '../../../domain/credential/credential';
import { isOnlyOnPhone, isOutOfDateInBrowser, listPasswords } from '../../../domain/credential/passwords';
import { buildQueue } from '../../../domain/queue/buildQueue';
import type { Vault } from '../../../domain/vault/vault';

const { newPasswords } = fixture;
let vault: Vault;

function getCredential(name: string): Credential {
  return vault.credentials.find(({ savedLogins }) => savedLogins.some((login) => login.name === name));
}

beforeAll(async () => {
  vault = await reopenVault(await installFixture(fixture));
});

describe('the whole store', () => {
  it('retains every saved login', () => {
    expect(vault.credentials.flatMap(({ savedLogins }) => savedLogins)).toHaveLength(59);
  });

  it('retains every current, pending and history password', () => {
    expect(new Set(vault.credentials.flatMap(listPasswords))).toEqual(new Set(fixture.allPasswords));
  });

  it('retains every event', () => {
    expect(vault.events).toHaveLength(15);
  });

  it('reopens no done credential', () => {
    expect(buildQueue(vault.credentials).flatMap(({ reopeningRisks }) => reopeningRisks)).toEqual([]);
  });
});

describe('a group', () => {
  it('becomes one confirmed credential with a saved login for each member', () => {
    expect(getCredential('Shop')).toMatchObject({
      password: newPasswords.Shop,
      savedLogins: Array(3).fill({ browserPassword: 'Autumn2019' }),
      history: [{ password: 'Autumn2019', kind: 'previous', origin: 'imported' }],
      isAccountConfirmed: true,
    });
  });

  it('has the events of its members', () => {
    const credentialIds = new Set(vault.credentials.map(({ id }) => id));

    const orphanedEvents = vault.events.filter(({ credentialId }) => !credentialIds.has(credentialId));

    expect(orphanedEvents).toMatchObject([{ action: 'deleted' }]);
  });

  it('is kept when one member was kept and another was to do', () => {
    expect(getCredential('Forum').status).toMatchObject({ kind: 'done', outcome: 'kept' });
  });

  it('offers the copied pending password of one member, and records the shown one of another', () => {
    expect(getCredential('Travel')).toMatchObject({
      pendingPassword: { value: newPasswords['Travel mobile'], isCopied: true },
      history: [{ password: newPasswords.Travel, kind: 'shown' }],
    });
  });
});

it.each([
  ['KeptBreached', { kind: 'done', outcome: 'kept', acceptedRisks: ['breached'] }],
  ['KeptReused', { kind: 'done', outcome: 'kept', acceptedRisks: ['reused'] }],
  ['KeptHealthy', { kind: 'done', outcome: 'kept', acceptedRisks: [] }],
  ['Refreshed', { kind: 'done', outcome: 'refreshed', acceptedRisks: [] }],
  ['Skipped', { kind: 'skipped', reason: 'later' }],
  ['Reopened', { kind: 'todo' }],
])('%s has the status %j', (name, expectedStatus) => {
  expect(getCredential(name).status).toEqual(expectedStatus);
});

describe('the origin of a password', () => {
  it.each([
    'Refreshed',
    'RefreshedTwice',
    'Reopened',
    'Games',
    'Games mobile',
    'OwnFile',
    'OwnFileReopened',
    'CompletedByImport',
    'RestoredNew',
    'RestoredCandidate',
  ])('makes that of %s only on this phone', (name) => {
    expect(isOnlyOnPhone(getCredential(name))).toBe(true);
  });

  it.each(['KeptHealthy', 'Copied', 'RestoredOld', 'RestoredStrongOld', 'Displaced', 'ChangedInBrowser'])(
    'makes that of %s imported and up to date in the browser',
    (name) => {
      expect(getCredential(name).passwordOrigin).toBe('imported');
      expect(isOutOfDateInBrowser(getCredential(name))).toBe(false);
    },
  );

  it.each([
    ['RefreshedTwice', ['local', 'imported']],
    ['Displaced', ['local', 'imported']],
    ['RestoredOld', ['local']],
    ['RestoredNew', ['imported']],
    ['ChangedInBrowser', ['imported']],
  ])('is, in the history of %s, %j', (name, expectedOrigins) => {
    expect(getCredential(name).history.map(({ origin }) => origin)).toEqual(expectedOrigins);
  });
});

it.each([
  ['Shown', { kind: 'generated', value: newPasswords.Shown, isCopied: false }, []],
  ['Entered', { kind: 'entered', value: 'My own new password 9' }, []],
  [
    'Copied',
    { kind: 'generated', value: newPasswords.Copied, isCopied: true },
    [{ password: newPasswords['Copied first'] }],
  ],
])('tags the pending password of %s and removes it from the history', (name, pendingPassword, history) => {
  expect(getCredential(name)).toMatchObject({ pendingPassword, history });
});

it.each([
  ['Fallback', { kind: 'fallback', maxLength: 12, symbols: '!' }],
  ['SiteRules', { kind: 'siteRules', maxLength: 16, symbols: '-_' }],
])('%s has the policy %j', (name, expectedPolicy) => {
  expect(getCredential(name).passwordPolicy).toEqual(expectedPolicy);
});

it.each([
  [
    'EditedSite',
    { host: 'editedsite.example', edit: { url: 'https://moved.example/login', host: 'moved.example' } },
  ],
  [
    'EditedUser',
    {
      url: 'https://www.editeduser.example/signin',
      username: 'sam.k',
      edit: { username: 'Sam@mail.example' },
    },
  ],
  ['Books', { host: 'xn--bcher-kva.example', edit: null }],
])('%s has the saved login %j', (name, expectedLogin) => {
  expect(getCredential(name).savedLogins).toMatchObject([expectedLogin]);
});
