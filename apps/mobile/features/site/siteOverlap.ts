import type { Site } from '@arrivo/api-client';

import { measureDistanceM, type Point } from '@/lib/geo';

/** Returns those of `sites` whose geofence intersects the circle. */
export function filterOverlappingSites(sites: Site[], center: Point, radiusM: number): Site[] {
  return sites.filter((site) => measureDistanceM(center, site) < radiusM + site.radiusM);
}
