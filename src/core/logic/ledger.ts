import type {
  Entry,
  EntryKind,
  EntryOf,
  MoneyBack,
  Reimbursement,
  Strike,
} from '@/core/models/entry';
import type { Receipt } from '@/core/models/receipt';
import type { Snapshot } from '@/core/models/snapshot';
import { byDate } from './days';
import { memoize } from './memo';

const entriesById = memoize((entries: Entry[]) => {
  const index = new Map<string, Entry>();
  for (const entry of entries) index.set(entry.id, entry);
  return index;
});

export const findEntry = (snapshot: Snapshot, id: string): Entry | undefined =>
  entriesById(snapshot.entries).get(id);

export function findEntryOf<Kind extends EntryKind>(
  snapshot: Snapshot,
  kind: Kind,
  id: string | null | undefined,
): EntryOf<Kind> | undefined {
  const entry = id ? findEntry(snapshot, id) : undefined;
  return entry?.kind === kind ? (entry as EntryOf<Kind>) : undefined;
}

/** By entry id. Money back falls with its expense, also where a file does not say so. */
export const strikesOf = memoize((snapshot: Snapshot): ReadonlyMap<string, Strike> => {
  const strikes = new Map(snapshot.strikes.map((strike) => [strike.entryId, strike]));
  for (const entry of snapshot.entries) {
    if (entry.kind !== 'moneyBack' || strikes.has(entry.id)) continue;
    const inherited = strikes.get(entry.expenseId);
    if (inherited) strikes.set(entry.id, { ...inherited, entryId: entry.id });
  }
  return strikes;
});

const sortedByDate = memoize((entries: Entry[]) => [...entries].sort(byDate));

/** Every entry, struck or not, by date and then by order of recording. */
export const inLedgerOrder = (snapshot: Snapshot): readonly Entry[] =>
  sortedByDate(snapshot.entries);

const receiptsByExpense = memoize(
  (receipts: Receipt[]) => new Map(receipts.map((receipt) => [receipt.expenseId, receipt])),
);

export const findReceipt = (snapshot: Snapshot, expenseId: string): Receipt | undefined =>
  receiptsByExpense(snapshot.receipts).get(expenseId);

export type FollowUp = Reimbursement | MoneyBack;

export const isFollowUp = (entry: Entry): entry is FollowUp =>
  entry.kind === 'reimbursement' || entry.kind === 'moneyBack';

/** An expense's unstruck reimbursements and money back. */
export function followUpsOf(snapshot: Snapshot, expenseId: string): FollowUp[] {
  const strikes = strikesOf(snapshot);
  return snapshot.entries
    .filter(isFollowUp)
    .filter((entry) => entry.expenseId === expenseId && !strikes.has(entry.id));
}

/** The person whose own money the entry moves, if any. */
export function personIdOf(snapshot: Snapshot, entry: Entry): string | null {
  if (entry.kind === 'payment' || entry.kind === 'settlement') return entry.personId;
  if (entry.kind === 'expense') return entry.payerPersonId;
  if (entry.kind === 'reimbursement' || (entry.kind === 'moneyBack' && entry.into === 'payer')) {
    return findEntryOf(snapshot, 'expense', entry.expenseId)?.payerPersonId ?? null;
  }
  return null;
}
