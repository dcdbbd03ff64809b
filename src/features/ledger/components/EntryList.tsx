import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard } from '@/components/ui';
import type { Entry } from '@/core/models/entry';
import { EntryRow } from './EntryRow';

const PAGE = 20;

interface Props {
  entries: readonly Entry[];
  shownAtFirst?: number;
  onOpen(entryId: string): void;
}

/** Entries outside the ledger's own list, a page at a time. */
export function EntryList({ entries, shownAtFirst = PAGE, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(shownAtFirst);

  return (
    <>
      <ListCard>
        {entries.slice(0, shown).map((entry) => (
          <EntryRow key={entry.id} entry={entry} dated onPress={() => onOpen(entry.id)} />
        ))}
      </ListCard>
      {entries.length > shown && (
        <Button
          kind="quiet"
          compact
          label={t('ledger.links.more')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
