import type { Notification, NotificationSubject } from '@arrivo/api-client';

import type { IconName } from '@/components/ui/Icon';
import { getText } from '@/lib/i18n';
import type { inbox } from '@/lib/i18n/en/inbox';
import type { Tone } from '@/lib/theme/useTheme';
import { formatDate, formatDateRange } from '@/lib/time/formatter';

interface Presentation {
  textName: keyof typeof inbox.notices;
  icon: IconName;
  tone: Tone;
  /** The screen that shows the notice's subject. */
  path: string;
}

function selectPresentation({ kind, subject }: Notification): Presentation {
  const { requestKind = 'correction', timeEntryId, periodStart = subject.date ?? '' } = subject;
  const periodPath = `/hours?range=period&date=${periodStart}`;
  switch (kind) {
    case 'reconfirm':
      return { textName: kind, icon: 'refresh', tone: 'warning', path: periodPath };
    case 'confirmReminder':
      return { textName: kind, icon: 'checkmark-done', tone: 'accent', path: periodPath };
    case 'requestSubmitted':
      return {
        textName: `${requestKind}Submitted`,
        icon: 'file-tray-full-outline',
        tone: 'info',
        path: `/approvals?kind=${requestKind}`,
      };
    case 'requestDecided':
      return subject.decision === 'approve'
        ? {
            textName: `${requestKind}Approved`,
            icon: 'checkmark',
            tone: 'success',
            path: timeEntryId ? `/entries/${timeEntryId}` : '/requests',
          }
        : { textName: `${requestKind}Rejected`, icon: 'close', tone: 'danger', path: '/requests' };
    case 'entryChanged':
      return {
        textName: kind,
        icon: 'create-outline',
        tone: 'info',
        path: timeEntryId ? `/entries/${timeEntryId}` : periodPath,
      };
    case 'timeOffChanged':
      return {
        textName: subject.isCancelled ? 'timeOffCancelled' : 'timeOffShortened',
        icon: 'calendar-outline',
        tone: 'warning',
        path: '/requests',
      };
    case 'timeOffWithdrawn':
      return { textName: kind, icon: 'arrow-undo-outline', tone: 'neutral', path: '/upcoming-time-off' };
    case 'scheduleChanged':
      return { textName: kind, icon: 'calendar-outline', tone: 'info', path: '/my-shifts' };
    default:
      // A newer server may send a kind that this version of the app does not know.
      return { textName: 'unknown', icon: 'notifications-outline', tone: 'neutral', path: '/' };
  }
}

function formatSubjectDates({ date, periodStart, periodEnd }: NotificationSubject): string {
  if (date) return formatDate(date);
  return periodStart && periodEnd ? formatDateRange(periodStart, periodEnd) : '';
}

export function describeNotification(notification: Notification) {
  const { textName, ...presentation } = selectPresentation(notification);
  const { actorName = getText('inbox.unknownActor'), siteName = '' } = notification.subject;
  return {
    ...presentation,
    title: getText(`inbox.notices.${textName}.title`),
    body: getText(`inbox.notices.${textName}.body`, {
      actor: actorName,
      site: siteName,
      dates: formatSubjectDates(notification.subject),
    }),
  };
}
