import type { ApiClient, Hours, HoursRange, PeriodConfirmationInput, TimeEntry } from '@arrivo/api-client';
import { queryOptions, skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/api/queryCache';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { DAY_MS } from '@/lib/time/units';

import type { EntryList, WorkDates } from './entryCopies';

export interface HoursQuery {
  range: HoursRange;
  date: string;
  /** Omit it for the signed-in member. */
  memberId?: string;
}

interface WorkDatesQuery extends WorkDates {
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

function getHoursOptions(api: ApiClient, query: HoursQuery) {
  return queryOptions({
    ...getPersistenceOptions(query.memberId),
    queryKey: ['hours', query.range, query.memberId ?? 'me', query.date],
    queryFn: () => api.get('/hours', { query }),
  });
}

function getEntriesOptions(api: ApiClient, query: WorkDatesQuery | undefined) {
  return queryOptions({
    ...getPersistenceOptions(query?.memberId),
    queryKey: ['entries', 'list', query],
    queryFn: query ? async () => (await api.get('/entries', { query })).items : skipToken,
  });
}

/** Returns the server's totals of the week or pay period that holds `date`. */
export function useHours(query: HoursQuery) {
  const client = useQueryClient();
  return useQuery({
    ...getHoursOptions(useApi(), query),
    initialData: () => findCachedHours(client, query)?.hours,
    // The copy may have been invalidated, so it is always fetched again.
    initialDataUpdatedAt: 0,
  });
}

/** Returns the server's entries of inclusive work dates, ordered by start. It is idle without a `query`. */
export function useEntries(query: WorkDatesQuery | undefined) {
  return useQuery(getEntriesOptions(useApi(), query));
}

/** Fetches the member's own range that holds `date`, unless a recent copy is saved, and returns its totals. */
export async function prefetchRange(client: QueryClient, api: ApiClient, query: HoursQuery): Promise<Hours> {
  const hours = await client.fetchQuery({ ...getHoursOptions(api, query), staleTime: DAY_MS });
  const workDates = { from: hours.startDate, to: hours.endDate };
  await client.prefetchQuery({ ...getEntriesOptions(api, workDates), staleTime: DAY_MS });
  return hours;
}

/** Returns every cached list of the signed-in member's entries. */
export function listOwnEntryLists(client: QueryClient): EntryList[] {
  return client.getQueriesData<TimeEntry[]>({ queryKey: ['entries', 'list'] }).flatMap(([key, entries]) => {
    const query = key[2] as WorkDatesQuery | undefined;
    if (!query || !entries || query.memberId) return [];
    return { from: query.from, to: query.to, entries, updatedAt: client.getQueryState(key)?.dataUpdatedAt ?? 0 };
  });
}

/** Returns the newest version of an entry in any cached list. */
export function findCachedEntry(client: QueryClient, entryId: string): TimeEntry | undefined {
  return client
    .getQueriesData<TimeEntry[]>({ queryKey: ['entries', 'list'] })
    .flatMap(([, entries = []]) => entries.filter(({ id }) => id === entryId))
    .sort((a, b) => b.version - a.version)[0];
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
