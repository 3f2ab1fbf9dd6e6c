import type { EntryDetail } from '@arrivo/api-client';
import type { ReactNode } from 'react';

import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import type { AccentName } from '@/lib/theme/tokens';

import { useEntryDetail } from '../queries';

interface EntryFormLoaderProps {
  entryId: string;
  title: string;
  accent: AccentName;
  children: (detail: EntryDetail) => ReactNode;
}

/** Fetches the entry again before its form opens, because a form keeps the values that it started with. */
export function EntryFormLoader({ entryId, title, accent, children }: EntryFormLoaderProps) {
  const query = useEntryDetail(entryId);
  if (query.data && query.isFetchedAfterMount) return children(query.data);
  return (
    <DetailScreen title={title} accent={accent}>
      <QueryView query={{ data: undefined, error: query.error, refetch: query.refetch }} skeleton={<CardsSkeleton />} />
    </DetailScreen>
  );
}
