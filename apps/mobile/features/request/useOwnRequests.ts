import type { AnyRequest, TimeOffRequest } from '@arrivo/api-client';

import { loadNextPage } from '@/lib/api/loadNextPage';

import { useActiveRequests, useRequests } from './queries';

export type OwnRequests = Record<'pending' | 'upcoming' | 'history', AnyRequest[]>;

function groupRequests(requests: AnyRequest[], today: string): OwnRequests {
  const isUpcoming = (request: AnyRequest): request is TimeOffRequest =>
    request.kind === 'timeOff' && request.state === 'approved' && request.endDate >= today;
  return {
    pending: requests.filter((request) => request.state === 'pending'),
    upcoming: requests.filter(isUpcoming).sort((a, b) => a.startDate.localeCompare(b.startDate)),
    history: requests.filter((request) => request.state !== 'pending' && !isUpcoming(request)),
  };
}

/** Returns the member's requests by section. Only `history` grows as further pages load. */
export function useOwnRequests(today: string) {
  const pagedQuery = useRequests('mine');
  const { data: loadedRequests, hasNextPage } = pagedQuery;
  const activeQuery = useActiveRequests(hasNextPage);
  const olderRequests = (activeQuery.data ?? []).filter(
    ({ id }) => !loadedRequests?.some((loaded) => loaded.id === id),
  );
  const startedQueries = hasNextPage ? [pagedQuery, activeQuery] : [pagedQuery];

  return {
    data: loadedRequests && groupRequests([...loadedRequests, ...olderRequests], today),
    error: startedQueries.find((query) => query.error)?.error,
    refetch: () => Promise.all(startedQueries.map((query) => query.refetch())),
    loadNextPage: () => loadNextPage(pagedQuery),
  };
}
