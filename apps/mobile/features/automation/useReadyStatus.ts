import type { IconName } from '@/components/ui/Icon';
import { useMonitoring } from '@/features/clock/hooks';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { useNow } from '@/lib/time/useNow';

/** Describes automatic clocking for a member who meets every required condition. */
export function useReadyStatus(isClockedIn: boolean): { icon: IconName; title: string; subtitle: string } {
  const now = useNow();
  const formatter = useFormatter();
  const { isRegistered, regionCount: count, registeredUntil, nextRegistrationAt } = useMonitoring(now);

  if (isRegistered && isClockedIn) {
    return {
      icon: 'radio-outline',
      title: getText('automation.status.clockOutReady'),
      subtitle: getText('automation.status.whenYouLeave'),
    };
  }
  if (isRegistered && registeredUntil !== undefined) {
    const isToday = formatter.getDate(registeredUntil) === formatter.getDate(now);
    const time = isToday ? formatter.formatTime(registeredUntil) : formatter.formatUpcomingTime(registeredUntil, now);
    return {
      icon: 'radio-outline',
      title: getText('automation.status.clockInReady'),
      subtitle: getText('automation.status.watching', { count, time }),
    };
  }
  const subtitle =
    nextRegistrationAt === undefined
      ? getText('automation.status.manualWorks')
      : getText('automation.status.backOn', { time: formatter.formatUpcomingTime(nextRegistrationAt, now) });
  return { icon: 'shield-checkmark', title: getText('automation.status.locationOff'), subtitle };
}
