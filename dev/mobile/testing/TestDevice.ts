import type { MonitoringWindow, Site } from '@arrivo/api-client';

import type { ClockService } from '@/features/clock/clockService';
import { selectFailedPunches, selectOffers, selectShift } from '@/features/clock/selectors';
import type { LocalNotification } from '@/lib/adapters';
import type { Point } from '@/lib/geo';
import { MINUTE_MS, SECOND_MS, type Instant } from '@/lib/time/units';
import { getWallClock, resolveWallClock } from '@/lib/time/zonedTime';

import { createStandIns } from '../standins/createStandIns';
import { HOME } from '../standins/FakeLocationAdapter';
import { DEPOT, TEST_ORGANIZATION } from '../standins/server/records';
import { AppProcess, flushMicrotasks } from './AppProcess';

export const MONDAY = '2027-02-01';
export const TUESDAY = '2027-02-02';

export function resolveTestTime(time: string, date = MONDAY): number {
  return resolveWallClock({ date, time }, TEST_ORGANIZATION.timezone);
}

function formatTestTime(instant: Instant | undefined): string {
  return instant === undefined ? 'open' : getWallClock(instant, TEST_ORGANIZATION.timezone).time;
}

/** Drives the app's services without a view. Each method resolves when the app has nothing left to do. */
export class TestDevice {
  readonly standIns = createStandIns();
  readonly server = this.standIns.server;
  readonly records = this.standIns.punchRecords;
  readonly location = this.standIns.location;
  process = new AppProcess(this.standIns);

  get service(): ClockService {
    return this.process.services.clock;
  }

  get state() {
    return this.service.store.getState().state;
  }

  async signIn(): Promise<void> {
    const { member, organization } = this.server;
    await this.process.services.session.startSession({ token: `token-${member.id}`, member, organization });
    await flushMicrotasks();
  }

  async signOut(): Promise<void> {
    await this.process.services.session.endSession('signedOut');
    await flushMicrotasks();
  }

  /** Runs an action of the clock, as a tap would. */
  async act<Result>(action: (service: ClockService) => Promise<Result>): Promise<Result> {
    const result = await action(this.service);
    await flushMicrotasks();
    return result;
  }

  /** Starts a new process in the background. The OS replays every registered region to it. */
  async restartProcess(): Promise<void> {
    this.process.kill();
    this.standIns.appState.setForeground(false);
    this.process = new AppProcess(this.standIns);
    await flushMicrotasks();
  }

  async openApp(): Promise<void> {
    this.standIns.appState.setForeground(true);
    await this.process.services.session.loadSession();
    await flushMicrotasks();
  }

  /** Leaves the app in the background, where its timers never fire. */
  closeApp(): void {
    this.standIns.appState.setForeground(false);
    this.standIns.clock.clearTimers();
  }

  async moveTo(point: Point): Promise<void> {
    void this.location.moveTo(point);
    await flushMicrotasks();
  }

  /** Delivers one event, wherever the phone is. */
  async deliverEvent(type: 'enter' | 'exit', site: Site): Promise<void> {
    this.location.deliverEvent({ type, regionId: site.id });
    await flushMicrotasks();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.standIns.network.setOnline(isOnline);
    await flushMicrotasks();
  }

  async setTime(time: string, date = MONDAY): Promise<void> {
    this.standIns.clock.setTime(resolveTestTime(time, date));
    await flushMicrotasks();
  }

  async advanceMinutes(minuteCount: number): Promise<void> {
    this.standIns.clock.advance(minuteCount * MINUTE_MS);
    await flushMicrotasks();
  }

  /** Advances one second at a time, so that timeouts which follow each other all fire. */
  async advanceSeconds(secondCount: number): Promise<void> {
    for (let index = 0; index < secondCount; index += 1) {
      this.standIns.clock.advance(SECOND_MS);
      await flushMicrotasks();
    }
  }

  getShift() {
    return selectShift(this.state, this.standIns.clock.now());
  }

  listOffers() {
    return selectOffers(this.state, this.standIns.clock.now());
  }

  listFailedPunches() {
    return selectFailedPunches(this.state);
  }

  /** Returns the server's entries that are not voided, as in "depot 08:00-16:00" or "yard 12:02-open". */
  describeServerEntries(): string[] {
    return this.records
      .listEntries()
      .filter(({ state }) => state !== 'voided')
      .map(({ siteId, start, end }) => `${siteId} ${formatTestTime(start)}-${formatTestTime(end)}`);
  }

  /** Returns the punches that the server received, as in "in geofence 07:55". */
  describeServerPunches(): string[] {
    return this.records.punches.map(({ kind, trigger, at }) => `${kind} ${trigger} ${formatTestTime(at)}`);
  }

  listRegionIds(): string[] {
    return this.location.state.regions.map(({ id }) => id);
  }

  listShownTitles(): string[] {
    return this.standIns.notifications.listShown().map(({ title }) => title);
  }

  getShownNotification(title: RegExp): LocalNotification {
    const notification = this.standIns.notifications.listShown().find((shown) => title.test(shown.title));
    if (!notification) throw new Error(`no shown title matches ${title}: ${JSON.stringify(this.listShownTitles())}`);
    return notification;
  }

  async tapNotification(title: RegExp, target: 'body' | 'action' = 'action'): Promise<void> {
    this.standIns.notifications.tapNotification(this.getShownNotification(title), target);
    await this.openApp();
  }
}

interface DeviceOptions {
  /** The time on Monday at which the member signs in, at home. */
  time?: string;
  windows?: MonitoringWindow[];
  sites?: Site[];
}

/** Returns a signed-in phone with every permission and the app in the background. */
export async function createSignedInDevice({ time = '07:55', windows, sites }: DeviceOptions = {}) {
  const device = new TestDevice();
  device.standIns.clock.setTime(resolveTestTime(time));
  device.records.windows = windows ?? device.records.windows;
  device.server.sites = sites ?? device.server.sites;
  device.server.member.siteIds = device.server.sites.map(({ id }) => id);
  device.location.updateState({ point: HOME });
  device.location.setStatus({ permission: 'always' });
  device.standIns.notifications.updateState({ permission: 'granted' });
  await device.signIn();
  device.closeApp();
  return device;
}

/** Returns a phone that arrived at the depot at 08:00 and was clocked in automatically. */
export async function createClockedInDevice(options: DeviceOptions = {}): Promise<TestDevice> {
  const device = await createSignedInDevice(options);
  await device.setTime('08:00');
  await device.moveTo(DEPOT);
  return device;
}
