import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile');

/** Runs an Expo command without network access and with the default release settings. Returns its standard output. */
export function runExpo(projectRoot: string, args: string[], environment: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://arrivo.example',
      IS_PUSH_ENABLED: 'false',
      ...environment,
    },
  });
}
