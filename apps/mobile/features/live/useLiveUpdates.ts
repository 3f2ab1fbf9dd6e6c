import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useSessionService } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';
import { invalidateResources } from '@/lib/api/queryCache';

import { startLiveConnection } from './liveConnection';
import { createRefetchScheduler } from './refetchScheduler';

const useLiveStatus = create(() => ({ isLive: false }));

/** Refetches the resources that the server reports as changed, while the app is in the foreground. */
export function useLiveUpdates(): void {
  const adapters = useAdapters();
  const { getToken } = useSessionService();
  const queryClient = useQueryClient();

  useEffect(() => {
    const scheduler = createRefetchScheduler(adapters.clock, (resource) =>
      invalidateResources(queryClient, [resource]),
    );
    const stopConnection = startLiveConnection({
      adapters,
      getToken,
      onChange: (resources) => resources.forEach(scheduler.scheduleRefetch),
      onStatusChange: (isLive) => useLiveStatus.setState({ isLive }),
    });
    return () => {
      stopConnection();
      scheduler.cancelPending();
    };
  }, [adapters, getToken, queryClient]);
}

/** Reports whether changes are arriving from the server as they happen. */
export function useIsLive(): boolean {
  return useLiveStatus(({ isLive }) => isLive);
}
