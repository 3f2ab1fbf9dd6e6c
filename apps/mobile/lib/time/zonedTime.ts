// Conversions between instants and a zone's wall clock. They use Intl, because date-fns-tz's results depend on the
// phone's own zone around daylight saving changes.
import { DAY_MS, toEpochMs, truncateToMinute, type Instant } from './units';

export interface WallClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:MM` */
  time: string;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

export function getWallClock(instant: Instant, timeZone: string): WallClock {
  const [month, day, year, hour, minute] = getNumericFormat(timeZone).format(toEpochMs(instant)).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  return parseAsUtc(getWallClock(instant, timeZone)) - truncateToMinute(instant);
}

/** Returns the instant of a wall-clock time. A skipped time moves forward, and a repeated one means the first. */
export function resolveWallClock(wallClock: WallClock, timeZone: string): number {
  const utcTime = parseAsUtc(wallClock);
  const offsetBefore = getUtcOffsetMs(utcTime - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(utcTime + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMs(utcTime - offset, timeZone) === offset,
  );
  return utcTime - (validOffset ?? offsetBefore);
}
