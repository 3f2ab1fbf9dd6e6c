import { useState, useSyncExternalStore, type ReactNode } from 'react';

import type { AppStateAdapter } from '@/lib/adapters';

/**
 * Renders `children` from the first time that the app is in the foreground. iOS mounts the views in a background
 * launch too, where their requests would tell the server when the phone passed a site.
 */
export function ForegroundGate({ appState, children }: { appState: AppStateAdapter; children: ReactNode }) {
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  const [hasBeenInForeground, setHasBeenInForeground] = useState(isForeground);
  if (isForeground && !hasBeenInForeground) setHasBeenInForeground(true);
  return hasBeenInForeground ? children : null;
}
