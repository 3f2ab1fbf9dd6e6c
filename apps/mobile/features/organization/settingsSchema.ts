import type { Organization, OrganizationUpdate } from '@arrivo/api-client';
import { z } from 'zod';

import { getText } from '@/lib/i18n';
import { isTimeZoneSupported } from '@/lib/time/zoneNames';

export const PAY_PERIOD_KINDS = ['weekly', 'biweekly', 'semimonthly', 'monthly'] as const;

function createMinutesSchema(min: number, max: number) {
  const isInRange = (text: string) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return z
    .string()
    .trim()
    .refine(isInRange, { error: () => getText('settings.errors.minutesRange', { min, max }) })
    .transform(Number);
}

export const settingsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => getText('settings.errors.nameRequired') }),
  // A phone's time zone data may be older than the list of options.
  timezone: z.string().refine(isTimeZoneSupported, { error: () => getText('settings.errors.timezone') }),
  payPeriodKind: z.enum(PAY_PERIOD_KINDS),
  payPeriodAnchor: z.string(),
  weekStartDay: z.number(),
  undoWindowMin: createMinutesSchema(1, 60),
  maxPaidBreakMinutes: createMinutesSchema(0, 120),
});

export type SettingsFormValues = z.input<typeof settingsSchema>;
export type Settings = z.output<typeof settingsSchema>;

export function toFormValues(organization: Organization): SettingsFormValues {
  const { name, timezone, payPeriodKind, payPeriodAnchor, weekStartDay } = organization;
  return {
    name,
    timezone,
    payPeriodKind,
    payPeriodAnchor,
    weekStartDay,
    undoWindowMin: String(organization.undoWindowMin),
    maxPaidBreakMinutes: String(organization.maxPaidBreakMinutes),
  };
}

/**
 * Returns only what differs from `organization`, so that a save keeps another admin's changes.
 * The week start accompanies a pay period change, because the server may otherwise reset it to a default.
 */
export function selectChangedSettings(settings: Settings, organization: Organization): OrganizationUpdate {
  const update: OrganizationUpdate = Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => value !== organization[name as keyof Settings]),
  );
  return update.payPeriodKind || update.payPeriodAnchor ? { ...update, weekStartDay: settings.weekStartDay } : update;
}
