import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ReactNode } from 'react';
import { KeeperProviders } from '@/features/shell/components/KeeperProviders';
import { createKeeperServices } from '@/infrastructure/keeperServices';

const services = createKeeperServices();

export function Root(): ReactNode {
  return (
    <KeeperProviders services={services}>
      <ExpoRoot context={ctx} />
    </KeeperProviders>
  );
}
