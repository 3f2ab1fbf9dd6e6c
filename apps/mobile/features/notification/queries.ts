import type { NotificationReadInput } from '@arrivo/api-client';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/api/queryCache';
import { useApiMutation } from '@/lib/api/useApiMutation';

export function useInbox() {
  const api = useApi();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['notifications', 'inbox'],
    queryFn: ({ pageParam }) => api.get('/notifications', { query: { cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), unreadCount: pages[0]?.unreadCount ?? 0 }),
  });
}

/** Marks the given `ids` as read, or the whole inbox without them. */
export function useMarkRead() {
  return useApiMutation(['notifications'], (api, body: NotificationReadInput) =>
    api.post('/notifications/read', { body }),
  );
}
