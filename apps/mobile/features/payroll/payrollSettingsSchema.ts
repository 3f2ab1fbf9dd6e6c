import type { Organization } from '@arrivo/api-client';
import { z } from 'zod';

import { settingsSchema } from '@/features/organization/settingsSchema';
import { getText } from '@/lib/i18n';

export const OVERTIME_RULES = ['none', 'weekly', 'california'] as const;

const MIN_THRESHOLD_MINUTES = 60;
const MAX_THRESHOLD_MINUTES = 7 * 24 * 60;

/** Accepts a decimal point or comma. Returns undefined for text that is not a threshold within the limits. */
function parseThresholdMinutes(hoursText: string): number | undefined {
  if (!/^\d+([.,]\d*)?$/.test(hoursText)) return undefined;
  const minutes = Math.round(Number(hoursText.replace(',', '.')) * 60);
  return minutes >= MIN_THRESHOLD_MINUTES && minutes <= MAX_THRESHOLD_MINUTES ? minutes : undefined;
}

export const payrollSettingsSchema = z
  .object({
    overtimeRule: z.enum(OVERTIME_RULES),
    thresholdHours: z.string().trim(),
    maxPaidBreakMinutes: settingsSchema.shape.maxPaidBreakMinutes,
    payrollCompanyCode: z.string().trim(),
    regularEarningCode: z.string().trim(),
    overtimeEarningCode: z.string().trim(),
    doubleTimeEarningCode: z.string().trim(),
  })
  // Only the weekly rule shows the threshold, so the other rules neither check nor save it.
  .refine((values) => values.overtimeRule !== 'weekly' || parseThresholdMinutes(values.thresholdHours) !== undefined, {
    path: ['thresholdHours'],
    error: () => getText('payroll.settings.thresholdError'),
  })
  .transform(({ thresholdHours, ...settings }) => ({
    ...settings,
    weeklyOvertimeThresholdMinutes:
      settings.overtimeRule === 'weekly' ? parseThresholdMinutes(thresholdHours) : undefined,
  }));

export type PayrollSettingsValues = z.input<typeof payrollSettingsSchema>;
export type PayrollSettings = z.output<typeof payrollSettingsSchema>;

export function toPayrollSettingsValues(organization: Organization): PayrollSettingsValues {
  return {
    overtimeRule: organization.overtimeRule,
    thresholdHours: String(Number((organization.weeklyOvertimeThresholdMinutes / 60).toFixed(2))),
    maxPaidBreakMinutes: String(organization.maxPaidBreakMinutes),
    payrollCompanyCode: organization.payrollCompanyCode,
    regularEarningCode: organization.regularEarningCode,
    overtimeEarningCode: organization.overtimeEarningCode,
    doubleTimeEarningCode: organization.doubleTimeEarningCode,
  };
}
