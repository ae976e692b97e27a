import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate, type RefreshEvent } from './refreshEvent';

const RECENT_DAY_COUNT = 7;

export interface Streak {
  currentStreak: number;
  bestStreak: number;
  lastActiveDay: string | null;
}

interface DailyUpdateCount {
  localDate: string;
  /** The full English name, such as `Monday`. */
  weekday: string;
  count: number;
}

/**
 * Counts consecutive days with an `updated` event. The current streak ends on `today` (`yyyy-MM-dd`) or on
 * the day before.
 */
export function computeStreak(events: readonly RefreshEvent[], today: string): Streak {
  const activeDates = [...countUpdatesByDate(events).keys()].sort();
  const streakByEndDate = new Map<string, number>();
  for (const localDate of activeDates) {
    streakByEndDate.set(localDate, (streakByEndDate.get(shiftDate(localDate, -1)) ?? 0) + 1);
  }
  return {
    currentStreak: streakByEndDate.get(today) ?? streakByEndDate.get(shiftDate(today, -1)) ?? 0,
    bestStreak: Math.max(0, ...streakByEndDate.values()),
    lastActiveDay: activeDates[activeDates.length - 1] ?? null,
  };
}

/** Returns the number of `updated` events on each of the 7 days that end on `today`, oldest first. */
export function countRecentUpdates(events: readonly RefreshEvent[], today: string): DailyUpdateCount[] {
  const countByDate = countUpdatesByDate(events);
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const localDate = shiftDate(today, index + 1 - RECENT_DAY_COUNT);
    return {
      localDate,
      weekday: format(parseISO(localDate), 'EEEE'),
      count: countByDate.get(localDate) ?? 0,
    };
  });
}

function countUpdatesByDate(events: readonly RefreshEvent[]): Map<string, number> {
  const countByDate = new Map<string, number>();
  for (const { action, localDate } of events) {
    if (action === 'updated') countByDate.set(localDate, (countByDate.get(localDate) ?? 0) + 1);
  }
  return countByDate;
}

function shiftDate(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(localDate), dayCount));
}
