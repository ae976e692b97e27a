import {
  buildCredential,
  KEPT_STATUS,
  REFRESHED_STATUS,
  SKIPPED_STATUS,
} from '../../../test/fixtures/buildCredential';
import { buildQueue } from '../queue/buildQueue';
import { buildPlan } from './buildPlan';
import { findNextDestination, findStartTarget, getStageProgress } from './planNavigation';

const TODO = { breachCount: 1 };
const SKIPPED = { breachCount: 1, status: SKIPPED_STATUS };
const REFRESHED = { status: REFRESHED_STATUS };

/** Each key of `overridesByHost` is also the id of its credential. */
function buildState(overridesByHost) {
  const queue = buildQueue(
    Object.entries(overridesByHost).map(([host, overrides]) =>
      buildCredential({ id: host, name: host, url: `https://${host}/`, ...overrides }),
    ),
  );
  return { queue, plan: buildPlan(queue) };
}

describe('findStartTarget', () => {
  it('returns the first to-do step', () => {
    const { plan } = buildState({ 'a.example': TODO, 'chase.com': SKIPPED, 'paypal.com': TODO });

    expect(findStartTarget(plan.steps)).toEqual({ credentialId: 'paypal.com' });
  });

  it('returns the list of skipped steps when none is to do', () => {
    const { plan } = buildState({ 'a.example': SKIPPED, 'paypal.com': SKIPPED });

    expect(findStartTarget(plan.steps)).toEqual({
      credentialId: 'paypal.com',
      listIds: ['paypal.com', 'a.example'],
    });
  });

  it('returns undefined for an empty plan', () => {
    expect(findStartTarget([])).toBeUndefined();
  });
});

describe('findNextDestination after paypal.com', () => {
  it.each([
    [
      'the next key account',
      { 'paypal.com': REFRESHED, 'irs.gov': TODO, 'a.example': { breachCount: 900 } },
      { kind: 'refresh', credentialId: 'irs.gov' },
    ],
    [
      'the milestone after the last key account',
      { 'paypal.com': REFRESHED, 'a.example': TODO },
      { kind: 'milestone', stage: 'key' },
    ],
    [
      'the milestone when the rest is skipped',
      { 'paypal.com': SKIPPED, 'irs.gov': SKIPPED, 'a.example': TODO },
      { kind: 'milestone', stage: 'key' },
    ],
    [
      'no milestone after a credential outside the plan',
      { 'paypal.com': { status: KEPT_STATUS }, 'a.example': TODO },
      { kind: 'refresh', credentialId: 'a.example' },
    ],
    ['the end when nothing is to do', { 'paypal.com': REFRESHED, 'a.example': SKIPPED }, { kind: 'planEnd' }],
    [
      'another credential when it is reopened at once',
      { 'paypal.com': { ...REFRESHED, ...TODO }, 'irs.gov': TODO },
      { kind: 'refresh', credentialId: 'irs.gov' },
    ],
  ])('returns %s', (_description, overridesByHost, expected) => {
    const { queue, plan } = buildState(overridesByHost);

    expect(findNextDestination(queue, plan, { credentialId: 'paypal.com' })).toEqual(expected);
  });
});

describe('findNextDestination in a list', () => {
  const current = { credentialId: 'a.example', listIds: ['a.example', 'b.example', 'c.example'] };

  it.each([
    [
      'the next skipped credential',
      { 'b.example': SKIPPED, 'paypal.com': TODO },
      { kind: 'refresh', credentialId: 'b.example' },
    ],
    [
      'the next open credential',
      { 'b.example': REFRESHED, 'c.example': TODO },
      { kind: 'refresh', credentialId: 'c.example' },
    ],
    ['the end of the list', { 'paypal.com': TODO }, { kind: 'listEnd' }],
    ['the end of the plan', { 'b.example': REFRESHED }, { kind: 'planEnd' }],
  ])('returns %s', (_description, overridesByHost, expected) => {
    const { queue, plan } = buildState({ 'a.example': REFRESHED, ...overridesByHost });

    expect(findNextDestination(queue, plan, current)).toEqual(expected);
  });
});

it('counts the done and the open steps of one stage', () => {
  const { plan } = buildState({
    'paypal.com': REFRESHED,
    'irs.gov': SKIPPED,
    'chase.com': {},
    'a.example': TODO,
  });

  expect(getStageProgress(plan, 'key')).toEqual({ doneCount: 1, totalCount: 2 });
});

describe('findNextDestination when only a strong credential is to do', () => {
  it.each([
    [true, { kind: 'refresh', credentialId: 'b.example' }],
    [false, { kind: 'planEnd' }],
  ])('with wasStrong %s returns %j', (wasStrong, expectedDestination) => {
    const { queue, plan } = buildState({ 'a.example': REFRESHED, 'b.example': {} });

    expect(findNextDestination(queue, plan, { credentialId: 'a.example', wasStrong })).toEqual(
      expectedDestination,
    );
  });
});
