import type { Site } from '@arrivo/api-client';

import { includesSearchText } from '@/lib/search';

export const MIN_SEARCHABLE_SITE_COUNT = 8;

/** Returns the sites whose name or address contains `search`. */
export function filterSites(sites: Site[], search: string): Site[] {
  return sites.filter((site) => includesSearchText(`${site.name} ${site.addressText}`, search));
}

/** Returns `sites` with those of `firstSiteIds` at the start. Both groups keep their order. */
export function moveSitesToStart(sites: Site[], firstSiteIds: string[]): Site[] {
  const ids = new Set(firstSiteIds);
  return [...sites.filter((site) => ids.has(site.id)), ...sites.filter((site) => !ids.has(site.id))];
}
