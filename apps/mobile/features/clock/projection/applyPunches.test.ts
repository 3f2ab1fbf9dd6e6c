import { readFileSync } from 'node:fs';

import type { Break, Punch, TimeEntry } from '@arrivo/api-client';

import { toEpochMs, toRfc3339 } from '@/lib/time/units';

import { applyPunches } from './applyPunches';
import { presentEntries } from './presentEntries';

type ComparedField =
  | 'deviceEventId'
  | 'siteId'
  | 'start'
  | 'end'
  | 'workDate'
  | 'state'
  | 'syncState'
  | 'isMissingClockOut'
  | 'workedMinutes';
type ComparedEntry = Pick<TimeEntry, ComparedField> & { breaks: Pick<Break, 'start' | 'end' | 'paid'>[] };

interface Vector {
  name: string;
  timezone: string;
  undoWindowMin: number;
  maxPaidBreakMinutes: number;
  siteIds: string[];
  punches: Punch[];
  now: string;
  expectedEntries: ComparedEntry[];
}

const vectors: Vector[] = JSON.parse(readFileSync('server/internal/punch/testdata/projection_vectors.json', 'utf8'));

function normalizeEntry(entry: ComparedEntry): ComparedEntry {
  const { deviceEventId, siteId, workDate, state, syncState, isMissingClockOut, workedMinutes } = entry;
  const normalizeTimes = ({ start, end }: Pick<Break, 'start' | 'end'>) => ({
    start: toRfc3339(start),
    end: end && toRfc3339(end),
  });
  const breaks = entry.breaks.map((entryBreak) => ({ ...normalizeTimes(entryBreak), paid: entryBreak.paid }));
  return {
    deviceEventId,
    siteId,
    workDate,
    state,
    syncState,
    isMissingClockOut,
    workedMinutes,
    breaks,
    ...normalizeTimes(entry),
  };
}

test.each(vectors)('agrees with the server: $name', ({ punches, siteIds, now, expectedEntries, ...settings }) => {
  const sites = siteIds.map((id) => ({ id, name: id }));

  const entries = applyPunches([], punches, { ...settings, sites, memberId: 'member-1' });

  const sentEntries = entries.map((entry) => ({ ...entry, hasQueuedPunch: false }));
  expect(presentEntries(sentEntries, [], toEpochMs(now)).map(normalizeEntry)).toEqual(
    expectedEntries.map(normalizeEntry),
  );
});
