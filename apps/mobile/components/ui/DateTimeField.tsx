import { useState } from 'react';

import { useAdapters } from '@/lib/adapters/context';
import { useFormatter } from '@/lib/time/context';
import { formatDate, type DateStyle } from '@/lib/time/formatter';
import { getWallClock } from '@/lib/time/zonedTime';

import { PickerField, type FieldProps } from './Field';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM` on the organization's wall clock, or '' before the member has chosen. */
  value: string;
  onChange: (value: string) => void;
  dateStyle?: DateStyle;
}

/** A field that opens the phone's date or time picker. */
export function DateTimeField({ mode, value, onChange, dateStyle, ...fieldProps }: DateTimeFieldProps) {
  const { DateTimePicker, clock } = useAdapters();
  const formatter = useFormatter();
  const [pickerValue, setPickerValue] = useState<string>();

  function formatValue(): string {
    return mode === 'date' ? formatDate(value, dateStyle) : formatter.formatTimeOfDay(value);
  }

  function handleConfirm(pickedValue: string) {
    setPickerValue(undefined);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ? formatValue() : undefined}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setPickerValue(value || getWallClock(clock.now(), formatter.timeZone)[mode])}
      />
      {pickerValue !== undefined && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={pickerValue}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerValue(undefined)}
        />
      )}
    </>
  );
}
