import type { ScheduleDay } from '@arrivo/api-client';
import { useState, type ReactNode } from 'react';

import { showSnackbar } from '@/components/ui/snackbar';
import { SubmitSheet } from '@/components/ui/SubmitSheet';
import { Text } from '@/components/ui/Text';
import type { ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { useEditSchedule } from './queries';

const ERROR_TEXTS: ErrorTexts = { shift_overlap: 'schedule.errors.overlap' };

interface ScheduleEditSheetProps {
  title: string;
  memberId: string;
  /** The rows being edited. Empty when the sheet adds rows. */
  originalDays: ScheduleDay[];
  editedDays: ScheduleDay[];
  /** When false, the fields show why. */
  isValid: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** Saves or deletes some rows of a schedule. It asks before deleting inside the sheet, which would cover a dialog. */
export function ScheduleEditSheet({ memberId, originalDays, editedDays, onDismiss, ...props }: ScheduleEditSheetProps) {
  const editSchedule = useEditSchedule(memberId);
  const [isDeleting, setIsDeleting] = useState(false);

  async function saveDays() {
    await editSchedule.mutateAsync({ removedDays: originalDays, addedDays: isDeleting ? [] : editedDays });
    onDismiss();
    showSnackbar(getText('schedule.saved'));
  }

  if (isDeleting) {
    return (
      <SubmitSheet
        title={getText('schedule.delete.title')}
        submitLabel={getText('schedule.delete.button')}
        submitVariant="danger"
        secondaryAction={{
          label: getText('schedule.delete.keep'),
          variant: 'outline',
          onPress: () => setIsDeleting(false),
        }}
        onSubmit={saveDays}
        onDismiss={onDismiss}
      >
        <Text color="secondary">
          {getText(originalDays[0]?.date ? 'schedule.delete.datedMessage' : 'schedule.delete.weeklyMessage')}
        </Text>
      </SubmitSheet>
    );
  }

  return (
    <SubmitSheet
      title={props.title}
      isDisabled={!props.isValid}
      errorTexts={ERROR_TEXTS}
      secondaryAction={
        originalDays.length > 0
          ? { label: getText('schedule.delete.button'), variant: 'danger', onPress: () => setIsDeleting(true) }
          : undefined
      }
      onSubmit={saveDays}
      onDismiss={onDismiss}
    >
      {props.children}
    </SubmitSheet>
  );
}
