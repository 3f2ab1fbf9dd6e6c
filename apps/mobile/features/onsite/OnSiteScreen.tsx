import type { OnSite, Site } from '@arrivo/api-client';
import { useDeferredValue, useMemo, useState } from 'react';

import { EqualColumns } from '@/components/ui/EqualColumns';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StatTile } from '@/components/ui/StatTile';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useIsLive } from '@/features/live/useLiveUpdates';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

import { LateFilterChips } from './LateFilterChips';
import { countMembers, listOnSiteItems, listSiteSummaryItems, selectLateMembers } from './listItems';
import { NobodyOnSite } from './NobodyOnSite';
import { OnSiteListItem } from './OnSiteListItem';
import { OnSiteMap } from './OnSiteMap';
import { useOnSite } from './queries';
import { useMomentFormat } from './useMomentFormat';

/** A smaller team is quicker to scroll than to search. */
const MIN_MEMBER_COUNT_FOR_SEARCH = 15;

function useSubtitle(report: OnSite | undefined, hasError: boolean): string | undefined {
  const isLive = useIsLive() && !hasError;
  const formatMoment = useMomentFormat();
  const { getZoneNote } = useFormatter();
  if (!report) return hasError ? undefined : getText('ui.loading');
  const updated = getText(isLive ? 'onsite.updatedLive' : 'onsite.updated', { time: formatMoment(report.updatedAt) });
  const zoneNote = getZoneNote(report.updatedAt);
  return zoneNote ? `${updated} · ${zoneNote}` : updated;
}

function CountTiles({ counts }: { counts?: ReturnType<typeof countMembers> }) {
  return (
    <EqualColumns>
      {(['onShift', 'onBreak', 'late'] as const).map((name) => (
        <StatTile key={name} value={String(counts?.[name] ?? '–')} label={getText(`onsite.counts.${name}`)} />
      ))}
    </EqualColumns>
  );
}

export function OnSiteScreen() {
  const query = useOnSite();
  const report = query.data;
  const [isMapSelected, setIsMapSelected] = useState(false);
  const [isLateOnly, setIsLateOnly] = useState(false);
  const [searchText, setSearchText] = useState('');
  const appliedSearchText = useDeferredValue(searchText.trim());

  const canShowMap = useAdapters().MapView !== undefined && report !== undefined && report.sites.length > 0;
  const isMapShown = canShowMap && isMapSelected;
  const counts = useMemo(() => report && countMembers(report), [report]);
  const isLargeTeam = (counts?.total ?? 0) >= MIN_MEMBER_COUNT_FOR_SEARCH;
  const lateCount = counts?.late ?? 0;
  const hasLateFilter = isLargeTeam && lateCount > 0;
  // The filter ends with the last arrival, and does not resume when someone else is late.
  if (isLateOnly && !hasLateFilter) setIsLateOnly(false);
  const items = useMemo(() => {
    if (!report) return [];
    if (isMapShown) return listSiteSummaryItems(report);
    return listOnSiteItems(isLateOnly ? selectLateMembers(report) : report, appliedSearchText);
  }, [report, isMapShown, isLateOnly, appliedSearchText]);

  function showSiteMembers(site: Site) {
    setSearchText(site.name);
    setIsLateOnly(false);
    setIsMapSelected(false);
  }

  function renderListHeader(data: OnSite) {
    const isSearching = appliedSearchText !== '';
    return (
      <>
        {(isLargeTeam || searchText !== '') && (
          <SearchField label={getText('onsite.search')} value={searchText} onChange={setSearchText} />
        )}
        {hasLateFilter && <LateFilterChips lateCount={lateCount} isLateOnly={isLateOnly} onChange={setIsLateOnly} />}
        {!isSearching && !isLateOnly && counts?.present === 0 && <NobodyOnSite report={data} />}
        {isSearching && items.length === 0 && (
          <Text color="secondary" className="py-6 text-center">
            {getText('onsite.noMatches')}
          </Text>
        )}
      </>
    );
  }

  return (
    <TabScreen
      accent="manager"
      title={getText('onsite.title')}
      subtitle={useSubtitle(report, query.isError)}
      actions={
        canShowMap && (
          <IconButton
            icon={isMapShown ? 'list-outline' : 'map-outline'}
            label={getText(isMapShown ? 'onsite.showList' : 'onsite.showMap')}
            onPress={() => setIsMapSelected(!isMapShown)}
          />
        )
      }
      headerContent={<CountTiles counts={counts} />}
      onRefresh={() => query.refetch()}
      list={{
        items,
        getKey: (item) => item.key,
        getItemType: (item) => item.type,
        renderItem: (item) => <OnSiteListItem item={item} onSelectSite={showSiteMembers} />,
      }}
    >
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(data) => (isMapShown ? <OnSiteMap sites={data.sites} /> : renderListHeader(data))}
      </QueryView>
    </TabScreen>
  );
}
