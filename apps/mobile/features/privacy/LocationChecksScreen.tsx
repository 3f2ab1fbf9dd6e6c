import { ListCardSegment } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { MAX_POSITION_LOG_LENGTH } from '@/features/clock/decisions/positionLog';
import { usePositionLog } from '@/features/clock/hooks';
import { getText } from '@/lib/i18n';

import { ClockStateView } from './ClockStateView';
import { LocationCheckRow } from './LocationCheckRow';

export function LocationChecksScreen() {
  const reads = usePositionLog();

  return (
    <DetailScreen
      title={getText('privacy.checks.title')}
      list={{
        items: reads,
        // A read has no id, and two can share an instant.
        getKey: (read) => String(reads.length - reads.indexOf(read)),
        renderItem: (read, index) => (
          <ListCardSegment isFirst={index === 0} isLast={index === reads.length - 1}>
            <LocationCheckRow read={read} />
          </ListCardSegment>
        ),
      }}
    >
      <ClockStateView>
        {reads.length === 0 ? (
          <EmptyState
            icon="location-outline"
            title={getText('privacy.checks.emptyTitle')}
            message={getText('privacy.checks.emptyMessage')}
          />
        ) : (
          <Notice
            tone="success"
            icon="lock-closed"
            message={getText('privacy.checks.explanation', { count: MAX_POSITION_LOG_LENGTH })}
          />
        )}
      </ClockStateView>
    </DetailScreen>
  );
}
