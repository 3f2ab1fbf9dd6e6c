import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '@/lib/adapters';

export function createNetworkAdapter(): NetworkAdapter {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The reachability check would poll a Google address, and says nothing about the organization's own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // isConnected is null while unknown. The library also reports changes of signal strength and network type.
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    for (const listener of [...listeners]) listener(isOnline);
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
