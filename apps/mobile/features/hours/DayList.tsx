import type { ReactNode } from 'react';

import { useFormatter } from '@/lib/time/context';
import { useNow } from '@/lib/time/useNow';

import { DayCard, type DayActions } from './DayCard';
import { createDayAxis, selectListedDays, type TimesheetDay } from './timesheetDays';

interface DayListProps extends DayActions {
  days: TimesheetDay[];
  /** When the member was first invited, or undefined until that is known. */
  joinedAt: string | undefined;
  emptyState: ReactNode;
  /** Shown below the days, and not with the empty state. */
  children?: ReactNode;
}

export function DayList({ days, joinedAt, emptyState, children, ...actions }: DayListProps) {
  const formatter = useFormatter();
  const now = useNow();
  const listedDays = selectListedDays(days, formatter.getDate(joinedAt ?? now), formatter.getDate(now));
  if (listedDays.length === 0) return emptyState;

  const getSpan = createDayAxis(days, formatter.timeZone, now);
  return (
    <>
      {listedDays.map((day) => (
        <DayCard key={day.date} day={day} span={getSpan(day.date)} {...actions} />
      ))}
      {children}
    </>
  );
}
