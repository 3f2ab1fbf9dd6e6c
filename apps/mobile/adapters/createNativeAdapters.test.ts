import Constants from 'expo-constants';
import { getCalendars } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { createNativeAdapters } from './createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'es-MX' }, { languageTag: 'en-US' }],
  getCalendars: jest.fn(() => [{ timeZone: 'America/Phoenix', uses24hourClock: null }]),
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-maps', () => ({}));

const CRASH_REPORTER = { setMemberId() {}, recordError() {} };

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://arrivo.example/';
});

test('takes the server address from the build, without a trailing slash', () => {
  expect(createNativeAdapters(CRASH_REPORTER).api.baseUrl).toBe('https://arrivo.example');
});

test('names the missing server address', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(() => createNativeAdapters(CRASH_REPORTER)).toThrow('EXPO_PUBLIC_API_URL');
});

test('reads the languages, time zone and clock style of the phone', () => {
  expect(createNativeAdapters(CRASH_REPORTER).device).toMatchObject({
    languageTags: ['es-MX', 'en-US'],
    timeZone: 'America/Phoenix',
    uses24HourClock: false,
  });
});

test('reads the time zone again at each foreground', () => {
  const { device } = createNativeAdapters(CRASH_REPORTER);
  const [, reportState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  const [calendar] = getCalendars();
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...calendar, timeZone: 'America/Denver' }]);

  reportState('active');

  expect(device.timeZone).toBe('America/Denver');
});

test.each([true, false])('has a map on Android only with a key (hasAndroidMapsKey: %p)', (hasAndroidMapsKey) => {
  Constants.expoConfig!.extra = { hasAndroidMapsKey };

  const hasMap = createNativeAdapters(CRASH_REPORTER).MapView !== undefined;

  expect(hasMap).toBe(Platform.OS === 'ios' || hasAndroidMapsKey);
});
