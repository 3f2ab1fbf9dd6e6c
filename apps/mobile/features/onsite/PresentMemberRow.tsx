import type { PresentMember } from '@arrivo/api-client';

import { getText } from '@/lib/i18n';

import { ElapsedBadge, MemberRow } from './MemberRow';
import { useMomentFormat } from './useMomentFormat';

const BADGE_STYLES = {
  onShift: { tone: 'success', icon: 'time' },
  onBreak: { tone: 'warning', icon: 'cafe' },
} as const;

export function PresentMemberRow({ member }: { member: PresentMember }) {
  const formatMoment = useMomentFormat();
  return (
    <MemberRow
      member={member}
      subtitle={getText(`onsite.since.${member.status}`, { time: formatMoment(member.statusStartedAt) })}
      trailing={<ElapsedBadge startedAt={member.statusStartedAt} {...BADGE_STYLES[member.status]} />}
    />
  );
}
