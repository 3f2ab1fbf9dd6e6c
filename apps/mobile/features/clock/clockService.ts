import { readCachedPosition, readCurrentPosition } from '@/features/geofence/position';
import type { Position } from '@/lib/adapters';
import { getText } from '@/lib/i18n';
import { SECOND_MS } from '@/lib/time/units';

import type { ClockEvent } from './decisions/events';
import { QueueFullError } from './decisions/punches';
import { createClockRuntime, type ClockDependencies } from './services/clockRuntime';
import { connectWakeSources } from './services/connectWakeSources';
import type { ClockPreferences } from './state/clockState';

const SITE_FORM_POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' | 'servicesDisabled' | 'unavailable' };

export type ClockService = ReturnType<typeof createClockService>;

/**
 * Creates the clock and defines its OS task handlers. An action resolves once its result is saved and shown, never
 * waits for the network, and rejects with nothing changed when the save fails.
 */
export function createClockService(dependencies: ClockDependencies) {
  const { adapters } = dependencies;
  const runtime = createClockRuntime(dependencies);
  connectWakeSources(runtime, dependencies);

  async function dispatch(event: ClockEvent): Promise<void> {
    await runtime.handleTap(event);
  }

  /** Resolves with whether the event queued a punch. */
  async function dispatchPunch(event: ClockEvent): Promise<boolean> {
    return (await runtime.handleTap(event)).effects.includes('sendPunches');
  }

  function updatePreferences(changes: Partial<ClockPreferences>): Promise<void> {
    return dispatch({ type: 'preferencesChanged', changes });
  }

  /** Sends the queue and fetches the shift state. Resolves with whether the queue is empty. */
  async function syncNow(): Promise<boolean> {
    await runtime.sync({ shouldRefresh: true });
    return runtime.store.getState().queue.length === 0;
  }

  /** Reads storage again after the load status `failed`, and starts the sync that the launch could not. */
  async function retryLoad(): Promise<void> {
    const { recordError } = adapters.crashReporter;
    await dispatch({ type: 'woke' }).catch(recordError);
    syncNow().catch(recordError);
  }

  /** Reads the permissions again and applies them. Call it after a permission prompt. */
  async function refreshPermissions(): Promise<void> {
    await runtime.monitoring.readPermissions();
    await dispatch({ type: 'woke' });
    await runtime.monitoring.reconcileMonitoring();
  }

  /** Reads and logs one position for a tapped "Use my location", asking for the permission if it never has. */
  async function readPositionForSiteForm(): Promise<PositionResult> {
    const { location } = adapters;
    if ((await location.getStatus()).permission === 'undetermined') await location.requestForegroundPermission();
    const { permission, areServicesEnabled } = await location.getStatus();
    if (!areServicesEnabled) return { status: 'servicesDisabled' };
    if (permission === 'denied' || permission === 'undetermined') return { status: 'denied' };
    await runtime.commit({ type: 'siteFormPositionRequested' });
    const position = await readCurrentPosition(adapters, SITE_FORM_POSITION_TIMEOUT_MS);
    return position ? { status: 'found', position } : { status: 'unavailable' };
  }

  return {
    store: runtime.store.mirror,
    /** Without `siteId`, picks the site at which the phone is, then the scheduled one, then the nearest. */
    clockIn: async (siteId?: string) =>
      dispatch({ type: 'clockInTapped', siteId, position: await readCachedPosition(adapters) }),
    switchSite: async (siteId: string) =>
      dispatch({ type: 'switchSiteTapped', siteId, position: await readCachedPosition(adapters) }),
    clockOut: () => dispatch({ type: 'clockOutTapped' }),
    startBreak: () => dispatch({ type: 'breakTapped', kind: 'breakStart' }),
    endBreak: () => dispatch({ type: 'breakTapped', kind: 'breakEnd' }),
    /** Resolves with false when the punch can no longer be undone. */
    undoPunch: (punchId: string) => dispatchPunch({ type: 'undoTapped', punchId }),
    /** Clocks in at an arrival offer's time. Resolves with false when that offer has ended. */
    acceptOffer: (offerId: string) => dispatchPunch({ type: 'offerAccepted', offerId }),
    dismissOffer: (offerId: string) => dispatch({ type: 'offerDismissed', offerId }),
    dismissFailedPunch: (punchId: string) => dispatch({ type: 'failedPunchDismissed', punchId }),
    dismissLostPunches: () => dispatch({ type: 'lostPunchesDismissed' }),
    setKeepRegionsRegistered: (keepRegionsRegistered: boolean) => updatePreferences({ keepRegionsRegistered }),
    setRemindersEnabled: (areRemindersEnabled: boolean) => updatePreferences({ areRemindersEnabled }),
    markPermissionPromptsShown: () => updatePreferences({ hasShownPermissionPrompts: true }),
    clearPendingRoute: () => dispatch({ type: 'pendingRouteConsumed' }),
    /** Deletes the punches that a sign-out kept. It does nothing while a member is signed in. */
    discardUnsentPunches: () => dispatch({ type: 'unsentPunchesDiscarded' }),
    retryLoad,
    syncNow,
    refreshPermissions,
    readPositionForSiteForm,
  };
}

/** Returns the sentence for the member when an action of the clock rejects. */
export function getClockErrorMessage(error: unknown): string {
  return getText(error instanceof QueueFullError ? 'clock.errors.queueFull' : 'clock.errors.notSaved');
}
