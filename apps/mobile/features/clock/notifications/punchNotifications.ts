import { findActiveWindow, type ShiftWindow } from '@/features/geofence/windows';
import { getText } from '@/lib/i18n';
import type { Formatter } from '@/lib/time/formatter';
import { toEpochMs, truncateToMinute } from '@/lib/time/units';

import { ARRIVAL_PROMPT_DELAY_MS, getArrivalOfferId } from '../decisions/arrival';
import { isPunchInEffect } from '../decisions/undo';
import { getUndoDeadline } from '../projection/applyPunches';
import { EXIT_GRACE_MS, findEntryByEventId, type LocalEntry } from '../projection/localEntry';
import type { ClockState, CorrectionOffer } from '../state/clockState';
import { findActiveShift, findSite, listProjectedEntries } from '../state/shiftQueries';
import type { PlannedNotification } from './plannedNotification';

/** Returns the notifications that report an automatic punch, an offer or a failure. */
export function planPunchNotifications(state: ClockState, now: number): PlannedNotification[] {
  return [
    planClockIn(state, now),
    planClockOut(state),
    planArrivalOffer(state),
    ...state.correctionOffers.map((offer) => planCorrectionOffer(state, offer)),
    planFailure(state),
    planLostPunches(state),
  ].filter((notification) => notification !== undefined);
}

function getSiteName(state: ClockState, siteId: string | undefined): string {
  return findSite(state, siteId)?.name ?? getText('clock.unknownSite');
}

function planClockIn(state: ClockState, now: number): PlannedNotification | undefined {
  const punch = state.automaticIn;
  if (!punch || !isPunchInEffect(state, punch)) return undefined;
  const isEntryOpen = findActiveShift(state, now)?.entry.deviceEventId === punch.deviceEventId;
  if (!isEntryOpen && now > getUndoDeadline(punch, state.undoWindowMin)) return undefined;
  return {
    id: 'clockedIn',
    categoryId: 'undo',
    data: { subject: 'punch', id: punch.deviceEventId },
    createText: ({ formatTime }) => ({
      title: getText('clock.clockedIn.title', { site: getSiteName(state, punch.siteId), time: formatTime(punch.at) }),
      body: getText('clock.clockedIn.body', { time: formatTime(getUndoDeadline(punch, state.undoWindowMin)) }),
    }),
  };
}

function planClockOut(state: ClockState): PlannedNotification | undefined {
  const punch = state.automaticOut;
  const entry = findEntryByEventId(listProjectedEntries(state), punch?.entryEventId);
  if (!punch || !entry || !isPunchInEffect(state, punch)) return undefined;
  const deliverAt = toEpochMs(punch.at) + EXIT_GRACE_MS;
  const isLate = isLateExit(entry, truncateToMinute(punch.at), state.windows);

  function createBody({ formatTime }: Formatter, undoDeadline: number): string {
    if (isLate) return getText('clock.clockedOut.late');
    if (!entry?.closing?.hasEndedBreak) return getText('clock.clockedOut.body', { time: formatTime(undoDeadline) });
    const window = findActiveWindow(state.windows, deliverAt);
    if (!window) return getText('clock.clockedOut.duringBreakAfterShift');
    return getText('clock.clockedOut.duringBreak', { time: formatTime(window.end) });
  }

  return {
    id: 'clockedOut',
    deliverAt,
    categoryId: 'undo',
    data: { subject: isLate ? 'lateExit' : 'punch', id: punch.deviceEventId },
    createText: (formatter) => ({
      title: getText('clock.clockedOut.title', {
        site: getSiteName(state, punch.siteId),
        time: formatter.formatTime(punch.at),
      }),
      body: createBody(formatter, getUndoDeadline(punch, state.undoWindowMin)),
    }),
  };
}

/** A late exit lies after the window of every shift that the entry reached. It may be a phone restarting at home. */
function isLateExit(entry: LocalEntry, end: number, windows: ShiftWindow[]): boolean {
  const reachedWindows = windows.filter((window) => window.shiftStart < end && window.end > toEpochMs(entry.start));
  const hasServerFlag = entry.flags.includes('lateExit');
  return hasServerFlag || (reachedWindows.length > 0 && reachedWindows.every((window) => window.end < end));
}

function planArrivalOffer(state: ClockState): PlannedNotification | undefined {
  const arrival = state.arrivalOffer ?? state.arrivalCheck;
  if (!arrival) return undefined;
  return {
    id: 'arrivalOffer',
    deliverAt: state.arrivalOffer?.notifyAt ?? arrival.at + ARRIVAL_PROMPT_DELAY_MS,
    categoryId: 'clockIn',
    data: { subject: 'offer', id: getArrivalOfferId(arrival.at), siteId: arrival.siteId },
    createText: ({ formatTime }) => ({
      title: getText('clock.arrivalOffer.title', { site: getSiteName(state, arrival.siteId) }),
      body: getText('clock.arrivalOffer.body', { time: formatTime(arrival.at) }),
    }),
  };
}

function planCorrectionOffer(state: ClockState, offer: CorrectionOffer): PlannedNotification {
  function createBody({ formatTime, formatDateTime }: Formatter): string {
    if (offer.kind === 'paidBreak') return getText('clock.paidBreak.body');
    const values = { site: getSiteName(state, offer.siteId), start: formatDateTime(offer.start) };
    if (offer.end === undefined) return getText('clock.missingShift.bodyWithoutEnd', values);
    return getText('clock.missingShift.body', { ...values, end: formatTime(offer.end) });
  }

  return {
    id: `correction_${offer.kind}_${offer.end ?? offer.start}`,
    categoryId: 'review',
    data: { subject: 'offer', id: offer.id },
    createText: (formatter) => ({ title: getText(`clock.${offer.kind}.title`), body: createBody(formatter) }),
  };
}

function planFailure({ failedPunches, lastFailureAt }: ClockState): PlannedNotification | undefined {
  if (failedPunches.length === 0) return undefined;
  return {
    id: 'failedPunch',
    categoryId: 'review',
    data: { subject: 'today', id: String(lastFailureAt) },
    createText: () => ({ title: getText('clock.failedPunch.title'), body: getText('clock.failedPunch.body') }),
  };
}

function planLostPunches({ hasLostPunches }: ClockState): PlannedNotification | undefined {
  if (!hasLostPunches) return undefined;
  return {
    id: 'lostPunches',
    data: { subject: 'today', id: '' },
    createText: () => ({ title: getText('clock.lostPunches.title'), body: getText('clock.lostPunches.body') }),
  };
}
