import type { PayrollReport } from '@arrivo/api-client';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { showSnackbar } from '@/components/ui/snackbar';
import { getErrorMessage, type ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { countConfirmations } from './confirmation';
import { useSendReminder } from './queries';

const REMINDER_ERROR_TEXTS: ErrorTexts = {
  reminded_recently: 'payroll.remind.tooSoon',
  period_closed: 'payroll.close.alreadyClosed',
};

export function PayrollActions({ report }: { report: PayrollReport }) {
  const reminderMutation = useSendReminder(report.periodStart);
  const { awaitingCount } = countConfirmations(report);
  const canRemind = awaitingCount > 0 && (report.status === 'lastDay' || report.status === 'ended');

  async function sendReminder() {
    try {
      const { memberCount } = await reminderMutation.mutateAsync();
      showSnackbar(getText('payroll.remind.sent', { count: memberCount }));
    } catch (error) {
      showSnackbar(getErrorMessage(error, REMINDER_ERROR_TEXTS));
    }
  }

  return (
    <EqualColumns>
      {canRemind && (
        <Button
          variant="outline"
          icon="notifications-outline"
          label={getText('payroll.remind.action', { count: awaitingCount })}
          onPress={sendReminder}
        />
      )}
      <Button
        icon="download-outline"
        label={getText('payroll.export.action')}
        onPress={() => router.push(`/payroll/${report.periodStart}/export`)}
      />
    </EqualColumns>
  );
}
