import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Fetches the next page, if there is one. It leaves a running fetch alone, which fetchNextPage would cancel. */
export function loadNextPage(
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching' | 'fetchNextPage'>,
): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
