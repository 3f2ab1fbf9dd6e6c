import type { PayrollIssue, PayrollIssueKind } from '@arrivo/api-client';
import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/lib/theme/useTheme';

export const ISSUE_STYLES: Record<PayrollIssueKind, { tone: Tone; icon: IconName }> = {
  pendingCorrection: { tone: 'warning', icon: 'hourglass' },
  missingClockOut: { tone: 'danger', icon: 'alert-circle' },
  conflict: { tone: 'danger', icon: 'swap-horizontal' },
  openEntry: { tone: 'info', icon: 'time' },
  flagged: { tone: 'neutral', icon: 'flag' },
};

export function getTimesheetHref(memberId: string, date: string): Href {
  return `/members/${memberId}/timesheet?range=period&date=${date}`;
}

/** Returns the screen that resolves the issue. A manager's own entry opens for reading, since they may not edit it. */
export function getIssueHref({ kind, timeEntryId }: PayrollIssue, memberId: string, isOwn: boolean): Href {
  if (kind === 'pendingCorrection') return '/approvals?kind=correction';
  const needsEdit = kind === 'missingClockOut' || kind === 'conflict';
  return needsEdit && !isOwn ? `/entry-edit?memberId=${memberId}&entryId=${timeEntryId}` : `/entries/${timeEntryId}`;
}
