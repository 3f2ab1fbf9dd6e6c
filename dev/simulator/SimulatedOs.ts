import type { ClockAdapter, ServiceAdapters } from '@/lib/adapters';

import { Emitter } from '../mobile/standins/Emitter';
import { FakeAppState } from '../mobile/standins/fakeSystem';
import { AppProcess } from '../mobile/testing/AppProcess';
import type { Outage, Profile } from './profiles';
import type { Random } from './Random';
import type { Timeline } from './Timeline';

/** More steps than most wakes take, so a crash can fall on any of them. */
const MAX_CRASH_STEP_COUNT = 90;

/** What every part of one simulation shares. */
export interface World {
  timeline: Timeline;
  random: Random;
  profile: Profile;
  outages: Set<Outage>;
  /** Adds a line to the trace that `--trace` prints. */
  trace(message: string): void;
}

/** Decides when the app's process exists and when it runs. A suspended process gets no timer and no reply. */
export class SimulatedOs {
  readonly appState = new FakeAppState();
  readonly clock: ClockAdapter;
  readonly processWoke = new Emitter();
  process?: AppProcess;
  private suspendsAt = 0;
  private readonly frozenCallbacks = new Set<() => void>();

  constructor(
    private readonly world: World,
    private readonly getAdapters: () => ServiceAdapters,
  ) {
    this.clock = { now: world.timeline.now, setTimer: this.setTimer };
    this.appState.setForeground(false);
  }

  /** Starts or resumes the process for a background task. Returns false when the OS cannot. */
  wakeInBackground(): boolean {
    if (this.world.outages.has('poweredOff') || this.world.outages.has('forceStopped')) return false;
    this.resumeProcess();
    return true;
  }

  /** Returns the process, or undefined while the phone is off. */
  openApp(): AppProcess | undefined {
    if (this.world.outages.has('poweredOff')) return undefined;
    this.world.outages.delete('forceStopped');
    const process = this.resumeProcess();
    this.appState.setForeground(true);
    // The root layout does this when it mounts. It shows its own error for a failed read.
    process.services.session.loadSession().catch(() => undefined);
    return process;
  }

  closeApp(): void {
    this.appState.setForeground(false);
    this.suspendsAt = this.world.timeline.now() + this.world.random.drawInteger(...this.world.profile.runTimeMs);
  }

  killProcess(): void {
    this.process?.kill();
    this.frozenCallbacks.clear();
    this.appState.setForeground(false);
  }

  /** Resolves after `delayMs`, or at the first wake after that. */
  waitFor(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.setTimer(resolve, delayMs));
  }

  private isRunning(): boolean {
    return this.appState.isForeground() || this.world.timeline.now() <= this.suspendsAt;
  }

  private resumeProcess(): AppProcess {
    const { timeline, random, profile, trace } = this.world;
    const wasSuspended = !this.isRunning();
    if (this.process?.isAlive === false || (wasSuspended && random.drawBoolean(profile.evictionRate)))
      this.killProcess();
    const hasStarted = !this.process?.isAlive;
    if (!this.process?.isAlive) this.process = new AppProcess(this.getAdapters());
    if (wasSuspended || hasStarted) {
      const willCrash = random.drawBoolean(profile.crashRate);
      this.process.remainingStepCount = willCrash ? random.drawInteger(0, MAX_CRASH_STEP_COUNT) : Infinity;
      trace(`process ${hasStarted ? 'starts' : 'resumes'} with ${this.process.remainingStepCount} steps left`);
    }
    this.suspendsAt = Math.max(this.suspendsAt, timeline.now() + random.drawInteger(...profile.runTimeMs));
    this.processWoke.emit();
    for (const callback of [...this.frozenCallbacks]) {
      if (this.frozenCallbacks.delete(callback)) callback();
    }
    return this.process;
  }

  private setTimer = (callback: () => void, delayMs: number): (() => void) => {
    const cancelAction = this.world.timeline.scheduleAfter(delayMs, () => {
      if (this.appState.isForeground()) this.processWoke.emit();
      if (this.isRunning()) callback();
      else this.frozenCallbacks.add(callback);
    });
    return () => {
      cancelAction();
      this.frozenCallbacks.delete(callback);
    };
  };
}
