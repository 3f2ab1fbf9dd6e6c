import type { MemberOverview, MemberPeriod } from '@arrivo/api-client';
import { router } from 'expo-router';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { getText } from '@/lib/i18n';
import { formatDateRange, formatDuration } from '@/lib/time/formatter';
import { useToday } from '@/lib/time/useToday';

function selectBadge(period: MemberPeriod, today: string): BadgeProps {
  if (period.confirmedAt) {
    return { label: getText('members.hours.confirmed'), tone: 'success', icon: 'checkmark-circle' };
  }
  if (today <= period.endDate) return { label: getText('members.hours.inProgress') };
  return { label: getText('members.hours.unconfirmed'), tone: 'warning', icon: 'hourglass' };
}

/** Links to the timesheet, and shows the confirmation status of the latest pay periods. */
export function HoursCard({ overview: { member, periods } }: { overview: MemberOverview }) {
  const today = useToday();
  return (
    <ListCard>
      <Row
        title={getText('members.hours.timesheet')}
        subtitle={getText('members.hours.timesheetHint')}
        leading={<IconTile name="time-outline" />}
        onPress={() => router.push(`/members/${member.id}/timesheet`)}
      />
      {periods.map((period) => (
        <Row
          key={period.startDate}
          title={formatDateRange(period.startDate, period.endDate)}
          subtitle={formatDuration(period.totalMinutes)}
          leading={<IconTile name="bar-chart-outline" tone="neutral" />}
          trailing={<Badge {...selectBadge(period, today)} />}
          hasChevron={false}
          onPress={() => router.push(`/members/${member.id}/timesheet?range=period&date=${period.startDate}`)}
        />
      ))}
      <Row
        title={getText('members.hours.payroll')}
        subtitle={
          member.payrollId
            ? getText('members.hours.payrollId', { id: member.payrollId })
            : getText('members.hours.noPayrollId')
        }
        leading={<IconTile name="wallet-outline" />}
        onPress={() => router.push(`/members/${member.id}/payroll`)}
      />
    </ListCard>
  );
}
