import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';

/** The header buttons of the Members and Sites sections. */
export function TeamActions({ importKind }: { importKind: 'members' | 'sites' }) {
  const { isAdmin } = useMe().member;
  return (
    <>
      <IconButton
        icon="cloud-upload-outline"
        label={getText(`${importKind}.list.import`)}
        onPress={() => router.push(`/import?kind=${importKind}`)}
      />
      {isAdmin && (
        <IconButton
          icon="settings-outline"
          label={getText('settings.title')}
          onPress={() => router.push('/settings')}
        />
      )}
    </>
  );
}
