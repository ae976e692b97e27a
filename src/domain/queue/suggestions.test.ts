import { addDays } from 'date-fns/addDays';
import { buildCredential, buildRefreshedCredential, NOW } from '../../../test/fixtures/buildCredential';
import { buildPlan } from '../plan/buildPlan';
import { EMPTY_VAULT, type Vault } from '../vault/vault';
import { buildQueue } from './buildQueue';
import { dismissSuggestion, findSuggestion, type DismissibleKind } from './suggestions';
import { summarizeQueue } from './summarizeQueue';

const getTime = (dayOffset: number) => addDays(NOW, dayOffset).toISOString();

const WEAK = buildCredential({ password: 'zq4kd' });
const STRONG = buildCredential();
const OVERDUE = buildCredential({ password: 'xv7pw', breachCheckedAt: getTime(-30) });
const REFRESHED = buildRefreshedCredential('Winter2023');
const COPIED = buildCredential({ pendingPassword: { kind: 'entered', value: 'new', isCopied: true } });

/** Every dismissible suggestion applies to it. */
const VAULT: Vault = {
  ...EMPTY_VAULT,
  credentials: [STRONG, OVERDUE, REFRESHED],
  plaintextFiles: [{ kind: 'imported', name: 'passwords.csv', uri: null }],
};

function findVaultSuggestion(vault: Vault, dayOffset = 0) {
  const queue = buildQueue(vault.credentials);
  const source = { vault, queue, summary: summarizeQueue(queue), plan: buildPlan(queue) };
  return findSuggestion(source, Date.parse(getTime(dayOffset)));
}

function dismissKinds(vault: Vault, kinds: DismissibleKind[]): Vault {
  const context = { now: NOW, createId: () => 'id' };
  return kinds.reduce((changedVault, kind) => dismissSuggestion(kind)(changedVault, context), vault);
}

describe('findSuggestion', () => {
  it('returns null when nothing applies', () => {
    expect(findVaultSuggestion({ ...EMPTY_VAULT, credentials: [WEAK] })).toBeNull();
  });

  it('returns the unfinished refreshes before any other suggestion', () => {
    expect(findVaultSuggestion({ ...VAULT, credentials: [...VAULT.credentials, COPIED] })).toMatchObject({
      kind: 'unfinished',
      firstItem: { credential: COPIED },
      count: 1,
    });
  });

  it.each<[DismissibleKind[], string | undefined]>([
    [[], 'savePasswords'],
    [['savePasswords'], 'deleteExport'],
    [['savePasswords', 'deleteExport'], 'checkOverdue'],
    [['savePasswords', 'deleteExport', 'checkOverdue'], 'keepStrong'],
    [['savePasswords', 'deleteExport', 'checkOverdue', 'keepStrong'], undefined],
  ])('after the dismissal of %j returns %s', (dismissedKinds, expectedKind) => {
    expect(findVaultSuggestion(dismissKinds(VAULT, dismissedKinds))?.kind).toBe(expectedKind);
  });

  it.each<[DismissibleKind, Partial<Vault>]>([
    ['savePasswords', { credentials: [REFRESHED] }],
    ['deleteExport', { plaintextFiles: VAULT.plaintextFiles }],
  ])('returns the reminder %s again on the day after its dismissal', (kind, fields) => {
    const vault = dismissKinds({ ...EMPTY_VAULT, ...fields }, [kind]);

    expect(findVaultSuggestion(vault, 1)?.kind).toBe(kind);
  });

  it('never returns a dismissed offer again', () => {
    const vault = dismissKinds({ ...EMPTY_VAULT, credentials: [STRONG, OVERDUE] }, [
      'checkOverdue',
      'keepStrong',
    ]);

    expect(findVaultSuggestion(vault, 400)).toBeNull();
  });

  it('returns checkOverdue when a check that followed the dismissal is overdue', () => {
    const credentials = [buildCredential({ breachCheckedAt: getTime(1) })];
    const vault = dismissKinds({ ...EMPTY_VAULT, credentials }, ['checkOverdue']);

    expect(findVaultSuggestion(vault, 32)?.kind).toBe('checkOverdue');
  });

  it('omits keepStrong when the plan has no steps', () => {
    expect(findVaultSuggestion({ ...EMPTY_VAULT, credentials: [STRONG] })).toBeNull();
  });
});
