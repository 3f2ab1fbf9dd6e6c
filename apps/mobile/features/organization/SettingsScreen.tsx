import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { ListCard } from '@/components/ui/Card';
import { FormSelectField, FormTextField } from '@/components/ui/FormFields';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMe } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { formatWeekday } from '@/lib/time/formatter';
import { useNow } from '@/lib/time/useNow';
import { formatUtcOffset } from '@/lib/time/zonedTime';

import { AdminOnlyScreen } from './AdminOnlyScreen';
import { PayPeriodFields } from './PayPeriodFields';
import { useUpdateOrganization } from './queries';
import { SettingsFormScreen } from './SettingsFormScreen';
import {
  selectChangedSettings,
  settingsSchema,
  toFormValues,
  type Settings,
  type SettingsFormValues,
} from './settingsSchema';
import { listTimeZoneOptions } from './timeZones';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MINUTE_SETTINGS = ['undoWindowMin', 'maxPaidBreakMinutes'] as const;

function SettingsFields({ control }: { control: Control<SettingsFormValues, unknown, Settings> }) {
  const { device } = useAdapters();
  const utcOffset = formatUtcOffset(useNow(), useWatch({ control, name: 'timezone' }));
  const { organization } = useMe();
  return (
    <>
      <FormTextField control={control} name="name" label={getText('settings.fields.name')} maxLength={100} />
      <FormSelectField
        control={control}
        name="timezone"
        label={getText('settings.fields.timezone')}
        hint={[utcOffset, getText('settings.hints.timezone')].filter(Boolean).join(' · ')}
        options={listTimeZoneOptions([organization.timezone, device.timeZone])}
      />
      <SectionHeader title={getText('settings.sections.pay')} />
      <PayPeriodFields control={control} />
      <FormSelectField
        control={control}
        name="weekStartDay"
        label={getText('settings.fields.weekStartDay')}
        hint={getText('settings.hints.weekStartDay')}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
      />
      <ListCard>
        <Row
          title={getText('settings.payroll.title')}
          subtitle={getText('settings.payroll.hint')}
          leading={<IconTile name="wallet-outline" />}
          onPress={() => router.push('/payroll-settings')}
        />
      </ListCard>
      <SectionHeader title={getText('settings.sections.clocking')} />
      {MINUTE_SETTINGS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={getText(`settings.fields.${name}`)}
          hint={getText(`settings.hints.${name}`)}
          suffix={getText('settings.minutesUnit')}
          keyboardType="number-pad"
          maxLength={3}
        />
      ))}
    </>
  );
}

function SettingsForm() {
  const { organization } = useMe();
  const updateOrganization = useUpdateOrganization();
  // Fields that the admin has not edited follow the stored settings, which the payroll settings screen also changes.
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    // A submit cannot focus the time zone's field, so its error shows as soon as the zone is chosen.
    mode: 'onChange',
    values: toFormValues(organization),
    resetOptions: { keepDirtyValues: true },
  });

  return (
    <SettingsFormScreen
      form={form}
      title={getText('settings.title')}
      savedMessage={getText('settings.saved')}
      errorTexts={{ invalid_timezone: 'settings.errors.timezone' }}
      onSave={(settings) => updateOrganization.mutateAsync(selectChangedSettings(settings, organization))}
    >
      <SettingsFields control={form.control} />
    </SettingsFormScreen>
  );
}

export function SettingsScreen() {
  return useMe().member.isAdmin ? <SettingsForm /> : <AdminOnlyScreen title={getText('settings.title')} />;
}
