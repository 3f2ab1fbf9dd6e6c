import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidateResources } from '@/lib/api/queryCache';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { createTestCorrection } from '../../../../dev/mobile/standins/server/hoursRoutes';
import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestEntry } from '../../../../dev/mobile/standins/server/records';
import { createHoursApp } from '../../../../dev/mobile/testing/hoursApp';
import { flushUpdates, pressButton, renderApp, type TestApp } from '../../../../dev/mobile/testing/renderApp';

const PREVIOUS_PERIOD_URL = '/hours?range=period&date=2027-01-29';
const FRIDAY_ENTRY = createTestEntry({
  id: 'friday',
  start: '2027-01-29T13:00:00Z',
  end: '2027-01-29T20:00:00Z',
  workDate: '2027-01-29',
  workedMinutes: 420,
});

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

test('adds a shift that is still queued to the total', async () => {
  const app = await createHoursApp([createTestEntry()]);
  await renderApp(app, '/hours');
  await screen.findByTestId('hours-total');

  await act(async () => {
    app.network.setOnline(false);
    await app.services.clock.clockIn();
    app.clock.advance(30 * MINUTE_MS);
    await app.services.clock.clockOut();
  });

  expect(screen.getByTestId('hours-total')).toHaveTextContent('8 h 30 min');
  expect(screen.getByText('Includes punches not sent yet')).toBeOnTheScreen();
});

test('lists a queued shift once when the reply to its punches was lost', async () => {
  const app = await createHoursApp();
  app.server.route('post', '/punches', ({ body }) => {
    app.punchRecords.submitPunches(body.punches);
    throw new ProblemResponse(504, 'timeout');
  });
  await app.services.clock.clockIn();
  app.clock.advance(30 * MINUTE_MS);
  await app.services.clock.clockOut();
  await app.services.clock.syncNow();

  await renderApp(app, '/hours');

  expect(await screen.findByTestId('hours-total')).toHaveTextContent('30 min');
});

test('leaves a queued shift out of another week', async () => {
  const app = await createHoursApp([FRIDAY_ENTRY]);
  app.server.route('post', '/punches', () => {
    throw new ProblemResponse(503, 'unavailable');
  });
  await app.services.clock.clockIn();
  app.clock.advance(30 * MINUTE_MS);
  await app.services.clock.clockOut();

  await renderApp(app, '/hours?date=2027-01-29');

  expect(await screen.findByTestId('hours-total')).toHaveTextContent('7 h 00 min');
});

test('keeps the week readable offline on the next day', async () => {
  const app = await createHoursApp([createTestEntry()]);
  await renderApp(app, '/hours');
  await screen.findByTestId('hours-total');

  await act(async () => {
    app.network.setOnline(false);
    app.clock.setTime(Date.parse('2027-02-02T07:00-05:00'));
  });

  expect(await screen.findByText(/This is what was saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByTestId('hours-total')).toHaveTextContent('8 h 00 min');
});

test('keeps a sent shift in the total when the list cannot be fetched again', async () => {
  const app = await createHoursApp([createTestEntry()]);
  await renderApp(app, '/hours');
  await screen.findByTestId('hours-total');
  app.server.route('get', '/entries', () => {
    throw new ProblemResponse(503, 'unavailable');
  });

  await act(async () => {
    await app.services.clock.clockIn();
    app.clock.advance(30 * MINUTE_MS);
    await app.services.clock.clockOut();
    await app.services.clock.syncNow();
  });

  expect(screen.queryByText('Not sent yet')).toBeNull();
  expect(screen.getByTestId('hours-total')).toHaveTextContent('8 h 30 min');
});

describe('when the clock has synced since the list was saved', () => {
  /** Shows Hours, and then fails each further GET /entries, since a background sync updates only the clock. */
  async function renderSavedList(app: TestApp) {
    // The query cache reads the system time, which on a phone is also the clock adapter's.
    jest.useFakeTimers({ now: app.clock.now() });
    await renderApp(app, '/hours');
    await screen.findByTestId('hours-total');
    app.server.route('get', '/entries', () => {
      throw new ProblemResponse(503, 'unavailable');
    });
  }

  async function syncAfter(app: TestApp, durationMs: number) {
    await act(async () => {
      app.clock.advance(durationMs);
      jest.setSystemTime(app.clock.now());
      await app.services.clock.syncNow();
    });
    await flushUpdates();
  }

  async function workShift(app: TestApp, durationMs: number) {
    await act(async () => {
      await app.services.clock.clockIn();
      app.clock.advance(durationMs);
      await app.services.clock.clockOut();
      await app.services.clock.syncNow();
    });
  }

  test('counts a shift that is older than 48 hours', async () => {
    const app = await createHoursApp([createTestEntry()]);
    await renderSavedList(app);
    await workShift(app, 30 * MINUTE_MS);

    await syncAfter(app, 3 * DAY_MS);

    expect(screen.getByTestId('hours-total')).toHaveTextContent('8 h 30 min');
  });

  test('opens a shift that is older than 48 hours', async () => {
    const app = await createHoursApp();
    await renderSavedList(app);
    await workShift(app, 30 * MINUTE_MS);
    await syncAfter(app, 3 * DAY_MS);
    app.server.failure = 'captivePortal';

    await pressButton(/Mon, Feb 1/);

    expect(await screen.findByRole('button', { name: 'Request correction' })).toBeOnTheScreen();
  });

  test('counts the clock-out of a shift that the list has as open', async () => {
    const app = await createHoursApp([createTestEntry({ state: 'open', end: undefined, workedMinutes: 0 })]);
    await renderSavedList(app);
    app.punchRecords.entries = [createTestEntry({ version: 2 })];
    await syncAfter(app, MINUTE_MS);

    await syncAfter(app, 3 * DAY_MS);

    expect(screen.getByTestId('hours-total')).toHaveTextContent('8 h 00 min');
  });

  test('does not count a shift that a manager removed', async () => {
    const app = await createHoursApp([createTestEntry()]);
    await renderSavedList(app);
    app.punchRecords.entries = [createTestEntry({ state: 'voided', workedMinutes: 0, version: 2 })];

    await syncAfter(app, DAY_MS);

    expect(screen.getByTestId('hours-total')).toHaveTextContent('0 min');
  });

  test('does not count a shift that a newer list no longer has', async () => {
    const app = await createHoursApp([createTestEntry()]);
    await renderSavedList(app);
    await syncAfter(app, 3 * DAY_MS);
    app.server.route('get', '/entries', () => ({ items: [] }));

    act(() => void invalidateResources(app.services.queryCache.client, ['entries']));
    await flushUpdates();

    expect(screen.getByTestId('hours-total')).toHaveTextContent('0 min');
  });
});

test('shows a queued shift in a week that began while the phone was offline', async () => {
  const app = await createHoursApp([createTestEntry()]);
  await renderApp(app, '/hours');
  await waitFor(() =>
    expect(app.server.listRequests('get', '/entries')).toContainEqual(
      expect.objectContaining({ query: { from: '2027-02-08', to: '2027-02-14' } }),
    ),
  );

  await act(async () => {
    app.network.setOnline(false);
    app.clock.setTime(Date.parse('2027-02-08T08:00-05:00'));
    await app.services.clock.clockIn();
    app.clock.advance(30 * MINUTE_MS);
    await app.services.clock.clockOut();
  });

  expect(await screen.findByText('Feb 8 – 14 · this week')).toBeOnTheScreen();
  expect(screen.getByTestId('hours-total')).toHaveTextContent('30 min');
});

test('offers a retry when nothing is saved and the phone is offline', async () => {
  const app = await createHoursApp([createTestEntry()]);
  app.server.failure = 'captivePortal';
  await renderApp(app, '/hours');
  await screen.findByText('You’re offline');
  app.server.failure = undefined;

  await pressButton('Try again');

  expect(await screen.findByText('Mon, Feb 1')).toBeOnTheScreen();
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
