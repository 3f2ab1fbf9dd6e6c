import type { DateRange, PayPeriodPreview } from '@arrivo/api-client';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormDateTimeField, FormSelectField } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { countDaysBetween } from '@/lib/time/dates';
import { formatDate, formatDateRange } from '@/lib/time/formatter';

import { usePayPeriodPreview } from './queries';
import { PAY_PERIOD_KINDS, type Settings, type SettingsFormValues } from './settingsSchema';

function PeriodLine({ period: { startDate, endDate }, isCurrent }: { period: DateRange; isCurrent: boolean }) {
  const length = getText('settings.preview.dayCount', { count: countDaysBetween(startDate, endDate) + 1 });
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text weight={isCurrent ? 'bold' : 'medium'}>{formatDateRange(startDate, endDate)}</Text>
      <Text variant="secondary">{isCurrent ? `${getText('settings.preview.current')} · ${length}` : length}</Text>
    </View>
  );
}

function PreviewCard({ preview: { periods, effectiveFrom } }: { preview: PayPeriodPreview }) {
  return (
    <Card>
      {periods.map((period, index) => (
        <PeriodLine key={period.startDate} period={period} isCurrent={index === 0} />
      ))}
      {effectiveFrom ? (
        <Notice message={getText('settings.preview.effectiveFrom', { date: formatDate(effectiveFrom) })} />
      ) : null}
    </Card>
  );
}

/** The pay period's kind and anchor, with the periods that they would give. */
export function PayPeriodFields({ control }: { control: Control<SettingsFormValues, unknown, Settings> }) {
  const [kind, anchor] = useWatch({ control, name: ['payPeriodKind', 'payPeriodAnchor'] });
  const previewQuery = usePayPeriodPreview(kind, anchor);

  return (
    <>
      <FormSelectField
        control={control}
        name="payPeriodKind"
        label={getText('settings.fields.payPeriodKind')}
        options={PAY_PERIOD_KINDS.map((value) => ({ value, label: getText(`settings.payPeriodKinds.${value}`) }))}
      />
      {kind !== 'semimonthly' && (
        <FormDateTimeField
          control={control}
          name="payPeriodAnchor"
          mode="date"
          dateStyle="withYear"
          label={getText('settings.fields.payPeriodAnchor')}
          hint={getText('settings.hints.payPeriodAnchor')}
        />
      )}
      <QueryView query={previewQuery} skeleton={<CardsSkeleton cardCount={1} />}>
        {(preview) => <PreviewCard preview={preview} />}
      </QueryView>
    </>
  );
}
