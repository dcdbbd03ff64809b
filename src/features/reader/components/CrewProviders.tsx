import { useEffect, useState, type ReactNode } from 'react';
import type { DeviceServices } from '@/core/interfaces/services';
import { DeviceProviders } from '@/features/shell/components/DeviceProviders';
import { ReaderContext } from '@/store/reader/readerContext';
import { createReaderStore } from '@/store/reader/readerStore';

interface Props {
  services: DeviceServices;
  children: ReactNode;
}

export function CrewProviders({ services, children }: Props): ReactNode {
  const [reader] = useState(() => createReaderStore(services));
  useEffect(() => void reader.getState().load(), [reader]);

  return (
    <DeviceProviders services={services}>
      <ReaderContext value={reader}>{children}</ReaderContext>
    </DeviceProviders>
  );
}
