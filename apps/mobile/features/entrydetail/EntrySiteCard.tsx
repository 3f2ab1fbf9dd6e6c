import type { EntrySite, TimeEntry } from '@arrivo/api-client';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { getSourceBadge } from '@/features/entry/entryBadges';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

function describePosition({ clockInLat, clockInAccuracyM }: TimeEntry): string {
  if (clockInLat === undefined) return getText('entry.detail.noPosition');
  if (clockInAccuracyM === undefined) return getText('entry.detail.clockedInHere');
  return getText('entry.detail.clockedInWithAccuracy', { meters: Math.round(clockInAccuracyM) });
}

interface EntrySiteCardProps {
  entry: TimeEntry;
  site: EntrySite | undefined;
  /** False for the phone's own copy, which may omit a position that the server stores. */
  isFromServer: boolean;
}

/** The site's area and the clock-in pin, which is the only position that an entry has. */
export function EntrySiteCard({ entry, site, isFromServer }: EntrySiteCardProps) {
  const { MapView } = useAdapters();
  const color = useColors().accent;
  const { clockInLat: lat, clockInLng: lng } = entry;
  const pins = lat !== undefined && lng !== undefined ? [{ id: 'clockIn', point: { lat, lng }, color }] : [];
  const circles = site ? [{ id: 'site', center: site, radiusM: site.radiusM, color }] : [];

  return (
    <Card isFlush>
      {MapView && pins.length + circles.length > 0 && (
        <View className="h-36">
          <MapView label={getText('entry.detail.mapLabel')} circles={circles} pins={pins} />
        </View>
      )}
      <Row
        title={entry.siteName ?? getText('entry.noSite')}
        subtitle={isFromServer || pins.length > 0 ? describePosition(entry) : undefined}
        trailing={<Badge {...getSourceBadge(entry.source)} />}
      />
    </Card>
  );
}
