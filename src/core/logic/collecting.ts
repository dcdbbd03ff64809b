import type { Berth } from '@/core/models/person';
import type { Snapshot } from '@/core/models/snapshot';
import { scaleUp, sumBy } from './arithmetic';
import { figuresOf } from './figures';
import { weightOf } from './roster';

/** By person id: what is owed on one round, or on all of them. */
export function amountsOwed(snapshot: Snapshot, roundId: string | null): Map<string, number> {
  const { people, rounds } = figuresOf(snapshot);
  const linked = rounds.find(({ round }) => round.id === roundId);
  return new Map(
    linked
      ? linked.dues.map(({ person, owed }) => [person.id, owed])
      : people.map(({ person, owedOnRounds }) => [person.id, owedOnRounds]),
  );
}

/** A household's one amount fills what each member owes in turn. The rest is split by share. */
export function splitHandover(
  amount: number,
  members: readonly (Berth & { owed: number })[],
): number[] {
  let forDebts = Math.min(
    amount,
    sumBy(members, ({ owed }) => owed),
  );
  let surplus = amount - forDebts;
  let weightLeft = sumBy(members, weightOf);
  return members.map((member) => {
    const debt = Math.min(member.owed, forDebts);
    const ahead = scaleUp(surplus, weightOf(member), weightLeft);
    forDebts -= debt;
    surplus -= ahead;
    weightLeft -= weightOf(member);
    return debt + ahead;
  });
}
