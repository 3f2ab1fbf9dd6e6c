import type { ReactNode } from 'react';

import { useFormatter } from '@/lib/time/context';
import { useNow } from '@/lib/time/useNow';

import { DayCard } from './DayCard';
import { createDayAxis, selectListedDays, type TimesheetDay } from './timesheetDays';

interface DayListProps {
  days: TimesheetDay[];
  /** When the member was first invited, or undefined until that is known. */
  joinedAt: string | undefined;
  emptyState: ReactNode;
  onAddShift: (date: string) => void;
  /** Shown below the days, and not with the empty state. */
  children?: ReactNode;
}

export function DayList({ days, joinedAt, emptyState, onAddShift, children }: DayListProps) {
  const formatter = useFormatter();
  const now = useNow();
  const listedDays = selectListedDays(days, formatter.getDate(joinedAt ?? now), formatter.getDate(now));
  if (listedDays.length === 0) return emptyState;

  const getSpan = createDayAxis(days, formatter.timeZone, now);
  return (
    <>
      {listedDays.map((day) => (
        <DayCard key={day.date} day={day} span={getSpan(day.date)} onAddShift={onAddShift} />
      ))}
      {children}
    </>
  );
}
