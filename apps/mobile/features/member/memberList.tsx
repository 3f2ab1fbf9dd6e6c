import type { MemberSummary } from '@arrivo/api-client';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCardSegment } from '@/components/ui/Card';
import type { ScreenList } from '@/components/ui/ScreenBody';
import { loadNextPage } from '@/lib/api/loadNextPage';
import { getText } from '@/lib/i18n';

import type { MemberListQuery } from './queries';

/** Shows progress while the next page loads, and retries a page that failed. */
export function NextPageButton({ query }: { query: MemberListQuery }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      isCompact
      label={getText('members.list.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}

/** Returns a screen's virtualized list of members, which loads the next page near its end. */
export function createMemberList(
  query: MemberListQuery,
  renderRow: (member: MemberSummary) => ReactNode,
): ScreenList<MemberSummary> {
  const items = query.data?.items ?? [];
  return {
    items,
    getKey: (member) => member.id,
    renderItem: (member, index) => (
      <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(member)}
      </ListCardSegment>
    ),
    onEndReached: () => loadNextPage(query),
    footer: <NextPageButton query={query} />,
  };
}
