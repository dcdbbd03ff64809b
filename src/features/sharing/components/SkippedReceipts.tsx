import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '@/components/ui';
import { findEntry } from '@/core/logic/ledger';
import { EntryList } from '@/features/ledger/components/EntryList';
import { useOpenPurse } from '@/store/openPurse';

const SHOWN_AT_FIRST = 5;

export function SkippedReceipts({ ids }: { ids: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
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
      <EntryList
        entries={expenses}
        shownAtFirst={SHOWN_AT_FIRST}
        onOpen={(id) => router.navigate(paths.entry(id))}
      />
    </Section>
  );
}
