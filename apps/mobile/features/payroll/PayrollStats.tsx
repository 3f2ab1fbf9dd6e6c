import type { PayrollReport } from '@arrivo/api-client';

import { EqualColumns } from '@/components/ui/EqualColumns';
import { StatTile } from '@/components/ui/StatTile';
import { getText } from '@/lib/i18n';

import { countConfirmations } from './confirmation';
import { formatRoundedHours } from './payTypes';

const UNKNOWN_VALUE = '–';

/** Returns "4 of 6", or a percentage when the counts would not fit the tile. It rounds down, so 100% means everyone. */
function formatConfirmations(report: PayrollReport): string {
  const { confirmedCount, awaitingCount } = countConfirmations(report);
  const total = confirmedCount + awaitingCount;
  if (total < 10) return getText('payroll.stats.confirmedCount', { confirmed: confirmedCount, total });
  return `${Math.floor((confirmedCount * 100) / total)}%`;
}

/** Counts the people with hours until confirming is possible, and then the confirmations. */
function PeopleTile({ report }: { report?: PayrollReport }) {
  if (!report) return <StatTile label={getText('payroll.stats.confirmed')} value={UNKNOWN_VALUE} />;
  if (report.status === 'inProgress') {
    const memberCount = report.members.filter((member) => member.totalMinutes > 0).length;
    return <StatTile label={getText('payroll.stats.people')} value={String(memberCount)} />;
  }
  return <StatTile label={getText('payroll.stats.confirmed')} value={formatConfirmations(report)} />;
}

/** The header's figures. The tiles keep their space while there is no report. */
export function PayrollStats({ report }: { report?: PayrollReport }) {
  const overtimeLabel = report?.doubleTimeMinutes
    ? getText('payroll.stats.overtimeWithDoubleTime', { hours: formatRoundedHours(report.doubleTimeMinutes) })
    : getText('payroll.payTypes.overtimeMinutes');

  return (
    <EqualColumns>
      <PeopleTile report={report} />
      <StatTile
        label={getText('payroll.payTypes.regularMinutes')}
        value={report ? formatRoundedHours(report.regularMinutes) : UNKNOWN_VALUE}
      />
      <StatTile label={overtimeLabel} value={report ? formatRoundedHours(report.overtimeMinutes) : UNKNOWN_VALUE} />
    </EqualColumns>
  );
}
