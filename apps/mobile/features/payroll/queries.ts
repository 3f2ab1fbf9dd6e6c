import type { PayrollExportFormat } from '@arrivo/api-client';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/lib/api/context';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { MINUTE_MS } from '@/lib/time/units';

/** A close or an export handles every entry of the period, so it gets as long as the server allows a request. */
const PERIOD_REQUEST_TIMEOUT_MS = MINUTE_MS;

export function useDuePeriod({ isEnabled }: { isEnabled: boolean }) {
  const api = useApi();
  return useQuery({ queryKey: ['payroll', 'due'], queryFn: () => api.get('/payroll'), enabled: isEnabled, gcTime: 0 });
}

export function usePayrollReport(periodStart: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['payroll', 'report', periodStart],
    queryFn: periodStart ? () => api.get('/payroll/{periodStart}', { path: { periodStart } }) : skipToken,
    // Every punch invalidates the report, and a tab stays mounted behind the others.
    subscribed: useIsFocused(),
  });
}

export function useExportCheck(periodStart: string, format: PayrollExportFormat) {
  const api = useApi();
  return useQuery({
    queryKey: ['payroll', 'exportCheck', periodStart, format],
    queryFn: () => api.get('/payroll/{periodStart}/export-check', { path: { periodStart }, query: { format } }),
  });
}

export function useClosePeriod(periodStart: string) {
  return useApiMutation(['payroll', 'hours'], (api) =>
    api.post('/payroll/{periodStart}/close', { path: { periodStart }, timeoutMs: PERIOD_REQUEST_TIMEOUT_MS }),
  );
}

export function useSendReminder(periodStart: string) {
  return useApiMutation(['payroll'], (api) => api.post('/payroll/{periodStart}/reminders', { path: { periodStart } }));
}

/** Refetches the export check too, since a refusal means that it was out of date. */
export function useDownloadExport(periodStart: string) {
  return useApiMutation(['payroll'], (api, format: PayrollExportFormat) =>
    api.downloadFile('/payroll/{periodStart}/export', {
      path: { periodStart },
      query: { format },
      timeoutMs: PERIOD_REQUEST_TIMEOUT_MS,
    }),
  );
}
