import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationAdapter, NotificationResponse } from '@/lib/adapters';

import { appState } from './appState';

/** Android stores the member's settings under this id, so never change it. */
export const CHANNEL_ID = 'clock';
/** iOS truncates a delivery time to the second and then rejects one that is not ahead. Android drops a past one. */
const MIN_SCHEDULING_LEAD_MS = 2000;
const PRESENTATION_INTERVAL_MS = 500;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Without a sound, Android shows no banner.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

let nextPresentationAt = 0;

/** On iOS, foreground notifications that are presented at the same moment can crash the library. */
async function waitForPresentationSlot(): Promise<void> {
  if (Platform.OS !== 'ios' || !appState.isForeground()) return;
  const delayMs = Math.min(nextPresentationAt - Date.now(), 4 * PRESENTATION_INTERVAL_MS);
  nextPresentationAt = Date.now() + Math.max(delayMs, 0) + PRESENTATION_INTERVAL_MS;
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

async function scheduleNotification({ id, title, body, deliverAt, categoryId, data }: LocalNotification) {
  const content = { title, body, data, sound: true, ...(categoryId && { categoryIdentifier: categoryId }) };
  if (deliverAt !== undefined && deliverAt >= Date.now() + MIN_SCHEDULING_LEAD_MS) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content,
      trigger: { type, date: deliverAt, channelId: CHANNEL_ID },
    });
    return;
  }
  // On Android, an immediate notification does not replace the pending one with its id.
  await Notifications.cancelScheduledNotificationAsync(id);
  await waitForPresentationSlot();
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger: { channelId: CHANNEL_ID } });
}

function convertResponse({ actionIdentifier, notification }: Notifications.NotificationResponse): NotificationResponse {
  const entries = Object.entries(notification.request.content.data ?? {});
  return {
    actionId: actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? undefined : actionIdentifier,
    data: Object.fromEntries(entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string')),
  };
}

export const notifications: NotificationAdapter = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android 13 and later report the status `denied` before the first request.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async configure({ channelName, categories }) {
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
    }
    for (const { id, actionId, actionTitle } of categories) {
      // iOS reads a missing opensAppToForeground as false.
      const action = { identifier: actionId, buttonTitle: actionTitle, options: { opensAppToForeground: true } };
      await Notifications.setNotificationCategoryAsync(id, [action]);
    }
  },

  schedule: scheduleNotification,

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToResponses(listener) {
    // Not in `configure`: a notification that an earlier process scheduled can be due in one that schedules none.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    function deliverResponse(response: Notifications.NotificationResponse) {
      // The library keeps the last response, and would return it to the next subscriber.
      Notifications.clearLastNotificationResponse();
      // On Android, a tap on an action leaves its notification showing. A failure to dismiss it loses nothing.
      Notifications.dismissNotificationAsync(response.notification.request.identifier).catch(() => undefined);
      listener(convertResponse(response));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverResponse(launchResponse);
    return () => subscription.remove();
  },

  async getPushToken() {
    // The call rejects without the aps-environment entitlement on iOS, and without Firebase on Android.
    const pushToken = await Notifications.getDevicePushTokenAsync().catch(() => undefined);
    if (typeof pushToken?.data !== 'string') return undefined;
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: pushToken.data };
  },
};
