import type { ReactNode } from 'react';

import { isConnectionError } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { ErrorState } from './EmptyState';
import { Notice } from './Notice';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  /** Renders the content or its EmptyState. Omit it when the screen's `list` shows the data. */
  children?: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with Retry, or content. Cached content stays visible when a refresh fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={() => query.refetch()} /> : skeleton;
  }
  return (
    <>
      {query.error ? (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message={getText(isConnectionError(query.error) ? 'ui.savedCopy.offline' : 'ui.savedCopy.failed')}
        />
      ) : null}
      {children?.(query.data)}
    </>
  );
}
