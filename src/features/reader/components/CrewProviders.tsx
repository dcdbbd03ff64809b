import { useEffect, useState, type ReactNode } from 'react';
import type { CrewServices } from '@/core/interfaces/services';
import { DeviceProviders } from '@/features/shell/components/DeviceProviders';
import { createEntrance, EntranceContext } from '../entrance';

interface Props {
  services: CrewServices;
  children: ReactNode;
}

export function CrewProviders({ services, children }: Props): ReactNode {
  const [entrance] = useState(() => createEntrance(services));
  useEffect(() => void entrance.getState().load(), [entrance]);

  return (
    <DeviceProviders services={services}>
      <EntranceContext value={entrance}>{children}</EntranceContext>
    </DeviceProviders>
  );
}
