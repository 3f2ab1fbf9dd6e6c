import type { Member, PayrollMember, PayrollReport } from '@arrivo/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestMember } from '../../../../dev/mobile/standins/server/records';
import { createSignedInApp, flushUpdates, pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

const PAYROLL_URL = '/team?section=payroll';
const CONFIRMED_AT = '2027-01-31T20:00:00Z';

function createLine(displayName: string, overrides: Partial<PayrollMember> = {}): PayrollMember {
  return {
    memberId: displayName.toLowerCase(),
    displayName,
    status: 'active',
    totalMinutes: 2400,
    regularMinutes: 2400,
    overtimeMinutes: 0,
    doubleTimeMinutes: 0,
    adjustments: [],
    issues: [],
    ...overrides,
  };
}

/** Returns an admin's app whose due period, January 18 to 31, has ended. */
async function createPayrollApp(reportOverrides: Partial<PayrollReport> = {}, memberOverrides: Partial<Member> = {}) {
  const app = await createSignedInApp({ role: 'manager', isAdmin: true, ...memberOverrides });
  const report: PayrollReport = {
    periodStart: '2027-01-18',
    periodEnd: '2027-01-31',
    previousPeriodStart: '2027-01-04',
    status: 'ended',
    overtimeRule: 'weekly',
    totalMinutes: 2790,
    regularMinutes: 2400,
    overtimeMinutes: 390,
    doubleTimeMinutes: 0,
    members: [createLine('Luis')],
    sites: [{ name: 'Riverside Depot', totalMinutes: 2790 }],
    ...reportOverrides,
  };
  app.server.route('get', '/payroll', () => ({ startDate: report.periodStart, endDate: report.periodEnd }));
  app.server.route('get', '/payroll/{periodStart}', ({ path }) => {
    if (path.periodStart !== report.periodStart) throw new ProblemResponse(400, 'not_period_start');
    return report;
  });
  app.server.route('post', '/payroll/{periodStart}/close', () => Object.assign(report, { status: 'closed' }));
  app.server.route('get', '/payroll/{periodStart}/export-check', () => ({
    fileName: 'hours.csv',
    members: [],
    settings: [],
  }));
  app.server.route('patch', '/organization', ({ body }) => ({ ...app.server.organization, ...body }));
  return app;
}

async function selectOption(name: RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await flushUpdates();
}

describe('the payroll tab', () => {
  test('counts only the people who have hours to confirm', async () => {
    const members = [
      createLine('Amara', { confirmedAt: CONFIRMED_AT }),
      createLine('Dana', { totalMinutes: 0 }),
      createLine('Luis'),
      createLine('Tom', { status: 'removed' }),
    ];
    await renderApp(await createPayrollApp({ members }), PAYROLL_URL);

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remind 1' })).toBeOnTheScreen();
  });

  test('shows less than 100% while one of many members has not confirmed', async () => {
    const confirmedMembers = Array.from({ length: 299 }, (_, index) =>
      createLine(`Member ${index}`, { confirmedAt: CONFIRMED_AT }),
    );
    await renderApp(await createPayrollApp({ members: [...confirmedMembers, createLine('Luis')] }), PAYROLL_URL);

    expect(await screen.findByText('99%')).toBeOnTheScreen();
  });

  test('lists the people who need attention first', async () => {
    const members = [
      createLine('Amara', { confirmedAt: CONFIRMED_AT }),
      createLine('Luis'),
      createLine('Sam', { issues: [{ kind: 'pendingCorrection', count: 1, workDate: '2027-01-20' }] }),
    ];
    await renderApp(await createPayrollApp({ members }), PAYROLL_URL);

    const names = await screen.findAllByText(/^(Amara|Luis|Sam)$/);

    expect(names.map((name) => name.props.children)).toEqual(['Sam', 'Luis', 'Amara']);
  });

  test('opens the entry editor for a missing clock-out', async () => {
    const issue = { kind: 'missingClockOut', count: 1, workDate: '2027-01-20', timeEntryId: 'entry-1' } as const;
    const router = await renderApp(
      await createPayrollApp({ members: [createLine('Sam', { issues: [issue] })] }),
      PAYROLL_URL,
    );

    await pressButton(/No clock-out/);

    expect(router.getPathnameWithParams()).toBe('/entry-edit?memberId=sam&entryId=entry-1');
  });

  test('shows an adjustment with the remainder that vendor files omit', async () => {
    const minutes = { regularMinutes: 0, overtimeMinutes: -180, doubleTimeMinutes: 0 };
    const adjustments = [{ periodStart: '2027-01-04', periodEnd: '2027-01-17', ...minutes }];
    await renderApp(
      await createPayrollApp({ members: [createLine('Luis', { adjustments, remainder: minutes })] }),
      PAYROLL_URL,
    );

    expect(await screen.findByText('Jan 4 – 17')).toBeOnTheScreen();
    expect(screen.getByText(/can’t go below zero: −3 h 00 min overtime/)).toBeOnTheScreen();
  });

  test('shows time off that was cancelled after its period closed', async () => {
    const timeOff = { vacationMinutes: -480, sickMinutes: 0, unpaidMinutes: 0, otherMinutes: 0 };
    await renderApp(
      await createPayrollApp({ members: [createLine('Luis', { totalMinutes: 0, timeOff })] }),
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
    const members = Array.from({ length: 10 }, (_, index) => createLine(`Member ${index}`));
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
    const members = [...Array.from({ length: 20 }, (_, index) => createLine(`Member ${index}`)), createLine('Zoë')];
    await renderApp(await createPayrollApp({ members }), PAYROLL_URL);

    fireEvent.changeText(await screen.findByLabelText('Search people'), 'zoe');

    expect(await screen.findByText('Zoë')).toBeOnTheScreen();
  });

  test('shows an empty state for a period without hours', async () => {
    await renderApp(await createPayrollApp({ members: [createLine('Dana', { totalMinutes: 0 })] }), PAYROLL_URL);

    expect(await screen.findByText('No hours in this period')).toBeOnTheScreen();
  });
});

describe('closing a period', () => {
  test('names what is unresolved', async () => {
    await renderApp(await createPayrollApp(), '/payroll/2027-01-18/close');

    expect(await screen.findByText(/Luis\s+Their hours count/)).toBeOnTheScreen();
  });

  test('opens the entry editor for the only missing clock-out', async () => {
    const issue = { kind: 'missingClockOut', count: 1, workDate: '2027-01-20', timeEntryId: 'entry-1' } as const;
    const app = await createPayrollApp({ members: [createLine('Sam', { issues: [issue] })] });
    const router = await renderApp(app, '/payroll/2027-01-18/close');

    await pressButton(/Missing clock-outs/);

    expect(router.getPathname()).toBe('/entry-edit');
    expect(router.getSearchParams()).toMatchObject({ memberId: 'sam', entryId: 'entry-1' });
  });

  test('leads to the export', async () => {
    const router = await renderApp(await createPayrollApp(), '/payroll/2027-01-18/close');

    await pressButton('Close anyway');

    expect(router.getPathname()).toBe('/payroll/2027-01-18/export');
  });

  test('is disabled with a reason until the period has ended', async () => {
    await renderApp(await createPayrollApp({ status: 'lastDay' }), '/payroll/2027-01-18/close');

    expect(await screen.findByRole('button', { name: 'Close anyway' })).toBeDisabled();
    expect(screen.getByText('You can close this period after its last day.')).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  test('shares the bytes of the chosen format', async () => {
    const app = await createPayrollApp();
    const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x61]);
    app.server.route('get', '/payroll/{periodStart}/export', ({ query }) => ({
      name: `${query.format}.csv`,
      mimeType: 'text/csv',
      bytes,
    }));
    await renderApp(app, '/payroll/2027-01-18/export');

    await selectOption(/All shifts/);
    await pressButton('Share file');

    expect(app.files.sharedFiles).toEqual([{ name: 'entries.csv', mimeType: 'text/csv', bytes }]);
  });

  test('offers to close a period that has ended', async () => {
    const router = await renderApp(await createPayrollApp(), '/payroll/2027-01-18/export');

    await pressButton('Close period');

    expect(router.getPathname()).toBe('/payroll/2027-01-18/close');
  });

  test('is disabled while a member lacks a value', async () => {
    const app = await createPayrollApp();
    app.server.route('get', '/payroll/{periodStart}/export-check', () => ({
      fileName: 'hours.csv',
      members: [{ memberId: 'luis', displayName: 'Luis', codes: ['payroll_id_missing' as const] }],
      settings: [],
    }));
    await renderApp(app, '/payroll/2027-01-18/export');

    expect(await screen.findByText('No payroll ID')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share file' })).toBeDisabled();
  });
});

describe('payroll settings', () => {
  test('propose 20 paid break minutes with an overtime rule', async () => {
    const app = await createPayrollApp();
    await renderApp(app, '/payroll-settings');

    await selectOption(/California/);
    await pressButton('Save');

    expect(app.server.listRequests('patch', '/organization')[0]?.body).toMatchObject({
      overtimeRule: 'california',
      maxPaidBreakMinutes: 20,
    });
  });

  test('withdraw the proposal when overtime is turned off again', async () => {
    await renderApp(await createPayrollApp(), '/payroll-settings');

    await selectOption(/California/);
    await selectOption(/No overtime/);

    expect(screen.getByDisplayValue('0')).toBeOnTheScreen();
  });

  test('accept a threshold with a decimal comma', async () => {
    const app = await createPayrollApp();
    await renderApp(app, '/payroll-settings');

    await selectOption(/Weekly/);
    fireEvent.changeText(screen.getByLabelText('Overtime starts after'), '37,5');
    await pressButton('Save');

    expect(app.server.listRequests('patch', '/organization')[0]?.body).toMatchObject({
      weeklyOvertimeThresholdMinutes: 2250,
    });
  });

  test('refuse a threshold longer than a week', async () => {
    await renderApp(await createPayrollApp(), '/payroll-settings');

    await selectOption(/Weekly/);
    fireEvent.changeText(screen.getByLabelText('Overtime starts after'), '169');
    await pressButton('Save');

    expect(await screen.findByText('Enter 1 to 168 hours.')).toBeOnTheScreen();
  });

  test('are closed to a manager who is not an admin', async () => {
    await renderApp(await createPayrollApp({}, { isAdmin: false }), '/payroll-settings');

    expect(await screen.findByText('Only admins change settings')).toBeOnTheScreen();
  });
});

describe('payroll details', () => {
  async function savePayrollId(failure: ProblemResponse): Promise<void> {
    const app = await createPayrollApp();
    const member = createTestMember({ id: 'luis' });
    app.server.route('get', '/members/{id}/overview', () => ({
      member,
      hasSite: true,
      hasSchedule: true,
      periods: [],
    }));
    app.server.route('patch', '/members/{id}', () => {
      throw failure;
    });
    await renderApp(app, '/members/luis/payroll');
    fireEvent.changeText(await screen.findByLabelText('Payroll ID'), '0042');
    await pressButton('Save');
  }

  test('keep their input after a failed save', async () => {
    await savePayrollId(new ProblemResponse(500, 'internal'));

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('0042')).toBeOnTheScreen();
  });

  test('explain a payroll id that another member has', async () => {
    const code = 'payroll_id_taken';

    await savePayrollId(new ProblemResponse(409, code, { errors: [{ field: 'payrollId', code, detail: code }] }));

    expect(await screen.findByText('Someone else already has this payroll ID.')).toBeOnTheScreen();
  });
});
