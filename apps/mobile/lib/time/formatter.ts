import type { DeviceAdapter } from '../adapters';
import { getLocaleTag, getText } from '../i18n';
import { countDaysBetween } from './dates';
import { SECOND_MS, type Instant } from './units';
import { getUtcOffsetMs, getWallClock } from './zonedTime';
import { getZoneCity, isTimeZoneSupported } from './zoneNames';

const DATE_STYLES = {
  /** Thursday, January 14 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Thu, Jan 14 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 14 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 14, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Thu */
  weekdayShort: { weekday: 'short' },
  /** T */
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type Formatter = ReturnType<typeof createFormatter>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(date: string, style: DateStyle = 'medium'): string {
  const key = `${getLocaleTag()} ${style}`;
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(getLocaleTag(), { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, format);
  return format.format(Date.parse(date));
}

/** Formats a weekday number, where 0 is Sunday. */
export function formatWeekday(weekday: number, style: DateStyle = 'weekday'): string {
  return formatDate(`2023-01-0${weekday + 1}`, style);
}

/** Returns "Jan 4 – 17" or "Dec 21 – Jan 3". */
export function formatDateRange(startDate: string, endDate: string): string {
  const [start, end] = [formatDate(startDate, 'short'), formatDate(endDate, 'short')];
  if (startDate === endDate) return start;
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) return `${start} – ${end}`;
  const isDayFirst = /^\d/.test(start);
  return isDayFirst ? `${Number(startDate.slice(8))} – ${end}` : `${start} – ${Number(endDate.slice(8))}`;
}

/** Returns "7 h 40 min", "8 h 00 min" or "45 min". */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < 0) return `−${formatDuration(-totalMinutes)}`;
  if (totalMinutes < 60) return getText('ui.duration.minutes', { minutes: totalMinutes });
  const minutes = padTwoDigits(totalMinutes % 60);
  return getText('ui.duration.hoursAndMinutes', { hours: Math.floor(totalMinutes / 60), minutes });
}

/** Returns "+45 min" or "−1 h 10 min". */
export function formatSignedDuration(totalMinutes: number): string {
  return `${totalMinutes > 0 ? '+' : ''}${formatDuration(totalMinutes)}`;
}

/** Returns a stopwatch reading such as "0:04:12". */
export function formatElapsed(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  return `${Math.floor(seconds / 3600)}:${padTwoDigits(Math.floor(seconds / 60) % 60)}:${padTwoDigits(seconds % 60)}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the formats that depend on the organization's time zone or the phone's clock style. */
export function createFormatter(timeZone: string, device: Pick<DeviceAdapter, 'timeZone' | 'uses24HourClock'>) {
  /** Formats an `HH:MM` time of day. */
  function formatTimeOfDay(time: string): string {
    if (device.uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return getText(hour < 12 ? 'ui.time.am' : 'ui.time.pm', { time: `${hour % 12 || 12}${time.slice(2)}` });
  }

  function formatTime(instant: Instant): string {
    return formatTimeOfDay(getWallClock(instant, timeZone).time);
  }

  function formatTimeRange(start: Instant, end: Instant): string {
    return `${formatTime(start)} – ${formatTime(end)}`;
  }

  /** Returns the organization's `YYYY-MM-DD` date at `instant`. */
  function getDate(instant: Instant): string {
    return getWallClock(instant, timeZone).date;
  }

  function formatDateTime(instant: Instant, style: DateStyle = 'medium'): string {
    return `${formatDate(getDate(instant), style)} · ${formatTime(instant)}`;
  }

  /** Returns "today", "tomorrow", "Monday", or the date when a weekday would be ambiguous. */
  function formatUpcomingDay(instant: Instant, now: number): string {
    const dayCount = countDaysBetween(getDate(now), getDate(instant));
    if (dayCount <= 1) return getText(dayCount === 1 ? 'ui.time.tomorrow' : 'ui.time.today');
    return formatDate(getDate(instant), dayCount < 7 ? 'weekday' : 'short');
  }

  /** Returns "tomorrow at 07:00". */
  function formatUpcomingTime(instant: Instant, now: number): string {
    return getText('ui.time.dayAndTime', { day: formatUpcomingDay(instant, now), time: formatTime(instant) });
  }

  /** Names the organization's zone, which a schedule's times of day are in, unless the phone's clock agrees with it. */
  function getScheduleZoneNote(instant: Instant): string | undefined {
    const hasSameOffset =
      isTimeZoneSupported(timeZone) && getUtcOffsetMs(instant, timeZone) === getUtcOffsetMs(instant, device.timeZone);
    return hasSameOffset ? undefined : getText('ui.time.zoneNote', { city: getZoneCity(timeZone) });
  }

  /** Names the zone that instants are formatted in, unless it is the organization's and the phone's clock agrees. */
  function getZoneNote(instant: Instant): string | undefined {
    return isTimeZoneSupported(timeZone) ? getScheduleZoneNote(instant) : getText('ui.time.phoneZoneNote');
  }

  return {
    timeZone,
    formatTimeOfDay,
    formatTime,
    formatTimeRange,
    formatDateTime,
    formatUpcomingDay,
    formatUpcomingTime,
    getDate,
    getScheduleZoneNote,
    getZoneNote,
  };
}
