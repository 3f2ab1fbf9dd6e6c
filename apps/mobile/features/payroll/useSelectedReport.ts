import { useState } from 'react';

import { useDuePeriod, usePayrollReport } from './queries';

interface Selection {
  periodStart: string;
  /** The period that was shown before. It stays reachable while the selected report is loading or has failed. */
  sourcePeriodStart?: string;
}

/** Returns the report of the selected period. The selection starts at the due period, and stays there after its close. */
export function useSelectedReport() {
  const [selection, setSelection] = useState<Selection>();
  const dueQuery = useDuePeriod({ isEnabled: !selection });
  if (!selection && dueQuery.data) setSelection({ periodStart: dueQuery.data.startDate });

  const reportQuery = usePayrollReport(selection?.periodStart);
  const { error, refetch } = selection ? reportQuery : dueQuery;
  const { previousPeriodStart, nextPeriodStart } = reportQuery.data ?? getFallbackLinks(selection);
  const createSelectAction = (periodStart?: string) =>
    periodStart ? () => setSelection({ periodStart, sourcePeriodStart: selection?.periodStart }) : undefined;

  return {
    query: { data: reportQuery.data, error, refetch },
    selectPrevious: createSelectAction(previousPeriodStart),
    selectNext: createSelectAction(nextPeriodStart),
  };
}

function getFallbackLinks(selection?: Selection): { previousPeriodStart?: string; nextPeriodStart?: string } {
  if (!selection?.sourcePeriodStart) return {};
  const { periodStart, sourcePeriodStart } = selection;
  return sourcePeriodStart < periodStart
    ? { previousPeriodStart: sourcePeriodStart }
    : { nextPeriodStart: sourcePeriodStart };
}
