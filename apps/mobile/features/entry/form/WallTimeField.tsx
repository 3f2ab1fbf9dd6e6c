import { useController, type Control, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate, type Formatter } from '@/lib/time/formatter';
import { getWallClock } from '@/lib/time/zonedTime';

import type { EntryFormValues } from './formValues';
import { listOccurrences, type WallTime } from './wallTime';

interface WallTimeFieldProps {
  control: Control<EntryFormValues>;
  name: FieldPathByValue<EntryFormValues, WallTime>;
  label: string;
  startDate: string;
  /** What the value resolves to, once it is known. */
  instant: number | undefined;
}

function findHint(time: string, instant: number, startDate: string, formatter: Formatter): string | undefined {
  const resolved = getWallClock(instant, formatter.timeZone);
  if (resolved.time !== time) return getText('entry.form.skippedTime', { time: formatter.formatTime(instant) });
  if (resolved.date !== startDate) return getText('entry.form.nextDay', { date: formatDate(resolved.date) });
  return undefined;
}

/** A time picker that says when its time falls on the next day, and asks which is meant in a repeated hour. */
export function WallTimeField({ control, name, label, startDate, instant }: WallTimeFieldProps) {
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const { time } = field.value;
  const occurrences =
    instant === undefined ? [] : listOccurrences(formatter.getDate(instant), time, formatter.timeZone);

  return (
    <View className="gap-2">
      <DateTimeField
        mode="time"
        label={label}
        value={time}
        onChange={(pickedTime) =>
          pickedTime !== time && field.onChange({ time: pickedTime, isSecondOccurrence: false })
        }
        hint={instant === undefined ? undefined : findHint(time, instant, startDate, formatter)}
        error={fieldState.error?.message}
      />
      {occurrences.length > 1 && (
        <View role="radiogroup" aria-label={label} className="gap-2">
          <Text variant="secondary">
            {getText('entry.form.repeatedTime', { time: formatter.formatTimeOfDay(time) })}
          </Text>
          {occurrences.map((occurrence, index) => (
            <Chip
              key={occurrence}
              role="radio"
              label={getText(index === 0 ? 'entry.form.firstOccurrence' : 'entry.form.secondOccurrence')}
              isSelected={occurrence === instant}
              onPress={() => field.onChange({ time, isSecondOccurrence: index > 0 })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
