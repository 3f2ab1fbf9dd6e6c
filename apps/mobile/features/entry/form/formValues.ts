import type { TimeEntry } from '@arrivo/api-client';

import { DAY_MS, toEpochMs, type Instant } from '@/lib/time/units';
import { getWallClock } from '@/lib/time/zonedTime';

import { countUntimedBreakMinutes } from '../entryTimes';
import { toWallTime, type WallTime } from './wallTime';

export interface EntryFormValues {
  mode: 'edit' | 'void';
  /** The date of the start. */
  date: string;
  start: WallTime;
  end: WallTime;
  breaks: { start: WallTime; end: WallTime }[];
  untimedBreakMinutes: number;
  /** '' for no site. */
  siteId: string;
  reason: string;
}

/** Values that replace the entry's own when the form opens. */
export interface EntryPrefill {
  date?: string;
  start?: Instant;
  end?: Instant;
  siteId?: string;
}

/** Returns the times that the entry's conflicting punch reported. An overlapping punch only ever widens the entry. */
export function getConflictPrefill({ conflict, start, end }: TimeEntry): EntryPrefill {
  const { reason, reportedStart, reportedEnd } = conflict ?? {};
  if (reason !== 'entry_overlap') return { start: reportedStart, end: reportedEnd };
  return {
    start: reportedStart && Math.min(toEpochMs(reportedStart), toEpochMs(start)),
    end: reportedEnd && Math.max(toEpochMs(reportedEnd), toEpochMs(end ?? reportedEnd)),
  };
}

/** The form holds times of day, so an end that is not within a day after the start would move to another date. */
function canEndFollowStart(start: Instant | undefined, end: Instant | undefined): boolean {
  if (start === undefined || end === undefined) return true;
  const durationMs = toEpochMs(end) - toEpochMs(start);
  return durationMs >= 0 && durationMs <= DAY_MS;
}

export function createFormValues(
  entry: TimeEntry | undefined,
  prefill: EntryPrefill,
  timeZone: string,
): EntryFormValues {
  const start = prefill.start ?? entry?.start;
  const end = [prefill.end, entry?.end].find(
    (candidate) => candidate !== undefined && canEndFollowStart(start, candidate),
  );
  const datedInstant = start ?? end;
  return {
    mode: 'edit',
    date: datedInstant === undefined ? (prefill.date ?? '') : getWallClock(datedInstant, timeZone).date,
    start: toWallTime(start, timeZone),
    end: toWallTime(end, timeZone),
    breaks: (entry?.breaks ?? []).map((entryBreak) => ({
      start: toWallTime(entryBreak.start, timeZone),
      end: toWallTime(entryBreak.end, timeZone),
    })),
    untimedBreakMinutes: entry ? countUntimedBreakMinutes(entry) : 0,
    siteId: prefill.siteId ?? entry?.siteId ?? '',
    reason: '',
  };
}
