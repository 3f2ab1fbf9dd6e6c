import type { Member } from '@arrivo/api-client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createServices, type Services } from '@/bootstrap/createServices';
import { ServicesProvider } from '@/bootstrap/ServicesProvider';

import { createStandIns, type StandIns } from '../standins/createStandIns';
import { FakeDateTimePicker } from '../standins/FakeDateTimePicker';
import { FakeMapView } from '../standins/FakeMapView';
import { createTestMember } from '../standins/server/records';

export interface TestApp extends StandIns {
  services: Services;
}

/** Returns a fresh install, signed out. Add the routes that the screen needs to `server`, and then call renderApp. */
export function createTestApp(standIns: StandIns = createStandIns()): TestApp {
  return { ...standIns, services: createServices(standIns) };
}

/** Returns an app whose member has signed in and granted every permission. */
export async function createSignedInApp(memberOverrides: Partial<Member> = {}): Promise<TestApp> {
  const app = createTestApp();
  app.server.member = createTestMember(memberOverrides);
  app.location.setStatus({ permission: 'always' });
  app.notifications.updateState({ permission: 'granted' });
  await app.services.session.startSession({
    token: 'test-token',
    member: app.server.member,
    organization: app.server.organization,
  });
  await app.services.clock.markPermissionPromptsShown();
  return app;
}

/** Mounts the real routes at `url`. This turns Jest's fake timers on. */
export async function renderApp(app: TestApp, url = '/', { hasMap = true } = {}) {
  const adapters = { ...app, DateTimePicker: FakeDateTimePicker, MapView: hasMap ? FakeMapView : undefined };
  const router = renderRouter('./apps/mobile/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesProvider adapters={adapters} services={app.services}>
        {children}
      </ServicesProvider>
    ),
  });
  await flushUpdates();
  return router;
}

/** Lets pending promises and the renders that they cause finish. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

export async function selectOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await flushUpdates();
}

/** Sets the DateTimeField with that label to `YYYY-MM-DD` or `HH:MM`. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent.changeText(screen.getByLabelText('Picker value'), value);
  await pressButton('Set');
}
