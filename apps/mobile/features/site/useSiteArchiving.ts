import type { Site } from '@arrivo/api-client';

import { confirmAction } from '@/components/ui/confirmDialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { getText } from '@/lib/i18n';

import { useUpdateSite } from './siteMutations';

export function useSiteArchiving(site: Site) {
  const updateSite = useUpdateSite(site.id);

  async function archiveSite() {
    const isConfirmed = await confirmAction({
      title: getText('sites.archive.title', { name: site.name }),
      message: getText('sites.archive.message'),
      confirmLabel: getText('sites.archive.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateSite.mutateAsync({ status: 'archived' });
    showSnackbar(getText('sites.archive.done'));
  }

  async function restoreSite() {
    await updateSite.mutateAsync({ status: 'active' });
    showSnackbar(getText('sites.restore.done'));
  }

  return { archiveSite, restoreSite };
}
