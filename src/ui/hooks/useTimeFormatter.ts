import { formatLocalDate } from '../../domain/progress/refreshEvent';
import { useToday } from './useToday';

/** Returns a function that formats an ISO time as "today at 09:12" or "on 3 Jan 2027", in the device's locale. */
export function useTimeFormatter(): (isoTime: string) => string {
  const today = useToday();
  return (isoTime) => {
    const time = new Date(isoTime);
    return formatLocalDate(time) === today
      ? `today at ${time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`
      : `on ${time.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' })}`;
  };
}
