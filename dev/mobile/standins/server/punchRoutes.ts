import type { InMemoryServer } from './InMemoryServer';

export function addPunchRoutes(_server: InMemoryServer) {
  return {};
}
