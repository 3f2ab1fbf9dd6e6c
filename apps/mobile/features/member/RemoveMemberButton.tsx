import type { Member } from '@arrivo/api-client';

import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmDialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/features/session/context';
import { getErrorMessage, isApiError } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

import { ACCESS_ERROR_TEXTS } from './access';
import { describeLastSync } from './ProfileCard';
import { useMemberOverview, useRemoveMember, useRevokeInvitation } from './queries';

/** Reads the member again, so that the confirmation does not omit a shift that started after the screen loaded. */
function useRemovalMessage(memberId: string): () => Promise<string> {
  const { refetch } = useMemberOverview(memberId);
  const formatter = useFormatter();

  return async () => {
    const { data, error } = await refetch();
    if (error || !data) throw error;
    const openEntry = data.openEntryStart
      ? getText('members.removal.openEntry', { time: formatter.formatDateTime(data.openEntryStart) })
      : getText('members.removal.noOpenEntry');
    const sync = `${describeLastSync(data.member, formatter)}. ${getText('members.removal.unsentPunches')}`;
    return [openEntry, sync, getText('members.removal.effect')].join('\n\n');
  };
}

/** Removes an active member, or revokes an invited member's invitation. */
export function RemoveMemberButton({ member }: { member: Member }) {
  const removeMember = useRemoveMember(member.id);
  const revokeInvitation = useRevokeInvitation(member.id);
  const loadRemovalMessage = useRemovalMessage(member.id);
  const isAllowed = useMe().member.isAdmin || member.role === 'staff';
  const action = member.status === 'invited' ? 'revoke' : 'remove';

  async function confirmAndRemove() {
    try {
      const isConfirmed = await confirmAction({
        title: getText(`members.removal.${action}.title`, { name: member.displayName }),
        message: action === 'revoke' ? getText('members.removal.revoke.message') : await loadRemovalMessage(),
        confirmLabel: getText(`members.removal.${action}.confirm`),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await (action === 'revoke' ? revokeInvitation : removeMember).mutateAsync();
      showSnackbar(getText(`members.removal.${action}.done`));
    } catch (error) {
      if (!isApiError(error)) throw error;
      showSnackbar(getErrorMessage(error, ACCESS_ERROR_TEXTS));
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="person-remove-outline"
        label={getText(`members.removal.${action}.button`)}
        isDisabled={!isAllowed}
        onPress={confirmAndRemove}
      />
      {!isAllowed && (
        <Text variant="secondary" className="text-center">
          {getText('members.removal.adminOnly')}
        </Text>
      )}
    </>
  );
}
