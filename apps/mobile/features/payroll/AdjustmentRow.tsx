import type { PayrollAdjustment, PayrollMember } from '@arrivo/api-client';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { getText } from '@/lib/i18n';
import { formatDateRange, formatDuration, formatSignedDuration } from '@/lib/time/formatter';

import { getTimesheetHref } from './issues';
import { listPayTypeAmounts } from './payTypes';

/** A late change to a closed period. The member's last one also shows what vendor files have to leave out. */
export function AdjustmentRow({ member, adjustment }: { member: PayrollMember; adjustment: PayrollAdjustment }) {
  const remainder = adjustment === member.adjustments.at(-1) ? member.remainder : undefined;

  return (
    <Row
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={listPayTypeAmounts(adjustment, formatSignedDuration).join('\n')}
      trailing={<Badge tone="info" label={formatDateRange(adjustment.periodStart, adjustment.periodEnd)} />}
      hasChevron={false}
      onPress={() => router.push(getTimesheetHref(member.memberId, adjustment.periodStart))}
    >
      {remainder && (
        <Notice
          tone="warning"
          message={getText('payroll.remainder', { amounts: listPayTypeAmounts(remainder, formatDuration).join(', ') })}
        />
      )}
    </Row>
  );
}
