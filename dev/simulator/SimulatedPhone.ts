import type { LocalNotification, NotificationResponse, ServiceAdapters, StorageAdapter } from '@/lib/adapters';

import { createStandIns } from '../mobile/standins/createStandIns';
import { Emitter } from '../mobile/standins/Emitter';
import { FakeNotificationAdapter } from '../mobile/standins/FakeNotificationAdapter';
import type { Backend } from './backends';
import { createFaultyTransport } from './faultyTransport';
import type { Outage } from './profiles';
import { Recorder } from './Recorder';
import { SimulatedLocation } from './SimulatedLocation';
import { SimulatedOs, type World } from './SimulatedOs';

/** The adapters of one phone, with the background tasks and outages of the profile. */
export class SimulatedPhone {
  readonly os: SimulatedOs;
  readonly recorder: Recorder;
  readonly location: SimulatedLocation;
  readonly notifications: FakeNotificationAdapter;
  readonly notificationShown = new Emitter<LocalNotification>();
  readonly outageEnded = new Emitter<Outage>();
  private readonly standIns = createStandIns();

  constructor(
    private readonly world: World,
    backend: Backend,
  ) {
    this.os = new SimulatedOs(world, () => adapters);
    this.recorder = new Recorder(world);
    this.os.processWoke.subscribe(() => this.recorder.wakes.push({ at: world.timeline.now() }));
    this.location = new SimulatedLocation(world, this.os, this.recorder);
    this.notifications = new FakeNotificationAdapter(this.os.clock);
    this.notifications.updateState({ permission: 'granted' });
    const transport = createFaultyTransport(world, this.os, this.recorder.observeTransport(backend.transport));
    const adapters: ServiceAdapters = {
      ...this.standIns,
      api: { baseUrl: backend.baseUrl, transport },
      appState: this.os.appState,
      clock: this.os.clock,
      crashReporter: { setMemberId() {}, recordError: (error) => void this.recorder.errors.push(error) },
      device: { ...this.standIns.device, createUuid: () => world.random.drawUuid() },
      location: this.location,
      notifications: {
        ...this.notifications,
        schedule: this.scheduleNotification,
        subscribeToResponses: this.subscribeToResponses,
      },
      storage: this.createObservedStorage(),
    };
  }

  /** Schedules the background tasks and outages from now to `end`. */
  scheduleFaults(end: number): void {
    const { timeline, random, profile } = this.world;
    const intervalMs = profile.backgroundTaskIntervalMs;
    for (let at = timeline.now() + random.drawInterval(intervalMs); at < end; at += random.drawInterval(intervalMs)) {
      timeline.scheduleAt(at, () => this.runBackgroundTask());
    }
    for (const [name, outage] of Object.entries(profile.outages)) {
      for (let at = timeline.now() + random.drawInterval(outage.intervalMs); at < end;) {
        const outageEnd = Math.min(at + random.drawInteger(...outage.durationMs), end);
        timeline.scheduleAt(at, () => this.setOutage(name as Outage, true));
        timeline.scheduleAt(outageEnd, () => this.setOutage(name as Outage, false));
        at = outageEnd + random.drawInterval(outage.intervalMs);
      }
    }
  }

  private runBackgroundTask(): void {
    const { backgroundTask, network } = this.standIns;
    // Both systems run the task only with a network.
    if (backgroundTask.isRegistered && network.isOnline() && this.os.wakeInBackground()) {
      this.world.trace('background task');
      void backgroundTask.runTask();
    }
  }

  private setOutage(outage: Outage, isActive: boolean): void {
    const { outages, trace } = this.world;
    trace(`${outage} ${isActive ? 'begins' : 'ends'}`);
    if (isActive) outages.add(outage);
    else outages.delete(outage);
    this.standIns.secureStore.isLocked = outages.has('keychainLocked');
    this.standIns.storage.isLocked = outages.has('storageFailing');

    if (outage === 'offline') this.os.clock.setTimer(() => this.standIns.network.setOnline(!outages.has(outage)), 0);
    if (isActive && (outage === 'poweredOff' || outage === 'forceStopped')) this.os.killProcess();
    if (!isActive && outage === 'poweredOff') this.location.replayRegions();
    if (!isActive) this.outageEnded.emit(outage);
  }

  private createObservedStorage(): StorageAdapter {
    const { getItem, setItem, removeItem } = this.standIns.storage;
    return {
      getItem,
      removeItem,
      setItem: async (key, text) => {
        await setItem(key, text);
        if (key === 'clock') this.recorder.onStateSaved(text);
      },
    };
  }

  private scheduleNotification = async (notification: LocalNotification): Promise<void> => {
    await this.notifications.schedule(notification);
    this.world.timeline.scheduleAt(notification.deliverAt ?? 0, () => this.showNotification(notification));
  };

  /** A response has no time of its own. If its process dies, the next one receives it, and that is when it counts. */
  private subscribeToResponses = (listener: (response: NotificationResponse) => void): (() => void) =>
    this.notifications.subscribeToResponses((response) => {
      this.recorder.taps.push({ at: this.world.timeline.now(), isBreak: false });
      listener(response);
    });

  private showNotification(notification: LocalNotification): void {
    if (!this.notifications.state.notifications.includes(notification)) return;
    if (this.world.outages.has('poweredOff')) {
      const unsubscribe = this.outageEnded.subscribe(() => {
        unsubscribe();
        this.showNotification(notification);
      });
      return;
    }
    this.world.trace(`shown: ${notification.title}`);
    this.recorder.shownNotifications.push({ ...notification, at: this.world.timeline.now() });
    this.notificationShown.emit(notification);
  }
}
