import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCardSegment } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getText } from '@/lib/i18n';

import { AdjustmentRow } from './AdjustmentRow';
import { PayrollMemberRow } from './PayrollMemberRow';
import type { ReportItem, Section } from './reportItems';

interface ReportListItemProps {
  item: ReportItem;
  periodStart: string;
  onExpand: (section: Section) => void;
}

export function ReportListItem({ item, periodStart, onExpand }: ReportListItemProps) {
  if (item.type === 'heading') {
    return (
      <View className="pb-3">
        <SectionHeader title={item.title} />
      </View>
    );
  }
  return (
    <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'member' && <PayrollMemberRow member={item.member} periodStart={periodStart} />}
      {item.type === 'adjustment' && <AdjustmentRow member={item.member} adjustment={item.adjustment} />}
      {item.type === 'showAll' && (
        <Button
          variant="text"
          isCompact
          label={getText('payroll.sections.showAll', { count: item.rowCount })}
          onPress={() => onExpand(item.section)}
        />
      )}
    </ListCardSegment>
  );
}
