import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { LocationStatus, NotificationPermission, ServiceAdapters } from '@/lib/adapters';
import { isMalformedValueError } from '@/lib/storage/isMalformedValueError';
import { createStoredValue } from '@/lib/storage/storedValue';

import type { ClockEvent, Transition } from '../decisions/events';
import { reduceClock } from '../decisions/reduceClock';
import { clockStateSchema, createEmptyState, type ClockState } from './clockState';
import { recoverState } from './recoverState';

const STORAGE_KEY = 'clock';

export type LoadStatus = 'loading' | 'failed' | 'ready';

export interface PermissionStatus {
  location: LocationStatus;
  notifications: NotificationPermission;
  isBackgroundRefreshAvailable: boolean;
}

export interface ClockMirror {
  loadStatus: LoadStatus;
  /** The last saved state. It is empty until storage has been read. */
  state: ClockState;
  permissions?: PermissionStatus;
  hasLastSyncFailed: boolean;
}

export type ClockStore = ReturnType<typeof createClockStore>;

/** Storage is the source of truth: a state reaches `mirror`, and so the screens, only after it is saved. */
export function createClockStore({ storage, clock, crashReporter, device }: ServiceAdapters) {
  const storedState = createStoredValue(storage, STORAGE_KEY, clockStateSchema);
  const mutex = new Mutex();
  const mirror = createStore<ClockMirror>(() => ({
    loadStatus: 'loading',
    state: createEmptyState(''),
    hasLastSyncFailed: false,
  }));
  let savedState: ClockState | undefined;

  /** Applies one event and saves the result. Rejects, having changed nothing, when storage fails. */
  function commit(event: ClockEvent): Promise<Transition> {
    return mutex.runExclusive(async () => {
      savedState ??= await readState();
      const transition = reduceClock(savedState, event, { now: clock.now(), createUuid: device.createUuid });
      if (transition.state !== savedState) await storedState.write(transition.state);
      savedState = transition.state;
      mirror.setState({ loadStatus: 'ready', state: savedState });
      return transition;
    });
  }

  async function readState(): Promise<ClockState> {
    const state = await storedState.read().catch(recoverMalformedState);
    return state ?? saveState(createEmptyState(device.createUuid()));
  }

  /** A malformed value would otherwise block every punch, sign-in and sign-out until a reinstall. */
  async function recoverMalformedState(error: unknown): Promise<ClockState> {
    if (!isMalformedValueError(error)) throw error;
    const text = await storage.getItem(STORAGE_KEY);
    const state = recoverState(text ?? '', createEmptyState(device.createUuid()));
    if (!state) throw error;
    crashReporter.recordError(error);
    return saveState(state);
  }

  async function saveState(state: ClockState): Promise<ClockState> {
    await storedState.write(state);
    return state;
  }

  function getState(): ClockState {
    return mirror.getState().state;
  }

  return { mirror, commit, getState };
}
