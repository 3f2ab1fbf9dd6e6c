import type { ClockAdapter } from '@/lib/adapters';

export const clock: ClockAdapter = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
