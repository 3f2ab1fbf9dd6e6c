// Runs the effects of the decisions. Android ends a headless runtime soon after its task resolves, so each entry point
// awaits all of its work. The timeouts of one arrival add up to 12 seconds, inside the 15 that Android allows.
import type { ApiClient } from '@arrivo/api-client';

import { readCachedPosition, readCurrentPosition } from '@/features/geofence/position';
import type { SessionService } from '@/features/session/sessionService';
import type { ServiceAdapters } from '@/lib/adapters';
import { SECOND_MS } from '@/lib/time/units';
import { withTimeout } from '@/lib/time/withTimeout';

import { findConfirmedSite } from '../decisions/arrival';
import type { ClockEffect, ClockEvent, SessionEvent, Transition } from '../decisions/events';
import { createClockStore } from '../state/clockStore';
import { findNextDeadline } from '../state/monitoringPlan';
import { coalesceRuns } from './coalesceRuns';
import { createMonitoring } from './monitoring';
import { createPunchSync } from './punchSync';
import { getRetryDelayMs } from './retryDelay';

const SCHEDULE_REFRESH_TIMEOUT_MS = 2 * SECOND_MS;
const ARRIVAL_POSITION_TIMEOUT_MS = 6 * SECOND_MS;
const BACKGROUND_SYNC_TIMEOUT_MS = 4 * SECOND_MS;

export interface ClockDependencies {
  adapters: ServiceAdapters;
  api: ApiClient;
  session: SessionService;
  /** Called when a sync has changed the member's entries on the server or on the phone. */
  onEntriesChanged(): void;
}

export type ClockRuntime = ReturnType<typeof createClockRuntime>;

export function createClockRuntime({ adapters, api, session, onEntriesChanged }: ClockDependencies) {
  const { appState, clock, crashReporter, device, haptics } = adapters;
  const store = createClockStore(adapters);
  const monitoring = createMonitoring(adapters, store);
  const punchSync = createPunchSync({ adapters, api, store, onEntriesChanged });
  let hasAppliedSession = false;
  let syncFailureCount = 0;
  let cancelRetryTimer: (() => void) | undefined;
  let cancelDeadlineTimer: (() => void) | undefined;

  async function applySession(event: SessionEvent): Promise<void> {
    hasAppliedSession = true;
    await store.commit(event).catch((error: unknown) => {
      hasAppliedSession = false;
      throw error;
    });
  }

  /** Reads storage and aligns it with the session, which a crash during sign-in or sign-out can leave different. */
  async function loadState(): Promise<void> {
    if (hasAppliedSession) return;
    try {
      const me = await session.loadSession();
      if (!hasAppliedSession) await applySession(me ? { type: 'sessionStarted', me } : { type: 'sessionEnded' });
    } catch (error) {
      store.mirror.setState({ loadStatus: 'failed' });
      throw error;
    }
  }
  const ensureLoaded = coalesceRuns(loadState);

  async function commit(event: ClockEvent): Promise<Transition> {
    await ensureLoaded();
    return store.commit(event);
  }

  /** Resolves once the event is saved. Its effects follow without the caller. */
  async function handleTap(event: ClockEvent): Promise<Transition> {
    const transition = await commit(event);
    if (transition.effects.includes('playHaptics')) haptics.playFeedback('success');
    runEffects(transition.effects).catch(crashReporter.recordError);
    return transition;
  }

  /** Handles an event of the OS to its end, and also sends the punches that an earlier wake could not. */
  async function handleWake(event: ClockEvent): Promise<void> {
    const { state, effects } = await commit(event);
    await runEffects(state.isSignedIn && state.queue.length > 0 ? [...effects, 'sendPunches'] : effects);
  }

  async function runEffects(effects: ClockEffect[]): Promise<void> {
    await monitoring.reconcileMonitoring();
    const arrivalEffects = effects.includes('checkArrival') ? await checkArrival() : [];
    scheduleDeadlineWake();
    if (![...effects, ...arrivalEffects].includes('sendPunches')) return;
    await withTimeout(clock, sync({ shouldRefresh: false }), BACKGROUND_SYNC_TIMEOUT_MS);
  }

  const checkArrival = coalesceRuns(async (): Promise<ClockEffect[]> => {
    if (!store.getState().arrivalCheck) return [];
    // Time off may have been approved or the member removed since the last sync, and then no position may be read.
    await withTimeout(clock, punchSync.refreshSchedule(SCHEDULE_REFRESH_TIMEOUT_MS), SCHEDULE_REFRESH_TIMEOUT_MS);
    const { arrivalCheck } = (await store.commit({ type: 'arrivalReadStarted' })).state;
    const finished =
      arrivalCheck &&
      (await store.commit({
        type: 'arrivalReadFinished',
        arrivalAt: arrivalCheck.at,
        position: await readArrivalPosition(),
      }));
    await monitoring.reconcileMonitoring();
    return finished?.effects ?? [];
  });

  async function readArrivalPosition() {
    const cached = await readCachedPosition(adapters);
    if (!store.getState().arrivalCheck) return undefined;
    if (cached && findConfirmedSite(store.getState(), cached, clock.now())) return cached;
    return readCurrentPosition(adapters, ARRIVAL_POSITION_TIMEOUT_MS);
  }

  /** Syncs, and then acts on what the server changed. A failure is retried while punches are queued. */
  async function sync(options: { shouldRefresh: boolean }): Promise<void> {
    await ensureLoaded();
    const hasSucceeded = await punchSync.sync(options);
    cancelRetryTimer?.();
    syncFailureCount = hasSucceeded ? 0 : syncFailureCount + 1;
    const { state, effects } = await store.commit({ type: 'woke' });
    const hasPendingWork = state.isSignedIn && (state.queue.length > 0 || state.lastSyncAt === undefined);
    if (!hasSucceeded && hasPendingWork) scheduleRetry();
    await runEffects(effects);
  }

  function scheduleRetry(): void {
    cancelRetryTimer?.();
    const retry = () => void sync({ shouldRefresh: false }).catch(crashReporter.recordError);
    cancelRetryTimer = clock.setTimer(retry, getRetryDelayMs(syncFailureCount, device.createUuid()));
  }

  /** Keeps an open app current when a window opens or closes. Nothing relies on this timer in the background. */
  function scheduleDeadlineWake(): void {
    cancelDeadlineTimer?.();
    const deadline = appState.isForeground() ? findNextDeadline(store.getState(), clock.now()) : undefined;
    if (deadline === undefined) return;
    const wake = () => void handleWake({ type: 'woke' }).catch(crashReporter.recordError);
    cancelDeadlineTimer = clock.setTimer(wake, deadline - clock.now());
  }

  return { store, monitoring, applySession, commit, handleTap, handleWake, sync };
}
