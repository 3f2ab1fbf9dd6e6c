import type { TimeEntry } from '@arrivo/api-client';

import { listMonitoringPeriods, type ShiftWindow } from '@/features/geofence/windows';
import { toEpochMs } from '@/lib/time/units';

import { MAX_ENTRY_DURATION_MS, MAX_JOIN_AGE_MS } from './applyPunches';
import { closeEntry, findLatestEntry, findPendingExit, reopenEntry, type LocalEntry } from './localEntry';

const MISSING_CLOCK_OUT_REASON = 'missing_clock_out';

export function isMissingClockOut(
  entry: LocalEntry,
  entries: LocalEntry[],
  windows: ShiftWindow[],
  now: number,
): boolean {
  if (entry.state !== 'open') return false;
  const start = toEpochMs(entry.start);
  if (now - start >= MAX_ENTRY_DURATION_MS || entry !== findLatestEntry(entries)) return true;
  // Overlapping windows are one period, so the second half of a double shift does not count as a later shift.
  return (
    now - start >= MAX_JOIN_AGE_MS &&
    listMonitoringPeriods(windows).some(
      (period) => start < period.start && period.start <= now && start + MAX_JOIN_AGE_MS < period.end,
    )
  );
}

/** Returns the entries as they read at `now`. One with a queued punch has the syncState `pending`. */
export function presentEntries(entries: LocalEntry[], windows: ShiftWindow[], now: number): TimeEntry[] {
  return entries.map((localEntry) => {
    const pendingExit = findPendingExit(localEntry, now);
    const { closing, joinedEventIds, hasQueuedPunch, ...entry } = pendingExit ? reopenEntry(localEntry) : localEntry;
    const presented: TimeEntry = { ...entry, pendingExit };
    if (isMissingClockOut(localEntry, entries, windows, now)) {
      presented.isMissingClockOut = true;
      presented.syncState = 'conflict';
      presented.conflict ??= { reason: MISSING_CLOCK_OUT_REASON };
    }
    return hasQueuedPunch ? { ...presented, syncState: 'pending' } : presented;
  });
}

/**
 * Converts the server's entry to its stored form, in which the phone's clock decides all that depends on the time.
 * `known` is the phone's earlier copy, which holds what the response omits.
 */
export function toLocalEntry(
  { pendingExit, ...response }: TimeEntry,
  known: LocalEntry | undefined,
  maxPaidBreakMinutes: number,
): LocalEntry {
  const entry: LocalEntry = {
    ...response,
    isMissingClockOut: false,
    joinedEventIds: known?.joinedEventIds,
    ...(response.conflict?.reason === MISSING_CLOCK_OUT_REASON && { conflict: undefined, syncState: 'synced' }),
  };
  if (pendingExit) return closeEntry(entry, { ...pendingExit, isProvisional: true }, maxPaidBreakMinutes);
  const hasSameEnd =
    entry.end !== undefined && known?.end !== undefined && toEpochMs(entry.end) === toEpochMs(known.end);
  return hasSameEnd && entry.source !== 'corrected' ? { ...entry, closing: known.closing } : entry;
}
