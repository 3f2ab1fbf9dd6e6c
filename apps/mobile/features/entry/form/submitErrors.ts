import type { UseFormReturn } from 'react-hook-form';

import { isApiError, type ErrorTexts } from '@/lib/api/errorMessage';
import { showSubmitError } from '@/lib/form/showSubmitError';
import { getText } from '@/lib/i18n';
import type { Formatter } from '@/lib/time/formatter';

import type { EntryFormValues } from './formValues';

const ERROR_TEXTS: ErrorTexts = {
  end_before_start: 'entry.form.errors.endBeforeStart',
  end_in_future: 'entry.form.errors.endInFuture',
  entry_too_long: 'entry.form.errors.tooLong',
  breaks_too_long: 'entry.form.errors.breaksTooLong',
  break_total_mismatch: 'entry.form.errors.breakRulesChanged',
  reason_too_short: 'entry.form.errors.reasonLength',
  entry_changed: 'entry.form.errors.entryChanged',
  entry_voided: 'entry.form.errors.entryVoided',
};

export function showEntryError(
  form: UseFormReturn<EntryFormValues>,
  error: unknown,
  errorTexts: ErrorTexts,
  formatter: Formatter,
): void {
  const overlappingStart = isApiError(error) ? error.problem?.overlappingStart : undefined;
  if (typeof overlappingStart === 'string') {
    const start = formatter.formatDateTime(overlappingStart);
    form.setError('root.submit', { message: getText('entry.form.errors.overlap', { start }) });
  } else {
    showSubmitError(form, error, { ...ERROR_TEXTS, ...errorTexts }, { proposedStart: 'start', proposedEnd: 'end' });
  }
}
