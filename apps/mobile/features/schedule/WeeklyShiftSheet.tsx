import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { toggleValue } from '@/lib/selection';
import { useIsLargeText } from '@/lib/theme/useTheme';
import { formatWeekday } from '@/lib/time/formatter';

import { expandWeeklyShift, listWeekdays, type ShiftValues, type WeeklyShift } from './scheduleDays';
import { ScheduleEditSheet } from './ScheduleEditSheet';
import { ShiftFields } from './ShiftFields';

interface WeeklyShiftSheetProps {
  memberId: string;
  /** Undefined adds a shift. */
  shift?: WeeklyShift;
  defaultShift: WeeklyShift;
  assignedSiteIds: string[];
  onDismiss: () => void;
}

export function WeeklyShiftSheet({ memberId, shift, defaultShift, assignedSiteIds, onDismiss }: WeeklyShiftSheetProps) {
  const { weekStartDay } = useMe().organization;
  const isLargeText = useIsLargeText();
  const [weekdays, setWeekdays] = useState((shift ?? defaultShift).weekdays);
  const [values, setValues] = useState<ShiftValues>(shift ?? defaultShift);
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
        <View className={isLargeText ? 'flex-row flex-wrap gap-2' : 'flex-row flex-wrap justify-between gap-0.5'}>
          {listWeekdays(weekStartDay).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, isLargeText ? 'weekdayShort' : 'weekdayNarrow')}
              accessibilityLabel={formatWeekday(weekday)}
              isSelected={weekdays.includes(weekday)}
              onPress={() => setWeekdays(toggleValue(weekdays, weekday))}
            />
          ))}
        </View>
      </Field>
      <ShiftFields value={values} assignedSiteIds={assignedSiteIds} onChange={setValues} />
    </ScheduleEditSheet>
  );
}
