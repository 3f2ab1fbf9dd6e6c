import { useSyncExternalStore } from 'react';

import { useAdapters } from './adapters/context';

export function useIsOnline(): boolean {
  const { network } = useAdapters();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
