import type { Resource, SiteInput, SiteMembersUpdate, SiteUpdate } from '@arrivo/api-client';

import { useApiMutation } from '@/lib/api/useApiMutation';

const SITE_RESOURCES: Resource[] = ['sites', 'members', 'me', 'shiftState', 'schedule', 'onsite'];

export function useCreateSite() {
  return useApiMutation(SITE_RESOURCES, (api, body: SiteInput) => api.post('/sites', { body }));
}

export function useUpdateSite(siteId: string) {
  return useApiMutation(SITE_RESOURCES, (api, body: SiteUpdate) =>
    api.patch('/sites/{id}', { path: { id: siteId }, body }),
  );
}

export function useUpdateSiteMembers(siteId: string) {
  return useApiMutation(SITE_RESOURCES, (api, update: Partial<SiteMembersUpdate>) =>
    api.patch('/sites/{id}/members', {
      path: { id: siteId },
      body: { addedMemberIds: [], removedMemberIds: [], ...update },
    }),
  );
}
