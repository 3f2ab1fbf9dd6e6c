import type { AnyRequest, Decision } from '@arrivo/api-client';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { IconButton } from '@/components/ui/IconButton';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/Text';
import { useDecideRequest } from '@/features/request/queries';
import { getErrorMessage, type ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { DecisionSheet } from './DecisionSheet';

const ERROR_TEXTS: ErrorTexts = {
  request_not_pending: 'approvals.errors.notPending',
  self_approval: 'approvals.errors.ownRequest',
  entry_changed: 'approvals.outdated',
  entry_voided: 'approvals.outdated',
  entry_overlap: 'approvals.errors.entryOverlap',
};

/** Approve, Reject and the comment of one pending request. Closing the comment's sheet keeps its text. */
export function DecisionControls({ request, canApprove }: { request: AnyRequest; canApprove: boolean }) {
  const name = request.memberName;
  const [sheet, setSheet] = useState<'comment' | 'rejection'>();
  const [note, setNote] = useState('');
  const mutation = useDecideRequest(request.id);
  // The card stays until the list has been fetched again.
  const isSubmitted = mutation.isPending || mutation.isSuccess;

  async function decideRequest(decision: Decision) {
    if (isSubmitted) return;
    try {
      await mutation.mutateAsync({ decision, note });
      setSheet(undefined);
      showSnackbar(getText(`approvals.decided.${decision}`, { name }));
    } catch (error) {
      showSnackbar(getErrorMessage(error, ERROR_TEXTS));
    }
  }

  return (
    <>
      {note.trim() ? <Text variant="secondary">{getText('approvals.draftComment', { note })}</Text> : null}
      <View className="flex-row gap-2.5">
        <IconButton
          icon="chatbubble-outline"
          label={`${getText('approvals.addComment')}: ${name}`}
          isOutlined
          isDisabled={isSubmitted}
          onPress={() => setSheet('comment')}
        />
        <View className="flex-1">
          <EqualColumns>
            <Button
              label={getText('approvals.reject')}
              accessibilityLabel={`${getText('approvals.reject')}: ${name}`}
              variant="outline"
              isCompact
              isDisabled={isSubmitted}
              onPress={() => setSheet('rejection')}
            />
            <Button
              label={getText('approvals.approve')}
              accessibilityLabel={`${getText('approvals.approve')}: ${name}`}
              icon="checkmark"
              isCompact
              isDisabled={!canApprove}
              isLoading={isSubmitted && mutation.variables.decision === 'approve'}
              onPress={() => decideRequest('approve')}
            />
          </EqualColumns>
        </View>
      </View>
      {sheet && (
        <DecisionSheet
          memberName={name}
          hasApproveButton={sheet === 'comment' && canApprove}
          note={note}
          errorMessage={mutation.error ? getErrorMessage(mutation.error, ERROR_TEXTS) : undefined}
          onNoteChange={setNote}
          onDecide={decideRequest}
          onDismiss={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
