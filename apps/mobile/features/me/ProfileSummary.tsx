import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme/useTheme';

/** The member's name, email and role, for the header of the Me tab. */
export function ProfileSummary({ onEditName }: { onEditName: () => void }) {
  const { member, organization } = useMe();
  const isLargeText = useIsLargeText();
  const roleName = getText(`me.roles.${member.isAdmin ? 'admin' : member.role}`);

  return (
    <View className="flex-row items-center gap-3.5">
      {!isLargeText && <Avatar name={member.displayName} size={60} />}
      <View className="flex-1">
        <Text variant="heading">{member.displayName}</Text>
        <Text variant="secondary">{member.email}</Text>
        <Text variant="secondary" weight="semibold">
          {roleName} · {organization.name}
        </Text>
      </View>
      <IconButton icon="pencil" label={getText('me.name.edit')} onPress={onEditName} />
    </View>
  );
}
