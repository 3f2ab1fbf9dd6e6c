import type { ConfirmBlockReason } from '@arrivo/api-client';

import { Button } from '@/components/ui/Button';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/Text';
import { useClockService } from '@/features/clock/hooks';
import { getErrorMessage, type ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';
import { formatDate, formatDuration } from '@/lib/time/formatter';

import { ConfirmedNotice } from './ConfirmedNotice';
import { useConfirmPeriod } from './queries';
import type { Timesheet } from './useTimesheet';

const ERROR_TEXTS: ErrorTexts = { total_mismatch: 'hours.confirm.errors.totalChanged' };

/** The phone decides whether the member is clocked in, because the server has not seen its queued punches. */
function findBlockReason({ hours, days }: Timesheet): ConfirmBlockReason | undefined {
  if (hours.confirmBlockReason && hours.confirmBlockReason !== 'open_entry') return hours.confirmBlockReason;
  return days.some((day) => day.entries.some(({ state }) => state === 'open')) ? 'open_entry' : undefined;
}

export function ConfirmFooter({ timesheet }: { timesheet: Timesheet }) {
  const { hours, totalMinutes } = timesheet;
  const clockService = useClockService();
  const confirmPeriod = useConfirmPeriod();
  const blockReason = findBlockReason(timesheet);
  const date = formatDate(hours.confirmBlockDate ?? hours.endDate, 'short');
  const blockText = blockReason && getText(`hours.confirm.blockReasons.${blockReason}`, { date });

  async function handleConfirm() {
    const isQueueEmpty = await clockService.syncNow();
    if (!isQueueEmpty) return showSnackbar(getText('hours.confirm.errors.unsent'));
    try {
      await confirmPeriod.mutateAsync({ periodStart: hours.startDate, totalMinutes });
      showSnackbar(getText('hours.confirm.done'));
    } catch (error) {
      showSnackbar(getErrorMessage(error, ERROR_TEXTS));
    }
  }

  if (hours.confirmation?.totalMinutes === totalMinutes) return <ConfirmedNotice confirmation={hours.confirmation} />;
  return (
    <>
      <Text variant="secondary" className="text-center">
        {blockText ?? getText('hours.confirm.ready', { duration: formatDuration(totalMinutes) })}
      </Text>
      <Button
        icon="checkmark-done"
        label={getText('hours.confirm.action')}
        isDisabled={blockText !== undefined}
        onPress={handleConfirm}
      />
    </>
  );
}
