import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { showSnackbar } from '@/components/ui/snackbar';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { ErrorTexts } from '@/lib/api/errorMessage';
import { showSubmitError } from '@/lib/form/showSubmitError';
import { useSubmissionId } from '@/lib/form/useSubmissionId';
import { getText } from '@/lib/i18n';

interface RequestSubmitOptions<Values extends FieldValues, Output> {
  createRequest: (body: Output & { id: string }) => Promise<unknown>;
  errorTexts?: ErrorTexts;
  fieldNames?: Partial<Record<string, FieldPath<Values>>>;
}

/** Returns the submit handler of a request form, which closes the form on success. It also guards unsent input. */
export function useRequestSubmit<Values extends FieldValues, Output extends object>(
  form: UseFormReturn<Values, unknown, Output>,
  { createRequest, errorTexts, fieldNames }: RequestSubmitOptions<Values, Output>,
) {
  const getSubmissionId = useSubmissionId();
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  return form.handleSubmit(async (values) => {
    try {
      await createRequest({ ...values, id: getSubmissionId(values) });
      showSnackbar(getText('requests.sent'));
      leaveForm();
    } catch (error) {
      showSubmitError(form, error, errorTexts, fieldNames);
    }
  });
}
