import type { MonitoringWindow } from '@arrivo/api-client';

import { toEpochMs } from '@/lib/time/units';

/** Epoch milliseconds. `start` is inclusive and `end` exclusive. */
export interface Interval {
  start: number;
  end: number;
}

/** A scheduled shift with its monitoring window, in epoch milliseconds. Lists of these are ordered by `shiftStart`. */
export interface ShiftWindow extends Interval {
  shiftStart: number;
  shiftEnd: number;
  siteId?: string;
  workDate: string;
  dayStart: number;
  dayEnd: number;
}

export function parseWindows(windows: MonitoringWindow[]): ShiftWindow[] {
  return windows
    .map((window) => ({
      ...window,
      start: toEpochMs(window.start),
      end: toEpochMs(window.end),
      shiftStart: toEpochMs(window.shiftStart),
      shiftEnd: toEpochMs(window.shiftEnd),
      dayStart: toEpochMs(window.dayStart),
      dayEnd: toEpochMs(window.dayEnd),
    }))
    .sort((a, b) => a.shiftStart - b.shiftStart);
}

export function containsInstant({ start, end }: Interval, instant: number): boolean {
  return start <= instant && instant < end;
}

/** Returns the window that contains `now`. Where several do, the one whose shift is closest wins. */
export function findActiveWindow(windows: ShiftWindow[], now: number): ShiftWindow | undefined {
  const measureGapMs = ({ shiftStart, shiftEnd }: ShiftWindow) => Math.max(shiftStart - now, now - shiftEnd, 0);
  return windows.filter((window) => containsInstant(window, now)).sort((a, b) => measureGapMs(a) - measureGapMs(b))[0];
}

/** Returns whether a shift other than the one that `since` belongs to has started between `since` and `now`. */
export function hasAnotherShiftStarted(windows: ShiftWindow[], since: number, now: number): boolean {
  const ownWindow = findActiveWindow(windows, since);
  return windows.some((window) => window !== ownWindow && since < window.shiftStart && window.shiftStart <= now);
}

/** Returns the disjoint, ordered intervals in which regions are registered without an open entry. */
export function listMonitoringPeriods(windows: ShiftWindow[], keepRegionsRegistered = false): Interval[] {
  const scheduledDays = keepRegionsRegistered ? windows.map((day) => ({ start: day.dayStart, end: day.dayEnd })) : [];
  const periods: Interval[] = [];
  for (const { start, end } of [...windows, ...scheduledDays].sort((a, b) => a.start - b.start)) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod && start <= lastPeriod.end) lastPeriod.end = Math.max(lastPeriod.end, end);
    else periods.push({ start, end });
  }
  return periods;
}
