import { createApiClient } from '@arrivo/api-client';

import { createClockService } from '@/features/clock/clockService';
import { createSessionService } from '@/features/session/sessionService';
import type { ServiceAdapters } from '@/lib/adapters';
import { createQueryCache, invalidateResources } from '@/lib/api/queryCache';
import { getLanguage, selectLanguage } from '@/lib/i18n';

export type Services = ReturnType<typeof createServices>;

/** Creates everything that runs without a view, and defines the OS task handlers synchronously. */
export function createServices(adapters: ServiceAdapters) {
  selectLanguage(adapters.device.languageTags);
  const session = createSessionService(adapters);
  const api = createApiClient({
    ...adapters.api,
    language: getLanguage(),
    getToken: session.getToken,
    onUnauthenticated: (token) => session.handleUnauthenticated(token).catch(adapters.crashReporter.recordError),
  });
  const queryCache = createQueryCache(adapters.storage);
  session.addListener({ onStart: queryCache.clear, onEnd: queryCache.clear });
  const clock = createClockService({
    adapters,
    api,
    session,
    onEntriesChanged: () => void invalidateResources(queryCache.client, ['entries', 'hours']),
  });

  return { api, clock, queryCache, session };
}
