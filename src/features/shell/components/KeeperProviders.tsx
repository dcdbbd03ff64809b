import { useEffect, useState, type ReactNode } from 'react';
import type { KeeperServices } from '@/core/interfaces/services';
import { SharingProvider } from '@/features/sharing/components/SharingProvider';
import { KeeperContext, PurseStoreContext } from '@/store/keeperContext';
import { createPurseStore } from '@/store/purseStore';
import { DeviceProviders } from './DeviceProviders';
import { QueryProvider } from './QueryProvider';

interface Props {
  services: KeeperServices;
  children: ReactNode;
}

export function KeeperProviders({ services, children }: Props): ReactNode {
  const [purses] = useState(() => createPurseStore(services));
  useEffect(() => void purses.getState().loadListings(), [purses]);

  return (
    <DeviceProviders services={services}>
      <KeeperContext value={services}>
        <PurseStoreContext value={purses}>
          <QueryProvider>
            <SharingProvider>{children}</SharingProvider>
          </QueryProvider>
        </PurseStoreContext>
      </KeeperContext>
    </DeviceProviders>
  );
}
