import { addDaysToDate } from '@/lib/time/dates';
import { DAY_MS, truncateToMinute, type Instant } from '@/lib/time/units';
import { getUtcOffsetMs, getWallClock, resolveWallClock } from '@/lib/time/zonedTime';

/** A time of day that, with its date, identifies one instant even when daylight saving repeats an hour. */
export interface WallTime {
  /** `HH:MM`, or '' until it is chosen. */
  time: string;
  isSecondOccurrence: boolean;
}

export const EMPTY_WALL_TIME: WallTime = { time: '', isSecondOccurrence: false };

/** Returns the instants at which the clock shows `time` on `date`: two in a repeated hour, and otherwise one. */
export function listOccurrences(date: string, time: string, timeZone: string): [number] | [number, number] {
  const first = resolveWallClock({ date, time }, timeZone);
  const second = first + getUtcOffsetMs(first, timeZone) - getUtcOffsetMs(first + DAY_MS, timeZone);
  return second > first && getWallClock(second, timeZone).time === time ? [first, second] : [first];
}

export function toWallTime(instant: Instant | undefined, timeZone: string): WallTime {
  if (instant === undefined) return EMPTY_WALL_TIME;
  const { date, time } = getWallClock(instant, timeZone);
  return { time, isSecondOccurrence: listOccurrences(date, time, timeZone)[1] === truncateToMinute(instant) };
}

export function resolveWallTime(date: string, wallTime: WallTime, timeZone: string): number {
  const [first, second = first] = listOccurrences(date, wallTime.time, timeZone);
  return wallTime.isSecondOccurrence ? second : first;
}

/** Returns the first instant from `earliest` on that matches `wallTime`, so an end before its start means the next day. */
export function resolveWallTimeFrom(earliest: number, wallTime: WallTime, timeZone: string): number {
  const { date } = getWallClock(earliest, timeZone);
  const candidates = [
    resolveWallTime(date, wallTime, timeZone),
    resolveWallTime(date, { ...wallTime, isSecondOccurrence: true }, timeZone),
  ];
  return (
    candidates.find((candidate) => candidate >= earliest) ?? resolveWallTime(addDaysToDate(date, 1), wallTime, timeZone)
  );
}
