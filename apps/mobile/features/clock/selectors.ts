// What the screens read. Each selector is a pure function of the stored state and the time.
import type { Break, PendingExit, PunchKind, Site, TimeEntry } from '@arrivo/api-client';

import { containsInstant, findActiveWindow, type ShiftWindow } from '@/features/geofence/windows';
import { toEpochMs } from '@/lib/time/units';

import { getArrivalOfferId } from './decisions/arrival';
import { advanceTime } from './decisions/reduceClock';
import { isPunchInEffect } from './decisions/undo';
import { getUndoDeadline } from './projection/applyPunches';
import { EXIT_GRACE_MS, findOpenBreak } from './projection/localEntry';
import { presentEntries } from './projection/presentEntries';
import type { ClockState, StoredPositionRead } from './state/clockState';
import {
  findOfferPrefill,
  getFailedPunchPrefill,
  listFailuresOfEntry,
  type CorrectionPrefill,
} from './state/correctionPrefill';
import { listPeriods } from './state/monitoringPlan';
import { findActiveShift, findSite, listProjectedEntries, suggestSite } from './state/shiftQueries';

export type ShiftStatus = 'off' | 'onShift' | 'onBreak';

export interface ShiftView {
  status: ShiftStatus;
  /** Never a missing clock-out. During a pending exit it still reads as open. */
  openEntry?: TimeEntry;
  openBreak?: Break;
  pendingExit?: PendingExit & { finalAt: number };
  /** The last two days' entries without the voided ones, oldest first. */
  entries: TimeEntry[];
  /** The shift whose window is open, or else the next one. */
  scheduledShift?: ShiftWindow;
  /** The site that `clockIn()` picks when the OS has no cached position. */
  suggestedSite?: Site;
}

/** Returns the last two days' entries with the queued punches applied, voided ones included, oldest first. */
export function selectRecentEntries(state: ClockState, now: number): TimeEntry[] {
  return presentEntries(listProjectedEntries(state), state.windows, now);
}

export function selectShift(state: ClockState, now: number): ShiftView {
  const entries = selectRecentEntries(state, now).filter((entry) => entry.state !== 'voided');
  const shift = findActiveShift(state, now);
  const openEntry = entries.find(({ id }) => id === shift?.entry.id);
  const openBreak = openEntry && findOpenBreak(openEntry);
  const pendingExit = shift?.pendingExit;
  const activeWindow = findActiveWindow(state.windows, now);
  const isActiveShiftOver = activeWindow && !shift && activeWindow.shiftEnd <= now;
  const nextWindow = state.windows.find(({ shiftStart }) => now < shiftStart);
  return {
    status: openBreak ? 'onBreak' : openEntry ? 'onShift' : 'off',
    openEntry,
    openBreak,
    pendingExit: pendingExit && { ...pendingExit, finalAt: toEpochMs(pendingExit.at) + EXIT_GRACE_MS },
    entries,
    scheduledShift: activeWindow && !isActiveShiftOver ? activeWindow : nextWindow,
    suggestedSite: suggestSite(state, now),
  };
}

export interface UndoablePunch {
  id: string;
  kind: 'in' | 'out';
  at: string;
  siteName?: string;
  deadline: number;
}

/** Returns the automatic punches that can still be undone, newest first. A pending exit is not one yet. */
export function selectUndoablePunches(state: ClockState, now: number): UndoablePunch[] {
  const pendingExitId = findActiveShift(state, now)?.pendingExit?.deviceEventId;
  return [state.automaticOut, state.automaticIn].flatMap((punch) => {
    if (!punch || punch.deviceEventId === pendingExitId || !isPunchInEffect(state, punch)) return [];
    const { deviceEventId: id, kind, at, siteId } = punch;
    const deadline = getUndoDeadline(punch, state.undoWindowMin);
    return now <= deadline ? { id, kind, at, siteName: findSite(state, siteId)?.name, deadline } : [];
  });
}

/** An `arrival` is accepted with `acceptOffer`. The others open the correction form. */
export type Offer = { id: string; siteName?: string; start: number } & (
  { kind: 'arrival' } | { kind: 'missingShift' | 'paidBreak'; end?: number; correction: CorrectionPrefill }
);

/** Returns the offers newest first. */
export function selectOffers(storedState: ClockState, now: number): Offer[] {
  const state = advanceTime(storedState, now);
  const offers = state.correctionOffers.flatMap((offer): Offer | [] => {
    const { id, kind, siteId, start, end } = offer;
    const correction = findOfferPrefill(offer);
    return correction ? { id, kind, siteName: findSite(state, siteId)?.name, start, end, correction } : [];
  });
  if (state.arrivalOffer) {
    const { at, siteId } = state.arrivalOffer;
    offers.push({ id: getArrivalOfferId(at), kind: 'arrival', siteName: findSite(state, siteId)?.name, start: at });
  }
  return offers.reverse();
}

export interface FailedPunch {
  id: string;
  kind: PunchKind;
  at: string;
  siteName?: string;
  status: 'conflict' | 'rejected';
  code?: string;
  correction: CorrectionPrefill;
}

/** Returns the first failed punch of each entry. It stands for the others, which share its prefill and its dismissal. */
export function selectFailedPunches(state: ClockState): FailedPunch[] {
  const firstFailures = state.failedPunches.filter(
    (failure) => listFailuresOfEntry(state, failure.punch)[0] === failure,
  );
  return firstFailures.map((failure) => {
    const { deviceEventId: id, kind, at, siteName } = failure.punch;
    const { status, code } = failure;
    return { id, kind, at, siteName, status, code, correction: getFailedPunchPrefill(state, failure) };
  });
}

export interface MonitoringView {
  /** Whether the OS holds regions and can report them. */
  isRegistered: boolean;
  regionCount: number;
  /** The end of the current monitoring period. Undefined outside one, when only an open entry keeps the regions. */
  registeredUntil?: number;
  /** The start of the next monitoring period. Undefined when no shift is scheduled. */
  nextRegistrationAt?: number;
}

export function selectMonitoring(state: ClockState, now: number): MonitoringView {
  const periods = listPeriods(state);
  const regionCount = state.registration?.isActive ? state.registration.regionCount : 0;
  return {
    isRegistered: regionCount > 0,
    regionCount,
    registeredUntil: regionCount > 0 ? periods.find((period) => containsInstant(period, now))?.end : undefined,
    nextRegistrationAt: periods.find(({ start }) => now < start)?.start,
  };
}

export type PositionRead = Omit<StoredPositionRead, 'punchId'> & { isSaved: boolean };

export function selectPositionLog({ positionLog }: ClockState): PositionRead[] {
  return positionLog.map(({ punchId, ...read }) => ({ ...read, isSaved: punchId !== undefined }));
}
