import { ApiError, type Resource } from '@arrivo/api-client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { removeOldestQuery, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { StorageAdapter } from '../adapters';
import { DAY_MS } from '../time/units';

declare module '@tanstack/react-query' {
  interface Register {
    /** A key starts with its resource, which is how mutations and live updates invalidate it. */
    queryKey: readonly [Resource, ...unknown[]];
    /** A persisted query opens offline. Only the member's own, bounded data is persisted. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** Increase this when a persisted response changes shape. The cache is then discarded and fetched again. */
const CACHE_FORMAT_VERSION = '1';
/** Below the 24.8 days at which a JavaScript timer overflows. */
const CACHE_LIFETIME_MS = 21 * DAY_MS;

export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: CACHE_LIFETIME_MS } as const;

export interface QueryCache {
  client: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  clear(): Promise<void>;
}

export function createQueryCache(storage: StorageAdapter): QueryCache {
  const client = new QueryClient({
    defaultOptions: {
      // With the default networkMode an offline request would wait behind its skeleton instead of failing.
      queries: { networkMode: 'always', refetchOnReconnect: true, staleTime: 15_000, retry: shouldRetryQuery },
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({ storage, key: 'queryCache', retry: removeOldestQuery });
  return {
    client,
    persistOptions: {
      persister,
      buster: CACHE_FORMAT_VERSION,
      maxAge: CACHE_LIFETIME_MS,
      hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } } },
      dehydrateOptions: {
        // The default skips a query whose last refetch failed, which would drop its data while offline.
        shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    },
    async clear() {
      client.clear();
      await persister.removeClient();
    },
  };
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.kind === 'http' && error.isRetryable;
}

/** Marks the resources stale, and resolves when their visible queries have been fetched again. */
export async function invalidateResources(client: QueryClient, resources: readonly Resource[]): Promise<void> {
  const predicate = ({ queryKey }: Query) => resources.some((resource) => resource === queryKey[0]);
  // invalidateQueries does not restart a query's first fetch, whose answer may predate the change.
  await client.cancelQueries({ predicate: (query) => predicate(query) && query.state.data === undefined });
  await client.invalidateQueries({ predicate });
}
