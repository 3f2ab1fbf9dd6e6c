import { FakeClock } from './FakeClock';
import { FakeLocationAdapter } from './FakeLocationAdapter';
import { FakeNotificationAdapter } from './FakeNotificationAdapter';
import { FakeSockets } from './FakeSockets';
import { FakeStorage } from './FakeStorage';
import { FakeAppState, FakeBackgroundTask, FakeCrashReporter, FakeFiles, FakeHaptics, FakeNetwork } from './fakeSystem';
import { InMemoryServer } from './server/InMemoryServer';
import { addProfileRoutes } from './server/profileRoutes';
import { addPunchRoutes } from './server/punchRoutes';
import { TEST_START_TIME } from './server/records';

export type StandIns = ReturnType<typeof createStandIns>;

/** Returns a fresh phone for a test: its service adapters, and the in-memory server that they reach. */
export function createStandIns() {
  const clock = new FakeClock(TEST_START_TIME);
  const network = new FakeNetwork();
  const server = new InMemoryServer(clock, network);
  addProfileRoutes(server);
  let uuidCount = 0;

  return {
    server,
    punchRecords: addPunchRoutes(server),
    api: { baseUrl: 'https://arrivo.example', transport: server.transport },
    appState: new FakeAppState(),
    backgroundTask: new FakeBackgroundTask(),
    clock,
    crashReporter: new FakeCrashReporter(),
    device: {
      name: 'Test phone',
      appVersion: '0.0.0',
      languageTags: ['en-US'],
      timeZone: 'America/New_York',
      uses24HourClock: true,
      createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
      openAppSettings: async () => {},
    },
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    location: new FakeLocationAdapter(clock),
    network,
    notifications: new FakeNotificationAdapter(clock),
    secureStore: new FakeStorage(),
    sockets: new FakeSockets(),
    storage: new FakeStorage(),
  };
}
