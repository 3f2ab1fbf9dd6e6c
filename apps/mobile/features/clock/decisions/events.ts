import type { Me, PunchBatchResult, ShiftState } from '@arrivo/api-client';

import type { NotificationResponse, Position, RegionEvent } from '@/lib/adapters';

import type { ClockPreferences, ClockState } from '../state/clockState';

/** All that a decision takes from outside the state and the event. */
export interface DecisionContext {
  now: number;
  createUuid(): string;
}

export type SessionEvent =
  { type: 'sessionStarted'; me: Me } | { type: 'sessionEnded' } | { type: 'unsentPunchesDiscarded' };

export type MemberEvent =
  | { type: 'clockInTapped'; siteId?: string; position?: Position }
  | { type: 'switchSiteTapped'; siteId: string; position?: Position }
  | { type: 'clockOutTapped' }
  | { type: 'breakTapped'; kind: 'breakStart' | 'breakEnd' }
  | { type: 'undoTapped'; punchId: string }
  | { type: 'offerAccepted'; offerId: string }
  | { type: 'offerDismissed'; offerId: string }
  | { type: 'failedPunchDismissed'; punchId: string }
  | { type: 'lostPunchesDismissed' }
  | { type: 'notificationTapped'; response: NotificationResponse; position?: Position }
  | { type: 'preferencesChanged'; changes: Partial<ClockPreferences> }
  | { type: 'siteFormPositionRequested' }
  | { type: 'pendingRouteConsumed' };

export type DeviceEvent =
  | { type: 'woke' }
  | { type: 'regionStateReported'; event: RegionEvent }
  | { type: 'arrivalReadStarted' }
  | { type: 'arrivalReadFinished'; arrivalAt: number; position?: Position }
  | { type: 'regionsUnregistered' }
  | { type: 'registrationChanged'; registration: ClockState['registration'] }
  | { type: 'notificationsChanged'; fingerprints: ClockState['notificationFingerprints'] };

/** `memberId` is the member for whom the request was made, who may have signed out since. */
export type ServerEvent = { memberId: string } & (
  | { type: 'batchAnswered'; reply: PunchBatchResult }
  | { type: 'shiftStateReceived'; shiftState: ShiftState }
  | { type: 'scheduleReceived'; shiftState: ShiftState }
);

export type ClockEvent = SessionEvent | MemberEvent | DeviceEvent | ServerEvent;

/** Work that follows a saved transition. Regions and notifications are not effects: they are derived from the state. */
export type ClockEffect = 'checkArrival' | 'sendPunches' | 'playHaptics';

export interface Transition {
  state: ClockState;
  effects: ClockEffect[];
}
