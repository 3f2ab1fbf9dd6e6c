import type { ClockService } from '@/features/clock/clockService';
import { selectOffers, selectUndoablePunches } from '@/features/clock/selectors';
import { containsInstant } from '@/features/geofence/windows';
import type { LocalNotification } from '@/lib/adapters';
import { offsetPoint } from '@/lib/geo';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import { HOME } from '../mobile/standins/FakeLocationAdapter';
import type { AppProcess } from '../mobile/testing/AppProcess';
import type { Backend } from './backends';
import type { Scenario, Visit, WorkedShift } from './scenario';
import type { World } from './SimulatedOs';
import type { SimulatedPhone } from './SimulatedPhone';

const APP_VISIT_MS = 30 * SECOND_MS;
const RESPONSE_DELAY_MS = [10 * SECOND_MS, 12 * MINUTE_MS] as const;

type Tap = (clock: ClockService) => Promise<unknown>;

/** Lives the scenario with the phone in a pocket, and answers some of its notifications. */
export class SimulatedMember {
  private cancelAppClose?: () => void;

  constructor(
    private readonly world: World,
    private readonly scenario: Scenario,
    private readonly backend: Backend,
    private readonly phone: SimulatedPhone,
    private readonly keepRegionsRegistered: boolean,
  ) {
    phone.notificationShown.subscribe((notification) => {
      if (!world.random.drawBoolean(world.profile.responseRate)) return;
      world.timeline.scheduleAfter(world.random.drawInteger(...RESPONSE_DELAY_MS), () => this.respond(notification));
    });
    phone.outageEnded.subscribe((outage) => {
      // These end with something that the member does in or next to the app.
      if (outage === 'sessionExpired' || outage === 'permissionWithdrawn' || outage === 'forceStopped') this.openApp();
    });
  }

  scheduleScenario(): void {
    this.scenario.workedShifts.forEach((shift) => this.scheduleShift(shift));
    this.scenario.personalVisits.forEach((visit) => this.scheduleVisit(visit));
  }

  /** Opens the app for a short while, and signs in if it asks. */
  openApp(): AppProcess | undefined {
    const { timeline, trace } = this.world;
    const process = this.phone.os.openApp();
    if (!process) return undefined;
    trace('member opens the app');
    this.cancelAppClose?.();
    this.cancelAppClose = timeline.scheduleAfter(APP_VISIT_MS, () => this.phone.os.closeApp());
    timeline.scheduleAfter(SECOND_MS, () => void this.signInIfNeeded(process).catch(() => trace('sign-in failed')));
    return process;
  }

  private async signInIfNeeded({ services: { session, clock } }: AppProcess): Promise<void> {
    const { outages, trace } = this.world;
    if (session.store.getState().status !== 'signedOut' || outages.has('sessionExpired') || outages.has('offline'))
      return;
    trace('member signs in');
    await session.startSession(this.backend.session);
    await clock.setKeepRegionsRegistered(this.keepRegionsRegistered);
  }

  private scheduleShift(shift: WorkedShift): void {
    const { timeline, random, profile } = this.world;
    const scheduleManualPunch = (at: number, name: string, tap: Tap) => {
      if (random.drawBoolean(profile.manualPunchRate)) timeline.scheduleAt(at, () => this.tap(name, tap));
    };
    const drawOffsetMs = () => random.drawInteger(-2 * MINUTE_MS, 8 * MINUTE_MS);

    shift.visits.forEach((visit, index) => {
      this.scheduleVisit(visit);
      const siteId = this.backend.sites[visit.siteIndex]?.id ?? '';
      const tap: Tap = (clock) => (index === 0 ? clock.clockIn() : clock.switchSite(siteId));
      scheduleManualPunch(visit.start + drawOffsetMs(), 'clock in', tap);
    });
    scheduleManualPunch(shift.end + drawOffsetMs(), 'clock out', (clock) => clock.clockOut());
    if (shift.break) {
      timeline.scheduleAt(shift.break.start, () => this.tap('start break', (clock) => clock.startBreak(), true));
      timeline.scheduleAt(shift.break.end, () => this.tap('end break', (clock) => clock.endBreak(), true));
    }
    if (random.drawBoolean(profile.randomTapRate)) {
      const boundary = random.drawItem([shift.start, shift.end, shift.break?.start ?? shift.start]);
      for (let count = random.drawInteger(1, 4); count > 0; count -= 1) {
        timeline.scheduleAt(boundary + random.drawInteger(0, 12 * MINUTE_MS), () => this.tapAnyControl());
      }
    }
  }

  private scheduleVisit({ siteIndex, start, end }: Visit): void {
    const { timeline, random, profile, trace } = this.world;
    const { location } = this.phone;
    const sitePoint = this.scenario.sitePoints[siteIndex] ?? HOME;
    timeline.scheduleAt(start, () => {
      trace(`member arrives at site ${siteIndex}`);
      location.moveTo(offsetPoint(sitePoint, random.drawNumber(-100, 100), random.drawNumber(-100, 100)));
    });
    timeline.scheduleAt(end, () => {
      trace('member leaves');
      location.moveTo(HOME);
    });
    if (random.drawBoolean(profile.falseExitRate)) {
      timeline.scheduleAt(random.drawInteger(start, end), () => location.reportFalseExit());
    }
  }

  private tapAnyControl(): void {
    const { timeline, random } = this.world;
    const getState = (clock: ClockService) => clock.store.getState().state;
    const getOfferId = (clock: ClockService) => selectOffers(getState(clock), timeline.now())[0]?.id ?? '';
    const [name, tap] = random.drawItem<[string, Tap]>([
      ['clock in', (clock) => Promise.all([clock.clockIn(), clock.clockIn()])],
      ['clock out', (clock) => clock.clockOut()],
      ['start break', (clock) => clock.startBreak()],
      ['end break', (clock) => clock.endBreak()],
      ['switch site', (clock) => clock.switchSite(this.backend.sites[random.drawInteger(0, 2)]?.id ?? '')],
      ['undo', (clock) => clock.undoPunch(selectUndoablePunches(getState(clock), timeline.now())[0]?.id ?? '')],
      ['accept offer', (clock) => clock.acceptOffer(getOfferId(clock))],
      ['dismiss offer', (clock) => clock.dismissOffer(getOfferId(clock))],
    ]);
    this.tap(name, tap);
  }

  private tap(name: string, tap: Tap, isBreak = false): void {
    const { timeline, random, trace } = this.world;
    const process = this.openApp();
    timeline.scheduleAfter(random.drawInteger(SECOND_MS, 5 * SECOND_MS), () => {
      if (!process?.isAlive || process.services.session.store.getState().status !== 'signedIn') return;
      trace(`member taps ${name}`);
      this.phone.recorder.taps.push({ at: timeline.now(), isBreak });
      tap(process.services.clock).catch(() => trace('the screen shows that the tap failed'));
    });
  }

  private respond(notification: LocalNotification): void {
    const { random, profile, trace } = this.world;
    const { notifications } = this.phone;
    if (!notifications.listShown().includes(notification) || !this.isTapNeeded(notification)) return;
    if (notification.id.startsWith('clockOut_')) return this.tap('clock out', (clock) => clock.clockOut());
    if (!this.openApp()) return;
    trace(`member taps "${notification.title}"`);
    notifications.tapNotification(notification, 'action');
    if (random.drawBoolean(profile.repeatedEventRate)) notifications.tapNotification(notification, 'action');
  }

  private isTapNeeded({ id, categoryId }: LocalNotification): boolean {
    const now = this.world.timeline.now();
    const isAtWork = this.scenario.workedShifts.some(({ visits }) =>
      visits.some((visit) => containsInstant(visit, now)),
    );
    if (id === 'clockedIn' || id.startsWith('clockOut_')) return !isAtWork;
    if (id === 'clockedOut' || categoryId === 'clockIn') return isAtWork;
    return true;
  }
}
