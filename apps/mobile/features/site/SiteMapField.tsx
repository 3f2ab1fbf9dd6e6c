import { useFormState } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

import type { SiteFormProps } from './siteSchema';
import { useCurrentPoint } from './useCurrentPoint';
import { useGeofenceDraft } from './useGeofenceDraft';

const SHARE_OF_WINDOW_HEIGHT = 0.34;

/** The map on which the member drops the site's pin. It renders nothing in a build without maps. */
export function SiteMapField({ form, siteId }: SiteFormProps) {
  const { MapView } = useAdapters();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const { center, radiusM, otherSites, overlappingSites, setCenter } = useGeofenceDraft({ form, siteId });
  const moveToCurrentPoint = useCurrentPoint(setCenter);
  const isPinMissing = useFormState({ control: form.control }).errors.coordinates !== undefined;
  if (!MapView) return null;

  // The map frames what it draws, so before the first pin one known site keeps it in the member's area.
  const contextCircles = (center ? overlappingSites : otherSites.slice(0, 1)).map((site) => ({
    id: site.id,
    center: site,
    radiusM: site.radiusM,
    color: colors.secondary,
  }));

  return (
    <View style={{ height: height * SHARE_OF_WINDOW_HEIGHT }}>
      <MapView
        label={getText('siteForm.map.label')}
        circles={center ? [...contextCircles, { id: 'draft', center, radiusM, color: colors.accent }] : contextCircles}
        pins={center ? [{ id: 'draft', point: center, color: colors.accent }] : []}
        isInteractive
        onPress={setCenter}
      />
      <View className="pointer-events-none absolute inset-x-4 top-3 items-center">
        <View className={`rounded-card px-3 py-1.5 ${isPinMissing ? 'bg-dangerFill' : 'bg-card'}`}>
          <Text
            variant="label"
            maxFontSizeMultiplier={1.3}
            color={isPinMissing ? 'danger' : 'text'}
            className="text-center"
          >
            {getText(center ? 'siteForm.map.movePin' : 'siteForm.map.dropPin')}
          </Text>
        </View>
      </View>
      <View className="absolute bottom-3 right-3">
        <IconButton icon="locate" label={getText('siteForm.useMyLocation')} isOutlined onPress={moveToCurrentPoint} />
      </View>
    </View>
  );
}
