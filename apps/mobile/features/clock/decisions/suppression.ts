// A member who ends or refuses an entry while on site must not be clocked in again for still being there.
import { hasAnotherShiftStarted } from '@/features/geofence/windows';

import { EXIT_GRACE_MS } from '../projection/localEntry';
import type { ClockState } from '../state/clockState';
import { isInsideSite } from '../state/shiftQueries';

/** Suppresses automatic clock-in at the sites that the phone is inside, and at `siteId` unless it is known to be out. */
export function suppressClockIn(state: ClockState, siteId: string | undefined, now: number): ClockState {
  const newSuppressions = state.sites
    .filter(({ id }) => isInsideSite(state, id) || (id === siteId && !hasLeftSite(state, id, now)))
    .map(({ id }) => [id, now] as const);
  const suppressions = { ...state.suppressions, ...Object.fromEntries(newSuppressions) };
  return { ...state, suppressions, arrivalCheck: undefined };
}

export function isClockInSuppressed(state: ClockState, siteId: string, now: number): boolean {
  const since = state.suppressions[siteId];
  return since !== undefined && !hasAnotherShiftStarted(state.windows, since, now) && !hasLeftSite(state, siteId, now);
}

export function removeEndedSuppressions(state: ClockState, now: number): ClockState {
  const all = Object.entries(state.suppressions);
  const remaining = all.filter(([siteId]) => isClockInSuppressed(state, siteId, now));
  return remaining.length === all.length ? state : { ...state, suppressions: Object.fromEntries(remaining) };
}

/** Returns whether the phone has been outside for longer than a false exit lasts. */
function hasLeftSite(state: ClockState, siteId: string, now: number): boolean {
  const presence = state.presence[siteId];
  return presence?.isInside === false && now - presence.changedAt >= EXIT_GRACE_MS;
}
