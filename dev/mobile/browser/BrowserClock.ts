import type { ClockAdapter } from '@/lib/adapters';

import { FakeClock } from '../standins/FakeClock';

const OFFSET_KEY = 'phone.clockOffsetMs';
const TICK_INTERVAL_MS = 100;

/** Follows real time plus an offset, which survives a reload. */
export class BrowserClock implements ClockAdapter {
  private offsetMs = Number(localStorage.getItem(OFFSET_KEY));
  private readonly timers = new FakeClock(Date.now() + this.offsetMs);

  constructor() {
    setInterval(() => this.timers.setTime(this.now()), TICK_INTERVAL_MS);
  }

  now = (): number => Date.now() + this.offsetMs;

  setTimer = (callback: () => void, delayMs: number): (() => void) =>
    this.timers.setTimer(callback, delayMs + this.now() - this.timers.now());

  setTime(time: number): void {
    this.offsetMs = time - Date.now();
    localStorage.setItem(OFFSET_KEY, String(this.offsetMs));
    this.timers.setTime(this.now());
  }
}
