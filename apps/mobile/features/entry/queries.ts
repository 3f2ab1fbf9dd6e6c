import type { EntryInput, EntryUpdate, EntryVoidInput, Resource } from '@arrivo/api-client';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';
import { useApiMutation } from '@/lib/api/useApiMutation';

/** What a change to an entry or a correction can affect. */
export const ENTRY_RESOURCES: Resource[] = ['entries', 'hours', 'shiftState', 'requests', 'payroll', 'onsite'];

export function useEntryDetail(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['entries', 'detail', id],
    queryFn: () => api.get('/entries/{id}', { path: { id } }),
    refetchOnMount: 'always',
  });
}

export function useCreateEntry() {
  return useApiMutation(ENTRY_RESOURCES, (api, body: EntryInput) => api.post('/entries', { body }));
}

export function useUpdateEntry(id: string) {
  return useApiMutation(ENTRY_RESOURCES, (api, body: EntryUpdate) => api.put('/entries/{id}', { path: { id }, body }));
}

export function useVoidEntry(id: string) {
  return useApiMutation(ENTRY_RESOURCES, (api, body: EntryVoidInput) =>
    api.post('/entries/{id}/void', { path: { id }, body }),
  );
}

export function useAcknowledgeEntry(id: string) {
  return useApiMutation(ENTRY_RESOURCES, (api) => api.post('/entries/{id}/acknowledgement', { path: { id } }));
}
