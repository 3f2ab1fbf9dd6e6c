import { findActiveWindow } from '@/features/geofence/windows';
import type { RegionEvent } from '@/lib/adapters';

import type { ClockState } from '../state/clockState';
import { findActiveShift, findSite } from '../state/shiftQueries';
import { endArrivalAtSite, startArrivalCheck } from './arrival';
import type { DecisionContext } from './events';
import { cancelPendingExit, startPendingExit } from './punches';

/** The OS repeats events and replays every region's state, so only a change of the stored state is a crossing. */
export function handleRegionEvent(state: ClockState, event: RegionEvent, context: DecisionContext): ClockState {
  const { now } = context;
  const { regionId: siteId } = event;
  const isInside = event.type === 'enter';
  const wasInside = state.presence[siteId]?.isInside;
  if (wasInside === isInside || !findSite(state, siteId)) return startArrivalCheck(state, now);

  const next = { ...state, presence: { ...state.presence, [siteId]: { isInside, changedAt: now } } };
  const shift = findActiveShift(state, now);
  if (!shift && !findActiveWindow(state.windows, now)) return next;

  const isShiftSite = shift?.entry.siteId === siteId;
  if (isInside) return isShiftSite ? cancelPendingExit(next, context) : startArrivalCheck(next, now, siteId);
  const hasLeftShift = isShiftSite && wasInside === true && !shift.pendingExit;
  const exited = hasLeftShift ? startPendingExit(next, shift.entry, context) : endArrivalAtSite(next, siteId, now);
  return startArrivalCheck(exited, now);
}

/** Without regions the phone cannot see the member leave, so between shifts a suppression ends too. */
export function resetRegionStates(state: ClockState, now: number): ClockState {
  const hasState = state.registration !== undefined || Object.keys(state.presence).length > 0;
  const hasEndedSuppression = Object.keys(state.suppressions).length > 0 && !findActiveWindow(state.windows, now);
  if (!hasState && !hasEndedSuppression) return state;
  const suppressions = hasEndedSuppression ? {} : state.suppressions;
  return { ...state, registration: undefined, presence: {}, suppressions };
}
