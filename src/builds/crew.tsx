import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ReactNode } from 'react';
import { CrewProviders } from '@/features/reader/components/CrewProviders';
import { createCrewServices } from '@/infrastructure/crewServices';

const services = createCrewServices();

export function Root(): ReactNode {
  return (
    <CrewProviders services={services}>
      <ExpoRoot context={ctx} />
    </CrewProviders>
  );
}
