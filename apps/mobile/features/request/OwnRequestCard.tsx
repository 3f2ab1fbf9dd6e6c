import type { AnyRequest } from '@arrivo/api-client';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { CorrectionComparison } from '@/features/correction/CorrectionComparison';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate } from '@/lib/time/formatter';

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
  const { getDate } = useFormatter();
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
      {canWithdraw(request, today) && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondary">
            {getText('requests.sentOn', { date: formatDate(getDate(request.createdAt), 'short') })}
          </Text>
          <WithdrawButton request={request} summary={`${title}, ${detail}`} />
        </View>
      )}
    </RequestCardFrame>
  );
}
