import { toEpochMs } from '@/lib/time/units';

/** An invited member without a pending invitation cannot sign in either, so that also counts as expired. */
export function isInvitationExpired(expiresAt: string | undefined, now: number): boolean {
  return expiresAt === undefined || toEpochMs(expiresAt) <= now;
}
