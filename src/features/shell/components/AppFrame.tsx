import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { ToastHost } from '@/components/ui';
import { FONTS, usePalette, useScheme } from '@/theme';
import { useDoubleTapGuard } from '../doubleTaps';
import { ScreenStack } from './ScreenStack';

// Off by default in browsers, where a hidden tab's controls could then take the keyboard's focus.
if (Platform.OS === 'web') enableScreens();

/** The root of both builds' routes. */
export function AppFrame({ children }: { children?: ReactNode }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const scheme = useScheme();
  const { page } = usePalette();
  useDoubleTapGuard();
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  if (!fontsLoaded && !fontError) return null;
  return (
    <ToastHost>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ScreenStack />
      {children}
    </ToastHost>
  );
}
