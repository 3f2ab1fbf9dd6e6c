import '../global.css';

import { ExpoRoot } from 'expo-router';

import type { Adapters } from '@/lib/adapters';

import type { Services } from './createServices';
import { ServicesProvider } from './ServicesProvider';

export function AppRoot({ adapters, services }: { adapters: Adapters; services: Services }) {
  return (
    <ServicesProvider adapters={adapters} services={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesProvider>
  );
}
