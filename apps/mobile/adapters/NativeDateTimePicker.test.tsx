import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Adapters, DateTimePickerProps } from '@/lib/adapters';
import { AdaptersContext } from '@/lib/adapters/context';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const ADAPTERS = { device: { uses24HourClock: true } } as Adapters;

function createPicker(props: Partial<DateTimePickerProps>) {
  return (
    <AdaptersContext value={ADAPTERS}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <NativeDateTimePicker
          mode="time"
          title="Start"
          value="08:00"
          onConfirm={jest.fn()}
          onDismiss={jest.fn()}
          {...props}
        />
      </SafeAreaInsetsContext>
    </AdaptersContext>
  );
}

function getLibraryProps() {
  const libraryCall = Platform.OS === 'android' ? jest.mocked(DateTimePickerAndroid.open) : jest.mocked(DateTimePicker);
  return libraryCall.mock.lastCall![0];
}

function pickInstant(instant: string): void {
  const date = new Date(instant);
  act(() => getLibraryProps().onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

test('opens at the wall-clock value, in UTC', () => {
  render(createPicker({ value: '02:30' }));

  expect(getLibraryProps()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2001-01-01T02:30:00Z') });
});

test.each([
  ['time', '08:00', '23:45'],
  ['date', '2027-02-01', '2027-03-14'],
] as const)('confirms the picked %s', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(createPicker({ mode, value, onConfirm }));

  pickInstant('2027-03-14T23:45:00Z');

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test('stays open and confirms to the latest callback after a render', () => {
  const onConfirm = jest.fn();
  render(createPicker({}));

  screen.rerender(createPicker({ onConfirm }));
  pickInstant('2001-01-01T09:00:00Z');

  expect(onConfirm).toHaveBeenCalledWith('09:00');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
