import type { TimeEntry } from '@arrivo/api-client';
import { useQueryClient } from '@tanstack/react-query';

import { useShift } from '@/features/clock/hooks';
import { useEntryDetail } from '@/features/entry/queries';
import { findCachedEntry } from '@/features/hours/queries';
import { useNow } from '@/lib/time/useNow';

/**
 * Returns the most current copy of an entry: the phone's while it has unsent punches, then the server's, and
 * offline the one from a saved list. `id` can be that of the `in` punch, which an entry has until its first sync.
 */
export function useViewedEntry(id: string) {
  const client = useQueryClient();
  const localEntry = useShift(useNow()).entries.find((entry) => entry.id === id || entry.deviceEventId === id);
  const detailQuery = useEntryDetail(localEntry?.id ?? id);
  const entry: TimeEntry | undefined =
    localEntry?.syncState === 'pending'
      ? localEntry
      : (detailQuery.data?.entry ?? localEntry ?? findCachedEntry(client, id));
  return { entry, detailQuery };
}
