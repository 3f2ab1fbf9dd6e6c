import { useQuery } from '@tanstack/react-query';

import { useClockService } from './hooks';

/** Syncs the clock whenever a mutation or a live update invalidates the `shiftState` resource. */
export function ShiftStateRefresher() {
  const { syncNow } = useClockService();
  // The clock syncs by itself at launch, on foreground and on reconnect, so only an invalidation makes this stale.
  useQuery({ queryKey: ['shiftState'], queryFn: syncNow, initialData: true, staleTime: Infinity });
  return null;
}
