import { followUpCap } from '@/core/logic/expenses';
import { findEntry } from '@/core/logic/ledger';
import type { Expense } from '@/core/models/entry';
import type { Photo } from '@/core/models/receipt';
import type { Snapshot } from '@/core/models/snapshot';
import { succeed } from '@/core/result';
import { together, type Action } from './action';
import { recordEntries } from './entries';
import { correctEntry, hasSamePayer, type Mistake } from './mistakes';
import { attachReceipt } from './receipts';

export type NewExpense = Omit<Expense, 'recordedAt' | 'replaces'>;

/**
 * The cash that saving hands to the person who paid. Correcting an expense that was already
 * reimbursed in cash hands over nothing: what changed hands then carries over as it was.
 */
export function cashToHandOver(
  snapshot: Snapshot,
  expense: NewExpense,
  original?: Expense,
): number {
  if (expense.reimburse !== 'cash') return 0;
  if (!original || !hasSamePayer(original, expense)) return expense.amount;
  if (original.reimburse === 'cash') return 0;
  return followUpCap(snapshot, { ...original, amount: expense.amount }, 'reimbursement');
}

export interface ExpenseCorrection extends Omit<Mistake, 'entryId'> {
  original: Expense;
}

/** Records or corrects an expense, with its cash reimbursement if one is due. */
export function saveExpense(expense: NewExpense, correction?: ExpenseCorrection): Action {
  return (snapshot, stamp) => {
    if (findEntry(snapshot, expense.id)) return succeed(snapshot);
    const { id: expenseId, date } = expense;
    const amount = cashToHandOver(snapshot, expense, correction?.original);
    return together(
      correction
        ? correctEntry({ ...correction, entryId: correction.original.id }, expense)
        : recordEntries([expense]),
      recordEntries(
        amount > 0
          ? [{ id: stamp.newId(), kind: 'reimbursement', method: 'cash', expenseId, date, amount }]
          : [],
      ),
    )(snapshot, stamp);
  };
}

export const withPhoto = (expenseId: string, photo: Photo | null): Action =>
  photo ? attachReceipt({ id: photo.id, expenseId, size: photo.bytes.length }) : succeed;
