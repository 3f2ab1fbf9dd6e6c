import type { SiteRequestInput } from '@arrivo/api-client';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormError } from '@/components/ui/FormFields';
import { useRequestSubmit } from '@/features/request/useRequestSubmit';
import { SiteFormFields } from '@/features/site/SiteFormFields';
import { SiteMapField } from '@/features/site/SiteMapField';
import { SITE_FIELD_NAMES, useSiteForm } from '@/features/site/siteSchema';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getText } from '@/lib/i18n';

export function SiteRequestScreen() {
  const form = useSiteForm();
  const creation = useApiMutation(['requests'], (api, body: SiteRequestInput) => api.post('/site-requests', { body }));

  const submitForm = useRequestSubmit(form, { createRequest: creation.mutateAsync, fieldNames: SITE_FIELD_NAMES });

  return (
    <DetailScreen
      title={getText('requests.siteFormTitle')}
      top={<SiteMapField form={form} />}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={getText('requests.send')} icon="paper-plane-outline" onPress={submitForm} />
        </>
      }
    >
      <SiteFormFields form={form} />
    </DetailScreen>
  );
}
