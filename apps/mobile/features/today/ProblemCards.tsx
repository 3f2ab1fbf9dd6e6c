import type { TimeEntry } from '@arrivo/api-client';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmDialog';
import { PromptCard } from '@/components/ui/PromptCard';
import { useClockService, useFailedPunches } from '@/features/clock/hooks';
import { isEntryOnServer } from '@/features/clock/projection/localEntry';
import { runClockAction } from '@/features/clock/runClockAction';
import type { FailedPunch } from '@/features/clock/selectors';
import { getCorrectionRoute } from '@/features/clock/state/correctionPrefill';
import { openCorrectionForm, openEntry } from '@/features/entry/navigation';
import { getText, type TextKey } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate } from '@/lib/time/formatter';

/** Older failures appear as these are resolved. */
const MAX_VISIBLE_FAILURES = 5;

const FAILURE_REASONS: Partial<Record<string, TextKey>> = {
  entry_corrected: 'today.failedPunch.reasons.corrected',
  entry_overlap: 'today.failedPunch.reasons.overlap',
  newer_entry: 'today.failedPunch.reasons.overlap',
  entry_too_long: 'today.failedPunch.reasons.tooLong',
  time_out_of_range: 'today.failedPunch.reasons.wrongClock',
  undo_expired: 'today.failedPunch.reasons.lateUndo',
};

function FailedPunchCard({ punch }: { punch: FailedPunch }) {
  const clock = useClockService();
  const dateTime = useFormatter().formatDateTime(punch.at);

  async function dismissPunch() {
    const isConfirmed = await confirmAction({
      title: getText('today.failedPunch.dismissTitle'),
      message: getText('today.failedPunch.dismissMessage'),
      confirmLabel: getText('today.failedPunch.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await runClockAction(() => clock.dismissFailedPunch(punch.id));
  }

  return (
    <PromptCard
      icon="alert-circle"
      tone="danger"
      title={getText(`today.failedPunch.titles.${punch.kind}`)}
      message={`${dateTime}. ${getText(FAILURE_REASONS[punch.code ?? ''] ?? 'today.failedPunch.reasons.other')}`}
    >
      <Button label={getText('today.failedPunch.dismiss')} variant="outline" isCompact onPress={dismissPunch} />
      <Button
        label={getText('today.failedPunch.fix')}
        isCompact
        onPress={() => router.push(getCorrectionRoute(punch.correction))}
      />
    </PromptCard>
  );
}

export function FailedPunchCards() {
  return useFailedPunches()
    .slice(-MAX_VISIBLE_FAILURES)
    .map((punch) => <FailedPunchCard key={punch.id} punch={punch} />);
}

/** Asks about recent entries that lack a clock-out or are in conflict, unless a correction or another card covers them. */
export function EntryProblemCards({ entries }: { entries: TimeEntry[] }) {
  const failedEntryIds = useFailedPunches().map((punch) => punch.correction.entryId);
  const problemEntries = entries.filter(
    (entry) =>
      (entry.isMissingClockOut || entry.syncState === 'conflict') &&
      isEntryOnServer(entry) &&
      !entry.pendingCorrectionId &&
      !failedEntryIds.includes(entry.id),
  );

  return problemEntries.map(({ id, isMissingClockOut, workDate }) => {
    const problem = isMissingClockOut ? 'missingClockOut' : 'conflict';
    return (
      <PromptCard
        key={id}
        icon="alert-circle"
        tone="danger"
        title={getText(`today.${problem}.title`, { date: formatDate(workDate) })}
        message={getText(`today.${problem}.message`)}
      >
        <Button
          label={getText(`today.${problem}.action`)}
          variant="secondary"
          isCompact
          onPress={() => (isMissingClockOut ? openCorrectionForm({ entryId: id }) : openEntry(id))}
        />
      </PromptCard>
    );
  });
}
