import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ClockServiceContext } from '@/features/clock/hooks';
import { ShiftStateRefresher } from '@/features/clock/ShiftStateRefresher';
import { SessionServiceContext } from '@/features/session/context';
import type { Adapters } from '@/lib/adapters';
import { AdaptersContext } from '@/lib/adapters/context';
import { ApiContext } from '@/lib/api/context';

import type { Services } from './createServices';

interface ServicesProviderProps {
  adapters: Adapters;
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ adapters, services, children }: ServicesProviderProps) {
  useEffect(() => adapters.appState.subscribe((isForeground) => focusManager.setFocused(isForeground)), [adapters]);
  useEffect(() => {
    onlineManager.setOnline(adapters.network.isOnline());
    return adapters.network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [adapters]);
  const isSignedIn = useStore(services.session.store, ({ status }) => status === 'signedIn');

  return (
    <AdaptersContext value={adapters}>
      <ApiContext value={services.api}>
        <SessionServiceContext value={services.session}>
          <ClockServiceContext value={services.clock}>
            <PersistQueryClientProvider
              client={services.queryCache.client}
              persistOptions={services.queryCache.persistOptions}
            >
              {isSignedIn && <ShiftStateRefresher />}
              {children}
            </PersistQueryClientProvider>
          </ClockServiceContext>
        </SessionServiceContext>
      </ApiContext>
    </AdaptersContext>
  );
}
