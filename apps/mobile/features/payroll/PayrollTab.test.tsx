import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createPayrollApp, createPayrollMember } from '../../../../dev/mobile/testing/payrollApp';
import { pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

const PAYROLL_URL = '/team?section=payroll';
const CONFIRMED_AT = '2027-01-31T20:00:00Z';

test('counts only the people who have hours to confirm', async () => {
  const members = [
    createPayrollMember('Amara', { confirmedAt: CONFIRMED_AT }),
    createPayrollMember('Dana', { totalMinutes: 0 }),
    createPayrollMember('Luis'),
    createPayrollMember('Tom', { status: 'removed' }),
  ];
  await renderApp(await createPayrollApp({ members }), PAYROLL_URL);

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remind 1' })).toBeOnTheScreen();
});

test('shows less than 100% while one of many members has not confirmed', async () => {
  const confirmedMembers = Array.from({ length: 299 }, (_, index) =>
    createPayrollMember(`Member ${index}`, { confirmedAt: CONFIRMED_AT }),
  );
  await renderApp(await createPayrollApp({ members: [...confirmedMembers, createPayrollMember('Luis')] }), PAYROLL_URL);

  expect(await screen.findByText('99%')).toBeOnTheScreen();
});

test('lists the people who need attention first', async () => {
  const members = [
    createPayrollMember('Amara', { confirmedAt: CONFIRMED_AT }),
    createPayrollMember('Luis'),
    createPayrollMember('Sam', { issues: [{ kind: 'pendingCorrection', count: 1, workDate: '2027-01-20' }] }),
  ];
  await renderApp(await createPayrollApp({ members }), PAYROLL_URL);

  const names = await screen.findAllByText(/^(Amara|Luis|Sam)$/);

  expect(names.map((name) => name.props.children)).toEqual(['Sam', 'Luis', 'Amara']);
});

test('opens the entry editor for a missing clock-out', async () => {
  const issue = { kind: 'missingClockOut', count: 1, workDate: '2027-01-20', timeEntryId: 'entry-1' } as const;
  const router = await renderApp(
    await createPayrollApp({ members: [createPayrollMember('Sam', { issues: [issue] })] }),
    PAYROLL_URL,
  );

  await pressButton(/No clock-out/);

  expect(router.getPathnameWithParams()).toBe('/entry-edit?memberId=sam&entryId=entry-1');
});

test('shows an adjustment with the remainder that vendor files omit', async () => {
  const minutes = { regularMinutes: 0, overtimeMinutes: -180, doubleTimeMinutes: 0 };
  const adjustments = [{ periodStart: '2027-01-04', periodEnd: '2027-01-17', ...minutes }];
  await renderApp(
    await createPayrollApp({ members: [createPayrollMember('Luis', { adjustments, remainder: minutes })] }),
    PAYROLL_URL,
  );

  expect(await screen.findByText('Jan 4 – 17')).toBeOnTheScreen();
  expect(screen.getByText(/can’t go below zero: −3 h 00 min overtime/)).toBeOnTheScreen();
});

test('shows time off that was cancelled after its period closed', async () => {
  const timeOff = { vacationMinutes: -480, sickMinutes: 0, unpaidMinutes: 0, otherMinutes: 0 };
  await renderApp(
    await createPayrollApp({ members: [createPayrollMember('Luis', { totalMinutes: 0, timeOff })] }),
    PAYROLL_URL,
  );

  expect(await screen.findByText('−8 h 00 min time off')).toBeOnTheScreen();
});

test('explains a reminder that comes too soon', async () => {
  const app = await createPayrollApp();
  app.server.route('post', '/payroll/{periodStart}/reminders', () => {
    throw new ProblemResponse(409, 'reminded_recently');
  });
  await renderApp(app, PAYROLL_URL);

  await pressButton('Remind 1');

  expect(await screen.findByText(/less than an hour ago/)).toBeOnTheScreen();
});

test('offers neither a reminder nor a close while the period runs', async () => {
  await renderApp(await createPayrollApp({ status: 'inProgress' }), PAYROLL_URL);

  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Remind|Close period/ })).toBeNull();
});

test('returns from a period that failed to load', async () => {
  await renderApp(await createPayrollApp(), PAYROLL_URL);
  await screen.findByText('Luis');
  await pressButton('Earlier pay period');
  await screen.findByText('That didn’t load');

  await pressButton('Later pay period');

  expect(await screen.findByText('Pay period Jan 18 – 31')).toBeOnTheScreen();
});

test('shows the rest of a long section on request', async () => {
  const members = Array.from({ length: 10 }, (_, index) => createPayrollMember(`Member ${index}`));
  await renderApp(await createPayrollApp({ members }), PAYROLL_URL);
  await screen.findByText('Member 0');
  expect(screen.queryByText('Member 8')).toBeNull();

  await pressButton('Show all 10');

  expect(await screen.findByText('Member 8')).toBeOnTheScreen();
});

test('shows the hours of every site on request', async () => {
  const sites = Array.from({ length: 25 }, (_, index) => ({
    siteId: `${index}`,
    name: `Hub ${index}`,
    totalMinutes: 60,
  }));
  await renderApp(await createPayrollApp({ sites }), PAYROLL_URL);
  await screen.findByText('Hub 0');
  expect(screen.queryByText('Hub 24')).toBeNull();

  await pressButton('Show all 25 sites');

  expect(screen.getByText('Hub 24')).toBeOnTheScreen();
});

test('finds a member of a large team whatever the accents', async () => {
  const members = [
    ...Array.from({ length: 20 }, (_, index) => createPayrollMember(`Member ${index}`)),
    createPayrollMember('Zoë'),
  ];
  await renderApp(await createPayrollApp({ members }), PAYROLL_URL);

  fireEvent.changeText(await screen.findByLabelText('Search people'), 'zoe');

  expect(await screen.findByText('Zoë')).toBeOnTheScreen();
});

test('shows an empty state for a period without hours', async () => {
  await renderApp(await createPayrollApp({ members: [createPayrollMember('Dana', { totalMinutes: 0 })] }), PAYROLL_URL);

  expect(await screen.findByText('No hours in this period')).toBeOnTheScreen();
});
