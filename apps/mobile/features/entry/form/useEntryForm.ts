import type { EntrySnapshot, TimeEntry } from '@arrivo/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useMe } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';

import { compareSnapshots } from '../snapshotChanges';
import { createEntrySchema } from './entrySchema';
import { createFormValues, type EntryFormValues, type EntryPrefill } from './formValues';
import { buildProposal } from './proposal';
import { useSiteOptions } from './useSiteOptions';

/** Returns the form's state with a live preview of the entry that it describes. */
export function useEntryForm(entry: TimeEntry | undefined, prefill: EntryPrefill) {
  const { clock } = useAdapters();
  const { timezone: timeZone, maxPaidBreakMinutes } = useMe().organization;
  const context = { entry, timeZone, maxPaidBreakMinutes };
  const form = useForm<EntryFormValues>({
    defaultValues: createFormValues(entry, prefill, timeZone),
    resolver: zodResolver(createEntrySchema(context, () => clock.now())),
  });
  const values = useWatch({ control: form.control, compute: (watchedValues) => watchedValues });
  const siteOptions = useSiteOptions(entry);

  // One time's error can be fixed in another field, and the library revalidates only the field that changed.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => form.formState.isSubmitted && void form.trigger(),
      }),
    [form],
  );

  const isVoid = values.mode === 'void';
  const proposal = isVoid ? undefined : buildProposal(values, context);
  const siteName = siteOptions.find((option) => option.value === values.siteId)?.label;
  const preview: EntrySnapshot | undefined =
    isVoid && entry ? { ...entry, state: 'voided', workedMinutes: 0 } : proposal && { ...proposal, siteName };
  // Saving the same times still resolves a conflict.
  const isUnchanged =
    entry?.syncState === 'synced' &&
    proposal?.breaks.length === values.breaks.length &&
    !Object.values(compareSnapshots(entry, proposal)).includes(true);

  return { form, values, siteOptions, isVoid, proposal, preview, isUnchanged };
}
