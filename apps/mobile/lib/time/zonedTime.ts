// Conversions between instants and a zone's wall clock. They use Intl, because date-fns-tz's results depend on the
// phone's own zone around daylight saving changes.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { DAY_MS, toEpochMs, truncateToMinute, type Instant } from './units';
import { findSupportedName } from './zoneNames';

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
      // An unknown zone falls back to the phone's own, because a throw here would stop all clocking.
      // UnknownZoneNotice then says so on every screen.
      timeZone: findSupportedName(timeZone),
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
  const numbers = getNumericFormat(timeZone).format(toEpochMs(instant)).match(/\d+/g) ?? [];
  // iOS may ignore the 2-digit options.
  const [month, day, year, hour, minute] = numbers.map((digits) => digits.padStart(2, '0'));
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  return parseAsUtc(getWallClock(instant, timeZone)) - truncateToMinute(instant);
}

/** Returns "UTC−05:00". Unlike its time of day, date-fns-tz's offset does not depend on the phone's zone. */
export function formatUtcOffset(instant: Instant, timeZone: string): string | undefined {
  const name = findSupportedName(timeZone);
  return name && `UTC${formatInTimeZone(toEpochMs(instant), name, 'xxx').replace('-', '−')}`;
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
