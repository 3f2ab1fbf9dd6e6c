import type { AnyRequest } from '@arrivo/api-client';

import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmDialog';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/Text';
import { CorrectionComparison } from '@/features/correction/CorrectionComparison';
import { getErrorMessage, type ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { describeRequest, getRequesterNote } from './describeRequest';
import { useWithdrawRequest } from './queries';
import { RequestCardFrame } from './RequestCardFrame';
import { RequestOutcome } from './RequestOutcome';
import { RequestStateBadge } from './RequestStateBadge';

const ERROR_TEXTS: ErrorTexts = {
  request_not_pending: 'requests.errors.notPending',
  time_off_started: 'requests.errors.timeOffStarted',
};

function canWithdraw(request: AnyRequest, today: string): boolean {
  if (request.state === 'pending') return true;
  return request.kind === 'timeOff' && request.state === 'approved' && request.startDate > today;
}

function WithdrawButton({ request, summary }: { request: AnyRequest; summary: string }) {
  const withdrawal = useWithdrawRequest(request.id);

  async function withdrawRequest() {
    const isConfirmed = await confirmAction({
      title: getText('requests.withdraw.title'),
      message: getText(request.state === 'pending' ? 'requests.withdraw.pending' : 'requests.withdraw.approved'),
      confirmLabel: getText('requests.withdraw.confirm'),
      cancelLabel: getText('requests.withdraw.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await withdrawal.mutateAsync();
      showSnackbar(getText('requests.withdraw.done'));
    } catch (error) {
      showSnackbar(getErrorMessage(error, ERROR_TEXTS));
    }
  }

  const label = getText('requests.withdraw.action');
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${summary}`}
      variant="outline"
      isCompact
      onPress={withdrawRequest}
    />
  );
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
