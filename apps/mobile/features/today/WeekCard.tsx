import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { sumBy } from '@/features/hours/timesheetDays';
import { useTimesheet } from '@/features/hours/useTimesheet';
import { getText } from '@/lib/i18n';
import { AccentContext } from '@/lib/theme/useTheme';
import { formatDuration } from '@/lib/time/formatter';

/** The week's total, as Hours shows it. Hours also explains a failed load, so this card then stays away. */
export function WeekCard({ today }: { today: string }) {
  const { data: timesheet, error } = useTimesheet({ range: 'week', date: today });
  if (!timesheet) return error ? null : <CardsSkeleton cardCount={1} />;
  const { scheduledMinutes } = timesheet.hours;
  const runningMinutes = sumBy(timesheet.days, (day) => day.runningMinutes);

  return (
    <AccentContext value="hours">
      <Card onPress={() => router.navigate('/hours?range=week')}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="semibold">{getText('today.week.title')}</Text>
          <Text weight="semibold" className="shrink">
            {formatDuration(timesheet.totalMinutes)}
            {scheduledMinutes > 0 && (
              <Text variant="secondary">
                {' '}
                {getText('today.week.scheduled', { duration: formatDuration(scheduledMinutes) })}
              </Text>
            )}
          </Text>
        </View>
        {scheduledMinutes > 0 && (
          <ProgressBar fraction={(timesheet.totalMinutes + runningMinutes) / scheduledMinutes} />
        )}
        {runningMinutes > 0 && (
          <Text variant="secondary">
            {getText('hours.summary.running', { duration: formatDuration(runningMinutes) })}
          </Text>
        )}
      </Card>
    </AccentContext>
  );
}
