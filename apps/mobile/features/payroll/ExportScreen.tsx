import type { PayrollExportFormat } from '@arrivo/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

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

/** Offers a period's file to the share sheet, or lists the values that the chosen format lacks. */
export function ExportScreen() {
  const { periodStart } = useLocalSearchParams<{ periodStart: string }>();
  const { files } = useAdapters();
  const [format, setFormat] = useState<PayrollExportFormat>('summary');
  const reportQuery = usePayrollReport(periodStart);
  const check = useExportCheck(periodStart, format).data;
  const download = useDownloadExport(periodStart);
  const report = reportQuery.data;
  const defects: ExportDefect[] = check ? [...check.settings, ...check.members] : [];
  const isBlocked = defects.length > 0;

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
            onPress={async () => files.shareFile(await download.mutateAsync(format))}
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
        {({ status }) => (
          <>
            {status !== 'closed' && <Notice tone="warning" message={getText('payroll.export.notClosed')} />}
            <ExportFormatPicker value={format} onChange={setFormat} />
          </>
        )}
      </QueryView>
      {isBlocked && <SectionHeader title={getText('payroll.export.missing')} />}
    </DetailScreen>
  );
}
