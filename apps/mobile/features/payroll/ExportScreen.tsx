import type { PayrollReport } from '@arrivo/api-client';
import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListCardSegment } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { formatDateRange } from '@/lib/time/formatter';

import { ExportDefectRow, type ExportDefect } from './ExportDefectRow';
import { ExportFormatPicker } from './ExportFormatPicker';
import { useDownloadExport, useExportCheck, usePayrollReport } from './queries';
import { useExportFormat } from './useExportFormat';

/** Fewer ids are quicker to type than to import. */
const MIN_MISSING_ID_COUNT_FOR_IMPORT = 5;

function DraftNotice({ report: { status, periodStart } }: { report: PayrollReport }) {
  if (status === 'closed') return null;
  return (
    <Notice tone="warning" message={getText('payroll.export.notClosed')}>
      {status === 'ended' && (
        <Button
          variant="outline"
          isCompact
          icon="lock-closed-outline"
          label={getText('payroll.close.action')}
          onPress={() => router.replace(`/payroll/${periodStart}/close`)}
        />
      )}
    </Notice>
  );
}

/** Offers a period's file to the share sheet, or lists the values that the chosen format lacks. */
export function ExportScreen() {
  const { periodStart } = useLocalSearchParams<{ periodStart: string }>();
  const { files } = useAdapters();
  const { format, selectFormat, saveFormat } = useExportFormat();
  const reportQuery = usePayrollReport(periodStart);
  const check = useExportCheck(periodStart, format).data;
  const downloadExport = useDownloadExport(periodStart);
  const report = reportQuery.data;
  const defects: ExportDefect[] = check ? [...check.settings, ...check.members] : [];
  const isBlocked = defects.length > 0;
  const missingIdCount = check?.members.filter(({ codes }) => codes.includes('payroll_id_missing')).length ?? 0;

  async function shareExport() {
    await files.shareFile(await downloadExport.mutateAsync(format));
    await saveFormat();
  }

  return (
    <DetailScreen
      accent="manager"
      title={getText('payroll.export.title', {
        dates: report ? formatDateRange(report.periodStart, report.periodEnd) : '',
      })}
      footerNote={isBlocked ? getText('payroll.export.blocked') : check?.fileName}
      footer={
        report && (
          <Button
            icon="share-outline"
            label={getText('payroll.export.share')}
            isDisabled={isBlocked}
            onPress={shareExport}
          />
        )
      }
      list={{
        items: defects,
        getKey: (defect) => (typeof defect === 'string' ? defect : defect.memberId),
        renderItem: (defect, index) => (
          <ListCardSegment isFirst={index === 0} isLast={index === defects.length - 1}>
            <ExportDefectRow defect={defect} />
          </ListCardSegment>
        ),
      }}
    >
      <QueryView query={reportQuery} skeleton={<RowsSkeleton />}>
        {(loadedReport) => (
          <>
            <DraftNotice report={loadedReport} />
            <ExportFormatPicker value={format} onChange={selectFormat} />
          </>
        )}
      </QueryView>
      {isBlocked && <SectionHeader title={getText('payroll.export.missing')} />}
      {missingIdCount >= MIN_MISSING_ID_COUNT_FOR_IMPORT && (
        <Button
          variant="secondary"
          isCompact
          icon="cloud-upload-outline"
          label={getText('payroll.export.importIds')}
          onPress={() => router.push('/import?kind=members')}
        />
      )}
    </DetailScreen>
  );
}
