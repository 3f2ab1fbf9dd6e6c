import { fireEvent, screen } from '@testing-library/react-native';

import { createTestCorrection } from '../../../../dev/mobile/standins/server/hoursRoutes';
import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestEntry } from '../../../../dev/mobile/standins/server/records';
import { createHoursApp, FRIDAY_ENTRY } from '../../../../dev/mobile/testing/hoursApp';
import { flushUpdates, pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

const PREVIOUS_PERIOD_URL = '/hours?range=period&date=2027-01-29';

test('shows the total of the week and each day’s entry', async () => {
  await renderApp(await createHoursApp([createTestEntry()]), '/hours');

  expect(await screen.findByTestId('hours-total')).toHaveTextContent('8 h 00 min');
  expect(screen.getByRole('button', { name: /Mon, Feb 1/ })).toHaveTextContent(/08:00 – 16:00 Riverside Depot/);
});

test('steps back to the previous week', async () => {
  await renderApp(await createHoursApp([FRIDAY_ENTRY]), '/hours');
  await screen.findByText('No hours here yet');

  await pressButton('Previous week');

  expect(await screen.findByText('Fri, Jan 29')).toBeOnTheScreen();
});

test('falls back to this week for invalid parameters', async () => {
  await renderApp(await createHoursApp(), '/hours?range=year&date=2027-02-31');

  expect(await screen.findByText('Feb 1 – 7 · this week')).toBeOnTheScreen();
});

test('splits the total into regular time and overtime', async () => {
  const app = await createHoursApp([createTestEntry()]);
  app.hoursRecords.hoursOverrides = { regularMinutes: 390, overtimeMinutes: 90 };

  await renderApp(app, '/hours');

  expect(await screen.findByText('1 h 30 min overtime')).toBeOnTheScreen();
});

test('shows a running entry’s elapsed time and leaves it out of the total', async () => {
  await renderApp(
    await createHoursApp([createTestEntry({ state: 'open', end: undefined, workedMinutes: 0 })]),
    '/hours',
  );

  expect(await screen.findByText('10 h 00 min so far')).toBeOnTheScreen();
  expect(screen.getByTestId('hours-total')).toHaveTextContent('0 min');
});

test('lists a requested missing shift on its day', async () => {
  const app = await createHoursApp();
  app.hoursRecords.pendingCorrections = [createTestCorrection({ timeEntryId: undefined, recorded: undefined })];

  await renderApp(app, '/hours');

  expect(await screen.findByText('08:00 – 16:45 Missing shift')).toBeOnTheScreen();
});

test('opens Requests from a requested missing shift', async () => {
  const app = await createHoursApp();
  app.hoursRecords.pendingCorrections = [createTestCorrection({ timeEntryId: undefined, recorded: undefined })];
  const router = await renderApp(app, '/hours');

  await pressButton(/Missing shift/);

  expect(router.getPathname()).toBe('/requests');
});

test('offers to add a scheduled shift without an entry, from the day that the member joined', async () => {
  const app = await createHoursApp([], { createdAt: '2027-01-28T15:00:00Z' });
  const noMinutes = { workedMinutes: 0, regularMinutes: 0, overtimeMinutes: 0, doubleTimeMinutes: 0 };
  const days = ['2027-01-27', '2027-01-28'].map((date) => ({ ...noMinutes, date, scheduledMinutes: 480 }));
  app.hoursRecords.hoursOverrides = { days };

  await renderApp(app, '/hours?date=2027-01-28');

  expect(await screen.findByRole('button', { name: 'Add shift on Thu, Jan 28' })).toBeOnTheScreen();
  expect(screen.queryByText('Wed, Jan 27')).toBeNull();
});

test('leads to the previous period while it is unconfirmed', async () => {
  await renderApp(await createHoursApp([FRIDAY_ENTRY]), '/hours');

  await pressButton('Jan 18 – 31 · 7 h 00 min');

  expect(await screen.findByRole('button', { name: 'Confirm for payroll' })).toBeEnabled();
});

test('leads from the week to the period on its last day', async () => {
  const app = await createHoursApp([createTestEntry()]);
  app.clock.setTime(Date.parse('2027-02-14T18:00-05:00'));
  await renderApp(app, '/hours');

  await pressButton('Feb 1 – 14 · 8 h 00 min');

  expect(await screen.findByRole('button', { name: 'Confirm for payroll' })).toBeEnabled();
});

test('names the first day of confirming instead of offering the button before it', async () => {
  const app = await createHoursApp([createTestEntry()]);
  app.hoursRecords.hoursOverrides = { confirmBlockReason: 'period_not_ended' };

  await renderApp(app, '/hours?range=period');

  expect(await screen.findByText(/^You can confirm from Feb 14/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm for payroll' })).toBeNull();
});

test('names the shift whose missing clock-out blocks confirming', async () => {
  const missingClockOut = { ...FRIDAY_ENTRY, state: 'open', end: undefined, workedMinutes: 0 } as const;

  await renderApp(await createHoursApp([missingClockOut]), PREVIOUS_PERIOD_URL);

  expect(await screen.findByText('You can confirm once your Jan 29 shift has a clock-out.')).toBeOnTheScreen();
});

test('confirms the total that it shows', async () => {
  const app = await createHoursApp([FRIDAY_ENTRY]);
  app.server.route('post', '/periods/confirm', ({ body }) => {
    const confirmation = {
      ...body,
      id: 'confirmation-1',
      memberId: 'member-1',
      periodEnd: '2027-01-31',
      confirmedAt: '2027-02-01T23:00:00Z',
    };
    app.hoursRecords.hoursOverrides = { confirmation };
    return confirmation;
  });
  await renderApp(app, PREVIOUS_PERIOD_URL);

  await pressButton('Confirm for payroll');

  expect(await screen.findByText('7 h 00 min, confirmed Feb 1')).toBeOnTheScreen();
  expect(app.server.listRequests('post', '/periods/confirm')[0]?.body).toEqual({
    periodStart: '2027-01-18',
    totalMinutes: 420,
  });
});

test('asks to check the total again when the server’s differs', async () => {
  const app = await createHoursApp([FRIDAY_ENTRY]);
  app.server.route('post', '/periods/confirm', () => {
    throw new ProblemResponse(409, 'total_mismatch');
  });
  await renderApp(app, PREVIOUS_PERIOD_URL);

  await pressButton('Confirm for payroll');

  expect(await screen.findByText(/Your hours just changed/)).toBeOnTheScreen();
});

test('does not confirm while punches cannot be sent', async () => {
  const app = await createHoursApp([FRIDAY_ENTRY]);
  app.server.route('post', '/punches', () => {
    throw new ProblemResponse(503, 'unavailable');
  });
  await app.services.clock.clockIn();
  await renderApp(app, PREVIOUS_PERIOD_URL);

  await pressButton('Confirm for payroll');

  expect(await screen.findByText(/Some punches aren’t sent yet/)).toBeOnTheScreen();
  expect(app.server.listRequests('post', '/periods/confirm')).toEqual([]);
});

test('says why confirming is disabled', async () => {
  const app = await createHoursApp([FRIDAY_ENTRY]);
  app.hoursRecords.hoursOverrides = { confirmBlockReason: 'pending_correction', confirmBlockDate: '2027-01-29' };
  await renderApp(app, '/hours?date=2027-01-29');

  fireEvent.press(await screen.findByRole('tab', { name: 'Pay period' }));
  await flushUpdates();

  expect(await screen.findByText('You can confirm once your Jan 29 correction is decided.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm for payroll' })).toBeDisabled();
});

test('a member’s timesheet leaves out the manager’s own queued punches', async () => {
  const app = await createHoursApp([], { role: 'manager' });
  app.server.route('get', '/entries', () => ({ items: [createTestEntry({ memberId: 'luis' })] }));
  app.server.route('post', '/punches', () => {
    throw new ProblemResponse(503, 'unavailable');
  });
  await app.services.clock.clockIn();

  await renderApp(app, '/members/luis/timesheet');

  expect(await screen.findByTestId('hours-total')).toHaveTextContent('8 h 00 min');
  expect(screen.queryByText('Not sent yet')).toBeNull();
});
