import type { Site, SitePresence } from '@arrivo/api-client';
import { useWindowDimensions, View } from 'react-native';

import { Card, ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

import { MemberCountBadge } from './MemberCountBadge';

/** The map's share of the window's height. The rest stays free for scrolling the screen. */
const MAP_HEIGHT_RATIO = 0.4;

/** The sites with the number of members clocked in at each. It shows no member's position. */
export function OnSiteMap({ sites, onSelectSite }: { sites: SitePresence[]; onSelectSite: (site: Site) => void }) {
  const { MapView } = useAdapters();
  const colors = useColors();
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  if (!MapView) return null;

  const markers = sites.map(({ site, members }) => ({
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
      <ListCard>
        {sites.map(({ site, members }) => (
          <Row
            key={site.id}
            title={site.name}
            subtitle={site.addressText}
            trailing={<MemberCountBadge count={members.length} />}
            onPress={members.length > 0 ? () => onSelectSite(site) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
