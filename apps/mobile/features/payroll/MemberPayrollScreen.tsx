import type { Member } from '@arrivo/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useController, useForm, type Control } from 'react-hook-form';

import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormTextField } from '@/components/ui/FormFields';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMemberOverview, useUpdateMember } from '@/features/member/queries';
import { SettingsFormScreen } from '@/features/organization/SettingsFormScreen';
import { getText } from '@/lib/i18n';

type PayrollDetails = Pick<Member, 'payrollId' | 'firstName' | 'lastName' | 'isOvertimeExempt'>;

function PayrollDetailFields({ control }: { control: Control<PayrollDetails> }) {
  const { field: exemptField } = useController({ control, name: 'isOvertimeExempt' });
  const nameProps = {
    control,
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
    maxLength: 100,
  } as const;

  return (
    <>
      <FormTextField
        control={control}
        name="payrollId"
        label={getText('payroll.details.payrollId')}
        hint={getText('payroll.details.payrollIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={50}
      />
      <FormTextField {...nameProps} name="firstName" label={getText('payroll.details.firstName')} />
      <FormTextField
        {...nameProps}
        name="lastName"
        label={getText('payroll.details.lastName')}
        hint={getText('payroll.details.nameHint')}
      />
      <ListCard>
        <SwitchRow
          title={getText('payroll.details.exempt')}
          subtitle={getText('payroll.details.exemptHint')}
          value={exemptField.value}
          onChange={exemptField.onChange}
        />
      </ListCard>
    </>
  );
}

function MemberPayrollForm({ member }: { member: Member }) {
  const { payrollId, firstName, lastName, isOvertimeExempt } = member;
  const updateMember = useUpdateMember(member.id);
  const form = useForm<PayrollDetails>({
    values: { payrollId, firstName, lastName, isOvertimeExempt },
    resetOptions: { keepDirtyValues: true },
  });

  return (
    <SettingsFormScreen
      form={form}
      title={getText('payroll.details.title')}
      savedMessage={getText('payroll.details.saved')}
      errorTexts={{ payroll_id_taken: 'payroll.details.payrollIdTaken' }}
      onSave={(details) => updateMember.mutateAsync(details)}
    >
      <ListCard>
        <Row leading={<Avatar name={member.displayName} />} title={member.displayName} subtitle={member.email} />
      </ListCard>
      <PayrollDetailFields control={form.control} />
    </SettingsFormScreen>
  );
}

/** The values that identify a member in a payroll system, and whether overtime applies to them. */
export function MemberPayrollScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMemberOverview(id);

  if (query.data) return <MemberPayrollForm member={query.data.member} />;
  return (
    <DetailScreen accent="manager" title={getText('payroll.details.title')}>
      <QueryView query={query} skeleton={<CardsSkeleton />} />
    </DetailScreen>
  );
}
