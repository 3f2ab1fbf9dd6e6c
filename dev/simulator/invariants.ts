// Each check returns one message per violation.
import type { Punch, TimeEntry } from '@arrivo/api-client';

import { applyPunches, MAX_JOIN_AGE_MS } from '@/features/clock/projection/applyPunches';
import { presentEntries } from '@/features/clock/projection/presentEntries';
import { selectShift } from '@/features/clock/selectors';
import { findActiveShift, getPunchRules } from '@/features/clock/state/shiftQueries';
import { containsInstant, type Interval } from '@/features/geofence/windows';
import { measureDistanceM } from '@/lib/geo';
import { DAY_MS, MINUTE_MS, SECOND_MS, toEpochMs, toRfc3339 } from '@/lib/time/units';

import type { Recorder, RecordedRead } from './Recorder';
import type { Scenario, WorkedShift } from './scenario';

/** How long after its cause a punch can be saved: the longest that a process runs after a background wake. */
const MAX_REACTION_MS = 15 * SECOND_MS;

export interface Outcome {
  scenario: Scenario;
  recorder: Recorder;
  /** All that the server holds at the end, after a last sync without faults. */
  serverEntries: TimeEntry[];
  now: number;
}

export function listViolations(outcome: Outcome): string[] {
  return [
    checkDelivery,
    checkAgreement,
    checkOverlap,
    checkPunchTimes,
    checkPositionReads,
    checkCoverage,
    checkErrors,
  ].flatMap((check) => check(outcome));
}

function describePunch({ kind, trigger, at }: Punch): string {
  return `${trigger} ${kind} at ${at}`;
}

/** Every saved punch reaches the server once, in order and unchanged, and applies. No manager edits anything here. */
function checkDelivery({ recorder: { savedPunches, receivedPunches, storedState } }: Outcome): string[] {
  const violations = storedState.queue.map((punch) => `still queued: ${describePunch(punch)}`);
  const received = [...receivedPunches.values()];
  for (const [index, punch] of [...savedPunches.values()].entries()) {
    const { punch: receivedPunch, result } = received[index] ?? {};
    const isSame = receivedPunch?.deviceEventId === punch.deviceEventId && receivedPunch.at === punch.at;
    if (!isSame) violations.push(`lost or reordered: ${describePunch(punch)}`);
    else if (result?.status !== 'applied')
      violations.push(`${result?.status} ${result?.code}: ${describePunch(punch)}`);
    if (punch.kind !== 'in' && punch.lat !== undefined) violations.push(`has coordinates: ${describePunch(punch)}`);
  }
  if (received.length > savedPunches.size) violations.push('the server received a punch that was never saved');
  return violations;
}

/** The server's entries are those of all punches applied at once, and the phone shows the recent ones of them. */
function checkAgreement({ recorder: { savedPunches, storedState }, serverEntries, now }: Outcome): string[] {
  const describeEntry = ({ deviceEventId, siteId, start, end, state, workDate, workedMinutes, breaks }: TimeEntry) => {
    const times = [{ start, end }, ...breaks].map(
      (span) => `${toRfc3339(span.start)}..${span.end && toRfc3339(span.end)}`,
    );
    return [deviceEventId, siteId, state, workDate, workedMinutes, ...times].join(' ');
  };
  const compareEntries = (name: string, actual: TimeEntry[], expected: TimeEntry[]) => {
    const [actualLines, expectedLines] = [actual.map(describeEntry), expected.map(describeEntry)];
    return [
      ...actualLines.filter((line) => !expectedLines.includes(line)).map((line) => `only in ${name}: ${line}`),
      ...expectedLines.filter((line) => !actualLines.includes(line)).map((line) => `only on the server: ${line}`),
    ];
  };
  const projected = presentEntries(applyPunches([], [...savedPunches.values()], getPunchRules(storedState)), [], now);
  const lastSyncAt = storedState.lastSyncAt ?? now;
  const isRecent = ({ state, start }: TimeEntry) => state !== 'voided' && toEpochMs(start) > lastSyncAt - 2 * DAY_MS;
  return [
    ...compareEntries('the projection', projected, serverEntries),
    ...compareEntries(
      'the app',
      selectShift(storedState, now).entries.filter(isRecent),
      serverEntries.filter(isRecent),
    ),
  ];
}

/** Counted entries never overlap, so no time is doubled, and breaks lie inside their entry. */
function checkOverlap({ serverEntries }: Outcome): string[] {
  const toInterval = ({ start, end }: { start: string; end?: string }) => ({
    start: toEpochMs(start),
    end: toEpochMs(end ?? start),
  });
  const closedEntries = serverEntries.filter(({ state }) => state === 'closed');
  return closedEntries.flatMap((entry) => {
    const interval = toInterval(entry);
    const isOverlapping = closedEntries.some(
      (other) => other !== entry && measureOverlapMs(interval, toInterval(other)) > 0,
    );
    const hasOutlyingBreak = entry.breaks
      .map(toInterval)
      .some(({ start, end }) => start < interval.start || end > interval.end);
    return isOverlapping || hasOutlyingBreak ? `overlaps another entry or has an outlying break: ${entry.start}` : [];
  });
}

/** No time is invented: a punch carries the time of a tap, of a region event or, for an arrival, of a wake. */
function checkPunchTimes({ recorder, scenario }: Outcome): string[] {
  const { savedPunches, taps, regionEvents, positionReads, wakes, storedState } = recorder;
  return [...savedPunches.values()].flatMap((punch) => {
    const at = toEpochMs(punch.at);
    const follows = (cause: { at: number }) => cause.at <= at && at <= cause.at + MAX_REACTION_MS;
    const hasEvent = (type: string) => regionEvents.some((event) => event.type === type && follows(event));
    const isArrival = () => wakes.some(follows);
    const isRead = () => positionReads.some((read) => at <= read.at && read.at <= at + 2 * MINUTE_MS);
    const site = storedState.sites.find(({ id }) => id === punch.siteId);

    if (punch.kind === 'in' && punch.trigger === 'geofence') {
      const { lat = 0, lng = 0, accuracyM = Infinity } = punch;
      const isConfirmed = site && accuracyM <= 100 && measureDistanceM({ lat, lng }, site) <= site.radiusM + accuracyM;
      const visits = [...scenario.workedShifts.flatMap((shift) => shift.visits), ...scenario.personalVisits];
      const wasOnSite = visits.some(({ start, end }) => start - 2 * MINUTE_MS <= at && at <= end + 2 * MINUTE_MS);
      return isConfirmed && wasOnSite && isRead() ? [] : `unconfirmed: ${describePunch(punch)}`;
    }
    if (taps.some(follows)) return [];
    const hasCause = punch.kind === 'in' ? isArrival() : hasEvent(punch.kind === 'out' ? 'exit' : 'enter');
    return hasCause && (punch.trigger === 'geofence' || punch.kind === 'in')
      ? []
      : `invented time: ${describePunch(punch)}`;
  });
}

/** A position is read only in a window, during an open entry or for a tap, and a read without a tap is in the log. */
function checkPositionReads({ recorder: { positionReads, taps } }: Outcome): string[] {
  return positionReads.flatMap(({ at, source, state }) => {
    if (source === 'cache' && taps.some((tap) => tap.at === at)) return [];
    const isAllowed = state.windows.some((window) => containsInstant(window, at)) || findActiveShift(state, at);
    if (!isAllowed) return `position read outside the rules at ${toRfc3339(at)}`;
    const isLogged = at - (state.positionLog.find(({ reason }) => reason === 'arrival')?.at ?? 0) <= SECOND_MS;
    return isLogged ? [] : `position read not logged at ${toRfc3339(at)}`;
  });
}

/** Every worked shift ends as an entry, or as a prompt that the member was shown. */
function checkCoverage(outcome: Outcome): string[] {
  return outcome.scenario.workedShifts
    .filter((shift) => listShiftEntries(outcome, shift).length === 0 && !wasPrompted(outcome, shift))
    .map(({ start }) => `no entry and no prompt for the shift from ${toRfc3339(start)}`);
}

/** Returns the entries that share time with the shift. A voided one was undone by the member, and an open one is flagged. */
export function listShiftEntries({ serverEntries }: Outcome, shift: WorkedShift): TimeEntry[] {
  return serverEntries.filter(({ start, end }) => {
    const interval = { start: toEpochMs(start), end: end ? toEpochMs(end) : toEpochMs(start) + MAX_JOIN_AGE_MS };
    return measureOverlapMs(interval, shift) > 0 || containsInstant(shift, interval.start);
  });
}

function wasPrompted({ recorder }: Outcome, shift: WorkedShift): boolean {
  const isSignedOut = recorder.signedOutSpans.some((span) => measureOverlapMs(span, shift) > 0);
  return (
    isSignedOut ||
    recorder.shownNotifications.some(({ at, data }) =>
      data.subject === 'clockInReminder'
        ? data.id === String(shift.window.shiftStart)
        : data.subject === 'offer' && containsInstant(shift, at),
    )
  );
}

/** The app reports the failures that the simulator injects, and no other. */
function checkErrors({ recorder }: Outcome): string[] {
  const messages = new Set(
    recorder.errors.map((error) => (error instanceof Error ? (error.stack ?? '') : String(error))),
  );
  return [...messages].filter((message) => !/^Error: (simulated:|storage is locked)/.test(message));
}

/** Without faults, each shift reads one position and no other time reads any. */
export function checkCleanReads({ scenario, recorder }: Outcome): string[] {
  const isOwnRead = ({ window }: WorkedShift, { at }: RecordedRead) => containsInstant(window, at);
  const requests = recorder.positionReads.filter(({ source }) => source === 'request');
  return [
    ...scenario.workedShifts
      .filter((shift) => requests.filter((read) => isOwnRead(shift, read)).length !== 1)
      .map(({ start }) => `not exactly one position read in the shift from ${toRfc3339(start)}`),
    ...recorder.positionReads
      .filter((read) => !scenario.workedShifts.some((shift) => isOwnRead(shift, read)))
      .map(({ at }) => `position read off duty at ${toRfc3339(at)}`),
  ];
}

function measureOverlapMs(a: Interval, b: Interval): number {
  return Math.min(a.end, b.end) - Math.max(a.start, b.start);
}
