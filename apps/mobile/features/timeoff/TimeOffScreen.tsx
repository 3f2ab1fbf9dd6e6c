import type { TimeOffType } from '@arrivo/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Field } from '@/components/ui/Field';
import { FormError, FormTextField } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { useRequestSubmit } from '@/features/request/useRequestSubmit';
import { getText } from '@/lib/i18n';

import { useCreateTimeOff } from './queries';
import { countDays, TIME_OFF_ICONS, TIME_OFF_TYPES } from './timeOff';
import { createTimeOffSchema, MAX_NOTE_LENGTH } from './timeOffSchema';
import { TimeOffSummary } from './TimeOffSummary';

function TypeField({ value, onChange }: { value: TimeOffType; onChange: (type: TimeOffType) => void }) {
  const label = getText('timeOff.form.type');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {TIME_OFF_TYPES.map((type) => (
          <View key={type} className="min-w-[48%] grow basis-auto">
            <Chip
              role="radio"
              label={getText(`timeOff.types.${type}`)}
              icon={TIME_OFF_ICONS[type]}
              isSelected={type === value}
              onPress={() => onChange(type)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

export function TimeOffScreen() {
  const form = useForm({
    resolver: zodResolver(createTimeOffSchema()),
    defaultValues: { type: 'vacation' as const, startDate: '', endDate: '', note: '' },
  });
  const { control } = form;
  const type = useController({ control, name: 'type' });
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate', rules: { deps: 'startDate' } });
  const dates = { startDate: start.field.value, endDate: end.field.value };
  const creation = useCreateTimeOff();

  /** Most time off is one day, so the last day follows the first until the member moves it. */
  function handleStartChange(startDate: string) {
    if (dates.endDate < startDate || dates.endDate === dates.startDate) form.setValue('endDate', startDate);
    start.field.onChange(startDate);
  }

  const submitForm = useRequestSubmit(form, {
    createRequest: creation.mutateAsync,
    errorTexts: { time_off_overlap: 'timeOff.errors.overlap' },
  });

  return (
    <DetailScreen
      title={getText('timeOff.form.title')}
      footer={
        <>
          <FormError control={control} />
          <Button label={getText('requests.send')} icon="paper-plane-outline" onPress={submitForm} />
        </>
      }
    >
      <TypeField value={type.field.value} onChange={type.field.onChange} />
      <EqualColumns>
        <DateTimeField
          mode="date"
          label={getText('timeOff.form.firstDay')}
          value={dates.startDate}
          onChange={handleStartChange}
          error={start.fieldState.error?.message}
        />
        <DateTimeField
          mode="date"
          label={getText('timeOff.form.lastDay')}
          value={dates.endDate}
          onChange={end.field.onChange}
          error={end.fieldState.error?.message}
        />
      </EqualColumns>
      {countDays(dates) >= 1 && <TimeOffSummary dates={dates} />}
      <FormTextField
        control={control}
        name="note"
        label={getText('timeOff.form.note')}
        isOptional
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <Notice tone="neutral" icon="shield-checkmark" message={getText('timeOff.form.privacy')} />
    </DetailScreen>
  );
}
