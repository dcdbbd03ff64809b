import { findReceipt } from '@/core/logic/ledger';
import type { Receipt } from '@/core/models/receipt';
import { succeed } from '@/core/result';
import type { Action } from './action';

/** Gives an expense its photo, in place of any that it had. */
export function attachReceipt(receipt: Omit<Receipt, 'addedAt'>): Action {
  return (snapshot, stamp) => {
    const previous = findReceipt(snapshot, receipt.expenseId);
    if (previous?.id === receipt.id) return succeed(snapshot);
    const others = snapshot.receipts.filter((other) => other !== previous);
    return succeed({ ...snapshot, receipts: [...others, { ...receipt, addedAt: stamp.now }] });
  };
}
