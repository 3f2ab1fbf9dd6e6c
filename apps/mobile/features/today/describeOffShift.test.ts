import { parseWindows } from '@/features/geofence/windows';
import { createFormatter } from '@/lib/time/formatter';

import { createTestWindow } from '../../../../dev/mobile/standins/server/punchRoutes';
import { createTestEntry } from '../../../../dev/mobile/standins/server/records';
import { describeOffShift } from './describeOffShift';

const formatter = createFormatter('America/New_York', { timeZone: 'America/New_York', uses24HourClock: true });
const [MONDAY_SHIFT, TUESDAY_SHIFT] = parseWindows([createTestWindow(), createTestWindow('2027-02-02')]);
const MORNING_ENTRY = createTestEntry({ end: '2027-02-01T17:00:00Z' });

test.each([
  ['a shift later today', '07:34', MONDAY_SHIFT, [], '08:00', 'Shift starts in 26 min'],
  ['a shift that has started', '08:14', MONDAY_SHIFT, [], '08:00', 'Shift started 14 min ago'],
  ['a clock-out during the shift', '12:30', MONDAY_SHIFT, [MORNING_ENTRY], '12:00', 'Clocked out'],
  ['a shift on a later day', '07:00', TUESDAY_SHIFT, [], '08:00', 'Next shift tomorrow'],
  ['an empty schedule', '07:00', undefined, [], '0:00:00', 'No shift scheduled'],
])('describes %s', (_, time, scheduledShift, entries, figure, caption) => {
  const now = Date.parse(`2027-02-01T${time}-05:00`);

  expect(describeOffShift({ scheduledShift, entries }, now, formatter)).toEqual({ figure, caption });
});
