import type { Break, TimeEntry } from '@arrivo/api-client';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { findStatusBadge } from '@/features/entry/entryBadges';
import { EntryTimeline } from '@/features/entry/EntryTimeline';
import {
  countRunningMinutes,
  countUntimedBreakMinutes,
  formatEntryEnd,
  isEntryRunning,
} from '@/features/entry/entryTimes';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDuration, type Formatter } from '@/lib/time/formatter';
import { useNow } from '@/lib/time/useNow';

interface LabeledValue {
  label: string;
  value: string;
}

function describeBreak({ start, end, paid }: Break, entry: TimeEntry, formatter: Formatter): LabeledValue {
  if (!end) {
    return {
      label: getText('entry.detail.runningBreak'),
      value: `${formatter.formatTime(start)} – ${formatEntryEnd(entry, formatter)}`,
    };
  }
  return {
    label: getText(paid ? 'entry.detail.paidBreak' : 'entry.detail.unpaidBreak'),
    value: formatter.formatTimeRange(start, end),
  };
}

function listBreakLines(entry: TimeEntry, formatter: Formatter): LabeledValue[] {
  const lines = entry.breaks.map((entryBreak) => describeBreak(entryBreak, entry, formatter));
  const untimedMinutes = countUntimedBreakMinutes(entry);
  if (untimedMinutes === 0) return lines;
  return [...lines, { label: getText('entry.detail.unpaidBreak'), value: formatDuration(untimedMinutes) }];
}

function getTotalCaption(entry: TimeEntry): string {
  if (isEntryRunning(entry)) return getText('entry.detail.workedSoFar');
  return getText(entry.state === 'closed' ? 'entry.detail.worked' : 'entry.detail.notCounted');
}

export function EntryTimesCard({ entry }: { entry: TimeEntry }) {
  const formatter = useFormatter();
  const now = useNow();
  const statusBadge = findStatusBadge(entry);
  const breakLines = listBreakLines(entry, formatter);
  const zoneNote = formatter.getZoneNote(entry.start);

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title">{formatDuration(entry.workedMinutes + countRunningMinutes(entry, now))}</Text>
          <Text variant="secondary">{getTotalCaption(entry)}</Text>
        </View>
        {statusBadge && <Badge {...statusBadge} />}
      </View>
      <EntryTimeline entries={[entry]} />
      <View className="flex-row flex-wrap justify-between gap-3">
        <Boundary label={getText('entry.detail.start')} value={formatter.formatTime(entry.start)} />
        <Boundary label={getText('entry.detail.end')} value={formatEntryEnd(entry, formatter)} isTrailing />
      </View>
      {breakLines.length > 0 && (
        <View className="gap-2 border-t border-border pt-3">
          {breakLines.map((line, index) => (
            <BreakLine key={index} {...line} />
          ))}
        </View>
      )}
      {zoneNote ? <Text variant="secondary">{zoneNote}</Text> : null}
    </Card>
  );
}

function Boundary({ label, value, isTrailing }: LabeledValue & { isTrailing?: boolean }) {
  return (
    <View accessible className={isTrailing ? 'items-end' : undefined}>
      <Text variant="secondary">{label}</Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

function BreakLine({ label, value }: LabeledValue) {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      <View className="h-2 w-2 rounded-full bg-breakBar" />
      <Text variant="secondary" className="grow">
        {label}
      </Text>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}
