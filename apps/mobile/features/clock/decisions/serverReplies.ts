import type { PunchBatchResult, PunchResult, ShiftState, TimeEntry } from '@arrivo/api-client';

import { parseWindows } from '@/features/geofence/windows';

import { applyPunches } from '../projection/applyPunches';
import { findEntryByEventId, isEntryOnServer, type LocalEntry } from '../projection/localEntry';
import { toLocalEntry } from '../projection/presentEntries';
import type { ClockState, QueuedPunch, StoredFailedPunch } from '../state/clockState';
import { findServerEntryId, listFailuresOfEntry } from '../state/correctionPrefill';
import { findActiveShift, findSite, getPunchRules } from '../state/shiftQueries';
import { archiveOmittedEntries } from './archivedEntries';
import { dismissOffer } from './offers';
import { removeCoordinates } from './punches';
import { suppressClockIn } from './suppression';

const MAX_FAILED_PUNCH_COUNT = 500;

/** Removes from the queue exactly the punches that `reply` names. */
export function acknowledgeBatch(state: ClockState, reply: PunchBatchResult, now: number): ClockState {
  const resultsById = new Map(reply.results.map((result) => [result.deviceEventId, result]));
  const queue: QueuedPunch[] = [];
  const acceptedPunches: QueuedPunch[] = [];
  const failures: StoredFailedPunch[] = [];
  for (const punch of state.queue) {
    const result = resultsById.get(punch.deviceEventId);
    if (!result) queue.push(punch);
    else if (result.status === 'applied' || result.status === 'duplicate') acceptedPunches.push(punch);
    else failures.push(createFailure(state, punch, { ...result, status: result.status }));
  }

  const knownEntries = applyPunches(state.entries, acceptedPunches, getPunchRules(state));
  const answeredEntries = reply.entries.map((entry) => {
    const stored = convertEntry(state, entry, knownEntries);
    const joinedEventIds = acceptedPunches
      .filter(({ kind, deviceEventId }) => kind === 'in' && resultsById.get(deviceEventId)?.timeEntryId === entry.id)
      .flatMap(({ deviceEventId }) => (deviceEventId === entry.deviceEventId ? [] : deviceEventId));
    return { ...stored, joinedEventIds: [...new Set([...(stored.joinedEventIds ?? []), ...joinedEventIds])] };
  });
  const otherEntries = knownEntries
    .filter((known) => !findSameEntry(answeredEntries, known))
    .map((known) => ({ ...known, hasQueuedPunch: undefined }));

  return replaceEntries(state, now, {
    ...state,
    queue,
    entries: [...otherEntries, ...answeredEntries],
    failedPunches: [...state.failedPunches, ...failures].slice(-MAX_FAILED_PUNCH_COUNT),
    lastFailureAt: failures.length > 0 ? now : state.lastFailureAt,
  });
}

function createFailure(
  state: ClockState,
  punch: QueuedPunch,
  { status, code, timeEntryId }: PunchResult & Pick<StoredFailedPunch, 'status'>,
): StoredFailedPunch {
  const entryId = timeEntryId ?? findServerEntryId(state, punch.targetEventId);
  // A voided entry cannot be corrected, so the correction adds a shift instead.
  return { punch: removeCoordinates(punch), status, code, entryId: code === 'entry_voided' ? undefined : entryId };
}

/** Stores the sites, windows and settings, which no queued punch affects. */
export function storeSchedule(state: ClockState, shiftState: ShiftState, now: number): ClockState {
  const { sites, timezone, undoWindowMin, maxPaidBreakMinutes } = shiftState;
  // The server cannot list the site of an open entry that it has not received yet.
  const shiftSite = findSite(state, findActiveShift(state, now)?.entry.siteId);
  const isShiftSiteMissing = shiftSite && !sites.some(({ id }) => id === shiftSite.id);
  return {
    ...state,
    owner: state.owner && { ...state.owner, timezone },
    sites: isShiftSiteMissing ? [...sites, { ...shiftSite, status: 'archived' }] : sites,
    windows: parseWindows(shiftState.windows),
    undoWindowMin,
    maxPaidBreakMinutes,
  };
}

/** Also replaces the entries. No queued punch may have been sent, or it would be applied to them a second time. */
export function storeShiftState(state: ClockState, shiftState: ShiftState, now: number): ClockState {
  const { openEntry, recentEntries, serverTime } = shiftState;
  const isOpenEntryListed = !openEntry || recentEntries.some(({ id }) => id === openEntry.id);
  const entries = (isOpenEntryListed ? recentEntries : [openEntry, ...recentEntries]).map((entry) =>
    convertEntry(state, entry, state.entries),
  );
  return replaceEntries(state, now, {
    ...storeSchedule(state, shiftState, now),
    entries,
    archivedEntries: archiveOmittedEntries(state, entries, serverTime, now),
    lastSyncAt: now,
  });
}

/** Completes a change from `previous` to `next` that the server made. */
function replaceEntries(previous: ClockState, now: number, next: ClockState): ClockState {
  const correctionOffers = next.correctionOffers.map((offer) => ({
    ...offer,
    entryId: offer.entryId ?? findServerEntryId(next, offer.entryEventId),
  }));
  const result = { ...next, correctionOffers };
  const previousShift = findActiveShift(previous, now);
  // A manager, another phone or a refused punch ended the shift. Clocking in again at once would undo that, or loop.
  const hasShiftEnded = previousShift && !previousShift.pendingExit && !findActiveShift(next, now);
  return hasShiftEnded ? suppressClockIn(result, previousShift.entry.siteId, now) : result;
}

function convertEntry(state: ClockState, entry: TimeEntry, knownEntries: LocalEntry[]): LocalEntry {
  return toLocalEntry(entry, findSameEntry(knownEntries, entry), state.maxPaidBreakMinutes);
}

function findSameEntry(entries: LocalEntry[], entry: TimeEntry): LocalEntry | undefined {
  const sameId = isEntryOnServer(entry) ? entries.find(({ id }) => id === entry.id) : undefined;
  return sameId ?? findEntryByEventId(entries, entry.deviceEventId);
}

/** Removes a failed punch with the others of its entry. `punchId` may also name an offer, as in CorrectionPrefill. */
export function dismissFailedPunch(state: ClockState, punchId: string, now: number): ClockState {
  const failure = state.failedPunches.find(({ punch }) => punch.deviceEventId === punchId);
  if (!failure) return dismissOffer(state, punchId, now);
  const dismissed = listFailuresOfEntry(state, failure.punch);
  return { ...state, failedPunches: state.failedPunches.filter((other) => !dismissed.includes(other)) };
}
