import {
  buildCredential,
  KEPT_STATUS,
  REFRESHED_STATUS,
  SKIPPED_STATUS,
  type CredentialOverrides,
} from '../../../test/fixtures/buildCredential';
import { buildPlan } from '../plan/buildPlan';
import { buildQueue } from './buildQueue';
import { getQueuePhase } from './queuePhase';

const PAYPAL = { name: 'PayPal', url: 'https://paypal.com/', breachCount: 1 };
const CHASE = { name: 'Chase', url: 'https://chase.com/', breachCount: 1 };
const NETFLIX = { name: 'Netflix', url: 'https://netflix.com/', breachCount: 1 };
const FORUM = { name: 'Forum', url: 'https://forum.example/', password: 'abc', breachCount: 900 };

function getPhase(overrides: CredentialOverrides[]) {
  const queue = buildQueue(overrides.map(buildCredential));
  return getQueuePhase(queue, buildPlan(queue));
}

describe('getQueuePhase', () => {
  it.each([
    ['key', 'PayPal', [FORUM, NETFLIX, PAYPAL]],
    ['everyday', 'Netflix', [FORUM, NETFLIX]],
    ['other', 'Forum', [FORUM]],
  ])('returns the stage %s when %s is the first step', (stage, displayName, overrides) => {
    expect(getPhase(overrides)).toMatchObject({ kind: 'stage', stage, startItem: { displayName } });
  });

  it('counts the progress of the current stage only', () => {
    expect(getPhase([FORUM, PAYPAL, { ...CHASE, breachCount: 0, status: REFRESHED_STATUS }])).toMatchObject({
      progress: { doneCount: 1, totalCount: 2 },
    });
  });

  it('orders the skipped credentials of the stage last', () => {
    expect(getPhase([{ ...CHASE, status: SKIPPED_STATUS }, PAYPAL])).toMatchObject({
      items: [{ displayName: 'PayPal' }, { displayName: 'Chase' }],
      skippedKeyCount: 0,
    });
  });

  it('counts the skipped key accounts in a later stage', () => {
    expect(getPhase([{ ...PAYPAL, status: SKIPPED_STATUS }, NETFLIX])).toMatchObject({
      stage: 'everyday',
      skippedKeyCount: 1,
    });
  });

  it.each<[string, CredentialOverrides[]]>([
    ['skippedOnly', [{ ...PAYPAL, status: SKIPPED_STATUS }, { breachState: 'pending' }]],
    ['unchecked', [{}, { breachState: 'error' }]],
    ['unchecked', [{ status: KEPT_STATUS, patternResult: 'pending' }]],
    ['strongOnly', [{}, { status: KEPT_STATUS }]],
    ['unfinishedOnly', [{ pendingPassword: { kind: 'entered', value: 'new', isCopied: false } }]],
    ['complete', [{ status: KEPT_STATUS }, { status: REFRESHED_STATUS }]],
  ])('returns %s for %j', (expectedKind, overrides) => {
    expect(getPhase(overrides).kind).toBe(expectedKind);
  });
});
