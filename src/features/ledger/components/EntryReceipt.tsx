import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui';
import { findReceipt } from '@/core/logic/ledger';
import type { Expense } from '@/core/models/entry';
import { ReceiptPreview } from '@/features/receipts/components/ReceiptPreview';
import { useOpenPurse } from '@/store/openPurse';

interface Props {
  expense: Expense;
  Attach: ComponentType<{ expense: Expense }> | undefined;
}

export function EntryReceipt({ expense, Attach }: Props): ReactNode {
  const { t } = useTranslation();
  const receipt = findReceipt(useOpenPurse().snapshot, expense.id);
  if (!receipt && !Attach) return null;
  return (
    <Section title={t('ledger.detail.receipt')}>
      {receipt && <ReceiptPreview photoId={receipt.id} />}
      {Attach && <Attach expense={expense} />}
    </Section>
  );
}
