import { Stack } from 'expo-router';

import { useStackOptions } from './useStackOptions';

export function ManagerLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
