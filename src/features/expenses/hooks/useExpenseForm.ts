import * as z from 'zod';
import { useFieldRules, useSchemaForm } from '@/components/form';
import { useMoney } from '@/components/purse';
import { useToday } from '@/store/deviceContext';
import { typedExpenseSchema, type ExpenseFormState, type ExpenseOrigin } from '../expenseForm';

export function useExpenseForm({ original, received }: ExpenseOrigin): ExpenseFormState {
  const { currency, typed } = useMoney();
  const rules = useFieldRules();
  const today = useToday();
  const known = original ?? received;
  const inOtherCurrency = received && received.currency !== currency;

  return useSchemaForm(
    typedExpenseSchema.extend({
      amount: rules.amount({ currency }),
      description: rules.description,
      date: rules.day,
      reason: original ? rules.reason : z.string(),
    }),
    {
      amount: inOtherCurrency ? '' : typed(known?.amount),
      category: known ? (known.category ?? 'contingency') : 'provisions',
      paidBy: original?.payerPersonId ?? original?.payer ?? 'purseCash',
      reimburse: original?.reimburse ?? 'credit',
      description: known?.description ?? '',
      date: known?.date ?? today,
      spread: original?.spread ?? false,
      newPhotoId: null,
      reason: '',
    },
  );
}
