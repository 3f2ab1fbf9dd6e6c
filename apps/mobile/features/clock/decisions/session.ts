import type { Me } from '@arrivo/api-client';

import { createEmptyState, type ClockState, type QueuedPunch } from '../state/clockState';
import { removeCoordinates } from './punches';

/** Keeps the state of the same member, and discards that of any other. */
export function startSession(state: ClockState, { member, organization }: Me): ClockState {
  const isSameMember = state.owner?.memberId === member.id;
  if (isSameMember && state.isSignedIn) return state;
  return {
    ...createEmptyState(state.deviceId),
    isSignedIn: true,
    queue: isSameMember ? state.queue : [],
    hasLostPunches: isSameMember || !state.owner ? state.hasLostPunches : undefined,
    owner: {
      memberId: member.id,
      displayName: member.displayName,
      email: member.email ?? '',
      organizationName: organization.name,
      timezone: organization.timezone,
    },
    undoWindowMin: organization.undoWindowMin,
    maxPaidBreakMinutes: organization.maxPaidBreakMinutes,
  };
}

/** Wipes all but the unsent punches, without their coordinates, and their owner. */
export function endSession(state: ClockState): ClockState {
  if (!state.isSignedIn) return state;
  const queue = listUnsentPunches(state).map(removeCoordinates);
  const owner = queue.length > 0 ? state.owner : undefined;
  return { ...createEmptyState(state.deviceId), queue, owner, hasLostPunches: state.hasLostPunches };
}

export function discardUnsentPunches(state: ClockState): ClockState {
  return state.isSignedIn ? state : createEmptyState(state.deviceId);
}

/** Returns the punches that no entry on the server records. A conflict is recorded on its entry. */
export function listUnsentPunches({ failedPunches, queue }: ClockState): QueuedPunch[] {
  const unrecorded = failedPunches.filter(({ status, entryId }) => status === 'rejected' || entryId === undefined);
  return [...unrecorded.map(({ punch }) => punch), ...queue];
}
