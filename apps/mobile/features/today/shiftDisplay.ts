import type { ShiftStatus, ShiftView } from '@/features/clock/selectors';
import { containsInstant, type ShiftWindow } from '@/features/geofence/windows';
import type { AccentName } from '@/lib/theme/tokens';
import { SECOND_MS } from '@/lib/time/units';

export const SHIFT_ACCENTS: Record<ShiftStatus, AccentName> = { off: 'brand', onShift: 'hours', onBreak: 'break' };

/** How soon Today notices that time alone has changed the shift, as when a pending exit becomes final. */
export const SHIFT_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the scheduled shift only while its window is open, and not a later one. */
export function findCurrentShift({ scheduledShift }: ShiftView, now: number): ShiftWindow | undefined {
  return scheduledShift && containsInstant(scheduledShift, now) ? scheduledShift : undefined;
}
