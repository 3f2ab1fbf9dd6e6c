import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { useClockService } from '@/features/clock/hooks';
import { runClockAction } from '@/features/clock/runClockAction';
import type { ShiftStatus } from '@/features/clock/selectors';
import { getText } from '@/lib/i18n';

/** A punch replaces the button under the finger, so the second tap of a double tap would be another punch. */
export const DOUBLE_TAP_GUARD_MS = 500;

export function ClockButtons({ status }: { status: ShiftStatus }) {
  const clock = useClockService();
  const [isGuarded, setIsGuarded] = useState(false);

  useEffect(() => {
    if (!isGuarded) return;
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isGuarded]);

  function createPunchHandler(action: () => Promise<void>) {
    return () => {
      setIsGuarded(true);
      void runClockAction(action);
    };
  }

  return (
    <View style={{ pointerEvents: isGuarded ? 'none' : 'auto' }}>
      <EqualColumns>
        {status === 'off' && (
          <Button
            label={getText('today.actions.clockIn')}
            icon="log-in-outline"
            onPress={createPunchHandler(clock.clockIn)}
          />
        )}
        {status === 'onShift' && (
          <Button
            label={getText('today.actions.startBreak')}
            icon="cafe-outline"
            variant="secondary"
            onPress={createPunchHandler(clock.startBreak)}
          />
        )}
        {status === 'onBreak' && (
          <Button label={getText('today.actions.endBreak')} icon="play" onPress={createPunchHandler(clock.endBreak)} />
        )}
        {status !== 'off' && (
          <Button
            label={getText('today.actions.clockOut')}
            icon="log-out-outline"
            variant={status === 'onShift' ? 'primary' : 'secondary'}
            onPress={createPunchHandler(clock.clockOut)}
          />
        )}
      </EqualColumns>
    </View>
  );
}
