import type { Checklist, OrganizationUpdate, PayPeriodKind } from '@arrivo/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useIsManager } from '@/features/session/context';
import { useApi } from '@/lib/api/context';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { SECOND_MS } from '@/lib/time/units';

/** The last step is completed on someone else's phone, by a punch that does not invalidate `members`. */
const CHECKLIST_POLL_INTERVAL_MS = 30 * SECOND_MS;

function isIncomplete(checklist: Checklist | undefined): checklist is Checklist {
  return checklist !== undefined && Object.values(checklist).includes(false);
}

/** Returns the first-run checklist while a manager has steps left, and otherwise undefined. */
export function useIncompleteChecklist(): Checklist | undefined {
  const api = useApi();
  const isManager = useIsManager();
  const { data } = useQuery({
    queryKey: ['members', 'checklist'],
    queryFn: () => api.get('/organization/checklist'),
    enabled: isManager,
    refetchInterval: (query) => isIncomplete(query.state.data) && CHECKLIST_POLL_INTERVAL_MS,
  });
  return isManager && isIncomplete(data) ? data : undefined;
}

export function usePayPeriodPreview(payPeriodKind: PayPeriodKind, payPeriodAnchor: string) {
  const api = useApi();
  const query = { payPeriodKind, payPeriodAnchor };
  return useQuery({
    queryKey: ['payroll', 'periodPreview', query],
    queryFn: () => api.get('/organization/pay-period-preview', { query }),
    placeholderData: keepPreviousData,
  });
}

export function useUpdateOrganization() {
  return useApiMutation(
    ['me', 'shiftState', 'schedule', 'hours', 'members', 'payroll', 'onsite'],
    (api, body: OrganizationUpdate) => api.patch('/organization', { body }),
  );
}
