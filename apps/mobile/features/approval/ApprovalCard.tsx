import type { AnyRequest } from '@arrivo/api-client';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { CorrectionComparison } from '@/features/correction/CorrectionComparison';
import { CorrectionDeltaBadge } from '@/features/correction/CorrectionDeltaBadge';
import { getRequesterNote } from '@/features/request/describeRequest';
import { RequestCardFrame } from '@/features/request/RequestCardFrame';
import { useMe } from '@/features/session/context';
import { SiteRequestMap } from '@/features/siterequest/SiteRequestMap';
import { formatDayCount, formatTimeOffDates } from '@/features/timeoff/timeOff';
import { TimeOffImpactView } from '@/features/timeoff/TimeOffImpactView';
import { getText } from '@/lib/i18n';
import { formatDate } from '@/lib/time/formatter';

import { DecisionControls } from './DecisionControls';

function getCardContent(request: AnyRequest, today: string): { subtitle: string; badge: ReactNode; body: ReactNode } {
  switch (request.kind) {
    case 'correction':
      return {
        subtitle: [formatDate(request.proposedWorkDate), request.siteName].filter(Boolean).join(' · '),
        badge: <CorrectionDeltaBadge request={request} />,
        body: <CorrectionComparison request={request} />,
      };
    case 'timeOff':
      return {
        subtitle: `${getText(`timeOff.titles.${request.type}`)} · ${formatTimeOffDates(request, today)}`,
        badge: <Badge tone="info" label={formatDayCount(request)} />,
        body: request.impact && <TimeOffImpactView request={request} impact={request.impact} />,
      };
    case 'site':
      return {
        subtitle: request.name,
        badge: <Badge tone="info" label={`${request.radiusM} m`} />,
        body: <SiteRequestMap request={request} />,
      };
  }
}

/** A pending request, with what a manager needs to decide it. */
export function ApprovalCard({ request, today }: { request: AnyRequest; today: string }) {
  const isOwn = useMe().member.id === request.memberId;
  const { subtitle, badge, body } = getCardContent(request, today);
  const note = getRequesterNote(request);
  const isOutdated = request.kind === 'correction' && request.isOutdated === true;

  return (
    <RequestCardFrame
      title={request.memberName}
      subtitle={subtitle}
      leading={<Avatar name={request.memberName} />}
      trailing={badge}
    >
      {body}
      {note ? (
        <Text variant="secondary" color="text">
          “{note}”
        </Text>
      ) : null}
      {isOutdated && <Notice tone="warning" message={getText('approvals.outdated')} />}
      {isOwn && <Notice tone="neutral" message={getText('approvals.ownRequest')} />}
      <DecisionControls request={request} canApprove={!isOutdated} />
    </RequestCardFrame>
  );
}
