import type { MonitoringWindow, Punch, PunchBatchResult, PunchResult, ShiftState, TimeEntry } from '@arrivo/api-client';

import { applyPunches } from '@/features/clock/projection/applyPunches';
import { findEntryByEventId, type LocalEntry } from '@/features/clock/projection/localEntry';
import { presentEntries } from '@/features/clock/projection/presentEntries';
import { addDaysToDate } from '@/lib/time/dates';
import { DAY_MS, HOUR_MS, toEpochMs, toRfc3339 } from '@/lib/time/units';
import { resolveWallClock } from '@/lib/time/zonedTime';

import type { InMemoryServer } from './InMemoryServer';
import { DEPOT, TEST_ORGANIZATION } from './records';

const RECENT_ENTRY_AGE_MS = 2 * DAY_MS;

/** Returns the window of a shift in the test organization. An `end` at or before `start` is on the next day. */
export function createTestWindow(date = '2027-02-01', start = '08:00', end = '16:00', siteId = DEPOT.id) {
  const resolveTime = (day: string, time: string) => resolveWallClock({ date: day, time }, TEST_ORGANIZATION.timezone);
  const nextDate = addDaysToDate(date, 1);
  const [shiftStart, shiftEnd] = [resolveTime(date, start), resolveTime(end > start ? date : nextDate, end)];
  return {
    start: toRfc3339(shiftStart - HOUR_MS),
    end: toRfc3339(shiftEnd + HOUR_MS),
    shiftStart: toRfc3339(shiftStart),
    shiftEnd: toRfc3339(shiftEnd),
    siteId,
    workDate: date,
    dayStart: toRfc3339(resolveTime(date, '00:00')),
    dayEnd: toRfc3339(resolveTime(nextDate, '00:00')),
  } satisfies MonitoringWindow;
}

/** The member's punches and entries. It has no rules of its own: the app's projection turns punches into entries. */
export class PunchRecords {
  windows: MonitoringWindow[] = [createTestWindow()];
  /** Every punch received, once. */
  readonly punches: Punch[] = [];
  /** A test may set these, as a manager's edit would. */
  entries: LocalEntry[] = [];
  /** Returns the result of a punch that must not apply. */
  findRefusal?: (punch: Punch) => Omit<PunchResult, 'deviceEventId'> | undefined;
  private readonly results = new Map<string, PunchResult>();

  constructor(private readonly server: InMemoryServer) {}

  /** Returns the entries as the API shows them now, voided ones included. */
  listEntries(): TimeEntry[] {
    return presentEntries(this.entries, [], this.server.clock.now());
  }

  getShiftState(): ShiftState {
    const { clock, organization, sites, member } = this.server;
    const recentEntries = this.listEntries().filter(
      ({ state, start }) => state !== 'voided' && toEpochMs(start) >= clock.now() - RECENT_ENTRY_AGE_MS,
    );
    return {
      sites: sites.filter(({ id }) => member.siteIds.includes(id)),
      windows: this.windows,
      openEntry: recentEntries.find(({ state, isMissingClockOut }) => state === 'open' && !isMissingClockOut),
      recentEntries,
      timezone: organization.timezone,
      undoWindowMin: organization.undoWindowMin,
      maxPaidBreakMinutes: organization.maxPaidBreakMinutes,
      serverTime: toRfc3339(clock.now()),
    };
  }

  submitPunches(punches: Punch[]): PunchBatchResult {
    const results = punches.map((punch) => this.submitPunch(punch));
    const entries = this.listEntries().filter(({ id }) => results.some(({ timeEntryId }) => timeEntryId === id));
    return { results, entries };
  }

  private submitPunch(punch: Punch): PunchResult {
    const { deviceEventId } = punch;
    const stored = this.results.get(deviceEventId);
    if (stored) return stored.status === 'applied' ? { ...stored, status: 'duplicate' } : stored;
    const result = { deviceEventId, ...(this.findRefusal?.(punch) ?? this.applyPunch(punch)) };
    this.punches.push(punch);
    this.results.set(deviceEventId, result);
    return result;
  }

  private applyPunch(punch: Punch): Omit<PunchResult, 'deviceEventId'> {
    const { member, organization, sites } = this.server;
    const applied = applyPunches(this.entries, [punch], { ...organization, memberId: member.id, sites });
    const changed = findEntryByEventId(applied, punch.deviceEventId) ?? applied.find((entry) => entry.hasQueuedPunch);
    const hadConflict = this.entries.some(({ id, syncState }) => id === changed?.id && syncState === 'conflict');
    const getServerId = ({ id, version }: LocalEntry) => (version === 0 ? `entry-${id}` : id);
    this.entries = applied.map(({ hasQueuedPunch, ...entry }) =>
      hasQueuedPunch ? { ...entry, id: getServerId(entry), version: entry.version + 1 } : entry,
    );
    if (!changed) return { status: 'conflict', code: 'no_entry' };
    const isConflict = changed.syncState === 'conflict' && !hadConflict;
    return { status: isConflict ? 'conflict' : 'applied', timeEntryId: getServerId(changed) };
  }
}

export function addPunchRoutes(server: InMemoryServer): PunchRecords {
  const records = new PunchRecords(server);
  server.route('get', '/me/shift-state', () => records.getShiftState());
  server.route('post', '/punches', ({ body }) => records.submitPunches(body.punches));
  server.route('get', '/entries', ({ query }) => ({
    items: records.listEntries().filter(({ workDate }) => query.from <= workDate && workDate <= query.to),
  }));
  return records;
}
