import { ListCardSegment } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { loadNextPage } from '@/lib/api/loadNextPage';
import { getText } from '@/lib/i18n';

import { NotificationRow } from './NotificationRow';
import { useInbox, useMarkRead } from './queries';

export function InboxScreen() {
  const query = useInbox();
  const marking = useMarkRead();
  const { items = [], unreadCount = 0 } = query.data ?? {};

  return (
    <DetailScreen
      title={getText('inbox.title')}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            label={getText('inbox.markAllRead')}
            onPress={() => marking.mutateAsync({})}
          />
        )
      }
      list={{
        items,
        getKey: (item) => item.id,
        renderItem: (item, index) => (
          <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <NotificationRow notification={item} />
          </ListCardSegment>
        ),
        onEndReached: () => loadNextPage(query),
      }}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {() =>
          items.length === 0 && (
            <EmptyState
              icon="notifications-outline"
              title={getText('inbox.empty.title')}
              message={getText('inbox.empty.message')}
            />
          )
        }
      </QueryView>
    </DetailScreen>
  );
}
