import type { CorrectionRequest, EntryDetail, Hours, TimeEntry } from '@arrivo/api-client';

import { addDaysToDate, countDaysBetween, listDates } from '@/lib/time/dates';

import { ProblemResponse, type InMemoryServer } from './InMemoryServer';
import type { PunchRecords } from './punchRoutes';
import { createTestEntry } from './records';

/** What the hours and entry routes add to the stored entries. A test may set any of it. */
export interface HoursRecords {
  hoursOverrides: Partial<Hours>;
  detailOverrides: Partial<EntryDetail>;
  pendingCorrections: CorrectionRequest[];
}

/** Returns a pending request to end the test entry at 16:45. */
export function createTestCorrection(overrides: Partial<CorrectionRequest> = {}): CorrectionRequest {
  const entry = createTestEntry();
  return {
    kind: 'correction',
    id: 'correction-1',
    memberId: entry.memberId,
    memberName: 'Maya Chen',
    timeEntryId: entry.id,
    siteId: entry.siteId,
    siteName: entry.siteName,
    isVoid: false,
    recorded: entry,
    proposedStart: entry.start,
    proposedEnd: '2027-02-01T21:45:00Z',
    proposedWorkDate: entry.workDate,
    proposedBreaksMin: 0,
    proposedWorkedMinutes: 525,
    reason: 'Drove the last delivery',
    state: 'pending',
    createdAt: '2027-02-01T22:00:00Z',
    ...overrides,
  };
}

/** Returns the totals of `dayCount` days from `startDate`, all as regular time. */
function sumHours(entries: TimeEntry[], startDate: string, dayCount: number): Hours {
  const endDate = addDaysToDate(startDate, dayCount - 1);
  const noPremium = { overtimeMinutes: 0, doubleTimeMinutes: 0, scheduledMinutes: 0 };
  const days = listDates(startDate, endDate).map((date) => {
    const minutes = entries.reduce((total, entry) => total + (entry.workDate === date ? entry.workedMinutes : 0), 0);
    return { ...noPremium, date, workedMinutes: minutes, regularMinutes: minutes };
  });
  const totalMinutes = days.reduce((total, day) => total + day.workedMinutes, 0);
  return { ...noPremium, startDate, endDate, days, totalMinutes, regularMinutes: totalMinutes };
}

export function addHoursRoutes(server: InMemoryServer, punchRecords: PunchRecords): HoursRecords {
  const records: HoursRecords = { hoursOverrides: {}, detailOverrides: {}, pendingCorrections: [] };

  server.route('get', '/hours', ({ query }) => {
    const anchor = server.organization.payPeriodAnchor;
    const dayCount = query.range === 'week' ? 7 : 14;
    const startDate = addDaysToDate(anchor, Math.floor(countDaysBetween(anchor, query.date) / dayCount) * dayCount);
    return { ...sumHours(punchRecords.listEntries(), startDate, dayCount), ...records.hoursOverrides };
  });
  server.route('get', '/entries/{id}', ({ path }) => {
    const entry = punchRecords.listEntries().find(({ id }) => id === path.id);
    if (!entry) throw new ProblemResponse(404, 'not_found');
    return { entry, memberName: 'Maya Chen', revisions: [], punches: [], ...records.detailOverrides };
  });
  server.route('get', '/corrections', () => ({ items: records.pendingCorrections }));
  server.route('post', '/corrections', ({ body }) => createTestCorrection({ id: body.id }));
  server.route('get', '/sites', () => ({ items: server.sites }));
  return records;
}
