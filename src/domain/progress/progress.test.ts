import { buildCredential, KEPT_STATUS } from '../../../test/fixtures/buildCredential';
import { buildPlan } from '../plan/buildPlan';
import { buildQueue } from '../queue/buildQueue';
import { computePercent, countUndecided } from './progress';

describe('computePercent', () => {
  it.each([
    [0, 0, 0],
    [0, 4, 0],
    [1, 4, 25],
    [2, 3, 67],
    [1, 5000, 1],
    [4999, 5000, 99],
    [4, 4, 100],
  ])('turns %i of %i into %i', (doneCount, totalCount, expectedPercent) => {
    expect(computePercent(doneCount, totalCount)).toBe(expectedPercent);
  });
});

describe('countUndecided', () => {
  it.each([
    ['an unchecked key account with no finding', { breachState: 'pending' }, 1],
    ['one whose pattern check is pending', { patternResult: 'pending' }, 1],
    ['a checked one', {}, 0],
    ['one that is already a step', { breachState: 'pending', password: 'zq4kd' }, 0],
    ['a done one', { breachState: 'pending', status: KEPT_STATUS }, 0],
    ['one of another stage', { breachState: 'pending', importanceOverride: 'notKey' }, 0],
  ])('handles %s', (_description, overrides, expectedCount) => {
    const queue = buildQueue([buildCredential({ importanceOverride: 'key', ...overrides })]);

    expect(countUndecided(queue, buildPlan(queue), 'key')).toBe(expectedCount);
  });
});
