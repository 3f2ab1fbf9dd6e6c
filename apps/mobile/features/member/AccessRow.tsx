import type { Member } from '@arrivo/api-client';
import { useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import { showSnackbar } from '@/components/ui/snackbar';
import { SubmitSheet } from '@/components/ui/SubmitSheet';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';

import { ACCESS_ERROR_TEXTS, ACCESS_LEVELS, getAccessLevel, toAccess } from './access';
import { useUpdateMember } from './queries';

function AccessSheet({ member, onDismiss }: { member: Member; onDismiss: () => void }) {
  const [selectedLevel, setSelectedLevel] = useState(getAccessLevel(member));
  const updateMember = useUpdateMember(member.id);
  const isSelfDemotion = useMe().member.id === member.id && selectedLevel !== 'admin';

  async function saveAccess() {
    await updateMember.mutateAsync(toAccess(selectedLevel));
    onDismiss();
    showSnackbar(getText('members.access.saved'));
  }

  return (
    <SubmitSheet
      title={getText('members.access.title')}
      errorTexts={ACCESS_ERROR_TEXTS}
      onSubmit={saveAccess}
      onDismiss={onDismiss}
    >
      <ListCard>
        {ACCESS_LEVELS.map((level) => (
          <OptionRow
            key={level}
            role="radio"
            label={getText(`members.access.${level}.label`)}
            description={getText(`members.access.${level}.description`)}
            isSelected={level === selectedLevel}
            onPress={() => setSelectedLevel(level)}
          />
        ))}
      </ListCard>
      {isSelfDemotion && <Notice tone="warning" message={getText('members.access.selfDemotion')} />}
    </SubmitSheet>
  );
}

export function AccessRow({ member }: { member: Member }) {
  const [isEditing, setIsEditing] = useState(false);
  const { isAdmin } = useMe().member;
  const label = getText(`members.access.${getAccessLevel(member)}.label`);

  return (
    <>
      <Row
        title={getText('members.access.title')}
        subtitle={isAdmin ? label : `${label} · ${getText('members.access.adminOnly')}`}
        leading={<IconTile name="key-outline" />}
        onPress={isAdmin ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <AccessSheet member={member} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}
