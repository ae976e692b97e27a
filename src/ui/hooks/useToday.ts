import { useStore } from 'zustand';
import { formatLocalDate } from '../../domain/progress/refreshEvent';
import { useStores } from './useStores';

/** Returns the local calendar date. The lock store changes on each return to the app, which re-reads it. */
export function useToday(): string {
  const { clock, lockStore } = useStores();
  return useStore(lockStore, () => formatLocalDate(new Date(clock.getTime())));
}
