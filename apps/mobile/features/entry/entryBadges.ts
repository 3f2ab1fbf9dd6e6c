import type { EntrySource, TimeEntry } from '@arrivo/api-client';

import type { BadgeProps } from '@/components/ui/Badge';
import { getText } from '@/lib/i18n';

const SOURCE_STYLES: Record<EntrySource, Omit<BadgeProps, 'label'>> = {
  auto: { tone: 'neutral', icon: 'flash' },
  manual: { tone: 'neutral', icon: 'hand-left' },
  corrected: { tone: 'info', icon: 'create' },
};

export function getSourceBadge(source: EntrySource): BadgeProps {
  return { ...SOURCE_STYLES[source], label: getText(`entry.sources.${source}`) };
}

export function getPendingCorrectionBadge(): BadgeProps {
  return { tone: 'warning', icon: 'hourglass', label: getText('entry.statuses.correctionPending') };
}

/** Returns the most urgent status of an entry, or undefined for an ordinary closed one. */
export function findStatusBadge(entry: TimeEntry): BadgeProps | undefined {
  if (entry.state === 'voided') return { tone: 'neutral', icon: 'trash', label: getText('entry.statuses.voided') };
  if (entry.syncState === 'pending') return { tone: 'warning', label: getText('entry.statuses.unsent') };
  if (entry.pendingCorrectionId) return getPendingCorrectionBadge();
  if (entry.isMissingClockOut) {
    return { tone: 'danger', icon: 'alert-circle', label: getText('entry.statuses.missingClockOut') };
  }
  if (entry.syncState === 'conflict') {
    return { tone: 'danger', icon: 'alert-circle', label: getText('entry.statuses.conflict') };
  }
  if (entry.state === 'open') return { tone: 'success', label: getText('entry.statuses.open') };
  return undefined;
}
