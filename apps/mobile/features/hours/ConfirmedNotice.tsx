import type { PeriodConfirmation } from '@arrivo/api-client';

import { Notice } from '@/components/ui/Notice';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate, formatDuration } from '@/lib/time/formatter';

export function ConfirmedNotice({ confirmation }: { confirmation: PeriodConfirmation }) {
  const date = formatDate(useFormatter().getDate(confirmation.confirmedAt), 'short');
  return (
    <Notice
      tone="success"
      title={getText('hours.confirm.confirmedTitle')}
      message={getText('hours.confirm.confirmedDetail', { duration: formatDuration(confirmation.totalMinutes), date })}
    />
  );
}
