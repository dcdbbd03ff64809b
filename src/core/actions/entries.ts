import { sumBy } from '@/core/logic/arithmetic';
import { findEntry, findEntryOf, followUpsOf, isFollowUp, strikesOf } from '@/core/logic/ledger';
import { entrySchema, type Entry, type NewEntry } from '@/core/models/entry';
import { parseWith } from '@/core/models/parse';
import type { Snapshot } from '@/core/models/snapshot';
import { done, fail, succeed, type Result } from '@/core/result';
import type { Action } from './action';

const entryListSchema = entrySchema.array();

/** Appends entries without the caps that only apply to new money. */
export function appendEntries(drafts: readonly NewEntry[]): Action {
  return (snapshot, stamp) => {
    const stamped = drafts.map((draft) => ({ ...draft, recordedAt: stamp.now }));
    const parsed = parseWith(entryListSchema, stamped);
    return parsed.ok
      ? succeed({ ...snapshot, entries: snapshot.entries.concat(parsed.value) })
      : parsed;
  };
}

function checkNewFollowUp(snapshot: Snapshot, entry: Entry): Result {
  if (!isFollowUp(entry)) return done;
  if (strikesOf(snapshot).has(entry.expenseId)) return fail('alreadyStruck');
  const expense = findEntryOf(snapshot, 'expense', entry.expenseId);
  if (!expense || entry.kind !== 'reimbursement') return done;
  const madeGood = sumBy(followUpsOf(snapshot, expense.id), (other) =>
    other.kind === 'reimbursement' || other.into === 'payer' ? other.amount : 0,
  );
  return madeGood > expense.amount ? fail('reimbursementTooLarge') : done;
}

/** Entries whose ids are in the ledger already are passed over, so a retry saves once. */
export function recordEntries(drafts: readonly NewEntry[]): Action {
  return (snapshot, stamp) => {
    const fresh = drafts.filter((draft) => !findEntry(snapshot, draft.id));
    if (fresh.length === 0) return succeed(snapshot);
    const next = appendEntries(fresh)(snapshot, stamp);
    if (!next.ok) return next;
    for (const entry of next.value.entries.slice(snapshot.entries.length)) {
      const checked = checkNewFollowUp(next.value, entry);
      if (!checked.ok) return checked;
    }
    return next;
  };
}
