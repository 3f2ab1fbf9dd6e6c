import { Stack } from 'expo-router';

import { useLiveUpdates } from '@/features/live/useLiveUpdates';
import { usePushRegistration } from '@/features/notification/usePushRegistration';
import { useIsManager, useSessionState } from '@/features/session/context';
import { MeProvider } from '@/features/session/MeProvider';

import { useStackOptions } from './useStackOptions';

function MemberStack() {
  const isManager = useIsManager();
  useLiveUpdates();
  usePushRegistration();

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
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
