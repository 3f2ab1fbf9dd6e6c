import type { TimeEntry } from '@arrivo/api-client';
import { useQueryClient } from '@tanstack/react-query';

import { useArchivedEntries, useRecentEntries } from '@/features/clock/hooks';

import { removeSupersededEntries } from './entryCopies';
import { listOwnEntryLists } from './queries';

/** Returns the clock's copy of each of the member's entries, voided ones included, unless a saved list supersedes it. */
export function useClockEntries(now: number): TimeEntry[] {
  const archivedEntries = removeSupersededEntries(useArchivedEntries(), listOwnEntryLists(useQueryClient()));
  return [...useRecentEntries(now), ...archivedEntries];
}
