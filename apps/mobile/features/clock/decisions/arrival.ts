// An arrival is first a check, which waits for one position. It ends as a clock-in or as an offer to the member.
import type { Site } from '@arrivo/api-client';

import { isPositionAtRegion, isPositionUsable, MAX_POSITION_AGE_MS } from '@/features/geofence/position';
import { containsInstant, findActiveWindow, listMonitoringPeriods } from '@/features/geofence/windows';
import type { Position } from '@/lib/adapters';
import { measureDistanceM } from '@/lib/geo';
import { countMinutes, HOUR_MS, MINUTE_MS, toRfc3339 } from '@/lib/time/units';

import type { ClockState } from '../state/clockState';
import { choosePreferredSite, findActiveShift, findSite, isInsideSite, listActiveSites } from '../state/shiftQueries';
import type { DecisionContext } from './events';
import { logPositionRead, updatePositionRead } from './positionLog';
import { addCorrectionOffer, queueClockIn } from './punches';
import { isClockInSuppressed } from './suppression';

/** The offer is scheduled this far ahead before the position is read, so it shows even if the OS ends the process. */
export const ARRIVAL_PROMPT_DELAY_MS = MINUTE_MS;
/** How long an offer lasts when it is made outside a window, during a pending exit. */
const UNSCHEDULED_OFFER_LIFETIME_MS = HOUR_MS;

/** Arrivals count during a pending exit, and in a window without an open entry. */
function canArrive(state: ClockState, at: number): boolean {
  const shift = findActiveShift(state, at);
  return shift ? shift.pendingExit !== undefined : findActiveWindow(state.windows, at) !== undefined;
}

function listEligibleSites(state: ClockState, at: number): Site[] {
  const exitedSiteId = findActiveShift(state, at)?.entry.siteId;
  return listActiveSites(state).filter(({ id }) => id !== exitedSiteId && !isClockInSuppressed(state, id, at));
}

function listEnteredSites(state: ClockState, at: number): Site[] {
  return listEligibleSites(state, at).filter(({ id }) => isInsideSite(state, id));
}

/** Starts a check if the phone is inside a site. `enteredSiteId` is the site of the enter event, if one prompts it. */
export function startArrivalCheck(state: ClockState, now: number, enteredSiteId?: string): ClockState {
  if (!canArrive(state, now)) return state;
  const sites = listEnteredSites(state, now);
  const site = choosePreferredSite(state, sites, now);
  const isReported = sites.some(({ id }) => id === enteredSiteId);
  if (!site || (!isReported && (state.arrivalCheck || state.arrivalOffer))) return state;
  return { ...state, arrivalCheck: { siteId: site.id, at: state.arrivalCheck?.at ?? now, isReported } };
}

export function logArrivalRead(state: ClockState, now: number): ClockState {
  if (!state.arrivalCheck) return state;
  const siteName = findSite(state, state.arrivalCheck.siteId)?.name;
  return logPositionRead(state, { at: now, reason: 'arrival', siteName });
}

/** Returns the site at which `position` confirms the pending check. */
export function findConfirmedSite(state: ClockState, position: Position, now: number): Site | undefined {
  if (!state.arrivalCheck || !isPositionUsable(position, now)) return undefined;
  const { at } = state.arrivalCheck;
  // An overlapping site counts without its own enter event, which may still be on its way.
  const sites = listEligibleSites(state, at).filter((site) =>
    isInsideSite(state, site.id)
      ? isPositionAtRegion(position, site)
      : measureDistanceM(position, site) <= site.radiusM,
  );
  return choosePreferredSite(state, sites, at, position);
}

export function finishArrivalCheck(
  state: ClockState,
  { arrivalAt, position }: { arrivalAt: number; position?: Position },
  context: DecisionContext,
): ClockState {
  const check = state.arrivalCheck;
  if (check?.at !== arrivalAt) return state;
  const site = position && findConfirmedSite(state, position, context.now);
  if (site) return clockInAutomatically(state, site, arrivalAt, position, context);

  const isElsewhere = position && position.timestamp >= arrivalAt && isPositionUsable(position, context.now);
  if (check.isReported || !isElsewhere) return offerArrival(state, context.now);
  // No event reported this arrival and the position refutes it, so the stored states are out of date.
  const corrected = listEnteredSites(state, arrivalAt).map(({ id }) => [id, { isInside: false, changedAt: arrivalAt }]);
  return { ...state, arrivalCheck: undefined, presence: { ...state.presence, ...Object.fromEntries(corrected) } };
}

function clockInAutomatically(state: ClockState, site: Site, at: number, position: Position, context: DecisionContext) {
  const punch = { deviceEventId: context.createUuid(), siteId: site.id };
  const logged = updatePositionRead(endArrivalOffer(state, at), ({ reason }) => reason === 'arrival', {
    siteName: site.name,
    punchId: punch.deviceEventId,
  });
  return {
    ...queueClockIn(logged, { ...punch, trigger: 'geofence', at, position }),
    automaticIn: { ...punch, kind: 'in', at: toRfc3339(at), entryEventId: punch.deviceEventId },
    presence: { ...state.presence, [site.id]: { isInside: true, changedAt: at } },
  } satisfies ClockState;
}

/** Replaces the check with an offer. An earlier offer stays, since it holds the earlier arrival time. */
function offerArrival(state: ClockState, notifyAt: number): ClockState {
  if (!state.arrivalCheck || state.arrivalOffer) return { ...state, arrivalCheck: undefined };
  const { siteId, at } = state.arrivalCheck;
  const period = listMonitoringPeriods(state.windows).find((interval) => containsInstant(interval, at));
  const expiresAt = period?.end ?? at + UNSCHEDULED_OFFER_LIFETIME_MS;
  return { ...state, arrivalCheck: undefined, arrivalOffer: { siteId, at, notifyAt, expiresAt } };
}

/**
 * Replaces the offer with a missing-shift correction, unless that would be shorter than `minMinutes`.
 * `end` is undefined when the phone did not see the visit end.
 */
export function endArrivalOffer(state: ClockState, end: number | undefined, minMinutes = 1): ClockState {
  if (!state.arrivalOffer) return state;
  const { siteId, at: start } = state.arrivalOffer;
  const withoutOffer = { ...state, arrivalOffer: undefined };
  if (end !== undefined && countMinutes(start, end) < minMinutes) return withoutOffer;
  return addCorrectionOffer(withoutOffer, { id: getArrivalOfferId(start), kind: 'missingShift', siteId, start, end });
}

/** An offer keeps its id when it becomes a missing shift, so its notification and its card still lead to it. */
export function getArrivalOfferId(arrivalAt: number): string {
  return `arrival_${arrivalAt}`;
}

/** Ends the check and the offer that concern a site which the phone has left. */
export function endArrivalAtSite(state: ClockState, siteId: string, now: number): ClockState {
  const next = state.arrivalOffer?.siteId === siteId ? endArrivalOffer(state, now) : state;
  const check = next.arrivalCheck;
  if (check?.siteId !== siteId) return next;
  const otherSite = choosePreferredSite(next, listEnteredSites(next, check.at), check.at);
  return { ...next, arrivalCheck: otherSite && { ...check, siteId: otherSite.id } };
}

/** Applies the passage of time, and any change of schedule or entry, to the check and the offer. */
export function expireArrival(state: ClockState, now: number): ClockState {
  const check = state.arrivalCheck;
  if (!check && !state.arrivalOffer) return state;
  const shift = findActiveShift(state, now);
  if (shift && !shift.pendingExit) return { ...state, arrivalCheck: undefined, arrivalOffer: undefined };

  let next = state;
  if (check && !canArrive(state, check.at)) {
    next = { ...state, arrivalCheck: undefined };
  } else if (check && (Math.abs(now - check.at) > MAX_POSITION_AGE_MS || !canArrive(state, now))) {
    next = offerArrival(state, check.at + ARRIVAL_PROMPT_DELAY_MS);
  }
  return next.arrivalOffer && now >= next.arrivalOffer.expiresAt ? endArrivalOffer(next, undefined) : next;
}
