import type { ClockAdapter } from '../adapters';

/** Settles as `promise` does, or resolves with undefined after `timeoutMs`. The work itself is not canceled. */
export function withTimeout<Value>(
  clock: ClockAdapter,
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(() => resolve(undefined), timeoutMs);
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
