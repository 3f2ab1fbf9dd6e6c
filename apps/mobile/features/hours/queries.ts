import type { Hours, HoursRange, PeriodConfirmationInput, TimeEntry } from '@arrivo/api-client';
import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/api/queryCache';
import { useApiMutation } from '@/lib/api/useApiMutation';

export interface HoursQuery {
  range: HoursRange;
  date: string;
  /** Omit it for the signed-in member. */
  memberId?: string;
}

interface WorkDatesQuery {
  from: string;
  to: string;
  memberId?: string;
}

/** Only the member's own hours are stored on the phone. */
function getPersistenceOptions(memberId: string | undefined) {
  return memberId ? {} : PERSISTED_QUERY_OPTIONS;
}

/** Returns the newest response that holds `date`, so that a range fetched yesterday still opens offline today. */
function findCachedHours(client: QueryClient, { range, date, memberId }: HoursQuery) {
  return client
    .getQueriesData<Hours>({ queryKey: ['hours', range, memberId ?? 'me'] })
    .filter(([, hours]) => hours && hours.startDate <= date && date <= hours.endDate)
    .map(([key, hours]) => ({ hours, updatedAt: client.getQueryState(key)?.dataUpdatedAt ?? 0 }))
    .sort((a, b) => b.updatedAt - a.updatedAt)[0];
}

/** Returns the server's totals of the week or pay period that holds `date`. */
export function useHours(query: HoursQuery) {
  const api = useApi();
  const client = useQueryClient();
  return useQuery({
    ...getPersistenceOptions(query.memberId),
    queryKey: ['hours', query.range, query.memberId ?? 'me', query.date],
    queryFn: () => api.get('/hours', { query }),
    initialData: () => findCachedHours(client, query)?.hours,
    // The copy may have been invalidated, so it is always fetched again.
    initialDataUpdatedAt: 0,
  });
}

/** Returns the server's entries of inclusive work dates, ordered by start. It is idle without a `query`. */
export function useEntries(query: WorkDatesQuery | undefined) {
  const api = useApi();
  return useQuery({
    ...getPersistenceOptions(query?.memberId),
    queryKey: ['entries', 'list', query],
    queryFn: query ? async () => (await api.get('/entries', { query })).items : skipToken,
  });
}

export function findCachedEntry(client: QueryClient, entryId: string): TimeEntry | undefined {
  return client
    .getQueriesData<TimeEntry[]>({ queryKey: ['entries', 'list'] })
    .flatMap(([, entries = []]) => entries)
    .find(({ id }) => id === entryId);
}

/** Returns the pending corrections that concern inclusive work dates. It is idle without a `query`. */
export function usePendingCorrections(query: WorkDatesQuery | undefined) {
  const api = useApi();
  return useQuery({
    ...getPersistenceOptions(query?.memberId),
    queryKey: ['requests', 'pendingCorrections', query],
    queryFn: query ? async () => (await api.get('/corrections', { query })).items : skipToken,
  });
}

export function useConfirmPeriod() {
  return useApiMutation(['hours', 'entries'], (api, body: PeriodConfirmationInput) =>
    api.post('/periods/confirm', { body }),
  );
}
