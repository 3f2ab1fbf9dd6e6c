import type { Resource } from '@arrivo/api-client';

import type { ClockAdapter } from '@/lib/adapters';
import { SECOND_MS } from '@/lib/time/units';

export const REFETCH_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Runs one refetch of a resource at a time, with an interval after each. Changes that arrive meanwhile cause one more.
 * Invalidating at every change would cancel the running request, and during a shift change a list would never load.
 */
export function createRefetchScheduler(clock: ClockAdapter, refetch: (resource: Resource) => Promise<unknown>) {
  const busyResources = new Set<Resource>();
  const pendingResources = new Set<Resource>();

  function scheduleRefetch(resource: Resource): void {
    if (busyResources.has(resource)) {
      pendingResources.add(resource);
      return;
    }
    busyResources.add(resource);
    const startInterval = () => clock.setTimer(() => releaseResource(resource), REFETCH_INTERVAL_MS);
    // A query shows its own error, so a failure only ends the refetch.
    refetch(resource).then(startInterval, startInterval);
  }

  function releaseResource(resource: Resource): void {
    busyResources.delete(resource);
    if (pendingResources.delete(resource)) scheduleRefetch(resource);
  }

  return { scheduleRefetch, cancelPending: () => pendingResources.clear() };
}
