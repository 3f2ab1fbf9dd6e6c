import { getText } from '@/lib/i18n';
import { formatWeekday, type Formatter } from '@/lib/time/formatter';

import { isOvernight, type ShiftTimes } from './scheduleDays';

const MIN_RANGE_LENGTH = 3;

/** Returns "Mon – Fri" for consecutive weekdays, and otherwise "Mon, Wed". `weekdays` are in week order. */
export function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === 7) return getText('schedule.everyDay');
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort'));
  const isConsecutive = weekdays.every((weekday, index) => weekday === ((weekdays[0] ?? 0) + index) % 7);
  return isConsecutive && names.length >= MIN_RANGE_LENGTH ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}

export function formatShiftTimes(times: ShiftTimes, formatter: Formatter): string {
  const range = `${formatter.formatTimeOfDay(times.start)} – ${formatter.formatTimeOfDay(times.end)}`;
  return isOvernight(times) ? getText('schedule.overnightRange', { range }) : range;
}
