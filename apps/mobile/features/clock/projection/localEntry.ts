import type { Break, PendingExit, Punch, TimeEntry } from '@arrivo/api-client';

import { countMinutes, MINUTE_MS, toEpochMs, toRfc3339, truncateToMinute } from '@/lib/time/units';

/** How long an entry still reads as open after a geofence `out`. */
export const EXIT_GRACE_MS = 5 * MINUTE_MS;

/** The punch that closed an entry, with what an undo needs to reverse it. */
export interface Closing extends PendingExit {
  hasEndedBreak: boolean;
  /** True for a geofence `out` until a newer entry exists. */
  isProvisional: boolean;
}

/** An entry as the server stores it: closed during a pending exit, and with nothing derived from the current time. */
export interface LocalEntry extends TimeEntry {
  closing?: Closing;
  /** The `in` punches that joined this entry instead of opening their own. */
  joinedEventIds?: string[];
  hasQueuedPunch?: boolean;
}

export function findOpenBreak(entry: TimeEntry): Break | undefined {
  return entry.breaks.find(({ end }) => end === undefined);
}

/** Returns the entry that the `in` punch `deviceEventId` opened or joined. */
export function findEntryByEventId(entries: LocalEntry[], deviceEventId: string | undefined): LocalEntry | undefined {
  if (deviceEventId === undefined) return undefined;
  return entries.find(
    (entry) => entry.deviceEventId === deviceEventId || entry.joinedEventIds?.includes(deviceEventId),
  );
}

/** An entry has its `in` punch's id until the server has it, so two copies can differ in `id`. */
export function isSameEntry(a: TimeEntry, b: TimeEntry): boolean {
  return a.id === b.id || (a.deviceEventId !== undefined && a.deviceEventId === b.deviceEventId);
}

/** Returns the last entry that is not voided. `entries` must be ordered by sortEntries. */
export function findLatestEntry(entries: LocalEntry[]): LocalEntry | undefined {
  return entries.findLast(({ state }) => state !== 'voided');
}

/** Orders by start. Two entries share a start when the first is empty, so the end breaks the tie. */
export function sortEntries<Entry extends TimeEntry>(entries: Entry[]): Entry[] {
  const getEnd = ({ end }: TimeEntry) => (end === undefined ? Number.MAX_SAFE_INTEGER : toEpochMs(end));
  return [...entries].sort((a, b) => toEpochMs(a.start) - toEpochMs(b.start) || getEnd(a) - getEnd(b));
}

/** An entry that only the phone knows has version 0, and its `in` punch's id in place of the server's. */
export function isEntryOnServer(entry: TimeEntry): boolean {
  return entry.version > 0;
}

/** Returns the whole minute at which a punch starts or ends an entry or a break. */
export function getBoundary({ at }: Pick<Punch, 'at'>): string {
  return toRfc3339(truncateToMinute(at));
}

export function endOpenBreak(entry: LocalEntry, end: string, maxPaidBreakMinutes: number): LocalEntry {
  const openBreak = findOpenBreak(entry);
  if (!openBreak) return entry;
  const breakMinutes = countMinutes(openBreak.start, end);
  const paid = maxPaidBreakMinutes > 0 && breakMinutes <= maxPaidBreakMinutes;
  return {
    ...entry,
    breaks: [...entry.breaks.slice(0, -1), { ...openBreak, end, paid }],
    unpaidBreakMinutes: entry.unpaidBreakMinutes + (paid ? 0 : breakMinutes),
  };
}

export function closeEntry(
  entry: LocalEntry,
  closing: Omit<Closing, 'hasEndedBreak'>,
  maxPaidBreakMinutes: number,
): LocalEntry {
  const end = getBoundary(closing);
  const withoutOpenBreak = endOpenBreak(entry, end, maxPaidBreakMinutes);
  return {
    ...withoutOpenBreak,
    state: 'closed',
    end,
    workedMinutes: countMinutes(entry.start, end) - withoutOpenBreak.unpaidBreakMinutes,
    closing: { ...closing, hasEndedBreak: withoutOpenBreak !== entry },
  };
}

/** Reverses closeEntry, and the server's marks that concern only the clock-out. */
export function reopenEntry({ closing, end: _end, ...entry }: LocalEntry): LocalEntry {
  const reopened: LocalEntry = {
    ...entry,
    state: 'open',
    workedMinutes: 0,
    flags: entry.flags.filter((flag) => flag !== 'shortEntry' && flag !== 'lateExit'),
    ...(entry.conflict?.reason === 'late_exit' && { conflict: undefined, syncState: 'synced' }),
  };
  const lastBreak = entry.breaks.at(-1);
  if (!closing?.hasEndedBreak || lastBreak?.end === undefined) return reopened;
  return {
    ...reopened,
    breaks: [...entry.breaks.slice(0, -1), { ...lastBreak, end: undefined, paid: false }],
    unpaidBreakMinutes: entry.unpaidBreakMinutes - (lastBreak.paid ? 0 : countMinutes(lastBreak.start, lastBreak.end)),
  };
}

/** Returns the geofence `out` that closed the entry, while its grace period lasts. */
export function findPendingExit({ state, closing }: LocalEntry, now: number): PendingExit | undefined {
  const isPending = state === 'closed' && closing?.isProvisional && now < toEpochMs(closing.at) + EXIT_GRACE_MS;
  return isPending ? { deviceEventId: closing.deviceEventId, at: closing.at } : undefined;
}
