import type { Member, Organization, Site, TimeEntry } from '@arrivo/api-client';

/** Monday 2027-02-01, 07:55 in the test organization's zone. */
export const TEST_START_TIME = Date.parse('2027-02-01T07:55-05:00');

export const TEST_ORGANIZATION: Organization = {
  id: 'organization-1',
  name: 'Test Company',
  timezone: 'America/New_York',
  payPeriodKind: 'biweekly',
  payPeriodAnchor: '2027-02-01',
  weekStartDay: 1,
  undoWindowMin: 10,
  maxPaidBreakMinutes: 0,
  overtimeRule: 'none',
  weeklyOvertimeThresholdMinutes: 2400,
  payrollCompanyCode: '',
  regularEarningCode: '',
  overtimeEarningCode: '',
  doubleTimeEarningCode: '',
};

export const DEPOT: Site = {
  id: 'depot',
  orgId: TEST_ORGANIZATION.id,
  name: 'Riverside Depot',
  addressText: '12 River Road',
  lat: 40.7,
  lng: -74,
  radiusM: 150,
  status: 'active',
};

export const YARD: Site = { ...DEPOT, id: 'yard', name: 'North Yard', addressText: '80 North Avenue', lat: 40.75 };

export function createTestMember(overrides: Partial<Member> = {}): Member {
  return {
    id: 'member-1',
    orgId: TEST_ORGANIZATION.id,
    email: 'maya@example.com',
    displayName: 'Maya Chen',
    firstName: 'Maya',
    lastName: 'Chen',
    payrollId: '',
    role: 'staff',
    isAdmin: false,
    isOvertimeExempt: false,
    status: 'active',
    language: 'en',
    siteIds: [DEPOT.id, YARD.id],
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

/** Returns a closed entry of Monday 2027-02-01, 08:00 to 16:00 at the depot. */
export function createTestEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  return {
    id: 'entry-1',
    memberId: 'member-1',
    siteId: DEPOT.id,
    siteName: DEPOT.name,
    start: '2027-02-01T13:00:00Z',
    end: '2027-02-01T21:00:00Z',
    workDate: '2027-02-01',
    source: 'auto',
    state: 'closed',
    syncState: 'synced',
    isMissingClockOut: false,
    breaks: [],
    unpaidBreakMinutes: 0,
    workedMinutes: 480,
    flags: [],
    version: 1,
    ...overrides,
  };
}
