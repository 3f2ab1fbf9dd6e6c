import type { AnyRequest } from '@arrivo/api-client';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { InboxButton } from '@/features/notification/InboxButton';
import { loadNextPage } from '@/lib/api/loadNextPage';
import { getText } from '@/lib/i18n';
import { useToday } from '@/lib/time/useToday';

import { NewRequestButtons } from './NewRequestButtons';
import { OwnRequestCard } from './OwnRequestCard';
import { useRequests } from './queries';
import { createRequestList } from './requestSections';

const SECTION_IDS = ['pending', 'upcoming', 'history'] as const;

function findSectionId(request: AnyRequest, today: string): (typeof SECTION_IDS)[number] {
  if (request.state === 'pending') return 'pending';
  return request.kind === 'timeOff' && request.state === 'approved' && request.endDate >= today
    ? 'upcoming'
    : 'history';
}

export function RequestsScreen() {
  const query = useRequests('mine');
  const today = useToday();
  const requests = query.data ?? [];
  const pendingCount = requests.filter((request) => request.state === 'pending').length;
  const sections = SECTION_IDS.map((id) => ({
    id,
    title: getText(`requests.sections.${id}`),
    requests: requests.filter((request) => findSectionId(request, today) === id),
    renderCard: (request: AnyRequest) => <OwnRequestCard request={request} today={today} />,
  }));

  return (
    <TabScreen
      title={getText('ui.tabs.requests')}
      subtitle={
        pendingCount > 0 ? getText('requests.pendingCount', { count: pendingCount }) : getText('requests.subtitle')
      }
      actions={<InboxButton />}
      headerContent={<NewRequestButtons />}
      list={createRequestList(sections, () => loadNextPage(query))}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {({ length }) =>
          length === 0 && (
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
