import { fireEvent, screen } from '@testing-library/react-native';

import {
  createSignedInApp,
  createTestApp,
  flushUpdates,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../dev/mobile/testing/renderApp';

async function openFirstRun(): Promise<TestApp> {
  const app = createTestApp();
  const { member, organization } = app.server;
  await app.services.session.startSession({ token: 'test-token', member, organization });
  await renderApp(app);
  await screen.findByText('Clock in by walking in');
  return app;
}

test('shows the disclosure before any prompt', async () => {
  const app = await openFirstRun();

  expect(app.location.state.status.permission).toBe('undetermined');
});

test('registers the regions once location is allowed', async () => {
  await openFirstRun();

  await pressButton('Continue');

  expect(await screen.findByText('Watching 2 sites until 17:00')).toBeOnTheScreen();
});

test.each(['denied', 'whileUsing'] as const)('offers Settings when the answer is %s', async (promptAnswer) => {
  const app = await openFirstRun();
  app.location.updateState({ promptAnswer });

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('asks for precise location when it is approximate', async () => {
  const app = await createSignedInApp();
  app.location.setStatus({ isPrecise: false });
  await app.services.clock.refreshPermissions();

  await renderApp(app);

  expect(await screen.findByText(/^Turn on precise location/)).toBeOnTheScreen();
});

test('can ask for location after the member chose to clock in by hand', async () => {
  await openFirstRun();
  await pressButton('I’ll clock in by hand');

  await pressButton('Allow location');

  expect(await screen.findByText('Automatic clock-in is ready')).toBeOnTheScreen();
});

test('offers a site request to a member without a site', async () => {
  await renderApp(await createSignedInApp({ siteIds: [] }), '/automatic-clocking');

  expect(await screen.findByRole('button', { name: 'Request a site' })).toBeOnTheScreen();
});

test('cancels the reminders when their switch is turned off', async () => {
  const app = await createSignedInApp();
  await renderApp(app, '/automatic-clocking');
  expect(app.notifications.state.notifications).not.toEqual([]);

  fireEvent(await screen.findByLabelText('Shift reminders'), 'valueChange', false);
  await flushUpdates();

  expect(app.notifications.state.notifications).toEqual([]);
});
