import {
  Accuracy,
  getBackgroundPermissionsAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationAdapter, LocationPermission, Position } from '@/lib/adapters';

import { waitForForeground } from './appState';
import { geofencing } from './geofencing';

async function readPermission(foreground: LocationPermissionResponse): Promise<LocationPermission> {
  if (foreground.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  if (foreground.status === PermissionStatus.DENIED) return 'denied';
  // After a restart, iOS reports a refused background permission as undetermined.
  const background = await getBackgroundPermissionsAsync();
  return background.status === PermissionStatus.GRANTED ? 'always' : 'whileUsing';
}

function convertPosition({ coords, timestamp, mocked }: LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // An unknown accuracy is 0 on Android and negative on iOS.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : undefined,
    timestamp: Math.round(timestamp),
    // Only Android reports this.
    isMocked: mocked === true,
  };
}

export const location: LocationAdapter = {
  ...geofencing,

  async getStatus() {
    const [foreground, areServicesEnabled] = await Promise.all([
      getForegroundPermissionsAsync(),
      hasServicesEnabledAsync(),
    ]);
    // An approximate permission also reads as granted, and only the foreground response tells it apart.
    const isPrecise = foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine';
    return { permission: await readPermission(foreground), isPrecise, areServicesEnabled };
  },

  async requestForegroundPermission() {
    await requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    // On iOS, a request made while the previous prompt is still closing can resolve under its own prompt.
    await waitForForeground();
    await requestBackgroundPermissionsAsync();
    await waitForForeground();
  },

  // iOS has no public link to the system-wide switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async getLastKnownPosition(maxAgeMs) {
    const position = await getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position ? convertPosition(position) : undefined;
  },

  // The default accuracy aims at 100 m, which is the limit for an automatic clock-in. A dialog needs an activity.
  getCurrentPosition: async () =>
    convertPosition(await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })),
};
