import type { PayrollReport } from '@arrivo/api-client';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme/useTheme';
import { useFormatter } from '@/lib/time/context';
import { formatDate, type Formatter } from '@/lib/time/formatter';

import { countConfirmations } from './confirmation';

const STEPS = ['work', 'confirm', 'close', 'export'] as const;

type Step = (typeof STEPS)[number];

function findCurrentStep(report: PayrollReport): Step {
  if (report.status === 'inProgress') return 'work';
  if (report.status === 'closed') return 'export';
  return report.status === 'ended' && countConfirmations(report).awaitingCount === 0 ? 'close' : 'confirm';
}

function describeStatus(report: PayrollReport, formatter: Formatter): string {
  const { status, closedAt, closedByName = '', remindedAt, periodEnd } = report;
  const date = formatDate(closedAt ? formatter.getDate(closedAt) : periodEnd, 'short');
  const description = getText(`payroll.steps.${status}`, { date, name: closedByName });
  if (!remindedAt) return description;
  return `${description}\n${getText('payroll.steps.reminded', { time: formatter.formatDateTime(remindedAt, 'short') })}`;
}

function StepBars({ currentStep }: { currentStep: Step }) {
  const isLargeText = useIsLargeText();
  const currentIndex = STEPS.indexOf(currentStep);
  const label = getText('payroll.steps.current', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: getText(`payroll.steps.${currentStep}`),
  });

  return (
    <View accessible role="img" aria-label={label} className="gap-1.5">
      <View className="flex-row gap-1.5">
        {STEPS.map((step, index) => (
          <View key={step} className="flex-1 gap-1.5">
            <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
            {!isLargeText && (
              <Text variant="label" color={step === currentStep ? 'accent' : 'secondary'}>
                {getText(`payroll.steps.${step}`)}
              </Text>
            )}
          </View>
        ))}
      </View>
      {isLargeText && <Text variant="label">{label}</Text>}
    </View>
  );
}

/** Where the period stands, with the way to close it once it has ended. */
export function PeriodSteps({ report }: { report: PayrollReport }) {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <StepBars currentStep={findCurrentStep(report)} />
      <View className={isLargeText ? 'gap-3' : 'flex-row items-center gap-3'}>
        <Text variant="secondary" className={isLargeText ? undefined : 'flex-1'}>
          {describeStatus(report, formatter)}
        </Text>
        {report.status === 'ended' && (
          <Button
            variant="secondary"
            isCompact
            icon="lock-closed-outline"
            label={getText('payroll.close.action')}
            onPress={() => router.push(`/payroll/${report.periodStart}/close`)}
          />
        )}
      </View>
    </Card>
  );
}
