import { Stack } from 'expo-router';

import { useStackOptions } from './useStackOptions';

export function SignInLayout() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="index" />
    </Stack>
  );
}
