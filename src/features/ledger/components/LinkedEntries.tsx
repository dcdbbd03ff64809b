import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, Section } from '@/components/ui';
import type { Relation } from '@/core/logic/entryLinks';
import type { Entry } from '@/core/models/entry';
import { EntryRow } from './EntryRow';

const PAGE = 20;

interface Props {
  relation: Relation;
  entries: readonly Entry[];
  onOpen(entryId: string): void;
}

export function LinkedEntries({ relation, entries, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  if (entries.length === 0) return null;
  return (
    <Section title={t(`ledger.links.${relation}`)} testID={`linked-${relation}`}>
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
    </Section>
  );
}
