import { router } from 'expo-router';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { getText } from '@/lib/i18n';
import { addDaysToDate } from '@/lib/time/dates';
import { formatDateRange, formatDuration } from '@/lib/time/formatter';

import { useHours } from './queries';

/** Leads to the previous pay period while it still needs the member's confirmation. */
export function ConfirmPrompt({ today }: { today: string }) {
  const currentPeriod = useHours({ range: 'period', date: today }).data;
  return currentPeriod && <PeriodPrompt date={addDaysToDate(currentPeriod.startDate, -1)} />;
}

function PeriodPrompt({ date }: { date: string }) {
  const period = useHours({ range: 'period', date }).data;
  if (!period || period.confirmation || period.isClosed || period.totalMinutes === 0) return null;
  return (
    <ListCard>
      <Row
        leading={<IconTile name="checkmark-done" />}
        title={getText('hours.confirm.promptTitle', { dates: formatDateRange(period.startDate, period.endDate) })}
        subtitle={getText('hours.confirm.promptDetail', { duration: formatDuration(period.totalMinutes) })}
        onPress={() => router.setParams({ range: 'period', date })}
      />
    </ListCard>
  );
}
