import type { WeeklyShift } from './scheduleDays';

const SATURDAY = 6;
const FALLBACK_SHIFT: WeeklyShift = { weekdays: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };

/**
 * Returns the initial values of a new shift: the times and site of the most frequent of `shifts`, on the weekdays from
 * Monday to Friday that have no shift, or on Saturday when there is none.
 */
export function getDefaultShift(shifts: WeeklyShift[]): WeeklyShift {
  const [usualShift = FALLBACK_SHIFT] = [...shifts].sort((a, b) => b.weekdays.length - a.weekdays.length);
  const freeWeekdays = FALLBACK_SHIFT.weekdays.filter((day) => !shifts.some(({ weekdays }) => weekdays.includes(day)));
  return { ...usualShift, weekdays: freeWeekdays.length > 0 ? freeWeekdays : [SATURDAY] };
}
