import type { TimeEntry } from '@arrivo/api-client';
import { View } from 'react-native';

import { useColors } from '@/lib/theme/useTheme';
import { useNow } from '@/lib/time/useNow';

import { listEntrySegments, type EntrySegment, type TimeSpan } from './entryTimes';

const MIN_SEGMENT_PERCENT = 2.5;

interface EntryTimelineProps {
  entries: TimeEntry[];
  /** The time that the track covers. It grows to hold every entry. */
  span?: TimeSpan;
}

function getSegmentLayout(segment: EntrySegment, track: TimeSpan) {
  const trackMs = Math.max(1, track.end - track.start);
  const width = Math.max(MIN_SEGMENT_PERCENT, (100 * (segment.end - segment.start)) / trackMs);
  const left = Math.min(100 - width, (100 * (segment.start - track.start)) / trackMs);
  return { left: `${left}%`, width: `${width}%` } as const;
}

/** Draws work and breaks along one track. It is decorative: the times beside it carry the meaning. */
export function EntryTimeline({ entries, span }: EntryTimelineProps) {
  const colors = useColors();
  const now = useNow();
  const segments = entries.flatMap((entry) =>
    listEntrySegments(entry, now).map((segment) => ({
      ...segment,
      color: colors[selectSegmentColor(entry, segment)],
      key: `${entry.id} ${segment.start}`,
    })),
  );
  const spans = span ? [span, ...segments] : segments;
  const track = { start: Math.min(...spans.map(({ start }) => start)), end: Math.max(...spans.map(({ end }) => end)) };

  return (
    <View aria-hidden className="h-2 rounded-full bg-muted">
      {segments.map((segment) => (
        <View
          key={segment.key}
          className="absolute h-2 px-px"
          style={[getSegmentLayout(segment, track), segment.kind === 'break' && { zIndex: 1 }]}
        >
          <View className="flex-1 rounded-full" style={{ backgroundColor: segment.color }} />
        </View>
      ))}
    </View>
  );
}

function selectSegmentColor(entry: TimeEntry, segment: EntrySegment) {
  if (entry.state === 'voided') return 'outline';
  if (entry.isMissingClockOut) return 'countBadge';
  return segment.kind === 'break' ? 'breakBar' : 'accent';
}
