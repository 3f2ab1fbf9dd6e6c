// Makes the OS hold the regions, notifications and background task that the stored state calls for. Each OS call is
// bracketed by two saves, so that a process which dies in between repeats the call at its next wake.
import { canRegisterRegions } from '@/features/geofence/regions';
import type { LocationStatus, ServiceAdapters } from '@/lib/adapters';
import { getText } from '@/lib/i18n';
import { createFormatter } from '@/lib/time/formatter';

import {
  getFingerprint,
  listCategories,
  SIGNED_OUT_NOTIFICATION,
  type PlannedNotification,
} from '../notifications/plannedNotification';
import { planPunchNotifications } from '../notifications/punchNotifications';
import { planReminders } from '../notifications/reminders';
import type { ClockStore } from '../state/clockStore';
import { planRegions } from '../state/monitoringPlan';
import { getPunchRules } from '../state/shiftQueries';
import { coalesceRuns } from './coalesceRuns';

export function createMonitoring(adapters: ServiceAdapters, store: ClockStore) {
  const { backgroundTask, clock, crashReporter, device, location, notifications } = adapters;
  let areNotificationsConfigured = false;
  /** What this process last told the OS. It is undefined until then. */
  let osSetup: 'signedIn' | 'signedOut' | undefined;
  let hasNotificationPermissionChanged = false;

  /** Idempotent. A step that fails is reported, blocks no other and is tried again at the next wake. */
  const reconcileMonitoring = coalesceRuns(async () => {
    if (!store.getState().isSignedIn) return stopMonitoring();
    const status = await location.getStatus().catch(crashReporter.recordError);
    if (status) await reconcileRegions(status).catch(crashReporter.recordError);
    await reconcileNotifications(!status || canRegisterRegions(status)).catch(crashReporter.recordError);
    await applyOsSetup('signedIn', () => [backgroundTask.register(), notifications.cancel(SIGNED_OUT_NOTIFICATION.id)]);
  });

  function stopMonitoring(): Promise<void> {
    return applyOsSetup('signedOut', () => [
      location.unregisterRegions(),
      backgroundTask.unregister(),
      notifications.cancelAll(),
    ]);
  }

  /** Makes the calls unless all of them have succeeded for `setup` in this process. */
  async function applyOsSetup(setup: typeof osSetup, startCalls: () => Promise<void>[]): Promise<void> {
    if (osSetup === setup) return;
    const failures = (await Promise.allSettled(startCalls())).filter((result) => result.status === 'rejected');
    failures.forEach(({ reason }) => crashReporter.recordError(reason));
    osSetup = failures.length === 0 ? setup : undefined;
  }

  async function reconcileRegions(status: LocationStatus): Promise<void> {
    const hasRegions = await location.hasRegisteredRegions();
    const regions = canRegisterRegions(status) ? planRegions(store.getState(), clock.now()) : [];
    if (regions.length === 0 && hasRegions) await location.unregisterRegions();
    if (regions.length === 0 || !hasRegions) await store.commit({ type: 'regionsUnregistered' });
    if (regions.length === 0) return;

    // Android drops its geofences while location services are off, so a change of that switch registers them again.
    const isActive = status.areServicesEnabled;
    const fingerprint = JSON.stringify([isActive, regions]);
    const { registration } = store.getState();
    if (registration?.fingerprint === fingerprint) return;
    if (registration) await store.commit({ type: 'registrationChanged', registration: undefined });
    await location.registerRegions(regions);
    await store.commit({
      type: 'registrationChanged',
      registration: { fingerprint, regionCount: regions.length, isActive },
    });
  }

  async function reconcileNotifications(hasLocationPermission: boolean): Promise<void> {
    const [state, now] = [store.getState(), clock.now()];
    const plan = [...planPunchNotifications(state, now), ...planReminders(state, hasLocationPermission, now)];
    const fingerprints = { ...state.notificationFingerprints };
    const obsoleteIds = Object.keys(fingerprints).filter((id) => !plan.some((planned) => planned.id === id));
    const changed = plan.filter(
      (planned) =>
        fingerprints[planned.id] !== getFingerprint(planned) ||
        (hasNotificationPermissionChanged && (planned.deliverAt ?? now) > now),
    );
    hasNotificationPermissionChanged = false;
    if (obsoleteIds.length === 0 && changed.length === 0) return;

    for (const id of [...obsoleteIds, ...changed.map((planned) => planned.id)]) fingerprints[id] = null;
    await store.commit({ type: 'notificationsChanged', fingerprints: { ...fingerprints } });
    // New ones come first: the process may end at any step, and a stale prompt does less harm than none.
    for (const planned of changed) {
      await scheduleNotification(planned).then(
        () => (fingerprints[planned.id] = getFingerprint(planned)),
        crashReporter.recordError,
      );
    }
    for (const id of obsoleteIds) {
      await notifications.cancel(id).then(() => delete fingerprints[id], crashReporter.recordError);
    }
    await store.commit({ type: 'notificationsChanged', fingerprints });
  }

  async function scheduleNotification({ createText, ...notification }: PlannedNotification): Promise<void> {
    if (!areNotificationsConfigured) {
      await notifications.configure({ channelName: getText('clock.channelName'), categories: listCategories() });
      areNotificationsConfigured = true;
    }
    const formatter = createFormatter(getPunchRules(store.getState()).timezone, device);
    await notifications.schedule({ ...notification, ...createText(formatter) });
  }

  /** Reads every permission for the screens. Reading the notification permission is unsafe in the background. */
  async function readPermissions(): Promise<void> {
    const permissions = {
      location: await location.getStatus(),
      notifications: await notifications.getPermission(),
      isBackgroundRefreshAvailable: await backgroundTask.isAvailable(),
    };
    const previous = store.mirror.getState().permissions;
    // The OS may have dropped what was scheduled without the permission.
    if (previous && previous.notifications !== permissions.notifications) hasNotificationPermissionChanged = true;
    store.mirror.setState({ permissions });
  }

  return { reconcileMonitoring, readPermissions, notifySignedOut: () => scheduleNotification(SIGNED_OUT_NOTIFICATION) };
}
