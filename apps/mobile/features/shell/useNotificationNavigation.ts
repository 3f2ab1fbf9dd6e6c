import { router } from 'expo-router';
import { useEffect } from 'react';

import { useClockService, usePendingRoute } from '@/features/clock/hooks';
import { useAdapters } from '@/lib/adapters/context';

/** Opens the route that a notification tap asked for. The tap may have come before the router was mounted. */
export function useNotificationNavigation(): void {
  const { crashReporter } = useAdapters();
  const clock = useClockService();
  const route = usePendingRoute();

  useEffect(() => {
    if (route === undefined) return;
    if (route === '/' && router.canDismiss()) router.dismissTo(route);
    else router.navigate(route);
    clock.clearPendingRoute().catch(crashReporter.recordError);
  }, [clock, crashReporter, route]);
}
