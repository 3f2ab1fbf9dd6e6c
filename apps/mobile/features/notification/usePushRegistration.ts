import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/lib/adapters/context';
import { useApi } from '@/lib/api/context';

/** Sends the phone's push token to the server. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications } = useAdapters();

  // As a query, a failed registration runs again when the phone reconnects. Nothing depends on its success.
  useQuery({
    queryKey: ['me', 'pushToken'],
    staleTime: 'static',
    queryFn: async () => {
      const body = await notifications.getPushToken();
      if (body) await api.put('/me/device-token', { body });
      return { isRegistered: body !== undefined };
    },
  });
}
