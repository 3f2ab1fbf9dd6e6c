import type { PayrollMember, PayrollReport } from '@arrivo/api-client';

function hasWorked(member: PayrollMember): boolean {
  return (
    member.totalMinutes > 0 || member.issues.some(({ kind }) => kind === 'missingClockOut' || kind === 'openEntry')
  );
}

/** A member without hours has nothing to confirm, and a removed one cannot. */
export function isAwaitingConfirmation(member: PayrollMember): boolean {
  return member.confirmedAt === undefined && member.status === 'active' && hasWorked(member);
}

export function countConfirmations({ members }: PayrollReport) {
  return {
    confirmedCount: members.filter((member) => member.confirmedAt !== undefined).length,
    awaitingCount: members.filter(isAwaitingConfirmation).length,
  };
}
