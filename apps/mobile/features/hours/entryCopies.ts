// The phone holds several copies of an entry: the clock's, which background syncs keep current, and one in each saved
// response. These functions select among them, so that Today, Hours and the entry's screen show the same times.
import type { TimeEntry } from '@arrivo/api-client';

import { MAX_ENTRY_DURATION_MS } from '@/features/clock/projection/applyPunches';
import { isSameEntry, sortEntries } from '@/features/clock/projection/localEntry';
import type { ArchivedEntry } from '@/features/clock/state/clockState';
import { listDates } from '@/lib/time/dates';
import { toEpochMs } from '@/lib/time/units';

/** Both dates are inclusive. */
export interface WorkDates {
  from: string;
  to: string;
}

/** One response of GET /entries. */
export interface EntryList extends WorkDates {
  entries: TimeEntry[];
  updatedAt: number;
}

function containsWorkDate({ from, to }: WorkDates, workDate: string): boolean {
  return from <= workDate && workDate <= to;
}

/** Returns each work date's entries from the newest list that covers it. */
export function selectNewestEntries(lists: EntryList[], { from, to }: WorkDates): TimeEntry[] {
  const newestFirst = [...lists].sort((a, b) => b.updatedAt - a.updatedAt);
  const entries = listDates(from, to).flatMap((date) => {
    const list = newestFirst.find((candidate) => containsWorkDate(candidate, date));
    return list?.entries.filter((entry) => entry.workDate === date) ?? [];
  });
  // An entry that moved to another date between two responses is in both.
  return entries.filter((entry) => !entries.some((other) => other.id === entry.id && other.version > entry.version));
}

/** No sync updates an archived entry, so a later list of its work date decides, also by omitting it. */
export function removeSupersededEntries(archivedEntries: ArchivedEntry[], lists: EntryList[]): TimeEntry[] {
  return archivedEntries.filter(
    ({ workDate, archivedAt }) =>
      !lists.some((list) => containsWorkDate(list, workDate) && list.updatedAt > archivedAt),
  );
}

/** Returns the more current of the server's copy of an entry and the clock's. */
export function selectCurrentCopy(serverEntry: TimeEntry, localEntry: TimeEntry | undefined, now: number): TimeEntry {
  if (!localEntry) return markMissingClockOut(serverEntry, now);
  if (localEntry.syncState === 'pending' || localEntry.version > serverEntry.version) return localEntry;
  if (localEntry.version < serverEntry.version) return serverEntry;
  // Time alone ends a pending exit or makes a clock-out missing, and only the clock's copy follows the time.
  const dependsOnTime = localEntry.state === 'open' || serverEntry.state === 'open';
  return dependsOnTime ? { ...localEntry, pendingCorrectionId: serverEntry.pendingCorrectionId } : serverEntry;
}

/** Keeps an open entry of an old response from running on for days. */
function markMissingClockOut(entry: TimeEntry, now: number): TimeEntry {
  const isOverdue = entry.state === 'open' && now - toEpochMs(entry.start) >= MAX_ENTRY_DURATION_MS;
  return isOverdue ? { ...entry, isMissingClockOut: true } : entry;
}

/** Returns the current copy of every entry in either list, oldest first. */
export function mergeEntryCopies(serverEntries: TimeEntry[], localEntries: TimeEntry[], now: number): TimeEntry[] {
  const findLocalCopy = (entry: TimeEntry) => localEntries.find((localEntry) => isSameEntry(localEntry, entry));
  return sortEntries([
    ...serverEntries.map((entry) => selectCurrentCopy(entry, findLocalCopy(entry), now)),
    ...localEntries.filter((localEntry) => !serverEntries.some((entry) => isSameEntry(localEntry, entry))),
  ]);
}
