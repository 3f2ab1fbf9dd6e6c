import type { HoursRange } from '@arrivo/api-client';
import { router, useLocalSearchParams } from 'expo-router';

import { parseDateParam } from '@/features/entry/routeParams';
import { useToday } from '@/lib/time/useToday';

export interface RangeSelection {
  range: HoursRange;
  /** Any date of the selected range. */
  date: string;
  today: string;
  selectRange: (range: HoursRange) => void;
  /** Without a date, the selection follows today. */
  selectDate: (date?: string) => void;
}

/** Keeps the selection in the route's parameters, so that a link can open any range. */
export function useRangeSelection(defaultRange: HoursRange): RangeSelection {
  const params = useLocalSearchParams<{ range?: string; date?: string }>();
  const today = useToday();
  return {
    range: params.range === 'week' || params.range === 'period' ? params.range : defaultRange,
    date: parseDateParam(params.date) ?? today,
    today,
    selectRange: (range) => router.setParams({ range }),
    selectDate: (date) => router.setParams({ date }),
  };
}
