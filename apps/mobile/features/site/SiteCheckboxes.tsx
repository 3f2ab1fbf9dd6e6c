import type { Site } from '@arrivo/api-client';
import { useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { toggleValue } from '@/lib/selection';

import { filterSites, MIN_SEARCHABLE_SITE_COUNT, moveSitesToStart } from './siteSearch';
import { useSites } from './useSites';

/** The rest are reached by searching. */
const MAX_VISIBLE_SITE_COUNT = 50;
const MAX_SUMMARIZED_SITE_COUNT = 3;

interface SiteCheckboxesProps {
  /** Ids of archived sites are not shown, and stay in the value. */
  value: string[];
  onChange: (siteIds: string[]) => void;
}

/** Returns the names of the active sites among `siteIds`, such as "Depot, Yard, Harbor +2". */
export function useSiteSummary(siteIds: string[]): string {
  const sites = (useSites().data ?? []).filter((site) => site.status === 'active' && siteIds.includes(site.id));
  const names = sites.slice(0, MAX_SUMMARIZED_SITE_COUNT).map((site) => site.name);
  return names.join(', ') + (sites.length > names.length ? ` +${sites.length - names.length}` : '');
}

function SiteOptions({ sites, value, onChange }: SiteCheckboxesProps & { sites: Site[] }) {
  const [search, setSearch] = useState('');
  // The order follows the initial value, so that a row does not move when it is pressed.
  const [initialSiteIds] = useState(value);
  const matches = filterSites(moveSitesToStart(sites, initialSiteIds), search);
  if (sites.length === 0) return <Notice message={getText('sites.picker.empty')} />;

  return (
    <>
      {sites.length >= MIN_SEARCHABLE_SITE_COUNT && (
        <SearchField label={getText('sites.list.search')} value={search} onChange={setSearch} />
      )}
      {matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_VISIBLE_SITE_COUNT).map((site) => (
            <OptionRow
              key={site.id}
              role="checkbox"
              label={site.name}
              description={site.addressText}
              isSelected={value.includes(site.id)}
              onPress={() => onChange(toggleValue(value, site.id))}
            />
          ))}
        </ListCard>
      )}
      {matches.length === 0 && <Text color="secondary">{getText('ui.noMatches')}</Text>}
      {matches.length > MAX_VISIBLE_SITE_COUNT && <Text color="secondary">{getText('ui.moreMatches')}</Text>}
    </>
  );
}

/** Picks any number of the organization's active sites. */
export function SiteCheckboxes(props: SiteCheckboxesProps) {
  return (
    <QueryView query={useSites()} skeleton={<RowsSkeleton rowCount={2} />}>
      {(sites) => <SiteOptions {...props} sites={sites.filter((site) => site.status === 'active')} />}
    </QueryView>
  );
}
