import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { Banner, Button, Card, Loading, Text, useToast } from '@/components/ui';
import { EXPENSE_FILE, writeExpense } from '@/core/exchange/expenseFile';
import { writeLink } from '@/core/exchange/expenseLink';
import { toSentExpense } from '@/core/exchange/matching';
import { findReceipt } from '@/core/logic/ledger';
import type { Expense } from '@/core/models/entry';
import { fileName } from '@/core/text/fileName';
import { DeadEnd } from '@/features/ledger/components/DeadEnd';
import { ExpenseCard } from '@/features/expenses/components/ExpenseCard';
import { findStandingExpense } from '@/features/expenses/findOrigin';
import { expenseTitle } from '@/features/ledger/describeEntry';
import { PhotoTrouble } from '@/features/receipts/components/PhotoTrouble';
import { usePhoto } from '@/features/receipts/hooks/usePhoto';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';

const WAYS = [
  { way: 'file', kind: 'primary', icon: 'share-outline' },
  { way: 'link', kind: 'secondary', icon: 'link-outline' },
] as const;

function Ways({ expense, jpeg }: { expense: Expense; jpeg: Uint8Array | null }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const { snapshot, viewer } = useOpenPurse();
  const toast = useToast();
  const sent = useMemo(() => toSentExpense(snapshot, expense, jpeg), [snapshot, expense, jpeg]);
  const { link, hasPhoto } = useMemo(() => writeLink(sent), [sent]);

  const sending = useMutation({
    networkMode: 'always',
    async mutationFn(way: 'file' | 'link') {
      if (way === 'link') {
        if ((await shareSheet.shareText(link)) === 'copied') toast(t('inbound.send.copied'));
        return;
      }
      await shareSheet.shareFile({
        name: fileName(expenseTitle(t, expense), EXPENSE_FILE.extension, expense.date),
        mimeType: EXPENSE_FILE.mimeType,
        content: [writeExpense(sent)],
      });
    },
  });

  return (
    <>
      {sending.isError && <Banner tone="danger" message={t('inbound.send.failed')} />}
      {WAYS.map(({ way, ...face }) => (
        <Card key={way}>
          <Text>{t(`inbound.send.${way}.about`)}</Text>
          {jpeg && (
            <Text variant="label" tone={way === 'file' || hasPhoto ? 'accent' : 'warning'}>
              {t(
                way === 'file' || hasPhoto ? 'inbound.send.withPhoto' : 'inbound.send.withoutPhoto',
              )}
            </Text>
          )}
          <Button
            {...face}
            label={t(`inbound.send.${way}.action`)}
            disabled={viewer === 'sample'}
            // On iOS, sharing text never settles when it is cancelled inside the chosen app.
            busy={way === 'file' && sending.isPending && sending.variables === way}
            onPress={() => sending.mutate(way)}
          />
        </Card>
      ))}
      <Text variant="small" tone="muted" align="center">
        {t(viewer === 'sample' ? 'inbound.send.sample' : 'inbound.send.privacy')}
      </Text>
    </>
  );
}

export function SendScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const found = findStandingExpense(snapshot, entryId);
  const receipt = findReceipt(snapshot, entryId);
  const photo = usePhoto(receipt?.id ?? null);
  const title = t('inbound.send.title');

  if (!found.ok) return <DeadEnd title={title} cause={found.problem.code} />;
  return (
    <PurseScreen title={title}>
      <ExpenseCard expense={found.value} />
      {receipt && !photo.isPending && !photo.data && <PhotoTrouble photo={photo} />}
      {photo.isPending ? <Loading /> : <Ways expense={found.value} jpeg={photo.data ?? null} />}
    </PurseScreen>
  );
}
