import { router } from 'expo-router';

import type { Services } from '@/bootstrap/createServices';
import type { LocationStatus, NotificationPermission } from '@/lib/adapters';
import type { Point } from '@/lib/geo';
import { MINUTE_MS } from '@/lib/time/units';

import { createDevServer } from '../../devServer';
import { HOME, type FakeLocationState } from '../standins/FakeLocationAdapter';
import type { BrowserPhone } from './createBrowserPhone';

export type PhoneControls = ReturnType<typeof createPhoneControls>;

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}

/** What a person and the OS can do to the phone from outside the app. */
export function createPhoneControls(phone: BrowserPhone, { clock, session }: Services) {
  const devServer = createDevServer(phone.api.baseUrl);

  /** The member switches away from the app and back. */
  function returnToApp(): void {
    phone.appState.setForeground(false);
    phone.appState.setForeground(true);
  }

  async function syncClock(): Promise<void> {
    phone.clock.setTime(await devServer.getTime());
  }

  return {
    devServer,
    returnToApp,
    syncClock,
    getSessionState: () => session.store.getState(),
    signIn: async (email: string) => session.startSession(await devServer.createSession(email)),
    skipPermissionsScreen: clock.markPermissionPromptsShown,
    openUrl: (url: string) => router.push(url),

    arriveAt: (point: Point) => phone.location.moveTo(point),
    leaveSite: () => phone.location.moveTo(HOME),
    updateLocation: (changes: Partial<FakeLocationState>) => phone.location.updateState(changes),
    listRegionIds: () => phone.location.state.regions.map((region) => region.id),

    /** Moves the server's clock too. */
    async advanceMinutes(minutes: number) {
      await devServer.setTime((await devServer.getTime()) + minutes * MINUTE_MS);
      await syncClock();
    },
    setOnline: (isOnline: boolean) => phone.network.setOnline(isOnline),
    runBackgroundTask: () => phone.backgroundTask.runTask(),

    changeLocationSettings(changes: Partial<LocationStatus>) {
      phone.location.setStatus(changes);
      returnToApp();
    },
    changeNotificationSettings(permission: NotificationPermission) {
      phone.notifications.updateState({ permission });
      returnToApp();
    },
    setNotificationPromptAnswer: (promptAnswer: 'granted' | 'denied') =>
      phone.notifications.updateState({ promptAnswer }),

    listNotifications: () =>
      phone.notifications.listShown().map((notification) => ({
        ...notification,
        actionTitle: phone.notifications.findCategory(notification)?.actionTitle,
      })),
    tapNotification(id: string, target: 'body' | 'action') {
      const notification = phone.notifications.listShown().find((shown) => shown.id === id);
      if (!notification) throw new Error(`notification ${id} is not shown`);
      phone.notifications.tapNotification(notification, target);
    },
  };
}
