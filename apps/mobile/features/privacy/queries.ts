import { useQuery } from '@tanstack/react-query';

import { showSnackbar } from '@/components/ui/snackbar';
import { useClockService } from '@/features/clock/hooks';
import { useSessionService } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';
import { useApi } from '@/lib/api/context';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { SECOND_MS } from '@/lib/time/units';

/** Years of punches make a file of several megabytes. */
const EXPORT_TIMEOUT_MS = 60 * SECOND_MS;

export function useSessions() {
  const api = useApi();
  return useQuery({ queryKey: ['me', 'sessions'], queryFn: async () => (await api.get('/me/sessions')).items });
}

export function useRevokeSession() {
  return useApiMutation(['me'], (api, id: string) => api.delete('/me/sessions/{id}', { path: { id } }));
}

/** Downloads the member's data and offers it to the share sheet. */
export function useExportData() {
  const { files } = useAdapters();
  const formatter = useFormatter();
  return useApiMutation([], async (api) => {
    const data = await api.get('/me/export', { timeoutMs: EXPORT_TIMEOUT_MS });
    await files.shareFile({
      name: `arrivo-data-${formatter.getDate(data.exportedAt)}.json`,
      mimeType: 'application/json',
      bytes: new TextEncoder().encode(JSON.stringify(data, null, 2)),
    });
  });
}

/** Deletes the account, signs out, and wipes the failed punches that a sign-out would keep. */
export function useDeleteAccount() {
  const clock = useClockService();
  const session = useSessionService();
  return useApiMutation(['me'], async (api) => {
    await session.signOut(() => api.delete('/me/account'));
    await clock.discardUnsentPunches();
    showSnackbar(getText('privacy.deletion.done'));
  });
}
