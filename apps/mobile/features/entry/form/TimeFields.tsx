import type { Control } from 'react-hook-form';

import { EqualColumns } from '@/components/ui/EqualColumns';
import { FormDateTimeField, FormSelectField } from '@/components/ui/FormFields';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { useNow } from '@/lib/time/useNow';

import { BreakFields } from './BreakFields';
import type { EntryFormValues } from './formValues';
import { resolveTimes } from './proposal';
import type { SiteOption } from './useSiteOptions';
import { WallTimeField } from './WallTimeField';

interface TimeFieldsProps {
  control: Control<EntryFormValues>;
  values: EntryFormValues;
  siteOptions: SiteOption[];
}

export function TimeFields({ control, values, siteOptions }: TimeFieldsProps) {
  const formatter = useFormatter();
  const now = useNow();
  const { start, end, breaks } = resolveTimes(values, formatter.timeZone);
  const zoneNote = formatter.getZoneNote(start ?? now);
  const fieldProps = { control, startDate: values.date };

  return (
    <>
      <FormDateTimeField control={control} name="date" mode="date" label={getText('entry.form.date')} />
      <EqualColumns>
        <WallTimeField {...fieldProps} name="start" label={getText('entry.form.start')} instant={start} />
        <WallTimeField {...fieldProps} name="end" label={getText('entry.form.end')} instant={end} />
      </EqualColumns>
      {zoneNote ? <Text variant="secondary">{zoneNote}</Text> : null}
      <BreakFields {...fieldProps} resolvedBreaks={breaks} />
      {siteOptions.length > 0 && (
        <FormSelectField control={control} name="siteId" label={getText('entry.form.site')} options={siteOptions} />
      )}
    </>
  );
}
