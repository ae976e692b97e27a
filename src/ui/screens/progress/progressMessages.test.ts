import {
  buildCredential,
  KEPT_STATUS,
  REFRESHED_STATUS,
  SKIPPED_STATUS,
} from '../../../../test/fixtures/buildCredential';
import { KEPT_BREACHED, SET_ASIDE_STATUS } from '../../../../test/fixtures/planCredentials';
import { buildPlan } from '../../../domain/plan/buildPlan';
import { countUnchecked } from '../../../domain/progress/progress';
import { buildQueue } from '../../../domain/queue/buildQueue';
import { summarizeQueue } from '../../../domain/queue/summarizeQueue';
import { describeProgress, getMotivation } from './progressMessages';

describe('getMotivation', () => {
  it.each([
    [0, 'Start with one'],
    [1, 'A good start'],
    [24, 'A good start'],
    [25, 'Making headway'],
    [49, 'Making headway'],
    [50, 'Well on your way'],
    [74, 'Well on your way'],
    [75, 'Nearly there'],
    [99, 'Nearly there'],
  ])('at %i percent has the title "%s"', (percent, expectedTitle) => {
    expect(getMotivation(percent).title).toBe(expectedTitle);
  });
});

describe('describeProgress', () => {
  function getTitle(overrides, hasFinishedQueue) {
    const queue = buildQueue([buildCredential({ status: REFRESHED_STATUS }), buildCredential(overrides)]);
    const facts = {
      plan: buildPlan(queue),
      summary: summarizeQueue(queue),
      uncheckedCount: countUnchecked(queue),
    };
    return describeProgress({ ...facts, hasFinishedQueue }).title;
  }

  it.each([
    ['to do', 'Well on your way', { breachCount: 1 }],
    ['skipped', 'End of the queue', { breachCount: 1, status: SKIPPED_STATUS }],
    ['done with a pending breach check', 'One last check', { status: KEPT_STATUS, breachState: 'pending' }],
    ['done with a failed breach check', 'One last check', { status: KEPT_STATUS, breachState: 'error' }],
    [
      'done with a pending pattern check',
      'One last check',
      { status: KEPT_STATUS, patternResult: 'pending' },
    ],
    ['strong', 'Nothing left to change', {}],
    ['strong, in mid-refresh', 'Nearly there', { status: { kind: 'skipped', reason: 'awaitingEmail' } }],
    ['kept and breached', 'End of the queue', KEPT_BREACHED],
    ['set aside', 'You did it', { breachCount: 1, status: SET_ASIDE_STATUS }],
    ['kept', 'You did it', { status: KEPT_STATUS }],
  ])('when the last credential is %s, has the title "%s"', (_description, expectedTitle, overrides) => {
    expect(getTitle(overrides, true)).toBe(expectedTitle);
  });

  it('has the title "All clear" on a later visit', () => {
    expect(getTitle({ status: KEPT_STATUS }, false)).toBe('All clear');
  });
});
