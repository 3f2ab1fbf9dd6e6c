import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { formatDateRange } from '@/lib/time/formatter';

import { PayrollActions } from './PayrollActions';
import { PayrollStats } from './PayrollStats';
import { PayrollTotals } from './PayrollTotals';
import { PeriodSteps } from './PeriodSteps';
import { hasActivity, listReportItems, type Section } from './reportItems';
import { ReportListItem } from './ReportListItem';
import { useSelectedReport } from './useSelectedReport';

const MIN_MEMBER_COUNT_FOR_SEARCH = 15;

function PeriodArrows({ onPrevious, onNext }: { onPrevious?: () => void; onNext?: () => void }) {
  return (
    <>
      <IconButton
        icon="chevron-back"
        label={getText('payroll.previousPeriod')}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <IconButton
        icon="chevron-forward"
        label={getText('payroll.nextPeriod')}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </>
  );
}

function SettingsLink() {
  if (!useMe().member.isAdmin) return null;
  return (
    <ListCard>
      <Row
        leading={<IconTile name="options-outline" />}
        title={getText('payroll.settings.title')}
        subtitle={getText('payroll.settings.summary')}
        onPress={() => router.push('/payroll-settings')}
      />
    </ListCard>
  );
}

/** The Payroll section of the Team tab. */
export function PayrollTab({ sectionControl }: { sectionControl: ReactNode }) {
  const { query, selectPrevious, selectNext } = useSelectedReport();
  const [searchText, setSearchText] = useState('');
  const [expandedSections, setExpandedSections] = useState<Section[]>([]);
  const report = query.data;
  const activeReport = report?.members.some(hasActivity) ? report : undefined;
  const items = useMemo(
    () => (activeReport ? listReportItems(activeReport, searchText, expandedSections) : []),
    [activeReport, searchText, expandedSections],
  );
  const hasSearch = activeReport && (activeReport.members.length >= MIN_MEMBER_COUNT_FOR_SEARCH || searchText !== '');
  const expandSection = (section: Section) => setExpandedSections([...expandedSections, section]);

  return (
    <TabScreen
      accent="manager"
      title={getText('ui.tabs.team')}
      subtitle={getText('payroll.period', {
        dates: report ? formatDateRange(report.periodStart, report.periodEnd) : '',
      })}
      actions={<PeriodArrows onPrevious={selectPrevious} onNext={selectNext} />}
      headerContent={
        <>
          {sectionControl}
          <PayrollStats report={report} />
        </>
      }
      onRefresh={() => query.refetch()}
      footer={activeReport && searchText === '' && <PayrollActions report={activeReport} />}
      list={{
        items,
        getKey: (item) => item.key,
        getItemType: (item) => item.type,
        renderItem: (item) => (
          <ReportListItem item={item} periodStart={report?.periodStart ?? ''} onExpand={expandSection} />
        ),
        footer: report && (
          <>
            {activeReport && <PayrollTotals report={activeReport} />}
            <SettingsLink />
          </>
        ),
      }}
    >
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(loadedReport) =>
          activeReport ? (
            <PeriodSteps report={loadedReport} />
          ) : (
            <EmptyState
              icon="wallet-outline"
              title={getText('payroll.empty.title')}
              message={getText('payroll.empty.message')}
            />
          )
        }
      </QueryView>
      {hasSearch && <SearchField label={getText('members.list.search')} value={searchText} onChange={setSearchText} />}
      {hasSearch && items.length === 0 && <Text color="secondary">{getText('ui.noMatches')}</Text>}
    </TabScreen>
  );
}
