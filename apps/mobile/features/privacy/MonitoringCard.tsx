import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useAssignedSites, useMonitoring, usePermissions } from '@/features/clock/hooks';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate, type Formatter } from '@/lib/time/formatter';
import { DAY_MS } from '@/lib/time/units';
import { useNow } from '@/lib/time/useNow';

/** Returns "today at 07:00", "Monday at 07:00", or the date when a weekday would be ambiguous. */
function formatUpcomingTime(instant: number, now: number, formatter: Formatter): string {
  const [date, time] = [formatter.getDate(instant), formatter.formatTime(instant)];
  if (date === formatter.getDate(now)) return getText('privacy.monitoring.todayAt', { time });
  return getText('privacy.monitoring.dayAt', {
    day: formatDate(date, instant - now < 6 * DAY_MS ? 'weekday' : 'short'),
    time,
  });
}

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
      return getText('privacy.monitoring.onUntil', { time: formatUpcomingTime(registeredUntil, now, formatter) });
    }
    if (!canRegister) return getText('privacy.monitoring.offNotSetUp');
    if (nextRegistrationAt === undefined) return getText('privacy.monitoring.offNoShift');
    return getText('privacy.monitoring.offUntil', { time: formatUpcomingTime(nextRegistrationAt, now, formatter) });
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
