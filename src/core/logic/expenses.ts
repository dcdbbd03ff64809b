import type { Expense } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import { foldText } from '@/core/text/words';
import { sumBy } from './arithmetic';
import { followUpsOf, inLedgerOrder, strikesOf, type FollowUp } from './ledger';
import { memoize } from './memo';

/** Unstruck, latest first. */
export const standingExpenses = memoize((snapshot: Snapshot): readonly Expense[] => {
  const strikes = strikesOf(snapshot);
  return inLedgerOrder(snapshot)
    .filter((entry): entry is Expense => entry.kind === 'expense' && !strikes.has(entry.id))
    .reverse();
});

/**
 * The same amount on the same day, unless both category and description tell the two apart.
 * Other days do not count, because a mooring or a bag of ice costs the same every day.
 */
export function findLikelyDuplicate(
  snapshot: Snapshot,
  expense: Pick<Expense, 'id' | 'date' | 'amount' | 'category' | 'description'>,
): Expense | undefined {
  const words = foldText(expense.description);
  return standingExpenses(snapshot).find((other) => {
    if (other.amount !== expense.amount || other.date !== expense.date) return false;
    const sameWords = words !== '' && foldText(other.description) === words;
    return other.id !== expense.id && (sameWords || other.category === expense.category);
  });
}

/** The most that can still be reimbursed, or come back, leaving out an entry under correction. */
export function followUpCap(
  snapshot: Snapshot,
  expense: Expense,
  kind: FollowUp['kind'],
  correctedId?: string,
): number {
  const counts = (entry: FollowUp): boolean =>
    entry.id !== correctedId &&
    (entry.kind === kind || (entry.kind === 'moneyBack' && entry.into === 'payer'));
  const used = sumBy(followUpsOf(snapshot, expense.id).filter(counts), ({ amount }) => amount);
  return Math.max(0, expense.amount - used);
}
