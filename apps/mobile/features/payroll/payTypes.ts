import type { PayrollMember } from '@arrivo/api-client';

import { getLocaleTag, getText } from '@/lib/i18n';

export const PAY_TYPES = ['regularMinutes', 'overtimeMinutes', 'doubleTimeMinutes'] as const;

export type PayType = (typeof PAY_TYPES)[number];
export type MinutesByPayType = Record<PayType, number>;

export function sumPayTypes(minutes: MinutesByPayType): number {
  return PAY_TYPES.reduce((total, payType) => total + minutes[payType], 0);
}

export function sumTimeOffMinutes({ timeOff }: PayrollMember): number {
  return timeOff ? timeOff.vacationMinutes + timeOff.sickMinutes + timeOff.unpaidMinutes + timeOff.otherMinutes : 0;
}

/** Returns a text such as "2 h 00 min overtime" for each of `payTypes` that is not zero. */
export function listPayTypeAmounts(
  minutes: MinutesByPayType,
  formatMinutes: (minutes: number) => string,
  payTypes: readonly PayType[] = PAY_TYPES,
): string[] {
  return payTypes
    .filter((payType) => minutes[payType] !== 0)
    .map((payType) => getText(`payroll.payTypeAmounts.${payType}`, { duration: formatMinutes(minutes[payType]) }));
}

/** Returns "6.5 h", "431 h" or "1.4k h", for a tile that has room for three digits. */
export function formatRoundedHours(minutes: number): string {
  const hours = minutes / 60;
  const isInThousands = Math.round(hours) >= 1000;
  const figure = isInThousands ? hours / 1000 : hours;
  const maximumFractionDigits = figure < (isInThousands ? 10 : 100) ? 1 : 0;
  return getText(isInThousands ? 'payroll.stats.thousandHours' : 'payroll.stats.hours', {
    hours: figure.toLocaleString(getLocaleTag(), { maximumFractionDigits }),
  });
}
