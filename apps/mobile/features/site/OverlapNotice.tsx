import type { Site } from '@arrivo/api-client';

import { Notice } from '@/components/ui/Notice';
import { getText } from '@/lib/i18n';

/** Warns that a circle intersects `sites`. It renders nothing for an empty list. */
export function OverlapNotice({ sites }: { sites: Site[] }) {
  if (sites.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={getText('siteForm.overlap.title', { names: sites.map((site) => site.name).join(', ') })}
      message={getText('siteForm.overlap.message')}
    />
  );
}
