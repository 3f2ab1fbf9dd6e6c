import type { Member, ScheduleDay } from '@arrivo/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useMemberOverview } from '@/features/member/queries';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate } from '@/lib/time/formatter';
import { useNow } from '@/lib/time/useNow';

import { CopyScheduleButton } from './CopyScheduleButton';
import { DatedDaySheet } from './DatedDaySheet';
import { useSchedule } from './queries';
import { ScheduleDayRow } from './ScheduleDayRow';
import { getDayKey, groupWeeklyShifts, listDatedDays, type DatedDay, type WeeklyShift } from './scheduleDays';
import { formatWeekdays } from './scheduleText';
import { getDefaultShift } from './shiftDefaults';
import { WeekChart } from './WeekChart';
import { WeeklyShiftSheet } from './WeeklyShiftSheet';

type OpenSheet = { kind: 'weekly'; shift?: WeeklyShift } | { kind: 'dated'; day?: DatedDay };

interface SectionProps {
  memberId: string;
  member?: Member;
  days: ScheduleDay[];
  onOpenSheet: (sheet: OpenSheet) => void;
}

function WeeklySection({ memberId, member, days, onOpenSheet }: SectionProps) {
  const { weekStartDay } = useMe().organization;
  const shifts = groupWeeklyShifts(days, weekStartDay);
  if (shifts.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={getText('schedule.weekly.empty.title')}
        message={getText('schedule.weekly.empty.message')}
      />
    );
  }

  return (
    <>
      <WeekChart shifts={shifts} weekStartDay={weekStartDay} />
      <SectionHeader title={getText('schedule.weekly.title')} />
      <ListCard>
        {shifts.map((shift) => (
          <ScheduleDayRow
            key={getDayKey(shift)}
            title={formatWeekdays(shift.weekdays)}
            day={shift}
            member={member}
            onPress={() => onOpenSheet({ kind: 'weekly', shift })}
          />
        ))}
      </ListCard>
      <CopyScheduleButton memberId={memberId} />
    </>
  );
}

function DatedSection({ member, days, onOpenSheet }: SectionProps) {
  const datedDays = listDatedDays(days);
  return (
    <>
      <SectionHeader title={getText('schedule.dated.title')} />
      {datedDays.length === 0 ? (
        <Text variant="secondary" className="px-1">
          {getText('schedule.dated.empty')}
        </Text>
      ) : (
        <ListCard>
          {datedDays.map((day) => (
            <ScheduleDayRow
              key={getDayKey(day)}
              title={formatDate(day.date)}
              day={day}
              member={member}
              onPress={() => onOpenSheet({ kind: 'dated', day })}
            />
          ))}
        </ListCard>
      )}
      <Button
        variant="outline"
        isCompact
        icon="calendar-number-outline"
        label={getText('schedule.dated.add')}
        onPress={() => onOpenSheet({ kind: 'dated' })}
      />
    </>
  );
}

/** The schedule editor. Each sheet saves its own change, so the screen holds no unsaved state. */
export function ScheduleScreen() {
  const { id: memberId } = useLocalSearchParams<{ id: string }>();
  const query = useSchedule(memberId);
  const overview = useMemberOverview(memberId).data;
  const zoneNote = useFormatter().getScheduleZoneNote(useNow());
  const { weekStartDay } = useMe().organization;
  const [sheet, setSheet] = useState<OpenSheet>();
  const member = overview?.member;
  const sheetProps = {
    memberId,
    defaultShift: getDefaultShift(groupWeeklyShifts(query.data ?? [], weekStartDay)),
    assignedSiteIds: member?.siteIds ?? [],
    onDismiss: () => setSheet(undefined),
  };

  return (
    <DetailScreen
      accent="manager"
      title={getText('schedule.title')}
      onRefresh={query.refetch}
      footerNote={zoneNote}
      footer={
        query.data && (
          <Button icon="add" label={getText('schedule.weekly.add')} onPress={() => setSheet({ kind: 'weekly' })} />
        )
      }
    >
      {member && (
        <View className="flex-row items-center gap-2.5 px-1">
          <Avatar name={member.displayName} size={32} />
          <Text weight="semibold" className="flex-1">
            {member.displayName}
          </Text>
        </View>
      )}
      {overview?.hasSchedule && !overview.hasSite && <Notice tone="warning" message={getText('schedule.noSite')} />}
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(days) => (
          <>
            <WeeklySection memberId={memberId} member={member} days={days} onOpenSheet={setSheet} />
            <DatedSection memberId={memberId} member={member} days={days} onOpenSheet={setSheet} />
          </>
        )}
      </QueryView>
      {sheet?.kind === 'weekly' && <WeeklyShiftSheet {...sheetProps} shift={sheet.shift} />}
      {sheet?.kind === 'dated' && <DatedDaySheet {...sheetProps} day={sheet.day} />}
    </DetailScreen>
  );
}
