import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';

import { ColorVariables } from '@/components/ui/ColorVariables';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';

/** The root error boundary. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useAdapters();

  useEffect(() => {
    crashReporter.recordError(error);
    hideSplashScreen();
  }, [crashReporter, error]);

  return (
    <ColorVariables>
      <View className="flex-1 justify-center bg-background">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={getText('ui.crash.title')}
          message={getText('ui.crash.message')}
          action={{ label: getText('ui.actions.retry'), icon: 'refresh', onPress: retry }}
        />
      </View>
    </ColorVariables>
  );
}
