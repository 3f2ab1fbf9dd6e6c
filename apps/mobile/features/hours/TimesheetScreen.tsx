import type { Hours } from '@arrivo/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { ColoredHeader } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { openEntryEditor } from '@/features/entry/navigation';
import { useMember } from '@/features/member/useMember';
import { getText } from '@/lib/i18n';
import { formatDate } from '@/lib/time/formatter';

import { ConfirmedNotice } from './ConfirmedNotice';
import { DayList } from './DayList';
import { describeRange, RangeOverview, RangeStepper } from './RangeControls';
import { useRangeSelection } from './useRangeSelection';
import { useTimesheet } from './useTimesheet';

/** A member's hours as their manager sees them. */
export function TimesheetScreen() {
  const { id: memberId } = useLocalSearchParams<{ id: string }>();
  const member = useMember(memberId).data;
  const selection = useRangeSelection('period');
  const query = useTimesheet({ range: selection.range, date: selection.date, memberId });
  const addEntry = (date: string) => openEntryEditor({ memberId, date });

  return (
    <DetailScreen
      accent="manager"
      title={member?.displayName ?? getText('hours.timesheet.title')}
      onRefresh={query.refetch}
      top={
        <ColoredHeader>
          <View className="flex-row flex-wrap items-center gap-2.5">
            <View className="grow basis-32">
              <Text variant="heading">{getText('hours.timesheet.title')}</Text>
              <Text variant="secondary">{describeRange(selection, query.bounds)}</Text>
            </View>
            <RangeStepper selection={selection} bounds={query.bounds} />
          </View>
          <RangeOverview selection={selection} query={query} />
        </ColoredHeader>
      }
      footer={
        <Button
          icon="add"
          label={getText('hours.timesheet.addEntry')}
          onPress={() => addEntry(selection.date < selection.today ? selection.date : selection.today)}
        />
      }
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {({ hours, days }) => (
          <>
            {selection.range === 'period' && <ConfirmationStatus hours={hours} />}
            {hours.isClosed && <Notice icon="lock-closed" message={getText('hours.confirm.closed')} />}
            <DayList
              days={days}
              joinedAt={member?.createdAt}
              onAddShift={addEntry}
              onOpenRequests={() => router.dismissTo('/approvals?kind=correction')}
              emptyState={
                <EmptyState
                  icon="time-outline"
                  title={getText('hours.empty.title')}
                  message={getText('hours.empty.member')}
                />
              }
            />
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}

function ConfirmationStatus({ hours }: { hours: Hours }) {
  const { confirmation, confirmBlockReason = 'none', confirmBlockDate = hours.endDate } = hours;
  if (confirmation) return <ConfirmedNotice confirmation={confirmation} />;
  return (
    <Notice
      tone={confirmBlockReason === 'period_not_ended' ? 'neutral' : 'warning'}
      icon="hourglass"
      title={getText('hours.timesheet.notConfirmed')}
      message={getText(`hours.timesheet.notConfirmedReasons.${confirmBlockReason}`, {
        date: formatDate(confirmBlockDate, 'short'),
      })}
    />
  );
}
