import { useState } from 'react';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { addDaysToDate } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import type { DatedDay } from './scheduleDays';
import { ScheduleEditSheet } from './ScheduleEditSheet';
import { DEFAULT_SHIFT_TIMES, ShiftFields, type ShiftValues } from './ShiftFields';

const KINDS = ['shift', 'dayOff'] as const;

interface DatedDaySheetProps {
  memberId: string;
  /** Undefined adds a row. */
  day?: DatedDay;
  onDismiss: () => void;
}

export function DatedDaySheet({ memberId, day, onDismiss }: DatedDaySheetProps) {
  const today = useFormatter().getDate(useNow());
  const [date, setDate] = useState(day?.date ?? addDaysToDate(today, 1));
  const [kind, setKind] = useState<(typeof KINDS)[number]>(day && !day.start ? 'dayOff' : 'shift');
  const [values, setValues] = useState<ShiftValues>({
    start: day?.start ?? DEFAULT_SHIFT_TIMES.start,
    end: day?.end ?? DEFAULT_SHIFT_TIMES.end,
    siteId: day?.siteId,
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
      {kind === 'shift' && <ShiftFields value={values} onChange={setValues} />}
    </ScheduleEditSheet>
  );
}
