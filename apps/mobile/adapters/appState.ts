import { AppState } from 'react-native';

import type { AppStateAdapter } from '@/lib/adapters';

/** iOS is `inactive` under a permission prompt, so the answer to one arrives as a return to the foreground. */
export const appState: AppStateAdapter = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};

export function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (appState.isForeground()) return resolve();
    const unsubscribe = appState.subscribe((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}
