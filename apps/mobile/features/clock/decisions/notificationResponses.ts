// The OS may deliver a response twice, so each one names its subject and does nothing once that is settled.
import { findActiveWindow } from '@/features/geofence/windows';
import type { NotificationResponse, Position } from '@/lib/adapters';

import type { ClockState } from '../state/clockState';
import { findOfferPrefill, findServerEntryId, getCorrectionRoute } from '../state/correctionPrefill';
import { findActiveShift } from '../state/shiftQueries';
import { getArrivalOfferId } from './arrival';
import type { DecisionContext } from './events';
import { clockIn } from './manualPunches';
import { acceptOffer } from './offers';
import { logUnusedPosition } from './positionLog';
import { findAutomaticPunch, undoPunch } from './undo';

const TODAY_ROUTE = '/';
const INBOX_ROUTE = '/inbox';

/** The `data.subject` of the app's local notifications. `data.id` names the punch, the offer or the shift. */
export type NotificationSubject = 'punch' | 'lateExit' | 'offer' | 'clockInReminder' | 'today';

/** Returns whether the response asks for a clock-in at the time of the tap. */
export function isClockInResponse({ actionId, data }: NotificationResponse): boolean {
  return actionId !== undefined && data.subject === ('clockInReminder' satisfies NotificationSubject);
}

export function handleNotificationResponse(
  state: ClockState,
  { response, position }: { response: NotificationResponse; position?: Position },
  context: DecisionContext,
): ClockState {
  const { id = '', notificationId } = response.data;
  const isAction = response.actionId !== undefined;
  if (notificationId !== undefined) return { ...state, pendingRoute: INBOX_ROUTE };

  switch (response.data.subject as NotificationSubject | undefined) {
    case 'punch':
      return isAction ? undoOrCorrect(state, id, context) : openToday(state);
    case 'lateExit':
      return isAction ? undoOrCorrect(state, id, context) : openEntryCorrection(state, id);
    case 'offer':
      return openOfferCorrection(isAction ? acceptOffer(state, id, context) : state, id);
    case 'clockInReminder':
      return openToday(isAction ? clockInFromReminder(state, id, position, context) : state);
    default:
      return openToday(state);
  }
}

function openToday(state: ClockState): ClockState {
  return { ...state, pendingRoute: TODAY_ROUTE };
}

function undoOrCorrect(state: ClockState, punchId: string, context: DecisionContext): ClockState {
  const undone = undoPunch(state, punchId, context);
  return undone === state ? openEntryCorrection(state, punchId) : openToday(undone);
}

function openEntryCorrection(state: ClockState, punchId: string): ClockState {
  const entryId = findServerEntryId(state, findAutomaticPunch(state, punchId)?.entryEventId);
  return entryId === undefined ? openToday(state) : { ...state, pendingRoute: getCorrectionRoute({ entryId }) };
}

function openOfferCorrection(state: ClockState, offerId: string): ClockState {
  const offer = state.correctionOffers.find(({ id }) => id === offerId);
  const prefill = offer && findOfferPrefill(offer);
  return prefill ? { ...state, pendingRoute: getCorrectionRoute(prefill) } : openToday(state);
}

/** `shiftStart` identifies the reminder's shift. A reminder that is tapped after that shift clocks nobody in. */
function clockInFromReminder(
  state: ClockState,
  shiftStart: string,
  position: Position | undefined,
  context: DecisionContext,
): ClockState {
  const reminderWindows = state.windows.filter((window) => String(window.shiftStart) === shiftStart);
  const isShiftRunning = context.now < (findActiveWindow(reminderWindows, context.now)?.shiftEnd ?? 0);
  if (!isShiftRunning || findActiveShift(state, context.now)) return logUnusedPosition(state, position, context.now);
  if (!state.arrivalOffer) return clockIn(state, { position }, context);
  const logged = logUnusedPosition(state, position, context.now);
  return acceptOffer(logged, getArrivalOfferId(state.arrivalOffer.at), context);
}
