import type { Hours } from '@arrivo/api-client';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getText, type TextKey } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDuration } from '@/lib/time/formatter';
import { useNow } from '@/lib/time/useNow';

import { DayChart } from './DayChart';
import { sumBy } from './timesheetDays';
import type { Timesheet } from './useTimesheet';

function formatMinutesText(textKey: TextKey, minutes: number): string | undefined {
  return minutes > 0 ? getText(textKey, { duration: formatDuration(minutes) }) : undefined;
}

/** The range's total, its overtime split and the day chart, drawn on a colored header. */
export function HoursSummary({ timesheet }: { timesheet: Timesheet }) {
  const formatter = useFormatter();
  const now = useNow();
  const { hours, days, totalMinutes } = timesheet;
  const hasUnsentPunches = days.some((day) => day.entries.some((entry) => entry.syncState === 'pending'));
  // The server's split describes only the server's total.
  const hasSplit = totalMinutes === hours.totalMinutes && hours.regularMinutes < totalMinutes;
  const notes = [
    !hasSplit && formatMinutesText('hours.summary.scheduled', hours.scheduledMinutes),
    formatMinutesText(
      'hours.summary.running',
      sumBy(days, (day) => day.runningMinutes),
    ),
    hasUnsentPunches && getText('hours.summary.unsent'),
    formatter.getZoneNote(now),
  ].filter((note) => typeof note === 'string');

  return (
    <View className="gap-3">
      <View>
        <Text variant="hero" maxFontSizeMultiplier={1.3} testID="hours-total">
          {formatDuration(totalMinutes)}
        </Text>
        {hasSplit && <OvertimeSplit hours={hours} />}
        {notes.map((note) => (
          <Text key={note} variant="secondary">
            {note}
          </Text>
        ))}
      </View>
      <DayChart days={days} today={formatter.getDate(now)} />
    </View>
  );
}

function OvertimeSplit({ hours }: { hours: Hours }) {
  const premiumTexts = [
    formatMinutesText('hours.summary.overtime', hours.overtimeMinutes),
    formatMinutesText('hours.summary.doubleTime', hours.doubleTimeMinutes),
  ].filter((text) => text !== undefined);

  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="secondary">{formatMinutesText('hours.summary.regular', hours.regularMinutes)}</Text>
      {premiumTexts.map((text) => (
        <View key={text} className="max-w-full flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-sm bg-overtimeBar" />
          <Text variant="secondary" className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function HoursSummarySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={42} radius={12} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={86} radius={12} />
    </Skeleton>
  );
}
