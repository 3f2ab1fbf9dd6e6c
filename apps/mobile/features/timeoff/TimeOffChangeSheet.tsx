import type { TimeOffRequest } from '@arrivo/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { FormDateTimeField, FormError, FormTextField } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { showSnackbar } from '@/components/ui/snackbar';
import type { ErrorTexts } from '@/lib/api/errorMessage';
import { showSubmitError } from '@/lib/form/showSubmitError';
import { getText, type TextKey } from '@/lib/i18n';
import { formatDateRange } from '@/lib/time/formatter';

import { useCancelTimeOff, useShortenTimeOff } from './queries';
import { createShorteningSchema, MAX_NOTE_LENGTH } from './timeOffSchema';

const ERROR_TEXTS: ErrorTexts = {
  self_approval: 'timeOff.errors.ownTimeOff',
  time_off_not_approved: 'timeOff.errors.notApproved',
};

interface TimeOffChangeSheetProps {
  request: TimeOffRequest;
  isOpen: boolean;
  onClose: () => void;
}

/** Lets a manager shorten or cancel approved time off. It stays mounted while closed, which keeps its draft. */
export function TimeOffChangeSheet({ request, isOpen, onClose }: TimeOffChangeSheetProps) {
  const { startDate, endDate, memberName: name } = request;
  const canShorten = startDate !== endDate;
  const [mode, setMode] = useState<'shorten' | 'cancel'>(canShorten ? 'shorten' : 'cancel');
  const form = useForm({
    resolver: zodResolver(createShorteningSchema(request)),
    defaultValues: { startDate, endDate, note: '' },
  });
  const { control } = form;
  const shortening = useShortenTimeOff(request.id);
  const cancellation = useCancelTimeOff(request.id);

  async function reportOutcome(change: Promise<unknown>, successKey: TextKey) {
    try {
      await change;
      showSnackbar(getText(successKey));
      onClose();
    } catch (error) {
      showSubmitError(form, error, ERROR_TEXTS);
    }
  }

  const shortenTimeOff = form.handleSubmit((values) =>
    reportOutcome(shortening.mutateAsync(values), 'timeOff.change.shortened'),
  );
  const cancelTimeOff = () =>
    reportOutcome(cancellation.mutateAsync(form.getValues('note')), 'timeOff.change.cancelled');

  if (!isOpen) return null;
  return (
    <Sheet
      title={getText('timeOff.change.title', { name })}
      onDismiss={onClose}
      footer={
        <>
          <FormError control={control} />
          {mode === 'shorten' ? (
            <Button label={getText('timeOff.change.saveDates')} onPress={shortenTimeOff} />
          ) : (
            <Button label={getText('timeOff.change.confirmCancel')} variant="danger" onPress={cancelTimeOff} />
          )}
        </>
      }
    >
      {canShorten && (
        <SegmentedControl
          options={[
            { value: 'shorten', label: getText('timeOff.change.shorten') },
            { value: 'cancel', label: getText('timeOff.change.cancel') },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      {mode === 'shorten' ? (
        <EqualColumns>
          <FormDateTimeField control={control} name="startDate" mode="date" label={getText('timeOff.form.firstDay')} />
          <FormDateTimeField control={control} name="endDate" mode="date" label={getText('timeOff.form.lastDay')} />
        </EqualColumns>
      ) : (
        <Notice
          tone="warning"
          message={getText('timeOff.change.cancelWarning', { name, dates: formatDateRange(startDate, endDate) })}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={getText('approvals.comment')}
        hint={getText('approvals.commentHint', { name })}
        isOptional
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
