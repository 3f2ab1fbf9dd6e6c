import type { TimeOffType } from '@arrivo/api-client';

import type { IconName } from '@/components/ui/Icon';
import { getText } from '@/lib/i18n';
import { countDaysBetween } from '@/lib/time/dates';
import { formatDateRange } from '@/lib/time/formatter';

export const TIME_OFF_TYPES = ['vacation', 'sick', 'unpaid', 'other'] as const satisfies TimeOffType[];

export const TIME_OFF_ICONS: Record<TimeOffType, IconName> = {
  vacation: 'sunny-outline',
  sick: 'medkit-outline',
  unpaid: 'wallet-outline',
  other: 'calendar-outline',
};

/** Both dates are inclusive. */
export interface TimeOffDates {
  startDate: string;
  endDate: string;
}

export function countDays({ startDate, endDate }: TimeOffDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function formatDayCount(dates: TimeOffDates): string {
  return getText('timeOff.dayCount', { count: countDays(dates) });
}

/** Returns "Feb 8 – 12", followed by the year when the dates do not start in the year of `today`. */
export function formatTimeOffDates({ startDate, endDate }: TimeOffDates, today: string): string {
  const range = formatDateRange(startDate, endDate);
  return startDate.slice(0, 4) === today.slice(0, 4) ? range : `${range}, ${endDate.slice(0, 4)}`;
}
