import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProblemBanner, useSaving } from '@/components/form';
import { useMoney } from '@/components/purse';
import { Banner, Button, Column, ListCard, Row } from '@/components/ui';
import { dismissInbound, linkInbound } from '@/core/actions/inbound';
import { findRepeatedLine } from '@/core/exchange/matching';
import { findReceipt } from '@/core/logic/ledger';
import type { Expense } from '@/core/models/entry';
import type { InboundExpense } from '@/core/models/inbound';
import { storageFailure } from '@/core/storageFailure';
import { expenseTitle } from '@/features/ledger/describeEntry';
import { storedPhoto } from '@/features/receipts/attachPhoto';
import { ReceiptPreview } from '@/features/receipts/components/ReceiptPreview';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { space } from '@/theme';
import { ItemRow } from './ItemRow';
import { LinkSheet } from './LinkSheet';

export function PendingCard({ item }: { item: InboundExpense }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormats();
  const { currency, money } = useMoney();
  const { snapshot, paths, perform, loadPhoto } = useOpenPurse();
  const { save, problem } = useSaving();
  const [linking, setLinking] = useState<{ contested: Expense | null } | null>(null);
  const repeated = findRepeatedLine(snapshot, item);

  function link(line: Expense, takePhoto: boolean): void {
    setLinking(null);
    if (!perform) return;
    void save(
      () =>
        storedPhoto(loadPhoto, takePhoto ? item.photoId : null)
          .then((photo) => perform(linkInbound(item.id, line.id, photo)))
          .catch(storageFailure),
      t('inbound.status.linked'),
    );
  }

  function choose(line: Expense): void {
    if (item.photoId && findReceipt(snapshot, line.id)) setLinking({ contested: line });
    else link(line, true);
  }

  return (
    <ListCard testID="pending-item">
      <ItemRow item={item} />
      <Column gap="md" style={styles.body}>
        {item.photoId && <ReceiptPreview photoId={item.photoId} />}
        {item.currency !== currency && (
          <Banner
            tone="warning"
            message={t('inbound.otherCurrency', { theirs: item.currency, ours: currency })}
          />
        )}
        {repeated && (
          <Banner
            tone="warning"
            icon="copy-outline"
            title={t('inbound.repeated.title')}
            message={t('inbound.repeated.message', {
              title: expenseTitle(t, repeated),
              amount: money(repeated.amount),
              date: day(repeated.date),
            })}
            actions={[
              {
                label: t('inbound.repeated.link'),
                kind: 'primary',
                onPress: () => choose(repeated),
              },
            ]}
          />
        )}
        <ProblemBanner problem={problem} />
        <Row wrap>
          <Button
            kind={repeated ? 'secondary' : 'primary'}
            compact
            style={styles.action}
            label={t('inbound.add')}
            onPress={() => router.navigate(paths.expense({ inboundId: item.id }))}
          />
          <Button
            kind="secondary"
            compact
            style={styles.action}
            label={t('inbound.link.action')}
            onPress={() => setLinking({ contested: null })}
          />
          <Button
            kind="quiet"
            compact
            style={styles.action}
            label={t('inbound.dismiss')}
            disabled={!perform}
            onPress={() =>
              perform && void save(() => perform(dismissInbound(item.id)), t('inbound.dismissed'))
            }
          />
        </Row>
        {linking && (
          <LinkSheet
            item={item}
            contested={linking.contested}
            onChoose={choose}
            onLink={link}
            onClose={() => setLinking(null)}
          />
        )}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({ body: { padding: space.md }, action: { flexGrow: 1 } });
