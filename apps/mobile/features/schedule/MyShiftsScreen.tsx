import type { Shift } from '@arrivo/api-client';
import { Fragment } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';
import { useFormatter } from '@/lib/time/context';
import { addDaysToDate, getWeekday } from '@/lib/time/dates';
import { formatDate, formatDateRange, formatDuration } from '@/lib/time/formatter';
import { countMinutes, toEpochMs } from '@/lib/time/units';
import { useNow } from '@/lib/time/useNow';

import { useUpcomingShifts } from './queries';

function DateTile({ date, isMuted }: { date: string; isMuted: boolean }) {
  const colors = useColors();
  const color = isMuted ? 'secondary' : 'onAccentFill';
  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, 'long')}
      className="min-w-12 items-center rounded-field px-1.5 py-1"
      style={{ backgroundColor: isMuted ? colors.muted : colors.accentFill }}
    >
      <Text variant="label" color={color}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="heading" color={color}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

function selectBadge(shift: Shift, now: number, today: string): BadgeProps | undefined {
  if (shift.isTimeOff) return { label: getText('schedule.mine.timeOff'), tone: 'info', icon: 'airplane' };
  if (toEpochMs(shift.start) <= now) return { label: getText('schedule.mine.now'), tone: 'success', icon: 'time' };
  return shift.workDate === today ? { label: getText('schedule.mine.today'), tone: 'accent' } : undefined;
}

function ShiftRow({ shift, now }: { shift: Shift; now: number }) {
  const formatter = useFormatter();
  const range = formatter.formatTimeRange(shift.start, shift.end);
  const duration = formatDuration(countMinutes(shift.start, shift.end));
  const badge = selectBadge(shift, now, formatter.getDate(now));
  return (
    <Row
      title={formatter.getDate(shift.end) === shift.workDate ? range : getText('schedule.overnightRange', { range })}
      titleColor={shift.isTimeOff ? 'secondary' : undefined}
      subtitle={shift.siteName}
      leading={<DateTile date={shift.workDate} isMuted={shift.isTimeOff} />}
      trailing={badge ? <Badge {...badge} /> : <Text variant="secondary">{duration}</Text>}
    />
  );
}

function ShiftsByWeek({ shifts }: { shifts: Shift[] }) {
  const now = useNow();
  const zoneNote = useFormatter().getZoneNote(now);
  const { weekStartDay } = useMe().organization;
  const upcomingShifts = shifts.filter((shift) => toEpochMs(shift.end) > now);
  const getWeekStart = ({ workDate }: Shift) =>
    addDaysToDate(workDate, -((getWeekday(workDate) - weekStartDay + 7) % 7));

  if (upcomingShifts.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={getText('schedule.mine.empty.title')}
        message={getText('schedule.mine.empty.message')}
      />
    );
  }

  return [...new Set(upcomingShifts.map(getWeekStart))].map((weekStart) => (
    <Fragment key={weekStart}>
      <SectionHeader
        title={[formatDateRange(weekStart, addDaysToDate(weekStart, 6)), zoneNote].filter(Boolean).join(' · ')}
      />
      <ListCard>
        {upcomingShifts
          .filter((shift) => getWeekStart(shift) === weekStart)
          .map((shift) => (
            <ShiftRow key={shift.start} shift={shift} now={now} />
          ))}
      </ListCard>
    </Fragment>
  ));
}

export function MyShiftsScreen() {
  const query = useUpcomingShifts();
  return (
    <DetailScreen title={getText('schedule.mine.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(shifts) => <ShiftsByWeek shifts={shifts} />}
      </QueryView>
    </DetailScreen>
  );
}
