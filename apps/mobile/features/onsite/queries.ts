import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/lib/api/context';
import { MINUTE_MS } from '@/lib/time/units';

export function useOnSite() {
  const api = useApi();
  return useQuery({
    queryKey: ['onsite'],
    queryFn: ({ signal }) => api.get('/onsite', { signal }),
    // A shift starts and an exit becomes final with no write, so no live update announces either.
    refetchInterval: MINUTE_MS,
    // A tab stays mounted behind the others, where it would download the report at every punch.
    subscribed: useIsFocused(),
  });
}
