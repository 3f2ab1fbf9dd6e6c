import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormError } from '@/components/ui/FormFields';
import { showSnackbar } from '@/components/ui/snackbar';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { ErrorTexts } from '@/lib/api/errorMessage';
import { showSubmitError } from '@/lib/form/showSubmitError';
import { getText } from '@/lib/i18n';

interface SettingsFormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  savedMessage: string;
  errorTexts?: ErrorTexts;
  onSave: (values: Output) => Promise<unknown>;
  children: ReactNode;
}

/** Edits stored values. It goes back after a save, and asks before it discards an edit. */
export function SettingsFormScreen<Values extends FieldValues, Output>(props: SettingsFormScreenProps<Values, Output>) {
  const { title, form, savedMessage, errorTexts, onSave, children } = props;
  const leaveScreen = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  async function saveValues(values: Output) {
    try {
      await onSave(values);
      showSnackbar(savedMessage);
      leaveScreen();
    } catch (error) {
      showSubmitError(form, error, errorTexts);
    }
  }

  return (
    <DetailScreen
      accent="manager"
      title={title}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={getText('ui.actions.save')} onPress={form.handleSubmit(saveValues)} />
        </>
      }
    >
      {children}
    </DetailScreen>
  );
}
