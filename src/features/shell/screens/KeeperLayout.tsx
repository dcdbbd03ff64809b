import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { DiscardQuestionHost } from '@/components/form';
import { keeperPaths } from '@/navigation/paths';
import { usePreferences } from '@/store/deviceContext';
import { usePurses } from '@/store/keeperContext';
import { AppFrame } from '../components/AppFrame';

/** Once per launch, unless a link has opened something else. */
function ReopenLastPurse(): null {
  const pathname = usePathname();
  const [launchedAt] = useState(pathname);
  const lastPurseId = usePreferences((state) => state.lastPurseId);
  const remember = usePreferences((state) => state.update);
  const listings = usePurses((state) => state.listings);
  const listed = listings !== null;

  const reopen = useEffectEvent(() => {
    const last = listings?.ok && listings.value.find(({ id }) => id === lastPurseId);
    if (!last || launchedAt !== '/' || pathname !== '/') return;
    // Forgotten until it has opened, so that a purse which ends the app does so only once.
    remember({ lastPurseId: null });
    router.push(keeperPaths(last.id).home);
  });
  useEffect(() => {
    if (listed) reopen();
  }, [listed]);
  return null;
}

export function KeeperLayout(): ReactNode {
  return (
    <DiscardQuestionHost>
      <AppFrame>
        <ReopenLastPurse />
      </AppFrame>
    </DiscardQuestionHost>
  );
}
