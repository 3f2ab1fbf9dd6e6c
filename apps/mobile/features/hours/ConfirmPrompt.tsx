import type { HoursRange } from '@arrivo/api-client';
import { router } from 'expo-router';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { getText } from '@/lib/i18n';
import { addDaysToDate } from '@/lib/time/dates';
import { formatDateRange, formatDuration } from '@/lib/time/formatter';

import { useHours } from './queries';
import { useTimesheet } from './useTimesheet';

/** Leads to the pay periods that the member can confirm and `range` does not show: the last, and one that ends today. */
export function ConfirmPrompt({ range, today }: { range: HoursRange; today: string }) {
  const currentPeriod = useHours({ range: 'period', date: today }).data;
  if (!currentPeriod) return null;
  return (
    <>
      <PeriodPrompt date={addDaysToDate(currentPeriod.startDate, -1)} />
      {range === 'week' && currentPeriod.endDate === today && <PeriodPrompt date={today} />}
    </>
  );
}

function PeriodPrompt({ date }: { date: string }) {
  const timesheet = useTimesheet({ range: 'period', date }).data;
  if (!timesheet) return null;
  const { hours: period, totalMinutes } = timesheet;
  if (period.confirmation?.totalMinutes === totalMinutes || period.isClosed || totalMinutes === 0) return null;
  return (
    <ListCard>
      <Row
        leading={<IconTile name="checkmark-done" />}
        title={getText('hours.confirm.prompt')}
        subtitle={`${formatDateRange(period.startDate, period.endDate)} · ${formatDuration(totalMinutes)}`}
        onPress={() => router.setParams({ range: 'period', date })}
      />
    </ListCard>
  );
}
