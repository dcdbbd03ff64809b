import { router } from 'expo-router';
import { use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { PurseChromeContext, PurseTab } from '@/components/purse';
import { EmptyState, ListCard, ListRow, Text } from '@/components/ui';
import { findReceipt, inLedgerOrder } from '@/core/logic/ledger';
import type { Entry } from '@/core/models/entry';
import { EntryEmblem } from '@/features/ledger/components/EntryEmblem';
import { describeEntry } from '@/features/ledger/describeEntry';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { useReader } from '@/store/reader/readerContext';
import { space } from '@/theme';

interface Line {
  /** The receipt's. */
  id: string;
  expense: Entry;
  skipped: boolean;
}

function ReceiptRow({ id, expense, skipped }: Line): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { snapshot, paths } = useOpenPurse();
  const { title, amount, struck } = describeEntry(t, formats, snapshot, expense);
  const remarks = [formats.day(expense.date, 'weekday'), struck].filter(Boolean);
  return (
    <ListCard>
      <ListRow
        title={title}
        struck={!!struck}
        leading={<EntryEmblem entry={expense} />}
        detail={
          <>
            <Text variant="small" tone="muted">
              {remarks.join(' · ')}
            </Text>
            {skipped && (
              <Text variant="label" tone="warning">
                {t('reader.receipts.skipped')}
              </Text>
            )}
          </>
        }
        trailing={
          <Text variant="strong" struck={!!struck} tabular>
            {amount}
          </Text>
        }
        onPress={() => router.navigate(paths.receipt(id))}
      />
    </ListCard>
  );
}

/** Shows no thumbnails: a photo is fetched only when it is opened, to spare a boat's connection. */
export function ReceiptsScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  const { refreshControl } = use(PurseChromeContext);
  const skippedIds = useReader((state) => state.copy?.skippedReceiptIds);

  const lines = useMemo(() => {
    const skipped = new Set(skippedIds);
    return inLedgerOrder(snapshot)
      .flatMap((expense): Line[] => {
        const id = findReceipt(snapshot, expense.id)?.id;
        return id ? [{ id, expense, skipped: skipped.has(id) }] : [];
      })
      .reverse();
  }, [snapshot, skippedIds]);

  return (
    <PurseTab title={t('reader.tabs.receipts')} ownScroll>
      <FlatList
        data={lines}
        renderItem={({ item }) => <ReceiptRow {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon="receipt-outline"
            title={t('reader.receipts.empty.title')}
            message={t('reader.receipts.empty.message')}
            action={{
              label: t('reader.receipts.empty.action'),
              kind: 'secondary',
              onPress: () => router.navigate(paths.ledger()),
            }}
          />
        }
        windowSize={5}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </PurseTab>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, paddingTop: space.sm, gap: space.sm },
});
