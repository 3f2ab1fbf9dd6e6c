import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StreetIllustration } from '@/components/ui/StreetIllustration';
import { Text } from '@/components/ui/Text';
import { useClockService } from '@/features/clock/hooks';
import { useMe } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

import { requestLocationAccess } from './requestLocationAccess';
import { StayReadyRow } from './StayReadyRow';

const PRIVACY_POINTS = [
  { name: 'sites', icon: 'business-outline' },
  { name: 'shifts', icon: 'calendar-outline' },
  { name: 'tracking', icon: 'eye-off-outline' },
  { name: 'undo', icon: 'arrow-undo-outline' },
] as const;

function GeofenceIllustration() {
  const { accent } = useColors();
  return (
    <View aria-hidden className="h-36 items-center justify-center overflow-hidden rounded-card">
      <StreetIllustration />
      <View className="absolute h-28 w-28 rounded-full opacity-20" style={{ backgroundColor: accent }} />
      <View
        className="h-28 w-28 items-center justify-center rounded-full border-2 pb-6"
        style={{ borderColor: accent }}
      >
        <Icon name="location" size={36} color="accent" />
      </View>
    </View>
  );
}

/** The disclosure that both stores require before the OS asks for background location. It shows once, after sign-in. */
export function PermissionsScreen() {
  const { location, notifications, crashReporter } = useAdapters();
  const clock = useClockService();
  const { undoWindowMin } = useMe().organization;
  const insets = useSafeAreaInsets();

  // A prompt that fails must not keep the member from Today, which offers it again.
  async function requestPermissions() {
    await requestLocationAccess(location).catch(crashReporter.recordError);
    await notifications.requestPermission().catch(crashReporter.recordError);
    await clock.refreshPermissions();
    await clock.markPermissionPromptsShown();
  }

  const footer = (
    <>
      <Button label={getText('permissions.continue')} onPress={requestPermissions} />
      <Button
        label={getText('permissions.skip')}
        variant="quiet"
        isCompact
        onPress={clock.markPermissionPromptsShown}
      />
    </>
  );

  return (
    <ScreenFrame footer={footer} statusBarStyle="auto" bottomInset={insets.bottom}>
      <View style={{ height: insets.top }} />
      <ScreenBody top={null} bottomInset={0}>
        <GeofenceIllustration />
        <View className="gap-1 px-1">
          <Text role="heading" variant="title">
            {getText('permissions.title')}
          </Text>
          <Text color="secondary">{getText('permissions.disclosure')}</Text>
        </View>
        <ListCard>
          {PRIVACY_POINTS.map(({ name, icon }) => (
            <Row
              key={name}
              title={getText(`permissions.points.${name}.title`)}
              subtitle={getText(`permissions.points.${name}.subtitle`, { minutes: undoWindowMin })}
              leading={<IconTile name={icon} />}
            />
          ))}
        </ListCard>
        <ListCard>
          <StayReadyRow />
        </ListCard>
      </ScreenBody>
    </ScreenFrame>
  );
}
