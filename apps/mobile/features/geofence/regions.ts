import type { Site } from '@arrivo/api-client';

import type { LocationStatus, Region } from '@/lib/adapters';
import { measureDistanceM, type Point } from '@/lib/geo';

/** iOS monitors 20 regions per app, and retries forever past that. */
const MAX_REGION_COUNT = 18;

/** Returns whether the app may register regions. Events also need `areServicesEnabled`. */
export function canRegisterRegions({ permission, isPrecise }: LocationStatus): boolean {
  return permission === 'always' && isPrecise;
}

/**
 * Returns the regions of `prioritySiteIds`, then of the sites nearest to `origin`, up to MAX_REGION_COUNT.
 * The result is ordered by id, so an unchanged set is an equal list.
 */
export function selectRegions(sites: Site[], prioritySiteIds: (string | undefined)[], origin?: Point): Region[] {
  const prioritySites = prioritySiteIds.flatMap((siteId) => sites.filter(({ id }) => id === siteId));
  return [...new Set([...prioritySites, ...sortByDistance(sites, origin)])]
    .slice(0, MAX_REGION_COUNT)
    .map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Returns the sites nearest first, or in their given order without an `origin`. */
export function sortByDistance(sites: Site[], origin?: Point): Site[] {
  return origin ? [...sites].sort((a, b) => measureDistanceM(origin, a) - measureDistanceM(origin, b)) : sites;
}
