import type { CorrectionRequest, TimeEntry } from '@arrivo/api-client';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/confirmDialog';
import { Notice } from '@/components/ui/Notice';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/Text';
import { CorrectionComparison } from '@/features/correction/CorrectionComparison';
import { CorrectionDeltaBadge } from '@/features/correction/CorrectionDeltaBadge';
import { usePendingCorrections } from '@/features/hours/queries';
import { useWithdrawRequest } from '@/features/request/queries';
import { getText } from '@/lib/i18n';

export function PendingCorrectionCard({ entry, isOwn }: { entry: TimeEntry; isOwn: boolean }) {
  const { workDate, memberId, pendingCorrectionId } = entry;
  const { data: requests } = usePendingCorrections({
    from: workDate,
    to: workDate,
    memberId: isOwn ? undefined : memberId,
  });
  const request = requests?.find(({ id }) => id === pendingCorrectionId);
  if (!request) return null;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text weight="semibold">{getText('entry.detail.requestedChange')}</Text>
        <CorrectionDeltaBadge request={request} />
      </View>
      <CorrectionComparison request={request} />
      <Text>“{request.reason}”</Text>
      {request.isOutdated && <Notice tone="warning" message={getText('entry.detail.outdated')} />}
      {isOwn ? (
        <WithdrawButton request={request} />
      ) : (
        <Button
          variant="secondary"
          isCompact
          label={getText('entry.detail.review')}
          onPress={() => router.dismissTo('/approvals?kind=correction')}
        />
      )}
    </Card>
  );
}

function WithdrawButton({ request }: { request: CorrectionRequest }) {
  const withdrawRequest = useWithdrawRequest(request.id);

  async function handleWithdraw() {
    const isConfirmed = await confirmAction({
      title: getText('entry.detail.withdrawTitle'),
      message: getText('entry.detail.withdrawMessage'),
      confirmLabel: getText('entry.detail.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawRequest.mutateAsync();
    showSnackbar(getText('entry.detail.withdrawn'));
  }

  return <Button variant="outline" isCompact label={getText('entry.detail.withdraw')} onPress={handleWithdraw} />;
}
