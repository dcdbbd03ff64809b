import { addDays } from '@/core/logic/days';
import { standingExpenses } from '@/core/logic/expenses';
import { memoize } from '@/core/logic/memo';
import type { Expense } from '@/core/models/entry';
import type { InboundExpense } from '@/core/models/inbound';
import type { Snapshot } from '@/core/models/snapshot';
import { foldText } from '@/core/text/words';
import type { SentExpense } from './expenseFile';

const FACTS = ['sourceId', 'date', 'amount', 'currency', 'description', 'category'] as const;
// A card payment is often booked a day or two after the purchase.
const NEAR_DAYS = 2;
const LIKELY_SCORE = 3;

export const isSameArrival = (a: InboundExpense, b: InboundExpense): boolean =>
  FACTS.every((fact) => a[fact] === b[fact]);

const firstVersionIds = memoize((snapshot: Snapshot) => {
  const firsts = new Map<string, string>();
  for (const { id, replaces } of snapshot.entries) {
    if (replaces) firsts.set(id, firsts.get(replaces) ?? replaces);
  }
  return firsts;
});

/** The id that an expense had before any correction. */
const firstIdOf = (snapshot: Snapshot, id: string): string =>
  firstVersionIds(snapshot).get(id) ?? id;

/** It keeps one `sourceId` through corrections and from device to device. Names are not sent. */
export function toSentExpense(
  snapshot: Snapshot,
  expense: Expense,
  receipt: Uint8Array | null,
): SentExpense {
  const { date, amount, description, category } = expense;
  const sourceId = expense.sourceId ?? firstIdOf(snapshot, expense.id);
  const { currency } = snapshot.purse;
  return { sourceId, date, amount, currency, description, category, receipt };
}

const linesBySource = memoize((snapshot: Snapshot) => {
  const lines = new Map<string, Expense>();
  for (const expense of standingExpenses(snapshot)) {
    lines.set(firstIdOf(snapshot, expense.id), expense);
    if (expense.sourceId) lines.set(expense.sourceId, expense);
  }
  for (const { sourceId, expenseId } of snapshot.inbound) {
    const line = expenseId && lines.get(firstIdOf(snapshot, expenseId));
    if (line) lines.set(sourceId, line);
  }
  return lines;
});

/** The unstruck line that this `sourceId` was sent from, added as or linked to. */
export const findRepeatedLine = (snapshot: Snapshot, item: InboundExpense): Expense | undefined =>
  linesBySource(snapshot).get(item.sourceId);

/** Best first. An amount in another currency matches nothing. */
export function likelyMatches(snapshot: Snapshot, item: InboundExpense): Expense[] {
  const repeated = findRepeatedLine(snapshot, item);
  const [from, to] = [addDays(item.date, -NEAR_DAYS), addDays(item.date, NEAR_DAYS)];
  const amount = item.currency === snapshot.purse.currency ? item.amount : null;
  const words = foldText(item.description);

  function scoreOf(expense: Expense): number {
    if (expense === repeated) return Infinity;
    const byAmount = expense.amount === amount ? 4 : 0;
    if (expense.date < from || expense.date > to) return byAmount;
    const byWords = words !== '' && foldText(expense.description) === words ? 2 : 0;
    const byDate = expense.date === item.date ? 2 : 1;
    return byAmount + byWords + byDate + (expense.category === item.category ? 1 : 0);
  }

  return standingExpenses(snapshot)
    .map((expense) => ({ expense, score: scoreOf(expense) }))
    .filter(({ score }) => score >= LIKELY_SCORE)
    .sort((a, b) => b.score - a.score)
    .map(({ expense }) => expense);
}
