import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, ListCardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useMe } from '@/features/session/context';
import { SiteRow } from '@/features/site/SiteRow';
import { filterSites, MIN_SEARCHABLE_SITE_COUNT } from '@/features/site/siteSearch';
import { MAX_MAPPED_SITE_COUNT, SitesMap } from '@/features/site/SitesMap';
import { useSites } from '@/features/site/useSites';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';

import { TeamActions } from './TeamActions';

function NoSites({ isSearching }: { isSearching: boolean }) {
  const reason = isSearching ? 'search' : 'none';
  const importAction = {
    label: getText('sites.list.import'),
    icon: 'cloud-upload-outline',
    onPress: () => router.push('/import?kind=sites'),
  } as const;
  return (
    <EmptyState
      icon={isSearching ? 'search' : 'location-outline'}
      title={getText(`sites.empty.${reason}.title`)}
      message={getText(`sites.empty.${reason}.message`)}
      action={isSearching ? undefined : importAction}
    />
  );
}

export function SitesTab({ sectionControl }: { sectionControl: ReactNode }) {
  const [search, setSearch] = useState('');
  const query = useSites();
  const { organization } = useMe();
  const { MapView } = useAdapters();

  const matches = filterSites(query.data ?? [], search);
  const activeSites = matches.filter((site) => site.status === 'active');
  const sites = [...activeSites, ...matches.filter((site) => site.status === 'archived')];
  const hasMap = MapView && search === '' && activeSites.length > 0 && activeSites.length <= MAX_MAPPED_SITE_COUNT;

  return (
    <TabScreen
      accent="manager"
      title={getText('ui.tabs.team')}
      subtitle={organization.name}
      actions={<TeamActions importKind="sites" />}
      headerContent={
        <>
          {sectionControl}
          {(query.data?.length ?? 0) >= MIN_SEARCHABLE_SITE_COUNT && (
            <SearchField label={getText('sites.list.search')} value={search} onChange={setSearch} />
          )}
        </>
      }
      list={{
        items: sites,
        getKey: (site) => site.id,
        renderItem: (site, index) => (
          <ListCardSegment
            isFirst={sites[index - 1]?.status !== site.status}
            isLast={sites[index + 1]?.status !== site.status}
          >
            <SiteRow site={site} />
          </ListCardSegment>
        ),
      }}
      onRefresh={query.refetch}
      footer={
        search === '' && (
          <Button icon="add" label={getText('sites.form.addTitle')} onPress={() => router.push('/sites/new')} />
        )
      }
    >
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {() => sites.length === 0 && <NoSites isSearching={search !== ''} />}
      </QueryView>
      {hasMap && (
        <Card isFlush>
          <SitesMap sites={activeSites} />
        </Card>
      )}
    </TabScreen>
  );
}
