import type { PayrollReport } from '@arrivo/api-client';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { formatDuration, formatSignedDuration } from '@/lib/time/formatter';

import { PAY_TYPES, sumPayTypes, sumTimeOffMinutes } from './payTypes';
import { collapseRows } from './reportItems';

function AmountLine({ label, amount, isEmphasized }: { label: string; amount: string; isEmphasized?: boolean }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text weight={isEmphasized ? 'bold' : undefined} className="max-w-full">
        {label}
      </Text>
      <Text isTabular weight={isEmphasized ? 'bold' : 'semibold'}>
        {amount}
      </Text>
    </View>
  );
}

/** The period's exact totals. Adjustments and time off are listed apart from the hours worked. */
export function TotalsCard({ report }: { report: PayrollReport }) {
  const adjustments = report.members.flatMap((member) => member.adjustments);
  const adjustedMinutes = adjustments.reduce((total, adjustment) => total + sumPayTypes(adjustment), 0);
  const timeOffMinutes = report.members.reduce((total, member) => total + sumTimeOffMinutes(member), 0);

  return (
    <Card>
      <AmountLine isEmphasized label={getText('payroll.totals.worked')} amount={formatDuration(report.totalMinutes)} />
      {PAY_TYPES.filter((payType) => report[payType] > 0).map((payType) => (
        <AmountLine
          key={payType}
          label={getText(`payroll.payTypes.${payType}`)}
          amount={formatDuration(report[payType])}
        />
      ))}
      {(adjustments.length > 0 || timeOffMinutes !== 0) && <View className="h-px bg-border" />}
      {adjustments.length > 0 && (
        <AmountLine label={getText('payroll.totals.adjustments')} amount={formatSignedDuration(adjustedMinutes)} />
      )}
      {timeOffMinutes !== 0 && (
        <AmountLine label={getText('payroll.totals.timeOff')} amount={formatDuration(timeOffMinutes)} />
      )}
    </Card>
  );
}

function SiteHoursCard({ report }: { report: PayrollReport }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const sites = isExpanded ? report.sites : collapseRows(report.sites);
  return (
    <Card>
      {sites.map(({ siteId, name, totalMinutes }) => (
        <View key={siteId ?? ''} className="gap-1.5">
          <AmountLine label={name || getText('payroll.totals.noSite')} amount={formatDuration(totalMinutes)} />
          <ProgressBar fraction={totalMinutes / report.totalMinutes} />
        </View>
      ))}
      {sites.length < report.sites.length && (
        <Button
          variant="text"
          isCompact
          label={getText('payroll.totals.showAllSites', { total: report.sites.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

export function PayrollTotals({ report }: { report: PayrollReport }) {
  return (
    <>
      <SectionHeader title={getText('payroll.totals.title')} />
      <TotalsCard report={report} />
      {report.totalMinutes > 0 && (
        <>
          <SectionHeader title={getText('payroll.totals.bySite')} />
          <SiteHoursCard report={report} />
        </>
      )}
    </>
  );
}
