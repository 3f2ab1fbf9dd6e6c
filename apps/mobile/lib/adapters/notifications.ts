export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

/** A kind of notification with one button, which opens the app. Ids hold neither `:` nor `-`. */
export interface NotificationCategory {
  id: string;
  actionId: string;
  actionTitle: string;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. The notification shows at once when this is absent or past. */
  deliverAt?: number;
  categoryId?: string;
  data: Record<string, string>;
}

/** It carries no tap time, and the OS may deliver it twice. */
export interface NotificationResponse {
  /** Undefined for a tap on the notification's body. */
  actionId?: string;
  data: Record<string, string>;
}

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface NotificationAdapter {
  /** Can stall other native modules on iOS, so background work must not call it. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Must resolve before the first `schedule` of a process. */
  configure(options: { channelName: string; categories: NotificationCategory[] }): Promise<void>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification whether it is pending or already shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also delivers the response that launched the process, once, to the first subscriber. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
  /** Returns undefined when the build has no push credentials. */
  getPushToken(): Promise<PushToken | undefined>;
}
