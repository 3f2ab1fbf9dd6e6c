import type { SitePresence } from '@arrivo/api-client';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MAX_MAPPED_SITE_COUNT } from '@/features/site/SitesMap';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

/** The map's share of the window's height. The rest stays free for scrolling the screen. */
const MAP_HEIGHT_RATIO = 0.4;

/** The sites with the number of members clocked in at each. It shows no member's position. */
export function OnSiteMap({ sites }: { sites: SitePresence[] }) {
  const { MapView } = useAdapters();
  const colors = useColors();
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  if (!MapView) return null;

  const mappedSites = [...sites].sort((a, b) => b.members.length - a.members.length).slice(0, MAX_MAPPED_SITE_COUNT);
  const markers = mappedSites.map(({ site, members }) => ({
    id: site.id,
    point: { lat: site.lat, lng: site.lng },
    color: members.length > 0 ? colors.accent : colors.secondary,
    badge: String(members.length),
    title: site.name,
    radiusM: site.radiusM,
  }));
  const circles = markers.map(({ id, point, radiusM, color }) => ({ id, center: point, radiusM, color }));

  return (
    <>
      <Card isFlush>
        <View style={{ height }}>
          <MapView label={getText('onsite.mapLabel')} circles={circles} pins={markers} isInteractive />
        </View>
      </Card>
      {sites.length > mappedSites.length && (
        <Text variant="secondary" className="px-1">
          {getText('onsite.mapLimit', { limit: MAX_MAPPED_SITE_COUNT })}
        </Text>
      )}
    </>
  );
}
