import type { Resource, TimeOffInput, TimeOffShorteningInput } from '@arrivo/api-client';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';
import { useApiMutation } from '@/lib/api/useApiMutation';

import type { TimeOffDates } from './timeOff';

const RESOURCES_OF_APPROVED_DATES: Resource[] = ['requests', 'shiftState', 'schedule', 'hours', 'onsite', 'payroll'];

export function useOwnShifts({ startDate: from, endDate: to }: TimeOffDates) {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', 'timeOffPreview', from, to],
    queryFn: async () => (await api.get('/shifts', { query: { from, to } })).items,
  });
}

export function useCreateTimeOff() {
  return useApiMutation(['requests'], (api, body: TimeOffInput) => api.post('/time-off', { body }));
}

export function useShortenTimeOff(id: string) {
  return useApiMutation(RESOURCES_OF_APPROVED_DATES, (api, body: TimeOffShorteningInput) =>
    api.patch('/time-off/{id}', { path: { id }, body }),
  );
}

export function useCancelTimeOff(id: string) {
  return useApiMutation(RESOURCES_OF_APPROVED_DATES, (api, note: string) =>
    api.post('/time-off/{id}/cancellation', { path: { id }, body: { note } }),
  );
}
