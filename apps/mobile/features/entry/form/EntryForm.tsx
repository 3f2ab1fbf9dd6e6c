import type { TimeEntry } from '@arrivo/api-client';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormError, FormTextField } from '@/components/ui/FormFields';
import type { IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';
import type { AccentName } from '@/lib/theme/tokens';
import { useFormatter } from '@/lib/time/context';

import { MinutesDeltaBadge } from '../MinutesDeltaBadge';
import { TimesComparison } from '../TimesComparison';
import { MAX_REASON_LENGTH } from './entrySchema';
import type { EntryPrefill } from './formValues';
import type { Proposal } from './proposal';
import { showEntryError } from './submitErrors';
import { TimeFields } from './TimeFields';
import { useEntryForm } from './useEntryForm';

export interface EntrySubmission {
  /** Undefined to void the entry. */
  proposal: Proposal | undefined;
  reason: string;
}

interface EntryFormProps {
  title: string;
  accent: AccentName;
  /** Undefined for a new entry. */
  entry: TimeEntry | undefined;
  prefill: EntryPrefill;
  labels: Record<'summary' | 'after' | 'reasonHint' | 'submit' | 'submitVoid', string>;
  submitIcon: IconName;
  errorTexts: ErrorTexts;
  /** Resolves with the success message, or with undefined when the person cancels. */
  onSubmit: (submission: EntrySubmission) => Promise<string | undefined>;
  /** Notices above the form. */
  children?: ReactNode;
}

/** The screen that a member's correction and a manager's edit share. */
export function EntryForm({ entry, labels, ...props }: EntryFormProps) {
  const formatter = useFormatter();
  const { form, values, siteOptions, isVoid, proposal, preview, isUnchanged } = useEntryForm(entry, props.prefill);
  const { control } = form;
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  // The reason is the last field, so on a small phone its error is below the visible area.
  const reasonNote = form.formState.errors.reason ? getText('entry.form.reasonMissing') : undefined;

  const handleSubmit = form.handleSubmit(async ({ reason }) => {
    try {
      const successMessage = await props.onSubmit({ proposal, reason: reason.trim() });
      if (successMessage === undefined) return;
      showSnackbar(successMessage);
      leaveForm();
    } catch (error) {
      showEntryError(form, error, props.errorTexts, formatter);
    }
  });

  return (
    <DetailScreen
      title={props.title}
      accent={props.accent}
      footerNote={isUnchanged ? getText('entry.form.unchanged') : reasonNote}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={isVoid ? labels.submitVoid : labels.submit}
            variant={isVoid ? 'danger' : 'primary'}
            icon={isVoid ? 'trash-outline' : props.submitIcon}
            isDisabled={isUnchanged}
            onPress={() => handleSubmit()}
          />
        </>
      }
    >
      {props.children}
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text weight="semibold" className="shrink">
            {labels.summary}
          </Text>
          {preview && <MinutesDeltaBadge deltaMinutes={preview.workedMinutes - (entry?.workedMinutes ?? 0)} />}
        </View>
        <TimesComparison before={entry} after={preview} afterLabel={labels.after} />
      </Card>
      {entry && (
        <SegmentedControl
          value={values.mode}
          onChange={(mode) => form.setValue('mode', mode, { shouldDirty: true })}
          options={[
            { value: 'edit', label: getText('entry.form.changeTimes') },
            { value: 'void', label: getText('entry.form.remove') },
          ]}
        />
      )}
      {!isVoid && <TimeFields control={control} values={values} siteOptions={siteOptions} />}
      <FormTextField
        control={control}
        name="reason"
        label={getText('entry.form.reason')}
        hint={labels.reasonHint}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </DetailScreen>
  );
}
