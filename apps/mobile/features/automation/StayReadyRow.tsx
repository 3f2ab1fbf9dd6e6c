import { IconTile } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useClockPreferences, useClockService } from '@/features/clock/hooks';
import { runClockAction } from '@/features/clock/runClockAction';
import { getText } from '@/lib/i18n';

export function StayReadyRow() {
  const clock = useClockService();
  return (
    <SwitchRow
      title={getText('automation.stayReady.title')}
      subtitle={getText('automation.stayReady.subtitle')}
      leading={<IconTile name="moon-outline" />}
      value={useClockPreferences().keepRegionsRegistered}
      onChange={(isOn) => void runClockAction(() => clock.setKeepRegionsRegistered(isOn))}
    />
  );
}
