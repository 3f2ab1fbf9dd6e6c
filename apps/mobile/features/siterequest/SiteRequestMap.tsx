import type { SiteRequest } from '@arrivo/api-client';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { OverlapNotice } from '@/features/site/OverlapNotice';
import { formatCoordinates } from '@/features/site/siteSchema';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

/** The requested circle, beside the existing sites that it overlaps. */
export function SiteRequestMap({ request }: { request: SiteRequest }) {
  const { MapView } = useAdapters();
  const colors = useColors();
  const { id, name, radiusM, overlappingSites = [] } = request;

  return (
    <>
      {MapView && (
        <View className="h-40 overflow-hidden rounded-button">
          <MapView
            label={getText('requests.mapLabel', { name })}
            circles={[
              ...overlappingSites.map((site) => ({
                id: site.id,
                center: site,
                radiusM: site.radiusM,
                color: colors.secondary,
              })),
              { id, center: request, radiusM, color: colors.accent },
            ]}
            pins={[{ id, point: request, color: colors.accent }]}
          />
        </View>
      )}
      <View>
        {request.addressText ? <Text weight="medium">{request.addressText}</Text> : null}
        <Text variant="secondary" selectable>
          {formatCoordinates(request)}
        </Text>
      </View>
      <OverlapNotice sites={overlappingSites} />
    </>
  );
}
