import { useQuery } from '@tanstack/react-query';

import { useIsManager } from '@/features/session/context';
import { useApi } from '@/lib/api/context';

/** Returns the number of requests of each kind that the member can decide. It never fetches for staff. */
export function usePendingCounts() {
  const api = useApi();
  return useQuery({
    queryKey: ['requests', 'pendingCounts'],
    queryFn: () => api.get('/requests/pending-counts'),
    enabled: useIsManager(),
  });
}

/** Returns the number of requests that the member can decide. It is 0 for staff. */
export function usePendingApprovalCount(): number {
  const counts = usePendingCounts().data;
  return counts ? counts.correction + counts.timeOff + counts.site : 0;
}
