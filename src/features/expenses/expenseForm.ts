import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import type { NewExpense } from '@/core/actions/expenses';
import { categorySchema } from '@/core/models/category';
import type { Expense } from '@/core/models/entry';
import type { InboundExpense } from '@/core/models/inbound';

export const PURSE_PAYERS = { purseCash: 'cash', purseElectronic: 'electronic' } as const;

/** The form's contents as typed, which is also what a draft stores. */
export const typedExpenseSchema = z.object({
  amount: z.string(),
  category: categorySchema,
  /** One of the purse's pockets, or a person's id. */
  paidBy: z.string(),
  reimburse: z.enum(['credit', 'cash']),
  description: z.string(),
  date: z.string(),
  spread: z.boolean(),
  newPhotoId: z.string().nullable(),
  reason: z.string(),
});
export type TypedExpense = z.infer<typeof typedExpenseSchema>;
export type ExpenseValues = Omit<TypedExpense, 'amount'> & { amount: number };
export type ExpenseFormState = UseFormReturn<TypedExpense, unknown, ExpenseValues>;

/** What the form starts from: an entry to correct, a received expense, or neither. */
export interface ExpenseOrigin {
  original?: Expense;
  received?: InboundExpense;
}

const isPursePayer = (paidBy: string): paidBy is keyof typeof PURSE_PAYERS =>
  paidBy in PURSE_PAYERS;

export function toExpense(id: string, values: ExpenseValues, origin: ExpenseOrigin): NewExpense {
  const { amount, category, description, date, spread, paidBy, reimburse } = values;
  const sourceId = (origin.original ?? origin.received)?.sourceId ?? null;
  const payment = isPursePayer(paidBy)
    ? { payer: paidBy, payerPersonId: null, reimburse: null }
    : { payer: 'person' as const, payerPersonId: paidBy, reimburse };
  return { id, kind: 'expense', amount, category, description, date, spread, sourceId, ...payment };
}
