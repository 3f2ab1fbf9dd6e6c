import type { TimeEntry } from '@arrivo/api-client';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { CorrectionComparison } from '@/features/correction/CorrectionComparison';
import { CorrectionDeltaBadge } from '@/features/correction/CorrectionDeltaBadge';
import { usePendingCorrections } from '@/features/hours/queries';
import { WithdrawButton } from '@/features/request/WithdrawButton';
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
        <WithdrawButton request={request} summary={getText('entry.detail.requestedChange')} />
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
