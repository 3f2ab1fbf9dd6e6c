import type { ShiftView } from '@/features/clock/selectors';
import { getText } from '@/lib/i18n';
import { formatDuration, formatElapsed, type Formatter } from '@/lib/time/formatter';
import { countMinutes, toEpochMs } from '@/lib/time/units';

/** Returns what the dial shows while the member is off: a shift that is still due today, the last clock-out, or the next shift. */
export function describeOffShift(
  { scheduledShift, entries }: Pick<ShiftView, 'scheduledShift' | 'entries'>,
  now: number,
  formatter: Formatter,
): { figure: string; caption: string } {
  const today = formatter.getDate(now);
  const lastEnd = entries.at(-1)?.end;
  const start = scheduledShift?.shiftStart;
  const hasLeftShift = start !== undefined && lastEnd !== undefined && toEpochMs(lastEnd) > start;

  if (start !== undefined && !hasLeftShift && (start <= now || formatter.getDate(start) === today)) {
    const minutes = countMinutes(now, start);
    const captionKey = minutes > 0 ? 'startsIn' : minutes === 0 ? 'startsNow' : 'startedAgo';
    const caption = getText(`today.dial.${captionKey}`, { duration: formatDuration(Math.abs(minutes)) });
    return { figure: formatter.formatTime(start), caption };
  }
  if (lastEnd !== undefined && (hasLeftShift || formatter.getDate(lastEnd) === today)) {
    return { figure: formatter.formatTime(lastEnd), caption: getText('today.dial.clockedOut') };
  }
  if (start !== undefined) {
    const caption = getText('today.dial.nextShift', { day: formatter.formatUpcomingDay(start, now) });
    return { figure: formatter.formatTime(start), caption };
  }
  return { figure: formatElapsed(0), caption: getText('today.dial.noShift') };
}
