import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, isApiError, type ErrorTexts } from '../api/errorMessage';
import { getText } from '../i18n';

/**
 * Shows a failed submit under the form's field that the server named, and otherwise in FormError.
 * `fieldNames` maps the API's field names to the form's where they differ.
 */
export function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  errorTexts: ErrorTexts = {},
  fieldNames: Partial<Record<string, FieldPath<Values>>> = {},
): void {
  const fieldError = isApiError(error) ? error.fieldErrors[0] : undefined;
  const name = fieldError && (fieldNames[fieldError.field] ?? (fieldError.field as FieldPath<Values>));

  if (fieldError && name && form.getValues(name) !== undefined) {
    form.setError(
      name,
      { message: getText(errorTexts[fieldError.code] ?? 'ui.errors.invalidField') },
      { shouldFocus: true },
    );
  } else {
    form.setError('root.submit', { message: getErrorMessage(error, errorTexts) });
  }
}
