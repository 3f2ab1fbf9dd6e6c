import { useFormatter } from '@/lib/time/context';
import { formatDate } from '@/lib/time/formatter';
import { DAY_MS, toEpochMs, type Instant } from '@/lib/time/units';
import { useNow } from '@/lib/time/useNow';

/** Returns a function that formats an instant as "07:51" today, "Sun 22:00" in the last days, and else as "Jan 14". */
export function useMomentFormat(): (instant: Instant) => string {
  const { formatTime, getDate } = useFormatter();
  const now = useNow();

  return (instant) => {
    const date = getDate(instant);
    if (date === getDate(now)) return formatTime(instant);
    if (now - toEpochMs(instant) < 6 * DAY_MS) return `${formatDate(date, 'weekdayShort')} ${formatTime(instant)}`;
    return formatDate(date, 'short');
  };
}
