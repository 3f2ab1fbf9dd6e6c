import { useState } from 'react';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { addDaysToDate } from '@/lib/time/dates';
import { useToday } from '@/lib/time/useToday';

import type { DatedDay, ShiftValues } from './scheduleDays';
import { ScheduleEditSheet } from './ScheduleEditSheet';
import { ShiftFields } from './ShiftFields';

const KINDS = ['shift', 'dayOff'] as const;

interface DatedDaySheetProps {
  memberId: string;
  /** Undefined adds a row. */
  day?: DatedDay;
  defaultShift: ShiftValues;
  assignedSiteIds: string[];
  onDismiss: () => void;
}

export function DatedDaySheet({ memberId, day, defaultShift, assignedSiteIds, onDismiss }: DatedDaySheetProps) {
  const today = useToday();
  const [date, setDate] = useState(day?.date ?? addDaysToDate(today, 1));
  const [kind, setKind] = useState<(typeof KINDS)[number]>(day && !day.start ? 'dayOff' : 'shift');
  const [values, setValues] = useState<ShiftValues>({
    start: day?.start ?? defaultShift.start,
    end: day?.end ?? defaultShift.end,
    siteId: day?.start ? day.siteId : defaultShift.siteId,
  });
  const isValid = date >= today || date === day?.date;

  return (
    <ScheduleEditSheet
      title={getText('schedule.dated.add')}
      memberId={memberId}
      originalDays={day ? [day] : []}
      editedDays={[kind === 'dayOff' ? { date } : { date, ...values }]}
      isValid={isValid}
      onDismiss={onDismiss}
    >
      <SegmentedControl
        options={KINDS.map((value) => ({ value, label: getText(`schedule.dated.${value}.label`) }))}
        value={kind}
        onChange={setKind}
      />
      <Text variant="secondary">{getText(`schedule.dated.${kind}.hint`)}</Text>
      <DateTimeField
        mode="date"
        dateStyle="long"
        label={getText('schedule.fields.date')}
        value={date}
        onChange={setDate}
        error={isValid ? undefined : getText('schedule.errors.pastDate')}
      />
      {kind === 'shift' && <ShiftFields value={values} assignedSiteIds={assignedSiteIds} onChange={setValues} />}
    </ScheduleEditSheet>
  );
}
