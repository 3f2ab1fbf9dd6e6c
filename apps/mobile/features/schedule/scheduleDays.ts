import type { ScheduleDay } from '@arrivo/api-client';

export const MINUTES_PER_DAY = 24 * 60;

export interface ShiftTimes {
  start: string;
  end: string;
}

export interface ShiftValues extends ShiftTimes {
  siteId?: string;
}

/** The weekday rows that share their times and site. The editor treats them as one shift. */
export interface WeeklyShift extends ShiftValues {
  weekdays: number[];
}

export type DatedDay = ScheduleDay & { date: string };

export interface ScheduleEdit {
  removedDays: ScheduleDay[];
  addedDays: ScheduleDay[];
}

/** Returns the seven weekday numbers in the order of the organization's week. */
export function listWeekdays(weekStartDay: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (weekStartDay + index) % 7);
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function isOvernight({ start, end }: ShiftTimes): boolean {
  return end <= start;
}

/** Returns the wall-clock length, which ignores daylight saving changes. */
export function countShiftMinutes(times: ShiftTimes): number {
  return parseMinuteOfDay(times.end) - parseMinuteOfDay(times.start) + (isOvernight(times) ? MINUTES_PER_DAY : 0);
}

/** Returns the weekly shifts ordered by their first weekday and start, each with its weekdays in week order. */
export function groupWeeklyShifts(days: ScheduleDay[], weekStartDay: number): WeeklyShift[] {
  const shifts = new Map<string, WeeklyShift>();
  for (const weekday of listWeekdays(weekStartDay)) {
    for (const { start = '', end = '', siteId } of days.filter((day) => day.weekday === weekday)) {
      const key = [start, end, siteId].join();
      shifts.set(key, { start, end, siteId, weekdays: [...(shifts.get(key)?.weekdays ?? []), weekday] });
    }
  }
  return [...shifts.values()];
}

export function expandWeeklyShift({ weekdays, start, end, siteId }: WeeklyShift): ScheduleDay[] {
  return weekdays.map((weekday) => ({ weekday, start, end, siteId }));
}

export function listDatedDays(days: ScheduleDay[]): DatedDay[] {
  return days.filter((day): day is DatedDay => day.date !== undefined);
}

export function getDayKey({ weekday, date, start, end, siteId }: ScheduleDay): string {
  return [weekday, date, start, end, siteId].join();
}

/** A day off excludes every other row of its date. */
function isSuperseded(day: ScheduleDay, addedDay: ScheduleDay): boolean {
  const isEitherDayOff = day.start === undefined || addedDay.start === undefined;
  return day.date !== undefined && day.date === addedDay.date && isEitherDayOff;
}

/** Idempotent, so that a retry after a lost reply adds no duplicate rows. */
export function applyScheduleEdit(days: ScheduleDay[], { removedDays, addedDays }: ScheduleEdit): ScheduleDay[] {
  const replacedKeys = new Set([...removedDays, ...addedDays].map(getDayKey));
  const keptDays = days.filter(
    (day) => !replacedKeys.has(getDayKey(day)) && !addedDays.some((addedDay) => isSuperseded(day, addedDay)),
  );
  return [...keptDays, ...addedDays];
}
