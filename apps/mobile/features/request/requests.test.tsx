import type { AnyRequest, Notification } from '@arrivo/api-client';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { DEPOT } from '../../../../dev/mobile/standins/server/records';
import {
  addInboxRoutes,
  addRequestRoutes,
  createTestSiteRequest,
  createTestTimeOff,
} from '../../../../dev/mobile/standins/server/requestRoutes';
import {
  createSignedInApp,
  flushUpdates,
  pickDateTime,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../dev/mobile/testing/renderApp';

async function createApp(requests: AnyRequest[] = [], notifications: Notification[] = []) {
  const app = await createSignedInApp();
  addRequestRoutes(app.server, requests);
  addInboxRoutes(app.server, notifications);
  return app;
}

function listBodies(app: TestApp, url: string) {
  return app.server.listRequests('post', url).map((request) => request.body as { id: string });
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

describe('Requests tab', () => {
  test('says what to do when there are no requests', async () => {
    await renderApp(await createApp(), '/requests');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  test('loads after a retry when it was offline', async () => {
    const app = await createApp([createTestSiteRequest()]);
    app.server.failure = 'captivePortal';
    await renderApp(app, '/requests');
    await screen.findByText('You’re offline');

    app.server.failure = undefined;
    await pressButton('Try again');

    expect(await screen.findByText('Harbor Warehouse')).toBeOnTheScreen();
  });

  test('shows the comment of a rejection', async () => {
    const decision = { deciderName: 'Dana Ortiz', decidedAt: '2027-01-30T02:00:00Z', decisionNote: 'Inventory week' };

    await renderApp(await createApp([createTestTimeOff({ state: 'rejected', ...decision })]), '/requests');

    expect(await screen.findByText('Rejected by Dana Ortiz · Jan 29')).toBeOnTheScreen();
    expect(screen.getByText('“Inventory week”')).toBeOnTheScreen();
  });

  test('lists and counts a pending request that lies beyond the loaded pages', async () => {
    const app = await createApp();
    app.server.route('get', '/requests', ({ query }) => {
      if (query?.cursor) throw new ProblemResponse(400, 'invalid_cursor');
      return { items: [createTestTimeOff({ state: 'withdrawn' })], nextCursor: 'page-2' };
    });
    app.server.route('get', '/requests/active', () => ({ items: [createTestSiteRequest()] }));

    await renderApp(app, '/requests');

    expect(await screen.findByText('Harbor Warehouse')).toBeOnTheScreen();
    expect(screen.getByText('1 waiting for a decision')).toBeOnTheScreen();
  });

  test('orders coming time off by its first day', async () => {
    const march = createTestTimeOff({ id: 'march', state: 'approved', startDate: '2027-03-01', endDate: '2027-03-02' });

    await renderApp(await createApp([march, createTestTimeOff({ state: 'approved' })]), '/requests');

    expect((await screen.findAllByRole('button', { name: /^Withdraw:/ }))[0]).toHaveAccessibleName(/Feb 8 – 12/);
  });

  test('withdraws a request after confirmation', async () => {
    await renderApp(await createApp([createTestSiteRequest()]), '/requests');

    await pressButton(/^Withdraw: Harbor Warehouse/);
    await pressButton('Withdraw request');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('offers to withdraw approved time off only before it starts', async () => {
    const started = createTestTimeOff({
      id: 'started',
      state: 'approved',
      startDate: '2027-02-01',
      endDate: '2027-02-01',
    });

    await renderApp(await createApp([started, createTestTimeOff({ state: 'approved' })]), '/requests');

    expect(await screen.findByRole('button', { name: /^Withdraw:/ })).toHaveAccessibleName(/Feb 8 – 12/);
  });
});

describe('time-off form', () => {
  test('sends one day when only the first day is chosen', async () => {
    const app = await createApp();
    await renderApp(app, '/time-off');

    fireEvent.press(await screen.findByRole('radio', { name: 'Sick' }));
    await pickDateTime('First day', '2027-02-08');
    await pressButton('Send request');

    expect(listBodies(app, '/time-off')).toMatchObject([
      { type: 'sick', startDate: '2027-02-08', endDate: '2027-02-08' },
    ]);
  });

  test('requires both days', async () => {
    await renderApp(await createApp(), '/time-off');

    await pressButton('Send request');

    expect(await screen.findAllByText('Choose a day.')).toHaveLength(2);
  });

  test.each([
    ['2027-02-07', 'The last day can’t be before the first.'],
    ['2028-02-09', 'Ask for at most 366 days at a time.'],
  ])('refuses the last day %s', async (endDate, expectedMessage) => {
    await renderApp(await createApp(), '/time-off');

    await pickDateTime('First day', '2027-02-08');
    await pickDateTime('Last day', endDate);
    await pressButton('Send request');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows an overlap under the date and keeps the note', async () => {
    const app = await createApp();
    app.server.route('post', '/time-off', () => {
      throw new ProblemResponse(409, 'time_off_overlap', {
        errors: [{ field: 'startDate', code: 'time_off_overlap', detail: '' }],
      });
    });
    await renderApp(app, '/time-off');

    await pickDateTime('First day', '2027-02-08');
    await typeText('Note for your manager', 'Family trip');
    await pressButton('Send request');

    expect(await screen.findByText('You already asked for some of these days.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Family trip')).toBeOnTheScreen();
  });

  test('repeats the id for a retry and changes it for edited values', async () => {
    const app = await createApp();
    await renderApp(app, '/time-off');
    await pickDateTime('First day', '2027-02-08');
    app.server.failure = 'lostReply';

    await pressButton('Send request');
    await pressButton('Send request');
    await pickDateTime('First day', '2027-03-01');
    await pressButton('Send request');

    const [firstId, retryId, editedId] = listBodies(app, '/time-off').map((body) => body.id);
    expect(retryId).toBe(firstId);
    expect(editedId).not.toBe(firstId);
  });
});

describe('site request form', () => {
  test('requires a pin, a name and a radius in range', async () => {
    await renderApp(await createApp(), '/site-request');

    await typeText('Radius', '600');
    await pressButton('Send request');

    expect(await screen.findByText('Enter a radius from 50 to 500 m.')).toBeOnTheScreen();
    expect(screen.getByText('Give the site a name.')).toBeOnTheScreen();
    expect(screen.getByText('Show where the site is.')).toBeOnTheScreen();
  });

  test('sends typed coordinates in a build without a map', async () => {
    const app = await createApp();
    await renderApp(app, '/site-request', { hasMap: false });

    await typeText('Coordinates', '40.6, -74.1');
    await typeText('Name', ' Harbor Warehouse ');
    await pressButton('Send request');

    expect(listBodies(app, '/site-requests')).toMatchObject([
      { name: 'Harbor Warehouse', lat: 40.6, lng: -74.1, radiusM: 150 },
    ]);
  });

  test('warns about a radius below 100 m', async () => {
    await renderApp(await createApp(), '/site-request');

    await typeText('Radius', '80');

    expect(screen.getByText(/^Below 100 m/)).toBeOnTheScreen();
  });

  test('warns when the current location overlaps a site', async () => {
    const app = await createApp();
    await app.location.moveTo(DEPOT);
    await renderApp(app, '/site-request');

    await pressButton('Use my location');

    expect(await screen.findByText('Overlaps Riverside Depot')).toBeOnTheScreen();
  });

  test('offers Settings when the location permission is denied', async () => {
    const app = await createApp();
    app.location.setStatus({ permission: 'denied' });
    await renderApp(app, '/site-request');

    await pressButton('Use my location');

    expect(await screen.findByText('Location is off for Arrivo')).toBeOnTheScreen();
  });
});

describe('inbox', () => {
  const createNotice = (id: string): Notification => ({
    id,
    kind: 'requestDecided',
    subject: { requestKind: 'site', decision: 'approve', siteName: id, actorName: 'Dana Ortiz' },
    createdAt: '2027-02-01T12:00:00Z',
  });

  test('opens an item’s subject and marks only that item as read', async () => {
    const router = await renderApp(await createApp([], [createNotice('Harbor'), createNotice('Airport')]), '/requests');

    await pressButton('Inbox, 2 unread');
    await pressButton(/approved Harbor/);

    expect(router.getPathname()).toBe('/requests');
    expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  test('marks all items as read', async () => {
    await renderApp(await createApp([], [createNotice('Harbor'), createNotice('Airport')]), '/inbox');
    expect(await screen.findAllByText('New')).toHaveLength(2);

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryByText('New')).toBeNull());
  });

  test('registers the push token once', async () => {
    const app = await createApp();
    jest.spyOn(app.notifications, 'getPushToken').mockResolvedValue({ platform: 'ios', token: 'token-1' });

    await renderApp(app, '/inbox');

    await screen.findByText('Nothing here yet');
    expect(app.server.listRequests('put', '/me/device-token')).toMatchObject([
      { body: { platform: 'ios', token: 'token-1' } },
    ]);
  });
});
