import type { ApiClient, HoursRange } from '@arrivo/api-client';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';
import { addDaysToDate } from '@/lib/time/dates';
import { useToday } from '@/lib/time/useToday';

import { prefetchRange } from './queries';

async function prefetchTwoRanges(client: QueryClient, api: ApiClient, range: HoursRange, date: string) {
  const { endDate } = await prefetchRange(client, api, { range, date });
  return prefetchRange(client, api, { range, date: addDaysToDate(endDate, 1) });
}

/** Saves this and the next week and pay period once a day, so that Hours opens offline when a new one begins. */
export function useRangePrefetch(isEnabled: boolean): void {
  const api = useApi();
  const client = useQueryClient();
  const today = useToday();

  // As a query, a failed prefetch runs again when the phone reconnects.
  useQuery({
    queryKey: ['hours', 'prefetch', today],
    enabled: isEnabled,
    // An invalidation restarts an unfinished prefetch, and does not repeat a finished one.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    queryFn: () =>
      Promise.all((['week', 'period'] as const).map((range) => prefetchTwoRanges(client, api, range, today))),
  });
}
