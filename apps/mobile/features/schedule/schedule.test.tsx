import type { ScheduleDay, Shift } from '@arrivo/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { addTeamRoutes } from '../../../../dev/mobile/standins/server/teamRoutes';
import { createSignedInApp, pickDateTime, pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

const SATURDAY_SHIFT = { weekday: 6, start: '10:00', end: '14:00', siteId: 'depot' };

async function openEditor(scheduleDays: ScheduleDay[] = [], assignedSiteIds = ['depot']) {
  const app = await createSignedInApp({ role: 'manager' });
  const records = addTeamRoutes(app.server);
  records.scheduleDays = scheduleDays;
  records.overview.member.siteIds = assignedSiteIds;
  await renderApp(app, '/members/luis/schedule');
  return { server: app.server, records };
}

async function openMyShifts(items: Shift[]) {
  const app = await createSignedInApp();
  app.server.route('get', '/shifts', () => ({ items }));
  await renderApp(app, '/my-shifts');
}

describe('schedule editor', () => {
  test('adds an overnight shift on several weekdays at once', async () => {
    const { records } = await openEditor();

    await pressButton('Add weekly shift');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Friday' }));
    await pickDateTime('Start', '22:00');
    await pickDateTime('End', '06:00');
    await pressButton('Save');

    expect(records.scheduleDays).toEqual([1, 2, 3, 4].map((weekday) => ({ weekday, start: '22:00', end: '06:00' })));
    expect(await screen.findByText('32 h 00 min')).toBeOnTheScreen();
  });

  test('keeps a row that another manager added after the screen loaded', async () => {
    const { records } = await openEditor();
    await pressButton('Add weekly shift');
    records.scheduleDays = [SATURDAY_SHIFT];

    await pressButton('Save');

    expect(records.scheduleDays).toContainEqual(SATURDAY_SHIFT);
  });

  test('shows an overlap in the open sheet', async () => {
    const { server } = await openEditor();
    server.route('put', '/members/{id}/schedule', () => {
      throw new ProblemResponse(400, 'shift_overlap');
    });

    await pressButton('Add weekly shift');
    await pressButton('Save');

    expect(await screen.findByText(/This overlaps another shift/)).toBeOnTheScreen();
  });

  test('marks a date as a day off', async () => {
    const { records } = await openEditor();

    await pressButton('Change one date');
    fireEvent.press(screen.getByRole('tab', { name: 'Day off' }));
    await pickDateTime('Date', '2027-02-10');
    await pressButton('Save');

    expect(records.scheduleDays).toEqual([{ date: '2027-02-10' }]);
  });

  test('refuses a past date', async () => {
    await openEditor();

    await pressButton('Change one date');
    await pickDateTime('Date', '2027-01-31');

    expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('deletes a shift only after confirmation', async () => {
    const { records } = await openEditor([SATURDAY_SHIFT]);
    await pressButton(/^Sat/);

    await pressButton('Delete');
    expect(records.scheduleDays).toHaveLength(1);
    await pressButton('Delete');

    expect(records.scheduleDays).toEqual([]);
  });

  test('warns about a shift at a site that the member is not assigned to', async () => {
    await openEditor([SATURDAY_SHIFT], ['yard']);

    expect(await screen.findByText(/They were taken off this site/)).toBeOnTheScreen();
  });
});

describe('upcoming shifts', () => {
  const MONDAY_SHIFT: Shift = {
    workDate: '2027-02-01',
    start: '2027-02-01T13:00:00Z',
    end: '2027-02-01T21:00:00Z',
    siteName: 'Riverside Depot',
    isTimeOff: false,
  };

  test('shows a shift in the organization’s time zone with its site', async () => {
    await openMyShifts([MONDAY_SHIFT]);

    expect(await screen.findByText('08:00 – 16:00')).toBeOnTheScreen();
    expect(screen.getByText('Riverside Depot')).toBeOnTheScreen();
  });

  test('marks a shift that time off removes', async () => {
    await openMyShifts([{ ...MONDAY_SHIFT, isTimeOff: true }]);

    expect(await screen.findByText('Time off')).toBeOnTheScreen();
  });

  test('omits a shift that has ended', async () => {
    await openMyShifts([{ ...MONDAY_SHIFT, start: '2027-02-01T06:00:00Z', end: '2027-02-01T12:00:00Z' }]);

    expect(await screen.findByText('No shifts in the next four weeks')).toBeOnTheScreen();
  });
});
