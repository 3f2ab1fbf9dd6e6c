import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormFields';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { AdminOnlyScreen } from '@/features/organization/AdminOnlyScreen';
import { useUpdateOrganization } from '@/features/organization/queries';
import { SettingsFormScreen } from '@/features/organization/SettingsFormScreen';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';

import { OvertimeFields } from './OvertimeFields';
import {
  payrollSettingsSchema,
  toPayrollSettingsValues,
  type PayrollSettings,
  type PayrollSettingsValues,
} from './payrollSettingsSchema';

const EARNING_CODE_FIELDS = ['regularEarningCode', 'overtimeEarningCode', 'doubleTimeEarningCode'] as const;

function ExportCodeFields({ control }: { control: Control<PayrollSettingsValues, unknown, PayrollSettings> }) {
  return (
    <>
      <Text variant="secondary" className="px-1">
        {getText('payroll.settings.codesHint')}
      </Text>
      <FormTextField
        control={control}
        name="payrollCompanyCode"
        label={getText('payroll.settings.companyCode')}
        hint={getText('payroll.settings.companyCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={8}
      />
      {EARNING_CODE_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={getText(`payroll.settings.${name}`)}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={20}
        />
      ))}
    </>
  );
}

function PayrollSettingsForm() {
  const updateOrganization = useUpdateOrganization();
  const form = useForm({
    resolver: zodResolver(payrollSettingsSchema),
    values: toPayrollSettingsValues(useMe().organization),
    resetOptions: { keepDirtyValues: true },
  });

  return (
    <SettingsFormScreen
      form={form}
      title={getText('payroll.settings.title')}
      savedMessage={getText('payroll.settings.saved')}
      onSave={(settings) => updateOrganization.mutateAsync(settings)}
    >
      <SectionHeader title={getText('payroll.settings.overtime')} />
      <OvertimeFields form={form} />
      <SectionHeader title={getText('payroll.settings.codes')} />
      <ExportCodeFields control={form.control} />
    </SettingsFormScreen>
  );
}

export function PayrollSettingsScreen() {
  return useMe().member.isAdmin ? (
    <PayrollSettingsForm />
  ) : (
    <AdminOnlyScreen title={getText('payroll.settings.title')} />
  );
}
