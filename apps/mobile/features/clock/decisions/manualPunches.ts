// A tap that repeats the current status changes nothing, so a double tap queues one punch.
import type { Position } from '@/lib/adapters';

import { findOpenBreak, reopenEntry } from '../projection/localEntry';
import type { ClockState } from '../state/clockState';
import { findActiveShift, findSite, suggestSite } from '../state/shiftQueries';
import { endArrivalOffer } from './arrival';
import type { DecisionContext } from './events';
import { logPositionRead, logUnusedPosition } from './positionLog';
import { cancelPendingExit, queueClockIn, queueEntryPunch, startPendingExit } from './punches';
import { suppressClockIn } from './suppression';

/** A member who clocks in past an arrival offer is offered the time in between, if it is at least this long. */
const MIN_SKIPPED_MINUTES = 5;

interface ClockInRequest {
  siteId?: string;
  position?: Position;
}

export function clockIn(state: ClockState, { siteId, position }: ClockInRequest, context: DecisionContext): ClockState {
  if (findActiveShift(state, context.now)) return ignoreClockIn(state, position, context);
  return openEntry(state, { siteId: siteId ?? suggestSite(state, context.now, position)?.id, position }, context);
}

export function switchSite(state: ClockState, request: ClockInRequest, context: DecisionContext): ClockState {
  const entry = findActiveShift(state, context.now)?.entry;
  if (!entry) return openEntry(state, request, context);
  if (entry.siteId === request.siteId) return ignoreClockIn(state, request.position, context);
  // The `in` alone would not close an entry that is over 16 hours old.
  return openEntry(queueEntryPunch(cancelPendingExit(state, context), entry, 'out', context), request, context);
}

export function clockOut(state: ClockState, context: DecisionContext): ClockState {
  const entry = findActiveShift(state, context.now)?.entry;
  if (!entry) return state;
  const closed = queueEntryPunch(cancelPendingExit(state, context), entry, 'out', context);
  return suppressClockIn(closed, entry.siteId, context.now);
}

export function punchBreak(state: ClockState, kind: 'breakStart' | 'breakEnd', context: DecisionContext): ClockState {
  const shift = findActiveShift(state, context.now);
  if (!shift) return state;
  const isOnBreak = findOpenBreak(shift.pendingExit ? reopenEntry(shift.entry) : shift.entry) !== undefined;
  if (isOnBreak === (kind === 'breakStart')) return state;
  const punched = queueEntryPunch(cancelPendingExit(state, context), shift.entry, kind, context);
  return shift.pendingExit ? startPendingExit(punched, shift.entry, context) : punched;
}

function openEntry(state: ClockState, { siteId, position }: ClockInRequest, { now, createUuid }: DecisionContext) {
  const deviceEventId = createUuid();
  const withoutOffer = endArrivalOffer(state, now, MIN_SKIPPED_MINUTES);
  const opened = queueClockIn(withoutOffer, { deviceEventId, trigger: 'manual', at: now, siteId, position });
  if (!position) return opened;
  const siteName = findSite(state, siteId)?.name;
  return logPositionRead(opened, { at: now, reason: 'manualClockIn', siteName, punchId: deviceEventId });
}

function ignoreClockIn(state: ClockState, position: Position | undefined, context: DecisionContext): ClockState {
  return cancelPendingExit(logUnusedPosition(state, position, context.now), context);
}
