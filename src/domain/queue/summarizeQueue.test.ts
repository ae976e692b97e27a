import {
  buildCredential,
  KEPT_STATUS,
  REFRESHED_STATUS,
  SKIPPED_STATUS,
  type CredentialOverrides,
} from '../../../test/fixtures/buildCredential';
import { buildQueue } from './buildQueue';
import { summarizeQueue, type QueueSummary } from './summarizeQueue';

function summarizeCredentials(overrides: CredentialOverrides[]): QueueSummary {
  return summarizeQueue(buildQueue(overrides.map(buildCredential)));
}

describe('summarizeQueue', () => {
  it('counts the credentials by status', () => {
    expect(
      summarizeCredentials([
        {},
        {},
        { status: SKIPPED_STATUS },
        { status: REFRESHED_STATUS },
        { status: KEPT_STATUS },
        { status: { ...KEPT_STATUS, outcome: 'siteGone' } },
      ]),
    ).toMatchObject({
      totalCount: 6,
      todoCount: 2,
      skippedCount: 1,
      doneCount: 3,
      setAsideCount: 1,
      keptCount: 1,
      refreshedCount: 1,
    });
  });

  it('counts a reopened credential as to do', () => {
    expect(summarizeCredentials([{ status: REFRESHED_STATUS, breachCount: 1 }])).toMatchObject({
      todoCount: 1,
      doneCount: 0,
      openFindingCounts: { breached: 1 },
    });
  });

  it('counts a kept breach apart from the open ones', () => {
    expect(
      summarizeCredentials([{ status: { ...KEPT_STATUS, acceptedRisks: ['breached'] }, breachCount: 1 }]),
    ).toMatchObject({ keptBreachedCount: 1, openFindingCounts: { breached: 0 } });
  });

  it('counts unfinished breach checks, including those of done credentials', () => {
    expect(
      summarizeCredentials([
        { breachState: 'pending', status: REFRESHED_STATUS },
        { breachState: 'pending' },
        { breachState: 'error' },
      ]),
    ).toMatchObject({ breachPendingCount: 2, breachErrorCount: 1 });
  });

  it('counts the findings of open credentials only', () => {
    const { openFindingCounts } = summarizeCredentials([
      { password: '8302', breachCount: 1 },
      { password: '8302', status: { ...KEPT_STATUS, acceptedRisks: ['reused'] } },
      { patternResult: 'commonPattern', status: SKIPPED_STATUS },
    ]);

    expect(openFindingCounts).toEqual({
      breached: 1,
      reused: 1,
      weak: 1,
      guessable: 1,
      short: 1,
      noSpecial: 1,
    });
  });

  it.each([
    [[null], null],
    [['2027-01-02T00:00:00.000Z', '2027-01-03T00:00:00.000Z', null], '2027-01-02T00:00:00.000Z'],
  ])('returns the oldest of the check times %j', (times, expected) => {
    const { oldestCheckedAt } = summarizeCredentials(times.map((breachCheckedAt) => ({ breachCheckedAt })));

    expect(oldestCheckedAt).toBe(expected);
  });

  it.each([
    ['no credential', [], false],
    [
      'done and checked credentials',
      [{ status: REFRESHED_STATUS }, { status: KEPT_STATUS, password: '8302' }],
      true,
    ],
    ['a skipped credential', [{ status: REFRESHED_STATUS }, { status: SKIPPED_STATUS }], false],
    ['a failed breach check', [{ status: REFRESHED_STATUS, breachState: 'error' }], false],
    ['a pending pattern check', [{ status: REFRESHED_STATUS, patternResult: 'pending' }], false],
  ])('sets isComplete for %s', (_description, overrides, expected) => {
    expect(summarizeCredentials(overrides).isComplete).toBe(expected);
  });
});
