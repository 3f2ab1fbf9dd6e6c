import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { usePositionLog } from '@/features/clock/hooks';
import { getText } from '@/lib/i18n';

import { ClockStateView } from './ClockStateView';
import { LocationCheckRow } from './LocationCheckRow';
import { MonitoringCard } from './MonitoringCard';
import { useExportData } from './queries';

const RECENT_CHECK_COUNT = 2;

const COLLECTED_CATEGORIES = [
  { name: 'location', icon: 'location-outline' },
  { name: 'identity', icon: 'person-outline' },
  { name: 'device', icon: 'phone-portrait-outline' },
] as const;

function CollectedCategories() {
  return (
    <ListCard>
      {COLLECTED_CATEGORIES.map(({ name, icon }) => (
        <Row
          key={name}
          title={getText(`privacy.collected.${name}.title`)}
          subtitle={getText(`privacy.collected.${name}.subtitle`)}
          leading={<IconTile name={icon} />}
        />
      ))}
    </ListCard>
  );
}

function RecentLocationChecks() {
  const reads = usePositionLog();
  return (
    <ListCard>
      {reads.length === 0 && (
        <Row title={getText('privacy.checks.emptyTitle')} subtitle={getText('privacy.checks.emptyMessage')} />
      )}
      {reads.slice(0, RECENT_CHECK_COUNT).map((read, index) => (
        <LocationCheckRow key={index} read={read} />
      ))}
      {reads.length > RECENT_CHECK_COUNT && (
        <Row
          title={getText('privacy.checks.seeAll', { count: reads.length })}
          titleColor="accent"
          onPress={() => router.push('/location-checks')}
        />
      )}
    </ListCard>
  );
}

export function MyDataScreen() {
  const dataExport = useExportData();
  return (
    <DetailScreen
      title={getText('privacy.title')}
      footer={
        <Button label={getText('privacy.export')} icon="share-outline" onPress={() => dataExport.mutateAsync()} />
      }
    >
      <ClockStateView>
        <MonitoringCard />
        <SectionHeader title={getText('privacy.collected.title')} />
        <CollectedCategories />
        <SectionHeader title={getText('privacy.checks.section')} />
        <RecentLocationChecks />
        <Text variant="secondary" className="px-1">
          {getText('privacy.retention')}
        </Text>
      </ClockStateView>
    </DetailScreen>
  );
}
