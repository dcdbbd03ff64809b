import { findEntryOf, strikesOf } from '@/core/logic/ledger';
import type { Expense } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import { fail, succeed, type Result } from '@/core/result';
import type { ExpenseOrigin } from './expenseForm';

export type OriginIds = { corrects?: string; inboundId?: string };

export function findStandingExpense(
  snapshot: Snapshot,
  id: string | undefined,
): Result<Expense, 'missing' | 'struck'> {
  const expense = findEntryOf(snapshot, 'expense', id);
  if (!expense) return fail('missing');
  return strikesOf(snapshot).has(expense.id) ? fail('struck') : succeed(expense);
}

export function findOrigin(
  snapshot: Snapshot,
  { corrects, inboundId }: OriginIds,
): Result<ExpenseOrigin, 'missing' | 'struck' | 'handled'> {
  if (corrects) {
    const found = findStandingExpense(snapshot, corrects);
    return found.ok ? succeed({ original: found.value }) : found;
  }
  if (!inboundId) return succeed({});
  const received = snapshot.inbound.find(({ id }) => id === inboundId);
  if (!received) return fail('missing');
  return received.status === 'pending' ? succeed({ received }) : fail('handled');
}
