import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, Section, Sheet, Text, TextField } from '@/components/ui';
import { likelyMatches } from '@/core/exchange/matching';
import { standingExpenses } from '@/core/logic/expenses';
import type { Expense } from '@/core/models/entry';
import type { InboundExpense } from '@/core/models/inbound';
import { ExpenseCard } from '@/features/expenses/components/ExpenseCard';
import { EntryRow } from '@/features/ledger/components/EntryRow';
import { createSearch } from '@/features/ledger/search';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';

const MOST_LIKELY = 5;
const MOST_OTHERS = 30;

interface Props {
  item: InboundExpense;
  /** The chosen line, when both it and the item have a photo and only one can stay. */
  contested: Expense | null;
  onChoose(line: Expense): void;
  onLink(line: Expense, takePhoto: boolean): void;
  onClose(): void;
}

function useCandidates(
  item: InboundExpense,
  query: string,
): Record<'likely' | 'others', readonly Expense[]> {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const formats = useFormats();

  return useMemo(() => {
    const { find } = createSearch(t, formats, snapshot);
    const likely = find(likelyMatches(snapshot, item), query).slice(0, MOST_LIKELY);
    const others = find(standingExpenses(snapshot), query).filter((line) => !likely.includes(line));
    return { likely, others };
  }, [item, query, snapshot, t, formats]);
}

/** Both steps share one sheet, because iOS cannot present a second while the first is closing. */
export function LinkSheet({ item, contested, onChoose, onLink, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { perform } = useOpenPurse();
  const [query, setQuery] = useState('');
  const lines = useCandidates(item, useDeferredValue(query));

  if (contested) {
    const answers = (['keep', 'take'] as const).map((answer) => (
      <Button
        key={answer}
        kind="secondary"
        label={t(`inbound.photos.${answer}`)}
        onPress={() => onLink(contested, answer === 'take')}
      />
    ));
    return (
      <Sheet title={t('inbound.photos.title')} onClose={onClose} footer={answers}>
        <Text>{t('inbound.photos.message')}</Text>
        <ExpenseCard expense={contested} />
      </Sheet>
    );
  }

  const groups = (['likely', 'others'] as const).filter((group) => lines[group].length > 0);
  return (
    <Sheet
      title={t('inbound.link.action')}
      onClose={onClose}
      header={
        <TextField
          label={t('inbound.link.search')}
          icon="search-outline"
          value={query}
          onChangeText={setQuery}
          hint={perform ? undefined : t('common.sample.cannotSave')}
        />
      }
    >
      {groups.map((group) => (
        <Section key={group} title={t(`inbound.link.${group}`)} testID={`${group}-lines`}>
          <ListCard>
            {lines[group].slice(0, MOST_OTHERS).map((line) => (
              <EntryRow
                key={line.id}
                entry={line}
                dated
                onPress={perform && (() => onChoose(line))}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {(groups.length === 0 || lines.others.length > MOST_OTHERS) && (
        <Text tone="muted" align="center">
          {t(groups.length === 0 ? 'inbound.link.none' : 'inbound.link.more')}
        </Text>
      )}
    </Sheet>
  );
}
