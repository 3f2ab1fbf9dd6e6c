import type { UseInfiniteQueryResult } from '@tanstack/react-query';

type PagedQuery = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching' | 'isError' | 'fetchNextPage'>;

/**
 * Fetches the next page, if there is one. A list reports its end again after each render, so this neither cancels a
 * running fetch nor repeats a failed one. A successful refresh resumes paging.
 */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}
