import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, Section, Text } from '@/components/ui';
import { findEntry } from '@/core/logic/ledger';
import { EntryRow } from '@/features/ledger/components/EntryRow';
import { useOpenPurse } from '@/store/openPurse';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 25;

export function SkippedReceipts({ ids }: { ids: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const expenses = useMemo(() => {
    const expenseIds = new Map(snapshot.receipts.map(({ id, expenseId }) => [id, expenseId]));
    return ids.flatMap((id) => findEntry(snapshot, expenseIds.get(id) ?? '') ?? []);
  }, [ids, snapshot]);
  if (expenses.length === 0) return null;

  return (
    <Section title={t('sharing.receipts.skipped', { count: expenses.length })} testID="skipped">
      <Text variant="small" tone="muted">
        {t('sharing.receipts.why')}
      </Text>
      <ListCard>
        {expenses.slice(0, shown).map((expense) => (
          <EntryRow
            key={expense.id}
            entry={expense}
            dated
            onPress={() => router.navigate(paths.entry(expense.id))}
          />
        ))}
      </ListCard>
      {expenses.length > shown && (
        <Button
          kind="quiet"
          compact
          label={t('sharing.receipts.showMore')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Section>
  );
}
