import type { AnyRequest, TimeOffChange } from '@arrivo/api-client';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate, formatDateRange } from '@/lib/time/formatter';

function OutcomeLine({ text, instant, note }: { text: string; instant: string; note?: string }) {
  const line = `${text} · ${formatDate(useFormatter().getDate(instant), 'short')}`;
  if (!note) return <Text variant="secondary">{line}</Text>;
  return (
    <View className="gap-0.5 rounded-field bg-muted px-3 py-2">
      <Text variant="secondary">{line}</Text>
      <Text>“{note}”</Text>
    </View>
  );
}

function describeChange({ isCancelled, managerName: name, originalStartDate, originalEndDate }: TimeOffChange): string {
  if (isCancelled) return getText('requests.outcome.cancelled', { name });
  return getText('requests.outcome.shortened', { name, dates: formatDateRange(originalStartDate, originalEndDate) });
}

/** Who decided or changed a request, when, and with what comment. It renders nothing before a decision. */
export function RequestOutcome({ request }: { request: AnyRequest }) {
  const { deciderName: name, decidedAt, state } = request;
  const change = request.kind === 'timeOff' ? request.change : undefined;
  // Withdrawn time off that has a decider was approved first.
  const approvalKey = request.deciderId === request.memberId ? 'selfApproved' : 'approved';

  return (
    <>
      {name && decidedAt ? (
        <OutcomeLine
          text={getText(`requests.outcome.${state === 'rejected' ? 'rejected' : approvalKey}`, { name })}
          instant={decidedAt}
          note={request.decisionNote}
        />
      ) : null}
      {change && <OutcomeLine text={describeChange(change)} instant={change.changedAt} note={change.note} />}
    </>
  );
}
