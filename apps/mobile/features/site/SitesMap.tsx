import type { Site } from '@arrivo/api-client';
import { View } from 'react-native';

import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

/** A map with more pins than this is unreadable and slow. */
export const MAX_MAPPED_SITE_COUNT = 50;

/** A static map of sites with their geofences. Renders nothing in a build without a map. */
export function SitesMap({ sites }: { sites: Site[] }) {
  const { MapView } = useAdapters();
  const color = useColors().accent;
  if (!MapView) return null;

  return (
    <View className="h-44">
      <MapView
        label={getText('sites.mapLabel', { count: sites.length })}
        circles={sites.map(({ id, lat, lng, radiusM }) => ({ id, center: { lat, lng }, radiusM, color }))}
        pins={sites.map(({ id, lat, lng, name }) => ({ id, point: { lat, lng }, color, title: name }))}
      />
    </View>
  );
}
