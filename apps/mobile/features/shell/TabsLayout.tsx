import { Tabs } from 'expo-router/js-tabs';

import { useIsManager } from '@/features/session/context';

import { TabBar } from './TabBar';

export function TabsLayout() {
  const isManager = useIsManager();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="hours" />
      <Tabs.Screen name="requests" />
      <Tabs.Protected guard={isManager}>
        <Tabs.Screen name="onsite" />
        <Tabs.Screen name="approvals" />
        <Tabs.Screen name="team" />
      </Tabs.Protected>
      <Tabs.Screen name="me" />
    </Tabs>
  );
}
