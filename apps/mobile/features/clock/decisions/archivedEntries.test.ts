import { DAY_MS, toEpochMs, toRfc3339 } from '@/lib/time/units';

import { createTestEntry } from '../../../../../dev/mobile/standins/server/records';
import { createEmptyState, type ClockState } from '../state/clockState';
import { archiveOmittedEntries, MAX_ARCHIVE_AGE_MS, MAX_ARCHIVED_ENTRY_COUNT } from './archivedEntries';

const ENTRY = createTestEntry();
const START = toEpochMs(ENTRY.start);
const NOW = START + 2 * DAY_MS;

function archiveEntries(overrides: Partial<ClockState>, { recentEntries = [] as (typeof ENTRY)[], now = NOW } = {}) {
  return archiveOmittedEntries({ ...createEmptyState('device-1'), ...overrides }, recentEntries, toRfc3339(now), now);
}

test('keeps the hours of an entry that is omitted at the age of 48 hours', () => {
  expect(archiveEntries({ entries: [ENTRY] })).toEqual([{ ...ENTRY, archivedAt: NOW }]);
});

test('voids an entry that is omitted before the age of 48 hours', () => {
  expect(archiveEntries({ entries: [ENTRY] }, { now: NOW - 1 })).toMatchObject([{ state: 'voided', workedMinutes: 0 }]);
});

test('drops the clock-in position', () => {
  const entries = [createTestEntry({ clockInLat: 40.7, clockInLng: -74, clockInAccuracyM: 12 })];

  expect(archiveEntries({ entries })).toEqual([{ ...ENTRY, archivedAt: NOW }]);
});

test('drops an archived entry that is recent again', () => {
  expect(archiveEntries({ archivedEntries: [{ ...ENTRY, archivedAt: NOW }] }, { recentEntries: [ENTRY] })).toEqual([]);
});

test('drops an archived entry past the age limit', () => {
  expect(archiveEntries({ archivedEntries: [{ ...ENTRY, archivedAt: NOW - MAX_ARCHIVE_AGE_MS - 1 }] })).toEqual([]);
});

test('drops the oldest archived entry past the count limit', () => {
  const archivedEntries = Array.from({ length: MAX_ARCHIVED_ENTRY_COUNT }, (_, index) => ({
    ...createTestEntry({ id: `archived-${index}` }),
    archivedAt: START,
  }));

  const result = archiveEntries({ archivedEntries, entries: [ENTRY] });

  expect(result).toEqual([...archivedEntries.slice(1), { ...ENTRY, archivedAt: NOW }]);
});
