import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useSyncExternalStore } from 'react';
import { formatLocalDate } from '../../domain/progress/refreshEvent';
import { useStores } from './useStores';

/** Returns the local calendar date, which it reads again at midnight and on each return to the app. */
export function useToday(): string {
  const { clock, lockStore } = useStores();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: (() => void) | undefined;
      function handleChange(): void {
        cancelTimer?.();
        const time = clock.getTime();
        cancelTimer = clock.startTimer(handleChange, startOfDay(addDays(time, 1)).getTime() - time);
        onChange();
      }
      handleChange();
      // The lock store changes on a return to the app. The timer may have paused, or the time zone changed.
      const unsubscribe = lockStore.subscribe(handleChange);
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
    [clock, lockStore],
  );
  return useSyncExternalStore(subscribe, () => formatLocalDate(new Date(clock.getTime())));
}
