import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';
import { useFormatter } from '@/lib/time/context';
import { formatDuration, formatWeekday } from '@/lib/time/formatter';

import { countShiftMinutes, listWeekdays, MINUTES_PER_DAY, parseMinuteOfDay, type WeeklyShift } from './scheduleDays';

const AXIS_TIMES = ['00:00', '12:00', '00:00'];

function toPercent(minutes: number) {
  return `${(minutes / MINUTES_PER_DAY) * 100}%` as const;
}

/** Returns the parts of shifts that lie on `weekday`, including what an overnight shift carries over from the day before. */
function listSegments(shifts: WeeklyShift[], weekday: number): { start: number; end: number }[] {
  return shifts.flatMap((shift) => {
    const start = parseMinuteOfDay(shift.start);
    const end = start + countShiftMinutes(shift);
    const segments = shift.weekdays.includes(weekday) ? [{ start, end: Math.min(end, MINUTES_PER_DAY) }] : [];
    const isCarriedOver = end > MINUTES_PER_DAY && shift.weekdays.includes((weekday + 6) % 7);
    return isCarriedOver ? [...segments, { start: 0, end: end - MINUTES_PER_DAY }] : segments;
  });
}

function DayBar({ shifts, weekday }: { shifts: WeeklyShift[]; weekday: number }) {
  const backgroundColor = useColors().accent;
  return (
    <View className="flex-row items-center">
      <Text variant="label" color="secondary" allowFontScaling={false} className="w-10">
        {formatWeekday(weekday, 'weekdayShort')}
      </Text>
      <View className="h-2.5 flex-1 rounded-full bg-muted">
        {listSegments(shifts, weekday).map(({ start, end }) => (
          <View
            key={start}
            className="absolute h-2.5 rounded-full"
            style={{ left: toPercent(start), width: toPercent(end - start), backgroundColor }}
          />
        ))}
      </View>
    </View>
  );
}

/** The weekly total above a 24-hour bar for each weekday. The bars repeat the rows below, so screen readers skip them. */
export function WeekChart({ shifts, weekStartDay }: { shifts: WeeklyShift[]; weekStartDay: number }) {
  const formatter = useFormatter();
  const totalMinutes = shifts.reduce((sum, shift) => sum + countShiftMinutes(shift) * shift.weekdays.length, 0);

  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title">{formatDuration(totalMinutes)}</Text>
        <Text variant="secondary">{getText('schedule.weekly.total')}</Text>
      </View>
      <View aria-hidden className="gap-1.5">
        {listWeekdays(weekStartDay).map((weekday) => (
          <DayBar key={weekday} shifts={shifts} weekday={weekday} />
        ))}
        <View className="flex-row justify-between pl-10">
          {AXIS_TIMES.map((time, index) => (
            <Text key={index} variant="label" weight="regular" color="secondary" allowFontScaling={false}>
              {formatter.formatTimeOfDay(time)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
