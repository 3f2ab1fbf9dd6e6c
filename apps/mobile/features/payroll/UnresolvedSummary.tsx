import type { PayrollIssueKind, PayrollMember, PayrollReport } from '@arrivo/api-client';
import { router } from 'expo-router';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';

import { isAwaitingConfirmation } from './confirmation';
import { getIssueHref, ISSUE_STYLES } from './issues';

const MAX_NAME_COUNT = 3;
const STYLES = { ...ISSUE_STYLES, awaiting: { tone: 'neutral', icon: 'person' } } as const;

interface UnresolvedGroup {
  kind: PayrollIssueKind | 'awaiting';
  members: PayrollMember[];
}

/** Groups the members by what a close would leave unresolved. A member can be in several groups. */
export function listUnresolvedGroups({ members }: PayrollReport): UnresolvedGroup[] {
  const groups: UnresolvedGroup[] = [
    ...(Object.keys(ISSUE_STYLES) as PayrollIssueKind[]).map((kind) => ({
      kind,
      members: members.filter((member) => member.issues.some((issue) => issue.kind === kind)),
    })),
    { kind: 'awaiting', members: members.filter(isAwaitingConfirmation) },
  ];
  return groups.filter((group) => group.members.length > 0);
}

function describeMembers(members: PayrollMember[]): string {
  if (members.length > MAX_NAME_COUNT) return getText('payroll.close.people', { count: members.length });
  return members.map((member) => member.displayName).join(', ');
}

/** Opens the fix when the group has a single one, and otherwise the report, which lists each member. */
function openGroup({ kind, members }: UnresolvedGroup, ownMemberId: string): void {
  const member = members.length === 1 ? members[0] : undefined;
  const issue = member?.issues.find((candidate) => candidate.kind === kind);
  if (kind === 'pendingCorrection') router.dismissTo('/approvals?kind=correction');
  else if (member && issue) router.push(getIssueHref(issue, member.memberId, member.memberId === ownMemberId));
  else router.dismissTo('/team?section=payroll');
}

export function UnresolvedSummary({ groups }: { groups: UnresolvedGroup[] }) {
  const ownMemberId = useMe().member.id;
  if (groups.length === 0) return <Notice tone="success" message={getText('payroll.close.ready')} />;
  return (
    <>
      <SectionHeader title={getText('payroll.close.unresolved')} />
      <ListCard>
        {groups.map(({ kind, members }) => (
          <Row
            key={kind}
            leading={<IconTile name={STYLES[kind].icon} tone={STYLES[kind].tone} />}
            title={getText(`payroll.close.items.${kind}`)}
            subtitle={`${describeMembers(members)}\n${getText(`payroll.close.effects.${kind}`)}`}
            onPress={() => openGroup({ kind, members }, ownMemberId)}
          />
        ))}
      </ListCard>
    </>
  );
}
