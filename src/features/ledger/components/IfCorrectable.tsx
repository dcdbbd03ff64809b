import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { findEntryOf, strikesOf } from '@/core/logic/ledger';
import type { EntryKind } from '@/core/models/entry';
import { DeadEnd } from './DeadEnd';
import { useOpenPurse } from '@/store/openPurse';

interface Props {
  kind: EntryKind;
  children: ReactNode;
}

/** Shows a form, unless `?corrects=` names an entry that is missing or struck. */
export function IfCorrectable({ kind, children }: Props): ReactNode {
  const { corrects } = useLocalSearchParams<{ corrects?: string }>();
  // As the form opened, because saving it strikes the entry.
  const [snapshot] = useState(useOpenPurse().snapshot);
  if (corrects === undefined) return children;
  if (!findEntryOf(snapshot, kind, corrects)) return <DeadEnd cause="missing" />;
  return strikesOf(snapshot).has(corrects) ? <DeadEnd cause="struck" /> : children;
}
