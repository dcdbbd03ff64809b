import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { TabBar, type TabFace } from '@/components/ui';
import { DelayedPurseContext, useOpenPurse, type OpenPurse } from '@/store/openPurse';
import { useIsWide } from '@/theme';

// Time for a form to close.
const CATCH_UP_AFTER_MS = 600;

/** A hidden tab is built, and takes in a change, a little later, so that nothing waits for it. */
function LateWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const purse = useOpenPurse();
  const [shown, show] = useState<OpenPurse | null>(null);
  if (useIsFocused() && shown !== purse) show(purse);

  useEffect(() => {
    if (shown === purse) return undefined;
    const timer = setTimeout(() => startTransition(() => show(purse)), CATCH_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [shown, purse]);
  return shown && <DelayedPurseContext value={shown}>{children}</DelayedPurseContext>;
}

export function TabNavigator({ tabs }: { tabs: readonly TabFace[] }): ReactNode {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: false, tabBarPosition }}
      screenLayout={({ children }) => <LateWhileHidden>{children}</LateWhileHidden>}
      tabBar={({ state, navigation }) => <TabBar {...{ tabs, state, navigation }} />}
    />
  );
}
