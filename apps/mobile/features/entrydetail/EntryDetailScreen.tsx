import type { EntryDetail, TimeEntry } from '@arrivo/api-client';
import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton, RowsSkeleton } from '@/components/ui/Skeleton';
import { isEntryRunning } from '@/features/entry/entryTimes';
import { openCorrectionForm, openEntryEditor } from '@/features/entry/navigation';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { formatDate } from '@/lib/time/formatter';

import { ConflictNotice } from './ConflictNotice';
import { EntryFlags } from './EntryFlags';
import { EntryHistory } from './EntryHistory';
import { EntrySiteCard } from './EntrySiteCard';
import { EntryTimesCard } from './EntryTimesCard';
import { PendingCorrectionCard } from './PendingCorrectionCard';
import { useViewedEntry } from './useViewedEntry';

/** Returns why the member cannot request a correction now. */
function findBlockReason(entry: TimeEntry): string | undefined {
  if (entry.pendingCorrectionId) return getText('entry.detail.blockedByPending');
  if (isEntryRunning(entry)) return getText('entry.detail.blockedByRunning');
  if (entry.syncState === 'pending') return getText('entry.detail.blockedByUnsent');
  return undefined;
}

function getTitle(entry: TimeEntry | undefined, otherMemberName: string | undefined): string {
  if (!entry) return getText('entry.detail.title');
  return otherMemberName ? `${formatDate(entry.workDate)} · ${otherMemberName}` : formatDate(entry.workDate);
}

export function EntryDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { entry, detailQuery } = useViewedEntry(id);
  const { member } = useMe();
  const isOwn = !entry || entry.memberId === member.id;
  // The server may not have an unsent entry yet, which is no failure.
  const error = entry?.syncState === 'pending' ? null : detailQuery.error;

  return (
    <DetailScreen
      accent={isOwn ? 'hours' : 'manager'}
      title={getTitle(entry, isOwn ? undefined : detailQuery.data?.memberName)}
      onRefresh={detailQuery.refetch}
      footer={entry && entry.state !== 'voided' && <ChangeButton entry={entry} isOwn={isOwn} />}
      footerNote={entry && isOwn ? findBlockReason(entry) : undefined}
    >
      <QueryView query={{ data: entry, error, refetch: detailQuery.refetch }} skeleton={<CardsSkeleton />}>
        {(loadedEntry) => <EntryContent entry={loadedEntry} detail={detailQuery.data} isOwn={isOwn} />}
      </QueryView>
      {entry && detailQuery.isPending && <RowsSkeleton rowCount={2} />}
    </DetailScreen>
  );
}

function EntryContent({ entry, detail, isOwn }: { entry: TimeEntry; detail?: EntryDetail; isOwn: boolean }) {
  return (
    <>
      {entry.pendingCorrectionId ? (
        <PendingCorrectionCard entry={entry} isOwn={isOwn} />
      ) : (
        <ConflictNotice entry={entry} isOwn={isOwn} />
      )}
      <EntrySiteCard entry={detail?.entry ?? entry} site={detail?.site} isFromServer={detail !== undefined} />
      <EntryTimesCard entry={entry} />
      <EntryFlags flags={entry.flags} />
      {detail && <EntryHistory detail={detail} />}
    </>
  );
}

function ChangeButton({ entry, isOwn }: { entry: TimeEntry; isOwn: boolean }) {
  const ownLabelKey = entry.isMissingClockOut ? 'entry.detail.addClockOut' : 'entry.detail.requestCorrection';
  const { id: entryId, memberId } = entry;
  return (
    <Button
      variant={entry.syncState === 'conflict' ? 'primary' : 'secondary'}
      icon="create-outline"
      label={getText(isOwn ? ownLabelKey : 'entry.detail.edit')}
      isDisabled={isOwn && findBlockReason(entry) !== undefined}
      onPress={() => (isOwn ? openCorrectionForm({ entryId }) : openEntryEditor({ memberId, entryId }))}
    />
  );
}
