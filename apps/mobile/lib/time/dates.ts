// Arithmetic on `YYYY-MM-DD` dates, which have no time zone and sort as text.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

function toDateText(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateText(addDays(parseISO(date), dayCount));
}

/** Returns 0 for the same date, and a negative number when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Both ends are inclusive. */
export function listDates(startDate: string, endDate: string): string[] {
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(toDateText);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return parseISO(date).getDay();
}
