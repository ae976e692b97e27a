import type { RefreshEvent } from './refreshEvent';
import { computeStreak, countRecentUpdates } from './streak';

const TODAY = '2027-01-10';

function buildEvents(localDates: string[], overrides: Partial<RefreshEvent> = {}): RefreshEvent[] {
  return localDates.map((localDate, index) => ({
    id: `event-${index}`,
    credentialId: 'credential',
    occurredAt: `${localDate}T12:00:00.000Z`,
    localDate,
    action: 'updated',
    ...overrides,
  }));
}

describe('computeStreak', () => {
  it('is zero without events', () => {
    expect(computeStreak([], TODAY, 0)).toEqual({ currentStreak: 0, bestStreak: 0, lastActiveDay: null });
  });

  it.each([
    ['ends today', 2, ['2027-01-09', '2027-01-10']],
    ['ends yesterday', 2, ['2027-01-08', '2027-01-09']],
    ['ended two days ago', 0, ['2027-01-07', '2027-01-08']],
    ['follows a gap', 1, ['2027-01-08', '2027-01-10']],
    ['has two updates on one day', 1, ['2027-01-10', '2027-01-10']],
    ['is out of order', 3, ['2027-01-10', '2027-01-08', '2027-01-09']],
    ['ends tomorrow after the date turned back', 3, ['2027-01-09', '2027-01-10', '2027-01-11']],
    ['has only tomorrow after the date turned back', 1, ['2027-01-11']],
  ])('counts a sequence that %s as %i', (_description, expectedStreak, localDates) => {
    expect(computeStreak(buildEvents(localDates), TODAY, 0).currentStreak).toBe(expectedStreak);
  });

  it.each([
    ['a year boundary', '2026-12-31', '2027-01-01'],
    ['a leap day', '2028-02-29', '2028-03-01'],
    ['a daylight saving change', '2027-03-28', '2027-03-29'],
  ])('continues across %s', (_description, yesterday, today) => {
    expect(computeStreak(buildEvents([yesterday, today]), today, 0).currentStreak).toBe(2);
  });

  it('reports an earlier, longer streak as the best', () => {
    const events = buildEvents(['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-09']);

    expect(computeStreak(events, TODAY, 0)).toEqual({
      currentStreak: 1,
      bestStreak: 3,
      lastActiveDay: '2027-01-09',
    });
  });

  it.each(['skipped', 'deleted'] as const)('ignores a %s event', (action) => {
    expect(computeStreak(buildEvents([TODAY], { action }), TODAY, 0).currentStreak).toBe(0);
  });

  it('uses the stored local date instead of the timestamp', () => {
    const events = buildEvents(['2027-01-09', '2027-01-10'], { occurredAt: '2027-01-09T23:00:00.000Z' });

    expect(computeStreak(events, TODAY, 0).currentStreak).toBe(2);
  });
});

describe('computeStreak after two days in Los Angeles', () => {
  const SYDNEY_OFFSET = 660;
  const NEW_YORK_OFFSET = -300;
  const earlierEvents = buildEvents(['2027-01-07', '2027-01-08'], { utcOffsetMinutes: -480 });

  it.each([
    ['Sydney, where a date was skipped', 2, SYDNEY_OFFSET],
    ['New York, where a date was missed', 0, NEW_YORK_OFFSET],
  ])('in %s, is %i', (_description, expectedStreak, utcOffsetMinutes) => {
    expect(computeStreak(earlierEvents, TODAY, utcOffsetMinutes).currentStreak).toBe(expectedStreak);
  });

  it('continues with an update in Sydney, from wherever it is viewed later', () => {
    const events = [...earlierEvents, ...buildEvents([TODAY], { utcOffsetMinutes: SYDNEY_OFFSET })];

    expect(computeStreak(events, '2027-02-01', NEW_YORK_OFFSET).bestStreak).toBe(3);
  });
});

describe('countRecentUpdates', () => {
  it('counts the updates of the last 7 days, oldest first', () => {
    const events = buildEvents(['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-10', '2027-01-11']);

    expect(countRecentUpdates(events, TODAY)).toEqual([
      { localDate: '2027-01-04', weekday: 'Monday', count: 1 },
      { localDate: '2027-01-05', weekday: 'Tuesday', count: 0 },
      { localDate: '2027-01-06', weekday: 'Wednesday', count: 0 },
      { localDate: '2027-01-07', weekday: 'Thursday', count: 0 },
      { localDate: '2027-01-08', weekday: 'Friday', count: 0 },
      { localDate: '2027-01-09', weekday: 'Saturday', count: 0 },
      { localDate: '2027-01-10', weekday: 'Sunday', count: 2 },
    ]);
  });
});
