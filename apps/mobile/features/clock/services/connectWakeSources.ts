import { readCachedPosition } from '@/features/geofence/position';
import type { NotificationResponse } from '@/lib/adapters';
import { SECOND_MS } from '@/lib/time/units';
import { withTimeout } from '@/lib/time/withTimeout';

import { isClockInResponse } from '../decisions/notificationResponses';
import type { ClockDependencies, ClockRuntime } from './clockRuntime';

const BACKGROUND_TASK_TIMEOUT_MS = 12 * SECOND_MS;

/** Subscribes the runtime to all that can wake the app. The OS task handlers are defined before this returns. */
export function connectWakeSources(runtime: ClockRuntime, { adapters, session }: ClockDependencies): void {
  const { appState, backgroundTask, clock, crashReporter, location, network, notifications } = adapters;
  const { recordError } = crashReporter;

  async function refreshAndWake(): Promise<void> {
    await Promise.all([runtime.handleWake({ type: 'woke' }), runtime.sync({ shouldRefresh: true })]);
  }

  /** A background launch fetches nothing, since its time alone would tell the server when the phone passed a site. */
  async function handleLaunchOrForeground(): Promise<void> {
    if (!appState.isForeground()) return runtime.handleWake({ type: 'woke' });
    await runtime.monitoring.readPermissions().catch(recordError);
    await refreshAndWake();
  }

  async function handleResponse(response: NotificationResponse): Promise<void> {
    const position = isClockInResponse(response) ? await readCachedPosition(adapters) : undefined;
    await runtime.handleTap({ type: 'notificationTapped', response, position });
    await runtime.handleWake({ type: 'woke' });
  }

  // An error is Android's only notice that it dropped the regions because location was switched off. The wake records
  // that, so that the first one after location is on again registers them anew.
  location.defineRegionHandler((event) =>
    runtime.handleWake(event ? { type: 'regionStateReported', event } : { type: 'woke' }).catch(recordError),
  );
  backgroundTask.defineHandler(async () => {
    await withTimeout(clock, refreshAndWake().catch(recordError), BACKGROUND_TASK_TIMEOUT_MS);
  });
  notifications.subscribeToResponses((response) => void handleResponse(response).catch(recordError));
  appState.subscribe((isForeground) => {
    if (isForeground) handleLaunchOrForeground().catch(recordError);
  });
  network.subscribe((isOnline) => {
    const hasWork = appState.isForeground() || runtime.store.getState().queue.length > 0;
    const hasFailed = runtime.store.mirror.getState().hasLastSyncFailed;
    if (isOnline && hasWork && hasFailed) runtime.sync({ shouldRefresh: true }).catch(recordError);
  });

  session.addListener({
    onStart: (me) => runtime.applySession({ type: 'sessionStarted', me }),
    onEnd: async (reason) => {
      await runtime.applySession({ type: 'sessionEnded' });
      await runtime.monitoring.reconcileMonitoring();
      // Otherwise the member would learn only after a shift that nothing clocked them in.
      if (reason === 'expired' && !appState.isForeground())
        await runtime.monitoring.notifySignedOut().catch(recordError);
    },
  });
  // The status changes when the stored session has been read at launch, and at each sign-in and sign-out.
  session.store.subscribe((current, previous) => {
    if (current.status !== previous.status) handleLaunchOrForeground().catch(recordError);
  });
}
