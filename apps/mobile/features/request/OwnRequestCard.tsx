import type { AnyRequest } from '@arrivo/api-client';

import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { CorrectionComparison } from '@/features/correction/CorrectionComparison';
import { getText } from '@/lib/i18n';

import { describeRequest, getRequesterNote } from './describeRequest';
import { RequestCardFrame } from './RequestCardFrame';
import { RequestOutcome } from './RequestOutcome';
import { RequestStateBadge } from './RequestStateBadge';
import { WithdrawButton } from './WithdrawButton';

function canWithdraw(request: AnyRequest, today: string): boolean {
  if (request.state === 'pending') return true;
  return request.kind === 'timeOff' && request.state === 'approved' && request.startDate > today;
}

export function OwnRequestCard({ request, today }: { request: AnyRequest; today: string }) {
  const { icon, title, detail } = describeRequest(request, today);
  const note = getRequesterNote(request);

  return (
    <RequestCardFrame
      title={title}
      subtitle={detail}
      leading={<IconTile name={icon} tone={request.state === 'withdrawn' ? 'neutral' : 'accent'} />}
      trailing={<RequestStateBadge request={request} />}
    >
      {request.kind === 'correction' && request.state !== 'withdrawn' && <CorrectionComparison request={request} />}
      {request.kind === 'correction' && request.isOutdated && (
        <Notice tone="warning" message={getText('requests.outdated')} />
      )}
      {note && request.state === 'pending' ? (
        <Text variant="secondary" color="text">
          “{note}”
        </Text>
      ) : null}
      <RequestOutcome request={request} />
      {canWithdraw(request, today) && <WithdrawButton request={request} summary={`${title}, ${detail}`} />}
    </RequestCardFrame>
  );
}
