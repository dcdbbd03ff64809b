import * as z from 'zod';
import { categorySchema } from './category';
import {
  amountOrZeroSchema,
  amountSchema,
  daySchema,
  idSchema,
  instantSchema,
  orNull,
  reasonSchema,
  signedAmountSchema,
  signedTotalSchema,
  textSchema,
} from './primitives';

export const METHODS = ['cash', 'app', 'card'] as const;
export type Method = (typeof METHODS)[number];

const common = {
  id: idSchema,
  date: daySchema,
  recordedAt: orNull(instantSchema),
  /** The struck entry that this one corrects. */
  replaces: orNull(idSchema),
};

const roundSchema = z.object({
  ...common,
  kind: z.literal('round'),
  perShare: signedAmountSchema,
  reason: z.enum(['opening', 'budgetChange', 'topUp']),
  /** The part of the budget total that this round was issued for. */
  covers: orNull(signedTotalSchema),
});

const paymentSchema = z.object({
  ...common,
  kind: z.literal('payment'),
  personId: idSchema,
  roundId: orNull(idSchema),
  amount: amountSchema,
  method: z.enum(METHODS),
});

const expenseSchema = z
  .object({
    ...common,
    kind: z.literal('expense'),
    category: categorySchema,
    description: textSchema.default(''),
    amount: amountSchema,
    payer: z.enum(['purseCash', 'purseElectronic', 'person']),
    payerPersonId: orNull(idSchema),
    reimburse: orNull(z.enum(['cash', 'credit'])),
    spread: z.boolean().default(false),
    /** The sender's id, for an expense that came from another app or device. */
    sourceId: orNull(textSchema),
  })
  .refine((expense) => (expense.payer === 'person') === (expense.payerPersonId !== null), {
    path: ['payerPersonId'],
    error: 'Expected a person exactly when a person paid',
  })
  .refine((expense) => expense.payer === 'person' || expense.reimburse === null, {
    path: ['reimburse'],
    error: 'Expected none when the purse paid',
  });

const reimbursementSchema = z.object({
  ...common,
  kind: z.literal('reimbursement'),
  expenseId: idSchema,
  amount: amountSchema,
  method: z.enum(METHODS),
});

const transferSchema = z.object({
  ...common,
  kind: z.literal('transfer'),
  amount: amountSchema,
  into: z.enum(['cash', 'electronic']),
});

const moneyBackSchema = z.object({
  ...common,
  kind: z.literal('moneyBack'),
  expenseId: idSchema,
  amount: amountSchema,
  into: z.enum(['cash', 'electronic', 'payer']),
});

const settlementSchema = z
  .object({
    ...common,
    kind: z.literal('settlement'),
    personId: idSchema,
    direction: z.enum(['toPerson', 'toPurse']),
    cashPart: amountOrZeroSchema,
    electronicPart: amountOrZeroSchema,
  })
  .refine((settlement) => settlement.cashPart + settlement.electronicPart > 0, {
    path: ['cashPart'],
    error: 'Expected an amount above zero',
  });

const cashCountSchema = z.object({
  ...common,
  kind: z.literal('cashCount'),
  expected: signedTotalSchema,
  counted: amountOrZeroSchema,
});

export const entrySchema = z.discriminatedUnion('kind', [
  roundSchema,
  paymentSchema,
  expenseSchema,
  reimbursementSchema,
  transferSchema,
  moneyBackSchema,
  settlementSchema,
  cashCountSchema,
]);

export type Entry = z.infer<typeof entrySchema>;
export type EntryKind = Entry['kind'];
export type EntryOf<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;
/** An entry as a form makes it: fields with a default may be left out. */
export type NewEntry = z.input<typeof entrySchema>;

export type Round = EntryOf<'round'>;
export type Payment = EntryOf<'payment'>;
export type Expense = EntryOf<'expense'>;
export type Reimbursement = EntryOf<'reimbursement'>;
export type MoneyBack = EntryOf<'moneyBack'>;
export type Settlement = EntryOf<'settlement'>;
export type CashCount = EntryOf<'cashCount'>;

export const strikeSchema = z.object({
  entryId: idSchema,
  reason: reasonSchema,
  at: instantSchema,
});
export type Strike = z.infer<typeof strikeSchema>;
