import { useQueryClient } from '@tanstack/react-query';

import { EmptyState } from '@/components/ui/EmptyState';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { AutomationStatusCard } from '@/features/automation/AutomationStatusCard';
import { useClockLoadStatus, useClockService, useShift } from '@/features/clock/hooks';
import { LostPunchesCard } from '@/features/clock/LostPunchesCard';
import { InboxButton } from '@/features/notification/InboxButton';
import { FirstRunChecklist } from '@/features/organization/FirstRunChecklist';
import { invalidateResources } from '@/lib/api/queryCache';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate } from '@/lib/time/formatter';
import { useNow } from '@/lib/time/useNow';

import { ClockButtons } from './ClockButtons';
import { EntryProblemCards, FailedPunchCards } from './ProblemCards';
import { OfferCards, PendingExitCard, UndoCards } from './PromptCards';
import { ShiftDial } from './ShiftDial';
import { SHIFT_ACCENTS, SHIFT_REFRESH_INTERVAL_MS } from './shiftDisplay';
import { SiteLine } from './SiteLine';
import { OfflineBadge, QueuedPunchesCard } from './SyncIndicators';
import { TodayEntries } from './TodayEntries';
import { WeekCard } from './WeekCard';

/** The clock's stored state is unknown here, so the screen must not say that the member is off. */
function UnloadedTodayScreen({ hasFailed }: { hasFailed: boolean }) {
  const clock = useClockService();
  return (
    <TabScreen title={getText('ui.tabs.today')}>
      {hasFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={getText('today.loadFailed.title')}
          message={getText('today.loadFailed.message')}
          action={{ label: getText('ui.actions.retry'), icon: 'refresh', onPress: clock.retryLoad }}
        />
      ) : (
        <CardsSkeleton />
      )}
    </TabScreen>
  );
}

export function TodayScreen() {
  const loadStatus = useClockLoadStatus();
  const queryClient = useQueryClient();
  const formatter = useFormatter();
  const now = useNow(SHIFT_REFRESH_INTERVAL_MS);
  const shift = useShift(now);
  const today = formatter.getDate(now);

  if (loadStatus !== 'ready') return <UnloadedTodayScreen hasFailed={loadStatus === 'failed'} />;
  return (
    <TabScreen
      accent={SHIFT_ACCENTS[shift.status]}
      title={getText('ui.tabs.today')}
      subtitle={[formatDate(today, 'long'), formatter.getZoneNote(now)].filter(Boolean).join(' · ')}
      actions={
        <>
          <OfflineBadge />
          <InboxButton />
        </>
      }
      headerContent={
        <>
          <ShiftDial shift={shift} now={now} />
          <SiteLine shift={shift} now={now} />
          <ClockButtons status={shift.status} />
        </>
      }
      onRefresh={() => invalidateResources(queryClient, ['shiftState', 'hours', 'entries', 'notifications', 'me'])}
    >
      <PendingExitCard shift={shift} />
      <UndoCards now={now} />
      <OfferCards now={now} />
      <LostPunchesCard />
      <FailedPunchCards />
      <EntryProblemCards entries={shift.entries} />
      <QueuedPunchesCard />
      {shift.status === 'off' && <AutomationStatusCard />}
      <FirstRunChecklist />
      <TodayEntries shift={shift} today={today} />
      <WeekCard today={today} />
      {shift.status !== 'off' && <AutomationStatusCard isClockedIn />}
    </TabScreen>
  );
}
