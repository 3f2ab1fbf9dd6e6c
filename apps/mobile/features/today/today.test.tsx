import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import { HOME } from '../../../../dev/mobile/standins/FakeLocationAdapter';
import { DEPOT, YARD } from '../../../../dev/mobile/standins/server/records';
import {
  createSignedInApp,
  flushUpdates,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../dev/mobile/testing/renderApp';
import { DOUBLE_TAP_GUARD_MS } from './ClockButtons';

async function openToday(): Promise<TestApp> {
  const app = await createSignedInApp();
  await renderApp(app);
  await screen.findByText('Automatic clock-in is ready');
  return app;
}

async function pressClockButton(name: string): Promise<void> {
  await pressButton(name);
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_GUARD_MS));
}

async function advanceMinutes(app: TestApp, minutes: number): Promise<void> {
  await act(async () => app.clock.advance(minutes * MINUTE_MS));
  await flushUpdates();
}

test('shows a clock-in before any request is answered', async () => {
  const app = await openToday();
  app.server.failure = 'hang';

  await pressButton('Clock in');

  expect(screen.getByText('On shift')).toBeOnTheScreen();
});

test('ignores the second tap of a double tap', async () => {
  await openToday();

  await pressButton('Clock in');
  await pressButton('Clock out');

  expect(screen.getByText('On shift')).toBeOnTheScreen();
});

test('leaves an unpaid break out of the timer', async () => {
  const app = await openToday();
  await pressClockButton('Clock in');
  await advanceMinutes(app, 60);
  await pressClockButton('Start break');
  await advanceMinutes(app, 20);

  await pressClockButton('End break');

  expect(screen.getByRole('timer')).toHaveTextContent('1:00:00');
});

test('renders only the timer when a second passes', async () => {
  const app = await openToday();
  await pressClockButton('Clock in');
  // A parent's render would give the caption beside the timer a new props object.
  const captionProps = screen.getByText('since 07:55').props;

  await act(async () => app.clock.advance(SECOND_MS));

  expect(screen.getByRole('timer')).toHaveTextContent('0:00:01');
  expect(screen.getByText('since 07:55').props).toBe(captionProps);
});

test('clocks in at a site chosen from the list', async () => {
  const app = await openToday();

  await pressButton('Other site');
  fireEvent.press(screen.getByRole('radio', { name: /North Yard/ }));
  await flushUpdates();

  expect(app.punchRecords.punches).toMatchObject([{ kind: 'in', siteId: YARD.id }]);
});

test('switches site without a gap', async () => {
  const app = await openToday();
  await pressClockButton('Clock in');
  await advanceMinutes(app, 60);

  await pressButton('Switch site');
  fireEvent.press(screen.getByRole('radio', { name: /North Yard/ }));
  await flushUpdates();

  const [depotEntry, yardEntry] = app.punchRecords.listEntries();
  expect(yardEntry).toMatchObject({ siteId: YARD.id, state: 'open', start: depotEntry?.end });
});

test('offers Undo in the app when notifications are refused', async () => {
  const app = await openToday();
  app.notifications.updateState({ permission: 'denied' });
  await act(() => app.location.moveTo(DEPOT));

  await pressButton('Undo');

  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('stays clocked in after "I’m still working"', async () => {
  const app = await openToday();
  await act(() => app.location.moveTo(DEPOT));
  await advanceMinutes(app, 60);
  await act(() => app.location.moveTo(HOME));

  await pressButton('I’m still working');
  await advanceMinutes(app, 6);

  expect(screen.getByText('On shift')).toBeOnTheScreen();
});

test('clocks in from the arrival time when the member accepts the offer', async () => {
  const app = await openToday();
  app.location.updateState({ accuracyM: 800 });
  await act(() => app.location.moveTo(DEPOT));
  await advanceMinutes(app, 4);

  await pressButton('Yes, clock in');

  expect(screen.getByText('since 07:55')).toBeOnTheScreen();
});

test('counts the punches that wait while offline', async () => {
  const app = await openToday();
  await act(async () => app.network.setOnline(false));

  await pressClockButton('Clock in');

  expect(screen.getByText('Offline · 1')).toBeOnTheScreen();
});

test('opens a correction from a punch that the server refused', async () => {
  const app = await createSignedInApp();
  app.punchRecords.findRefusal = () => ({ status: 'conflict', code: 'entry_overlap' });
  const router = await renderApp(app);
  await pressClockButton('Clock in');

  await pressButton('Fix my hours');

  expect(router.getPathname()).toBe('/correction');
});

test('says so when a punch could not be saved', async () => {
  const app = await openToday();
  app.storage.isLocked = true;

  await pressButton('Clock in');

  expect(await screen.findByText('That wasn’t saved on this phone. Try again.')).toBeOnTheScreen();
});

test('lists a night shift after midnight', async () => {
  const app = await openToday();
  await advanceMinutes(app, 14 * 60 + 5);
  await pressClockButton('Clock in');

  await advanceMinutes(app, 130);

  expect(screen.getByText(/^22:00 – now/)).toBeOnTheScreen();
});
