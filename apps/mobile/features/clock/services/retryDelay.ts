import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

const FIRST_RETRY_DELAY_MS = 4 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Returns an exponential backoff, reduced by up to a half. The jitter comes from the last digits of `randomUuid`,
 * since ids are the only randomness that the adapters supply.
 */
export function getRetryDelayMs(failureCount: number, randomUuid: string): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const jitter = parseInt(randomUuid.slice(-4), 16) / 0x10000;
  return Math.round(backoffMs * (1 - jitter / 2));
}
