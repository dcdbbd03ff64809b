import { findEntry, findReceipt, followUpsOf, strikesOf } from '@/core/logic/ledger';
import type { Entry, NewEntry } from '@/core/models/entry';
import { fail, succeed } from '@/core/result';
import { parseReason } from '@/core/text/words';
import { together, type Action } from './action';
import { appendEntries, recordEntries } from './entries';

export interface Mistake {
  entryId: string;
  reason: string;
  /** For a reimbursed expense: whether the person still has the money. */
  keepReimbursements?: boolean;
}

export function strikeEntry({ entryId, reason, keepReimbursements = true }: Mistake): Action {
  return (snapshot, stamp) => {
    const parsed = parseReason(reason);
    if (!parsed.ok) return parsed;
    if (!findEntry(snapshot, entryId)) return fail('unknownEntry', { id: entryId });
    if (strikesOf(snapshot).has(entryId)) return fail('alreadyStruck');

    const fallWithIt = followUpsOf(snapshot, entryId)
      .filter((entry) => entry.kind === 'moneyBack' || !keepReimbursements)
      .map((entry) => entry.id);
    const strikes = [entryId, ...fallWithIt].map((id) => ({
      entryId: id,
      reason: parsed.value,
      at: stamp.now,
    }));
    return succeed({ ...snapshot, strikes: [...snapshot.strikes, ...strikes] });
  };
}

/** Whether a corrected expense keeps its reimbursements and money back. */
export function hasSamePayer(original: Entry, replacement: NewEntry): boolean {
  return (
    original.kind === 'expense' &&
    replacement.kind === 'expense' &&
    original.payerPersonId === (replacement.payerPersonId ?? null)
  );
}

function moveReceipt(fromId: string, to: NewEntry): Action {
  return (snapshot) => {
    const moved = findReceipt(snapshot, fromId);
    if (!moved || to.kind !== 'expense') return succeed(snapshot);
    const receipts = snapshot.receipts.map((receipt) =>
      receipt === moved ? { ...receipt, expenseId: to.id } : receipt,
    );
    return succeed({ ...snapshot, receipts });
  };
}

/**
 * Strikes an entry and records its replacement. Entries never change, so reimbursements and money
 * back carry over by being struck and recorded again against the replacement.
 */
export function correctEntry(mistake: Mistake, replacement: NewEntry): Action {
  return (snapshot, stamp) => {
    if (findEntry(snapshot, replacement.id)) return succeed(snapshot);
    const original = findEntry(snapshot, mistake.entryId);
    if (!original) return fail('unknownEntry', { id: mistake.entryId });

    const carries = hasSamePayer(original, replacement);
    const carried = (carries ? followUpsOf(snapshot, original.id) : []).map((entry) => ({
      ...entry,
      id: stamp.newId(),
      expenseId: replacement.id,
      replaces: entry.id,
    }));
    return together(
      strikeEntry(carries ? { ...mistake, keepReimbursements: false } : mistake),
      recordEntries([{ ...replacement, replaces: original.id }]),
      appendEntries(carried),
      moveReceipt(original.id, replacement),
    )(snapshot, stamp);
  };
}
