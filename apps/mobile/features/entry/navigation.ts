import { router } from 'expo-router';

export function openEntry(entryId: string): void {
  router.push({ pathname: '/entries/[id]', params: { id: entryId } });
}

/** Opens the form on `entryId`, or for a missing shift on `date`. */
export function openCorrectionForm(params: { entryId: string } | { date?: string }): void {
  router.push({ pathname: '/correction', params });
}

/** Opens the manager's editor on `entryId`, or for a new entry on `date`. */
export function openEntryEditor(params: { memberId: string; entryId?: string; date?: string }): void {
  router.push({ pathname: '/entry-edit', params });
}
