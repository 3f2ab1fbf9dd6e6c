import type { Position } from '@/lib/adapters';

import type { ClockState, StoredPositionRead } from '../state/clockState';

export const MAX_POSITION_LOG_LENGTH = 200;

export function logPositionRead(state: ClockState, read: StoredPositionRead): ClockState {
  return { ...state, positionLog: [read, ...state.positionLog].slice(0, MAX_POSITION_LOG_LENGTH) };
}

/** Logs a position that was read for a manual clock-in and that no punch carries. */
export function logUnusedPosition(state: ClockState, position: Position | undefined, now: number): ClockState {
  return position ? logPositionRead(state, { at: now, reason: 'manualClockIn' }) : state;
}

/** Updates the newest read that matches. */
export function updatePositionRead(
  state: ClockState,
  isMatch: (read: StoredPositionRead) => boolean,
  changes: Partial<StoredPositionRead>,
): ClockState {
  const match = state.positionLog.find(isMatch);
  return { ...state, positionLog: state.positionLog.map((read) => (read === match ? { ...read, ...changes } : read)) };
}
