import type { Round } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import { sumBy } from './arithmetic';
import type { Figures } from './figures';

export interface Debtor {
  person: Person;
  owed: number;
  /** The part of `owed` that is not on the latest round. */
  earlier: number;
}

export interface Arrears {
  /** The latest round that asked for money. */
  round: Round;
  /** In crew order. */
  debtors: Debtor[];
  total: number;
}

/** Who still owes on rounds. Null when nobody does. */
export function arrearsOf({ rounds, people }: Figures): Arrears | null {
  const latest = rounds.filter(({ total }) => total > 0).at(-1);
  const onLatest = new Map(latest?.dues.map(({ person, owed }) => [person.id, owed]));
  const debtors = people
    .filter(({ owedOnRounds }) => owedOnRounds > 0)
    .map(({ person, owedOnRounds: owed }) => ({
      person,
      owed,
      earlier: owed - (onLatest.get(person.id) ?? 0),
    }));
  if (!latest || debtors.length === 0) return null;
  return { round: latest.round, debtors, total: sumBy(debtors, ({ owed }) => owed) };
}
