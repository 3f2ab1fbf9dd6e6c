import { createApiClient } from '@arrivo/api-client';

import { createSessionService } from '@/features/session/sessionService';
import type { ServiceAdapters } from '@/lib/adapters';
import { createQueryCache } from '@/lib/api/queryCache';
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
    onUnauthenticated: (token) => void session.handleUnauthenticated(token).catch(adapters.crashReporter.recordError),
  });
  const queryCache = createQueryCache(adapters.storage);
  session.addListener({ onStart: queryCache.clear, onEnd: queryCache.clear });

  return { api, queryCache, session };
}
