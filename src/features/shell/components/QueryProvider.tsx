import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '@/store/deviceContext';

// Most work is local, and must not wait for a connection. Calls to the relay say otherwise.
const LOCAL = { networkMode: 'always' } as const;

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { watchConnection } = useDevice();
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: LOCAL, mutations: LOCAL } }),
  );
  useEffect(() => onlineManager.setEventListener(watchConnection), [watchConnection]);
  return <QueryClientProvider client={queries}>{children}</QueryClientProvider>;
}
