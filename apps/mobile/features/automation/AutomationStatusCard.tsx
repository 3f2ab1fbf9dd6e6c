import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useSyncStatus } from '@/features/clock/hooks';
import { getText } from '@/lib/i18n';

import type { Condition } from './conditions';
import { FixButton } from './FixButton';
import { useConditions } from './useConditions';
import { useReadyStatus } from './useReadyStatus';

interface StatusProps {
  isClockedIn?: boolean;
  /** On the Automatic clocking screen the card opens nothing, and the conditions below it hold the fixes. */
  isSummary?: boolean;
}

function openDetails(): void {
  router.push('/automatic-clocking');
}

function ReadyCard({ isClockedIn = false, isSummary }: StatusProps) {
  const { icon, ...text } = useReadyStatus(isClockedIn);
  return (
    <Card isFlush>
      <Row {...text} leading={<IconTile name={icon} tone="success" />} onPress={isSummary ? undefined : openDetails} />
    </Card>
  );
}

function BlockedCard({ condition, isSummary }: { condition: Condition } & StatusProps) {
  const isPhoneSetting = condition.name !== 'site' && condition.name !== 'schedule';
  return (
    <Card isFlush>
      <Row
        title={getText('automation.status.off')}
        subtitle={getText(
          isSummary ? 'automation.status.manualWorks' : `automation.conditions.${condition.name}.unmet`,
        )}
        leading={<IconTile name="flash-off" tone={isPhoneSetting ? 'warning' : 'neutral'} />}
        onPress={isSummary ? undefined : openDetails}
      />
      {isPhoneSetting && !isSummary && (
        <View className="px-4 pb-3">
          <FixButton condition={condition} />
        </View>
      )}
    </Card>
  );
}

/** Says whether automatic clocking will work, and otherwise the first thing to fix. */
export function AutomationStatusCard(props: StatusProps) {
  const conditions = useConditions();
  const { hasLastSyncFailed } = useSyncStatus();

  if (!conditions && !hasLastSyncFailed) return <RowsSkeleton rowCount={1} />;
  if (!conditions) {
    return (
      <Card isFlush>
        <Row
          title={getText('automation.status.off')}
          subtitle={getText('automation.status.notLoaded')}
          leading={<IconTile name="cloud-offline-outline" tone="warning" />}
        />
      </Card>
    );
  }
  const blockingCondition = conditions.find(({ isMet, isRequired }) => isRequired && !isMet);
  return blockingCondition ? <BlockedCard condition={blockingCondition} {...props} /> : <ReadyCard {...props} />;
}
