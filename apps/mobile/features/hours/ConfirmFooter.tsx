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

/** The listed entries decide about clock-outs, because the server has not seen the phone's queued punches. */
function findBlock({ hours, days }: Timesheet): { reason: ConfirmBlockReason; date: string } | undefined {
  const { confirmBlockReason: reason, confirmBlockDate: date = hours.endDate } = hours;
  if (reason === 'period_not_ended' || reason === 'pending_correction') return { reason, date };
  const openEntry = days.flatMap((day) => day.entries).find(({ state }) => state === 'open');
  if (!openEntry) return undefined;
  return { reason: openEntry.isMissingClockOut ? 'missing_clock_out' : 'open_entry', date: openEntry.workDate };
}

export function ConfirmFooter({ timesheet }: { timesheet: Timesheet }) {
  const { hours, totalMinutes } = timesheet;
  const clockService = useClockService();
  const confirmPeriod = useConfirmPeriod();
  const block = findBlock(timesheet);
  const blockText =
    block && getText(`hours.confirm.blockReasons.${block.reason}`, { date: formatDate(block.date, 'short') });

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
      {block?.reason !== 'period_not_ended' && (
        <Button
          icon="checkmark-done"
          label={getText('hours.confirm.action')}
          isDisabled={blockText !== undefined}
          onPress={handleConfirm}
        />
      )}
    </>
  );
}
