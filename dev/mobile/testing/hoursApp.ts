import type { Member, TimeEntry } from '@arrivo/api-client';

import { addHoursRoutes } from '../standins/server/hoursRoutes';
import { createTestEntry } from '../standins/server/records';
import { createSignedInApp } from './renderApp';

export const FRIDAY_ENTRY = createTestEntry({
  id: 'friday',
  start: '2027-01-29T13:00:00Z',
  end: '2027-01-29T20:00:00Z',
  workDate: '2027-01-29',
  workedMinutes: 420,
});

/** Returns a signed-in app at 18:00 on Monday 2027-02-01, whose server holds `entries`. */
export async function createHoursApp(entries: TimeEntry[] = [], memberOverrides: Partial<Member> = {}) {
  const app = await createSignedInApp(memberOverrides);
  app.clock.setTime(Date.parse('2027-02-01T18:00-05:00'));
  app.punchRecords.entries = entries;
  await app.services.clock.markPermissionPromptsShown();
  await app.services.clock.syncNow();
  return { ...app, hoursRecords: addHoursRoutes(app.server, app.punchRecords) };
}
