import type { Site } from '@arrivo/api-client';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { getText } from '@/lib/i18n';

import { OverlapNotice } from './OverlapNotice';
import { filterOverlappingSites } from './siteOverlap';
import { SitesMap } from './SitesMap';
import { useSites } from './useSites';

/** A site's map, name and address, followed by a notice when it is archived or overlaps another. */
export function SiteCard({ site }: { site: Site }) {
  const otherSites = (useSites().data ?? []).filter(({ id, status }) => status === 'active' && id !== site.id);
  return (
    <>
      <Card isFlush>
        <SitesMap sites={[site]} />
        <Row
          title={site.name}
          subtitle={site.addressText}
          trailing={<Badge icon="radio-button-on" label={getText('sites.radius', { radiusM: site.radiusM })} />}
        />
      </Card>
      {site.status === 'archived' ? (
        <Notice tone="neutral" icon="archive" message={getText('sites.detail.archivedNotice')} />
      ) : (
        <OverlapNotice sites={filterOverlappingSites(otherSites, site, site.radiusM)} />
      )}
    </>
  );
}
