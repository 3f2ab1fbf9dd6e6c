import type { AnyRequest } from '@arrivo/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { DEPOT } from '../../../../dev/mobile/standins/server/records';
import {
  addRequestRoutes,
  createTestMissingShift,
  createTestSiteRequest,
  createTestTimeOff,
} from '../../../../dev/mobile/standins/server/requestRoutes';
import { createSignedInApp, pickDateTime, pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

async function openAsManager(requests: AnyRequest[], url = '/approvals') {
  const app = await createSignedInApp({ role: 'manager' });
  addRequestRoutes(app.server, requests);
  await renderApp(app, url);
  return app;
}

test('counts the pending requests of each kind', async () => {
  await openAsManager([createTestMissingShift(), createTestTimeOff(), createTestTimeOff({ id: 'time-off-2' })]);

  expect(await screen.findByText('3 waiting for you')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Time off 2' })).toBeOnTheScreen();
});

test('opens on the first kind that has requests, whatever an invalid link says', async () => {
  await openAsManager([createTestSiteRequest()], '/approvals?kind=junk');

  expect(await screen.findByRole('tab', { name: 'Sites 1', selected: true })).toBeOnTheScreen();
});

test('moves an approved request to the recent decisions', async () => {
  await openAsManager([createTestSiteRequest()]);

  await pressButton('Approve: Luis Romero');

  expect(await screen.findByText('Approved by Maya Chen · Feb 1')).toBeOnTheScreen();
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('rejects with a comment after asking', async () => {
  const app = await openAsManager([createTestTimeOff()]);

  await pressButton('Reject: Luis Romero');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Inventory week');
  await pressButton('Reject request');

  expect(app.server.listRequests('post', '/requests/time-off-1/decision')).toMatchObject([
    { body: { decision: 'reject', note: 'Inventory week' } },
  ]);
});

test('keeps a comment when its sheet closes and sends it with the approval', async () => {
  const app = await openAsManager([createTestTimeOff()]);

  await pressButton('Add a comment: Luis Romero');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Enjoy');
  await pressButton('Close');
  await pressButton('Approve: Luis Romero');

  expect(app.server.listRequests('post', '/requests/time-off-1/decision')).toMatchObject([
    { body: { decision: 'approve', note: 'Enjoy' } },
  ]);
});

test('explains that another manager decided first', async () => {
  const app = await openAsManager([createTestTimeOff()]);
  app.server.route('post', '/requests/{id}/decision', () => {
    throw new ProblemResponse(409, 'request_not_pending');
  });

  await pressButton('Approve: Luis Romero');

  expect(await screen.findByText('This request was already decided or withdrawn.')).toBeOnTheScreen();
});

test('disables the approval of an outdated correction and says why', async () => {
  await openAsManager([createTestMissingShift({ isOutdated: true })]);

  expect(await screen.findByRole('button', { name: 'Approve: Luis Romero' })).toBeDisabled();
  expect(screen.getByText(/^The shift changed after this was sent/)).toBeOnTheScreen();
});

test('shows the shifts that time off removes and who else is off', async () => {
  const other = {
    requestId: 'other',
    memberName: 'Tom Becker',
    startDate: '2027-02-10',
    endDate: '2027-02-11',
    state: 'approved',
  } as const;
  const impact = {
    shiftDates: ['2027-02-08'],
    shiftCount: 1,
    scheduledMinutes: 510,
    overlapping: [other],
    overlappingCount: 3,
  };

  await openAsManager([createTestTimeOff({ impact })]);

  expect(await screen.findByText('Removes 1 shift · 8 h 30 min')).toBeOnTheScreen();
  expect(screen.getByText('Tom Becker · Feb 10 – 11')).toBeOnTheScreen();
  expect(screen.getByText('and 2 more')).toBeOnTheScreen();
});

test('names the site that a requested site overlaps', async () => {
  await openAsManager([createTestSiteRequest({ overlappingSites: [DEPOT] })]);

  expect(await screen.findByText('Overlaps Riverside Depot')).toBeOnTheScreen();
});

describe('changing approved time off', () => {
  async function openChangeSheet() {
    const app = await openAsManager([createTestTimeOff({ state: 'approved' })], '/upcoming-time-off');
    await pressButton('Shorten or cancel: Luis Romero');
    return app;
  }

  test('shortens it', async () => {
    await openChangeSheet();

    await pickDateTime('Last day', '2027-02-10');
    await pressButton('Save new dates');

    expect(await screen.findByText('Vacation · Feb 8 – 10 · 3 days')).toBeOnTheScreen();
  });

  test('refuses to extend it', async () => {
    await openChangeSheet();

    await pickDateTime('Last day', '2027-02-13');
    await pressButton('Save new dates');

    expect(await screen.findByText('Choose a day within Feb 8 – 12.')).toBeOnTheScreen();
  });

  test('keeps the draft when the sheet closes', async () => {
    await openChangeSheet();
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Inventory week');

    await pressButton('Close');
    await pressButton('Shorten or cancel: Luis Romero');

    expect(screen.getByDisplayValue('Inventory week')).toBeOnTheScreen();
  });

  test('cancels it', async () => {
    const app = await openChangeSheet();

    fireEvent.press(screen.getByRole('tab', { name: 'Cancel all of it' }));
    await pressButton('Cancel time off');

    expect(app.server.listRequests('post', '/time-off/time-off-1/cancellation')).toHaveLength(1);
  });
});
