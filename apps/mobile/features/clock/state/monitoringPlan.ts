import { selectRegions } from '@/features/geofence/regions';
import { containsInstant, listMonitoringPeriods, type Interval } from '@/features/geofence/windows';
import type { Region } from '@/lib/adapters';
import { DAY_MS, toEpochMs } from '@/lib/time/units';

import { EXIT_GRACE_MS } from '../projection/localEntry';
import type { ClockState } from './clockState';
import { findActiveShift, findSite } from './shiftQueries';

export function listPeriods({ windows, preferences }: ClockState): Interval[] {
  return listMonitoringPeriods(windows, preferences.keepRegionsRegistered);
}

/** Returns the regions that belong registered at `now`, given the permission. */
export function planRegions(state: ClockState, now: number): Region[] {
  const shift = findActiveShift(state, now);
  if (!shift && !listPeriods(state).some((period) => containsInstant(period, now))) return [];

  const shiftSiteId = shift?.entry.siteId;
  const sites = state.sites.filter(({ id, status }) => status === 'active' || id === shiftSiteId);
  // The next day's sites are included because no wake is certain before its first shift.
  const scheduledSiteIds = state.windows
    .filter(({ start, end, dayEnd }) => now < Math.max(end, dayEnd) && start < now + DAY_MS)
    .map(({ siteId }) => siteId);
  const origin = findSite(state, state.lastClockInSiteId ?? state.entries.at(-1)?.siteId);
  return selectRegions(sites, [shiftSiteId, ...scheduledSiteIds], origin);
}

/** Returns the next instant at which a wake would change something without any event. */
export function findNextDeadline(state: ClockState, now: number): number | undefined {
  const pendingExit = findActiveShift(state, now)?.pendingExit;
  const deadlines = [
    ...state.windows.flatMap(({ start, shiftStart, end, dayStart, dayEnd }) => [
      start,
      shiftStart,
      end,
      dayStart,
      dayEnd,
    ]),
    ...(pendingExit ? [toEpochMs(pendingExit.at) + EXIT_GRACE_MS] : []),
  ].filter((deadline) => deadline > now);
  return deadlines.length > 0 ? Math.min(...deadlines) : undefined;
}
