import type { Member } from '@arrivo/api-client';
import { useState } from 'react';

import { showSnackbar } from '@/components/ui/snackbar';
import { SubmitSheet } from '@/components/ui/SubmitSheet';
import { TextField } from '@/components/ui/TextField';
import { getText } from '@/lib/i18n';

import { useUpdateMember } from './queries';

export function RenameSheet({ member, onDismiss }: { member: Member; onDismiss: () => void }) {
  const [displayName, setDisplayName] = useState(member.displayName);
  const updateMember = useUpdateMember(member.id);
  const isBlank = displayName.trim() === '';

  async function saveName() {
    await updateMember.mutateAsync({ displayName });
    onDismiss();
    showSnackbar(getText('members.rename.saved'));
  }

  return (
    <SubmitSheet title={getText('members.rename.title')} isDisabled={isBlank} onSubmit={saveName} onDismiss={onDismiss}>
      <TextField
        label={getText('members.invite.name')}
        value={displayName}
        onChange={setDisplayName}
        error={isBlank ? getText('members.errors.nameRequired') : undefined}
        maxLength={100}
        autoCapitalize="words"
        autoFocus
      />
    </SubmitSheet>
  );
}
