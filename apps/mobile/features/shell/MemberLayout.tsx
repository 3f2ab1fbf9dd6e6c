import { Stack } from 'expo-router';

import { useClockLoadStatus, useClockPreferences } from '@/features/clock/hooks';
import { useLiveUpdates } from '@/features/live/useLiveUpdates';
import { usePushRegistration } from '@/features/notification/usePushRegistration';
import { useIsManager, useSessionState } from '@/features/session/context';
import { MeProvider } from '@/features/session/MeProvider';

import { useNotificationNavigation } from './useNotificationNavigation';
import { useStackOptions } from './useStackOptions';

function MemberStack() {
  const isManager = useIsManager();
  const { hasShownPermissionPrompts } = useClockPreferences();
  const isFirstRun = useClockLoadStatus() === 'ready' && !hasShownPermissionPrompts;
  useLiveUpdates();
  useNotificationNavigation();
  usePushRegistration();

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={!isFirstRun}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={isFirstRun}>
        <Stack.Screen name="permissions" />
      </Stack.Protected>
      <Stack.Protected guard={isManager}>
        <Stack.Screen name="(manager)" />
      </Stack.Protected>
    </Stack>
  );
}

/** Everything behind sign-in. */
export function MemberLayout() {
  const session = useSessionState();
  if (session.status !== 'signedIn') return null;
  return (
    <MeProvider me={session.me}>
      <MemberStack />
    </MeProvider>
  );
}
