import type { TimeEntry } from '@arrivo/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { confirmAction } from '@/components/ui/confirmDialog';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { isEntryRunning } from '@/features/entry/entryTimes';
import { EntryForm, type EntrySubmission } from '@/features/entry/form/EntryForm';
import { EntryFormLoader } from '@/features/entry/form/EntryFormLoader';
import { toBreakInputs } from '@/features/entry/form/proposal';
import { useCreateEntry, useUpdateEntry, useVoidEntry } from '@/features/entry/queries';
import { parseDateParam } from '@/features/entry/routeParams';
import { useMember } from '@/features/member/useMember';
import { isApiError, type ErrorTexts } from '@/lib/api/errorMessage';
import { useSubmissionId } from '@/lib/form/useSubmissionId';
import { getText } from '@/lib/i18n';

const ERROR_TEXTS: ErrorTexts = { self_approval: 'entry.editor.ownEntry' };

function getEditorProps(memberName: string) {
  return {
    accent: 'manager',
    submitIcon: 'checkmark',
    errorTexts: ERROR_TEXTS,
    labels: {
      summary: memberName,
      after: getText('entry.editor.afterLabel'),
      reasonHint: getText('entry.editor.reasonHint'),
      submit: getText('entry.editor.save'),
      submitVoid: getText('entry.form.remove'),
    },
  } as const;
}

/** A manager adds, edits or voids a member's entry. */
export function EntryEditScreen() {
  const { memberId, entryId, date } = useLocalSearchParams<{ memberId: string; entryId?: string; date?: string }>();
  if (!entryId) return <NewEntryForm memberId={memberId} date={parseDateParam(date)} />;
  return (
    <EntryFormLoader entryId={entryId} title={getText('entry.editor.editTitle')} accent="manager">
      {({ entry, memberName }) => <ExistingEntryForm entry={entry} memberName={memberName} />}
    </EntryFormLoader>
  );
}

function NewEntryForm({ memberId, date }: { memberId: string; date: string | undefined }) {
  const memberQuery = useMember(memberId);
  const createEntry = useCreateEntry();
  const getSubmissionId = useSubmissionId();
  const title = getText('entry.editor.addTitle');

  async function handleSubmit({ proposal, reason }: EntrySubmission) {
    if (!proposal) return undefined;
    const { siteId, start, end } = proposal;
    const input = { memberId, siteId, start, end, breaks: toBreakInputs(proposal), reason };
    await createEntry.mutateAsync({ ...input, id: getSubmissionId(input) });
    return getText('entry.editor.saved');
  }

  if (!memberQuery.data) {
    return (
      <DetailScreen title={title} accent="manager">
        <QueryView query={memberQuery} skeleton={<CardsSkeleton />} />
      </DetailScreen>
    );
  }
  const { displayName, siteIds } = memberQuery.data;
  const prefill = { date, siteId: siteIds.length === 1 ? siteIds[0] : undefined };
  return (
    <EntryForm
      {...getEditorProps(displayName)}
      title={title}
      entry={undefined}
      prefill={prefill}
      onSubmit={handleSubmit}
    />
  );
}

function confirmRemoval(): Promise<boolean> {
  return confirmAction({
    title: getText('entry.editor.removeTitle'),
    message: getText('entry.editor.removeMessage'),
    confirmLabel: getText('entry.form.remove'),
    isDestructive: true,
  });
}

function ExistingEntryForm({ entry, memberName }: { entry: TimeEntry; memberName: string }) {
  const updateEntry = useUpdateEntry(entry.id);
  const voidEntry = useVoidEntry(entry.id);
  // A live update must not let the form overwrite a change before the manager has been told of it.
  const [openedVersion, setOpenedVersion] = useState<number | undefined>(entry.version);
  const version = openedVersion ?? entry.version;

  async function saveChange({ proposal, reason }: EntrySubmission) {
    if (proposal) {
      const { siteId, start, end, unpaidBreakMinutes } = proposal;
      const breaks = toBreakInputs(proposal);
      await updateEntry.mutateAsync({ version, siteId, start, end, breaks, unpaidBreakMinutes, reason });
      return getText('entry.editor.saved');
    }
    if (!(await confirmRemoval())) return undefined;
    await voidEntry.mutateAsync({ version, reason });
    return getText('entry.editor.removed');
  }

  function handleSubmit(submission: EntrySubmission) {
    return saveChange(submission).catch((error: unknown) => {
      if (isApiError(error) && error.code === 'entry_changed') setOpenedVersion(undefined);
      throw error;
    });
  }

  return (
    <EntryForm
      {...getEditorProps(memberName)}
      title={getText('entry.editor.editTitle')}
      entry={entry}
      prefill={{}}
      onSubmit={handleSubmit}
    >
      {isEntryRunning(entry) && <Notice message={getText('entry.editor.stillClockedIn')} />}
      {entry.pendingCorrectionId ? (
        <Notice tone="warning" message={getText('entry.editor.hasPendingCorrection')} />
      ) : null}
    </EntryForm>
  );
}
