import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';

/** Returns one member's record, for a manager. */
export function useMember(id: string) {
  const api = useApi();
  return useQuery({ queryKey: ['members', 'record', id], queryFn: () => api.get('/members/{id}', { path: { id } }) });
}
