import { router } from 'expo-router';

import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

import { useSchedule } from './queries';
import { groupWeeklyShifts } from './scheduleDays';
import { formatShiftTimes, formatWeekdays } from './scheduleText';

/** Summarizes a member's schedule and opens its editor. */
export function ScheduleRow({ memberId, hasSchedule }: { memberId: string; hasSchedule: boolean }) {
  const days = useSchedule(memberId).data;
  const formatter = useFormatter();
  const { weekStartDay } = useMe().organization;

  function describeSchedule(): string | undefined {
    if (!hasSchedule) return getText('schedule.summary.none');
    if (!days) return undefined;
    const lines = groupWeeklyShifts(days, weekStartDay).map(
      (shift) => `${formatWeekdays(shift.weekdays)} · ${formatShiftTimes(shift, formatter)}`,
    );
    return lines.join('\n') || getText('schedule.summary.datesOnly');
  }

  return (
    <Row
      title={getText('schedule.title')}
      subtitle={describeSchedule()}
      leading={<IconTile name="calendar-outline" tone={hasSchedule ? 'accent' : 'warning'} />}
      onPress={() => router.push(`/members/${memberId}/schedule`)}
    />
  );
}
