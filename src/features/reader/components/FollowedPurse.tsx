import { useMemo, type ReactNode } from 'react';
import { PurseChromeContext, type PurseChrome } from '@/components/purse';
import { OpenPurseContext, type OpenPurse } from '@/store/openPurse';
import type { Copy } from '@/store/reader/copies';
import { useReader } from '@/store/reader/readerContext';
import { crewPaths } from '../crewPaths';
import { useRefresh } from '../hooks/useRefresh';
import { CopyStatus, RefreshButton } from './CopyStatus';
import { CrewMenu } from './CrewMenu';
import { PullToRefresh } from './PullToRefresh';

/** Opens the last good copy for the screens that the two builds share. */
export function FollowedPurse({ copy, children }: { copy: Copy; children: ReactNode }): ReactNode {
  const { snapshot, keys, blob } = copy;
  const loadPhoto = useReader((state) => state.loadReceipt);
  const refresh = useRefresh(keys.lookupId);

  const purse = useMemo<OpenPurse>(
    () => ({ viewer: 'crew', snapshot, paths: crewPaths, loadPhoto }),
    [snapshot, loadPhoto],
  );
  const chrome: PurseChrome = {
    actions: (
      <>
        <RefreshButton refresh={refresh} />
        <CrewMenu />
      </>
    ),
    notice: <CopyStatus updatedAt={blob.updatedAt} problem={refresh.problem} />,
    refreshControl: <PullToRefresh refreshing={refresh.busy} onRefresh={refresh.now} />,
  };

  return (
    <OpenPurseContext value={purse}>
      <PurseChromeContext value={chrome}>{children}</PurseChromeContext>
    </OpenPurseContext>
  );
}
