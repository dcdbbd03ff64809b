import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/components/purse';
import { Banner } from '@/components/ui';
import { cashToHandOver, type NewExpense } from '@/core/actions/expenses';
import { hasSamePayer } from '@/core/actions/mistakes';
import { findReceipt } from '@/core/logic/ledger';
import type { Expense } from '@/core/models/entry';
import { useFigures, useOpenPurse } from '@/store/openPurse';

interface Props {
  original: Expense;
  replacement: NewExpense;
  hasNewPhoto: boolean;
}

/** Says what becomes of a corrected expense's photo, reimbursements and money back. */
export function CarryOver({ original, replacement, hasNewPhoto }: Props): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const { money } = useMoney();
  const totals = useFigures().followUps.get(original.id);
  const { reimbursed = 0, moneyBack = 0, backToPayer = 0 } = totals ?? {};
  const payer = hasSamePayer(original, replacement) ? 'samePayer' : 'otherPayer';
  const handedOver = cashToHandOver(snapshot, replacement, original);
  const unpaid =
    payer === 'samePayer' && reimbursed > 0
      ? replacement.amount - reimbursed - backToPayer - handedOver
      : 0;

  const sentences = [
    !hasNewPhoto && findReceipt(snapshot, original.id) && t('expense.carry.photo'),
    moneyBack > 0 && t(`expense.carry.${payer}.moneyBack`, { amount: money(moneyBack) }),
    reimbursed > 0 && t(`expense.carry.${payer}.reimbursed`, { amount: money(reimbursed) }),
    handedOver > 0 && t('expense.carry.handedOver', { amount: money(handedOver) }),
    unpaid > 0 && t('expense.carry.unpaid', { amount: money(unpaid) }),
    unpaid < 0 && t('expense.carry.overpaid', { amount: money(-unpaid) }),
  ].filter(Boolean);
  return sentences.length > 0 && <Banner message={sentences.join('\n')} />;
}
