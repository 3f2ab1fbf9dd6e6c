import type { TimeEntry } from '@arrivo/api-client';

import { useSites } from '@/features/site/useSites';

export interface SiteOption {
  value: string;
  label: string;
}

/** Returns the active sites, and the entry's own even when it is archived or no longer assigned. */
export function useSiteOptions(entry: TimeEntry | undefined): SiteOption[] {
  const { data: sites = [] } = useSites();
  const options = sites
    .filter((site) => site.status === 'active' && site.id !== entry?.siteId)
    .map((site) => ({ value: site.id, label: site.name }));
  return entry?.siteId && entry.siteName ? [{ value: entry.siteId, label: entry.siteName }, ...options] : options;
}
