import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useAssignedSites, useMonitoring, usePermissions } from '@/features/clock/hooks';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { useNow } from '@/lib/time/useNow';

/** Says whether the OS holds this phone's regions now, and when that next changes. */
export function MonitoringCard() {
  const now = useNow();
  const formatter = useFormatter();
  const { isRegistered, registeredUntil, nextRegistrationAt } = useMonitoring(now);
  const location = usePermissions()?.location;
  const hasSite = useAssignedSites().length > 0;
  const canRegister = hasSite && location?.permission === 'always' && location.isPrecise && location.areServicesEnabled;

  function describeNextChange(): string {
    if (isRegistered) {
      if (registeredUntil === undefined) return getText('privacy.monitoring.onShift');
      return getText('privacy.monitoring.onUntil', { time: formatter.formatUpcomingTime(registeredUntil, now) });
    }
    if (!canRegister) return getText('privacy.monitoring.offNotSetUp');
    if (nextRegistrationAt === undefined) return getText('privacy.monitoring.offNoShift');
    return getText('privacy.monitoring.offUntil', { time: formatter.formatUpcomingTime(nextRegistrationAt, now) });
  }

  return (
    <ListCard>
      <Row
        title={getText(isRegistered ? 'privacy.monitoring.on' : 'privacy.monitoring.off')}
        subtitle={describeNextChange()}
        leading={
          isRegistered ? <IconTile name="navigate" tone="info" /> : <IconTile name="shield-checkmark" tone="success" />
        }
      />
    </ListCard>
  );
}
