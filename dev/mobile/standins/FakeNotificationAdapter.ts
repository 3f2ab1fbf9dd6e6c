import type {
  ClockAdapter,
  LocalNotification,
  NotificationAdapter,
  NotificationCategory,
  NotificationPermission,
  NotificationResponse,
  PushToken,
} from '@/lib/adapters';

import { Emitter } from './Emitter';

/** What the OS keeps while the app's process restarts. */
export interface FakeNotificationState {
  permission: NotificationPermission;
  /** What the member answers in the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  categories: NotificationCategory[];
  /** Pending and shown. */
  notifications: LocalNotification[];
}

export class FakeNotificationAdapter implements NotificationAdapter {
  state: FakeNotificationState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    categories: [],
    notifications: [],
  };
  pushToken?: PushToken;
  readonly changes = new Emitter();
  readonly responses = new Emitter<NotificationResponse>();
  private launchResponse?: NotificationResponse;

  constructor(private readonly clock: ClockAdapter) {}

  getPermission = async (): Promise<NotificationPermission> => this.state.permission;

  requestPermission = async (): Promise<void> => {
    if (this.state.permission === 'undetermined') this.updateState({ permission: this.state.promptAnswer });
  };

  configure = async ({ categories }: { categories: NotificationCategory[] }): Promise<void> =>
    this.updateState({ categories });

  schedule = async (notification: LocalNotification): Promise<void> =>
    this.updateState({ notifications: [...this.listOthers(notification.id), notification] });

  cancel = async (id: string): Promise<void> => this.updateState({ notifications: this.listOthers(id) });

  cancelAll = async (): Promise<void> => this.updateState({ notifications: [] });

  subscribeToResponses = (listener: (response: NotificationResponse) => void): (() => void) => {
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = undefined;
    return this.responses.subscribe(listener);
  };

  getPushToken = async (): Promise<PushToken | undefined> => this.pushToken;

  updateState(changes: Partial<FakeNotificationState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  /** Returns what the notification tray shows now. */
  listShown(): LocalNotification[] {
    if (this.state.permission !== 'granted') return [];
    return this.state.notifications.filter(({ deliverAt = 0 }) => deliverAt <= this.clock.now());
  }

  findCategory(notification: LocalNotification): NotificationCategory | undefined {
    return this.state.categories.find(({ id }) => id === notification.categoryId);
  }

  tapNotification(notification: LocalNotification, target: 'body' | 'action'): void {
    this.updateState({ notifications: this.listOthers(notification.id) });
    const actionId = target === 'action' ? this.findCategory(notification)?.actionId : undefined;
    const response = { actionId, data: notification.data };
    if (this.responses.listenerCount > 0) this.responses.emit(response);
    else this.launchResponse = response;
  }

  private listOthers(id: string): LocalNotification[] {
    return this.state.notifications.filter((notification) => notification.id !== id);
  }
}
