import type { CorrectionInput, TimeEntry } from '@arrivo/api-client';

import { Notice } from '@/components/ui/Notice';
import { useAssignedSites, useClockService } from '@/features/clock/hooks';
import { EntryForm, type EntrySubmission } from '@/features/entry/form/EntryForm';
import { getConflictPrefill, type EntryPrefill } from '@/features/entry/form/formValues';
import { toBreakInputs } from '@/features/entry/form/proposal';
import { useAdapters } from '@/lib/adapters/context';
import type { ErrorTexts } from '@/lib/api/errorMessage';
import { useSubmissionId } from '@/lib/form/useSubmissionId';
import { getText } from '@/lib/i18n';
import { formatDate } from '@/lib/time/formatter';

import { useCreateCorrection } from './queries';

const ERROR_TEXTS: ErrorTexts = {
  entry_open: 'correction.errors.entryOpen',
  correction_pending: 'correction.errors.alreadyPending',
  too_many_pending_corrections: 'correction.errors.tooManyPending',
};

export interface CorrectionFormProps {
  /** Undefined for a missing shift. */
  entry?: TimeEntry;
  prefill: EntryPrefill;
  /** The failed punch or offer that this correction settles. */
  failedPunchId?: string;
}

function buildInput(entry: TimeEntry | undefined, { proposal, reason }: EntrySubmission): Omit<CorrectionInput, 'id'> {
  if (proposal) {
    return {
      timeEntryId: entry?.id,
      siteId: proposal.siteId,
      proposedStart: proposal.start,
      proposedEnd: proposal.end,
      proposedBreaks: toBreakInputs(proposal),
      proposedBreaksMin: proposal.unpaidBreakMinutes,
      reason,
    };
  }
  if (!entry) throw new Error('a request to void needs an entry');
  const { id: timeEntryId, start, end = start } = entry;
  return { timeEntryId, isVoid: true, proposedStart: start, proposedEnd: end, proposedBreaksMin: 0, reason };
}

/** Adds what the route left open: the conflicting punch's times, or for a new shift the member's only site. */
function useCompletedPrefill({ entry, prefill }: CorrectionFormProps): EntryPrefill {
  const sites = useAssignedSites();
  if (!entry) return { ...prefill, siteId: prefill.siteId ?? (sites.length === 1 ? sites[0]?.id : undefined) };
  const conflict = getConflictPrefill(entry);
  return { ...prefill, start: prefill.start ?? conflict.start, end: prefill.end ?? conflict.end };
}

export function CorrectionForm(props: CorrectionFormProps) {
  const { entry, failedPunchId } = props;
  const { crashReporter } = useAdapters();
  const clockService = useClockService();
  const createCorrection = useCreateCorrection();
  const getSubmissionId = useSubmissionId();
  const prefill = useCompletedPrefill(props);

  async function handleSubmit(submission: EntrySubmission) {
    const input = buildInput(entry, submission);
    await createCorrection.mutateAsync({ ...input, id: getSubmissionId(input) });
    // The request is sent, so a failure to update the phone's storage must not read as a failed submission.
    if (failedPunchId) await clockService.dismissFailedPunch(failedPunchId).catch(crashReporter.recordError);
    return getText('correction.sent');
  }

  return (
    <EntryForm
      title={getText(entry ? 'correction.title' : 'correction.missingShiftTitle')}
      accent="hours"
      entry={entry}
      prefill={prefill}
      labels={{
        summary: entry ? formatDate(entry.workDate, 'long') : getText('correction.newShift'),
        after: getText('correction.proposed'),
        reasonHint: getText('correction.reasonHint'),
        submit: getText('correction.send'),
        submitVoid: getText('correction.sendRemoval'),
      }}
      submitIcon="paper-plane-outline"
      errorTexts={ERROR_TEXTS}
      onSubmit={handleSubmit}
    >
      {(prefill.start ?? prefill.end) !== undefined && <Notice message={getText('correction.prefilled')} />}
    </EntryForm>
  );
}
