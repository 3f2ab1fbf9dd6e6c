import { toEpochMs } from '@/lib/time/units';

import { getUndoDeadline } from '../projection/applyPunches';
import { findEntryByEventId, findLatestEntry } from '../projection/localEntry';
import type { AutomaticPunch, ClockState } from '../state/clockState';
import { listProjectedEntries } from '../state/shiftQueries';
import type { DecisionContext } from './events';
import { updatePositionRead } from './positionLog';
import { queueUndo, removeCoordinates } from './punches';
import { suppressClockIn } from './suppression';

export function findAutomaticPunch(state: ClockState, punchId: string | undefined): AutomaticPunch | undefined {
  return [state.automaticIn, state.automaticOut].find((punch) => punch && punch.deviceEventId === punchId);
}

/** Returns whether the punch still opens its entry, or still closes the latest one. */
export function isPunchInEffect(state: ClockState, punch: AutomaticPunch): boolean {
  const entries = listProjectedEntries(state);
  const entry = findEntryByEventId(entries, punch.entryEventId);
  if (!entry || entry.state === 'voided' || entry.source === 'corrected') return false;
  if (punch.kind === 'in') return entry.deviceEventId === punch.deviceEventId;
  return entry.closing?.deviceEventId === punch.deviceEventId && entry === findLatestEntry(entries);
}

export function undoPunch(state: ClockState, punchId: string, context: DecisionContext): ClockState {
  const { now } = context;
  const punch = findAutomaticPunch(state, punchId);
  if (!punch || !isPunchInEffect(state, punch)) return state;
  if (now < toEpochMs(punch.at) || now > getUndoDeadline(punch, state.undoWindowMin)) return state;

  const undone = queueUndo(state, punchId, 'manual', context);
  if (punch.kind === 'out') return { ...undone, automaticOut: undefined };
  return {
    ...suppressClockIn(
      updatePositionRead(undone, (read) => read.punchId === punchId, { punchId: undefined }),
      punch.siteId,
      now,
    ),
    // The server erases the coordinates of an undone clock-in. Those of an unsent one need not leave the phone.
    queue: undone.queue.map((queued) => (queued.deviceEventId === punchId ? removeCoordinates(queued) : queued)),
    correctionOffers: undone.correctionOffers.filter(({ id }) => id !== punchId),
    automaticIn: undefined,
  };
}
