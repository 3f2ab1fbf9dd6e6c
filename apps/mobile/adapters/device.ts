import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import type { DeviceAdapter } from '@/lib/adapters';

/** Reads the phone's settings once per process. */
export function createDeviceAdapter(): DeviceAdapter {
  const [calendar] = getCalendars();
  return {
    name: Constants.deviceName ?? (Platform.OS === 'ios' ? 'iPhone' : 'Android'),
    appVersion: Constants.expoConfig?.version ?? '',
    languageTags: getLocales().map((locale) => locale.languageTag),
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? false,
    createUuid: randomUUID,
    openAppSettings: () => Linking.openSettings(),
  };
}
