import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useRequests } from '@/features/request/queries';
import { createRequestList, type RequestSection } from '@/features/request/requestSections';
import { loadNextPage } from '@/lib/api/loadNextPage';
import { getText } from '@/lib/i18n';
import { useToday } from '@/lib/time/useToday';

import { DecidedRequestCard } from './DecidedRequestCard';

/** The organization's approved time off that has not ended. */
export function UpcomingTimeOffScreen() {
  const query = useRequests('upcoming');
  const today = useToday();
  const sections = (['current', 'later'] as const).map((id): RequestSection => ({
    id,
    title: getText(`approvals.upcoming.${id}`),
    requests: (query.data ?? []).filter(
      (request) => request.kind === 'timeOff' && (request.startDate <= today ? 'current' : 'later') === id,
    ),
    renderCard: (request) => <DecidedRequestCard request={request} today={today} />,
  }));

  return (
    <DetailScreen
      accent="manager"
      title={getText('approvals.upcoming.title')}
      list={createRequestList(sections, () => loadNextPage(query))}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {({ length }) =>
          length === 0 && (
            <EmptyState
              icon="calendar-outline"
              title={getText('approvals.upcoming.emptyTitle')}
              message={getText('approvals.upcoming.emptyMessage')}
            />
          )
        }
      </QueryView>
    </DetailScreen>
  );
}
