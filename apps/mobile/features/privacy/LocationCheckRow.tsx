import { Row } from '@/components/ui/Row';
import type { PositionRead } from '@/features/clock/selectors';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

function describeReason({ reason, siteName }: PositionRead): string {
  if (reason !== 'arrival') return getText(`privacy.checks.${reason}`);
  return siteName
    ? getText('privacy.checks.arrival', { site: siteName })
    : getText('privacy.checks.arrivalWithoutSite');
}

export function LocationCheckRow({ read }: { read: PositionRead }) {
  const formatter = useFormatter();
  const outcome = getText(read.isSaved ? 'privacy.checks.saved' : 'privacy.checks.notSaved');
  return <Row title={describeReason(read)} subtitle={`${formatter.formatDateTime(read.at)} · ${outcome}`} />;
}
