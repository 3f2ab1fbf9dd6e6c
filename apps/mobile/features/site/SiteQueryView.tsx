import type { Site } from '@arrivo/api-client';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { getText } from '@/lib/i18n';

import { useSites } from './useSites';

export function useSite(siteId: string): Site | undefined {
  return useSites().data?.find((site) => site.id === siteId);
}

/** The loading, error and not-found states of a screen about one site. */
export function SiteQueryView({ siteId, children }: { siteId: string; children?: (site: Site) => ReactNode }) {
  const query = useSites();
  const site = useSite(siteId);
  const skeleton = <CardsSkeleton cardCount={2} />;

  function renderContent() {
    if (site) return children?.(site);
    // A site that was just created is missing until the list has been fetched again.
    if (query.isFetching) return skeleton;
    return (
      <EmptyState
        icon="location-outline"
        title={getText('sites.notFound.title')}
        message={getText('sites.notFound.message')}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {renderContent}
    </QueryView>
  );
}
