import type { Checklist, MemberOverview, MemberSummary, ScheduleDay } from '@arrivo/api-client';

import type { InMemoryServer } from './InMemoryServer';
import { createTestMember } from './records';

export interface TeamRecords {
  members: MemberSummary[];
  /** The answer for any member id. */
  overview: MemberOverview;
  scheduleDays: ScheduleDay[];
  checklist: Checklist;
}

export function createTestMemberSummary(overrides: Partial<MemberSummary> = {}): MemberSummary {
  return {
    id: 'luis',
    displayName: 'Luis Romero',
    role: 'staff',
    isAdmin: false,
    status: 'active',
    hasSite: true,
    hasSchedule: true,
    hasConfirmedLastPeriod: false,
    ...overrides,
  };
}

/** Adds the routes of the Team screens, and returns the records behind them for the test to change. */
export function addTeamRoutes(server: InMemoryServer): TeamRecords {
  const member = createTestMember({ id: 'luis', displayName: 'Luis Romero', email: 'luis@example.com' });
  const records: TeamRecords = {
    members: [createTestMemberSummary()],
    overview: { member, hasSite: true, hasSchedule: true, periods: [] },
    scheduleDays: [],
    checklist: { hasSite: true, hasInvitedMember: true, hasScheduledMember: true, hasEntry: true },
  };

  server.route('get', '/members', () => ({ items: records.members }));
  server.route('get', '/members/{id}/overview', () => records.overview);
  server.route('patch', '/members/{id}', ({ body }) => Object.assign(records.overview.member, body));
  server.route('delete', '/members/{id}', () => {
    records.overview.member.status = 'removed';
    return undefined;
  });
  server.route('get', '/members/{id}/schedule', () => ({ days: records.scheduleDays }));
  server.route('put', '/members/{id}/schedule', ({ body }) => {
    records.scheduleDays = body.days;
    return body;
  });
  server.route('get', '/organization/checklist', () => records.checklist);
  return records;
}
