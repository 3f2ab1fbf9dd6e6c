import type { CorrectionRequest, Hours, HoursDay, TimeEntry } from '@arrivo/api-client';

import { countRunningMinutes, getEntrySpan, type TimeSpan } from '@/features/entry/entryTimes';
import { HOUR_MS } from '@/lib/time/units';
import { resolveWallClock } from '@/lib/time/zonedTime';

export interface TimesheetDay extends HoursDay {
  entries: TimeEntry[];
  /** Pending requests to add a shift on this day. */
  missingShifts: CorrectionRequest[];
  runningMinutes: number;
}

/** An undone automatic clock-in is hidden. An entry that a person removed stays, so that its history can be read. */
function isEntryListed(entry: TimeEntry): boolean {
  return entry.state !== 'voided' || entry.source === 'corrected';
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Groups entries by work date. A day's total is the sum of its listed entries, so queued punches are included. */
export function buildTimesheetDays(
  hours: Hours,
  entries: TimeEntry[],
  pendingCorrections: CorrectionRequest[],
  now: number,
): TimesheetDay[] {
  return hours.days.map((day) => {
    const dayEntries = entries.filter((entry) => entry.workDate === day.date && isEntryListed(entry));
    return {
      ...day,
      entries: dayEntries,
      missingShifts: pendingCorrections.filter(
        (request) => !request.timeEntryId && request.proposedWorkDate === day.date,
      ),
      workedMinutes: sumBy(dayEntries, (entry) => entry.workedMinutes),
      runningMinutes: sumBy(dayEntries, (entry) => countRunningMinutes(entry, now)),
    };
  });
}

/**
 * Returns the days that have something to show, newest first. That includes a past shift without an entry, but not
 * before `joinDate`, because a weekly schedule also matches the dates before the member joined.
 */
export function selectListedDays(days: TimesheetDay[], joinDate: string, today: string): TimesheetDay[] {
  return days
    .filter(
      (day) =>
        day.entries.length + day.missingShifts.length > 0 ||
        (day.timeOffType !== undefined && day.date <= today) ||
        (day.scheduledMinutes > 0 && joinDate <= day.date && day.date < today),
    )
    .reverse();
}

/** Returns each day's part of one shared time axis, so that the timelines of different days line up. */
export function createDayAxis(days: TimesheetDay[], timeZone: string, now: number): (date: string) => TimeSpan {
  const getDayStart = (date: string) => resolveWallClock({ date, time: '00:00' }, timeZone);
  const offsets = days.flatMap((day) =>
    day.entries.flatMap((entry) => {
      const { start, end } = getEntrySpan(entry, now);
      const dayStart = getDayStart(day.date);
      return [start - dayStart, end - dayStart];
    }),
  );
  const startOffset = Math.min(...offsets) - HOUR_MS;
  const endOffset = Math.max(startOffset + 10 * HOUR_MS, Math.max(...offsets) + HOUR_MS);
  return (date) => {
    const dayStart = getDayStart(date);
    return { start: dayStart + startOffset, end: dayStart + endOffset };
  };
}
