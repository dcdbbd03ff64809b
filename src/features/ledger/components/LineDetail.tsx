import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '@/components/ui';
import { linksOf, type Relation } from '@/core/logic/entryLinks';
import { isEntry, type LedgerLine } from '@/core/logic/journal';
import { strikesOf } from '@/core/logic/ledger';
import type { Entry, Expense } from '@/core/models/entry';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { EntryCard } from './EntryCard';
import { EntryList } from './EntryList';
import { EntryReceipt } from './EntryReceipt';
import { NoteDetail } from './NoteDetail';
import { RoundDues } from './RoundDues';
import { WhoBearsIt } from './WhoBearsIt';

/** What an unstruck entry offers. It is handed in, so that the crew's build holds none of it. */
export interface Editing {
  Actions: ComponentType<{ entry: Entry }>;
  AttachReceipt: ComponentType<{ expense: Expense }>;
}

interface Props<Line> {
  editing: Editing | undefined;
  line: Line;
  onOpen(entryId: string): void;
}

function EntryDetail({ line: entry, onOpen, editing }: Props<Entry>): ReactNode {
  const { t } = useTranslation();
  const { instant } = useFormats();
  const { snapshot } = useOpenPurse();
  const stands = !strikesOf(snapshot).has(entry.id);
  const links = useMemo(() => linksOf(snapshot, entry), [snapshot, entry]);
  const linked = (relation: Relation): ReactNode =>
    links[relation].length > 0 && (
      <Section title={t(`ledger.links.${relation}`)} testID={`linked-${relation}`}>
        <EntryList entries={links[relation]} onOpen={onOpen} />
      </Section>
    );

  return (
    <>
      <EntryCard entry={entry} />
      {stands && editing && <editing.Actions entry={entry} />}
      {linked('replacedBy')}
      {entry.kind === 'expense' && (
        <EntryReceipt expense={entry} Attach={stands ? editing?.AttachReceipt : undefined} />
      )}
      {linked('parent')}
      {entry.kind === 'round' && <RoundDues roundId={entry.id} />}
      {linked('children')}
      {linked('replaces')}
      {stands && entry.kind === 'expense' && <WhoBearsIt expense={entry} />}
      {entry.recordedAt && (
        <Text variant="small" tone="muted" align="center">
          {t('ledger.detail.recorded', { time: instant(entry.recordedAt) })}
        </Text>
      )}
    </>
  );
}

export function LineDetail({ line, ...rest }: Props<LedgerLine>): ReactNode {
  return isEntry(line) ? <EntryDetail line={line} {...rest} /> : <NoteDetail note={line} />;
}
