import type { Site } from '@arrivo/api-client';
import { router } from 'expo-router';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { getText } from '@/lib/i18n';

function selectBadge({ status, memberCount = 0 }: Site): BadgeProps {
  if (status === 'archived') return { label: getText('sites.archived') };
  if (memberCount === 0) return { label: getText('sites.list.nobody'), tone: 'warning', icon: 'people' };
  return { label: getText('sites.list.memberCount', { count: memberCount }), tone: 'info', icon: 'people' };
}

export function SiteRow({ site }: { site: Site }) {
  const isActive = site.status === 'active';
  return (
    <Row
      title={site.name}
      subtitle={site.addressText || getText('sites.radius', { radiusM: site.radiusM })}
      leading={
        <IconTile name={isActive ? 'location-outline' : 'archive-outline'} tone={isActive ? 'accent' : 'neutral'} />
      }
      trailing={<Badge {...selectBadge(site)} />}
      hasChevron={false}
      onPress={() => router.push(`/sites/${site.id}`)}
    />
  );
}
