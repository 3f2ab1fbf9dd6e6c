import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from '../adapters/context';
import { MINUTE_MS } from './units';

/** Returns the time truncated to `intervalMs`, and renders the calling component again whenever that changes. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const { appState, clock } = useAdapters();

  const subscribe = useCallback(
    (notify: () => void) => {
      let cancelTimer = scheduleTick();
      function scheduleTick(): () => void {
        return clock.setTimer(handleTick, intervalMs - (clock.now() % intervalMs));
      }
      function handleTick() {
        cancelTimer();
        cancelTimer = scheduleTick();
        notify();
      }
      // Timers are frozen in the background.
      const unsubscribe = appState.subscribe(handleTick);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [appState, clock, intervalMs],
  );

  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / intervalMs) * intervalMs);
}
