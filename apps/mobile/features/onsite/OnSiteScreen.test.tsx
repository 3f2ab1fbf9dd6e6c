import type { AbsentMember, OnSite, PresentMember } from '@arrivo/api-client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { REFETCH_INTERVAL_MS } from '@/features/live/refetchScheduler';
import { MINUTE_MS } from '@/lib/time/units';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { DEPOT, YARD } from '../../../../dev/mobile/standins/server/records';
import {
  createSignedInApp,
  flushUpdates,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../dev/mobile/testing/renderApp';

const toInstant = (time: string, date = '2027-02-01') => `${date}T${time}:00-05:00`;

function createPresent(displayName: string, overrides: Partial<PresentMember> = {}): PresentMember {
  return { memberId: displayName, displayName, status: 'onShift', statusStartedAt: toInstant('06:02'), ...overrides };
}

function createReport(depotMembers: PresentMember[], absentMembers: AbsentMember[] = []): OnSite {
  const sites = [
    { site: YARD, members: [] },
    { site: DEPOT, members: depotMembers },
  ];
  return { sites, membersWithoutSite: [], absentMembers, updatedAt: toInstant('07:55') };
}

/** Opens the screen at 07:55. */
async function openScreen(report: OnSite, options?: { hasMap: boolean }): Promise<TestApp> {
  const app = await createSignedInApp({ role: 'manager' });
  app.server.route('get', '/onsite', () => report);
  await renderApp(app, '/onsite', options);
  await screen.findByText('Updated 07:55');
  return app;
}

async function sendLiveUpdate(app: TestApp): Promise<void> {
  act(() => app.sockets.connections.at(-1)!.handlers.onMessage('{"resources":["onsite"]}'));
  await flushUpdates();
}

function getRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(name) });
}

test('lists a member on shift with the since-time and the elapsed time', async () => {
  await openScreen(createReport([createPresent('Tom Becker')]));

  expect(screen.getByRole('heading', { name: 'Riverside Depot' })).toBeOnTheScreen();
  expect(getRow('Tom Becker')).toHaveTextContent(/Since 06:02.*1 h 53 min/);
});

test('says in words that a member is on break', async () => {
  await openScreen(
    createReport([createPresent('Luis Romero', { status: 'onBreak', statusStartedAt: toInstant('07:42') })]),
  );

  expect(getRow('Luis Romero')).toHaveTextContent(/On break since 07:42.*13 min/);
});

test('names the day of a shift that started yesterday', async () => {
  await openScreen(createReport([createPresent('Tom Becker', { statusStartedAt: toInstant('22:00', '2027-01-31') })]));

  expect(getRow('Tom Becker')).toHaveTextContent(/Since Sun 22:00/);
});

test('advances the elapsed time without a request', async () => {
  const app = await openScreen(createReport([createPresent('Tom Becker')]));

  act(() => app.clock.advance(7 * MINUTE_MS));

  expect(getRow('Tom Becker')).toHaveTextContent(/2 h 00 min/);
});

test('lists a member who clocked in without a site', async () => {
  await openScreen({ ...createReport([]), membersWithoutSite: [createPresent('Tom Becker')] });

  expect(screen.getByRole('heading', { name: 'No site' })).toBeOnTheScreen();
});

const SHIFT = { start: toInstant('07:30'), end: toInstant('16:00'), siteId: YARD.id };

test.each<[Omit<AbsentMember, 'memberId' | 'displayName'>, string, RegExp]>([
  [
    { status: 'late', shift: SHIFT, lastSyncAt: toInstant('06:40') },
    'Scheduled, not in yet',
    /Due 07:30.*25 min.*North Yard · Phone last synced 06:40/,
  ],
  [{ status: 'missed', shift: SHIFT }, 'No clock-in today', /07:30 – 16:00.*Phone hasn’t synced yet/],
  [{ status: 'expected', shift: SHIFT }, 'Later today', /07:30 – 16:00.*North Yard$/],
  [{ status: 'clockedOut', clockedOutAt: toInstant('06:00') }, 'Clocked out', /Left at 06:00/],
  [{ status: 'timeOff', timeOffType: 'vacation' }, 'Off today', /Vacation/],
  [{ status: 'notScheduled' }, 'Off today', /Not scheduled/],
])('explains the absence %j', async (absence, expectedSection, expectedText) => {
  await openScreen(createReport([], [{ memberId: 'sam', displayName: 'Sam Whitfield', ...absence }]));

  expect(screen.getByRole('heading', { name: expectedSection })).toBeOnTheScreen();
  expect(getRow('Sam Whitfield')).toHaveTextContent(expectedText);
});

test('shows a clock-in that a live update announces', async () => {
  const app = await openScreen(createReport([]));
  app.server.route('get', '/onsite', () => createReport([createPresent('Tom Becker')]));

  await sendLiveUpdate(app);

  expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
  expect(screen.getByText('Live · updated 07:55')).toBeOnTheScreen();
});

test('does not download the report while another tab is in front', async () => {
  const app = await openScreen(createReport([]));
  act(() => router.navigate('/me'));

  await sendLiveUpdate(app);
  act(() => app.clock.advance(REFETCH_INTERVAL_MS));

  expect(app.server.listRequests('get', '/onsite')).toHaveLength(1);
});

test('keeps the list, and stops saying Live, when a refresh fails', async () => {
  const app = await openScreen(createReport([createPresent('Tom Becker')]));
  app.server.failure = 'captivePortal';

  await sendLiveUpdate(app);

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Updated 07:55')).toBeOnTheScreen();
  expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
});

test('shows the offline notice as soon as the connection is lost', async () => {
  const app = await openScreen(createReport([createPresent('Tom Becker')]));

  act(() => app.network.setOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('removes the offline notice when the connection returns', async () => {
  const app = await openScreen(createReport([createPresent('Tom Becker')]));
  act(() => app.network.setOnline(false));

  act(() => app.network.setOnline(true));
  await flushUpdates();

  expect(screen.queryByText(/You’re offline/)).toBeNull();
});

test('says that the times are the phone’s when it does not know the organization’s zone', async () => {
  const app = await createSignedInApp({ role: 'manager' });
  app.server.organization = { ...app.server.organization, timezone: 'Mars/Olympus_Mons' };
  app.server.route('get', '/onsite', () => createReport([createPresent('Tom Becker')]));

  await renderApp(app, '/onsite');

  expect(await screen.findByText(/This phone doesn’t know Olympus Mons time/)).toBeOnTheScreen();
});

test('loads after a retry', async () => {
  const app = await createSignedInApp({ role: 'manager' });
  app.server.route('get', '/onsite', () => createReport([createPresent('Tom Becker')]));
  app.server.failure = new ProblemResponse(400, 'invalid_request');
  await renderApp(app, '/onsite');
  await screen.findByText('That didn’t load');
  app.server.failure = undefined;

  await pressButton('Try again');

  expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
});

test('offers to add a site to an organization that has none', async () => {
  await openScreen({ ...createReport([]), sites: [] });

  expect(screen.getByRole('button', { name: 'Add a site' })).toBeOnTheScreen();
});

test('shows every site with its count on the map', async () => {
  await openScreen(createReport([createPresent('Tom Becker'), createPresent('Priya Nair')]));

  await pressButton('Show map');

  expect(screen.getByLabelText('Map of your sites with the number of people at each')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 people clocked in')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 people clocked in')).toBeOnTheScreen();
});

test('opens the members of a site from the map', async () => {
  await openScreen({
    ...createReport([createPresent('Tom Becker')]),
    membersWithoutSite: [createPresent('Priya Nair')],
  });
  await pressButton('Show map');

  await pressButton(/Riverside Depot/);

  expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Nair')).toBeNull();
});

test('mounts only the visible rows of 500 sites below the map', async () => {
  const sites = Array.from({ length: 500 }, (_, index) => ({
    site: { ...DEPOT, id: `site-${index}`, name: `Hub ${index}` },
    members: [],
  }));
  await openScreen({ ...createReport([]), sites });

  await pressButton('Show map');

  expect(screen.getByText(/The map shows the 50 busiest sites/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Hub \d/ }).length).toBeLessThan(50);
});

test('offers no map in a build without one', async () => {
  await openScreen(createReport([]), { hasMap: false });

  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

const LARGE_TEAM = Array.from({ length: 5000 }, (_, index) => createPresent(`Member ${index}`));

test('mounts only the visible rows of 5,000 members', async () => {
  await openScreen(createReport(LARGE_TEAM));

  expect(screen.getAllByText(/^Member \d/).length).toBeLessThan(50);
});

test('finds a member by name, ignoring accents', async () => {
  await openScreen(createReport([...LARGE_TEAM, createPresent('José Núñez')]));

  fireEvent.changeText(screen.getByLabelText('Search people or sites'), 'nunez');

  expect(await screen.findByText('José Núñez')).toBeOnTheScreen();
});

test('narrows a large team to the members who are late', async () => {
  await openScreen(
    createReport(LARGE_TEAM, [{ memberId: 'sam', displayName: 'Sam Whitfield', status: 'late', shift: SHIFT }]),
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Not in yet 1' }));

  expect(await screen.findByText('Sam Whitfield')).toBeOnTheScreen();
  expect(screen.queryByText('Member 0')).toBeNull();
});
