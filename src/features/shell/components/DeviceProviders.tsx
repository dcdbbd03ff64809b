import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { DeviceServices } from '@/core/interfaces/services';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { DeviceContext, PreferencesContext } from '@/store/deviceContext';
import { createPreferencesStore } from '@/store/preferencesStore';
import { SchemeContext } from '@/theme';

// Most work is local, and must not wait for a connection. Calls to the relay say otherwise.
const LOCAL = { networkMode: 'always' } as const;

interface Props {
  services: DeviceServices;
  children: ReactNode;
}

/** What every screen of both builds relies on. */
export function DeviceProviders({ services, children }: Props): ReactNode {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: LOCAL, mutations: LOCAL } }),
  );
  const [preferences] = useState(() => createPreferencesStore(services.settings));
  const theme = useStore(preferences, (state) => state.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => onlineManager.setEventListener(services.watchConnection), [services]);

  return (
    <DeviceContext value={services}>
      <PreferencesContext value={preferences}>
        <QueryClientProvider client={queries}>
          <SchemeContext value={theme === 'system' ? deviceScheme : theme}>
            <LocaleProvider locale={services.locales[0] ?? 'en'}>{children}</LocaleProvider>
          </SchemeContext>
        </QueryClientProvider>
      </PreferencesContext>
    </DeviceContext>
  );
}
