// No OS wakes a closed app at a chosen time. Each reminder is therefore scheduled ahead, on the assumption that
// nothing changes until then, and the wake that changes something removes it.
import type { ShiftWindow } from '@/features/geofence/windows';
import { getText } from '@/lib/i18n';
import { MINUTE_MS, toEpochMs } from '@/lib/time/units';

import type { ClockState } from '../state/clockState';
import { findActiveShift, listActiveSites } from '../state/shiftQueries';
import type { PlannedNotification } from './plannedNotification';

const TURN_ON_LEAD_MS = 30 * MINUTE_MS;
const CLOCK_IN_DELAY_MS = 5 * MINUTE_MS;
const CLOCK_OUT_DELAY_MS = 30 * MINUTE_MS;
/** iOS keeps 64 pending notifications. */
const MAX_REMINDED_SHIFT_COUNT = 14;

type Reminder = PlannedNotification & { deliverAt: number };

/** `canRegisterRegions` is whether the location permission allows automatic clocking. */
export function planReminders(state: ClockState, canRegisterRegions: boolean, now: number): PlannedNotification[] {
  if (!state.preferences.areRemindersEnabled) return [];
  const upcomingWindows = state.windows.filter(({ shiftEnd }) => now < shiftEnd).slice(0, MAX_REMINDED_SHIFT_COUNT);
  const canTurnOn = canRegisterRegions && !state.registration && listActiveSites(state).length > 0;
  const clockOutWindow = findClockOutWindow(state, now);
  const reminders = [
    ...upcomingWindows.filter(({ shiftStart }) => canTurnOn && now < shiftStart).map(createTurnOnReminder),
    ...upcomingWindows
      .filter(({ shiftStart }) => !findActiveShift(state, Math.max(now, shiftStart + CLOCK_IN_DELAY_MS)))
      .map(createClockInReminder),
    ...(clockOutWindow ? [createClockOutReminder(clockOutWindow)] : []),
  ];
  // An overdue reminder stays if the OS already holds it, and is never raised anew.
  return reminders.filter(({ id, deliverAt }) => deliverAt > now || id in state.notificationFingerprints);
}

/** Returns the first shift that the open entry outlasts without running into another. */
function findClockOutWindow(state: ClockState, now: number): ShiftWindow | undefined {
  const shift = findActiveShift(state, now);
  if (!shift || shift.pendingExit) return undefined;
  const outlastedWindows = state.windows.filter(({ shiftEnd }) => {
    const deliverAt = shiftEnd + CLOCK_OUT_DELAY_MS;
    const isInOtherShift = state.windows.some((other) => other.shiftStart <= deliverAt && deliverAt < other.shiftEnd);
    return toEpochMs(shift.entry.start) < shiftEnd && !isInOtherShift && findActiveShift(state, deliverAt);
  });
  return outlastedWindows.find(({ end }) => now < end) ?? outlastedWindows.at(-1);
}

function createTurnOnReminder({ shiftStart }: ShiftWindow): Reminder {
  return {
    id: `turnOn_${shiftStart}`,
    deliverAt: shiftStart - TURN_ON_LEAD_MS,
    categoryId: 'turnOn',
    data: { subject: 'today', id: String(shiftStart) },
    createText: ({ formatTime }) => ({
      title: getText('clock.turnOnReminder.title', { time: formatTime(shiftStart) }),
      body: getText('clock.turnOnReminder.body'),
    }),
  };
}

function createClockInReminder({ shiftStart }: ShiftWindow): Reminder {
  return {
    id: `clockIn_${shiftStart}`,
    deliverAt: shiftStart + CLOCK_IN_DELAY_MS,
    categoryId: 'clockIn',
    data: { subject: 'clockInReminder', id: String(shiftStart) },
    createText: ({ formatTime }) => ({
      title: getText('clock.clockInReminder.title'),
      body: getText('clock.clockInReminder.body', { time: formatTime(shiftStart) }),
    }),
  };
}

function createClockOutReminder({ shiftEnd }: ShiftWindow): Reminder {
  return {
    id: `clockOut_${shiftEnd}`,
    deliverAt: shiftEnd + CLOCK_OUT_DELAY_MS,
    data: { subject: 'today', id: String(shiftEnd) },
    createText: ({ formatTime }) => ({
      title: getText('clock.clockOutReminder.title'),
      body: getText('clock.clockOutReminder.body', { time: formatTime(shiftEnd) }),
    }),
  };
}
