import type { CorrectionRequest, TimeEntry } from '@arrivo/api-client';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { findStatusBadge, getPendingCorrectionBadge, getSourceBadge } from '@/features/entry/entryBadges';
import { EntryRow } from '@/features/entry/EntryRow';
import { EntryTimeline } from '@/features/entry/EntryTimeline';
import { formatEntryTimes, isEntryRunning, type TimeSpan } from '@/features/entry/entryTimes';
import { openEntry } from '@/features/entry/navigation';
import { TIME_OFF_ICONS } from '@/features/timeoff/timeOff';
import { getText } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme/useTheme';
import { useFormatter } from '@/lib/time/context';
import { formatDate, formatDuration } from '@/lib/time/formatter';

import type { TimesheetDay } from './timesheetDays';

export interface DayActions {
  onAddShift: (date: string) => void;
  /** Opens the list that holds a day's pending request. */
  onOpenRequests: () => void;
}

interface DayCardProps extends DayActions {
  day: TimesheetDay;
  span: TimeSpan;
}

export function DayCard({ day, span, ...actions }: DayCardProps) {
  const [firstEntry] = day.entries;
  if (!firstEntry) return <DayWithoutEntries day={day} {...actions} />;

  const overview = (
    <>
      <DayHeading day={day} />
      <EntryTimeline entries={day.entries} span={span} />
      <MissingShiftLines requests={day.missingShifts} />
    </>
  );
  if (day.entries.length === 1) {
    return (
      <Card onPress={() => openEntry(firstEntry.id)}>
        {overview}
        <EntrySummary entry={firstEntry} />
      </Card>
    );
  }
  return (
    <ListCard>
      <View className="gap-3 p-4">{overview}</View>
      {day.entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </ListCard>
  );
}

function DayHeading({ day }: { day: TimesheetDay }) {
  const duration = formatDuration(day.workedMinutes + day.runningMinutes);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text weight="semibold">{formatDate(day.date)}</Text>
      <Text weight="semibold" isTabular>
        {day.entries.some(isEntryRunning) ? getText('hours.day.soFar', { duration }) : duration}
      </Text>
    </View>
  );
}

function SummaryLine({ lines, badge }: { lines: string[]; badge: BadgeProps }) {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      <Text variant="secondary" className={isLargeText ? 'w-full' : 'grow basis-32'}>
        {lines.join('\n')}
      </Text>
      <Badge {...badge} />
    </View>
  );
}

function EntrySummary({ entry }: { entry: TimeEntry }) {
  const formatter = useFormatter();
  const [firstFlag] = entry.flags;
  const flagBadge: BadgeProps | undefined = firstFlag && {
    icon: 'flag',
    label: getText(`entry.flags.${firstFlag}.title`),
  };
  const details = [entry.siteName ?? getText('entry.noSite')];
  if (entry.unpaidBreakMinutes > 0) {
    details.push(getText('entry.comparison.unpaidBreak', { duration: formatDuration(entry.unpaidBreakMinutes) }));
  }
  return (
    <SummaryLine
      lines={[formatEntryTimes(entry, formatter), details.join(' · ')]}
      badge={
        findStatusBadge(entry) ?? (entry.source !== 'corrected' && flagBadge ? flagBadge : getSourceBadge(entry.source))
      }
    />
  );
}

function MissingShiftLines({ requests }: { requests: CorrectionRequest[] }) {
  const { formatTimeRange } = useFormatter();
  return requests.map(({ id, proposedStart, proposedEnd }) => (
    <SummaryLine
      key={id}
      lines={[formatTimeRange(proposedStart, proposedEnd), getText('hours.day.missingShift')]}
      badge={getPendingCorrectionBadge()}
    />
  ));
}

function DayWithoutEntries({ day, onAddShift, onOpenRequests }: Omit<DayCardProps, 'span'>) {
  const isLargeText = useIsLargeText();
  const date = formatDate(day.date);
  if (day.missingShifts.length > 0) {
    return (
      <Card onPress={onOpenRequests}>
        <DayHeading day={day} />
        <MissingShiftLines requests={day.missingShifts} />
      </Card>
    );
  }
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className={isLargeText ? 'w-full' : 'grow basis-32'}>
          <Text weight="semibold">{date}</Text>
          {!day.timeOffType && (
            <Text variant="secondary">
              {getText('hours.day.scheduledWithoutEntry', { duration: formatDuration(day.scheduledMinutes) })}
            </Text>
          )}
        </View>
        {day.timeOffType ? (
          <Badge
            tone="info"
            icon={TIME_OFF_ICONS[day.timeOffType]}
            label={getText(`timeOff.titles.${day.timeOffType}`)}
          />
        ) : (
          <Button
            variant="secondary"
            isCompact
            label={getText('hours.day.addShift')}
            accessibilityLabel={getText('hours.day.addShiftOn', { date })}
            onPress={() => onAddShift(day.date)}
          />
        )}
      </View>
    </Card>
  );
}
