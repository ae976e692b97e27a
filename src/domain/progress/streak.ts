import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { groupByKey } from '../groupByKey';
import { formatLocalDate, type RefreshEvent } from './refreshEvent';

const RECENT_DAY_COUNT = 7;

/** The shorter way between two time zones this far apart crosses the date line. */
const MIN_DATE_LINE_SHIFT_MINUTES = 12 * 60;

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
 * Counts consecutive days with an `updated` event. The current streak ends on `today` (`yyyy-MM-dd`), on the
 * day before, or, after travel that turned the date back, on the day after. A date that was skipped by
 * crossing the date line westwards does not end a streak.
 */
export function computeStreak(
  events: readonly RefreshEvent[],
  today: string,
  utcOffsetMinutes: number,
): Streak {
  const updatesByDate = groupUpdatesByDate(events);
  const streakByEndDate = new Map<string, number>();

  function getPrecedingStreak(localDate: string, laterOffset: number | undefined): number {
    const adjacentStreak = streakByEndDate.get(shiftDate(localDate, -1));
    if (adjacentStreak !== undefined) return adjacentStreak;
    const earlierDate = shiftDate(localDate, -2);
    const isDateSkipped = updatesByDate
      .get(earlierDate)
      ?.some((update) => hasCrossedDateLine(update.utcOffsetMinutes, laterOffset));
    return isDateSkipped ? (streakByEndDate.get(earlierDate) ?? 0) : 0;
  }

  const activeDates = [...updatesByDate.keys()].sort();
  for (const localDate of activeDates) {
    const firstOffset = updatesByDate.get(localDate)?.[0]?.utcOffsetMinutes;
    streakByEndDate.set(localDate, getPrecedingStreak(localDate, firstOffset) + 1);
  }
  return {
    currentStreak:
      streakByEndDate.get(shiftDate(today, 1)) ??
      streakByEndDate.get(today) ??
      getPrecedingStreak(today, utcOffsetMinutes),
    bestStreak: Math.max(0, ...streakByEndDate.values()),
    lastActiveDay: activeDates[activeDates.length - 1] ?? null,
  };
}

/** Returns the number of `updated` events on each of the 7 days that end on `today`, oldest first. */
export function countRecentUpdates(events: readonly RefreshEvent[], today: string): DailyUpdateCount[] {
  const updatesByDate = groupUpdatesByDate(events);
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const localDate = shiftDate(today, index + 1 - RECENT_DAY_COUNT);
    return {
      localDate,
      weekday: format(parseISO(localDate), 'EEEE'),
      count: updatesByDate.get(localDate)?.length ?? 0,
    };
  });
}

function groupUpdatesByDate(events: readonly RefreshEvent[]): Map<string, RefreshEvent[]> {
  return groupByKey(events, ({ action, localDate }) => (action === 'updated' ? localDate : null));
}

function hasCrossedDateLine(earlierOffset: number | undefined, laterOffset: number | undefined): boolean {
  if (earlierOffset === undefined || laterOffset === undefined) return false;
  return laterOffset - earlierOffset >= MIN_DATE_LINE_SHIFT_MINUTES;
}

function shiftDate(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(localDate), dayCount));
}
