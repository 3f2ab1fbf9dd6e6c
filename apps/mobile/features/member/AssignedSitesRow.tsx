import type { Member } from '@arrivo/api-client';
import { useState } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { showSnackbar } from '@/components/ui/snackbar';
import { SubmitSheet } from '@/components/ui/SubmitSheet';
import { SiteCheckboxes, useSiteSummary } from '@/features/site/SiteCheckboxes';
import { getText } from '@/lib/i18n';

import { useUpdateMember } from './queries';

function AssignedSitesSheet({ member, onDismiss }: { member: Member; onDismiss: () => void }) {
  const [siteIds, setSiteIds] = useState(member.siteIds);
  const updateMember = useUpdateMember(member.id);

  async function saveSites() {
    await updateMember.mutateAsync({ siteIds });
    onDismiss();
    showSnackbar(getText('members.sites.saved'));
  }

  return (
    <SubmitSheet title={getText('members.sites.title')} onSubmit={saveSites} onDismiss={onDismiss}>
      <SiteCheckboxes value={siteIds} onChange={setSiteIds} />
    </SubmitSheet>
  );
}

export function AssignedSitesRow({ member, hasSite }: { member: Member; hasSite: boolean }) {
  const [isEditing, setIsEditing] = useState(false);
  const summary = useSiteSummary(member.siteIds);

  return (
    <>
      <Row
        title={getText('members.sites.title')}
        subtitle={hasSite ? summary : getText('members.sites.none')}
        leading={<IconTile name="location-outline" tone={hasSite ? 'accent' : 'warning'} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AssignedSitesSheet member={member} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}
