import type { PendingRequestCounts, RequestKind } from '@arrivo/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useRequests } from '@/features/request/queries';
import { createRequestList, type RequestSection } from '@/features/request/requestSections';
import { loadNextPage } from '@/lib/api/loadNextPage';
import { getText } from '@/lib/i18n';
import { useToday } from '@/lib/time/useToday';

import { ApprovalCard } from './ApprovalCard';
import { DecidedRequestCard } from './DecidedRequestCard';
import { usePendingApprovalCount, usePendingCounts } from './usePendingApprovalCount';

const KINDS: RequestKind[] = ['correction', 'timeOff', 'site'];

/** Returns the URL's kind, or the first kind that had requests when the screen opened. A decision never switches it. */
function useSelectedKind(counts: PendingRequestCounts | undefined): RequestKind {
  const params = useLocalSearchParams<{ kind?: string }>();
  const [initialKind, setInitialKind] = useState<RequestKind>();
  if (counts && !initialKind) setInitialKind(KINDS.find((kind) => counts[kind] > 0) ?? 'correction');
  return KINDS.find((kind) => kind === params.kind) ?? initialKind ?? 'correction';
}

export function ApprovalsScreen() {
  const counts = usePendingCounts();
  const totalCount = usePendingApprovalCount();
  const kind = useSelectedKind(counts.data);
  const pending = useRequests('pending', kind);
  const decided = useRequests('decided', kind);
  const today = useToday();

  const sections: RequestSection[] = [
    {
      id: 'pending',
      requests: pending.data ?? [],
      renderCard: (request) => <ApprovalCard request={request} today={today} />,
    },
    {
      id: 'decided',
      title: getText('approvals.recentDecisions'),
      requests: pending.data && !pending.hasNextPage ? (decided.data ?? []) : [],
      renderCard: (request) => <DecidedRequestCard request={request} today={today} />,
    },
  ];
  const options = KINDS.map((value) => ({
    value,
    label: `${getText(`approvals.kinds.${value}`)} ${counts.data?.[value] || ''}`.trim(),
  }));
  const subtitle =
    totalCount > 0 ? getText('approvals.waiting', { count: totalCount }) : getText('approvals.nothingWaiting');

  return (
    <TabScreen
      accent="manager"
      title={getText('ui.tabs.approvals')}
      subtitle={counts.data ? subtitle : getText('approvals.subtitle')}
      actions={
        <IconButton
          icon="calendar-outline"
          label={getText('approvals.upcoming.title')}
          onPress={() => router.push('/upcoming-time-off')}
        />
      }
      headerContent={
        <SegmentedControl options={options} value={kind} onChange={(value) => router.setParams({ kind: value })} />
      }
      list={createRequestList(sections, () => loadNextPage(pending.hasNextPage ? pending : decided))}
      onRefresh={() => Promise.all([counts.refetch(), pending.refetch(), decided.refetch()])}
    >
      <QueryView query={pending} skeleton={<CardsSkeleton />}>
        {({ length }) =>
          length === 0 && (
            <EmptyState
              icon="checkmark-done"
              title={getText('approvals.empty.title')}
              message={getText(`approvals.empty.${kind}`)}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
