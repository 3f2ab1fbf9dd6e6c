import type { OvertimeRule } from '@arrivo/api-client';
import { useState } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { ListCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { formatWeekday } from '@/lib/time/formatter';

import { OVERTIME_RULES, type PayrollSettings, type PayrollSettingsValues } from './payrollSettingsSchema';

/** US federal rules count rests of up to this length as work. */
const PROPOSED_PAID_BREAK_MINUTES = '20';
const NO_PAID_BREAK_MINUTES = '0';

export function OvertimeFields({ form }: { form: UseFormReturn<PayrollSettingsValues, unknown, PayrollSettings> }) {
  const { control } = form;
  const { weekStartDay } = useMe().organization;
  const { field: ruleField } = useController({ control, name: 'overtimeRule' });
  const paidBreakMinutes = useWatch({ control, name: 'maxPaidBreakMinutes' });
  const [hasProposed, setHasProposed] = useState(false);
  const isProposalShown = hasProposed && paidBreakMinutes === PROPOSED_PAID_BREAK_MINUTES;

  function selectRule(rule: OvertimeRule) {
    const shouldPropose = ruleField.value === 'none' && rule !== 'none' && paidBreakMinutes === NO_PAID_BREAK_MINUTES;
    const shouldWithdraw = rule === 'none' && isProposalShown;
    ruleField.onChange(rule);
    if (!shouldPropose && !shouldWithdraw) return;
    form.setValue('maxPaidBreakMinutes', shouldPropose ? PROPOSED_PAID_BREAK_MINUTES : NO_PAID_BREAK_MINUTES, {
      shouldDirty: true,
    });
    setHasProposed(shouldPropose);
  }

  return (
    <>
      <ListCard>
        {OVERTIME_RULES.map((rule) => (
          <OptionRow
            key={rule}
            role="radio"
            label={getText(`payroll.settings.rules.${rule}`)}
            description={getText(`payroll.settings.ruleDescriptions.${rule}`)}
            isSelected={rule === ruleField.value}
            onPress={() => selectRule(rule)}
          />
        ))}
      </ListCard>
      <Text variant="secondary" className="px-1">
        {getText('payroll.settings.scope', { weekday: formatWeekday(weekStartDay) })}
      </Text>
      {ruleField.value === 'weekly' && (
        <FormTextField
          control={control}
          name="thresholdHours"
          label={getText('payroll.settings.threshold')}
          suffix={getText('payroll.settings.thresholdUnit')}
          keyboardType="decimal-pad"
          maxLength={6}
        />
      )}
      {isProposalShown && <Notice message={getText('payroll.settings.paidBreakProposal')} />}
      <FormTextField
        control={control}
        name="maxPaidBreakMinutes"
        label={getText('settings.fields.maxPaidBreakMinutes')}
        hint={getText('settings.hints.maxPaidBreakMinutes')}
        suffix={getText('settings.minutesUnit')}
        keyboardType="number-pad"
        maxLength={3}
      />
    </>
  );
}
