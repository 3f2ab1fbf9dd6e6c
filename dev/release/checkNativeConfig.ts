import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { APP_DIRECTORY, REPOSITORY_ROOT, runExpo } from './expoCli';

const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'assets', 'config', 'lib/theme/tokens.ts'];

/** The manifests of libraries add others, such as POST_NOTIFICATIONS, when Gradle merges them. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
const EXPECTED_IOS_BACKGROUND_MODES = ['fetch', 'processing'];

interface NativeConfig {
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  manifest: AndroidConfig.Manifest.AndroidManifest;
}

interface IntrospectedConfig {
  _internal: { modResults: { ios: Omit<NativeConfig, 'manifest'>; android: Pick<NativeConfig, 'manifest'> } };
}

/** Copies the configuration, because prebuild rewrites package.json and replaces a developer's native projects. */
function createProjectCopy(projectRoot: string): Record<string, string> {
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  // Prebuild only copies the Firebase files, so empty ones do.
  const firebaseFiles = { GOOGLE_SERVICES_JSON: './firebase.json', GOOGLE_SERVICES_PLIST: './firebase.plist' };
  writeFileSync(path.join(projectRoot, firebaseFiles.GOOGLE_SERVICES_JSON), '{}');
  writeFileSync(path.join(projectRoot, firebaseFiles.GOOGLE_SERVICES_PLIST), plist.build({}));
  return firebaseFiles;
}

function checkPermissions({ infoPlist, entitlements, manifest }: NativeConfig): void {
  const androidPermissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false', 'android:allowBackup must be false');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true', 'android:usesCleartextTraffic must not be true');

  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual((infoPlist.UIBackgroundModes as string[]).sort(), EXPECTED_IOS_BACKGROUND_MODES);
  assert.deepEqual(Object.keys(entitlements), []);
}

/** Generates the native projects under `projectRoot`, and checks that they ask for nothing more than the app uses. */
export async function checkNativeConfig(projectRoot: string): Promise<void> {
  const environment = createProjectCopy(projectRoot);

  const introspection = runExpo(projectRoot, ['config', '--type', 'introspect', '--json'], environment);
  const { ios, android } = (JSON.parse(introspection) as IntrospectedConfig)._internal.modResults;
  checkPermissions({ ...ios, ...android });

  runExpo(projectRoot, ['prebuild', '--no-install'], environment);
  const readIosFile = (name: string) => readFileSync(path.join(projectRoot, 'ios/Arrivo', name), 'utf8');
  const infoPlist = plist.parse(readIosFile('Info.plist'));
  checkPermissions({
    infoPlist,
    entitlements: plist.parse(readIosFile('Arrivo.entitlements')),
    manifest: await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml'),
    ),
  });
  // Introspection reports its own default for this key, so only the generated file shows it.
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false, 'NSAllowsArbitraryLoads must be false');
  assert.match(readIosFile('AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
}
