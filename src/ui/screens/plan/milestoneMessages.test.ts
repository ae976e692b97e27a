import { KEPT_STATUS, SKIPPED_STATUS } from '../../../../test/fixtures/buildCredential';
import {
  buildStepCredential,
  KEPT_BREACHED,
  REFRESHED,
  SET_ASIDE_STATUS,
} from '../../../../test/fixtures/planCredentials';
import { buildPlan } from '../../../domain/plan/buildPlan';
import { buildQueue } from '../../../domain/queue/buildQueue';
import { describeMilestone } from './milestoneMessages';

const EMAIL_MONEY_AND_ID = ['accounts.google.com', 'paypal.com', 'idmsa.apple.com'].map((host) =>
  buildStepCredential(host, REFRESHED),
);

function describeStage(credentials, stage = 'key') {
  const queue = buildQueue(credentials);
  return describeMilestone(queue, buildPlan(queue), stage);
}

describe('describeMilestone', () => {
  it('names email, money and ID when all three are refreshed', () => {
    expect(describeStage(EMAIL_MONEY_AND_ID)).toMatchObject({
      state: 'secured',
      title: 'Key accounts done',
      message: 'Your email, money and ID have new passwords. That was the part that matters most.',
    });
  });

  it('gives a count instead when the stage has no inbox', () => {
    expect(describeStage(EMAIL_MONEY_AND_ID.slice(1)).message).toBe('2 have new passwords.');
  });

  it('excepts a key account that needed no change', () => {
    const { message } = describeStage([
      ...EMAIL_MONEY_AND_ID,
      buildStepCredential('chase.com', { breachCount: 0 }),
    ]);

    expect(message).toMatch(/^Your email, money and ID have new passwords, or already had strong ones\./);
  });

  it.each([
    [
      'kept',
      { breachCount: 0, password: '4071', status: KEPT_STATUS },
      'secured',
      'Key accounts done',
      '3 have new passwords.\n1 was kept as it is.',
    ],
    [
      'kept and breached',
      KEPT_BREACHED,
      'keptBreached',
      'Key accounts done',
      '1 kept password is still breached.\n3 have new passwords.',
    ],
    [
      'set aside',
      { status: SET_ASIDE_STATUS },
      'secured',
      'Key accounts done',
      '3 have new passwords.\n1 was set aside.',
    ],
    [
      'skipped',
      { status: SKIPPED_STATUS },
      'incomplete',
      '3 of 4 key accounts done',
      '3 have new passwords.\n1 was skipped.',
    ],
    [
      'reopened',
      { ...REFRESHED, breachCount: 2 },
      'incomplete',
      '3 of 4 key accounts done',
      '1 still needs a new password.\n3 have new passwords.',
    ],
    [
      'unchecked',
      { breachCount: 0, breachState: 'pending' },
      'incomplete',
      'Key accounts done so far',
      '3 have new passwords.\n1 more is not checked yet.',
    ],
  ])('reports a key account that is %s', (_description, overrides, state, title, message) => {
    const milestone = describeStage([...EMAIL_MONEY_AND_ID, buildStepCredential('chase.com', overrides)]);

    expect(milestone).toMatchObject({ state, title, message });
  });

  it.each([
    ['everyday', 'netflix.com', 'Everyday accounts done'],
    ['other', 'allotment.example', 'Other accounts done'],
  ])('counts only the steps of the stage %s', (stage, host, title) => {
    const milestone = describeStage(
      [buildStepCredential('chase.com'), buildStepCredential(host, REFRESHED)],
      stage,
    );

    expect(milestone).toMatchObject({ title, message: '1 has a new password.' });
  });

  it('claims no new password for a stage without steps', () => {
    expect(describeStage([]).message).toBe('None of them needs a change.');
  });
});
