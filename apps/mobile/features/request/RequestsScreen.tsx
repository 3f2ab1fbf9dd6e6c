import type { AnyRequest } from '@arrivo/api-client';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { InboxButton } from '@/features/notification/InboxButton';
import { getText } from '@/lib/i18n';
import { useToday } from '@/lib/time/useToday';

import { NewRequestButtons } from './NewRequestButtons';
import { OwnRequestCard } from './OwnRequestCard';
import { createRequestList } from './requestSections';
import { useOwnRequests } from './useOwnRequests';

const SECTION_IDS = ['pending', 'upcoming', 'history'] as const;

export function RequestsScreen() {
  const today = useToday();
  const query = useOwnRequests(today);
  const pendingCount = query.data?.pending.length ?? 0;
  const sections = SECTION_IDS.map((id) => ({
    id,
    title: getText(`requests.sections.${id}`),
    requests: query.data?.[id] ?? [],
    renderCard: (request: AnyRequest) => <OwnRequestCard request={request} today={today} />,
  }));

  return (
    <TabScreen
      title={getText('requests.title')}
      subtitle={
        pendingCount > 0 ? getText('requests.pendingCount', { count: pendingCount }) : getText('requests.subtitle')
      }
      actions={<InboxButton />}
      headerContent={<NewRequestButtons />}
      list={createRequestList(sections, query.loadNextPage)}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {() =>
          sections.every(({ requests }) => requests.length === 0) && (
            <EmptyState
              icon="paper-plane-outline"
              title={getText('requests.empty.title')}
              message={getText('requests.empty.message')}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
