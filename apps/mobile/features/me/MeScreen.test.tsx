import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createSignedInApp,
  flushUpdates,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../dev/mobile/testing/renderApp';

async function renderMe(): Promise<TestApp> {
  const app = await createSignedInApp();
  app.server.route('post', '/auth/sign-out', () => undefined);
  await renderApp(app, '/me');
  return app;
}

async function saveName(name: string): Promise<void> {
  await pressButton('Edit name');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

test('shows a saved name', async () => {
  await renderMe();

  await saveName(' Maya Chen-Ortiz ');

  expect(await screen.findByText('Maya Chen-Ortiz')).toBeOnTheScreen();
});

test('refuses a blank name', async () => {
  await renderMe();

  await saveName('  ');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

test('keeps the typed name when saving fails', async () => {
  const app = await renderMe();
  app.network.setOnline(false);

  await saveName('Maya Ortiz');

  expect(await screen.findByText(/^Can’t reach Arrivo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Ortiz');
});

test('asks before closing an edited name, and keeps it on request', async () => {
  await renderMe();
  await pressButton('Edit name');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya Ortiz');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Ortiz');
});

test('turns Stay ready on', async () => {
  const app = await renderMe();

  fireEvent(await screen.findByRole('switch', { name: 'Stay ready between shifts' }), 'valueChange', true);
  await flushUpdates();

  expect(app.services.clock.store.getState().state.preferences.keepRegionsRegistered).toBe(true);
});

test.each([
  { isAdmin: true, expectedCount: 1 },
  { isAdmin: false, expectedCount: 0 },
])('shows $expectedCount settings link when isAdmin is $isAdmin', async ({ isAdmin, expectedCount }) => {
  await renderApp(await createSignedInApp({ role: 'manager', isAdmin }), '/me');
  await screen.findByText('My data');

  expect(screen.queryAllByText('Organization settings')).toHaveLength(expectedCount);
});

test('revokes the session and unregisters the regions on sign-out', async () => {
  const app = await renderMe();
  expect(app.location.state.regions).not.toEqual([]);

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(app.server.listRequests('post', '/auth/sign-out')).toHaveLength(1);
  expect(app.location.state.regions).toEqual([]);
});

test('warns about an unsent punch, and keeps it after an offline sign-out', async () => {
  const app = await renderMe();
  app.network.setOnline(false);
  await act(() => app.services.clock.clockIn());

  await pressButton('Sign out');
  expect(await screen.findByText(/1 punch hasn’t been sent.*You’re still clocked in/)).toBeOnTheScreen();
  await pressButton('Sign out anyway');

  expect(await screen.findByText('1 punch wasn’t sent')).toBeOnTheScreen();
});
