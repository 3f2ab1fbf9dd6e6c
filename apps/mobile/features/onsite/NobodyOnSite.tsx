import type { OnSite } from '@arrivo/api-client';
import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { getText } from '@/lib/i18n';

/** Says what to do next when nobody is clocked in. */
export function NobodyOnSite({ report }: { report: OnSite }) {
  const hasSites = report.sites.length > 0;
  const addSite = {
    label: getText('onsite.empty.addSite'),
    icon: 'add',
    onPress: () => router.push('/sites/new'),
  } as const;
  return (
    <EmptyState
      icon="people-outline"
      title={getText('onsite.empty.title')}
      message={getText(hasSites ? 'onsite.empty.message' : 'onsite.empty.noSitesMessage')}
      action={hasSites ? undefined : addSite}
    />
  );
}
