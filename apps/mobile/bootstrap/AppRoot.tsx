import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from '@/lib/adapters';

import type { Services } from './createServices';
import { ForegroundGate } from './ForegroundGate';
import { RedactingBoundary } from './RedactingBoundary';
import { ServicesProvider } from './ServicesProvider';

// RootLayout hides the splash screen once the session and the fonts are loaded.
void preventAutoHideAsync();

export function AppRoot({ adapters, services }: { adapters: Adapters; services: Services }) {
  return (
    <RedactingBoundary>
      <ForegroundGate appState={adapters.appState}>
        <ServicesProvider adapters={adapters} services={services}>
          <ExpoRoot context={require.context('../app')} />
        </ServicesProvider>
      </ForegroundGate>
    </RedactingBoundary>
  );
}
