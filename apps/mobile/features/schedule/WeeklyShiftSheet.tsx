import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { toggleValue } from '@/lib/selection';
import { formatWeekday } from '@/lib/time/formatter';

import { expandWeeklyShift, listWeekdays, type WeeklyShift } from './scheduleDays';
import { ScheduleEditSheet } from './ScheduleEditSheet';
import { DEFAULT_SHIFT_TIMES, ShiftFields, type ShiftValues } from './ShiftFields';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

interface WeeklyShiftSheetProps {
  memberId: string;
  /** Undefined adds a shift. */
  shift?: WeeklyShift;
  onDismiss: () => void;
}

export function WeeklyShiftSheet({ memberId, shift, onDismiss }: WeeklyShiftSheetProps) {
  const { weekStartDay } = useMe().organization;
  const [weekdays, setWeekdays] = useState(shift?.weekdays ?? MONDAY_TO_FRIDAY);
  const [values, setValues] = useState<ShiftValues>(shift ?? DEFAULT_SHIFT_TIMES);
  const isValid = weekdays.length > 0;

  return (
    <ScheduleEditSheet
      title={getText(shift ? 'schedule.weekly.edit' : 'schedule.weekly.add')}
      memberId={memberId}
      originalDays={shift ? expandWeeklyShift(shift) : []}
      editedDays={expandWeeklyShift({ ...values, weekdays })}
      isValid={isValid}
      onDismiss={onDismiss}
    >
      <Field label={getText('schedule.fields.days')} error={isValid ? undefined : getText('schedule.errors.noWeekday')}>
        <View className="flex-row flex-wrap justify-between gap-0.5">
          {listWeekdays(weekStartDay).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'weekdayNarrow')}
              accessibilityLabel={formatWeekday(weekday)}
              isSelected={weekdays.includes(weekday)}
              onPress={() => setWeekdays(toggleValue(weekdays, weekday))}
            />
          ))}
        </View>
      </Field>
      <ShiftFields value={values} onChange={setValues} />
    </ScheduleEditSheet>
  );
}
