// Expo transpiles only this file. tsx lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from './config/createAppConfig';
import { withoutLocalNetworkAccess } from './config/withoutLocalNetworkAccess';

const environment = process.env;
const apiUrl = environment.EXPO_PUBLIC_API_URL;

if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got ${apiUrl ?? 'no value'}`);
}

const baseConfig = createAppConfig({
  projectRoot: __dirname,
  name: 'Arrivo',
  applicationId: environment.APP_ID ?? 'app.arrivo',
  androidMapsKey: environment.ANDROID_MAPS_API_KEY,
  isPushEnabled: environment.IS_PUSH_ENABLED === 'true',
});

const buildNumber = Number(environment.APP_BUILD_NUMBER ?? 1);

if (!Number.isInteger(buildNumber) || buildNumber < 1) {
  throw new Error(`APP_BUILD_NUMBER must be a positive integer, got ${environment.APP_BUILD_NUMBER}`);
}

const config: ExpoConfig = {
  ...baseConfig,
  ios: {
    ...baseConfig.ios,
    buildNumber: String(buildNumber),
    googleServicesFile: environment.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
  },
  android: {
    ...baseConfig.android,
    versionCode: buildNumber,
    googleServicesFile: environment.GOOGLE_SERVICES_JSON ?? './google-services.json',
  },
  plugins: [
    ...(baseConfig.plugins ?? []),
    // Firebase's default, Swift Package Manager, needs dynamic frameworks, which react-native-maps fails with.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
  ],
};

export default withoutLocalNetworkAccess(config);
