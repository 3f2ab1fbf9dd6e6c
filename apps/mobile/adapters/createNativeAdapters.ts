import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters, CrashReporterAdapter } from '@/lib/adapters';

import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { clock } from './clock';
import { createDeviceAdapter } from './device';
import { createFileAdapter } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { createNetworkAdapter } from './network';
import { notifications } from './notifications';
import { sockets } from './sockets';
import { secureStore, storage } from './storage';

/** The crash reporter is an argument, because importing Firebase throws in a build that does not link it. */
export function createNativeAdapters(crashReporter: CrashReporterAdapter): Adapters {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  // Google Maps crashes without an API key.
  const canShowMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

  return {
    api: { baseUrl: baseUrl.replace(/\/+$/, '') },
    appState,
    backgroundTask,
    clock,
    crashReporter,
    device: createDeviceAdapter(),
    files: createFileAdapter(),
    haptics,
    location,
    network: createNetworkAdapter(),
    notifications,
    secureStore,
    sockets,
    storage,
    DateTimePicker: NativeDateTimePicker,
    MapView: canShowMap ? NativeMapView : undefined,
  };
}
