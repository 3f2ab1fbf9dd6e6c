import type { ApiClient, ImportResult } from '@arrivo/api-client';

import type { PickedFile } from '@/lib/adapters';
import { useApiMutation } from '@/lib/api/useApiMutation';

export type ImportKind = 'members' | 'sites';

/** A 5 MB upload on a slow connection takes longer than the default timeout. */
const UPLOAD_TIMEOUT_MS = 60_000;

function uploadFile(api: ApiClient, kind: ImportKind, file: PickedFile, dryRun: boolean): Promise<ImportResult> {
  const body = new FormData();
  file.appendTo(body, 'file');
  return api.post(`/imports/${kind}`, { query: { dryRun }, body, timeoutMs: UPLOAD_TIMEOUT_MS });
}

export function usePreviewImport(kind: ImportKind) {
  return useApiMutation([], (api, file: PickedFile) => uploadFile(api, kind, file, true));
}

export function useApplyImport(kind: ImportKind) {
  return useApiMutation(['members', 'sites', 'payroll', 'me', 'shiftState', 'onsite'], (api, file: PickedFile) =>
    uploadFile(api, kind, file, false),
  );
}
