import { buildCredential } from '../../../test/fixtures/buildCredential';
import type { Credential } from '../credential/credential';
import { buildQueue } from './buildQueue';
import { reopenNewlyAtRisk } from './reopenCredentials';

const KEPT = buildCredential({ password: 'first', status: 'done', isKept: true });
const KEPT_BREACHED = { ...KEPT, breachCount: 3 };
const SAME_AS_KEPT = buildCredential({ password: 'first' });
const OTHER = buildCredential({ password: 'second' });

function applyChange(previousCredentials: Credential[], credentials: Credential[]): Credential[] {
  return reopenNewlyAtRisk(credentials, buildQueue(previousCredentials), buildQueue(credentials));
}

describe('reopenNewlyAtRisk', () => {
  it.each([
    ['becomes breached', [KEPT], [KEPT_BREACHED]],
    ['becomes reused', [KEPT], [KEPT, SAME_AS_KEPT]],
    ['is breached and becomes reused', [KEPT_BREACHED], [KEPT_BREACHED, SAME_AS_KEPT]],
    [
      'changes from one reused password to another',
      [KEPT, SAME_AS_KEPT, OTHER],
      [{ ...KEPT, password: 'second' }, SAME_AS_KEPT, OTHER],
    ],
  ])('reopens a done entry that %s', (_description, previousCredentials, credentials) => {
    expect(applyChange(previousCredentials, credentials)[0]).toMatchObject({ status: 'todo', isKept: false });
  });

  it.each([
    ['no done entry is at risk', [KEPT], [KEPT, OTHER]],
    ['a known breach count grows', [KEPT_BREACHED], [{ ...KEPT, breachCount: 9 }]],
    [
      'a known reuse count grows',
      [KEPT, SAME_AS_KEPT],
      [KEPT, SAME_AS_KEPT, { ...OTHER, password: 'first' }],
    ],
    ['a breached entry is kept', [{ ...KEPT_BREACHED, status: 'todo', isKept: false }], [KEPT_BREACHED]],
    ['a deleted entry is restored', [], [KEPT_BREACHED]],
    ['a skipped entry becomes breached', [OTHER], [{ ...OTHER, status: 'skipped', breachCount: 3 }]],
  ])('returns the same array when %s', (_description, previousCredentials, credentials) => {
    expect(applyChange(previousCredentials, credentials)).toBe(credentials);
  });

  it('preserves the identity of the other credentials', () => {
    expect(applyChange([KEPT, OTHER], [KEPT_BREACHED, OTHER])[1]).toBe(OTHER);
  });
});
