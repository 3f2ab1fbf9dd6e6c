import type { PayrollReport } from '@arrivo/api-client';

import { EqualColumns } from '@/components/ui/EqualColumns';
import { StatTile } from '@/components/ui/StatTile';
import { getText } from '@/lib/i18n';

import { countConfirmations } from './confirmation';
import { formatRoundedHours } from './payTypes';

const UNKNOWN_VALUE = '–';

function formatConfirmations(report: PayrollReport): string {
  const { confirmedCount, awaitingCount } = countConfirmations(report);
  return getText('payroll.stats.confirmedCount', { confirmed: confirmedCount, total: confirmedCount + awaitingCount });
}

/** The header's figures. The tiles keep their space while there is no report. */
export function PayrollStats({ report }: { report?: PayrollReport }) {
  const overtimeLabel = report?.doubleTimeMinutes
    ? getText('payroll.stats.overtimeWithDoubleTime', { hours: formatRoundedHours(report.doubleTimeMinutes) })
    : getText('payroll.payTypes.overtimeMinutes');

  return (
    <EqualColumns>
      <StatTile
        label={getText('payroll.stats.confirmed')}
        value={report ? formatConfirmations(report) : UNKNOWN_VALUE}
      />
      <StatTile
        label={getText('payroll.payTypes.regularMinutes')}
        value={report ? formatRoundedHours(report.regularMinutes) : UNKNOWN_VALUE}
      />
      <StatTile label={overtimeLabel} value={report ? formatRoundedHours(report.overtimeMinutes) : UNKNOWN_VALUE} />
    </EqualColumns>
  );
}
