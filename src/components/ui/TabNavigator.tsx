import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useIsWide } from '@/theme';
import { TabBar, type TabFace } from './TabBar';

export function TabNavigator({ tabs }: { tabs: readonly TabFace[] }): ReactNode {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={({ state, navigation }) => <TabBar {...{ tabs, state, navigation }} />}
    />
  );
}
