// The server's punch rules, applied on the phone to the punches that the server has not answered yet.
// server/internal/punch/testdata/projection_vectors.json checks both implementations.
import type { Punch, Site } from '@arrivo/api-client';

import { DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs, truncateToMinute } from '@/lib/time/units';
import { getWallClock } from '@/lib/time/zonedTime';

import {
  closeEntry,
  endOpenBreak,
  EXIT_GRACE_MS,
  findEntryByEventId,
  findLatestEntry,
  findOpenBreak,
  getBoundary,
  reopenEntry,
  sortEntries,
  type LocalEntry,
} from './localEntry';

export const MAX_ENTRY_DURATION_MS = DAY_MS;
/** The age up to which an open entry is the same shift as a further `in`. */
export const MAX_JOIN_AGE_MS = 16 * HOUR_MS;
/** How far a further `out` may lie from the recorded end and still mean the same clock-out. */
const MAX_END_DIFFERENCE_MS = 5 * MINUTE_MS;

export interface PunchRules {
  memberId: string;
  timezone: string;
  undoWindowMin: number;
  maxPaidBreakMinutes: number;
  sites: Pick<Site, 'id' | 'name'>[];
}

/** Returns `entries` after `punches`, in the order of sortEntries. */
export function applyPunches(entries: LocalEntry[], punches: Punch[], rules: PunchRules): LocalEntry[] {
  const appliedPunches = new Map<string | undefined, Punch>();
  let result = sortEntries(entries);
  for (const punch of punches) {
    if (appliedPunches.has(punch.deviceEventId)) continue;
    appliedPunches.set(punch.deviceEventId, punch);
    if (punch.kind === 'in') result = applyIn(result, punch, rules);
    else if (punch.kind === 'undo') result = applyUndo(result, punch, appliedPunches.get(punch.targetEventId), rules);
    else result = applyToTargetEntry(result, punch, rules);
  }
  return result;
}

/** Returns the last instant at which a geofence punch can be undone. */
export function getUndoDeadline({ kind, at }: Pick<Punch, 'kind' | 'at'>, undoWindowMin: number): number {
  return toEpochMs(at) + undoWindowMin * MINUTE_MS + (kind === 'out' ? EXIT_GRACE_MS : 0);
}

function applyIn(entries: LocalEntry[], punch: Punch, rules: PunchRules): LocalEntry[] {
  const minute = truncateToMinute(punch.at);
  const overlapped = findClosedOverlap(entries, minute, minute + MINUTE_MS);
  if (overlapped) return replaceEntry(entries, markConflict(overlapped));

  const previous = findLatestEntry(entries.filter(({ start }) => toEpochMs(start) <= minute));
  const isRunning = previous?.state === 'open' && minute - toEpochMs(previous.start) <= MAX_JOIN_AGE_MS;
  if (!isRunning) return addEntry(entries, punch, rules);
  if (previous.siteId === punch.siteId) {
    const joinedEventIds = [...(previous.joinedEventIds ?? []), punch.deviceEventId];
    return replaceEntry(entries, { ...previous, joinedEventIds });
  }
  if (minute < getLastBoundary(previous)) return replaceEntry(entries, markConflict(previous));
  const closing = { deviceEventId: punch.deviceEventId, at: punch.at, isProvisional: false };
  return addEntry(replaceEntry(entries, closeEntry(previous, closing, rules.maxPaidBreakMinutes)), punch, rules);
}

function addEntry(entries: LocalEntry[], punch: Punch, rules: PunchRules): LocalEntry[] {
  const entry: LocalEntry = {
    id: punch.deviceEventId,
    deviceEventId: punch.deviceEventId,
    memberId: rules.memberId,
    siteId: punch.siteId,
    siteName: rules.sites.find(({ id }) => id === punch.siteId)?.name,
    start: getBoundary(punch),
    workDate: getWallClock(punch.at, rules.timezone).date,
    source: punch.trigger === 'geofence' ? 'auto' : 'manual',
    state: 'open',
    syncState: 'synced',
    isMissingClockOut: false,
    breaks: [],
    unpaidBreakMinutes: 0,
    workedMinutes: 0,
    flags: [],
    version: 0,
    hasQueuedPunch: true,
  };
  const withFinalExits = entries.map((other) =>
    other.closing?.isProvisional && toEpochMs(other.start) <= toEpochMs(entry.start)
      ? { ...other, closing: { ...other.closing, isProvisional: false } }
      : other,
  );
  return sortEntries([...withFinalExits, entry]);
}

/** `target` is undefined when the server already has it. The phone queues no late undo, so that one needs no check. */
function applyUndo(entries: LocalEntry[], punch: Punch, target: Punch | undefined, rules: PunchRules): LocalEntry[] {
  if (target && !isUndoAllowed(punch, target, rules)) return entries;
  const opened = entries.find(({ deviceEventId }) => deviceEventId === punch.targetEventId);
  const closed = entries.find(({ closing }) => closing?.deviceEventId === punch.targetEventId);
  if (punch.targetEventId === undefined) return entries;
  if (opened) return replaceEntry(entries, { ...opened, state: 'voided', workedMinutes: 0, syncState: 'synced' });
  if (closed?.state !== 'closed') return entries;
  return replaceEntry(entries, closed === findLatestEntry(entries) ? reopenEntry(closed) : markConflict(closed));
}

function isUndoAllowed(undo: Punch, target: Punch, { undoWindowMin }: PunchRules): boolean {
  const at = toEpochMs(undo.at);
  return target.trigger === 'geofence' && toEpochMs(target.at) <= at && at <= getUndoDeadline(target, undoWindowMin);
}

function applyToTargetEntry(entries: LocalEntry[], punch: Punch, rules: PunchRules): LocalEntry[] {
  const { targetEventId } = punch;
  const entry = targetEventId === undefined ? findLatestEntry(entries) : findEntryByEventId(entries, targetEventId);
  if (!entry || entry.state === 'voided') return entries;
  const changed = punch.kind === 'out' ? applyOut(entries, entry, punch, rules) : applyBreakPunch(entry, punch, rules);
  return replaceEntry(entries, changed);
}

function applyOut(entries: LocalEntry[], entry: LocalEntry, punch: Punch, rules: PunchRules): LocalEntry {
  const [start, minute] = [toEpochMs(entry.start), truncateToMinute(punch.at)];
  if (entry.end !== undefined) {
    const isRepeated = minute >= start && Math.abs(minute - toEpochMs(entry.end)) <= MAX_END_DIFFERENCE_MS;
    return isRepeated ? entry : markConflict(entry);
  }
  const isInRange = minute >= getLastBoundary(entry) && minute - start <= MAX_ENTRY_DURATION_MS;
  if (!isInRange || findClosedOverlap(entries, start, minute)) return markConflict(entry);
  const isProvisional = punch.trigger === 'geofence' && entry === findLatestEntry(entries);
  const closing = { deviceEventId: punch.deviceEventId, at: punch.at, isProvisional };
  return closeEntry(entry, closing, rules.maxPaidBreakMinutes);
}

function applyBreakPunch(entry: LocalEntry, punch: Punch, rules: PunchRules): LocalEntry {
  const isStart = punch.kind === 'breakStart';
  if (entry.state === 'closed') return isStart ? markConflict(entry) : entry;
  if (truncateToMinute(punch.at) < getLastBoundary(entry)) return markConflict(entry);
  if (!isStart) return endOpenBreak(entry, getBoundary(punch), rules.maxPaidBreakMinutes);
  if (findOpenBreak(entry)) return entry;
  const openBreak = { id: punch.deviceEventId, timeEntryId: entry.id, start: getBoundary(punch), paid: false };
  return { ...entry, breaks: [...entry.breaks, openBreak] };
}

/** Returns the latest of the entry's start and its breaks' starts and ends. */
function getLastBoundary({ start, breaks }: LocalEntry): number {
  const lastBreak = breaks.at(-1);
  return toEpochMs(lastBreak?.end ?? lastBreak?.start ?? start);
}

/** Returns a closed entry that shares a minute with the interval from `start` to `end`. */
function findClosedOverlap(entries: LocalEntry[], start: number, end: number): LocalEntry | undefined {
  return entries.findLast(
    (entry) =>
      entry.state === 'closed' &&
      Math.max(start, toEpochMs(entry.start)) < Math.min(end, toEpochMs(entry.end ?? entry.start)),
  );
}

function markConflict(entry: LocalEntry): LocalEntry {
  return { ...entry, syncState: 'conflict' };
}

function replaceEntry(entries: LocalEntry[], changed: LocalEntry): LocalEntry[] {
  return entries.map((entry) => (entry.id === changed.id ? { ...changed, hasQueuedPunch: true } : entry));
}
