import type { PayrollReport } from '@arrivo/api-client';
import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/Text';
import { getErrorMessage, type ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';
import { formatDateRange } from '@/lib/time/formatter';

import { TotalsCard } from './PayrollTotals';
import { useClosePeriod, usePayrollReport } from './queries';
import { listUnresolvedGroups, UnresolvedSummary } from './UnresolvedSummary';

const ERROR_TEXTS: ErrorTexts = {
  period_closed: 'payroll.close.alreadyClosed',
  period_not_ended: 'payroll.close.notEnded',
};

function CloseFooter({ report }: { report: PayrollReport }) {
  const closeMutation = useClosePeriod(report.periodStart);
  const openExport = () => router.replace(`/payroll/${report.periodStart}/export`);

  async function closePeriod() {
    try {
      await closeMutation.mutateAsync();
      showSnackbar(getText('payroll.close.done'));
      openExport();
    } catch (error) {
      showSnackbar(getErrorMessage(error, ERROR_TEXTS));
    }
  }

  if (report.status === 'closed') {
    return <Button icon="download-outline" label={getText('payroll.export.action')} onPress={openExport} />;
  }
  return (
    <Button
      icon="lock-closed-outline"
      label={getText(
        listUnresolvedGroups(report).length > 0 ? 'payroll.close.actionWithIssues' : 'payroll.close.action',
      )}
      isDisabled={report.status !== 'ended'}
      onPress={closePeriod}
    />
  );
}

function CloseSummary({ report }: { report: PayrollReport }) {
  const isClosed = report.status === 'closed';
  return (
    <>
      {isClosed && <Notice tone="success" message={getText('payroll.close.alreadyClosed')} />}
      <TotalsCard report={report} />
      {!isClosed && <UnresolvedSummary groups={listUnresolvedGroups(report)} />}
      <Text variant="secondary" className="px-1">
        {getText('payroll.close.explanation')}
      </Text>
    </>
  );
}

function getFooterNote({ status }: PayrollReport): string | undefined {
  if (status === 'closed') return undefined;
  return getText(status === 'ended' ? 'payroll.close.note' : 'payroll.close.notEnded');
}

/** Shows what a close would lock and leave unresolved, and closes the period. */
export function ClosePeriodScreen() {
  const { periodStart } = useLocalSearchParams<{ periodStart: string }>();
  const query = usePayrollReport(periodStart);
  const report = query.data;

  return (
    <DetailScreen
      accent="manager"
      title={getText('payroll.close.title', {
        dates: report ? formatDateRange(report.periodStart, report.periodEnd) : '',
      })}
      onRefresh={() => query.refetch()}
      footer={report && <CloseFooter report={report} />}
      footerNote={report && getFooterNote(report)}
    >
      <QueryView query={query} skeleton={<CardsSkeleton cardCount={2} />}>
        {(loadedReport) => <CloseSummary report={loadedReport} />}
      </QueryView>
    </DetailScreen>
  );
}
