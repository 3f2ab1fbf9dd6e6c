import type { MemberSummary } from '@arrivo/api-client';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { getText } from '@/lib/i18n';

import { getAccessLevel } from './access';
import { isInvitationExpired } from './invitationState';

/** Returns the member's most urgent state. */
function selectBadge(member: MemberSummary, now: number): BadgeProps | undefined {
  if (member.status === 'removed') return { label: getText('members.status.removed') };
  if (member.status === 'invited' && isInvitationExpired(member.invitationExpiresAt, now)) {
    return { label: getText('members.status.expired'), tone: 'danger', icon: 'alert-circle' };
  }
  if (!member.hasSite) return { label: getText('members.status.noSite'), tone: 'warning', icon: 'location' };
  if (!member.hasSchedule) return { label: getText('members.status.noSchedule'), tone: 'warning', icon: 'calendar' };
  if (member.status === 'invited') return { label: getText('members.status.invited'), tone: 'info', icon: 'mail' };
  return undefined;
}

export function describeMember(member: MemberSummary): string {
  const level = getText(`members.access.${getAccessLevel(member)}.label`);
  if (member.status === 'invited') return `${level} · ${getText('members.status.notJoined')}`;
  return member.hasConfirmedLastPeriod ? `${level} · ${getText('members.status.lastPeriodConfirmed')}` : level;
}

export function MemberRow({ member, now }: { member: MemberSummary; now: number }) {
  const badge = selectBadge(member, now);
  return (
    <Row
      title={member.displayName}
      subtitle={describeMember(member)}
      leading={<Avatar name={member.displayName} />}
      trailing={badge && <Badge {...badge} />}
      hasChevron={!badge}
      onPress={() => router.push(`/members/${member.id}`)}
    />
  );
}
