import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/lib/adapters';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useColors, useScheme } from '@/lib/theme/useTheme';

type Mode = DateTimePickerProps['mode'];

/** The pickers run in UTC, where every wall-clock time exists exactly once, whatever the phone's zone. */
const TIME_ZONE_NAME = 'UTC';

function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-01T${value}:00Z`);
}

function formatValue(mode: Mode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

/** The library's component would reopen the dialog whenever a callback changes, so this opens it once per mount. */
function AndroidPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { device } = useAdapters();
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatValue(mode, date)));
  const dismissPicker = useEffectEvent(() => onDismiss());
  const [initialDate] = useState(() => parseValue(mode, value));

  useEffect(() => {
    let isOpen = true;
    function settle(callback: () => void) {
      if (isOpen) callback();
      isOpen = false;
    }
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: device.uses24HourClock,
      onValueChange: (_, date) => settle(() => confirmDate(date)),
      onDismiss: () => settle(dismissPicker),
      onError: () => settle(dismissPicker),
    });
    return () => settle(() => void DateTimePickerAndroid.dismiss(mode));
  }, [mode, initialDate, device]);

  return null;
}

function IosPicker({ mode, title, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const [date, setDate] = useState(() => parseValue(mode, value));
  const doneButton = <Button label={getText('ui.actions.done')} onPress={() => onConfirm(formatValue(mode, date))} />;

  return (
    <Sheet title={title} onDismiss={onDismiss} footer={doneButton}>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          timeZoneName={TIME_ZONE_NAME}
          accentColor={useColors().accent}
          themeVariant={useScheme()}
          onValueChange={(_, selectedDate) => setDate(selectedDate)}
        />
      </View>
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
