import type { ReactNode } from 'react';

import { isConnectionError } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';
import { useIsOnline } from '@/lib/useIsOnline';

import { ErrorState } from './EmptyState';
import { Notice } from './Notice';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  /** Renders the content or its EmptyState. Omit it when the screen's `list` shows the data. */
  children?: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with Retry, or content. Cached content has a notice while offline or after a failed refresh. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const isOffline = !useIsOnline() || isConnectionError(query.error);
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={() => query.refetch()} /> : skeleton;
  }
  return (
    <>
      {isOffline || query.error ? (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message={getText(isOffline ? 'ui.savedCopy.offline' : 'ui.savedCopy.failed')}
        />
      ) : null}
      {children?.(query.data)}
    </>
  );
}
