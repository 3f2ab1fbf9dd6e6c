import type { TimeOffImpact, TimeOffRequest } from '@arrivo/api-client';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { formatDateRange, formatDuration } from '@/lib/time/formatter';

import { DayStrip } from './DayStrip';

function ImpactRow({ icon, title, details = [] }: { icon: IconName; title: string; details?: string[] }) {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={18} />
      <View className="flex-1">
        <Text variant="secondary" weight="semibold" color="text">
          {title}
        </Text>
        {details.map((detail, index) => (
          <Text key={index} variant="secondary">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

function listOverlapDetails({ overlapping, overlappingCount }: TimeOffImpact): string[] {
  const details = overlapping.map((other) =>
    getText(other.state === 'pending' ? 'timeOff.impact.otherPending' : 'timeOff.impact.otherApproved', {
      name: other.memberName,
      dates: formatDateRange(other.startDate, other.endDate),
    }),
  );
  const unlistedCount = overlappingCount - overlapping.length;
  return unlistedCount > 0 ? [...details, getText('timeOff.impact.more', { count: unlistedCount })] : details;
}

/** What an approval would change: the shifts that it removes, and who else is off. */
export function TimeOffImpactView({ request, impact }: { request: TimeOffRequest; impact: TimeOffImpact }) {
  const shiftsText =
    impact.shiftCount === 0
      ? getText('timeOff.impact.noShifts')
      : getText('timeOff.impact.shifts', {
          count: impact.shiftCount,
          duration: formatDuration(impact.scheduledMinutes),
        });

  return (
    <>
      <DayStrip dates={request} shiftDates={impact.shiftDates} />
      <View className="gap-2 rounded-button bg-muted p-3">
        <ImpactRow icon="time-outline" title={shiftsText} />
        <ImpactRow
          icon="people-outline"
          title={getText(impact.overlappingCount === 0 ? 'timeOff.impact.nobodyElse' : 'timeOff.impact.alsoOff')}
          details={listOverlapDetails(impact)}
        />
      </View>
    </>
  );
}
