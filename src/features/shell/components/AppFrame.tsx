import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { ToastHost } from '@/components/ui';
import { usePreferences } from '@/store/deviceContext';
import { FONTS, usePalette, useScheme } from '@/theme';
import { ScreenStack } from './ScreenStack';

// Off by default in browsers, where a hidden tab's controls could then take the keyboard's focus.
enableScreens();

/** The root of both builds' routes. */
export function AppFrame({ children }: { children?: ReactNode }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const preferencesLoaded = usePreferences((state) => state.loaded);
  const scheme = useScheme();
  const { page } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  if (!preferencesLoaded || (!fontsLoaded && !fontError)) return null;
  return (
    <ToastHost>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ScreenStack />
      {children}
    </ToastHost>
  );
}
