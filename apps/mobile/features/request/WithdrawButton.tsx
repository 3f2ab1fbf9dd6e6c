import type { AnyRequest } from '@arrivo/api-client';

import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmDialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { getErrorMessage, type ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { useWithdrawRequest } from './queries';

const ERROR_TEXTS: ErrorTexts = {
  request_not_pending: 'requests.errors.notPending',
  time_off_started: 'requests.errors.timeOffStarted',
};

/** `summary` tells a screen reader which request the button withdraws. */
export function WithdrawButton({ request, summary }: { request: AnyRequest; summary: string }) {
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
