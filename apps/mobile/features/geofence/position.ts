import type { Position, Region, ServiceAdapters } from '@/lib/adapters';
import { measureDistanceM } from '@/lib/geo';
import { MINUTE_MS } from '@/lib/time/units';
import { withTimeout } from '@/lib/time/withTimeout';

export const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const MAX_ACCURACY_M = 100;
/** The OS answers from memory. The timeout only guards against a stalled native module. */
const CACHE_READ_TIMEOUT_MS = 250;

type PositionAdapters = Pick<ServiceAdapters, 'clock' | 'location'>;

export function isPositionRecent({ timestamp }: Position, now: number): boolean {
  return Math.abs(now - timestamp) <= MAX_POSITION_AGE_MS;
}

/** Returns whether the position is recent and accurate enough for an automatic punch. */
export function isPositionUsable(position: Position, now: number): boolean {
  const { accuracyM = 0 } = position;
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M && isPositionRecent(position, now);
}

/** Returns whether the position lies within the region's radius plus its own accuracy. */
export function isPositionAtRegion(position: Position, region: Region): boolean {
  return measureDistanceM(position, region) <= region.radiusM + (position.accuracyM ?? 0);
}

/** Returns the OS's cached position if it is recent. Never rejects. */
export async function readCachedPosition({ clock, location }: PositionAdapters): Promise<Position | undefined> {
  const request = location.getLastKnownPosition(MAX_POSITION_AGE_MS).catch(() => undefined);
  const position = await withTimeout(clock, request, CACHE_READ_TIMEOUT_MS);
  return position && isPositionRecent(position, clock.now()) ? position : undefined;
}

/** Requests a position, and returns undefined unless a recent one arrives within `timeoutMs`. Never rejects. */
export async function readCurrentPosition(
  { clock, location }: PositionAdapters,
  timeoutMs: number,
): Promise<Position | undefined> {
  const request = location.getCurrentPosition().catch(() => undefined);
  const position = await withTimeout(clock, request, timeoutMs);
  return position && isPositionRecent(position, clock.now()) ? position : undefined;
}
