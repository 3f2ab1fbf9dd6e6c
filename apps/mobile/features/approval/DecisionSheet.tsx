import type { Decision } from '@arrivo/api-client';

import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { getText } from '@/lib/i18n';

const MAX_COMMENT_LENGTH = 500;

interface DecisionSheetProps {
  memberName: string;
  /** Without it the sheet only confirms a rejection. */
  hasApproveButton: boolean;
  note: string;
  errorMessage?: string;
  onNoteChange: (note: string) => void;
  onDecide: (decision: Decision) => Promise<void>;
  onDismiss: () => void;
}

export function DecisionSheet({
  memberName: name,
  hasApproveButton,
  errorMessage,
  onDecide,
  ...props
}: DecisionSheetProps) {
  return (
    <Sheet
      title={getText(hasApproveButton ? 'approvals.addComment' : 'approvals.rejectTitle')}
      onDismiss={props.onDismiss}
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <EqualColumns>
            <Button
              label={getText(hasApproveButton ? 'approvals.reject' : 'approvals.confirmReject')}
              variant={hasApproveButton ? 'outline' : 'danger'}
              onPress={() => onDecide('reject')}
            />
            {hasApproveButton && (
              <Button label={getText('approvals.approve')} icon="checkmark" onPress={() => onDecide('approve')} />
            )}
          </EqualColumns>
        </>
      }
    >
      <TextField
        label={getText('approvals.comment')}
        hint={getText('approvals.commentHint', { name })}
        isOptional
        multiline
        autoFocus={hasApproveButton}
        maxLength={MAX_COMMENT_LENGTH}
        value={props.note}
        onChange={props.onNoteChange}
      />
    </Sheet>
  );
}
