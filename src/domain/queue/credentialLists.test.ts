import {
  buildCredential,
  buildRefreshedCredential,
  KEPT_STATUS,
  SKIPPED_STATUS,
} from '../../../test/fixtures/buildCredential';
import { FINDING_KINDS } from '../audit/findings';
import { buildPlan } from '../plan/buildPlan';
import { buildQueue } from './buildQueue';
import { listCredentialItems, type CredentialListParams } from './credentialLists';
import { summarizeQueue } from './summarizeQueue';

const queue = buildQueue([
  buildCredential({
    id: 'forum',
    name: 'Forum',
    url: 'https://forum.example/',
    password: 'abc',
    breachCount: 9,
  }),
  buildCredential({ name: 'PayPal', url: 'https://paypal.com/', password: 'abc', breachCount: 9 }),
  buildCredential({
    name: 'Gone',
    password: 'abc',
    breachCount: 9,
    status: { ...KEPT_STATUS, outcome: 'siteGone' },
  }),
  buildCredential({ name: 'Strong' }),
  buildCredential({ name: 'Skipped', password: 'zq4kd', status: SKIPPED_STATUS }),
  buildCredential({
    name: 'Copied',
    password: 'xv7pw',
    pendingPassword: { kind: 'entered', value: 'new', isCopied: true },
  }),
  buildCredential({ name: 'Waiting', status: { kind: 'skipped', reason: 'awaitingEmail' } }),
  buildCredential({ name: 'Kept', status: KEPT_STATUS }),
  buildCredential({
    name: 'Kept PIN',
    breachCount: 3,
    status: { ...KEPT_STATUS, acceptedRisks: ['breached'] },
  }),
  buildCredential({ name: 'Reopened', importanceOverride: 'key', breachCount: 3, status: KEPT_STATUS }),
  buildRefreshedCredential('old', { name: 'Refreshed' }),
]);
const source = { queue, plan: buildPlan(queue) };
const summary = summarizeQueue(queue);

function listNames(params: CredentialListParams) {
  return listCredentialItems(source, params).map(({ displayName }) => displayName);
}

it.each([
  ['refreshed', summary.refreshedCount, ['Refreshed']],
  ['kept', summary.keptCount, ['Kept PIN', 'Kept']],
  ['keptBreached', summary.keptBreachedCount, ['Kept PIN']],
  ['setAside', summary.setAsideCount, ['Gone']],
  ['skipped', summary.skippedCount, ['Skipped', 'Waiting']],
  ['strong', source.plan.strongItems.length, ['Strong']],
] as const)('lists the %s credentials, whose count is %i', (kind, count, expectedNames) => {
  expect({ names: listNames({ kind }), count }).toEqual({
    names: expectedNames,
    count: expectedNames.length,
  });
});

it.each(FINDING_KINDS)('lists as many credentials for the finding %s as the summary counts', (finding) => {
  expect(listNames({ kind: 'finding', finding })).toHaveLength(summary.openFindingCounts[finding]);
});

it('lists the open credentials of a finding with the key accounts first', () => {
  expect(listNames({ kind: 'finding', finding: 'breached' })).toEqual(['PayPal', 'Reopened', 'Forum']);
});

it('lists the other holders of a shared password, including a set-aside one', () => {
  expect(listNames({ kind: 'sharedPassword', credentialId: 'forum' })).toEqual(['PayPal', 'Gone']);
});

it('lists no holder of the password of a deleted credential', () => {
  expect(listNames({ kind: 'sharedPassword', credentialId: 'deleted' })).toEqual([]);
});

it('lists a wait for a reset email before the other unfinished refreshes', () => {
  expect(listNames({ kind: 'unfinished' })).toEqual(['Waiting', 'Copied']);
});
