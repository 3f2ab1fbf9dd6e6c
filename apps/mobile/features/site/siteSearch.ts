import type { Site } from '@arrivo/api-client';

import { includesSearchText } from '@/lib/search';

export const MIN_SEARCHABLE_SITE_COUNT = 8;

/** Returns the sites whose name or address contains `search`. */
export function filterSites(sites: Site[], search: string): Site[] {
  return sites.filter((site) => includesSearchText(`${site.name} ${site.addressText}`, search));
}
