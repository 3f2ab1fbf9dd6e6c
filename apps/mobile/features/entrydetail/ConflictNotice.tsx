import type { EntryConflict, TimeEntry } from '@arrivo/api-client';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAcknowledgeEntry } from '@/features/entry/queries';
import { getText, type TextKey } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import type { Formatter } from '@/lib/time/formatter';

const REASON_TEXTS: Partial<Record<string, TextKey>> = {
  late_exit: 'entry.conflict.lateExit',
  entry_corrected: 'entry.conflict.corrected',
  entry_overlap: 'entry.conflict.overlap',
};

function describeConflict({ reason, reportedStart, reportedEnd }: EntryConflict, { formatTime }: Formatter): string {
  return [
    getText(REASON_TEXTS[reason] ?? 'entry.conflict.other'),
    reportedStart && getText('entry.conflict.reportedStart', { time: formatTime(reportedStart) }),
    reportedEnd && getText('entry.conflict.reportedEnd', { time: formatTime(reportedEnd) }),
    getText('entry.conflict.stillCounts'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Explains a missing clock-out or a conflict. The entry's own member can accept the recorded times. */
export function ConflictNotice({ entry, isOwn }: { entry: TimeEntry; isOwn: boolean }) {
  const formatter = useFormatter();
  const acknowledgeEntry = useAcknowledgeEntry(entry.id);

  async function handleAcknowledge() {
    await acknowledgeEntry.mutateAsync();
    showSnackbar(getText('entry.detail.acknowledged'));
  }

  if (entry.isMissingClockOut) {
    return (
      <Notice
        tone="danger"
        title={getText('entry.conflict.missingClockOutTitle')}
        message={getText('entry.conflict.missingClockOut')}
      />
    );
  }
  if (!entry.conflict) return null;
  return (
    <Notice
      tone="warning"
      title={getText('entry.conflict.title')}
      message={describeConflict(entry.conflict, formatter)}
    >
      {isOwn && entry.state === 'closed' && (
        <Button
          variant="outline"
          isCompact
          icon="checkmark"
          label={getText('entry.detail.acknowledge')}
          onPress={handleAcknowledge}
        />
      )}
    </Notice>
  );
}
