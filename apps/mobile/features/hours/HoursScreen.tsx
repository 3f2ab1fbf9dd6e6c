import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { openCorrectionForm } from '@/features/entry/navigation';
import { useMe } from '@/features/session/context';
import { invalidateResources } from '@/lib/api/queryCache';
import { getText } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme/useTheme';

import { ConfirmFooter } from './ConfirmFooter';
import { ConfirmPrompt } from './ConfirmPrompt';
import { DayList } from './DayList';
import { describeRange, RangeOverview, RangeStepper } from './RangeControls';
import { useRangeSelection, type RangeSelection } from './useRangeSelection';
import { useTimesheet, type Timesheet } from './useTimesheet';

export function HoursScreen() {
  const queryClient = useQueryClient();
  const selection = useRangeSelection('week');
  const query = useTimesheet({ range: selection.range, date: selection.date });
  const confirmation = selection.range === 'period' && query.data && <ConfirmFooter timesheet={query.data} />;
  // With large text a fixed footer would cover almost half of a small screen.
  const isFooterFixed = !useIsLargeText();

  return (
    <TabScreen
      accent="hours"
      title={getText('hours.title')}
      subtitle={describeRange(selection, query.bounds)}
      actions={<RangeStepper selection={selection} bounds={query.bounds} />}
      headerContent={<RangeOverview selection={selection} query={query} />}
      footer={isFooterFixed && confirmation}
      onRefresh={() => invalidateResources(queryClient, ['shiftState', 'hours', 'entries', 'requests'])}
    >
      {!isFooterFixed && confirmation}
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(timesheet) => <OwnDays timesheet={timesheet} selection={selection} />}
      </QueryView>
    </TabScreen>
  );
}

function OwnDays({ timesheet: { hours, days }, selection }: { timesheet: Timesheet; selection: RangeSelection }) {
  const { range, today } = selection;
  const { member } = useMe();
  const hasStarted = hours.startDate <= today;
  const addAction = {
    icon: 'add',
    label: getText('hours.addMissingShift'),
    onPress: () => openCorrectionForm({ date: hours.endDate < today ? hours.endDate : today }),
  } as const;

  return (
    <>
      {hasStarted && today <= hours.endDate && <ConfirmPrompt range={range} today={today} />}
      {hours.isClosed && <Notice icon="lock-closed" message={getText('hours.confirm.closed')} />}
      <DayList
        days={days}
        joinedAt={member.createdAt}
        onAddShift={(date) => openCorrectionForm({ date })}
        onOpenRequests={() => router.navigate('/requests')}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={getText('hours.empty.title')}
            message={getText(hasStarted ? 'hours.empty.own' : 'hours.empty.future')}
            action={hasStarted ? addAction : undefined}
          />
        }
      >
        <Button {...addAction} variant="text" />
      </DayList>
    </>
  );
}
