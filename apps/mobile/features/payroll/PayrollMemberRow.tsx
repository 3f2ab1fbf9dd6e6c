import type { PayrollMember } from '@arrivo/api-client';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { formatDuration } from '@/lib/time/formatter';

import { getIssueHref, getTimesheetHref, ISSUE_STYLES } from './issues';
import { listPayTypeAmounts, sumTimeOffMinutes } from './payTypes';

function describeMember(member: PayrollMember): string {
  const timeOffMinutes = sumTimeOffMinutes(member);
  const otherIssueCount = member.issues.reduce((total, issue) => total + issue.count, 0) - 1;
  return [
    member.totalMinutes > 0 && formatDuration(member.totalMinutes),
    ...listPayTypeAmounts(member, formatDuration, ['overtimeMinutes', 'doubleTimeMinutes']),
    timeOffMinutes !== 0 && getText('payroll.member.timeOff', { duration: formatDuration(timeOffMinutes) }),
    otherIssueCount > 0 && getText('payroll.member.moreIssues', { count: otherIssueCount }),
    member.status === 'removed' && getText('payroll.member.removed'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function ConfirmedMark() {
  return (
    <View accessible role="img" aria-label={getText('payroll.member.confirmed')}>
      <Icon name="checkmark-circle" size={22} color="success" />
    </View>
  );
}

/** Opens the fix for the member's most severe issue, and otherwise their timesheet. */
export function PayrollMemberRow({ member, periodStart }: { member: PayrollMember; periodStart: string }) {
  const { memberId, displayName, confirmedAt } = member;
  const isOwn = useMe().member.id === memberId;
  const [issue] = member.issues;
  const issueBadge = issue && <Badge label={getText(`payroll.issues.${issue.kind}`)} {...ISSUE_STYLES[issue.kind]} />;
  const trailing = issueBadge ?? (confirmedAt && <ConfirmedMark />);

  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={describeMember(member)}
      trailing={trailing}
      hasChevron={!trailing}
      onPress={() =>
        router.navigate(issue ? getIssueHref(issue, memberId, isOwn) : getTimesheetHref(memberId, periodStart))
      }
    />
  );
}
