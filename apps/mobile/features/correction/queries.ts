import type { CorrectionInput } from '@arrivo/api-client';

import { ENTRY_RESOURCES } from '@/features/entry/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

export function useCreateCorrection() {
  return useApiMutation(ENTRY_RESOURCES, (api, body: CorrectionInput) => api.post('/corrections', { body }));
}
