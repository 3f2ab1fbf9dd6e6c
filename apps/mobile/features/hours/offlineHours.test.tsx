import { act, screen, waitFor } from '@testing-library/react-native';

import { invalidateResources } from '@/lib/api/queryCache';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestEntry } from '../../../../dev/mobile/standins/server/records';
import { createHoursApp, FRIDAY_ENTRY } from '../../../../dev/mobile/testing/hoursApp';
import { flushUpdates, pressButton, renderApp, type TestApp } from '../../../../dev/mobile/testing/renderApp';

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
