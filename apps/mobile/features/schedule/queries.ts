import type { Resource } from '@arrivo/api-client';
import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/lib/adapters/context';
import { useApi } from '@/lib/api/context';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/api/queryCache';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/time/context';
import { addDaysToDate } from '@/lib/time/dates';

import { applyScheduleEdit, type ScheduleEdit } from './scheduleDays';

const UPCOMING_DAY_COUNT = 28;
const SCHEDULE_RESOURCES: Resource[] = ['schedule', 'members', 'sites', 'me', 'shiftState', 'onsite'];

export function useSchedule(memberId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', 'days', memberId],
    queryFn: async () => (await api.get('/members/{id}/schedule', { path: { id: memberId } })).days,
  });
}

/** Applies the edit to a fresh copy of the schedule, so that it keeps what another manager changed meanwhile. */
export function useEditSchedule(memberId: string) {
  return useApiMutation(SCHEDULE_RESOURCES, async (api, edit: ScheduleEdit) => {
    const path = { id: memberId };
    const { days } = await api.get('/members/{id}/schedule', { path });
    return api.put('/members/{id}/schedule', { path, body: { days: applyScheduleEdit(days, edit) } });
  });
}

export function useCopySchedule(sourceMemberId: string) {
  return useApiMutation(SCHEDULE_RESOURCES, (api, memberIds: string[]) =>
    api.post('/members/{id}/schedule/copy', { path: { id: sourceMemberId }, body: { memberIds } }),
  );
}

/** Returns the member's own shifts from yesterday on. The key has no date, so the cache also opens offline on a later day. */
export function useUpcomingShifts() {
  const api = useApi();
  const { clock } = useAdapters();
  const formatter = useFormatter();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['schedule', 'upcoming'],
    queryFn: async () => {
      const today = formatter.getDate(clock.now());
      const query = { from: addDaysToDate(today, -1), to: addDaysToDate(today, UPCOMING_DAY_COUNT - 1) };
      return (await api.get('/shifts', { query })).items;
    },
  });
}
