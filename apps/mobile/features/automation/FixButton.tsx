import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useClockService } from '@/features/clock/hooks';
import { useMe } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';

import type { Condition, ConditionFix } from './conditions';
import { requestLocationAccess } from './requestLocationAccess';

/** The one tap that fixes an unmet condition. */
export function FixButton({ condition }: { condition: Condition }) {
  const { device, location, notifications } = useAdapters();
  const clock = useClockService();
  const { member } = useMe();

  const actions: Record<ConditionFix, () => unknown> = {
    requestLocation: () => requestLocationAccess(location).then(clock.refreshPermissions),
    requestNotifications: () => notifications.requestPermission().then(clock.refreshPermissions),
    openAppSettings: () => device.openAppSettings(),
    openLocationSettings: () => location.openLocationSettings(),
    requestSite: () => router.push('/site-request'),
    viewShifts: () => router.push('/my-shifts'),
    editOwnProfile: () => router.push(`/members/${member.id}`),
  };

  return (
    <Button
      label={getText(`automation.fixes.${condition.fix}`)}
      variant="secondary"
      isCompact
      onPress={actions[condition.fix]}
    />
  );
}
