import type { Category } from '@/core/models/category';
import type { Entry, EntryKind } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import { effectOn } from './effects';
import { isEntry, linesOf, type LedgerLine } from './journal';
import { findEntryOf, personIdOf } from './ledger';

export interface LedgerFilter {
  kind: EntryKind | null;
  category: Category | null;
  personId: string | null;
  /** Only what moves or counts the cash. */
  cash: boolean;
}

export const NO_FILTER: LedgerFilter = { kind: null, category: null, personId: null, cash: false };

export const isFiltering = (filter: LedgerFilter): boolean => Object.values(filter).some(Boolean);

/** Money back counts under its expense's category. */
export function categoryOf(snapshot: Snapshot, entry: Entry): Category | undefined {
  if (entry.kind === 'expense') return entry.category;
  if (entry.kind !== 'moneyBack') return undefined;
  return findEntryOf(snapshot, 'expense', entry.expenseId)?.category;
}

/** In ledger order. A note has no kind, category or money, so any filter leaves it out. */
export function filterLines(snapshot: Snapshot, filter: LedgerFilter): readonly LedgerLine[] {
  if (!isFiltering(filter)) return linesOf(snapshot);
  const { kind, category, personId, cash } = filter;
  return linesOf(snapshot).filter(
    (line) =>
      isEntry(line) &&
      (!kind || line.kind === kind) &&
      (!category || categoryOf(snapshot, line) === category) &&
      (!personId || personIdOf(snapshot, line) === personId) &&
      (!cash || line.kind === 'cashCount' || effectOn('cash', line) !== 0),
  );
}
