import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { ACCENTS, COLORS } from '../lib/theme/tokens';
import { version } from '../package.json';
import { PERMISSION_TEXTS } from './permissionTexts';
import { withoutPushEntitlement } from './withoutPushEntitlement';

interface AppConfigOptions {
  /** The directory of the Expo project, which asset paths are relative to. */
  projectRoot: string;
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** Without it, the Android app shows coordinate fields in place of maps. */
  androidMapsKey?: string;
  /** Keeps the iOS push entitlement. */
  isPushEnabled: boolean;
}

const BRAND_COLOR = ACCENTS.light.brand.header;

const LOCATION_OPTIONS = {
  locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
  locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationAlwaysAndWhenInUseUsageDescription,
  locationAlwaysPermission: false,
  // expo-location links CoreMotion, and Apple refuses an upload that links it without this text.
  motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
  // Region monitoring needs no `location` background mode. The package's patch removes its check for one.
  isIosBackgroundLocationEnabled: false,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: false,
};

/** Returns the native configuration that the release and the development build share. It leaves out Firebase. */
export function createAppConfig(options: AppConfigOptions): ExpoConfig {
  const getAssetPath = (name: string) => path.relative(options.projectRoot, path.join(__dirname, '../assets', name));

  const config: ExpoConfig = {
    name: options.name,
    slug: options.name.toLowerCase().replaceAll(' ', '-'),
    scheme: 'arrivo',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
    extra: { hasAndroidMapsKey: Boolean(options.androidMapsKey) },
    ios: { bundleIdentifier: options.applicationId, config: { usesNonExemptEncryption: false } },
    android: {
      package: options.applicationId,
      // A backup would restore geofence registrations and unsent punches onto another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // expo-task-manager's persisted jobs crash without this, and it restores the regions after a reboot.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      // The sitemap is a developer's list of every route, which a link could open in a release.
      ['expo-router', { sitemap: false }],
      'expo-background-task',
      ['expo-location', LOCATION_OPTIONS],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-light.png'),
          imageWidth: 120,
          backgroundColor: COLORS.light.background,
          dark: { image: getAssetPath('splash-dark.png'), backgroundColor: COLORS.dark.background },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: options.androidMapsKey }],
    ],
  };
  return options.isPushEnabled ? config : withoutPushEntitlement(config);
}
