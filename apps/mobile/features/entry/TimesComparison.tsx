import type { EntrySnapshot } from '@arrivo/api-client';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useColors, useIsLargeText, type ColorName } from '@/lib/theme/useTheme';
import { useFormatter } from '@/lib/time/context';
import { formatDate, formatDuration } from '@/lib/time/formatter';

import { formatEndTime } from './entryTimes';
import { compareSnapshots, type SnapshotChanges } from './snapshotChanges';

interface TimesComparisonProps {
  /** Undefined when no entry was recorded. */
  before: EntrySnapshot | undefined;
  /** Undefined while a form's times are incomplete. */
  after: EntrySnapshot | undefined;
  afterLabel: string;
  /** Shown in place of a missing `before`, such as the scheduled shift. */
  noEntryNote?: string;
}

/** An entry's times before and after a change, with the changed values highlighted. */
export function TimesComparison({ before, after, afterLabel, noEntryNote }: TimesComparisonProps) {
  const isStacked = useIsLargeText();
  const changes = after && compareSnapshots(before, after);

  return (
    <View className={isStacked ? 'gap-1' : 'flex-row gap-1.5'}>
      <Side label={getText('entry.comparison.recorded')} fill="muted">
        {before ? (
          <SnapshotLines snapshot={before} changes={changes} />
        ) : (
          <StatusLines title={getText('entry.comparison.noEntry')} note={noEntryNote} />
        )}
      </Side>
      <View className="self-center">
        <Icon name={isStacked ? 'arrow-down' : 'arrow-forward'} size={16} />
      </View>
      <Side label={afterLabel} fill="accentFill">
        {!after && <StatusLines title="–" note={getText('entry.comparison.incomplete')} />}
        {after?.state === 'voided' && (
          <StatusLines title={getText('entry.statuses.voided')} note={formatDuration(0)} color="danger" />
        )}
        {after && after.state !== 'voided' && <SnapshotLines snapshot={after} changes={changes} isHighlighted />}
      </Side>
    </View>
  );
}

function Side({ label, fill, children }: { label: string; fill: ColorName; children: ReactNode }) {
  const backgroundColor = useColors()[fill];
  const isStacked = useIsLargeText();
  return (
    <View accessible className={`rounded-field px-3 py-2.5 ${isStacked ? '' : 'flex-1'}`} style={{ backgroundColor }}>
      <Text variant="secondary">{label}</Text>
      {children}
    </View>
  );
}

function StatusLines({ title, note, color }: { title: string; note?: string; color?: ColorName }) {
  return (
    <>
      <Text weight="bold" color={color}>
        {title}
      </Text>
      {note ? <Text variant="secondary">{note}</Text> : null}
    </>
  );
}

function SnapshotLines(props: { snapshot: EntrySnapshot; changes?: SnapshotChanges; isHighlighted?: boolean }) {
  const { snapshot, changes, isHighlighted } = props;
  const formatter = useFormatter();
  const selectColor = (isChanged?: boolean) => (isHighlighted && isChanged ? 'onAccentFill' : undefined);

  return (
    <>
      <Text weight="bold">
        <Text weight="bold" color={selectColor(changes?.hasNewStart)}>
          {formatter.formatTime(snapshot.start)}
        </Text>
        {' – '}
        <Text weight="bold" color={selectColor(changes?.hasNewEnd)}>
          {snapshot.end ? formatEndTime(snapshot.start, snapshot.end, formatter) : '?'}
        </Text>
      </Text>
      <Text variant="secondary">
        {snapshot.end ? formatDuration(snapshot.workedMinutes) : getText('entry.statuses.missingClockOut')}
      </Text>
      {(snapshot.unpaidBreakMinutes > 0 || changes?.hasNewBreaks) && (
        <Text variant="secondary" color={selectColor(changes?.hasNewBreaks)}>
          {snapshot.unpaidBreakMinutes > 0
            ? getText('entry.comparison.unpaidBreak', { duration: formatDuration(snapshot.unpaidBreakMinutes) })
            : getText('entry.comparison.noUnpaidBreak')}
        </Text>
      )}
      {changes?.hasNewDate && (
        <Text variant="secondary" color={selectColor(true)}>
          {formatDate(snapshot.workDate)}
        </Text>
      )}
      {changes?.hasNewSite && (
        <Text variant="secondary" color={selectColor(true)}>
          {snapshot.siteName ?? getText('entry.noSite')}
        </Text>
      )}
    </>
  );
}
