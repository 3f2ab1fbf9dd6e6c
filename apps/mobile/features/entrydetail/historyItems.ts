import type { EntryDetail, EntryPunch, EntryRevision, EntrySnapshot, PunchKind } from '@arrivo/api-client';

import type { IconName } from '@/components/ui/Icon';
import { compareSnapshots } from '@/features/entry/snapshotChanges';
import { getText, type TextKey } from '@/lib/i18n';
import type { Tone } from '@/lib/theme/useTheme';
import { formatDate, formatDuration, type Formatter } from '@/lib/time/formatter';
import { toEpochMs } from '@/lib/time/units';

export interface HistoryItem {
  id: string;
  at: number;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

const PUNCH_ICONS: Record<PunchKind, IconName> = {
  in: 'enter-outline',
  out: 'exit-outline',
  breakStart: 'cafe-outline',
  breakEnd: 'play-outline',
  undo: 'arrow-undo-outline',
};

function describePunchSite({ kind, trigger, siteName: site }: EntryPunch): string | undefined {
  if (!site || trigger === 'manual') return kind === 'in' ? site : undefined;
  return getText(kind === 'in' ? 'entry.history.arrivedAt' : 'entry.history.left', { site });
}

function describePunch(punch: EntryPunch, workDate: string, formatter: Formatter): HistoryItem {
  const isApplied = punch.status === 'applied';
  const isOnWorkDate = formatter.getDate(punch.at) === workDate;
  const time = isOnWorkDate ? formatter.formatTime(punch.at) : formatter.formatDateTime(punch.at, 'short');
  const note = isApplied ? describePunchSite(punch) : getText('entry.history.notApplied');
  return {
    id: punch.deviceEventId,
    at: toEpochMs(punch.at),
    icon: PUNCH_ICONS[punch.kind],
    tone: isApplied ? 'accent' : 'warning',
    title: getText(`entry.history.punches.${punch.kind}.${punch.trigger}`),
    subtitle: note ? `${time} · ${note}` : time,
  };
}

/** Returns one sentence for each value that an edit changed. */
function listChanges(before: EntrySnapshot, after: EntrySnapshot, { formatTime }: Formatter): string[] {
  function describeChange(textKey: TextKey, formatValue: (snapshot: EntrySnapshot) => string): string {
    return getText(textKey, { before: formatValue(before), after: formatValue(after) });
  }
  const changes = compareSnapshots(before, after);
  const endKey = before.end ? 'entry.history.endChanged' : 'entry.history.endAdded';
  const hasSameBreakTotal = before.unpaidBreakMinutes === after.unpaidBreakMinutes;
  const breaksKey = hasSameBreakTotal ? 'entry.history.breakTimesChanged' : 'entry.history.breaksChanged';
  return [
    changes.hasNewDate && describeChange('entry.history.dateChanged', ({ workDate }) => formatDate(workDate, 'short')),
    changes.hasNewStart && describeChange('entry.history.startChanged', ({ start }) => formatTime(start)),
    changes.hasNewEnd && describeChange(endKey, ({ end }) => (end ? formatTime(end) : '')),
    changes.hasNewBreaks && describeChange(breaksKey, ({ unpaidBreakMinutes }) => formatDuration(unpaidBreakMinutes)),
    changes.hasNewSite &&
      describeChange('entry.history.siteChanged', ({ siteName }) => siteName ?? getText('entry.noSite')),
  ].filter((sentence) => sentence !== false);
}

function getRevisionTitle({ kind, before, after }: EntryRevision, formatter: Formatter): string {
  if (kind === 'voided' || kind === 'acknowledged') return getText(`entry.history.${kind}`);
  if (!before) {
    return getText('entry.history.added', { times: formatter.formatTimeRange(after.start, after.end ?? after.start) });
  }
  return listChanges(before, after, formatter).join('\n') || getText('entry.history.unchanged');
}

function describeRevision(revision: EntryRevision, formatter: Formatter): HistoryItem {
  const actorKey = revision.correctionId ? 'entry.history.approvedBy' : 'entry.history.changedBy';
  const byline = `${getText(actorKey, { name: revision.actorName })} · ${formatter.formatDateTime(revision.createdAt, 'short')}`;
  const isConfirmation = revision.correctionId !== undefined || revision.kind === 'acknowledged';
  return {
    id: revision.id,
    at: toEpochMs(revision.createdAt),
    icon: isConfirmation ? 'checkmark' : 'create-outline',
    tone: isConfirmation ? 'success' : 'info',
    title: getRevisionTitle(revision, formatter),
    subtitle: revision.reason ? `${byline}\n“${revision.reason}”` : byline,
  };
}

/** Returns the entry's punches and revisions, newest first. */
export function listHistoryItems({ entry, punches, revisions }: EntryDetail, formatter: Formatter): HistoryItem[] {
  return [
    ...punches.map((punch) => describePunch(punch, entry.workDate, formatter)),
    ...revisions.map((revision) => describeRevision(revision, formatter)),
  ]
    .sort((a, b) => a.at - b.at)
    .reverse();
}
