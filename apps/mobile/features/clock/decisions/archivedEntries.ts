// A sync in the background updates only the clock, and the saved lists of Hours stay as they were. The clock therefore
// keeps its last copy of each entry that leaves the shift state.
import { DAY_MS, HOUR_MS, toEpochMs } from '@/lib/time/units';

import { isSameEntry, type LocalEntry } from '../projection/localEntry';
import { presentEntries } from '../projection/presentEntries';
import type { ArchivedEntry, ClockState } from '../state/clockState';

/** The age up to which `recentEntries` of GET /me/shift-state lists every entry that is not voided. */
const MAX_RECENT_ENTRY_AGE_MS = 48 * HOUR_MS;
/** Covers the current and the previous pay period when they are monthly. */
export const MAX_ARCHIVE_AGE_MS = 62 * DAY_MS;
export const MAX_ARCHIVED_ENTRY_COUNT = 200;

/** Returns `state.archivedEntries` with each of `state.entries` that `recentEntries` omits, oldest first. */
export function archiveOmittedEntries(
  state: ClockState,
  recentEntries: LocalEntry[],
  serverTime: string,
  now: number,
): ArchivedEntry[] {
  const omittedEntries = presentEntries(state.entries, state.windows, now)
    .filter((entry) => !recentEntries.some((recent) => isSameEntry(recent, entry)))
    .map(({ clockInLat, clockInLng, clockInAccuracyM, ...entry }) => ({ ...entry, archivedAt: now }))
    .map((entry) =>
      toEpochMs(serverTime) - toEpochMs(entry.start) < MAX_RECENT_ENTRY_AGE_MS ? markVoided(entry) : entry,
    );
  const newerEntries = [...recentEntries, ...omittedEntries];
  const keptEntries = state.archivedEntries.filter(
    (entry) => now - entry.archivedAt <= MAX_ARCHIVE_AGE_MS && !newerEntries.some((newer) => isSameEntry(newer, entry)),
  );
  return [...keptEntries, ...omittedEntries].slice(-MAX_ARCHIVED_ENTRY_COUNT);
}

/** The server omits a recent entry only after a change that voided it or moved it, so its version has increased. */
function markVoided(entry: ArchivedEntry): ArchivedEntry {
  if (entry.state === 'voided') return entry;
  return { ...entry, state: 'voided', workedMinutes: 0, version: entry.version + 1 };
}
