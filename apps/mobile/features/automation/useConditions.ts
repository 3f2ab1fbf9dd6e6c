import { useAssignedSites, usePermissions, useShiftWindows, useSyncStatus } from '@/features/clock/hooks';
import { useIsManager } from '@/features/session/context';
import { useNow } from '@/lib/time/useNow';

import { listConditions, type Condition } from './conditions';

/** Returns undefined until the permissions have been read and the sites and shifts have been fetched once. */
export function useConditions(): Condition[] | undefined {
  const permissions = usePermissions();
  const now = useNow();
  const setup = {
    hasSite: useAssignedSites().length > 0,
    hasShift: useShiftWindows().some((window) => now < window.end),
    isManager: useIsManager(),
  };
  const hasSynced = useSyncStatus().lastSyncAt !== undefined;
  return permissions && hasSynced ? listConditions(permissions, setup) : undefined;
}
