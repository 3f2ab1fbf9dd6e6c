import { useQueryClient } from '@tanstack/react-query';

import { useEntryDetail } from '@/features/entry/queries';
import { selectCurrentCopy } from '@/features/hours/entryCopies';
import { findCachedEntry } from '@/features/hours/queries';
import { useClockEntries } from '@/features/hours/useClockEntries';
import { useNow } from '@/lib/time/useNow';

/**
 * Returns the most current copy of an entry, which offline comes from the clock or a saved list.
 * `id` can be that of the `in` punch, which an entry has until its first sync.
 */
export function useViewedEntry(id: string) {
  const client = useQueryClient();
  const now = useNow();
  const localEntry = useClockEntries(now).find((entry) => entry.id === id || entry.deviceEventId === id);
  const entryId = localEntry?.id ?? id;
  const detailQuery = useEntryDetail(entryId);
  const [detailEntry, listedEntry] = [detailQuery.data?.entry, findCachedEntry(client, entryId)];
  const serverEntry = detailEntry && detailEntry.version >= (listedEntry?.version ?? 0) ? detailEntry : listedEntry;
  return { entry: serverEntry ? selectCurrentCopy(serverEntry, localEntry, now) : localEntry, detailQuery };
}
