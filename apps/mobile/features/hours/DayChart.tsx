import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { formatDate, formatDuration } from '@/lib/time/formatter';

import type { TimesheetDay } from './timesheetDays';

const CHART_HEIGHT = 60;
const MIN_BAR_HEIGHT = 4;
/** Keeps a short day from filling the chart. */
const MIN_SCALE_MINUTES = 8 * 60;
/** With more bars than this, only the first day of each week has room for a label. */
const MAX_LABELED_DAY_COUNT = 16;

function describeChart(days: TimesheetDay[]): string {
  const workedDays = days
    .filter((day) => day.workedMinutes > 0)
    .map((day) => `${formatDate(day.date)} ${formatDuration(day.workedMinutes)}`);
  return getText('hours.summary.chartLabel', { days: workedDays.join('; ') || getText('hours.summary.chartEmpty') });
}

/** One bar per day, drawn on a colored header. */
export function DayChart({ days, today }: { days: TimesheetDay[]; today: string }) {
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.workedMinutes + day.runningMinutes));
  const isDense = days.length > MAX_LABELED_DAY_COUNT;

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(days)}
      className={`flex-row ${isDense ? 'gap-[3px]' : 'gap-1.5'}`}
    >
      {days.map((day, index) => (
        <View key={day.date} className={`flex-1 items-center gap-1 ${index > 0 && index % 7 === 0 ? 'ml-1.5' : ''}`}>
          <DayBar day={day} scaleMinutes={scaleMinutes} />
          <Text variant="label" weight="bold" allowFontScaling={false} className="w-6 text-center">
            {isDense ? (index % 7 === 0 ? Number(day.date.slice(8)) : ' ') : formatDate(day.date, 'weekdayNarrow')}
          </Text>
          <View className={`-mt-0.5 h-1 w-1 rounded-full ${day.date === today ? 'bg-onHeader' : ''}`} />
        </View>
      ))}
    </View>
  );
}

function DayBar({ day, scaleMinutes }: { day: TimesheetDay; scaleMinutes: number }) {
  const premiumMinutes = Math.min(day.workedMinutes, day.overtimeMinutes + day.doubleTimeMinutes);
  const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * (day.workedMinutes + day.runningMinutes)) / scaleMinutes);

  return (
    <View className="w-full max-w-9 justify-end" style={{ height: CHART_HEIGHT }}>
      <View className="overflow-hidden rounded-md bg-headerTint" style={{ height }}>
        <View style={{ flexGrow: day.runningMinutes }} />
        <View className="bg-overtimeBar" style={{ flexGrow: premiumMinutes }} />
        <View className="bg-onHeader" style={{ flexGrow: day.workedMinutes - premiumMinutes }} />
      </View>
    </View>
  );
}
