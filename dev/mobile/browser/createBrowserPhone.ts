import type { Emitter } from '../standins/Emitter';
import { FakeDateTimePicker } from '../standins/FakeDateTimePicker';
import { FakeLocationAdapter } from '../standins/FakeLocationAdapter';
import { FakeMapView } from '../standins/FakeMapView';
import { FakeNotificationAdapter } from '../standins/FakeNotificationAdapter';
import { FakeAppState, FakeBackgroundTask, FakeHaptics, FakeNetwork } from '../standins/fakeSystem';
import { browserFiles, createLocalStorageAdapter, createSocketAdapter, createTransport } from './browserAdapters';
import { BrowserClock } from './BrowserClock';

const IS_OFFLINE_KEY = 'phone.isOffline';

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;

/** Keeps a stand-in's state across a reload, which plays a restart of the app's process. */
function persistState<StandIn extends { state: object; changes: Emitter }>(key: string, standIn: StandIn): StandIn {
  standIn.state = { ...standIn.state, ...JSON.parse(localStorage.getItem(key) ?? '{}') };
  standIn.changes.subscribe(() => localStorage.setItem(key, JSON.stringify(standIn.state)));
  return standIn;
}

export function createBrowserPhone() {
  const clock = new BrowserClock();
  const network = new FakeNetwork();
  network.setOnline(localStorage.getItem(IS_OFFLINE_KEY) !== 'true');
  network.subscribe((isOnline) => localStorage.setItem(IS_OFFLINE_KEY, String(!isOnline)));
  // Each Playwright worker runs its own server.
  const baseUrl = localStorage.getItem('phone.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();

  return {
    api: { baseUrl, transport: createTransport(network) },
    appState: new FakeAppState(),
    backgroundTask: new FakeBackgroundTask(),
    clock,
    crashReporter: { setMemberId() {}, recordError: console.error },
    device: {
      name: 'Browser preview',
      appVersion: 'dev',
      languageTags: [localStorage.getItem('phone.languageTag') ?? navigator.language],
      timeZone,
      uses24HourClock: localStorage.getItem('phone.uses24HourClock') === 'true' || !hour12,
      createUuid: () => crypto.randomUUID(),
      openAppSettings: async () => document.getElementById('phone-settings')?.focus(),
    },
    files: browserFiles,
    haptics: new FakeHaptics(),
    location: persistState('phone.location', new FakeLocationAdapter(clock)),
    network,
    notifications: persistState('phone.notifications', new FakeNotificationAdapter(clock)),
    secureStore: createLocalStorageAdapter('keychain.'),
    sockets: createSocketAdapter(network),
    storage: createLocalStorageAdapter('storage.'),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
  };
}
