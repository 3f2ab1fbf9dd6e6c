import type { PendingExit, Site } from '@arrivo/api-client';

import { isPositionAtRegion } from '@/features/geofence/position';
import { sortByDistance } from '@/features/geofence/regions';
import { findActiveWindow } from '@/features/geofence/windows';
import type { Position } from '@/lib/adapters';

import { applyPunches, type PunchRules } from '../projection/applyPunches';
import { findLatestEntry, findPendingExit, type LocalEntry } from '../projection/localEntry';
import { isMissingClockOut } from '../projection/presentEntries';
import type { ClockState } from './clockState';

const projectedEntriesByState = new WeakMap<ClockState, LocalEntry[]>();

export interface ActiveShift {
  entry: LocalEntry;
  /** While it is set, `entry` is stored as closed. */
  pendingExit?: PendingExit;
}

export function getPunchRules({ owner, undoWindowMin, maxPaidBreakMinutes, sites }: ClockState): PunchRules {
  const { memberId = '', timezone = 'UTC' } = owner ?? {};
  return { memberId, timezone, undoWindowMin, maxPaidBreakMinutes, sites };
}

/** Returns the server's recent entries with the queued punches applied. */
export function listProjectedEntries(state: ClockState): LocalEntry[] {
  const entries =
    projectedEntriesByState.get(state) ??
    (state.isSignedIn ? applyPunches(state.entries, state.queue, getPunchRules(state)) : []);
  projectedEntriesByState.set(state, entries);
  return entries;
}

/** Returns the entry that reads as open at `now`, unless it is a missing clock-out. */
export function findActiveShift(state: ClockState, now: number): ActiveShift | undefined {
  const entries = listProjectedEntries(state);
  const entry = findLatestEntry(entries);
  if (!entry) return undefined;
  if (entry.state === 'open') return isMissingClockOut(entry, entries, state.windows, now) ? undefined : { entry };
  const pendingExit = findPendingExit(entry, now);
  return pendingExit && { entry, pendingExit };
}

export function findSite({ sites }: ClockState, siteId: string | undefined): Site | undefined {
  return sites.find(({ id }) => id === siteId);
}

/** Returns the sites at which the member can clock in. */
export function listActiveSites({ sites }: ClockState): Site[] {
  return sites.filter(({ status }) => status === 'active');
}

export function isInsideSite({ presence }: ClockState, siteId: string): boolean {
  return presence[siteId]?.isInside === true;
}

/** Returns the scheduled site if it is among `sites`, and otherwise the one nearest to `position`. */
export function choosePreferredSite(state: ClockState, sites: Site[], now: number, position?: Position) {
  const scheduledSiteId = findActiveWindow(state.windows, now)?.siteId;
  const origin = position ?? findSite(state, state.lastClockInSiteId);
  return sites.find(({ id }) => id === scheduledSiteId) ?? sortByDistance(sites, origin)[0];
}

/**
 * Returns the site of a manual clock-in that names none: one at which the phone is, the current shift's, the one nearest
 * to `position`, the next shift's, or the last clock-in's.
 */
export function suggestSite(state: ClockState, now: number, position?: Position): Site | undefined {
  const sites = listActiveSites(state);
  const currentSites = sites.filter(
    (site) => isInsideSite(state, site.id) || (position !== undefined && isPositionAtRegion(position, site)),
  );
  if (currentSites.length > 0) return choosePreferredSite(state, currentSites, now, position);
  const isBetweenShiftsWithoutPosition = !position && !findActiveWindow(state.windows, now);
  const nextWindow = isBetweenShiftsWithoutPosition ? state.windows.find(({ start }) => now < start) : undefined;
  return sites.find(({ id }) => id === nextWindow?.siteId) ?? choosePreferredSite(state, sites, now, position);
}
