import type { BreakSnapshot, EntrySnapshot } from '@arrivo/api-client';

import { toEpochMs } from '@/lib/time/units';

export type SnapshotChanges = Record<
  'hasNewStart' | 'hasNewEnd' | 'hasNewBreaks' | 'hasNewDate' | 'hasNewSite',
  boolean
>;

/** Compares values, because one instant has several RFC 3339 forms. */
export function isSameInstant(a: string | undefined, b: string | undefined): boolean {
  return a === b || (a !== undefined && b !== undefined && toEpochMs(a) === toEpochMs(b));
}

export function isSameBreak(a: Omit<BreakSnapshot, 'paid'>, b: Omit<BreakSnapshot, 'paid'>): boolean {
  return isSameInstant(a.start, b.start) && isSameInstant(a.end, b.end);
}

/** Tells which values differ. For a new entry only the times count as changed, and for a voided one nothing does. */
export function compareSnapshots(before: EntrySnapshot | undefined, after: EntrySnapshot): SnapshotChanges {
  if (!before || after.state === 'voided') {
    return { hasNewStart: !before, hasNewEnd: !before, hasNewBreaks: false, hasNewDate: false, hasNewSite: false };
  }
  return {
    hasNewStart: !isSameInstant(before.start, after.start),
    hasNewEnd: !isSameInstant(before.end, after.end),
    hasNewBreaks:
      before.unpaidBreakMinutes !== after.unpaidBreakMinutes ||
      before.breaks.length !== after.breaks.length ||
      before.breaks.some((recorded) => !after.breaks.some((proposed) => isSameBreak(recorded, proposed))),
    hasNewDate: before.workDate !== after.workDate,
    hasNewSite: before.siteId !== after.siteId,
  };
}
