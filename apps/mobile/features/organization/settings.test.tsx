import { act, fireEvent, screen } from '@testing-library/react-native';

import { isTimeZoneSupported } from '@/lib/time/zoneNames';

import { createSignedInApp, pickDateTime, pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';
import TIME_ZONE_NAMES from './timeZoneNames.json';

async function openSettings(isAdmin = true) {
  const app = await createSignedInApp({ role: 'manager', isAdmin });
  app.server.route('patch', '/organization', ({ body }) => ({ ...app.server.organization, ...body }));
  app.server.route('get', '/organization/pay-period-preview', ({ query }) => ({
    periods: [{ startDate: query.payPeriodAnchor, endDate: '2027-02-14' }],
  }));
  await renderApp(app, '/settings');
  return { app, listUpdates: () => app.server.listRequests('patch', '/organization').map((request) => request.body) };
}

test('sends only the settings that changed', async () => {
  const { listUpdates } = await openSettings();

  fireEvent.changeText(await screen.findByLabelText('Time to undo'), '5');
  await pressButton('Save');

  expect(listUpdates()).toEqual([{ undoWindowMin: 5 }]);
});

test('sends the displayed week start with a pay period change', async () => {
  const { listUpdates } = await openSettings();

  await pickDateTime('First day of a period', '2027-02-03');
  await pressButton('Save');

  expect(listUpdates()).toEqual([{ payPeriodAnchor: '2027-02-03', weekStartDay: 1 }]);
});

test('previews the periods of an unsaved anchor', async () => {
  await openSettings();

  await pickDateTime('First day of a period', '2027-02-03');

  expect(await screen.findByText('Feb 3 – 14')).toBeOnTheScreen();
});

test.each(['', '0', '61', '1.5'])('refuses an undo window of %j', async (text) => {
  const { listUpdates } = await openSettings();

  fireEvent.changeText(await screen.findByLabelText('Time to undo'), text);
  await pressButton('Save');

  expect(screen.getByText('Enter a whole number from 1 to 60.')).toBeOnTheScreen();
  expect(listUpdates()).toEqual([]);
});

test('keeps the input when saving fails', async () => {
  const { app } = await openSettings();
  fireEvent.changeText(await screen.findByLabelText('Company name'), 'Renamed');
  act(() => app.network.setOnline(false));

  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach Arrivo/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
});

test('shows no form to a manager who is not an admin', async () => {
  await openSettings(false);

  expect(await screen.findByText('Only admins change settings')).toBeOnTheScreen();
});

test('lists only time zones that Intl supports', () => {
  expect(TIME_ZONE_NAMES.filter((name) => !isTimeZoneSupported(name))).toEqual([]);
});
