import type { DateRange } from '@arrivo/api-client';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getText } from '@/lib/i18n';
import { addDaysToDate } from '@/lib/time/dates';
import { formatDate, formatDateRange } from '@/lib/time/formatter';

import { HoursSummary, HoursSummarySkeleton } from './HoursSummary';
import type { RangeSelection } from './useRangeSelection';
import type { TimesheetQuery } from './useTimesheet';

function containsDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns "Jan 4 – 17", with the year when it is not this one, or with a note when the range holds today. */
export function describeRange({ range, date, today }: RangeSelection, bounds: DateRange | undefined): string {
  if (!bounds) return formatDate(date, 'withYear');
  const dates = formatDateRange(bounds.startDate, bounds.endDate);
  if (!containsDate(bounds, today)) {
    const year = bounds.endDate.slice(0, 4);
    return today.startsWith(year) ? dates : `${dates} · ${year}`;
  }
  if (range === 'week') return `${dates} · ${getText('hours.thisWeek')}`;
  return `${dates} · ${getText(bounds.endDate === today ? 'hours.lastDay' : 'hours.thisPeriod')}`;
}

/** Steps past the server's bounds. The button for today also leads back from a range that failed to load. */
export function RangeStepper({ selection, bounds }: { selection: RangeSelection; bounds: DateRange | undefined }) {
  const { range, date, today, selectDate } = selection;
  const isCurrent = bounds ? containsDate(bounds, today) : date === today;
  return (
    <>
      {!isCurrent && (
        <IconButton icon="today-outline" label={getText(`hours.current.${range}`)} onPress={() => selectDate()} />
      )}
      <IconButton
        icon="chevron-back"
        label={getText(`hours.previous.${range}`)}
        isDisabled={!bounds}
        onPress={() => bounds && selectDate(addDaysToDate(bounds.startDate, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={getText(`hours.next.${range}`)}
        isDisabled={!bounds}
        onPress={() => bounds && selectDate(addDaysToDate(bounds.endDate, 1))}
      />
    </>
  );
}

/** The Week and Pay period switch above the selected range's summary. */
export function RangeOverview({ selection, query }: { selection: RangeSelection; query: TimesheetQuery }) {
  return (
    <>
      <SegmentedControl
        value={selection.range}
        onChange={selection.selectRange}
        options={(['week', 'period'] as const).map((value) => ({ value, label: getText(`hours.ranges.${value}`) }))}
      />
      {query.data ? <HoursSummary timesheet={query.data} /> : !query.error && <HoursSummarySkeleton />}
    </>
  );
}
