import type { Site } from '@arrivo/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormError } from '@/components/ui/FormFields';
import { showSnackbar } from '@/components/ui/snackbar';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useAdapters } from '@/lib/adapters/context';
import { showSubmitError } from '@/lib/form/showSubmitError';
import { getText } from '@/lib/i18n';

import { SiteFormFields } from './SiteFormFields';
import { SiteMapField } from './SiteMapField';
import { useCreateSite, useUpdateSite } from './siteMutations';
import { SiteQueryView, useSite } from './SiteQueryView';
import { SITE_FIELD_NAMES, useSiteForm } from './siteSchema';

/** Edits `site`, or creates one when it is undefined. */
function SiteEditor({ site }: { site?: Site }) {
  const { device } = useAdapters();
  const [siteId] = useState(() => site?.id ?? device.createUuid());
  const createSite = useCreateSite();
  const updateSite = useUpdateSite(siteId);
  const form = useSiteForm(site);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const saveSite = form.handleSubmit(async (values) => {
    try {
      await (site ? updateSite.mutateAsync(values) : createSite.mutateAsync({ id: siteId, ...values }));
      showSnackbar(getText('sites.form.saved'));
      leaveScreen(site ? undefined : () => router.replace(`/sites/${siteId}`));
    } catch (error) {
      showSubmitError(form, error, {}, SITE_FIELD_NAMES);
    }
  });

  return (
    <DetailScreen
      accent="manager"
      title={getText(site ? 'sites.form.editTitle' : 'sites.form.addTitle')}
      top={<SiteMapField form={form} siteId={siteId} />}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={getText('sites.form.submit')} onPress={saveSite} />
        </>
      }
    >
      <SiteFormFields form={form} siteId={siteId} />
    </DetailScreen>
  );
}

export function NewSiteScreen() {
  return <SiteEditor />;
}

export function EditSiteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const site = useSite(id);
  if (site) return <SiteEditor site={site} />;
  return (
    <DetailScreen accent="manager" title={getText('sites.form.editTitle')}>
      <SiteQueryView siteId={id} />
    </DetailScreen>
  );
}
