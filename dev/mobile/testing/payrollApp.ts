import type { Member, PayrollMember, PayrollReport } from '@arrivo/api-client';

import { ProblemResponse } from '../standins/server/InMemoryServer';
import { createSignedInApp } from './renderApp';

export function createPayrollMember(displayName: string, overrides: Partial<PayrollMember> = {}): PayrollMember {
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
export async function createPayrollApp(
  reportOverrides: Partial<PayrollReport> = {},
  memberOverrides: Partial<Member> = {},
) {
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
    members: [createPayrollMember('Luis')],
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
