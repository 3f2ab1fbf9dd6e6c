import { Badge } from '@/components/ui/Badge';
import { getText } from '@/lib/i18n';
import { formatSignedDuration } from '@/lib/time/formatter';

/** How many worked minutes a change adds or removes. */
export function MinutesDeltaBadge({ deltaMinutes }: { deltaMinutes: number }) {
  if (deltaMinutes === 0) return <Badge label={getText('entry.comparison.sameHours')} />;
  return <Badge tone={deltaMinutes > 0 ? 'info' : 'warning'} label={formatSignedDuration(deltaMinutes)} />;
}
