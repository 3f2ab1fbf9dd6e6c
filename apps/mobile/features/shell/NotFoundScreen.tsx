import { router } from 'expo-router';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useSessionState } from '@/features/session/context';
import { getText } from '@/lib/i18n';

export function NotFoundScreen() {
  const homePath = useSessionState().status === 'signedIn' ? '/' : '/sign-in';
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="compass-outline"
        title={getText('ui.notFound.title')}
        message={getText('ui.notFound.message')}
        action={{ label: getText('ui.notFound.action'), onPress: () => router.replace(homePath) }}
      />
    </View>
  );
}
