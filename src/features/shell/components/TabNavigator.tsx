import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useDeferredValue, type ReactNode } from 'react';
import { TabBar, type TabFace } from '@/components/ui';
import { OpenPurseContext, useOpenPurse } from '@/store/openPurse';
import { useIsWide } from '@/theme';

/** A hidden tab takes in a change in the background, so that a save never waits for it. */
function LateWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const purse = useOpenPurse();
  const late = useDeferredValue(purse);
  return <OpenPurseContext value={useIsFocused() ? purse : late}>{children}</OpenPurseContext>;
}

export function TabNavigator({ tabs }: { tabs: readonly TabFace[] }): ReactNode {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <LateWhileHidden>{children}</LateWhileHidden>}
      tabBar={({ state, navigation }) => <TabBar {...{ tabs, state, navigation }} />}
    />
  );
}
