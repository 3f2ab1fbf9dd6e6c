import type { DateRange, Hours, TimeEntry } from '@arrivo/api-client';
import { useQueryClient } from '@tanstack/react-query';

import { useNow } from '@/lib/time/useNow';

import { mergeEntryCopies, selectNewestEntries, type WorkDates } from './entryCopies';
import { listOwnEntryLists, useEntries, useHours, usePendingCorrections, type HoursQuery } from './queries';
import { buildTimesheetDays, sumBy, type TimesheetDay } from './timesheetDays';
import { useClockEntries } from './useClockEntries';
import { useRangePrefetch } from './useRangePrefetch';

export interface Timesheet {
  hours: Hours;
  days: TimesheetDay[];
  /** The sum of the listed entries. It differs from the server's total while punches are queued. */
  totalMinutes: number;
}

export interface TimesheetQuery {
  data: Timesheet | undefined;
  /** Known before `data`, as soon as the totals have loaded. */
  bounds: DateRange | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Returns the member's own entries from the newest saved lists of `workDates`, and the clock's entries of any date. */
function useOwnEntries(workDates: WorkDates, now: number): TimeEntry[] {
  const serverEntries = selectNewestEntries(listOwnEntryLists(useQueryClient()), workDates);
  return mergeEntryCopies(serverEntries, useClockEntries(now), now);
}

/** Joins a range's totals, entries and pending corrections. The member's own timesheet includes queued punches. */
export function useTimesheet({ range, date, memberId }: HoursQuery): TimesheetQuery {
  const now = useNow();
  const hoursQuery = useHours({ range, date, memberId });
  const hours = hoursQuery.data;
  const workDates = hours && { from: hours.startDate, to: hours.endDate, memberId };
  const entriesQuery = useEntries(workDates);
  const correctionsQuery = usePendingCorrections(workDates);
  const ownEntries = useOwnEntries(workDates ?? { from: date, to: date }, now);
  useRangePrefetch(!memberId && entriesQuery.isSuccess);

  function buildTimesheet(): Timesheet | undefined {
    if (!hours || !entriesQuery.data) return undefined;
    const entries = memberId ? entriesQuery.data : ownEntries;
    const days = buildTimesheetDays(hours, entries, correctionsQuery.data ?? [], now);
    return { hours, days, totalMinutes: sumBy(days, (day) => day.workedMinutes) };
  }

  const startedQueries = hours ? [hoursQuery, entriesQuery, correctionsQuery] : [hoursQuery];
  return {
    data: buildTimesheet(),
    bounds: hours,
    error: hoursQuery.error ?? entriesQuery.error,
    refetch: () => Promise.all(startedQueries.map((query) => query.refetch())),
  };
}
