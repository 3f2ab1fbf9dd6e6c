import { z } from 'zod';

import { getText } from '@/lib/i18n';
import { formatDateRange } from '@/lib/time/formatter';

import { countDays, TIME_OFF_TYPES, type TimeOffDates } from './timeOff';

export const MAX_NOTE_LENGTH = 500;
const MAX_DAY_COUNT = 366;

function createDatesSchema() {
  const date = z.string().min(1, { error: getText('timeOff.errors.dateRequired'), abort: true });
  return z
    .object({ startDate: date, endDate: date, note: z.string().trim() })
    .refine((dates) => countDays(dates) >= 1, { path: ['endDate'], error: getText('timeOff.errors.endBeforeStart') })
    .refine((dates) => countDays(dates) <= MAX_DAY_COUNT, {
      path: ['endDate'],
      error: getText('timeOff.errors.tooLong', { count: MAX_DAY_COUNT }),
    });
}

export function createTimeOffSchema() {
  return createDatesSchema().safeExtend({ type: z.enum(TIME_OFF_TYPES) });
}

/** Accepts dates that lie within `approved`. */
export function createShorteningSchema(approved: TimeOffDates) {
  const error = getText('timeOff.errors.outsideApproved', {
    dates: formatDateRange(approved.startDate, approved.endDate),
  });
  return createDatesSchema()
    .refine(({ startDate }) => startDate >= approved.startDate, { path: ['startDate'], error })
    .refine(({ endDate }) => endDate <= approved.endDate, { path: ['endDate'], error });
}
