import type { ClockState } from '../state/clockState';
import { expireArrival, finishArrivalCheck, logArrivalRead, startArrivalCheck } from './arrival';
import type { ClockEffect, ClockEvent, DecisionContext, SessionEvent, Transition } from './events';
import { clockIn, clockOut, punchBreak, switchSite } from './manualPunches';
import { handleNotificationResponse } from './notificationResponses';
import { acceptOffer, dismissOffer } from './offers';
import { logPositionRead } from './positionLog';
import { handleRegionEvent, resetRegionStates } from './regionEvents';
import { acknowledgeBatch, dismissFailedPunch, storeSchedule, storeShiftState } from './serverReplies';
import { discardUnsentPunches, endSession, startSession } from './session';
import { removeEndedSuppressions } from './suppression';
import { undoPunch } from './undo';

/** Decides what an event does. It is pure, and it returns `state` itself when there is nothing to save. */
export function reduceClock(state: ClockState, event: ClockEvent, context: DecisionContext): Transition {
  switch (event.type) {
    case 'sessionStarted':
      return { state: startSession(state, event.me), effects: [] };
    case 'sessionEnded':
      return { state: endSession(state), effects: [] };
    case 'unsentPunchesDiscarded':
      return { state: discardUnsentPunches(state), effects: [] };
  }
  const isOtherMember = 'memberId' in event && event.memberId !== state.owner?.memberId;
  if (!state.isSignedIn || isOtherMember) return { state, effects: [] };

  const next = advanceTime(applyEvent(advanceTime(state, context.now), event, context), context.now);
  return { state: next, effects: listEffects(state, next) };
}

/** Applies what has expired by `now`. Nothing runs at a chosen time, so events and selectors both start with this. */
export function advanceTime(state: ClockState, now: number): ClockState {
  return expireArrival(removeEndedSuppressions(state, now), now);
}

function listEffects(previous: ClockState, next: ClockState): ClockEffect[] {
  const newPunches = next.queue.slice(previous.queue.length);
  const effects: ClockEffect[] = [];
  if (newPunches.some(({ trigger }) => trigger === 'manual')) effects.push('playHaptics');
  if (next.arrivalCheck) effects.push('checkArrival');
  if (newPunches.length > 0) effects.push('sendPunches');
  return effects;
}

function applyEvent(state: ClockState, event: Exclude<ClockEvent, SessionEvent>, context: DecisionContext): ClockState {
  const { now } = context;
  switch (event.type) {
    case 'clockInTapped':
      return clockIn(state, event, context);
    case 'switchSiteTapped':
      return switchSite(state, event, context);
    case 'clockOutTapped':
      return clockOut(state, context);
    case 'breakTapped':
      return punchBreak(state, event.kind, context);
    case 'undoTapped':
      return undoPunch(state, event.punchId, context);
    case 'offerAccepted':
      return acceptOffer(state, event.offerId, context);
    case 'offerDismissed':
      return dismissOffer(state, event.offerId, now);
    case 'failedPunchDismissed':
      return dismissFailedPunch(state, event.punchId, now);
    case 'lostPunchesDismissed':
      return { ...state, hasLostPunches: undefined };
    case 'notificationTapped':
      return handleNotificationResponse(state, event, context);
    case 'preferencesChanged':
      return { ...state, preferences: { ...state.preferences, ...event.changes } };
    case 'siteFormPositionRequested':
      return logPositionRead(state, { at: now, reason: 'siteForm' });
    case 'pendingRouteConsumed':
      return { ...state, pendingRoute: undefined };

    case 'woke':
      return startArrivalCheck(state, now);
    case 'regionStateReported':
      return handleRegionEvent(state, event.event, context);
    case 'arrivalReadStarted':
      return logArrivalRead(state, now);
    case 'arrivalReadFinished':
      return finishArrivalCheck(state, event, context);
    case 'regionsUnregistered':
      return resetRegionStates(state, now);
    case 'registrationChanged':
      return { ...state, registration: event.registration };
    case 'notificationsChanged':
      return { ...state, notificationFingerprints: event.fingerprints };

    case 'batchAnswered':
      return acknowledgeBatch(state, event.reply, now);
    case 'shiftStateReceived':
      return storeShiftState(state, event.shiftState, now);
    case 'scheduleReceived':
      return storeSchedule(state, event.shiftState, now);
  }
}
