import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { DeviceServices } from '@/core/interfaces/services';
import { WithPreferences } from '@/features/settings/components/WithPreferences';
import { DeviceContext, PreferencesContext } from '@/store/deviceContext';
import { createPreferencesStore } from '@/store/preferencesStore';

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
  useEffect(() => onlineManager.setEventListener(services.watchConnection), [services]);

  return (
    <DeviceContext value={services}>
      <PreferencesContext value={preferences}>
        <QueryClientProvider client={queries}>
          <WithPreferences>{children}</WithPreferences>
        </QueryClientProvider>
      </PreferencesContext>
    </DeviceContext>
  );
}
