import type { ClockAdapter } from '@/lib/adapters';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements ClockAdapter {
  private readonly timers = new Set<Timer>();

  constructor(private time: number) {}

  now = (): number => this.time;

  setTimer = (callback: () => void, delayMs: number): (() => void) => {
    const timer = { dueAt: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Jumps to `time` and then fires each overdue timer once, as a phone does when the app resumes. */
  setTime(time: number): void {
    this.time = time;
    const dueTimers = [...this.timers].filter((timer) => timer.dueAt <= time).sort((a, b) => a.dueAt - b.dueAt);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }

  advance(durationMs: number): void {
    this.setTime(this.time + durationMs);
  }

  clearTimers(): void {
    this.timers.clear();
  }
}
