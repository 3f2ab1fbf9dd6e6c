import type { AbsentMember, UnattendedShift } from '@arrivo/api-client';

import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

import { ElapsedBadge, MemberRow } from './MemberRow';
import { useMomentFormat } from './useMomentFormat';

interface AbsentMemberRowProps {
  member: AbsentMember;
  /** The site of the member's shift. */
  siteName?: string;
}

function UnattendedShiftRow({ member, siteName, shift }: AbsentMemberRowProps & { shift: UnattendedShift }) {
  const { formatTimeRange } = useFormatter();
  const formatMoment = useMomentFormat();
  const { status, lastSyncAt } = member;

  const isLate = status === 'late';
  const syncText = lastSyncAt
    ? getText('onsite.lastSync', { time: formatMoment(lastSyncAt) })
    : getText('onsite.neverSynced');
  // The member may be at work with a phone that has not reached the server.
  const details = [siteName, status !== 'expected' && syncText].filter(Boolean).join(' · ');

  return (
    <MemberRow
      member={member}
      subtitle={
        isLate ? getText('onsite.due', { time: formatMoment(shift.start) }) : formatTimeRange(shift.start, shift.end)
      }
      trailing={isLate && <ElapsedBadge startedAt={shift.start} tone="danger" icon="alert-circle" />}
      details={details}
    />
  );
}

export function AbsentMemberRow({ member, siteName }: AbsentMemberRowProps) {
  const { formatTime } = useFormatter();
  const { shift, clockedOutAt, timeOffType } = member;

  if (shift) return <UnattendedShiftRow member={member} siteName={siteName} shift={shift} />;
  const subtitle = clockedOutAt
    ? getText('onsite.clockedOutAt', { time: formatTime(clockedOutAt) })
    : getText(`onsite.off.${timeOffType ?? 'notScheduled'}`);
  return <MemberRow member={member} subtitle={subtitle} />;
}
