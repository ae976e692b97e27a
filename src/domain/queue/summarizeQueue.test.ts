import { buildCredential } from '../../../test/fixtures/buildCredential';
import type { Credential } from '../credential/credential';
import { buildQueue } from './buildQueue';
import { summarizeQueue, type QueueSummary } from './summarizeQueue';

function summarizeCredentials(overrides: Partial<Credential>[]): QueueSummary {
  return summarizeQueue(buildQueue(overrides.map(buildCredential)));
}

describe('summarizeQueue', () => {
  it('counts the entries by status', () => {
    expect(
      summarizeCredentials([
        {},
        {},
        { status: 'skipped' },
        { status: 'done' },
        { status: 'done', isKept: true },
      ]),
    ).toMatchObject({
      totalCount: 5,
      todoCount: 2,
      skippedCount: 1,
      doneCount: 2,
      keptCount: 1,
      refreshedCount: 1,
    });
  });

  it('counts an unchecked entry with no finding as neither healthy nor to refresh', () => {
    expect(
      summarizeCredentials([
        { status: 'skipped' },
        { breachCount: 1 },
        { breachState: 'pending' },
        { status: 'done' },
      ]),
    ).toMatchObject({ healthyOpenCount: 1, toRefreshCount: 1 });
  });

  it('counts unfinished breach checks, including those of done entries', () => {
    expect(
      summarizeCredentials([
        { breachState: 'pending', status: 'done' },
        { breachState: 'pending' },
        { breachState: 'error' },
      ]),
    ).toMatchObject({ breachPendingCount: 2, breachErrorCount: 1 });
  });

  it('counts the findings of open entries only', () => {
    const { openFindingCounts } = summarizeCredentials([
      { password: '8302', breachCount: 1 },
      { password: '8302', status: 'done' },
      { patternResult: 'commonPattern', status: 'skipped' },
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
    [['2027-01-02T00:00:00.000Z', '2027-01-03T00:00:00.000Z', null], '2027-01-03T00:00:00.000Z'],
  ])('returns the latest of the check times %j', (times, expected) => {
    const { lastCheckedAt } = summarizeCredentials(times.map((breachCheckedAt) => ({ breachCheckedAt })));

    expect(lastCheckedAt).toBe(expected);
  });

  it.each([
    ['no entry', [], false],
    [
      'done and checked entries',
      [{ status: 'done' }, { status: 'done', isKept: true, password: '8302' }],
      true,
    ],
    ['a skipped entry', [{ status: 'done' }, { status: 'skipped' }], false],
    ['a failed breach check', [{ status: 'done', breachState: 'error' }], false],
    ['a pending pattern check', [{ status: 'done', patternResult: 'pending' }], false],
  ])('sets isAllClear for %s', (_description, overrides, expected) => {
    expect(summarizeCredentials(overrides).isAllClear).toBe(expected);
  });
});
