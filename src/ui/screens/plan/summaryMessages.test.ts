import { buildStepCredential } from '../../../../test/fixtures/planCredentials';
import { buildPlan } from '../../../domain/plan/buildPlan';
import { buildQueue } from '../../../domain/queue/buildQueue';
import { describeOpenCount, describePlan } from './summaryMessages';

const BANK = buildStepCredential('chase.com');
const STRONG_BANK = buildStepCredential('chase.com', { breachCount: 0 });
const SHOP = buildStepCredential('etsy.com');

describe('describePlan', () => {
  it.each([
    ['a key step and a later one', [BANK, SHOP], true, 'Start with 1 key\u00a0account', /The rest can wait/],
    ['only a key step', [BANK], true, 'Start with 1 key\u00a0account', /matter most\.$/],
    ['no key account', [SHOP], true, '1 password to change', /mark any login as key/],
    ['a strong key account', [STRONG_BANK, SHOP], true, '1 password to change', /^No key account/],
    [
      'an unchecked key account',
      [STRONG_BANK, SHOP],
      false,
      '1 password to change',
      /^So far no key account/,
    ],
    ['no step', [STRONG_BANK], true, 'Nothing to change', /^No password/],
    ['no step and an unfinished check', [STRONG_BANK], false, 'The check isn’t finished', /so far/],
  ])('describes a plan with %s', (_description, credentials, isChecked, title, messagePattern) => {
    expect(describePlan(buildPlan(buildQueue(credentials)), isChecked)).toEqual({
      title,
      message: expect.stringMatching(messagePattern),
    });
  });
});

describe('describeOpenCount', () => {
  it('marks an empty stage as provisional while a check is unfinished', () => {
    expect(describeOpenCount('key', 0, false)).toBe('None found so far');
  });
});
