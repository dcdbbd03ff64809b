import type { ReactNode } from 'react';
import { PurseTab } from '@/components/purse';
import { PersonStatement } from '@/features/statement/components/PersonStatement';
import { useOpenPurse } from '@/store/openPurse';
import { useOwnPersonId } from '@/store/reader/readerContext';

export function YouScreen(): ReactNode {
  const { purse } = useOpenPurse().snapshot;
  const personId = useOwnPersonId();
  return (
    <PurseTab title={purse.name}>{personId && <PersonStatement personId={personId} />}</PurseTab>
  );
}
