import type { MemberSummary, Site } from '@arrivo/api-client';
import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { showSnackbar } from '@/components/ui/snackbar';
import { MemberPickerSheet } from '@/features/member/MemberPickerSheet';
import { describeMember } from '@/features/member/MemberRow';
import { useUpdateSiteMembers } from '@/features/site/siteMutations';
import { getText } from '@/lib/i18n';

export function AssignedMemberRow({ site, member }: { site: Site; member: MemberSummary }) {
  const updateSiteMembers = useUpdateSiteMembers(site.id);
  const names = { name: member.displayName, site: site.name };

  async function unassignMember() {
    const isConfirmed = await confirmAction({
      title: getText('sites.members.unassign.title', names),
      message: getText('sites.members.unassign.message'),
      confirmLabel: getText('sites.members.unassign.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateSiteMembers.mutateAsync({ removedMemberIds: [member.id] });
    showSnackbar(getText('sites.members.unassign.done', names));
  }

  return (
    <Row
      title={member.displayName}
      subtitle={describeMember(member)}
      leading={<Avatar name={member.displayName} />}
      trailing={
        // The key resets the button's running state when the list recycles this row.
        <IconButton
          key={member.id}
          icon="remove-circle-outline"
          label={getText('sites.members.unassign.button', names)}
          onPress={unassignMember}
        />
      }
    />
  );
}

export function AssignMembersButton({ site }: { site: Site }) {
  const [isPicking, setIsPicking] = useState(false);
  const updateSiteMembers = useUpdateSiteMembers(site.id);

  async function assignMembers(addedMemberIds: string[]) {
    await updateSiteMembers.mutateAsync({ addedMemberIds });
    setIsPicking(false);
    showSnackbar(getText('sites.members.assign.done', { count: addedMemberIds.length }));
  }

  return (
    <>
      <Button
        icon="person-add-outline"
        label={getText('sites.members.assign.title')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <MemberPickerSheet
          title={getText('sites.members.assign.title')}
          submitTextKey="sites.members.assign.submit"
          excludeSiteId={site.id}
          onSubmit={assignMembers}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
