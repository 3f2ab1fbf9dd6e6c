import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';

/** Returns the organization's sites, archived ones included, for a manager, and the assigned sites for staff. */
export function useSites() {
  const api = useApi();
  return useQuery({ queryKey: ['sites', 'list'], queryFn: async () => (await api.get('/sites')).items });
}
