import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Ionicons } from '@/components/ui/Icon';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useSessionService, useSessionState } from '@/features/session/context';

import { useStackOptions } from './useStackOptions';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

/** Reads the stored session. A failed read goes to the error boundary, which offers a retry. */
function useSessionLoading(): void {
  const session = useSessionService();
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => void session.loadSession().catch(setLoadError), [session]);

  if (loadError) throw loadError;
}

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const { status } = useSessionState();
  const stackOptions = useStackOptions();
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);
  useSessionLoading();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider>
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={status === 'signedIn'}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
