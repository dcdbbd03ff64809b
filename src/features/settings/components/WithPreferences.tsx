import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { useDevice, usePreferences } from '@/store/deviceContext';
import { SchemeContext } from '@/theme';
import { applyTheme, useSystemIsDark } from '../systemTheme';

/** Shows its children in the chosen language and theme. */
export function WithPreferences({ children }: { children: ReactNode }): ReactNode {
  const { locales } = useDevice();
  // Deferred, the first screen is built in slices, between which storage and fonts get started.
  const loaded = useDeferredValue(usePreferences((state) => state.loaded));
  const language = usePreferences((state) => state.language);
  const theme = usePreferences((state) => state.theme);
  const deviceScheme = useSystemIsDark() ? 'dark' : 'light';
  useEffect(() => applyTheme(theme), [theme]);

  if (!loaded) return null;
  return (
    <SchemeContext value={theme === 'system' ? deviceScheme : theme}>
      <LocaleProvider chosen={language} deviceLocales={locales}>
        {children}
      </LocaleProvider>
    </SchemeContext>
  );
}
