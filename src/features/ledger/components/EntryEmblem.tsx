import type { ReactNode } from 'react';
import { CATEGORY_ICONS, KIND_ICONS, PersonAvatar } from '@/components/purse';
import { IconTile } from '@/components/ui';
import { strikesOf } from '@/core/logic/ledger';
import type { Entry } from '@/core/models/entry';
import { useOpenPurse } from '@/store/openPurse';
import { personOf } from '../describeEntry';

export function EntryEmblem({ entry }: { entry: Entry }): ReactNode {
  const { snapshot } = useOpenPurse();
  const icon = entry.kind === 'expense' ? CATEGORY_ICONS[entry.category] : KIND_ICONS[entry.kind];
  if (strikesOf(snapshot).has(entry.id)) return <IconTile name={icon} tone="muted" />;

  const aboutPerson = entry.kind !== 'expense' && entry.kind !== 'moneyBack';
  const person = aboutPerson && personOf(snapshot, entry);
  return person ? <PersonAvatar person={person} /> : <IconTile name={icon} />;
}
