import type { DecisionInput, RequestKind, RequestScope, Resource } from '@arrivo/api-client';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/api/queryCache';
import { useApiMutation } from '@/lib/api/useApiMutation';

/** Everything that the outcome of a request of some kind can change. */
const OUTCOME_RESOURCES: Resource[] = [
  'requests',
  'entries',
  'hours',
  'payroll',
  'schedule',
  'shiftState',
  'sites',
  'members',
  'me',
];

/** Returns the loaded pages as one list. The member's own requests also open offline. */
export function useRequests(scope: RequestScope, kind?: RequestKind) {
  const api = useApi();
  return useInfiniteQuery({
    ...(scope === 'mine' && PERSISTED_QUERY_OPTIONS),
    queryKey: ['requests', 'list', scope, kind ?? 'all'],
    queryFn: ({ pageParam }) => api.get('/requests', { query: { scope, kind, cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Returns the member's own pending requests and coming time off, however old they are. */
export function useActiveRequests(isEnabled: boolean) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['requests', 'active'],
    queryFn: async () => (await api.get('/requests/active')).items,
    enabled: isEnabled,
  });
}

export function useDecideRequest(id: string) {
  return useApiMutation(OUTCOME_RESOURCES, (api, body: DecisionInput) =>
    api.post('/requests/{id}/decision', { path: { id }, body }),
  );
}

export function useWithdrawRequest(id: string) {
  return useApiMutation(OUTCOME_RESOURCES, (api) => api.post('/requests/{id}/withdrawal', { path: { id } }));
}
