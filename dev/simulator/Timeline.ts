import { flushMicrotasks } from '../mobile/testing/AppProcess';

interface ScheduledAction {
  at: number;
  run(): void;
}

/** Simulated time. It runs one action at a time, and lets the app react to each before it moves on. */
export class Timeline {
  /** Ordered by time, latest first. */
  private actions: ScheduledAction[] = [];
  private readonly pendingWork = new Set<Promise<unknown>>();

  constructor(private time: number) {}

  now = (): number => this.time;

  /** Returns a function that cancels the action. */
  scheduleAt(at: number, run: () => void): () => void {
    const action = { at: Math.max(Math.round(at), this.time), run };
    this.actions.splice(this.actions.findLastIndex((other) => other.at > action.at) + 1, 0, action);
    return () => void (this.actions = this.actions.filter((other) => other !== action));
  }

  scheduleAfter(delayMs: number, run: () => void): () => void {
    return this.scheduleAt(this.time + delayMs, run);
  }

  /** Stops simulated time until `work`, which does real I/O, has settled. */
  pauseFor<Result>(work: Promise<Result>): Promise<Result> {
    this.pendingWork.add(work);
    return work.finally(() => this.pendingWork.delete(work));
  }

  async runUntil(end: number): Promise<void> {
    for (let action = this.actions.at(-1); action && action.at <= end; action = this.actions.at(-1)) {
      this.actions.pop();
      this.time = action.at;
      action.run();
      await flushMicrotasks();
      while (this.pendingWork.size > 0) await Promise.allSettled(this.pendingWork).then(flushMicrotasks);
    }
    this.time = end;
  }
}
