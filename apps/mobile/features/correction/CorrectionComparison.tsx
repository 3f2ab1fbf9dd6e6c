import type { CorrectionRequest, EntrySnapshot } from '@arrivo/api-client';

import { TimesComparison } from '@/features/entry/TimesComparison';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

function toProposedSnapshot(request: CorrectionRequest): EntrySnapshot {
  return {
    siteId: request.siteId,
    siteName: request.siteName,
    start: request.proposedStart,
    end: request.proposedEnd,
    workDate: request.proposedWorkDate,
    state: request.isVoid ? 'voided' : 'closed',
    breaks: request.proposedBreaks ?? [],
    unpaidBreakMinutes: request.proposedBreaksMin,
    workedMinutes: request.proposedWorkedMinutes,
  };
}

/** The recorded and the proposed times of a correction. */
export function CorrectionComparison({ request }: { request: CorrectionRequest }) {
  const { formatTimeRange } = useFormatter();
  const { scheduledStart, scheduledEnd } = request;

  return (
    <TimesComparison
      before={request.recorded}
      after={toProposedSnapshot(request)}
      afterLabel={getText('correction.proposed')}
      noEntryNote={
        scheduledStart && scheduledEnd
          ? getText('correction.scheduled', { times: formatTimeRange(scheduledStart, scheduledEnd) })
          : undefined
      }
    />
  );
}
