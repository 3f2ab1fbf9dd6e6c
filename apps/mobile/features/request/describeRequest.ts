import type { AnyRequest, CorrectionRequest } from '@arrivo/api-client';

import type { IconName } from '@/components/ui/Icon';
import { formatDayCount, formatTimeOffDates, TIME_OFF_ICONS } from '@/features/timeoff/timeOff';
import { getText, type TextKey } from '@/lib/i18n';
import { formatDate } from '@/lib/time/formatter';

export interface RequestDescription {
  icon: IconName;
  /** What is asked for. */
  title: string;
  /** When or how much. */
  detail: string;
}

function getCorrectionTitleKey(request: CorrectionRequest): TextKey {
  if (request.isVoid) return 'requests.titles.voidShift';
  return request.recorded ? 'requests.titles.correction' : 'requests.titles.missingShift';
}

export function describeRequest(request: AnyRequest, today: string): RequestDescription {
  switch (request.kind) {
    case 'correction':
      return {
        icon: 'create-outline',
        title: getText(getCorrectionTitleKey(request)),
        detail: formatDate(request.proposedWorkDate),
      };
    case 'timeOff':
      return {
        icon: TIME_OFF_ICONS[request.type],
        title: getText(`timeOff.titles.${request.type}`),
        detail: `${formatTimeOffDates(request, today)} · ${formatDayCount(request)}`,
      };
    case 'site':
      return {
        icon: 'location-outline',
        title: request.name,
        detail: getText('requests.siteDetail', { radiusM: request.radiusM }),
      };
  }
}

/** Returns what the requester wrote, if anything. */
export function getRequesterNote(request: AnyRequest): string | undefined {
  if (request.kind === 'correction') return request.reason;
  return request.kind === 'timeOff' ? request.note : undefined;
}
