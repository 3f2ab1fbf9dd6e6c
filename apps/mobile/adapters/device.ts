import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import type { DeviceAdapter } from '@/lib/adapters';

import { appState } from './appState';

/** A process can outlive a journey, so the time zone and the clock style are read again at each foreground. */
export function createDeviceAdapter(): DeviceAdapter {
  let [calendar] = getCalendars();
  appState.subscribe((isForeground) => {
    if (isForeground) [calendar] = getCalendars();
  });

  return {
    name: Constants.deviceName ?? (Platform.OS === 'ios' ? 'iPhone' : 'Android'),
    appVersion: Constants.expoConfig?.version ?? '',
    languageTags: getLocales().map((locale) => locale.languageTag),
    get timeZone() {
      return calendar.timeZone ?? 'UTC';
    },
    get uses24HourClock() {
      return calendar.uses24hourClock ?? false;
    },
    createUuid: randomUUID,
    openAppSettings: () => Linking.openSettings(),
  };
}
