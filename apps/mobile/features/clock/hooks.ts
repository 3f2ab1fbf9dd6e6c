import type { Site, TimeEntry } from '@arrivo/api-client';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ShiftWindow } from '@/features/geofence/windows';
import { createRequiredContext } from '@/lib/createRequiredContext';

import type { ClockService } from './clockService';
import { listUnsentPunches } from './decisions/session';
import {
  selectFailedPunches,
  selectMonitoring,
  selectOffers,
  selectPositionLog,
  selectRecentEntries,
  selectShift,
  selectUndoablePunches,
  type FailedPunch,
  type MonitoringView,
  type Offer,
  type PositionRead,
  type ShiftView,
  type UndoablePunch,
} from './selectors';
import type { ArchivedEntry, ClockPreferences, ClockState, PunchOwner, QueuedPunch } from './state/clockState';
import type { ClockMirror, LoadStatus, PermissionStatus } from './state/clockStore';
import { listActiveSites } from './state/shiftQueries';

export const [ClockServiceContext, useClockService] = createRequiredContext<ClockService>('ClockServiceContext');

function useMirror<Value>(select: (mirror: ClockMirror) => Value): Value {
  return useStore(useClockService().store, useShallow(select));
}

function useClockState(): ClockState {
  return useStore(useClockService().store, ({ state }) => state);
}

function useSelection<Value>(select: (state: ClockState, now: number) => Value, now = 0): Value {
  const state = useClockState();
  return useMemo(() => select(state, now), [select, state, now]);
}

/** Until this is `ready`, the other hooks return empty values, which do not mean that the member is off. */
export function useClockLoadStatus(): LoadStatus {
  return useMirror(({ loadStatus }) => loadStatus);
}

export function useShift(now: number): ShiftView {
  return useSelection(selectShift, now);
}

export function useRecentEntries(now: number): TimeEntry[] {
  return useSelection(selectRecentEntries, now);
}

export function useArchivedEntries(): ArchivedEntry[] {
  return useMirror(({ state }) => state.archivedEntries);
}

/** Returns the active sites that are assigned to the member. */
export function useAssignedSites(): Site[] {
  return useMirror(({ state }) => listActiveSites(state));
}

export function useShiftWindows(): ShiftWindow[] {
  return useMirror(({ state }) => state.windows);
}

export function useUndoablePunches(now: number): UndoablePunch[] {
  return useSelection(selectUndoablePunches, now);
}

export function useOffers(now: number): Offer[] {
  return useSelection(selectOffers, now);
}

export function useFailedPunches(): FailedPunch[] {
  return useSelection(selectFailedPunches);
}

export function useHasLostPunches(): boolean {
  return useMirror(({ state }) => state.hasLostPunches === true);
}

export interface SyncStatus {
  queuedCount: number;
  hasLastSyncFailed: boolean;
  /** Undefined until the sites and windows have been fetched once. */
  lastSyncAt?: number;
}

export function useSyncStatus(): SyncStatus {
  return useMirror(({ state, hasLastSyncFailed }) => ({
    queuedCount: state.queue.length,
    hasLastSyncFailed,
    lastSyncAt: state.lastSyncAt,
  }));
}

export function useMonitoring(now: number): MonitoringView {
  return useSelection(selectMonitoring, now);
}

/** Returns undefined until the app has been in the foreground. */
export function usePermissions(): PermissionStatus | undefined {
  return useMirror(({ permissions }) => permissions);
}

export function useClockPreferences(): ClockPreferences {
  return useMirror(({ state }) => state.preferences);
}

/** Returns every position read, newest first. */
export function usePositionLog(): PositionRead[] {
  return useSelection(selectPositionLog);
}

/** Returns the punches that a sign-out would keep or has kept, oldest first. */
export function useUnsentPunches(): { punches: QueuedPunch[]; owner?: PunchOwner } {
  const punches = useMirror(({ state }) => listUnsentPunches(state));
  const owner = useMirror(({ state }) => state.owner);
  return { punches, owner };
}

/** Returns the route that a notification response asked for, until `clearPendingRoute`. */
export function usePendingRoute(): string | undefined {
  return useMirror(({ state }) => state.pendingRoute);
}
