import type { BreakSnapshot, TimeEntry } from '@arrivo/api-client';

import { getText } from '@/lib/i18n';
import { countDaysBetween } from '@/lib/time/dates';
import type { Formatter } from '@/lib/time/formatter';
import { countMinutes, toEpochMs } from '@/lib/time/units';

export interface TimeSpan {
  start: number;
  end: number;
}

export interface EntrySegment extends TimeSpan {
  kind: 'work' | 'break';
}

/** True while the member is clocked in on this entry. */
export function isEntryRunning(entry: TimeEntry): boolean {
  return entry.state === 'open' && !entry.isMissingClockOut;
}

/** A running entry extends to `now`. A missing clock-out has no length, because its end is unknown. */
export function getEntrySpan(entry: TimeEntry, now: number): TimeSpan {
  const start = toEpochMs(entry.start);
  if (entry.end) return { start, end: toEpochMs(entry.end) };
  return { start, end: isEntryRunning(entry) ? Math.max(start, now) : start };
}

/** Splits an entry into its work and its breaks, in order. */
export function listEntrySegments(entry: TimeEntry, now: number): EntrySegment[] {
  const span = getEntrySpan(entry, now);
  const segments: EntrySegment[] = [];
  let workStart = span.start;
  for (const entryBreak of entry.breaks) {
    const start = Math.min(toEpochMs(entryBreak.start), span.end);
    const end = Math.min(toEpochMs(entryBreak.end ?? span.end), span.end);
    segments.push({ kind: 'work', start: workStart, end: start }, { kind: 'break', start, end });
    workStart = end;
  }
  segments.push({ kind: 'work', start: workStart, end: span.end });
  const nonEmptySegments = segments.filter((segment) => segment.end > segment.start);
  return nonEmptySegments.length > 0 ? nonEmptySegments : [{ kind: 'work', ...span }];
}

/** Returns the minutes worked so far on a running entry, and 0 for any other. A running break counts as unpaid. */
export function countRunningMinutes(entry: TimeEntry, now: number): number {
  if (!isEntryRunning(entry)) return 0;
  const workEnd = entry.breaks.find((entryBreak) => !entryBreak.end)?.start ?? now;
  return Math.max(0, countMinutes(entry.start, workEnd) - entry.unpaidBreakMinutes);
}

export function sumUnpaidMinutes(breaks: BreakSnapshot[]): number {
  return breaks.reduce((total, { start, end, paid }) => total + (end && !paid ? countMinutes(start, end) : 0), 0);
}

/** Returns the unpaid break minutes that were recorded as a total, without times. */
export function countUntimedBreakMinutes(entry: Pick<TimeEntry, 'breaks' | 'unpaidBreakMinutes'>): number {
  return entry.unpaidBreakMinutes - sumUnpaidMinutes(entry.breaks);
}

/** Returns the end's time, with "+1" when it falls on the day after `start`. */
export function formatEndTime(start: string, end: string, formatter: Formatter): string {
  const dayCount = countDaysBetween(formatter.getDate(start), formatter.getDate(end));
  return dayCount > 0 ? `${formatter.formatTime(end)}\u00a0(+${dayCount})` : formatter.formatTime(end);
}

/** Returns "now" for a running entry, and "?" for one whose end is unknown. */
export function formatEntryEnd(entry: TimeEntry, formatter: Formatter): string {
  if (entry.end) return formatEndTime(entry.start, entry.end, formatter);
  return isEntryRunning(entry) ? getText('entry.now') : '?';
}

export function formatEntryTimes(entry: TimeEntry, formatter: Formatter): string {
  return `${formatter.formatTime(entry.start)} – ${formatEntryEnd(entry, formatter)}`;
}
