import type { Entry, Expense } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import type { Snapshot } from '@/core/models/snapshot';
import { scaleNearest, sumBy } from './arithmetic';
import { figuresOf } from './figures';
import { findEntry, inLedgerOrder, isFollowUp } from './ledger';
import { stretchOn, voyageWeightOf, weightOf } from './roster';

/** The expense that an entry follows up, or the round that it pays. */
export function parentIdOf(entry: Entry): string | null {
  if (isFollowUp(entry)) return entry.expenseId;
  return entry.kind === 'payment' ? entry.roundId : null;
}

export type Relation = 'replacedBy' | 'parent' | 'children' | 'replaces';

/** Struck entries are included: the trail of a correction runs through them. */
export function linksOf(snapshot: Snapshot, entry: Entry): Record<Relation, Entry[]> {
  const entries = inLedgerOrder(snapshot);
  function named(id: string | null): Entry[] {
    const found = id && findEntry(snapshot, id);
    return found ? [found] : [];
  }
  return {
    replacedBy: entries.filter((other) => other.replaces === entry.id),
    parent: named(parentIdOf(entry)),
    children: entries.filter((other) => parentIdOf(other) === entry.id),
    replaces: named(entry.replaces),
  };
}

/** An unstruck expense less its money back. */
export const netCostOf = (snapshot: Snapshot, expense: Expense): number =>
  expense.amount - (figuresOf(snapshot).followUps.get(expense.id)?.moneyBack ?? 0);

export interface Bearer {
  person: Person;
  /** To the nearest minor unit, for showing. The books keep the exact fraction. */
  part: number;
}

export function bearersOf(snapshot: Snapshot, expense: Expense): Bearer[] {
  const { spread, date } = expense;
  const people = spread ? snapshot.people : (stretchOn(snapshot, date)?.aboard ?? []);
  const weigh = (person: Person): number =>
    spread ? voyageWeightOf(person, snapshot.purse) : weightOf(person);
  const totalWeight = sumBy(people, weigh);
  const cost = netCostOf(snapshot, expense);
  return people.map((person) => ({ person, part: scaleNearest(cost, weigh(person), totalWeight) }));
}
