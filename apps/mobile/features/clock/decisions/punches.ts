// The steps that manual and automatic punches share.
import type { Punch, PunchKind, PunchTrigger } from '@arrivo/api-client';

import type { Position } from '@/lib/adapters';
import { countMinutes, toEpochMs, toRfc3339 } from '@/lib/time/units';

import { findLatestEntry, type LocalEntry } from '../projection/localEntry';
import type { ClockState, CorrectionOffer, QueuedPunch } from '../state/clockState';
import { findActiveShift, findSite, listProjectedEntries } from '../state/shiftQueries';
import type { DecisionContext } from './events';

/** Keeps the stored value well under the 2 MB that Android can read back. */
export const MAX_QUEUE_LENGTH = 4000;
const MAX_CORRECTION_OFFER_COUNT = 30;

export class QueueFullError extends Error {
  constructor() {
    super(`the punch queue holds MAX_QUEUE_LENGTH=${MAX_QUEUE_LENGTH} unsent punches`);
    this.name = 'QueueFullError';
  }
}

export interface ClockInDetails {
  deviceEventId: string;
  trigger: PunchTrigger;
  at: number;
  siteId?: string;
  position?: Position;
}

function queuePunch(state: ClockState, punch: Punch): ClockState {
  if (state.queue.length >= MAX_QUEUE_LENGTH) throw new QueueFullError();
  return { ...state, queue: [...state.queue, { ...punch, siteName: findSite(state, punch.siteId)?.name }] };
}

export function queueClockIn(state: ClockState, { position, at, ...details }: ClockInDetails): ClockState {
  const coordinates = position && {
    lat: position.lat,
    lng: position.lng,
    // iOS reports an unknown accuracy as a negative number, which the API refuses.
    accuracyM: position.accuracyM !== undefined && position.accuracyM > 0 ? position.accuracyM : undefined,
    isMocked: position.isMocked,
  };
  return {
    ...queuePunch(offerPaidBreak(state, at, details), { ...details, kind: 'in', at: toRfc3339(at), ...coordinates }),
    lastClockInSiteId: details.siteId ?? state.lastClockInSiteId,
    arrivalCheck: undefined,
    arrivalOffer: undefined,
    automaticOut: undefined,
  };
}

/** Offers to count the absence as a break when the member left during one and is back within the paid limit. */
function offerPaidBreak(state: ClockState, at: number, clockIn: Pick<Punch, 'deviceEventId' | 'siteId'>): ClockState {
  const entry = findLatestEntry(listProjectedEntries(state));
  const lastBreak = entry?.breaks.at(-1);
  const hasLeftDuringBreak = entry?.closing?.hasEndedBreak && entry.closing.isProvisional;
  if (!hasLeftDuringBreak || !lastBreak?.end || entry.siteId !== clockIn.siteId) return state;
  if (countMinutes(lastBreak.end, at) < 1 || countMinutes(lastBreak.start, at) > state.maxPaidBreakMinutes)
    return state;
  return addCorrectionOffer(state, {
    id: clockIn.deviceEventId,
    kind: 'paidBreak',
    siteId: entry.siteId,
    start: toEpochMs(entry.start),
    end: at,
    entryEventId: entry.deviceEventId,
  });
}

export function addCorrectionOffer(state: ClockState, offer: CorrectionOffer): ClockState {
  return { ...state, correctionOffers: [...state.correctionOffers, offer].slice(-MAX_CORRECTION_OFFER_COUNT) };
}

/** Queues a manual punch for `entry` at the current time. */
export function queueEntryPunch(
  state: ClockState,
  entry: LocalEntry,
  kind: Exclude<PunchKind, 'in' | 'undo'>,
  context: DecisionContext,
): ClockState {
  return queuePunch(state, createEntryPunch(entry, kind, 'manual', context));
}

/** Queues a geofence `out`. It goes to the server at once, because no timer survives suspension. */
export function startPendingExit(state: ClockState, entry: LocalEntry, context: DecisionContext): ClockState {
  const punch = createEntryPunch(entry, 'out', 'geofence', context);
  const { deviceEventId, at, siteId, targetEventId: entryEventId } = punch;
  return { ...queuePunch(state, punch), automaticOut: { deviceEventId, kind: 'out', at, siteId, entryEventId } };
}

/** Reopens the entry if it has a pending exit. */
export function cancelPendingExit(state: ClockState, context: DecisionContext): ClockState {
  const pendingExit = findActiveShift(state, context.now)?.pendingExit;
  if (!pendingExit) return state;
  const reopened = queueUndo(state, pendingExit.deviceEventId, 'geofence', context);
  return { ...reopened, automaticOut: undefined, arrivalCheck: undefined, arrivalOffer: undefined };
}

export function queueUndo(
  state: ClockState,
  targetEventId: string,
  trigger: PunchTrigger,
  { now, createUuid }: DecisionContext,
): ClockState {
  return queuePunch(state, { deviceEventId: createUuid(), kind: 'undo', at: toRfc3339(now), trigger, targetEventId });
}

export function removeCoordinates({ lat, lng, accuracyM, ...punch }: QueuedPunch): QueuedPunch {
  return punch;
}

function createEntryPunch(entry: LocalEntry, kind: PunchKind, trigger: PunchTrigger, context: DecisionContext): Punch {
  const { siteId, deviceEventId: targetEventId } = entry;
  return { deviceEventId: context.createUuid(), kind, at: toRfc3339(context.now), trigger, siteId, targetEventId };
}
