import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const APP_PORT = process.env.E2E_APP_PORT ?? '8091';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: '*.screens.ts' },
    { name: 'timing', testDir: 'e2e/timing', testMatch: '*.timing.ts' },
  ],
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    // A production bundle starts several times faster than Metro's. A Metro server on the same port is used instead.
    command: `npx expo export --platform web && npx sirv dist --single --quiet --host localhost --port ${APP_PORT}`,
    cwd: 'dev/mobile/browser',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: `http://localhost:${APP_PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  },
});
