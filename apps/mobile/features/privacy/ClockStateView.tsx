import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/EmptyState';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useClockLoadStatus, useClockService } from '@/features/clock/hooks';

/** Shows `children` once the clock's stored state has been read. Before that, an empty log would be a false claim. */
export function ClockStateView({ children }: { children: ReactNode }) {
  const clock = useClockService();
  const loadStatus = useClockLoadStatus();
  if (loadStatus === 'failed') return <ErrorState error={undefined} onRetry={clock.retryLoad} />;
  return loadStatus === 'ready' ? children : <RowsSkeleton />;
}
