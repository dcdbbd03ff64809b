import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useKeeperServices, usePurseStore } from '@/store/keeperContext';
import { createSharing } from '@/store/sharing/createSharing';
import { SharingContext } from '@/store/sharing/sharingContext';

/** Keeps every shared purse's copy up to date, whichever screen is open. */
export function SharingProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useKeeperServices();
  const purses = usePurseStore();
  const queries = useQueryClient();
  const [sharing] = useState(() => createSharing(services, purses, queries));

  useEffect(() => sharing.start(), [sharing]);
  useEffect(() => {
    // Timers stop in the background, so what is waiting goes out on leaving and on coming back.
    const subscription = AppState.addEventListener('change', sharing.wake);
    return () => subscription.remove();
  }, [sharing]);

  return <SharingContext value={sharing}>{children}</SharingContext>;
}
